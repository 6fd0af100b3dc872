import {type FC, type PropsWithChildren, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {LiveFeed} from '../../../components/video/useLiveFeed';
import type {Camera} from '../../../core/model';
import {CAMERA_ASPECT} from '../../../core/tiling';
import {haptics} from '../../../device/haptics';
import {useOnline, useServices} from '../../../helpers/services';
import {AlwaysDark} from '../../../helpers/theme';
import {AimingOverlay} from './AimingOverlay';
import {FunctionDialog} from './FunctionDialog';
import {PresetGrid} from './PresetGrid';
import {PresetSearch} from './PresetSearch';
import {PtzFeedback} from './PtzFeedback';
import {PtzPanel} from './PtzPanel';
import {PtzStatus} from './PtzStatus';
import {SnapshotOverlay} from './SnapshotOverlay';
import type {ListedPreset} from './usePresets';
import {usePtzSettings} from './usePtzSettings';
import {useSteering} from './useSteering';
import {useSteeringPicture} from './useSteeringPicture';

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  abovePanel: {flexGrow: 1, flexShrink: 1},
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
}) => {
  const controller = useServices().ptz.controller(camera.id);
  const reachable = useOnline() && camera.online;
  const settings = usePtzSettings(camera.id);
  const steering = useSteering(controller, open && reachable);
  const picture = useSteeringPicture(camera.id, feed.stream, {
    panelOpen: open,
    allowed: settings.snapshots && reachable,
  });
  const flexBasis = useSafeAreaFrame().width / CAMERA_ASPECT;
  const [dialog, setDialog] = useState<'search' | ListedPreset>();
  if (dialog && !steering.enabled) {
    setDialog(undefined);
  }

  const closeDialog = (): void => setDialog(undefined);
  const choose = (preset: ListedPreset): void => {
    setDialog(preset.isFunction ? preset : undefined);
    if (!preset.isFunction) {
      controller.goTo(preset.index);
      haptics.tick();
    }
  };

  return (
    <AlwaysDark>
      <View style={[styles.fill, wide && styles.row]}>
        <View
          style={
            open && !wide ? [styles.abovePanel, {flexBasis}] : styles.fill
          }>
          {children}
          <SnapshotOverlay picture={picture} />
          {steering.enabled && (
            <AimingOverlay steering={steering} topSpeed={settings.speed} />
          )}
          <PtzFeedback cameraId={camera.id} />
        </View>
        {open && (
          <PtzPanel
            camera={camera}
            steering={steering}
            settings={settings}
            beside={wide}
            onClose={onClose}
            status={
              <PtzStatus
                steering={steering}
                picture={picture}
                feed={feed}
                fineSteps={settings.fineSteps}
              />
            }>
            <PresetGrid
              cameraId={camera.id}
              steering={steering}
              onChoose={choose}
              onSearch={() => setDialog('search')}
            />
          </PtzPanel>
        )}
        {dialog === 'search' && (
          <PresetSearch
            cameraId={camera.id}
            onChoose={choose}
            onClose={closeDialog}
          />
        )}
        {typeof dialog === 'object' && (
          <FunctionDialog
            cameraId={camera.id}
            preset={dialog}
            onClose={closeDialog}
          />
        )}
      </View>
    </AlwaysDark>
  );
};
