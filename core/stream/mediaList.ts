import type {types} from 'hls-parser';
import {SECOND} from '../clock';
import {originOf, resolveUrl} from '../url';

/** A file, or a part of one, at an address relative to its playlist's. */
export interface Resource {
  uri: string;
  byterange?: {offset: number; length: number};
}

export interface Segment extends Resource {
  /** In seconds from the start of the playlist. */
  start: number;
  seconds: number;
  /** Its own `EXT-X-PROGRAM-DATE-TIME`, if it has one. */
  date?: number;
  gap?: boolean;
  /** The header that a player needs before it can decode this segment. */
  map?: Resource;
}

export interface MediaList {
  /** Where it came from, after redirects. */
  url: string;
  bytes: number;
  segments: Segment[];
  seconds: number;
  /** Changes whenever a segment is added. */
  edge: number;
  /** How long the next segment may take to appear. */
  segmentMs: number;
  /** How far from the end a player starts when it is not told. */
  holdBackMs: number;
  /** How close to its end the playlist says that it can be played. */
  leastHoldBackMs?: number;
  lowLatency: boolean;
  /** The date of its newest picture, if it has dates. */
  endsAt?: number;
  /** It has `EXT-X-ENDLIST`, so nothing will be added. */
  ended: boolean;
  /** Whether all that it names lies on its own origin. */
  selfContained: boolean;
  /** It takes variables from its multivariant playlist, so it cannot be played alone. */
  needsParent: boolean;
}

/** Only an address with a scheme or two slashes can leave its origin. */
const MAY_LEAVE = /^\s*([a-z][a-z\d+.\s-]*:|[/\\]\s*[/\\])/i;

function staysOnOrigin(list: types.MediaPlaylist, url: string): boolean {
  const hosts = new Set<string>();
  const note = (uri: string | undefined): void => {
    if (uri && MAY_LEAVE.test(uri)) {
      hosts.add(uri.split('/', 3).join('/'));
    }
  };
  for (const segment of list.segments) {
    note(segment.uri);
    note(segment.map?.uri);
    note(segment.key?.uri);
    segment.parts.forEach(part => note(part.uri));
  }
  return [...hosts].every(
    host => originOf(resolveUrl(host, url) ?? '') === originOf(url),
  );
}

export function describeMedia(
  list: types.MediaPlaylist,
  url: string,
  bytes: number,
): MediaList {
  const segments: Segment[] = [];
  let start = 0;
  let endsAt: number | undefined;
  for (const segment of list.segments) {
    const {uri, byterange, duration: seconds, gap, map} = segment;
    if (seconds > 0) {
      const date = segment.programDateTime?.getTime() || undefined;
      segments.push({uri, byterange, start, seconds, date, gap, map});
      start += seconds;
      endsAt = date ?? endsAt;
      endsAt &&= endsAt + seconds * SECOND;
    } else {
      // The parts of an unfinished segment can be played already.
      for (const {duration = 0} of segment.parts) {
        endsAt &&= endsAt + duration * SECOND;
      }
    }
  }
  const recent = Math.max(0, ...segments.slice(-3).map(s => s.seconds));
  const target = list.targetDuration || recent;
  const {holdBack, partHoldBack} = list.lowLatencyCompatibility ?? {};
  const stated = partHoldBack || holdBack;
  return {
    url,
    bytes,
    segments,
    seconds: start,
    edge: (list.mediaSequenceBase ?? 0) + segments.length,
    // The target duration has whole seconds, so the segments tell it better when they agree with it.
    segmentMs: (target - recent < 1 ? recent : target) * SECOND,
    holdBackMs: (stated || 3 * target) * SECOND,
    leastHoldBackMs: stated ? stated * SECOND : undefined,
    lowLatency: Boolean(partHoldBack),
    endsAt,
    ended: list.endlist,
    selfContained: staysOnOrigin(list, url),
    needsParent: Boolean(list.defines?.some(({IMPORT}) => IMPORT)),
  };
}

/** The segment that holds a position, or the last one for any position past the end. */
export const segmentAt = (
  {segments}: MediaList,
  seconds: number,
): Segment | undefined =>
  segments.find(segment => segment.start + segment.seconds > seconds) ??
  segments[segments.length - 1];
