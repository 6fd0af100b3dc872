import {memo} from 'react';
import {Text, View} from 'react-native';
import type {Camera, Listing, Span} from '../../../core/model';
import {barsOf, gapsOf, ticksOf, xOf} from '../../../core/playback/timeline';
import type {Zone} from '../../../core/zonedTime';
import {timeText} from '../../../helpers/format';
import {useText} from '../../../helpers/text';
import {themed} from '../../../helpers/theme';
import {messages} from '../messages';

const TICK_WIDTH = 64;
const ROOM_FOR_GAP_LABEL = 76;

const useLook = themed(theme => ({
  lanes: {pointerEvents: 'none', userSelect: 'none', gap: 2},
  ruler: {height: 20, overflow: 'hidden'},
  tick: {
    position: 'absolute',
    bottom: 0,
    height: 18,
    width: TICK_WIDTH,
    paddingLeft: 3,
    borderLeftWidth: 1,
    borderColor: theme.outline,
    color: theme.quietText,
    fontSize: 11,
  },
  name: {color: theme.quietText, fontSize: 11},
  track: {height: 16, backgroundColor: theme.gap},
  alone: {height: 30},
  piece: {position: 'absolute', top: 0, bottom: 0, justifyContent: 'center'},
  recorded: {backgroundColor: theme.recorded},
  patchy: {top: '25%', bottom: '25%'},
  gap: {color: theme.text, fontSize: 11, textAlign: 'center'},
}));

interface Props {
  cameras: Camera[];
  recordings: Listing<Span>[];
  view: Span;
  width: number;
  zone: Zone;
}

/** The ruler and a lane a camera. A thinner bar is a run of recordings with small gaps. */
export const Lanes = memo(({cameras, recordings, view, width, zone}: Props) => {
  const styles = useLook();
  const say = useText(messages);
  const {times, withSeconds} = ticksOf(view, width / TICK_WIDTH, zone);
  const alone = cameras.length === 1;

  return (
    <View style={styles.lanes}>
      <View style={styles.ruler}>
        {times
          .filter(at => xOf(at, view, width) < width - TICK_WIDTH / 2)
          .map(at => (
            <Text
              key={at}
              allowFontScaling={false}
              style={[styles.tick, {left: xOf(at, view, width)}]}>
              {timeText(at, zone).slice(0, withSeconds ? 8 : 5)}
            </Text>
          ))}
      </View>
      {cameras.map(({id, name}, lane) => {
        const bars = barsOf(recordings[lane]?.items ?? [], view, width);
        return (
          <View key={id}>
            {!alone && (
              <Text numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            )}
            <View style={[styles.track, alone && styles.alone]}>
              {bars.map(({patchy, ...place}, index) => (
                <View
                  key={index}
                  style={[
                    styles.piece,
                    styles.recorded,
                    patchy && styles.patchy,
                    place,
                  ]}
                />
              ))}
              {gapsOf(bars, width)
                .filter(gap => gap.width >= ROOM_FOR_GAP_LABEL)
                .map(place => (
                  <View key={place.left} style={[styles.piece, place]}>
                    <Text allowFontScaling={false} style={styles.gap}>
                      {say('gap')}
                    </Text>
                  </View>
                ))}
            </View>
          </View>
        );
      })}
    </View>
  );
});
