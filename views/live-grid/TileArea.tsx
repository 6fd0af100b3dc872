import {
  type FC,
  type PropsWithChildren,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useBars} from '../../components/bars/barsContext';
import {useSwipe} from '../../components/video/useSwipe';
import type {Camera} from '../../core/model';
import {useServices, useValue} from '../../helpers/services';
import {useLatest} from '../../helpers/useLatest';
import {useSize} from '../../helpers/useSize';
import type {TileOptions} from './Tile';
import {TilePage} from './TilePage';

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
});

interface Props extends TileOptions {
  page: number;
  cameras: Camera[];
  slots: number;
  cycling: boolean;
  markedId?: string;
  onTurn(pages: number): void;
}

/** One page of tiles, which a swipe turns. Without cameras it shows its `children`. */
export const TileArea: FC<PropsWithChildren<Props>> = ({
  page,
  cameras,
  slots,
  cycling,
  markedId,
  stillsOnly,
  onTurn,
  children,
  ...handlers
}) => {
  const latest = useLatest(handlers);
  const [area, onLayout] = useSize();
  const {covered} = useBars();
  const {gesture, following, swiping} = useSwipe(onTurn);

  const turning = useValue(useServices().handover.active);
  const current = {page, cameras, slots};
  const settled = useRef(current);
  useEffect(() => {
    settled.current = turning ? settled.current : current;
  });
  const old = turning && settled.current.page !== page ? [settled.current] : [];
  // The old page stays until the handover ends. Nobody waits for a page that turns
  // by itself, so there the old one stays on top while the new stills are decoded.
  const pages = cycling ? [current, ...old] : [...old, current];

  const open = useCallback(
    (camera: Camera) => swiping.current || latest.current.onOpen(camera),
    [latest, swiping],
  );
  const hold = useCallback(
    (camera: Camera) => swiping.current || latest.current.onHold(camera),
    [latest, swiping],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={[
          styles.area,
          {marginTop: covered.top, marginBottom: covered.bottom},
        ]}
        onLayout={onLayout}
        collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, following]}>
          {cameras.length === 0
            ? children
            : area &&
              pages.map(({page: key, ...shown}) => (
                <TilePage
                  key={key}
                  {...shown}
                  area={area}

                  leaving={key !== page}
                  markedId={markedId}
                  stillsOnly={stillsOnly}
                  onOpen={open}
                  onHold={hold}
                />
              ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
