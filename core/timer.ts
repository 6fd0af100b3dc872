import type {Cancel, Clock} from './clock';

/** One timer. Setting it again replaces what it was set for. */
export class Timer {
  private cancel?: Cancel;

  constructor(private readonly clock: Clock) {}

  set(delayMs: number, run: () => void): void {
    this.clear();
    this.cancel = this.clock.after(delayMs, run);
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
  }
}
