import {type FC, useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type {Camera} from '../../core/model';
import type {GridSize} from '../../core/paging';
import {arrangeTiles, type Size} from '../../core/tiling';
import {useServices, useValue} from '../../helpers/services';
import {useLatest} from '../../helpers/useLatest';
import {TilePage} from './TilePage';

const styles = StyleSheet.create({
  area: {...StyleSheet.absoluteFill, overflow: 'hidden'},
});

const SWIPE_DISTANCE = 48;
/** The page follows the finger only part of the way: no neighbour is mounted. */
const FOLLOW = 0.35;

interface Props {
  page: number;
  cameras: Camera[];
  size: GridSize;
  area: Size;
  onTurn(pages: number): void;
  onOpen(camera: Camera): void;
  onHold(camera: Camera): void;
}

/** One page of tiles, which a swipe turns. */
export const TileArea: FC<Props> = ({
  page,
  cameras,
  size,
  area,
  ...handlers
}) => {
  const latest = useLatest(handlers);
  const frames = useMemo(() => arrangeTiles(size, area), [size, area]);
  // A page that is turned away stays beneath the new one until the handover ends.
  const turning = useValue(useServices().handover.active);
  const current = {page, cameras, size, frames};
  const settled = useRef(current);
  useEffect(() => {
    settled.current = turning ? settled.current : current;
  });
  const pages =
    turning && settled.current.page !== page
      ? [settled.current, current]
      : [current];
  const shift = useSharedValue(0);
  // A mouse's swipe ends in a click, which is no tap.
  const swiped = useRef(false);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-12, 12])
        .onBegin(() => (swiped.current = false))
        .onStart(() => (swiped.current = true))
        .onUpdate(({translationX}) => shift.set(translationX * FOLLOW))
        .onEnd(({translationX}, finished) => {
          if (finished && Math.abs(translationX) >= SWIPE_DISTANCE) {
            latest.current.onTurn(-Math.sign(translationX));
          }
        })
        .onFinalize(() => {
          shift.set(0);
          setTimeout(() => (swiped.current = false), 0);
        }),
    [latest, shift],
  );
  const open = useCallback(
    (camera: Camera) => swiped.current || latest.current.onOpen(camera),
    [latest],
  );
  const hold = useCallback(
    (camera: Camera) => swiped.current || latest.current.onHold(camera),
    [latest],
  );
  const shifted = useAnimatedStyle(() => ({
    transform: [{translateX: shift.get()}],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.area} collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, shifted]}>
          {pages.map(({page: key, ...shown}) => (
            <TilePage
              key={key}
              {...shown}
              covered={key !== page}
              onOpen={open}
              onHold={hold}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
