import type {Cancel, Clock} from '../core/clock';

/** Lets promise callbacks run. */
export const settle = (): Promise<void> =>
  new Promise(resolve => setImmediate(resolve));

/** A clock that moves only when a test says so. */
export class FakeClock implements Clock {
  private timers: {at: number; run: () => void}[] = [];

  constructor(private time = Date.UTC(2027, 0, 6, 12)) {}

  now = (): number => this.time;

  after = (delayMs: number, run: () => void): Cancel => {
    const timer = {at: this.time + delayMs, run};
    this.timers = [...this.timers, timer].sort((a, b) => a.at - b.at);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  };

  get pending(): number {
    return this.timers.length;
  }

  async advance(ms: number): Promise<void> {
    const end = this.time + ms;
    await settle();
    for (let next; (next = this.timers[0]) && next.at <= end;) {
      this.timers.shift();
      this.time = Math.max(this.time, next.at);
      next.run();
      await settle();
    }
    this.time = end;
  }
}
