import {
  type FC,
  type PropsWithChildren,
  useMemo,
  useRef,
  useState,
} from 'react';
import {type AccessibilityActionEvent, Text, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {type Cancel, systemClock} from '../../../core/clock';
import type {Span} from '../../../core/model';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import {wholeSecond} from '../../../core/playback/range';
import {clamp, lengthOf} from '../../../core/playback/spans';
import {timeAt, xOf} from '../../../core/playback/timeline';
import type {Zone} from '../../../core/zonedTime';
import {timeText} from '../../../helpers/format';
import {useText} from '../../../helpers/text';
import {themed, TOUCH} from '../../../helpers/theme';
import {useLatest} from '../../../helpers/useLatest';
import {messages} from '../messages';
import {useSecond} from './useSecond';

const BUBBLE_WIDTH = 76;
/** A finger that rests this long while scrubbing is shown its picture. */
const REST_MS = 120;
/** A screen reader's swipe moves by this share of the view. */
const READER_STEPS = 20;
const READER_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const useLook = themed(theme => ({
  track: {minHeight: TOUCH, paddingBottom: 14},
  playhead: {
    position: 'absolute',
    top: 16,
    bottom: 0,
    width: 12,
    marginLeft: -6,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: {
    flex: 1,
    width: 4,
    backgroundColor: theme.text,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.page,
  },
  knob: {width: 12, height: 12, borderRadius: 6, backgroundColor: theme.text},
  bubble: {
    position: 'absolute',
    top: 0,
    width: BUBBLE_WIDTH,
    paddingVertical: 1,
    color: theme.page,
    backgroundColor: theme.text,
    fontSize: 14,
    fontWeight: '600',
    textAlign: 'center',
  },
}));

interface Props {
  playback: PlaybackSync;
  range: Span;
  view: Span;
  width: number;
  zone: Zone;
  onZoom(factor: number, anchor: number): void;
  /** A drag or a pinch has begun or ended. */
  onDragging(dragging: boolean): void;
}

/** The playhead over the lanes, and the touches that move it: tap, drag and pinch. */
export const Track: FC<PropsWithChildren<Props>> = ({children, ...props}) => {
  const {playback, view, width, zone} = props;
  const styles = useLook();
  const say = useText(messages);
  const now = useSecond(playback);
  const [scrubbed, setScrubbed] = useState<number>();
  const latest = useLatest(props);
  const cancelRest = useRef<Cancel>(undefined);

  const gesture = useMemo(() => {
    const under = (x: number): number =>
      wholeSecond(timeAt(x, latest.current.view, latest.current.width));
    const seek = (x: number): void => latest.current.playback.seek(under(x));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(8)
      .onEnd(({x}, finished) => finished && seek(x));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-8, 8])
      .onStart(() => latest.current.onDragging(true))
      .onUpdate(({x}) => {
        setScrubbed(under(x));
        cancelRest.current?.();
        cancelRest.current = systemClock.after(REST_MS, () => seek(x));
      })
      .onEnd(({x}, finished) => {
        cancelRest.current?.();
        setScrubbed(undefined);
        if (finished) {
          seek(x);
        }
        latest.current.onDragging(false);
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(() => latest.current.onDragging(true))
      .onEnd(() => latest.current.onDragging(false))
      .onChange(({scaleChange, focalX}) =>
        latest.current.onZoom(scaleChange, under(focalX)),
      );
    return Gesture.Race(pinch, drag, tap);
  }, [latest]);

  const adjust = ({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent): void =>
    playback.seek(
      now +
        ((actionName === 'increment' ? 1 : -1) * lengthOf(view)) / READER_STEPS,
    );

  const x = xOf(scrubbed ?? now, view, width);
  const {range} = props;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={say('timeline')}
        aria-valuemin={0}
        aria-valuemax={Math.round(lengthOf(range) / 1000)}
        aria-valuenow={Math.max(0, Math.round((now - range.start) / 1000))}
        aria-valuetext={timeText(now, zone)}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={adjust}
        style={styles.track}>
        {children}
        {x >= 0 && x <= width && (
          <View style={[styles.playhead, {left: x}]}>
            <View style={styles.line} />
            <View style={styles.knob} />
          </View>
        )}
        {scrubbed !== undefined && (
          <Text
            allowFontScaling={false}
            style={[
              styles.bubble,
              {left: clamp(x - BUBBLE_WIDTH / 2, 0, width - BUBBLE_WIDTH)},
            ]}>
            {timeText(scrubbed, zone)}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
};
