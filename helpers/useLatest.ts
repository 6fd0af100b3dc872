import {useLayoutEffect, useRef} from 'react';

/** The newest value, for a long-lived callback that must not restart on a change. */
export function useLatest<T>(value: T): {readonly current: T} {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
