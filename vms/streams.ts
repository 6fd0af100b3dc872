import {SECOND} from '../core/clock';
import type {Camera, Span} from '../core/model';
import {isProblem, ProblemError} from '../core/problem';
import type {OpenedStream} from '../core/stream/openedStream';
import {
  FULL_WIDTH,
  type MediaList,
  pickRendition,
  readPlaylist,
  type Rendition,
} from '../core/stream/playlist';
import {resolveUrl} from '../core/url';
import {expectSuccess} from './replies';
import type {Session} from './session';

/** What a small stream is taken to be where its playlist does not say. */
const SUB_STREAM_WIDTH = 480;
const ASSUMED_BITS_PER_SECOND = 2_000_000;

interface Found extends Rendition {
  list: MediaList;
  listBytes: number;
}

/**
 * Opens HLS streams. Reading the playlist before the player does picks the
 * rendition, renews a dead token, and shows where the token would be sent.
 */
export class Streams {
  private readonly bitrates = new Map<string, Promise<number>>();
  /** Playlists that refused even a new token: renewing again would be a loop. */
  private readonly refusing = new Set<string>();

  constructor(
    private readonly session: Session,
    private readonly countBytes: (bytes: number) => void,
  ) {}

  async live(
    camera: Camera,
    minWidth: number,
    signal: AbortSignal,
  ): Promise<OpenedStream> {
    const find = async (address: string): Promise<Found> => {
      const url = address && resolveUrl(address, `${this.session.serverUrl}/`);
      if (!url) {
        throw new ProblemError('badStream');
      }
      return this.find(url, minWidth, signal);
    };
    const small =
      camera.subUrl && minWidth !== FULL_WIDTH
        ? await find(camera.subUrl).catch(() => undefined)
        : undefined;
    const useSmall = small && (small.width ?? SUB_STREAM_WIDTH) >= minWidth;
    const found = useSmall ? small : await find(camera.liveUrl);
    const reloads = (found.listBytes * SECOND) / found.list.segmentMs;
    return this.opened(
      found,
      `${camera.id} ${useSmall ? 'small' : 'main'}`,
      reloads,
      signal,
    );
  }

  async recorded(
    cameraId: string,
    reel: Span,
    minWidth: number,
    signal: AbortSignal,
  ): Promise<OpenedStream> {
    const url = this.session.paths.playback(cameraId, reel);
    const found = await this.find(url, minWidth, signal);
    return this.opened(found, `${cameraId} recorded`, 0, signal);
  }

  clear(): void {
    this.bitrates.clear();
    this.refusing.clear();
  }

  private async find(
    url: string,
    minWidth: number,
    signal: AbortSignal,
  ): Promise<Found> {
    let rendition: Rendition | undefined = {url};
    let {playlist, ...reply} = await this.read(url, signal);
    if (
      Array.isArray(playlist) &&
      (rendition = pickRendition(playlist, minWidth))
    ) {
      ({playlist, ...reply} = await this.read(rendition.url, signal));
    }
    if (Array.isArray(playlist)) {
      throw new ProblemError('badStream');
    }
    return {...rendition, ...reply, list: playlist};
  }

  private async read(url: string, signal: AbortSignal) {
    try {
      const reply = this.refusing.has(url)
        ? expectSuccess(await this.session.sendNow({url, signal}))
        : await this.session.requestNow({url, signal});
      this.refusing.delete(url);
      this.countBytes(reply.text.length);
      const playlist = readPlaylist(reply.text, reply.url);
      return {playlist, url: reply.url, listBytes: reply.text.length};
    } catch (error) {
      if (isProblem(error, 'unauthorized')) {
        this.refusing.add(url);
      }
      throw isProblem(error, 'unexpected')
        ? new ProblemError('badStream')
        : error;
    }
  }

  private opened(
    found: Found,
    stream: string,
    playlistBytesPerSecond: number,
    signal: AbortSignal,
  ): OpenedStream {
    const {url, list, listBytes} = found;
    let bitrate: Promise<number> | undefined;
    return {
      uri: url,
      list,
      headers: {
        // With no header at all, Android would reuse the last player's.
        Accept: '*/*',
        // Android sends these to every host that the playlist names.
        ...(list.selfContained && this.session.authorize(url)),
      },
      countSeconds: async seconds => {
        if (!bitrate) {
          this.countBytes(listBytes);
          bitrate = this.bitrateOf(found, `${stream} ${found.width}`, signal);
        }
        this.countBytes(
          seconds * ((await bitrate) / 8 + playlistBytesPerSecond),
        );
      },
    };
  }

  /** The playlist's average, or else that of one segment, weighed once. */
  private async bitrateOf(
    {bitsPerSecond, list: {sample}}: Found,
    key: string,
    signal: AbortSignal,
  ): Promise<number> {
    if (bitsPerSecond || !sample.url) {
      return bitsPerSecond ?? ASSUMED_BITS_PER_SECOND;
    }
    const weighed =
      this.bitrates.get(key) ??
      this.session.request({url: sample.url, binary: true, signal}).then(
        ({bytes}) => {
          this.countBytes(bytes?.length ?? 0);
          return ((bytes?.length ?? 0) * 8) / sample.seconds;
        },
        () => {
          this.bitrates.delete(key);
          return ASSUMED_BITS_PER_SECOND;
        },
      );
    this.bitrates.set(key, weighed);
    return weighed;
  }
}
