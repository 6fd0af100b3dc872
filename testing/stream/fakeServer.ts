import {type Clock, HOUR, SECOND} from '../../core/clock';
import {ProblemError} from '../../core/problem';
import type {HttpRequest, Transport} from '../../vms/transport';
import {FakeLink} from './fakeLink';

export const ORIGIN = 'https://vms.example';
const LISTED = 6;

export interface Asked {
  at: number;
  call: 'refresh' | 'multivariant' | 'media' | 'segment';
  cameraId: string;
  rendition: string;
  /** The start of a recording's window or of a stream session, in segments since the epoch. */
  from: number;
  /** How many segments a recording's window has. A live stream has 0. */
  count: number;
  /** A segment's number since the epoch. */
  index: number;
  byPlayer: boolean;
  status?: number;
  bytes: number;
}

interface Answer {
  status: number;
  text?: string;
  size?: number;
  contentRange?: string;
}

/** An HLS server and its link, on a fake clock. Tests change its fields as they go. */
export class FakeServer {
  renditions = [
    {name: 'small', width: 426, bits: 150_000, codecs: 'avc1.64001e'},
    {name: 'main', width: 1280, bits: 2_000_000, codecs: 'avc1.64001f'},
  ];
  segmentSeconds = 1;
  dated = true;
  /** How far the camera's dates lie behind the server's clock. */
  dateLagMs = 0;
  /** How far the server's clock is ahead of the phone's. */
  skewMs = 0;
  /** On the server's clock. */
  frozenAt?: number;
  ended = false;
  statesAverage = true;
  honoursRanges = false;
  /** Segments are ranges of one large file. */
  byteRanges = false;
  /** Each request for the multivariant playlist opens a session, which is numbered from 0 and ends when idle. */
  hasSessions = false;
  fault?: (asked: Asked) => number | 'hang' | 'drop' | 'junk' | undefined;
  readonly tokens = new Set(['a0']);
  readonly asked: Asked[] = [];
  readonly link: FakeLink;
  /** Requests that are under way. */
  open = 0;
  private readonly sessionsSeenAt = new Map<number, number>();

  constructor(private readonly clock: Clock) {
    this.link = new FakeLink(clock);
  }

  now = (): number => this.clock.now() + this.skewMs;

  calls = (call: Asked['call']): Asked[] =>
    this.asked.filter(one => one.call === call);

  transport: Transport = request =>
    new Promise((resolve, reject) => {
      const {url, signal} = request;
      if (signal?.aborted) {
        throw new ProblemError('cancelled');
      }
      const asked = this.note(request);
      const fault = this.fault?.(asked);
      const answer = this.answer(request, asked, fault);
      const {status, text = '', size = text.length, contentRange} = answer;
      const date = new Date(this.now()).toUTCString();
      const end = (kind?: 'cancelled' | 'unreachable'): void => {
        this.open--;
        cancel();
        signal?.removeEventListener('abort', abort);
        if (kind) {
          return reject(new ProblemError(kind));
        }
        Object.assign(asked, {status, bytes: size});
        const bytes = request.binary
          ? Buffer.alloc(size, text || 0)
          : undefined;
        const header = (name: string) =>
          ({date, 'content-range': contentRange})[name.toLowerCase()] ?? null;
        resolve({url, status, text, bytes, header});
      };
      const abort = (): void => end('cancelled');
      const cancel =
        fault === 'hang' || fault === 'drop'
          ? this.clock.after(fault === 'hang' ? 15 * SECOND : 10, () =>
              end('unreachable'),
            )
          : this.link.carry(size, end);
      this.open++;
      signal?.addEventListener('abort', abort);
    });

  private get segmentMs(): number {
    return this.segmentSeconds * SECOND;
  }

  private get edge(): number {
    return Math.floor((this.frozenAt ?? this.now()) / this.segmentMs);
  }

  private note({url, headers}: HttpRequest): Asked {
    const {pathname, searchParams} = new URL(url);
    const [, , cameraId = '', rendition = '', from, count, file] =
      pathname.split('/');
    const [start = 0, end = 0] = ['start', 'end'].map(
      name => Date.parse(searchParams.get(name) ?? '') / this.segmentMs || 0,
    );
    const first = cameraId === 'refresh' ? 'refresh' : 'multivariant';
    const asked: Asked = {
      at: this.clock.now(),
      call: file ? (file.endsWith('.m3u8') ? 'media' : 'segment') : first,
      cameraId,
      rendition,
      from: Number(from ?? start),
      count: Number(count ?? end - start),
      index: parseInt(file ?? '', 10),
      byPlayer: Boolean(headers?.Accept),
      bytes: 0,
    };
    this.asked.push(asked);
    return asked;
  }

  private answer({headers}: HttpRequest, asked: Asked, fault: unknown): Answer {
    if (fault) {
      return typeof fault === 'number'
        ? {status: fault}
        : {status: 200, text: '<html>Sign in to this network</html>'};
    }
    if (asked.call === 'refresh') {
      const accessToken = `a${this.calls('refresh').length}`;
      const accessExpiresAt = new Date(this.now() + HOUR).toISOString();
      const tokens = {userId: 'u1', refreshToken: 'r', accessToken};
      this.tokens.add(accessToken);
      return {status: 200, text: JSON.stringify({...tokens, accessExpiresAt})};
    }
    if (!this.tokens.has(headers?.Authorization?.split(' ')[1] ?? '')) {
      return {status: 401};
    }
    if (asked.call === 'multivariant') {
      return {status: 200, text: this.multivariant(asked)};
    }
    if (this.hasSessions) {
      const seenAt = this.sessionsSeenAt.get(asked.from) ?? 0;
      if (asked.at - seenAt > 5 * SECOND) {
        return {status: 401};
      }
      this.sessionsSeenAt.set(asked.from, asked.at);
    }
    if (asked.call === 'media') {
      return {status: 200, text: this.media(asked)};
    }
    const size =
      this.sizeOf(asked) * (this.byteRanges && !asked.byPlayer ? 11 : 1);
    const [first, last] = headers?.Range?.match(/\d+/g)?.map(Number) ?? [];
    return (this.honoursRanges || this.byteRanges) && last !== undefined
      ? {
          status: 206,
          size: last - (first ?? 0) + 1,
          contentRange: `bytes ${first}-${last}/${size}`,
        }
      : {status: 200, size};
  }

  private sizeOf({rendition}: Asked): number {
    const {bits = 0} = this.renditions.find(r => r.name === rendition) ?? {};
    return (bits * this.segmentSeconds) / 8;
  }

  private multivariant({at, from: start, count}: Asked): string {
    const from = this.hasSessions ? this.edge - 2 : start;
    this.sessionsSeenAt.set(from, at);
    const variants = this.renditions.map(({name, width, bits, codecs}) => {
      const average = this.statesAverage ? `AVERAGE-BANDWIDTH=${bits},` : '';
      return `#EXT-X-STREAM-INF:BANDWIDTH=${bits},${average}RESOLUTION=${width}x1,CODECS="${codecs}"\n${name}/${from}/${count}/index.m3u8`;
    });
    return ['#EXTM3U', ...variants].join('\n');
  }

  private media(asked: Asked): string {
    const {from, count} = asked;
    const first = count ? from : Math.max(from, this.edge - LISTED);
    const date = new Date(first * this.segmentMs - this.dateLagMs);
    const range = `#EXT-X-BYTERANGE:${this.sizeOf(asked)}@0\n`;
    return [
      '#EXTM3U',
      `#EXT-X-TARGETDURATION:${Math.ceil(this.segmentSeconds)}`,
      `#EXT-X-MEDIA-SEQUENCE:${first - from}`,
      this.dated ? `#EXT-X-PROGRAM-DATE-TIME:${date.toISOString()}` : '',
      ...Array.from(
        {length: count || this.edge - first},
        (_, n) =>
          `#EXTINF:${this.segmentSeconds},\n${this.byteRanges ? range : ''}${first + n}.ts`,
      ),
      count || this.ended ? '#EXT-X-ENDLIST' : '',
    ].join('\n');
  }
}
