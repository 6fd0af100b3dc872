import {useEffect, useState} from 'react';
import {SECOND, systemClock} from '../core/clock';
import {useIsVisible} from './visibility';

const LAG_MS = 2 * SECOND;

/**
 * The value, but late while the screen is hidden, so that drawing a hidden
 * screen never competes with the pictures that the user is waiting for.
 */
export function useDeferredWhileHidden<T>(value: T): T {
  const visible = useIsVisible();
  const [late, setLate] = useState(value);
  useEffect(
    () =>
      value === late
        ? undefined
        : systemClock.after(visible ? 0 : LAG_MS, () => setLate(value)),
    [value, late, visible],
  );
  return visible ? value : late;
}
