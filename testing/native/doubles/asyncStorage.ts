import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {device, failIfBroken} from '../device';

const storage: Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
> = {
  async getItem(key) {
    failIfBroken('read', key);
    return device.storage.get(key) ?? null;
  },
  async setItem(key, value) {
    failIfBroken('write', key);
    device.storage.set(key, value);
  },
  async removeItem(key) {
    failIfBroken('write', key);
    device.storage.delete(key);
  },
  getAllKeys: async () => [...device.storage.keys()],
};

export default storage;
