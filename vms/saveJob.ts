import type {Clock} from '../core/clock';
import type {Downloads, Drafts} from '../core/media/files';
import type {SavedMedia} from '../core/media/savedMedia';
import type {Shot} from '../core/player';
import type {Session} from './session';
import type {Snapshots} from './snapshots';

/** The player's own picture and its time, for a server with no snapshots. */
export type Capture = () => Promise<Shot | null>;

export interface SaveJob {
  item: SavedMedia;
  /** The name of its private file. */
  draft: string;
  signal: AbortSignal;
  capture?: Capture;
  /** Whether another item has that file name, even if its file has gone. */
  isNameHeld(name: string): boolean;
  report(fields: Partial<SavedMedia>): void;
}

export interface SaverParts {
  clock: Clock;
  drafts: Drafts;
  downloads: Downloads;
  session: Session;
  snapshots: Snapshots;
  countBytes(bytes: number): void;
}
