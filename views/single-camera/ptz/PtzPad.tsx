import {type FC, useEffect, useMemo} from 'react';
import {type GestureResponderEvent, Pressable, Text, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import type {Direction} from '../../../core/ptz/commands';
import type {PtzController} from '../../../core/ptz/controller';
import {feel} from '../../../device/feel';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome, themed, useTheme} from '../../../helpers/theme';
import {useLatest} from '../../../helpers/useLatest';
import {useVisibility} from '../../../helpers/visibility';
import {messages} from './messages';
import {KEY_FRAMES, KEY_ICONS, SURFACE} from './padLayout';
import {type Finger, Thumb} from './thumb';

const useLook = themed(theme => ({
  surface: {...SURFACE, userSelect: 'none'},
  key: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.gap,
    borderWidth: 1,
    borderColor: theme.page,
  },
  held: {backgroundColor: theme.text},
  disabled: {opacity: 0.4},
  glyph: {pointerEvents: 'none'},
  stop: {backgroundColor: chrome.count},
  stopText: {color: chrome.white, fontSize: 15, fontWeight: '700'},
}));

const DIRECTIONS = Object.keys(KEY_ICONS) as Direction[];

const fingersOf = ({nativeEvent}: GestureResponderEvent): Finger[] =>
  nativeEvent.changedTouches.map(({identifier, pageX, pageY}) => ({
    id: identifier,
    x: pageX,
    y: pageY,
  }));

interface Props {
  controller: PtzController;
  speed: number;
  /** Stop works even then. */
  disabled: boolean;
}

/** Uses the responder's own events: `onPressOut` comes late, and never after an unmount. */
export const PtzPad: FC<Props> = ({controller, speed, disabled}) => {
  const styles = useLook();
  const theme = useTheme();
  const say = useText(messages);
  const visibility = useVisibility();
  const motion = useValue(controller.motion);
  const held = motion.kind === 'moving' && motion.direction;
  const latestSpeed = useLatest(speed);

  const thumb = useMemo(
    () =>
      new Thumb({
        press(direction) {
          controller.press(direction, latestSpeed.current);
          feel.tick();
        },
        release: () => controller.release(),
        stop: () => controller.stop(),
        isHolding: () => controller.motion.get().kind === 'moving',
      }),
    [controller, latestSpeed],
  );

  // Leaving the screen, closing the panel and losing the camera all end a hold.
  useEffect(() => {
    const end = (): void => {
      thumb.cancel();
      controller.release();
    };
    const unsubscribe = visibility.subscribe(() => visibility.get() || end());
    return () => {
      unsubscribe();
      end();
    };
  }, [controller, thumb, visibility, disabled]);

  const begin = (
    direction: Direction,
    event: GestureResponderEvent,
  ): boolean => {
    const [touch] = event.nativeEvent.changedTouches;
    const [finger] = fingersOf(event);
    if (touch && finger) {
      const {left, top} = KEY_FRAMES[direction];
      thumb.begin(
        finger,
        {
          x: finger.x - touch.locationX - left,
          y: finger.y - touch.locationY - top,
        },
        direction,
      );
    }
    // Keeps Android's native scrolling from taking the touch.
    return true;
  };

  return (
    <View style={styles.surface}>
      {DIRECTIONS.map(direction => (
        <View
          key={direction}
          accessible
          role="button"
          aria-label={say(direction)}
          aria-disabled={disabled}
          {...feel.activation(
            () => disabled || controller.step(direction, speed),
          )}
          onStartShouldSetResponder={() => !disabled}
          onResponderTerminationRequest={() => false}
          onResponderGrant={event => begin(direction, event)}
          onResponderStart={event =>
            fingersOf(event).forEach(finger => thumb.join(finger))
          }
          onResponderMove={event =>
            fingersOf(event).forEach(finger => thumb.move(finger))
          }
          onResponderEnd={event =>
            fingersOf(event).forEach(finger => thumb.lift(finger))
          }
          onResponderRelease={() => thumb.cancel()}
          onResponderTerminate={() => thumb.cancel()}
          style={[
            styles.key,
            KEY_FRAMES[direction],
            held === direction && styles.held,
            disabled && styles.disabled,
          ]}>
          <View style={styles.glyph}>
            <Icon
              name={KEY_ICONS[direction]}
              size={26}
              color={held === direction ? theme.page : theme.text}
            />
          </View>
        </View>
      ))}
      <Pressable
        role="button"
        aria-label={say('stop')}
        onPress={() => controller.stop()}
        style={({pressed}) => [
          styles.key,
          KEY_FRAMES.stop,
          styles.stop,
          pressed && styles.disabled,
        ]}>
        <Text style={styles.stopText} maxFontSizeMultiplier={1.4}>
          {say('stop')}
        </Text>
      </Pressable>
    </View>
  );
};
