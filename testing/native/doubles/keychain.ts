import type * as Library from 'react-native-keychain';
import {device, failIfBroken} from '../device';
import {nativeDelay} from '../timers';

const storage = 'KeystoreAESGCM_NoAuth' as Library.STORAGE_TYPE;

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const getGenericPassword: typeof Library.getGenericPassword = async ({
  service = '',
} = {}) => {
  failIfBroken('read', 'keychain');
  const item = device.keychain.get(service);
  return item ? {...item, service, storage} : false;
};

/** Deletes the item and then adds it, as iOS does. */
export const setGenericPassword: typeof Library.setGenericPassword = async (
  username,
  password,
  {service = ''} = {},
) => {
  failIfBroken('write', 'keychain');
  device.keychain.delete(service);
  await nativeDelay();
  device.keychain.set(service, {username, password});
  return {service, storage};
};

export const resetGenericPassword: typeof Library.resetGenericPassword =
  async ({service = ''} = {}) => {
    failIfBroken('write', 'keychain');
    return device.keychain.delete(service);
  };
