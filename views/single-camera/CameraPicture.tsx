import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useBars} from '../../components/bars/barsContext';
import {Button} from '../../components/Button';
import {LivePicture} from '../../components/video/LivePicture';
import {LiveStatus} from '../../components/video/LiveStatus';
import {useFeedWords} from '../../components/video/useFeedWords';
import {useLastFootage} from '../../components/video/useLastFootage';
import type {LiveFeed} from '../../components/video/useLiveFeed';
import {useSwipe} from '../../components/video/useSwipe';
import {Zoom} from '../../components/video/Zoom';
import {SECOND} from '../../core/clock';
import type {Camera} from '../../core/model';
import {useText} from '../../helpers/text';
import {AlwaysDark} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  // It stands beneath the reason, which is in the middle.
  offer: {
    position: 'absolute',
    top: '50%',
    marginTop: 48,
    alignSelf: 'center',
  },
});

/** How much of the last recording plays before its end. */
const LAST_RECORDING_MS = 30 * SECOND;

interface Props {
  camera: Camera;
  feed: LiveFeed;
  steering: boolean;
  zoomed: boolean;
  onZoomedChange(zoomed: boolean): void;
  onSwipe(by: number): void;
  onPlay(at: number): void;
}

/** One camera's picture and its state, under the fingers that zoom and swipe it. */
export const CameraPicture: FC<Props> = ({
  camera,
  feed,
  steering,
  zoomed,
  onZoomedChange,
  onSwipe,
  onPlay,
}) => {
  const say = useText(messages);
  const bars = useBars();
  const words = useFeedWords(feed);
  const {end, text: outage} = useLastFootage(camera);
  const {gesture, following} = useSwipe(onSwipe, !steering && !zoomed);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.fill} collapsable={false}>
        <Animated.View
          accessible
          role="img"
          aria-label={`${camera.name}, ${words.summary}`}
          accessibilityHint={outage}
          style={[StyleSheet.absoluteFill, following]}>
          <Zoom
            disabled={steering || !camera.online}
            onTap={bars.toggle}
            onZoomedChange={onZoomedChange}
            overlay={<LiveStatus camera={camera} feed={feed} words={words} />}>
            <LivePicture key={camera.id} feed={feed} />
          </Zoom>
        </Animated.View>
        {end !== undefined && (
          <View style={styles.offer}>
            <AlwaysDark>
              <Button
                kind="filled"
                label={say('lastRecording')}
                onPress={() => onPlay(end - LAST_RECORDING_MS)}
              />
            </AlwaysDark>
          </View>
        )}
      </View>
    </GestureDetector>
  );
};
