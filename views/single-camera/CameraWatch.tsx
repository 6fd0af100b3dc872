import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/icons/IconButton';
import {Screen} from '../../components/Screen';
import {useLiveFeed} from '../../components/video/useLiveFeed';
import type {Camera} from '../../core/model';
import {FULL_WIDTH} from '../../core/stream/playlist';
import {BRIDGE_STILL_WIDTH} from '../../core/stream/widths';
import {showTab, useNavigator} from '../../helpers/navigation';
import {useText} from '../../helpers/text';
import {useSideways} from '../../helpers/useSideways';
import {selectUser} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {playbackRequested} from '../../store/view';
import {CameraPicture} from './CameraPicture';
import {messages} from './messages';
import {PtzStage} from './ptz/PtzStage';
import type {CameraRow} from './useCameraRow';
import {useNeighbourStills} from './useNeighbourStills';
import {useScreenshot} from './useScreenshot';

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: 4,
  },
});

export const CameraWatch: FC<{camera: Camera; row: CameraRow}> = ({
  camera,
  row,
}) => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const sideways = useSideways();
  const user = useAppSelector(selectUser);
  const steerable = camera.ptz && Boolean(user?.canPtz);
  const feed = useLiveFeed(camera, {
    minWidth: FULL_WIDTH,
    stillWidth: BRIDGE_STILL_WIDTH,
    nearEdge: steerable,
  });
  useNeighbourStills(camera.id, row, feed.status === 'connecting');
  const screenshot = useScreenshot(camera, feed);
  const [panelWanted, setPanelWanted] = useState(false);
  const [zoomed, setZoomed] = useState(false);
  const steering = panelWanted && steerable;
  // The PTZ panel needs the footer's room.
  const inFooter = !sideways && !steering;
  const {position, count, previous, next, step} = row;

  const togglePanel = (): void => {
    if (!steering) {
      feed.stream.catchUp();
    }
    setPanelWanted(!steering);
  };
  const openPlayback = (at?: number): void => {
    dispatch(playbackRequested({cameraId: camera.id, at}));
    showTab('playback');
  };

  const buttons = (
    <>
      <IconButton
        captioned={inFooter}
        icon="camera"
        label={say('screenshot')}
        {...screenshot}
      />
      {steerable && (
        <IconButton
          captioned={inFooter}
          icon="drag"
          label={say('ptz')}
          expanded={steering}
          onPress={togglePanel}
        />
      )}
      {user?.canPlayback && (
        <IconButton
          captioned={inFooter}
          icon="history"
          label={say('playback')}
          onPress={() => openPlayback()}
        />
      )}
    </>
  );
  const toPrevious = (
    <IconButton
      icon="left"
      label={say('previous')}
      disabled={!previous || zoomed}
      onPress={() => step(-1)}
    />
  );
  const toNext = (
    <IconButton
      icon="right"
      label={say('next')}
      disabled={!next || zoomed}
      onPress={() => step(1)}
    />
  );

  return (
    <Screen
      dark
      bars={steering ? 'fixed' : camera.online ? 'fading' : 'overlay'}
      steers={camera.id}
      title={camera.name}
      subtitle={position > 0 ? say('position', {position, count}) : undefined}
      onBack={navigator.back}
      actions={
        !inFooter && (
          <>
            {!steering && toPrevious}
            {!steering && toNext}
            {buttons}
          </>
        )
      }
      footer={
        inFooter && (
          <View style={styles.footer}>
            {toPrevious}
            {buttons}
            {toNext}
          </View>
        )
      }>
      <PtzStage
        camera={camera}
        feed={feed}
        open={steering}
        wide={sideways}
        onClose={togglePanel}>
        <CameraPicture
          camera={camera}
          feed={feed}
          steering={steering}
          zoomed={zoomed}
          onZoomedChange={setZoomed}
          onSwipe={step}
          onPlay={openPlayback}
        />
      </PtzStage>
    </Screen>
  );
};
