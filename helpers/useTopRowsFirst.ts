import {useEffect, useMemo, useState} from 'react';
import {systemClock} from '../core/clock';

const ROWS_A_TASK = 6;
/** FlashList draws the rows past a phone's first screenful in a later task by itself. */
const SCREENFUL = 18;

/**
 * A new list's items, a few more in each task. FlashList lays out a whole
 * screenful without a break, which holds up taps where there is no JIT.
 */
export function useTopRowsFirst<Item>(items: Item[]): Item[] {
  const [count, setCount] = useState(ROWS_A_TASK);
  const whole = count > SCREENFUL || count >= items.length;
  useEffect(
    () =>
      whole
        ? undefined
        : systemClock.after(0, () => setCount(count + ROWS_A_TASK)),
    [whole, count],
  );
  return useMemo(
    () => (whole ? items : items.slice(0, count)),
    [items, whole, count],
  );
}
