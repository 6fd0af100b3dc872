import {backoffDelay} from '../core/backoff';
import type {Cancel, Clock} from '../core/clock';

/**
 * Gives a function that asks for `task` to be run. Runs never overlap, and one
 * that fails is repeated with backoff. `onFailing` hears of the first failure in a row.
 */
export function retryingTask(
  clock: Clock,
  task: () => Promise<void>,
  onFailing: () => void,
): () => void {
  let queue = Promise.resolve();
  let queued = false;
  let failures = 0;
  let cancelRetry: Cancel | undefined;

  async function run(): Promise<void> {
    queued = false;
    cancelRetry?.();
    try {
      await task();
      failures = 0;
    } catch {
      if (failures === 0) {
        onFailing();
      }
      cancelRetry = clock.after(backoffDelay(failures++), request);
    }
  }

  function request(): void {
    if (!queued) {
      queued = true;
      queue = queue.then(run);
    }
  }
  return request;
}
