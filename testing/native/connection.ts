import {DeviceEventEmitter} from 'react-native';

const setConnected = (isConnected: boolean): void =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
  });

/** It always reconnects, because NetInfo keeps its state from one test to the next. */
export async function whileOffline<T>(work: () => Promise<T>): Promise<T> {
  setConnected(false);
  try {
    return await work();
  } finally {
    setConnected(true);
  }
}
