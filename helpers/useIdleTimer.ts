import {useEffect, useMemo} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import {Observable} from '../core/observable';
import {Timer} from '../core/timer';
import {useServices} from './services';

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

/** Calls `onIdle` once nothing has been touched for `delayMs`. A new `onIdle` starts the wait again. */
export function useIdleTimer(
  {state}: Touches,
  delayMs: number,
  onIdle: (() => void) | undefined,
): void {
  const {clock} = useServices();
  useEffect(() => {
    if (!onIdle) {
      return undefined;
    }
    const timer = new Timer(clock);
    const restart = (): void =>
      state.get().down ? timer.clear() : timer.set(delayMs, onIdle);
    const unsubscribe = state.subscribe(restart);
    restart();
    return () => {
      unsubscribe();
      timer.clear();
    };
  }, [clock, state, delayMs, onIdle]);
}
