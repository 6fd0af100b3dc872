import {type FC, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {chrome} from '../../helpers/theme';
import {Icon, type IconName} from '../icons/Icon';

const styles = StyleSheet.create({
  place: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {padding: 12, borderRadius: 52, backgroundColor: chrome.strip},
});

/** Springs in over a picture. It fades, unless it is `held`. A new `key` shows it again. */
export const FlashIcon: FC<{icon: IconName; held?: boolean}> = ({
  icon,
  held,
}) => {
  const scale = useSharedValue(0.6);
  const opacity = useSharedValue(0.85);
  useEffect(() => {
    scale.set(withSpring(1));
    if (!held) {
      opacity.set(withDelay(400, withTiming(0)));
    }
  }, [held, scale, opacity]);
  const motion = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{scale: scale.get()}],
  }));
  return (
    <Animated.View style={styles.place}>
      <Animated.View style={[styles.disc, motion]}>
        <Icon name={icon} size={80} />
      </Animated.View>
    </Animated.View>
  );
};
