import type {Clock} from '../clock';
import {Timer} from '../timer';
import type {Handover} from './handover';

/** A still that has arrived is on screen about two frames later. */
const DRAWING_MS = 32;
/** Players that start together share a render, but no tap is answered meanwhile. */
const MOST_AT_ONCE = 4;

/**
 * A player starts on the thread that draws, and holds it for longer than a
 * still does. So none starts while a still waits to be drawn, or in a handover.
 */
export class MountQueue {
  private readonly waiting: (() => void)[] = [];
  private readonly resume: Timer;
  private paused = false;

  constructor(
    clock: Clock,
    private readonly handover: Handover,
  ) {
    this.resume = new Timer(clock);
    handover.active.subscribe(() => this.next());
  }

  /** Runs in this tick if nothing is in the way. */
  add(mount: () => void): void {
    this.waiting.push(mount);
    this.next();
  }

  giveWayToStill(): void {
    this.pauseFor(DRAWING_MS);
  }

  private next(): void {
    if (!this.paused && !this.handover.active.get()) {
      const due = this.waiting.splice(0, MOST_AT_ONCE);
      if (this.waiting.length) {
        this.pauseFor(0);
      }
      due.forEach(mount => mount());
    }
  }

  private pauseFor(ms: number): void {
    this.paused = true;
    this.resume.set(ms, () => {
      this.paused = false;
      this.next();
    });
  }
}
