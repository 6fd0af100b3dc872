import type {MediaList} from './mediaList';

/** One rendition whose playlist has just been read, ready for a player. */
export interface OpenedStream {
  uri: string;
  /** Holds the token only where all the stream's addresses are the server's. */
  headers: Record<string, string>;
  list: MediaList;
  /** Adds that many seconds of this stream to the data usage. */
  countSeconds(seconds: number): void;
}
