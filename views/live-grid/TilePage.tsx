import {type FC, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Camera} from '../../core/model';
import {layoutFor} from '../../core/paging';
import {tileMinWidth} from '../../core/stream/widths';
import {arrangeTiles, bestFit, type Size} from '../../core/tiling';
import {chrome} from '../../helpers/theme';
import {Tile, type TileOptions} from './Tile';
import {useSteadyArea} from './useSteadyArea';

const styles = StyleSheet.create({
  page: {...StyleSheet.absoluteFill, backgroundColor: chrome.black},
});

interface Props extends TileOptions {
  cameras: Camera[];
  /** How many tiles the page is laid out for. */
  slots: number;
  area: Size;
  /** The page has been turned away, and goes when the handover ends. */
  leaving: boolean;
  markedId?: string;
}

export const TilePage: FC<Props> = ({
  cameras,
  slots,
  area,
  leaving,
  markedId,
  ...options
}) => {
  const {columns, width} = bestFit(slots, useSteadyArea(area));
  const frames = useMemo(
    () => arrangeTiles(slots, area, columns),
    [slots, area, columns],
  );
  const minWidth = tileMinWidth(layoutFor(slots), width);
  return (
    // It is never flattened, because a change of parent would remount the native players.
    <View style={styles.page} aria-hidden={leaving} collapsable={false}>
      {frames.map((frame, index) => {
        const camera = cameras[index];
        return (
          camera && (
            <Tile
              key={camera.id}
              camera={camera}
              frame={frame}
              minWidth={minWidth}
              marked={camera.id === markedId}
              {...options}
            />
          )
        );
      })}
    </View>
  );
};
