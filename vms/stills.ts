import {SECOND} from '../core/clock';
import {Observable, type Readable} from '../core/observable';
import type {Still} from '../core/player';
import {steppedWidth} from '../core/stream/widths';
import type {Session} from './session';
import type {Snapshots} from './snapshots';

const MOST_KEPT = 64;

/** The newest live still of each camera. */
export class Stills {
  private readonly kept = new Observable(new Map<string, Still>());
  private readonly prefetched = new Map<
    string,
    {fetching: Promise<boolean>; at: number; abort(): void}
  >();

  constructor(
    private readonly session: Session,
    private readonly snapshots: Snapshots,
  ) {}

  /** The newest live still of one camera. */
  of(cameraId: string): Readable<Still | undefined> {
    return {
      get: () => this.kept.get().get(cameraId),
      subscribe: this.kept.subscribe,
    };
  }

  /** Asks for a page's missing stills before its tiles are drawn. A tile's `renew` then joins in. */
  prefetch(cameraIds: string[], width: number): void {
    this.dropPrefetch();

    for (const id of cameraIds.filter(other => !this.kept.get().has(other))) {
      const request = new AbortController();
      this.prefetched.set(id, {
        fetching: this.renew(id, width, request.signal),
        at: this.session.serverNow(),
        abort: () => request.abort(),
      });
    }
  }

  /** Fetches a camera's live still, and tells whether there was one. */
  async renew(
    cameraId: string,
    width: number,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const early = this.prefetched.get(cameraId);
    this.prefetched.delete(cameraId);
    if (early && this.session.serverNow() - early.at < SECOND) {
      signal?.addEventListener('abort', early.abort);
      return early.fetching;
    }
    early?.abort();

    const still = await this.at(cameraId, undefined, width, signal);
    // The very same picture again is no newer, whenever it was asked for.
    if (still && still.uri !== this.kept.get().get(cameraId)?.uri) {
      const others = [...this.kept.get()].filter(([id]) => id !== cameraId);
      this.kept.set(
        new Map([...others.slice(1 - MOST_KEPT), [cameraId, still]]),
      );
    }
    return still !== null;
  }

  /** A still only bridges a wait, so any failure just means going without. */
  private at(
    cameraId: string,
    time: number | undefined,
    width: number,
    signal?: AbortSignal,
  ): Promise<Still | null> {
    return this.snapshots
      .still({cameraId, at: time, width: steppedWidth(width), signal})
      .catch(() => null);
  }

  clear(): void {
    this.kept.set(new Map());
    this.dropPrefetch();
  }

  /** What a tile has joined ends with that tile. */
  private dropPrefetch(): void {
    this.prefetched.forEach(({abort}) => abort());
    this.prefetched.clear();
  }
}
