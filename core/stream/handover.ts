import type {Cancel, Clock} from '../clock';
import {Observable} from '../observable';

/** Long enough for the next stills to be drawn, and too short to see. */
const HANDOVER_MS = 100;

/**
 * The moment between one set of players and the next. A phone takes players
 * down one by one on its UI thread, so the old ones go only after the new
 * stills are up, and no new player starts before they have gone.
 */
export class Handover {
  readonly active = new Observable(false);
  private cancelEnd?: Cancel;

  constructor(private readonly clock: Clock) {}

  begin(): void {
    if (!this.active.get()) {
      this.cancelEnd = this.clock.after(HANDOVER_MS, () => this.end());
      this.active.set(true);
    }
  }

  end(): void {
    this.cancelEnd?.();
    this.active.set(false);
  }

  /** Runs in this tick if there is no handover. */
  afterwards(run: () => void): Cancel {
    if (!this.active.get()) {
      run();
      return () => {};
    }
    const cancel = this.active.subscribe(() => {
      cancel();
      run();
    });
    return cancel;
  }
}
