import {SECOND} from '../clock';
import type {Shot} from '../player';
import {pause} from './pause';
import type {PlayerServices} from './streamState';

export interface StillParts {
  /** Fetches a new still, and tells whether the server gave one. */
  fetchStill(signal: AbortSignal): Promise<boolean>;
  keepAsStill(shot: Shot): void;
}

const PERIOD_MS = 5 * SECOND;
/** A restart waits this long for a fresh still to hide behind. */
const COVER_PATIENCE_MS = SECOND / 2;

/** Fetches the stills that stand in for one camera's video, until `life` aborts. */
export class LiveStills {
  /** Whether the server gave the last one that was asked for. */
  available = true;
  /** Infinity while a request is under way. */
  private askedAt = Infinity;

  constructor(
    private readonly services: PlayerServices,
    private readonly parts: StillParts,
    private readonly life: AbortSignal,
  ) {}

  async fetch(): Promise<boolean> {
    const askedAt = this.services.clock.now();
    this.askedAt = Infinity;
    this.available = await this.parts.fetchStill(this.life);
    this.askedAt = askedAt;
    if (this.available) {
      this.services.mounts.giveWayToStill();
    }
    return this.available;
  }

  async fetchIfDue(linkIsFull: boolean): Promise<void> {
    const {clock, budget} = this.services;
    if (clock.now() - this.askedAt >= PERIOD_MS) {
      this.askedAt = Infinity;
      await pause(clock, linkIsFull ? budget.bookStill() : 0, this.life);
      await this.fetch();
    }
  }

  /** Gets a still to show between two players: the server's, or else the old player's own picture. */
  async cover(
    capture: () => Promise<Shot | null>,
    signal: AbortSignal,
  ): Promise<void> {
    const fetched = await Promise.race([
      this.fetch(),
      pause(this.services.clock, COVER_PATIENCE_MS, signal),
    ]);
    const shot = !fetched && (await capture().catch(() => null));
    if (shot && !signal.aborted) {
      this.parts.keepAsStill(shot);
    }
  }
}
