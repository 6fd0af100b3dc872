import {useEffect, useRef} from 'react';
import {backoffDelay} from '../core/backoff';
import {useServices} from './services';
import {useIsVisible} from './visibility';

/** Tries a failed query again by itself, with backoff, while the screen shows. */
export function useRetry(error: unknown, retry: () => unknown): void {
  const {clock} = useServices();
  const visible = useIsVisible();
  const failures = useRef(0);
  useEffect(() => {
    if (!error || !visible) {
      failures.current = 0;
      return undefined;
    }
    return clock.after(backoffDelay(failures.current++), retry);
  }, [clock, error, retry, visible]);
}
