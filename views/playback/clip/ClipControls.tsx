import type {FC} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {Choice} from '../../../components/forms/Choice';
import {MINUTE} from '../../../core/clock';
import {limits} from '../../../core/limits';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import type {Edge} from '../../../core/playback/range';
import {lengthOf} from '../../../core/playback/spans';
import {timeText} from '../../../helpers/format';
import {useText} from '../../../helpers/text';
import {chrome, TOUCH} from '../../../helpers/theme';
import {useSideways} from '../../../helpers/useSideways';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {Transport} from '../controls/Transport';
import {messages} from './messages';
import type {ClipEditor} from './useClipEditor';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  mark: {
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: chrome.gold,
  },
  pressed: {backgroundColor: chrome.pressed},
  action: {color: chrome.gold, fontSize: 12},
  time: {
    color: chrome.white,
    fontSize: 15,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
});

const LONGEST = limits.clipMs / MINUTE;
const LENGTHS_IN_MINUTES = [1, 2, 5, 15, LONGEST];

interface Props {
  clip: ClipEditor;
}

const MarkButton: FC<Props & {edge: Edge}> = ({clip, edge}) => {
  const say = useText(messages);
  const time = timeText(clip.range[edge], useAppSelector(selectZone));
  return (
    <Pressable
      role="button"
      aria-label={say(`${edge}sAt`, {time})}
      onPress={() => clip.mark(edge)}
      style={({pressed}) => [styles.mark, pressed && styles.pressed]}>
      <Text style={styles.action}>{say(edge)}</Text>
      <Text style={styles.time}>{time}</Text>
    </Pressable>
  );
};

/** The buttons that move the playhead, between those that mark it as the start or the end. */
export const ClipMarks: FC<Props & {playback: PlaybackSync}> = ({
  clip,
  playback,
}) => (
  <View style={styles.row}>
    <MarkButton clip={clip} edge="start" />
    <Transport playback={playback} />
    <MarkButton clip={clip} edge="end" />
  </View>
);

/** Sideways they share a row with the marks, so only the last length has its unit. */
export const ClipLengths: FC<Props> = ({clip}) => {
  const say = useText(messages);
  const sideways = useSideways();
  const withUnit = (count: number): string => say('minutes', {count});
  return (
    <Choice
      label={say('lengths')}
      options={LENGTHS_IN_MINUTES}
      value={lengthOf(clip.range) / MINUTE}
      labelOf={withUnit}
      textOf={count =>
        sideways && count < LONGEST ? String(count) : withUnit(count)
      }
      onChange={count => clip.setLength(count * MINUTE)}
    />
  );
};
