import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LiveFeed} from '../../../components/video/useLiveFeed';
import type {Camera} from '../../../core/model';
import {CAMERA_ASPECT} from '../../../core/tiling';
import {PtzFeedback} from './PtzFeedback';
import {PtzPanel} from './PtzPanel';

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  aboveSheet: {width: '100%', maxHeight: '50%', aspectRatio: CAMERA_ASPECT},
});

interface Props {
  camera: Camera;
  feed: LiveFeed;
  open: boolean;
  wide: boolean;
  onClose(): void;
}

/** A camera's picture, with the PTZ panel beside or beneath it while that is open. */
export const PtzStage: FC<PropsWithChildren<Props>> = ({
  camera,
  feed,
  open,
  wide,
  onClose,
  children,
}) => (
  <View style={[styles.fill, wide && styles.row]}>
    <View style={open && !wide ? styles.aboveSheet : styles.fill}>
      {children}
      <PtzFeedback cameraId={camera.id} />
    </View>
    {open && (
      <PtzPanel
        camera={camera}
        stream={feed.stream}
        beside={wide}
        onClose={onClose}
      />
    )}
  </View>
);
