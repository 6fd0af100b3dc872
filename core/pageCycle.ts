import {type Cancel, type Clock, SECOND} from './clock';

export const CYCLE_MS = 10 * SECOND;
/** How long before the turn the next page's stills are asked for. */
const PREFETCH_MS = 2 * SECOND;
/** How long a turn waits for stills that are late. */
const MOST_WAIT_MS = 5 * SECOND;

interface Page {
  prefetchNext(signal: AbortSignal): Promise<unknown>;
  turn(): void;
}

/** Turns the page once, after its time and when the next page has its stills. */
export function scheduleTurn(clock: Clock, page: Page): Cancel {
  const request = new AbortController();
  const timers: Cancel[] = [];
  const after = (delayMs: number): Promise<void> =>
    new Promise(resolve => timers.push(clock.after(delayMs, resolve)));

  const stills = after(CYCLE_MS - PREFETCH_MS).then(() =>
    page.prefetchNext(request.signal),
  );
  Promise.race([
    Promise.all([stills, after(CYCLE_MS)]),
    after(CYCLE_MS + MOST_WAIT_MS),
  ]).then(() => request.signal.aborted || page.turn());

  return () => {
    timers.forEach(cancel => cancel());
    request.abort();
  };
}
