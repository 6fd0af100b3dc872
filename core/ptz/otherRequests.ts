import type {Cancel, Clock} from '../clock';
import {Timer} from '../timer';
import type {PtzLink} from './link';
import {HOLD_BACK_MS} from './timing';

/** Keeps the app's other requests waiting, so that a stop finds a free connection. */
export class OtherRequests {
  private readonly deadline: Timer;
  private release?: Cancel;

  constructor(
    private readonly link: PtzLink,
    clock: Clock,
  ) {
    this.deadline = new Timer(clock);
  }

  pause(): void {
    this.deadline.clear();
    this.release ??= this.link.holdBack();
  }

  resumeSoon(): void {
    this.deadline.set(HOLD_BACK_MS, () => this.resume());
  }

  resume(): void {
    this.deadline.clear();
    this.release?.();
    this.release = undefined;
  }
}
