import {SECOND} from '../clock';
import type {Span} from '../model';
import type {MediaList} from '../stream/mediaList';
import {clamp, indexFrom, lengthOf} from './spans';

/** From this position on, in ms, a player's pictures run on from this time. */
interface Anchor {
  position: number;
  time: number;
}

type Playlist = Pick<MediaList, 'segments' | 'seconds'>;

/** A date further than this from its window is not the footage's, but the time it was packaged. */
const DATE_TOLERANCE_MS = 20 * SECOND;
/** Dates and lengths are rounded, so a difference as small as this is no gap. */
const ROUNDING_MS = 5;

function datedAnchors(window: Span, playlist?: Playlist): Anchor[] {
  const anchors: Anchor[] = [];
  for (const {start, date} of playlist?.segments ?? []) {
    if (date === undefined) {
      continue;
    }
    const position = start * SECOND;
    const last = anchors[anchors.length - 1];
    if (!last) {
      if (Math.abs(date - position - window.start) > DATE_TOLERANCE_MS) {
        break;
      }
      anchors.push({position: 0, time: date - position});
    } else if (
      date > last.time &&
      date < window.end &&
      Math.abs(date - last.time - (position - last.position)) > ROUNDING_MS
    ) {
      anchors.push({position, time: date});
    }
  }
  return anchors.length ? anchors : [{position: 0, time: window.start}];
}

function gapsWithin(files: Span[], {start, end}: Span): Span[] {
  const inside = files.slice(
    indexFrom(files, start),
    indexFrom(files, end) + 1,
  );
  return inside
    .slice(1)
    .map((file, index) => ({
      start: (inside[index] as Span).end,
      end: file.start,
    }))
    .filter(gap => gap.end < end - ROUNDING_MS);
}

/**
 * The anchors for the gaps between files that no date tells of. Some servers
 * leave those gaps out and some keep their time; the playlist's length tells which.
 */
function gapAnchors(from: Anchor, to: Anchor, files: Span[]): Anchor[] {
  const gaps = gapsWithin(files, {start: from.time, end: to.time});
  const missing = to.time - from.time - (to.position - from.position);
  let leftOut = 0;
  const anchors = gaps.map(gap => {
    leftOut += lengthOf(gap);
    return {
      position: from.position + gap.end - from.time - leftOut,
      time: gap.end,
    };
  });
  return missing > leftOut / 2
    ? anchors.filter(({position}) => position < to.position)
    : [];
}

/**
 * Converts between the clock and a player's position in one window. It goes by
 * the playlist's own dates where there are any, and otherwise by the list of
 * files. Android's own date for a picture would ignore every gap.
 */
export class TimeMap {
  private readonly anchors: Anchor[];
  private readonly length: number;

  constructor(window: Span, files: Span[], playlist?: Playlist) {
    this.length = playlist ? playlist.seconds * SECOND : lengthOf(window);
    const last = {position: this.length, time: window.end};
    this.anchors = datedAnchors(window, playlist).flatMap(
      (anchor, index, all) => [
        anchor,
        ...gapAnchors(anchor, all[index + 1] ?? last, files),
      ],
    );
  }

  timeAt(seconds: number): number {
    const position = seconds * SECOND;
    const [anchor] = this.around('position', position);
    return Math.round(anchor.time + position - anchor.position);
  }

  /** A time between two files gives the start of the second. */
  secondsAt(time: number): number {
    const [anchor, next] = this.around('time', time);
    const position = anchor.position + time - anchor.time;
    return clamp(position, 0, next?.position ?? this.length) / SECOND;
  }

  private around(
    key: keyof Anchor,
    value: number,
  ): [Anchor, Anchor | undefined] {
    const {anchors} = this;
    const after = anchors.findIndex(
      (anchor, index) => index > 0 && anchor[key] > value,
    );
    return [
      anchors[(after < 0 ? anchors.length : after) - 1] as Anchor,
      anchors[after],
    ];
  }
}
