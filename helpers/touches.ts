import {useEffect, useMemo} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import type {Cancel} from '../core/clock';
import {Observable} from '../core/observable';

interface Touches {
  /** Changes at each touch, and says whether a finger is still down. */
  state: Observable<{down: boolean}>;
  /** For the view that is watched. They take no touch from its children. */
  handlers: ViewProps;
}

export function useTouches(): Touches {
  return useMemo(() => {
    const state = new Observable({down: false});
    const onLift = ({nativeEvent}: GestureResponderEvent): void =>
      state.set({down: nativeEvent.touches.length > 0});
    return {
      state,
      handlers: {
        // A mouse sends no touch events, but it does ask for a responder.
        onStartShouldSetResponderCapture() {
          state.set({...state.get()});
          return false;
        },
        onTouchStart: () => state.set({down: true}),
        onTouchEnd: onLift,
        onTouchCancel: () => state.set({down: false}),
      },
    };
  }, []);
}

/** Starts a wait, cancels it at each touch, and starts it again when the last finger lifts. */
export function useWhileUntouched(
  {state}: Touches,
  startWait: (() => Cancel) | undefined,
): void {
  useEffect(() => {
    let cancel: Cancel | undefined;
    const restart = (): void => {
      cancel?.();
      cancel = state.get().down ? undefined : startWait?.();
    };
    const unsubscribe = state.subscribe(restart);
    restart();
    return () => {
      unsubscribe();
      cancel?.();
    };
  }, [state, startWait]);
}
