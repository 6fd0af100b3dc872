import type {FC} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {
  Chip,
  Chips,
  NameStrip,
  StatusOverlay,
} from '../../components/video/Overlays';
import {Picture} from '../../components/video/Picture';
import {PlayerMount} from '../../components/video/PlayerMount';
import {Zoom} from '../../components/video/Zoom';
import type {CameraPlayback} from '../../core/playback/cameraPlayback';
import type {Frame} from '../../core/tiling';
import {useProblemText} from '../../helpers/problemText';
import {useValue} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {chrome} from '../../helpers/theme';
import {tileMessages} from './tileMessages';

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: chrome.black,
  },
  edge: {
    ...StyleSheet.absoluteFill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: chrome.black,
    pointerEvents: 'none',
  },
  marked: {borderWidth: 2, borderColor: chrome.white},
});

const READER_ACTIONS = [{name: 'activate'}];

interface Props {
  camera: CameraPlayback;
  name: string;
  frame: Frame;
  /** The one of several that a screenshot or a clip is of. */
  marked: boolean;
  zoomable: boolean;
  /** How much of the tile's top a bar covers. */
  nameTop: number;
  onPress(): void;
}

export const PlaybackTile: FC<Props> = ({
  camera,
  name,
  frame,
  marked,
  zoomable,
  nameTop,
  onPress,
}) => {
  const say = useText(tileMessages);
  const explain = useProblemText();
  const {
    status,
    problem,
    mount,
    lastMount,
    still,
    paused,
    rate,
    hasPicture,
    buffering,
  } = useValue(camera.view);

  let trouble: string | undefined;
  if (problem) {
    trouble = explain(problem);
  } else if (!hasPicture) {
    // Until the player arrives, its old picture is not of the time on the clock.
    trouble = say(status === 'gap' || status === 'broken' ? status : 'loading');
  }

  return (
    <Pressable
      role="button"
      aria-label={[name, trouble, marked && say('selected')]
        .filter(Boolean)
        .join(', ')}
      // The zoom tells a tap from a double tap, but a screen reader cannot reach it.
      onPress={zoomable ? undefined : onPress}
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={onPress}
      onAccessibilityTap={onPress}
      style={[styles.tile, frame]}>
      <Zoom disabled={!zoomable} onTap={onPress}>
        {[mount, lastMount].map(
          one =>
            one && (
              <PlayerMount
                key={one.key}
                mount={one}
                paused={paused || one === lastMount}
                rate={rate}
              />
            ),
        )}
        {still && <Picture uri={still.uri} />}
      </Zoom>
      {trouble !== undefined && (
        <StatusOverlay text={trouble} width={frame.width} />
      )}
      {buffering && !trouble && (
        <Chips>
          <Chip text={say('loading')} tone="grey" />
        </Chips>
      )}
      <View style={{top: nameTop}}>
        <NameStrip name={name} width={frame.width} />
      </View>
      <View style={[styles.edge, marked && styles.marked]} />
    </Pressable>
  );
};
