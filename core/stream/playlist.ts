import {parse, setOptions, type types} from 'hls-parser';
import {SECOND} from '../clock';
import {ProblemError} from '../problem';
import {originOf, resolveUrl} from '../url';

// Cameras bend the standard, and the players forgive them.
setOptions({silent: true});

export interface Rendition {
  url: string;
  width?: number;
  bitsPerSecond?: number;
}

export interface MediaList {
  /** Changes whenever a segment is added. */
  edge: number;
  segmentMs: number;
  /** How close to its end a low-latency list says it can be played. */
  holdBackMs?: number;
  /** The date of its newest picture, if it has dates. */
  endsAt?: number;
  /** Whether all that it names lies on its own origin. */
  selfContained: boolean;
  sample: {url: string | null; seconds: number};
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

function describe(list: types.MediaPlaylist, url: string): MediaList {
  const whole = list.segments.filter(segment => segment.duration > 0);
  const last = whole[whole.length - 1];
  if (!last) {
    throw new ProblemError('badStream');
  }
  let endsAt: number | undefined;
  for (const {programDateTime, duration} of whole) {
    const start = programDateTime?.getTime() || endsAt;
    endsAt = start && start + duration * SECOND;
  }
  const holdBack = list.lowLatencyCompatibility?.partHoldBack;
  return {
    edge: (list.mediaSequenceBase ?? 0) + whole.length,
    segmentMs: Math.max(...whole.slice(-3).map(s => s.duration)) * SECOND,
    holdBackMs: holdBack ? holdBack * SECOND : undefined,
    endsAt,
    selfContained: staysOnOrigin(list, url),
    sample: {url: resolveUrl(last.uri, url), seconds: last.duration},
  };
}

/** A multivariant playlist's renditions, smallest first, or a media playlist. */
export function readPlaylist(
  text: string,
  url: string,
): Rendition[] | MediaList {
  if (!text.trimStart().startsWith('#EXTM3U')) {
    throw new ProblemError('badStream');
  }
  const playlist = parse(text.trimStart());
  if (!playlist.isMasterPlaylist) {
    return describe(playlist, url);
  }
  return playlist.variants
    .filter(variant => !variant.isIFrameOnly && !isAudioOnly(variant))
    .sort((a, b) => a.bandwidth - b.bandwidth)
    .flatMap(({uri, resolution, averageBandwidth}) => {
      const address = resolveUrl(uri, url);
      return address
        ? {
            url: address,
            width: resolution?.width,
            bitsPerSecond: averageBandwidth,
          }
        : [];
    });
}

const isAudioOnly = ({codecs}: types.Variant): boolean =>
  /^(mp4a|opus|[ae]c-3)[^,]*$/i.test(codecs ?? '');

/** Asks `pickRendition` for the best. */
export const FULL_WIDTH = Infinity;

/** The smallest that is at least `minWidth` wide, or else the best. */
export const pickRendition = (
  renditions: Rendition[],
  minWidth: number,
): Rendition | undefined =>
  renditions.find(({width = 0}) => width >= minWidth) ??
  renditions[renditions.length - 1];
