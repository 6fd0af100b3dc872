import {MINUTE} from '../core/clock';
import type {ReadPlaylist} from '../core/stream/renditions';

const LIFE_MS = 2 * MINUTE;

/** The playlists of one window of a recording, read before a player wants them. */
export class RecordingPrefetch {
  readonly reading = new AbortController();
  private readonly playlists = new Map<string, ReturnType<ReadPlaylist>>();
  private readonly expiresAt: number;

  constructor(
    private readonly url: string,
    private readonly read: ReadPlaylist,
    private readonly now: () => number,
  ) {
    this.expiresAt = now() + LIFE_MS;
  }

  serves(url: string): boolean {
    return url === this.url && this.now() < this.expiresAt;
  }

  readAhead: ReadPlaylist = (rendition, options) => {
    const playlist = this.read(rendition, options);
    this.playlists.set(rendition.url, playlist);
    return playlist;
  };

  /** Each playlist serves once. One that is missing or has failed is read anew. */
  take: ReadPlaylist = (rendition, options) => {
    const readNow = () => this.read(rendition, options);
    const playlist = this.playlists.get(rendition.url);
    if (!playlist || !this.serves(this.url)) {
      return readNow();
    }
    this.playlists.delete(rendition.url);
    options.signal.addEventListener('abort', () => this.reading.abort());
    return playlist.catch(readNow);
  };
}
