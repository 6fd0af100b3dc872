import {useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useLatest} from '../../helpers/useLatest';

const SWIPE_DISTANCE = 48;
/** The picture follows the finger only part of the way, because no neighbour is mounted. */
const FOLLOW = 0.35;

/** A one-finger swipe to the next (1) or the previous (-1) of a row of pictures. */
export function useSwipe(onSwipe: (by: number) => void, enabled = true) {
  const latest = useLatest(onSwipe);
  const shift = useSharedValue(0);
  // A mouse's swipe ends in a click, which must not count as a tap.
  const swiping = useRef(false);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(enabled)
        .maxPointers(1)
        .activeOffsetX([-12, 12])
        .onBegin(() => (swiping.current = false))
        .onStart(() => (swiping.current = true))
        .onUpdate(({translationX}) => shift.set(translationX * FOLLOW))
        .onEnd(({translationX}, finished) => {
          if (finished && Math.abs(translationX) >= SWIPE_DISTANCE) {
            latest.current(-Math.sign(translationX));
          }
        })
        .onFinalize(() => {
          shift.set(0);
          setTimeout(() => (swiping.current = false), 0);
        }),
    [enabled, latest, shift],
  );
  const following = useAnimatedStyle(() => ({
    transform: [{translateX: shift.get()}],
  }));
  return {gesture, following, swiping};
}
