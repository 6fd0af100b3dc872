import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/icons/IconButton';
import {Screen} from '../../components/Screen';
import {LivePicture} from '../../components/video/LivePicture';
import {LiveStatus} from '../../components/video/LiveStatus';
import {PinchZoom} from '../../components/video/PinchZoom';
import {useFeedWords} from '../../components/video/useFeedWords';
import {useLiveFeed} from '../../components/video/useLiveFeed';
import type {Camera} from '../../core/model';
import {FULL_WIDTH} from '../../core/stream/playlist';
import {BRIDGE_STILL_WIDTH} from '../../core/stream/widths';
import {showTab, useNavigator} from '../../helpers/navigation';
import {useText} from '../../helpers/text';
import {useSize} from '../../helpers/useSize';
import {selectUser} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {playbackRequested} from '../../store/view';
import {messages} from './messages';
import {PtzStage} from './ptz/PtzStage';
import {useScreenshot} from './useScreenshot';

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});

export const CameraWatch: FC<{camera: Camera}> = ({camera}) => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const steerable = useAppSelector(
    state => camera.ptz && Boolean(selectUser(state)?.canPtz),
  );
  const feed = useLiveFeed(camera, {
    minWidth: FULL_WIDTH,
    stillWidth: BRIDGE_STILL_WIDTH,
    nearEdge: steerable,
  });
  const words = useFeedWords(feed);
  const screenshot = useScreenshot(camera, feed);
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
  const openPlayback = (): void => {
    dispatch(playbackRequested({cameraId: camera.id}));
    showTab('playback');
  };

  const buttons = (
    <>
      <IconButton
        captioned={!wide}
        icon="camera"
        label={say('screenshot')}
        {...screenshot}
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
        <PtzStage
          camera={camera}
          feed={feed}
          open={panelOpen}
          wide={wide}
          onClose={togglePanel}>
          <View
            role="img"
            aria-label={`${camera.name}, ${words.summary}`}
            style={styles.fill}>
            <PinchZoom>
              <LivePicture feed={feed} />
            </PinchZoom>
            <LiveStatus
              status={feed.status}
              words={words}
              width={size?.width ?? 0}
            />
          </View>
        </PtzStage>
        {!wide && <View style={styles.row}>{buttons}</View>}
      </Screen>
    </View>
  );
};
