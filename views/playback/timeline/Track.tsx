import type {FC, PropsWithChildren} from 'react';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {SECOND} from '../../../core/clock';
import {clamp, lengthOf} from '../../../core/playback/spans';
import {xOf} from '../../../core/playback/timeline';
import {timeText} from '../../../helpers/format';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome, TOUCH} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages} from '../messages';
import {useSecond} from '../useSecond';
import {KNOB, LANE_GAP, RULER_HEIGHT} from './metrics';
import {type TrackProps, useTrackGesture} from './useTrackGesture';

const HANDLE_WIDTH = 12;
/** A screen reader's swipe moves by this share of the view. */
const READER_STEP = 1 / 20;
const READER_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const styles = StyleSheet.create({
  track: {minHeight: TOUCH, paddingBottom: KNOB},
  playhead: {
    position: 'absolute',
    top: RULER_HEIGHT,
    bottom: 0,
    width: KNOB,
    marginLeft: -KNOB / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: {
    flex: 1,
    width: 4,
    backgroundColor: chrome.white,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: chrome.black,
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    backgroundColor: chrome.white,
  },
  overLanes: {
    position: 'absolute',
    top: RULER_HEIGHT,
    bottom: KNOB - LANE_GAP,
    pointerEvents: 'none',
  },
  outside: {backgroundColor: chrome.strip},
  inside: {
    borderTopWidth: LANE_GAP,
    borderBottomWidth: LANE_GAP,
    borderColor: chrome.gold,
  },
  handle: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: chrome.gold,
  },
  grip: {width: 2, height: 14, backgroundColor: chrome.black},
});

const Handle: FC<{left: number}> = ({left}) => (
  <View style={[styles.overLanes, styles.handle, {left}]}>
    <View style={styles.grip} />
  </View>
);

/** Frames a clip between two handles, and dims the rest. All three are in dp. */
const ClipFrame: FC<{start: number; end: number; width: number}> = ({
  start,
  end,
  width,
}) => {
  const [left, right] = [clamp(start, 0, width), clamp(end, 0, width)];
  return (
    <>
      <View style={[styles.overLanes, styles.outside, {width: left}]} />
      <View
        style={[
          styles.overLanes,
          styles.outside,
          {left: right, width: width - right},
        ]}
      />
      <View
        style={[styles.overLanes, styles.inside, {left, width: right - left}]}
      />
      {Math.abs(start - left) < HANDLE_WIDTH && (
        <Handle left={left - HANDLE_WIDTH} />
      )}
      {Math.abs(end - right) < HANDLE_WIDTH && <Handle left={right} />}
    </>
  );
};

/** The playhead and a clip's marks, over the lanes. */
export const Track: FC<PropsWithChildren<TrackProps>> = ({
  children,
  ...props
}) => {
  const {playback, view, width, clip} = props;
  const say = useText(messages);
  const zone = useAppSelector(selectZone);
  const shown = useValue(view);
  const time = useSecond(playback);
  const gesture = useTrackGesture(props);

  const adjust = ({nativeEvent}: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    playback.seek(time + direction * lengthOf(shown) * READER_STEP);
  };

  const x = xOf(time, shown, width);
  const seconds = Math.round((time - view.period.start) / SECOND);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={say('timeline')}
        aria-valuemin={Math.min(0, seconds)}
        aria-valuemax={Math.max(lengthOf(view.period) / SECOND, seconds)}
        aria-valuenow={seconds}
        aria-valuetext={timeText(time, zone)}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={adjust}
        style={styles.track}>
        {children}
        {clip && (
          <ClipFrame
            start={xOf(clip.range.start, shown, width)}
            end={xOf(clip.range.end, shown, width)}
            width={width}
          />
        )}
        {x > -KNOB && x <= width && (
          <View style={[styles.playhead, {left: Math.max(0, x)}]}>
            <View style={styles.line} />
            <View style={styles.knob} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
};
