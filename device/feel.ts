import {trigger} from 'react-native-haptic-feedback';
import type {Feel} from './contracts';

export const feel: Feel = {
  // React Native's own Vibration lasts 400 ms on iOS, whatever it is asked.
  tick: () => trigger('impactLight'),
  activation: run => ({
    // VoiceOver uses the first, and TalkBack the second.
    onAccessibilityTap: run,
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: run,
  }),
};
