import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Camera} from '../../core/model';
import type {GridSize} from '../../core/paging';
import {tileMinWidth} from '../../core/stream/widths';
import type {Frame} from '../../core/tiling';
import {chrome} from '../../helpers/theme';
import {Tile} from './Tile';

const styles = StyleSheet.create({
  page: {...StyleSheet.absoluteFill, backgroundColor: chrome.black},
});

interface Props {
  cameras: Camera[];
  size: GridSize;
  frames: Frame[];
  /** The next page lies over it. */
  covered: boolean;
  onOpen(camera: Camera): void;
  onHold(camera: Camera): void;
}

export const TilePage: FC<Props> = ({
  cameras,
  size,
  frames,
  covered,
  ...handlers
}) => (
  // Never flattened: a change of parent would remount the native players.
  <View style={styles.page} aria-hidden={covered} collapsable={false}>
    {frames.map((frame, index) => {
      const camera = cameras[index];
      return (
        camera && (
          <Tile
            key={camera.id}
            camera={camera}
            frame={frame}
            minWidth={tileMinWidth(size, frame.width)}
            {...handlers}
          />
        )
      );
    })}
  </View>
);
