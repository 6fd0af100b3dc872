import {Platform} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import {type Clock, systemClock} from '../core/clock';
import type {Background} from './contracts';

/** Android freezes JavaScript's timers in the background, but not a native one. */
const nativeClock: Clock = {
  now: systemClock.now,
  after(delayMs, run) {
    const timer = BackgroundTimer.setTimeout(run, delayMs);
    return () => BackgroundTimer.clearTimeout(timer);
  },
};

export const background: Background = {
  clock: Platform.OS === 'android' ? nativeClock : systemClock,
  // A wake lock on Android, and a background task on iOS.
  stayAwake() {
    BackgroundTimer.start();
    return () => BackgroundTimer.stop();
  },
};
