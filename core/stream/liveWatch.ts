import {SECOND} from '../clock';
import {
  type PlayerFault,
  type PlayerProgress,
  PROGRESS_INTERVAL_MS,
} from '../player';

const FIRST_FRAME_MS = 15 * SECOND;
const FROZEN_AFTER_MS = 5 * SECOND;
/** An error counts only if no picture follows it for this long. */
const FAULT_GRACE_MS = 2.5 * SECOND;

/** Judges one live player by whether its picture moves, not by what it claims. */
export class LiveWatch {
  /** The time lost to stalls, by which the picture is older than it need be. */
  stalledMs = 0;
  fault?: PlayerFault;
  private faultAt = 0;
  private movedAt?: number;
  private position?: number;

  constructor(private readonly mountedAt: number) {}

  get hasMoved(): boolean {
    return this.movedAt !== undefined;
  }

  /** Takes a progress report, and tells whether the picture has moved. */
  progress({position}: PlayerProgress, now: number): boolean {
    const step = (position - (this.position ?? position)) * SECOND;
    const moved = step !== 0;
    this.position = position;
    if (moved) {
      // Android's position drops whenever its window slides, which hides that step.
      const played = step > 0 ? step : PROGRESS_INTERVAL_MS;
      const lost = now - (this.movedAt ?? now) - played;
      this.stalledMs = Math.max(0, this.stalledMs + lost);
      this.movedAt = now;
      this.fault = undefined;
    }
    return moved;
  }

  suspect(fault: PlayerFault, now: number): void {
    this.faultAt = this.fault ? this.faultAt : now;
    this.fault = this.fault === 'decoder' ? this.fault : fault;
  }

  isDead(now: number): boolean {
    if (this.fault && now - this.faultAt >= FAULT_GRACE_MS) {
      return true;
    }
    return this.movedAt === undefined
      ? now - this.mountedAt >= FIRST_FRAME_MS
      : now - this.movedAt >= FROZEN_AFTER_MS;
  }
}
