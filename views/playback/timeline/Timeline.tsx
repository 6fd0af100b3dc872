import {type FC, useEffect, useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {ListLoader} from '../../../core/playback/listLoader';
import {untilNow} from '../../../core/playback/range';
import {useServices, useValue} from '../../../helpers/services';
import {chrome} from '../../../helpers/theme';
import {useSize} from '../../../helpers/useSize';
import type {Lane} from '../useLanes';
import {useLowScreen} from '../useLowScreen';
import {Lanes} from './Lanes';
import {LANE_GAP, laneHeight, RULER_HEIGHT} from './metrics';
import {Track} from './Track';
import type {TrackProps} from './useTrackGesture';

const styles = StyleSheet.create({
  timeline: {flexDirection: 'row', marginHorizontal: 16},
  names: {maxWidth: '22%', marginTop: RULER_HEIGHT, marginRight: 10},
  name: {marginTop: LANE_GAP, color: chrome.quiet, fontSize: 11},
  selected: {color: chrome.white},
  body: {flex: 1, minHeight: 1},
});

interface Props extends Omit<TrackProps, 'width'> {
  loader: ListLoader;
  selected: Lane;
}

/** The cameras' names stand beside the track, where the playhead cannot cover them. */
export const Timeline: FC<Props> = ({loader, selected, ...track}) => {
  const {lanes, view} = track;
  const {serverNow} = useServices().session;
  const [size, onLayout] = useSize();
  const low = useLowScreen();
  const named = lanes.length > 1 && !low;
  const height = laneHeight(lanes.length, named);
  const shown = useValue(view);

  const past = useMemo(() => untilNow(shown, serverNow()), [shown, serverNow]);
  useEffect(() => {
    lanes.forEach(({camera}) => loader.cover(camera.id, past));
  }, [lanes, loader, past]);

  return (
    <View style={styles.timeline}>
      {named && (
        <View style={styles.names} aria-hidden>
          {lanes.map(lane => (
            <Text
              key={lane.camera.id}
              numberOfLines={1}
              allowFontScaling={false}
              style={[
                styles.name,
                {lineHeight: height},
                lane === selected && styles.selected,
              ]}>
              {lane.camera.name}
            </Text>
          ))}
        </View>
      )}
      <View style={styles.body} onLayout={onLayout}>
        {size && (
          <Track {...track} width={size.width}>
            <Lanes
              lanes={lanes}
              view={shown}
              width={size.width}
              height={height}
              labelGaps={!track.clip && (named || lanes.length === 1)}
            />
          </Track>
        )}
      </View>
    </View>
  );
};
