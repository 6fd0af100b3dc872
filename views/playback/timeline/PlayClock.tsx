import type {FC} from 'react';
import {Text, View} from 'react-native';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import type {Zone} from '../../../core/zonedTime';
import {dayText, timeText, zoneName} from '../../../helpers/format';
import {useText} from '../../../helpers/text';
import {themed} from '../../../helpers/theme';
import {messages} from '../messages';
import {useSecond} from './useSecond';

const useLook = themed(theme => ({
  clock: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  time: {
    color: theme.text,
    fontSize: 22,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  day: {color: theme.quietText, fontSize: 13},
}));

export const PlayClock: FC<{playback: PlaybackSync; zone: Zone}> = ({
  playback,
  zone,
}) => {
  const styles = useLook();
  const say = useText(messages);
  const at = useSecond(playback);
  const day = dayText(at, zone, 'EEE d MMM');
  const place = zoneName(at, zone);
  return (
    <View style={styles.clock}>
      <Text role="timer" style={styles.time}>
        {timeText(at, zone)}
      </Text>
      <Text style={styles.day}>
        {place ? say('zoneShort', {day, zone: place}) : day}
      </Text>
    </View>
  );
};
