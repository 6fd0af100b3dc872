import type {PlayerSource} from '../player';
import type {MediaList, Resource} from './mediaList';
import type {Rendition} from './playlist';
import type {Renditions} from './renditions';

export type PlayerAddress = Pick<PlayerSource, 'uri' | 'headers'>;

export interface Fetched {
  received: number;
  /** The size of the whole file, if the reply tells it. */
  fileBytes?: number;
}

/** One stream on the server: a camera's live video, or a window of its recordings. */
export interface StreamSource {
  /** Names the stream in the log. */
  name: string;
  live: boolean;
  renditions: Renditions;
  /** How long the quickest of the latest playlists took, of any stream. */
  roundTripMs(): number;
  fetch(
    list: MediaList,
    resource: Resource,
    signal: AbortSignal,
  ): Promise<Fetched>;
  /** What to give a player. Without `list` there is none where the playlist must be checked first. */
  address(rendition: Rendition, list?: MediaList): PlayerAddress | undefined;
  /** Whether the token in an address has been replaced since. */
  hasOldToken(address: PlayerAddress): boolean;
}
