/// <reference types="jest" />
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import {addEventListener} from './appState';
import {device, isAndroid} from './device';
import {nativeTimer} from './timers';

/** The native halves of the libraries whose own JavaScript runs in the tests. */

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(70),
  };
});

// The navigator's Mock uses a call that remx warns of.
jest.mock('remx/dist/utils/console');

const emitter = {addListener() {}, removeListeners() {}};

Object.assign(NativeModules, {
  RNBackgroundTimer: {
    ...emitter,
    start: () => (device.awake = true),
    stop: () => (device.awake = false),
    setTimeout: (id: number, delayMs: number) =>
      nativeTimer(delayMs, () =>
        DeviceEventEmitter.emit('backgroundTimer.timeout', id),
      ),
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    // A LAN with no internet. iOS leaves that question to a request from JavaScript.
    getCurrentState: async () => ({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: isAndroid ? false : undefined,
      details: {},
    }),
  },
  RNHapticFeedback: {trigger() {}},
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

AppState.addEventListener = addEventListener;
Object.defineProperty(Platform, 'Version', {
  get: () => (isAndroid ? device.androidApi : '18.0'),
});
