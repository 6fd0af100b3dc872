import {useCallback, useEffect, useRef, useState} from 'react';
import type {ViewProps} from 'react-native';
import {SECOND} from '../../core/clock';
import {screenReader} from '../../device/screenReader';
import {useNavigator} from '../../helpers/navigation';
import {useServices, useValue} from '../../helpers/services';
import {useTouches, useWhileUntouched} from '../../helpers/touches';
import {useLatest} from '../../helpers/useLatest';
import {useVisibility} from '../../helpers/visibility';

export const BARS_SHOWN_MS = 4 * SECOND;

/** The bars stand round the content, lie over it, or lie over it until the screen is left untouched. */
export type BarsMode = 'fixed' | 'overlay' | 'fading';

interface FadingBars {
  hidden: boolean;
  toggle(): void;
  touchHandlers: ViewProps;
}

/** Hides the bars, the navigator's too, but never under a screen reader. */
export function useFadingBars(mode: BarsMode): FadingBars {
  const {showSystemBars} = useNavigator();
  const {clock} = useServices();
  const visibility = useVisibility();
  const touches = useTouches();
  const mayHide = !useValue(screenReader) && mode !== 'fixed';
  // Any change of mode, such as a pause, brings the bars back.
  const [hiddenIn, setHiddenIn] = useState<BarsMode>();
  const hidden = mayHide && hiddenIn === mode;
  const everHidden = useRef(false);
  if (hiddenIn && !hidden) {
    setHiddenIn(undefined);
  }

  const hideLater = useCallback(
    () =>
      clock.after(
        BARS_SHOWN_MS,
        () => visibility.get() && setHiddenIn('fading'),
      ),
    [clock, visibility],
  );
  const fades = mayHide && mode === 'fading' && !hidden;
  useWhileUntouched(touches, fades ? hideLater : undefined);

  useEffect(() => {
    everHidden.current ||= hidden;
    if (everHidden.current && visibility.get()) {
      showSystemBars(!hidden);
    }
    // iOS applies any screen's options to the one tab bar, so a screen that is
    // being covered must restore it in that tick, before the push is sent.
    return visibility.subscribe(() => {
      if (visibility.get() ? everHidden.current : hidden) {
        showSystemBars(true);
      }
      setHiddenIn(undefined);
      touches.state.set({down: false});
    });
  }, [hidden, visibility, showSystemBars, touches]);

  // The navigator keeps its options when other content takes this screen's place.
  const latestHidden = useLatest(hidden);
  useEffect(
    () => () => {
      if (latestHidden.current) {
        showSystemBars(true);
      }
    },
    [latestHidden, showSystemBars],
  );

  const toggle = useCallback(
    () => setHiddenIn(was => (was ? undefined : mode)),
    [mode],
  );
  return {hidden, toggle, touchHandlers: touches.handlers};
}
