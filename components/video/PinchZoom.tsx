import {type FC, type PropsWithChildren, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSize} from '../../helpers/useSize';

const styles = StyleSheet.create({
  window: {...StyleSheet.absoluteFill, overflow: 'hidden'},
});

const MOST_ZOOM = 8;

/** Two fingers magnify and move what is inside, and it stays where they leave it. */
export const PinchZoom: FC<PropsWithChildren> = ({children}) => {
  const [size, onLayout] = useSize();
  const {width = 0, height = 0} = size ?? {};
  const lens = useSharedValue({scale: 1, x: 0, y: 0});

  const gesture = useMemo(() => {
    const place = (scale: number, x: number, y: number): void => {
      'worklet';
      const slack = (scale - 1) / 2;
      lens.set({
        scale,
        x: clamp(x, -slack * width, slack * width),
        y: clamp(y, -slack * height, slack * height),
      });
    };
    const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      const {scale, x, y} = lens.get();
      const next = clamp(scale * scaleChange, 1, MOST_ZOOM);
      const [fromX, fromY] = [focalX - width / 2, focalY - height / 2];
      place(
        next,
        fromX - ((fromX - x) * next) / scale,
        fromY - ((fromY - y) * next) / scale,
      );
    });
    const pan = Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {scale, x, y} = lens.get();
        place(scale, x + changeX, y + changeY);
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [lens, width, height]);

  const magnified = useAnimatedStyle(() => {
    const {scale, x, y} = lens.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.window} onLayout={onLayout} collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, magnified]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
