import {type FC, memo} from 'react';
import {Text, View} from 'react-native';
import type {Span} from '../../../core/model';
import {barsOf, gapsOf, ticksOf, xOf} from '../../../core/playback/timeline';
import {timeText} from '../../../helpers/format';
import {useText} from '../../../helpers/text';
import {chrome, themed} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages} from '../messages';
import type {Lane} from '../useLanes';
import {LANE_GAP, RULER_HEIGHT} from './metrics';

const TICK_WIDTH = 56;
const ROOM_FOR_GAP_LABEL = 76;

const useLook = themed(theme => ({
  lanes: {pointerEvents: 'none', userSelect: 'none', gap: LANE_GAP},
  ruler: {height: RULER_HEIGHT, overflow: 'hidden'},
  tick: {
    position: 'absolute',
    bottom: 0,
    height: 16,
    width: TICK_WIDTH,
    paddingLeft: 3,
    borderLeftWidth: 1,
    borderColor: theme.outline,
    color: theme.quietText,
    fontSize: 11,
  },
  lane: {backgroundColor: chrome.well},
  piece: {position: 'absolute', top: 0, bottom: 0, justifyContent: 'center'},
  listed: {backgroundColor: theme.gap},
  recorded: {backgroundColor: theme.recorded},
  patchy: {top: '25%', bottom: '25%'},
  gap: {color: theme.text, fontSize: 11, lineHeight: 13, textAlign: 'center'},
}));

interface Scale {
  view: Span;
  width: number;
}

interface RowProps extends Scale {
  height: number;
  labelGaps: boolean;
}

const Ruler: FC<Scale> = ({view, width}) => {
  const styles = useLook();
  const zone = useAppSelector(selectZone);
  const {times, withSeconds} = ticksOf(view, width / TICK_WIDTH, zone);
  const lastLeft = width - TICK_WIDTH * (withSeconds ? 0.9 : 0.6);
  return (
    <View style={styles.ruler}>
      {times
        .filter(at => xOf(at, view, width) < lastLeft)
        .map(at => (
          <Text
            key={at}
            allowFontScaling={false}
            style={[styles.tick, {left: xOf(at, view, width)}]}>
            {timeText(at, zone).slice(0, withSeconds ? 8 : 5)}
          </Text>
        ))}
    </View>
  );
};

/** Only what the server has listed can be a gap. A thinner bar is a run of recordings with small gaps. */
const LaneRow: FC<RowProps & {lane: Lane}> = ({
  lane,
  view,
  width,
  height,
  labelGaps,
}) => {
  const styles = useLook();
  const say = useText(messages);
  const bars = barsOf(lane.list.recordings, view, width);
  const listed = barsOf(lane.list.covered, view, width);
  const labelled = (labelGaps ? listed : [])
    .flatMap(stretch => gapsOf(bars, stretch))
    .filter(gap => gap.width >= ROOM_FOR_GAP_LABEL);
  return (
    <View style={[styles.lane, {height}]}>
      {listed.map((bar, index) => (
        <View
          key={index}
          style={[
            styles.piece,
            styles.listed,
            {left: bar.left, width: bar.width},
          ]}
        />
      ))}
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
      {labelled.map(place => (
        <View key={place.left} style={[styles.piece, place]}>
          <Text allowFontScaling={false} style={styles.gap}>
            {say('gap')}
          </Text>
        </View>
      ))}
    </View>
  );
};

/** The ruler, and a lane for each camera. */
export const Lanes = memo(({lanes, ...row}: RowProps & {lanes: Lane[]}) => (
  <View style={useLook().lanes}>
    <Ruler view={row.view} width={row.width} />
    {lanes.map(lane => (
      <LaneRow key={lane.camera.id} {...row} lane={lane} />
    ))}
  </View>
));
