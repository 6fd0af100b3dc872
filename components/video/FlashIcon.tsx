import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {css, cubicBezier} from 'react-native-reanimated';
import {chrome} from '../../helpers/theme';
import {Icon, type IconName} from '../icons/Icon';

const SMALL = {transform: [{scale: 0.6}]};
const FULL = {transform: [{scale: 1}]};

// Declared animations run off the JavaScript thread, which a PTZ stop needs free.
const styles = css.create({
  place: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {padding: 12, borderRadius: 52, backgroundColor: chrome.strip},
  held: {
    animationName: {from: SMALL, to: FULL},
    animationDuration: 250,
    animationTimingFunction: cubicBezier(0.3, 1.6, 0.5, 1),
  },
  fading: {
    opacity: 0,
    animationName: {
      from: {...SMALL, opacity: 1},
      '25%': {...FULL, opacity: 1},
      '60%': {...FULL, opacity: 1},
      to: {...FULL, opacity: 0},
    },
    animationDuration: 700,
  },
});

/** Springs in over a picture. It fades, unless it is `held`. A new `key` shows it again. */
export const FlashIcon: FC<{icon: IconName; held?: boolean}> = ({
  icon,
  held,
}) => (
  <View style={styles.place}>
    <Animated.View style={[styles.disc, held ? styles.held : styles.fading]}>
      <Icon name={icon} size={80} />
    </Animated.View>
  </View>
);
