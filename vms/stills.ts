import {SECOND} from '../core/clock';
import {jpegUri} from '../core/media/jpeg';
import {Observable, type Readable} from '../core/observable';
import type {Shot, Still} from '../core/player';
import {steppedWidth} from '../core/stream/widths';
import type {Session} from './session';
import type {Snapshots} from './snapshots';

const MOST_KEPT = 64;
/** A kept still that is younger than this is not fetched ahead again. */
const FRESH_MS = 5 * SECOND;

interface Prefetch {
  arrived: Promise<boolean>;
  at: number;
  abort(): void;
}

/** The newest live still of each camera. */
export class Stills {
  private readonly kept = new Observable(new Map<string, Still>());
  /** Requests that no tile has taken over yet. A tile aborts the one that it took. */
  private readonly unclaimed = new Map<string, Prefetch>();

  constructor(
    private readonly session: Session,
    private readonly snapshots: Snapshots,
  ) {}

  of(cameraId: string): Readable<Still | undefined> {
    return {
      get: () => this.kept.get().get(cameraId),
      subscribe: this.kept.subscribe,
    };
  }

  /** Asks for missing and old stills before their tiles are drawn, in place of the last such call. */
  async prefetch(
    cameraIds: string[],
    width: number,
    signal?: AbortSignal,
  ): Promise<void> {
    this.abortUnclaimed();
    const now = this.session.serverNow();
    const started = cameraIds
      .filter(id => now - (this.of(id).get()?.at ?? -Infinity) >= FRESH_MS)
      .map(id => {
        const request = new AbortController();
        const prefetch = {
          arrived: this.fetch(id, width, request.signal),
          at: now,
          abort: () => request.abort(),
        };
        this.unclaimed.set(id, prefetch);
        return prefetch;
      });
    const abort = (): void => this.abortUnclaimed(started);
    signal?.addEventListener('abort', abort);
    await Promise.all(started.map(({arrived}) => arrived));
    signal?.removeEventListener('abort', abort);
  }

  /** Fetches a camera's live still, and tells whether there was one. */
  async fetch(
    cameraId: string,
    width: number,
    signal: AbortSignal,
  ): Promise<boolean> {
    if (signal.aborted) {
      return false;
    }
    const early = this.unclaimed.get(cameraId);
    this.unclaimed.delete(cameraId);
    if (early && this.session.serverNow() - early.at < SECOND) {
      signal.addEventListener('abort', early.abort);
      return early.arrived;
    }
    early?.abort();

    // A still only stands in for video, so any failure just means going without.
    const still = await this.snapshots
      .still({cameraId, width: steppedWidth(width), signal})
      .catch(() => null);
    if (still) {
      this.keep(cameraId, still);
    }
    return still !== null;
  }

  /** Keeps a player's own picture as its camera's still. */
  keepShot(cameraId: string, {jpeg, at}: Shot): void {
    this.keep(cameraId, {uri: jpegUri(jpeg), at});
  }

  clear(): void {
    this.kept.set(new Map());
    this.abortUnclaimed();
  }

  private keep(cameraId: string, still: Still): void {
    // The very same picture again is no newer, whenever it was asked for.
    if (still.uri !== this.of(cameraId).get()?.uri) {
      const others = [...this.kept.get()].filter(([id]) => id !== cameraId);
      this.kept.set(
        new Map([...others.slice(1 - MOST_KEPT), [cameraId, still]]),
      );
    }
  }

  private abortUnclaimed(among = [...this.unclaimed.values()]): void {
    for (const [id, prefetch] of this.unclaimed) {
      if (among.includes(prefetch)) {
        prefetch.abort();
        this.unclaimed.delete(id);
      }
    }
  }
}
