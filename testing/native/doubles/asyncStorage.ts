import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {device} from '../device';

const storage: Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem'> = {
  getItem: async key => device.storage.get(key) ?? null,
  async setItem(key, value) {
    device.storage.set(key, value);
  },
  async removeItem(key) {
    device.storage.delete(key);
  },
};

export default storage;
