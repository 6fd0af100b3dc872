import {type FC, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useBars} from '../../components/bars/barsContext';
import {FlashIcon} from '../../components/video/FlashIcon';
import type {PlaybackSync} from '../../core/playback/playbackSync';
import {stageFrames} from '../../core/playback/stageFrames';
import {timeText} from '../../helpers/format';
import {useValue} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {chrome} from '../../helpers/theme';
import {useSideways} from '../../helpers/useSideways';
import {useSize} from '../../helpers/useSize';
import {useAppSelector} from '../../store/hooks';
import {selectZone} from '../../store/view';
import {messages} from './messages';
import {PlaybackTile} from './PlaybackTile';
import type {Lane} from './useLanes';
import type {Selection} from './useSelection';

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    paddingVertical: 3,
    paddingHorizontal: 8,
    color: chrome.white,
    fontSize: 13,
    backgroundColor: chrome.toast,
    pointerEvents: 'none',
  },
});

interface Props {
  playback: PlaybackSync;
  lanes: Lane[];
  selection: Selection;
}

/** The pictures, which take all the room that the controls leave. */
export const Stage: FC<Props> = ({playback, lanes, selection}) => {
  const say = useText(messages);
  const zone = useAppSelector(selectZone);
  const bars = useBars();
  const sideways = useSideways();
  const players = useValue(playback.cameras);
  const {skipped, atEnd} = useValue(playback.state);
  const [flash, setFlash] = useState<{count: number; playing: boolean}>();
  const [area, onLayout] = useSize();
  const frames =
    area && stageFrames(lanes.length, area, bars.covered, selection.large);

  const tap = (cameraId: string): void => {
    if (lanes.length > 1) {
      selection.choose(cameraId);
    } else if (sideways) {
      bars.toggle();
    } else {
      playback.toggle();
      const {playing} = playback.state.get();
      setFlash(last => ({count: (last?.count ?? 0) + 1, playing}));
    }
  };

  const skipText =
    skipped &&
    say(skipped.broken ? 'skippedBroken' : 'skippedGap', {
      from: timeText(skipped.start, zone),
      to: timeText(skipped.end, zone),
    });
  const notice = atEnd ? say('atEnd') : skipText;

  return (
    <View style={styles.stage} onLayout={onLayout}>
      {lanes.map((lane, index) => {
        const {id, name} = lane.camera;
        const player = players.find(other => other.id === id);
        const frame = frames?.[index];
        return (
          player &&
          frame && (
            <PlaybackTile
              key={id}
              camera={player}
              name={name}
              frame={frame}
              marked={lanes.length > 1 && lane === selection.selected}
              zoomable={index === selection.large}
              nameTop={Math.max(0, bars.covered.top - frame.top)}
              onPress={() => tap(id)}
            />
          )
        );
      })}
      {flash && (
        <FlashIcon
          key={flash.count}
          icon={flash.playing ? 'caret-right' : 'pause'}
        />
      )}
      {notice && (
        <Text
          role="status"
          style={[styles.notice, {bottom: bars.covered.bottom}]}>
          {notice}
        </Text>
      )}
    </View>
  );
};
