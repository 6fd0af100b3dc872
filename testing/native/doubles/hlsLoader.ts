import {URL} from 'node:url';
import {isAndroid} from '../device';
import {load} from '../network';

const RELOAD_MS = 500;

/** Reads a media playlist and its segments. */
export class HlsLoader {
  live = true;
  seconds = 0;
  private segments: {url: string; end: number}[] = [];
  private readonly fetched = new Set<string>();
  private readAt = -Infinity;
  private closed = false;

  constructor(
    readonly uri: string,
    readonly headers: Record<string, string>,
  ) {}

  /** Fetches what `position` needs, or the newest segment of a live stream. */
  async fill(position: number): Promise<void> {
    if (this.live && Date.now() - this.readAt >= RELOAD_MS) {
      this.readAt = Date.now();
      this.parse(await this.get(this.uri));
    }
    const segment =
      (!this.live && this.segments.find(({end}) => end > position)) ||
      this.segments.at(-1);
    if (segment && !this.closed && !this.fetched.has(segment.url)) {
      this.fetched.add(segment.url);
      await this.get(segment.url);
    }
  }

  /** A released player does not act on a playlist that was already on its way. */
  close(): void {
    this.closed = true;
  }

  private parse(text: string): void {
    this.live = !text.includes('#EXT-X-ENDLIST');
    this.seconds = 0;
    this.segments = [...text.matchAll(/#EXTINF:([\d.]+).*\n(.+)/g)].map(
      ([, length, name = '']) => ({
        url: new URL(name, this.uri).href,
        end: (this.seconds += Number(length)),
      }),
    );
  }

  /** Both players send the same headers to every host, but Android's pass the app's interceptor. */
  private headersFor(url: string): Record<string, string> {
    const {'X-Token-Origin': tokenOrigin, ...headers} = this.headers;
    if (tokenOrigin !== undefined && tokenOrigin !== new URL(url).origin) {
      delete headers.Authorization;
    }
    return isAndroid ? headers : this.headers;
  }

  private async get(url: string): Promise<string> {
    const {status, text} = await load({url, headers: this.headersFor(url)});
    if (status !== 200) {
      throw new Error(`Response code: ${status}`);
    }
    return text;
  }
}
