import NetInfo from '@react-native-community/netinfo';
import {AppState, BackHandler, Platform} from 'react-native';
import type {Lifecycle} from './contracts';

// By default NetInfo polls Google, and calls a LAN with no internet offline.
NetInfo.configure({reachabilityShouldRun: () => false});

export const lifecycle: Lifecycle = {
  watchPhase(listener) {
    const subscriptions = [
      AppState.addEventListener('change', state =>
        listener(
          state === 'active' || state === 'background' ? state : 'inactive',
        ),
      ),
      ...(Platform.OS === 'android'
        ? [AppState.addEventListener('blur', () => listener('inactive'))]
        : []),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
  watchConnection: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
  watchCellular: listener =>
    NetInfo.addEventListener(({type}) => listener(type === 'cellular')),
  catchBack(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
