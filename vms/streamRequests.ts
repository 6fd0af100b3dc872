import {MINUTE} from '../core/clock';
import {isProblem, ProblemError} from '../core/problem';
import type {MediaList, Resource} from '../core/stream/mediaList';
import {readPlaylist} from '../core/stream/playlist';
import type {ReadPlaylist} from '../core/stream/renditions';
import type {Fetched} from '../core/stream/streamSource';
import type {PlayerTraits} from '../core/player';
import {resolveUrl} from '../core/url';
import {expectSuccess} from './replies';
import type {Session} from './session';
import type {HttpReply, HttpRequest} from './transport';

export interface StreamParts {
  session: Session;
  traits: PlayerTraits;
  countBytes(bytes: number): void;
}

const RENEWAL_REST_MS = 2 * MINUTE;
const WEB_PAGE = /^\s*<(!doctype|html|head|body|\?xml)/i;

/** The app's own requests for one camera's playlists and segments. */
export class StreamRequests {
  /** When each kind of file was refused even with a new token. Renewing again soon would be a loop. */
  private readonly refusedAt = new Map<string, number>();

  constructor(
    private readonly parts: StreamParts,
    private readonly onRoundTrip: (ms: number) => void,
  ) {}

  read: ReadPlaylist = async ({url, parent}, {signal, remembered}) => {
    const kind = parent ? 'media playlist' : 'first playlist';
    const {serverNow} = this.parts.session;
    const sentAt = serverNow();
    const reply = await this.send(kind, {url, signal}, !remembered);
    this.onRoundTrip(serverNow() - sentAt);
    try {
      return readPlaylist(reply.text, reply.url, parent?.variables);
    } catch {
      throw new ProblemError('badStream');
    }
  };

  fetch = async (
    list: MediaList,
    {uri, byterange: range}: Resource,
    signal: AbortSignal,
  ): Promise<Fetched> => {
    const url = resolveUrl(uri, list.url);
    if (!url) {
      throw new ProblemError('badStream');
    }
    const offset = Math.max(0, range?.offset ?? 0);
    const headers = range && {
      Range: `bytes=${offset}-${offset + range.length - 1}`,
    };
    const reply = await this.send('segment', {
      url,
      headers,
      signal,
      binary: true,
    });
    const {bytes = new Uint8Array()} = reply;
    if (WEB_PAGE.test(String.fromCharCode(...bytes.subarray(0, 32)))) {
      throw new ProblemError('badStream');
    }
    const total = Number(reply.header('Content-Range')?.split('/')[1]);
    return {
      received: bytes.length,
      fileBytes: reply.status === 206 ? total || undefined : bytes.length,
    };
  };

  private async send(
    kind: string,
    wanted: HttpRequest,
    mayRenew = true,
  ): Promise<HttpReply> {
    const {session, countBytes} = this.parts;
    let received = 0;
    const request: HttpRequest = {
      ...wanted,
      onProgress: bytes => (received = bytes),
    };
    const renews =
      mayRenew &&
      session.serverNow() - (this.refusedAt.get(kind) ?? 0) > RENEWAL_REST_MS;
    try {
      const reply = renews
        ? await session.requestNow(request)
        : expectSuccess(await session.sendNow(request));
      this.refusedAt.delete(kind);
      received = reply.bytes?.length ?? reply.text.length;
      return reply;
    } catch (error) {
      if (renews && isProblem(error, 'unauthorized')) {
        this.refusedAt.set(kind, session.serverNow());
      }
      throw error;
    } finally {
      countBytes(received);
    }
  }
}
