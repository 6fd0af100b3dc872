import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from './contracts';

export const haptics: Haptics = {
  // React Native's own Vibration lasts 400 ms on iOS, whatever it is asked.
  tick: () => trigger('impactLight'),
};
