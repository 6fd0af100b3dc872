import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/icons/IconButton';
import {Screen} from '../../components/Screen';
import {useSaveFeedback} from '../../components/useSaveFeedback';
import {LivePicture} from '../../components/video/LivePicture';
import {LiveStatus, useFeedWords} from '../../components/video/LiveStatus';
import {PinchZoom} from '../../components/video/PinchZoom';
import {useLiveFeed} from '../../components/video/useLiveFeed';
import type {Camera} from '../../core/model';
import {FULL_WIDTH} from '../../core/stream/playlist';
import {BRIDGE_STILL_WIDTH} from '../../core/stream/widths';
import {CAMERA_ASPECT} from '../../core/tiling';
import {showTab, useNavigator} from '../../helpers/navigation';
import {useText} from '../../helpers/text';
import {useSize} from '../../helpers/useSize';
import {selectUser} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveStill} from '../../store/mediaThunks';
import {playbackRequested} from '../../store/view';
import {messages} from './messages';
import {PtzFeedback} from './ptz/PtzFeedback';
import {PtzPanel} from './ptz/PtzPanel';

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  aboveSheet: {width: '100%', maxHeight: '50%', aspectRatio: CAMERA_ASPECT},
});

export const CameraWatch: FC<{camera: Camera}> = ({camera}) => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const announce = useSaveFeedback();
  const steerable = useAppSelector(
    state => camera.ptz && Boolean(selectUser(state)?.canPtz),
  );
  const feed = useLiveFeed(camera, {
    minWidth: FULL_WIDTH,
    stillWidth: BRIDGE_STILL_WIDTH,
    nearEdge: steerable,
  });
  const words = useFeedWords(feed);
  const [size, onLayout] = useSize();
  const [panelWanted, setPanelWanted] = useState(false);
  const panelOpen = panelWanted && steerable;
  const wide = size !== undefined && size.width > size.height;

  const togglePanel = (): void => {
    if (!panelOpen) {
      feed.stream.catchUp();
    }
    setPanelWanted(!panelOpen);
  };
  const pictureAt = (): number | undefined =>
    feed.showsVideo ? feed.stream.pictureAt : feed.still?.at;
  const screenshot = (): void => {
    const at = pictureAt();
    if (at !== undefined) {
      announce(dispatch(saveStill(camera, at, () => feed.stream.capture())));
    }
  };
  const openPlayback = (): void => {
    dispatch(playbackRequested(camera.id));
    showTab('playback');
  };

  const buttons = (
    <>
      <IconButton
        captioned={!wide}
        icon="camera"
        label={say('screenshot')}
        disabled={pictureAt() === undefined}
        onPress={screenshot}
      />
      {steerable && (
        <IconButton
          captioned={!wide}
          icon="drag"
          label={say('ptz')}
          expanded={panelOpen}
          onPress={togglePanel}
        />
      )}
      <IconButton
        captioned={!wide}
        icon="history"
        label={say('playback')}
        onPress={openPlayback}
      />
    </>
  );

  return (
    <View style={styles.fill} onLayout={onLayout}>
      <Screen
        dark
        steers={camera.id}
        title={camera.name}
        onBack={navigator.back}
        actions={wide && buttons}>
        <View style={[styles.fill, wide && styles.row]}>
          <View
            role="img"
            aria-label={`${camera.name}, ${words.summary}`}
            style={panelOpen && !wide ? styles.aboveSheet : styles.fill}>
            <PinchZoom>
              <LivePicture feed={feed} />
            </PinchZoom>
            <LiveStatus
              status={feed.status}
              words={words}
              width={size?.width ?? 0}
            />
            {camera.ptz && <PtzFeedback cameraId={camera.id} />}
          </View>
          {panelOpen && (
            <PtzPanel
              camera={camera}
              stream={feed.stream}
              beside={wide}
              onClose={togglePanel}
            />
          )}
        </View>
        {!wide && <View style={styles.row}>{buttons}</View>}
      </Screen>
    </View>
  );
};
