import {type FC, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {FlashIcon} from '../../components/video/FlashIcon';
import type {Camera} from '../../core/model';
import type {PlaybackSync} from '../../core/playback/playbackSync';
import type {Frame, Size} from '../../core/tiling';
import {timeText} from '../../helpers/format';
import {useValue} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {chrome} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectZone} from '../../store/view';
import {PlaybackTile} from './PlaybackTile';
import {messages} from './messages';

const styles = StyleSheet.create({
  stage: {backgroundColor: chrome.black},
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 3,
    paddingHorizontal: 8,
    color: chrome.white,
    fontSize: 13,
    backgroundColor: chrome.strip,
    pointerEvents: 'none',
  },
});

interface Props {
  playback: PlaybackSync;
  cameras: Camera[];
  size: Size;
  frames: Frame[];
  selected: number;
  onTap(index: number): void;
}

export const Stage: FC<Props> = ({
  playback,
  cameras,
  size,
  frames,
  selected,
  onTap,
}) => {
  const say = useText(messages);
  const zone = useAppSelector(selectZone);
  const {playing, skipped, atEnd: ended} = useValue(playback.state);
  const lanes = useValue(playback.cameras);
  const [hasPaused, setHasPaused] = useState(false);
  if (!playing && !hasPaused) {
    setHasPaused(true);
  }

  const skipText =
    skipped &&
    say(skipped.broken ? 'skippedBroken' : 'skippedGap', {
      from: timeText(skipped.start, zone),
      to: timeText(skipped.end, zone),
    });
  const notice = ended ? say('ended') : skipText;

  return (
    <View style={[styles.stage, size]}>
      {lanes.map((lane, index) => {
        const [camera, frame] = [cameras[index], frames[index]];
        return (
          camera &&
          frame && (
            <PlaybackTile
              key={camera.id}
              camera={lane}
              zoomable
              nameTop={0}
              name={camera.name}
              frame={frame}
              marked={cameras.length > 1 && index === selected}
              onPress={() => onTap(index)}
            />
          )
        );
      })}
      {hasPaused && (
        <FlashIcon
          key={String(playing)}
          icon={playing ? 'caret-right' : 'pause'}
        />
      )}
      {notice && (
        <Text role="status" style={styles.strip}>
          {notice}
        </Text>
      )}
    </View>
  );
};
