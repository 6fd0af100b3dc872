/** Calls off a timer or a subscription. Safe to call twice. */
export type Cancel = () => void;

/** Time as the rules see it, in milliseconds, so that tests can supply it. */
export interface Clock {
  now(): number;
  after(delayMs: number, run: () => void): Cancel;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

export function every(clock: Clock, periodMs: number, run: () => void): Cancel {
  const tick = (): void => {
    cancel = clock.after(periodMs, tick);
    run();
  };
  let cancel = clock.after(periodMs, tick);
  return () => cancel();
}

export const wait = (clock: Clock, delayMs: number): Promise<void> =>
  new Promise(resolve => clock.after(delayMs, resolve));
