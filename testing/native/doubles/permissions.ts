import type * as Library from 'react-native-permissions';
import {whileCovered} from '../appState';
import {device} from '../device';

type Names<OS extends 'ANDROID' | 'IOS'> = Partial<
  (typeof Library.PERMISSIONS)[OS]
>;

const ANDROID = {
  ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
  ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
  WRITE_EXTERNAL_STORAGE: 'android.permission.WRITE_EXTERNAL_STORAGE',
} satisfies Names<'ANDROID'>;
const IOS = {
  LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
} satisfies Names<'IOS'>;

export const PERMISSIONS = {ANDROID, IOS};
export const RESULTS = {GRANTED: 'granted'} satisfies Partial<
  typeof Library.RESULTS
>;

function answer(permission: Library.Permission): Library.PermissionStatus {
  const {location, storage} = device.allows;
  device.asked.push(permission);
  switch (permission) {
    case ANDROID.WRITE_EXTERNAL_STORAGE:
      return storage && device.androidApi < 33 ? 'granted' : 'blocked';
    case ANDROID.ACCESS_FINE_LOCATION:
      return location === 'precise' ? 'granted' : 'denied';
    default:
      return location ? 'granted' : 'blocked';
  }
}

export const request: typeof Library.request = permission =>
  whileCovered(() => answer(permission));

export const requestMultiple: typeof Library.requestMultiple = permissions =>
  whileCovered(
    () =>
      Object.fromEntries(
        permissions.map(name => [name, answer(name)]),
      ) as Record<Library.Permission, Library.PermissionStatus>,
  );
