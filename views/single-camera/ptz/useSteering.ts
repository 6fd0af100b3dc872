import {type RefObject, useEffect, useMemo, useRef} from 'react';
import {
  type GestureResponderEvent,
  useWindowDimensions,
  type View,
  type ViewProps,
} from 'react-native';
import type {PtzController} from '../../../core/ptz/controller';
import type {Point} from '../../../core/ptz/drag';
import {
  type Finger,
  SteeringGesture,
  type Target,
} from '../../../core/ptz/gesture';
import {haptics} from '../../../device/haptics';
import {useVisibility} from '../../../helpers/visibility';
import {isWithin} from './padLayout';

/** Both points are in the touched view's own coordinates. */
type TargetAt = (point: Point, start: Point) => Target;

export interface Steering {
  controller: PtzController;
  /** Only Stop works while this is false. */
  enabled: boolean;
  stopButton: RefObject<View | null>;
  /** The props that make a view steer. Its children must take no touches. */
  touchProps(targetAt: TargetAt, fine?: boolean): ViewProps;
}

const fingersOf = ({nativeEvent}: GestureResponderEvent): Finger[] =>
  nativeEvent.changedTouches.map(({identifier, pageX, pageY}) => ({
    id: identifier,
    x: pageX,
    y: pageY,
  }));

/**
 * Joins the pad and the picture to a controller. It uses the responder's own
 * events, because `onPressOut` comes late, and never after an unmount.
 */
export function useSteering(
  controller: PtzController,
  enabled: boolean,
): Steering {
  const visibility = useVisibility();
  const windowWidth = useWindowDimensions().width;
  const stopButton = useRef<View>(null);
  const gesture = useMemo(
    () => new SteeringGesture(controller, haptics.tick),
    [controller],
  );

  // Leaving the screen, closing the panel, losing the camera and rotating all end a hold or a step.
  useEffect(() => {
    if (!enabled) {
      return undefined;
    }
    const end = (): void => {
      gesture.cancel();
      controller.release();
    };
    const unsubscribe = visibility.subscribe(() => visibility.get() || end());
    return () => {
      unsubscribe();
      end();
    };
  }, [controller, gesture, visibility, enabled, windowWidth]);

  // The responder receives every finger, so Stop never hears of a second one.
  const pressStopWith = (finger: Finger): void =>
    stopButton.current?.measure((_x, _y, width, height, left, top) => {
      if (isWithin(finger, {left, top, width, height})) {
        controller.stop();
        gesture.cancel();
      }
    });

  const touchProps = (targetAt: TargetAt, fine?: boolean): ViewProps => ({
    onStartShouldSetResponder: () => enabled,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const [touch] = event.nativeEvent.changedTouches;
      const [finger] = fingersOf(event);
      if (touch && finger) {
        const start = {x: touch.locationX, y: touch.locationY};
        const corner = {x: finger.x - start.x, y: finger.y - start.y};
        gesture.begin(finger, {
          fine,
          targetAt: ({x, y}) =>
            targetAt({x: x - corner.x, y: y - corner.y}, start),
        });
      }
      // This keeps Android's native scrolling from taking the touch.
      return true;
    },
    onResponderStart: event =>
      fingersOf(event)
        .filter(finger => !gesture.isSteeredBy(finger))
        .forEach(pressStopWith),
    onResponderMove: event =>
      fingersOf(event).forEach(finger => gesture.move(finger)),
    onResponderEnd: event =>
      fingersOf(event).forEach(finger => gesture.lift(finger)),
    onResponderRelease: () => gesture.cancel(),
    onResponderTerminate() {
      gesture.cancel();
      // A cancelled touch is first reported as a lift, which leaves a fine step running.
      controller.release();
    },
  });

  return {controller, enabled, stopButton, touchProps};
}
