import {parse, setOptions, type types} from 'hls-parser';
import {URL} from 'whatwg-url-minimum';
import {ProblemError} from '../problem';
import {resolveUrl} from '../url';
import {describeMedia, type MediaList} from './mediaList';

// Cameras bend the standard, and the players forgive them.
setOptions({silent: true});

type Variables = Record<string, string | undefined>;

export interface Rendition {
  url: string;
  width?: number;
  /** The stated average, which is good enough to count data usage by. */
  bitsPerSecond?: number;
  peakBitsPerSecond?: number;
  frameRate?: number;
  codecs?: string;
  /** The multivariant playlist that names this rendition. */
  parent?: {url: string; variables: Variables};
}

/** As a least width, this asks for the best rendition. */
export const FULL_WIDTH = Infinity;

const isAudioOnly = ({codecs}: types.Variant): boolean =>
  /^(mp4a|opus|[ae]c-3)[^,]*$/i.test(codecs ?? '');

/** The values of a playlist's `EXT-X-DEFINE` tags, which the parser lists but does not apply. */
function variablesOf(
  {defines = []}: types.Playlist,
  url: string,
  inherited: Variables,
): Variables {
  const variables: Variables = Object.create(null);
  for (const {NAME, VALUE, IMPORT, QUERYPARAM} of defines) {
    if (NAME) {
      variables[NAME] = VALUE ?? '';
    } else if (IMPORT) {
      variables[IMPORT] = inherited[IMPORT];
    } else if (QUERYPARAM) {
      variables[QUERYPARAM] =
        new URL(url).searchParams.get(QUERYPARAM) ?? undefined;
    }
  }
  return variables;
}

const substitute = (text: string, variables: Variables): string =>
  text.replace(/\{\$([\w-]+)\}/g, (_, name: string) => {
    const value = variables[name];
    if (value === undefined) {
      throw new ProblemError('badStream');
    }
    return value;
  });

/** A multivariant playlist's renditions, smallest first, or a media playlist. */
export function readPlaylist(
  reply: string,
  url: string,
  inherited: Variables = {},
): Rendition[] | MediaList {
  const text = reply.trimStart();
  if (!text.startsWith('#EXTM3U')) {
    throw new ProblemError('badStream');
  }
  const written = parse(text);
  const variables = variablesOf(written, url, inherited);
  const playlist = written.defines?.length
    ? parse(substitute(text, variables))
    : written;
  if (!playlist.isMasterPlaylist) {
    return describeMedia(playlist, url, reply.length);
  }
  return playlist.variants
    .filter(variant => !variant.isIFrameOnly && !isAudioOnly(variant))
    .sort((a, b) => a.bandwidth - b.bandwidth)
    .flatMap(variant => {
      const address = resolveUrl(variant.uri, url);
      return address
        ? {
            url: address,
            width: variant.resolution?.width,
            bitsPerSecond: variant.averageBandwidth,
            peakBitsPerSecond: variant.bandwidth,
            frameRate: variant.frameRate,
            codecs: variant.codecs,
            parent: {url, variables},
          }
        : [];
    });
}
