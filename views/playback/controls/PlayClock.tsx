import {type FC, memo} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {MINUTE, SECOND} from '../../../core/clock';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import {repeatOf, type Zone} from '../../../core/zonedTime';
import {dayText, timeText, zoneName} from '../../../helpers/format';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome, TOUCH} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages as playbackMessages} from '../messages';
import {useSecond} from '../useSecond';
import {messages} from './messages';

const styles = StyleSheet.create({
  clock: {
    minHeight: TOUCH + 4,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  pressed: {backgroundColor: chrome.pressed},
  row: {flexDirection: 'row', alignItems: 'baseline'},
  time: {
    color: chrome.white,
    fontSize: 22,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  small: {color: chrome.quiet, fontSize: 12, fontVariant: ['tabular-nums']},
  pencil: {marginLeft: 6},
  corner: {
    marginTop: 4,
    paddingHorizontal: 6,
    paddingVertical: 2,
    fontSize: 14,
    backgroundColor: chrome.toast,
  },
});

const MOST_GROWTH = 1.5;

interface Props {
  playback: PlaybackSync;
}

const Milliseconds: FC<Props> = ({playback}) => (
  <Text style={styles.small} maxFontSizeMultiplier={MOST_GROWTH}>
    .{String(Math.floor(useValue(playback.time)) % SECOND).padStart(3, '0')}
  </Text>
);

/** The date, the zone if it is not the phone's, and which time round a repeated hour is. */
const DateLine = memo(({minute, zone}: {minute: number; zone: Zone}) => {
  const say = useText(playbackMessages);
  const place = zoneName(minute, zone);
  const repeat = repeatOf(minute, zone);
  const time = timeText(minute, zone).slice(0, 5);
  const parts = [
    repeat !== undefined && say('repeat', {repeat, time}),
    dayText(minute, zone, 'EEE d MMM'),
    place && say('zone', {zone: place}),
  ];
  return (
    <Text style={styles.small} maxFontSizeMultiplier={MOST_GROWTH}>
      {parts.filter(Boolean).join(', ')}
    </Text>
  );
});

export const PlayClock: FC<Props & {onPress(): void}> = ({
  playback,
  onPress,
}) => {
  const say = useText(messages);
  const zone = useAppSelector(selectZone);
  const at = useSecond(playback);
  const {playing} = useValue(playback.state);
  return (
    <View style={styles.clock}>
      <View style={styles.row}>
        <Text
          role="timer"
          style={styles.time}
          maxFontSizeMultiplier={MOST_GROWTH}>
          {timeText(at, zone)}
        </Text>
        {!playing && <Milliseconds playback={playback} />}
        <View style={styles.pencil}>
          <Icon name="edit" size={16} color={chrome.link} />
        </View>
      </View>
      <DateLine minute={at - (at % MINUTE)} zone={zone} />
      {/* The button lies over the clock, because a screen reader would not read a time inside it. */}
      <Pressable
        role="button"
        aria-label={say('goToTime')}
        onPress={onPress}
        style={({pressed}) => [
          StyleSheet.absoluteFill,
          pressed && styles.pressed,
        ]}
      />
    </View>
  );
};

/** Keeps the footage's time in view once the controls have faded. */
export const CornerClock: FC<Props> = ({playback}) => (
  <Text style={[styles.time, styles.corner]} allowFontScaling={false}>
    {timeText(useSecond(playback), useAppSelector(selectZone))}
  </Text>
);
