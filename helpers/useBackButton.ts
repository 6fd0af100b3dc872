import {useEffect} from 'react';
import {lifecycle} from '../device/lifecycle';
import {useLatest} from './useLatest';
import {useIsVisible} from './visibility';

/** While the caller is on screen, the hardware Back button closes it. */
export function useBackButton(close: () => void): void {
  const latest = useLatest(close);
  const visible = useIsVisible();
  useEffect(
    () => (visible ? lifecycle.catchBack(() => latest.current()) : undefined),
    [visible, latest],
  );
}
