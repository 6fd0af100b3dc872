import type {Clock} from '../clock';

/** Waits, but no longer than until `signal` aborts, and leaves no timer behind. */
export const pause = (
  clock: Clock,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> =>
  new Promise(resolve => {
    const end = (): void => {
      cancel();
      signal.removeEventListener('abort', end);
      resolve();
    };
    const cancel = clock.after(delayMs, end);
    signal.addEventListener('abort', end);
    if (signal.aborted) {
      end();
    }
  });
