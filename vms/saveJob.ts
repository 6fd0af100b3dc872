import {
  EXTENSIONS,
  type SavedMedia,
  type SaveProgress,
} from '../core/media/savedMedia';
import {ProblemError} from '../core/problem';

/** The stored list of saved media. */
export interface MediaList {
  all(): SavedMedia[];
  /** Adds or replaces the items, in one write. */
  put(items: SavedMedia[]): void;
  remove(id: string): void;
}

/** One attempt to save one item. */
export class SaveJob {
  readonly tempName: string;
  progress: SaveProgress = {kind: 'pending'};
  /** Only the user cancels. A sign-out interrupts. */
  stopReason?: 'cancelled' | 'interrupted';
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;

  constructor(
    public item: SavedMedia,
    private readonly list: MediaList,
    private readonly onProgress: () => void,
  ) {
    this.tempName = `${item.id}.${EXTENSIONS[item.type]}`;
  }

  /** Stores a change to the item, together with any further part. */
  update(fields: Partial<SavedMedia>, further?: SavedMedia): void {
    this.item = {...this.item, ...fields};
    this.list.put(further ? [this.item, further] : [this.item]);
  }

  reportBytes(bytes: number, total?: number): void {
    const fraction = total && Math.min(bytes / total, 1);
    this.progress = {kind: 'downloading', bytes, fraction};
    this.onProgress();
  }

  stop(reason: SaveJob['stopReason']): void {
    this.stopReason ??= reason;
    this.controller.abort();
  }

  throwIfStopped(): void {
    if (this.stopReason) {
      throw new ProblemError(this.stopReason);
    }
  }
}
