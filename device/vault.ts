import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Vault} from './contracts';

const service = 'com.businesscameramonitoring.session';

export const vault: Vault = {
  async read() {
    const item = await getGenericPassword({service});
    return item ? item.password : null;
  },
  async write(secret) {
    await setGenericPassword('session', secret, {
      service,
      // The default would let a backup carry the tokens to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
