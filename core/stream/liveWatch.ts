import {SECOND} from '../clock';
import type {PlayerFault, PlayerProgress} from '../player';

const FIRST_FRAME_MS = 15 * SECOND;
const FROZEN_AFTER_MS = 5 * SECOND;
/** An error counts only if no picture follows it for this long. */
const FAULT_GRACE_MS = 2.5 * SECOND;
/** A longer wait between pictures is a stall, and puts the player behind. */
const STALL_MS = SECOND;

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
    const moved = this.position !== undefined && position !== this.position;
    this.position = position;
    if (moved) {
      const wait = now - (this.movedAt ?? now);
      this.stalledMs += wait > STALL_MS ? wait : 0;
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
