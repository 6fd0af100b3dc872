import {SECOND} from '../clock';
import type {Span} from '../model';
import type {MediaList} from '../stream/mediaList';
import {footageStep} from './footageStep';
import {SHORTEST_GAP_MS, spanFrom} from './spans';
import {TimeMap} from './timeMap';

/** A playlist's lengths may add up to this much more than its last file. */
const OVERSHOOT_MS = SECOND / 4;
/** A player that is sent to the very end of its playlist shows nothing. */
const END_MARGIN_SECONDS = 0.01;

/** The stretch of a recording that one player holds, as far as its playlist is known. */
export class PlaybackWindow {
  /** Where the next window takes over. A server may end a playlist sooner than it was asked to. */
  end: number;
  private map: TimeMap;
  private list?: MediaList;

  constructor(
    readonly asked: Span,
    private readonly files: () => Span[],
  ) {
    this.map = new TimeMap(asked, files());
    this.end = asked.end;
  }

  setPlaylist(list: MediaList): void {
    if (list !== this.list) {
      this.list = list;
      this.map = new TimeMap(this.asked, this.files(), list);
      const reached = this.map.timeAt(list.seconds);
      const file = spanFrom(this.files(), reached - OVERSHOOT_MS);
      const endsWithFile = file && file.end - reached < SHORTEST_GAP_MS;
      this.end = Math.min(endsWithFile ? file.end : reached, this.asked.end);
    }
  }

  holds(time: number): boolean {
    return time >= this.asked.start && time < this.end;
  }

  timeAt(seconds: number): number {
    return this.map.timeAt(seconds);
  }

  secondsAt(time: number): number {
    const last = (this.list?.seconds ?? Infinity) - END_MARGIN_SECONDS;
    return Math.min(this.map.secondsAt(time), Math.max(0, last));
  }

  /** The middle of the next or previous frame, so that no rounding can miss it. */
  adjacentFrame(
    from: number,
    direction: 1 | -1,
    frameRate: number,
  ): number | undefined {
    const frame = Math.floor((this.secondsAt(from) + 0.001) * frameRate);
    const seconds = (frame + direction + 0.5) / frameRate;
    const time = this.timeAt(seconds);
    if (seconds < (this.list?.seconds ?? Infinity) && this.holds(time)) {
      return time;
    }
    const edge = direction > 0 ? this.end : this.asked.start;
    const halfFrame = Math.round((direction * SECOND) / frameRate / 2);
    const beyond = footageStep([this.files()], edge, halfFrame);
    return beyond === edge ? undefined : beyond;
  }
}
