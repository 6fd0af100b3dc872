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
  switch (permission) {
    case ANDROID.WRITE_EXTERNAL_STORAGE:
      return storage && device.androidApi < 33 ? 'granted' : 'blocked';
    case ANDROID.ACCESS_FINE_LOCATION:
      return location === 'precise' ? 'granted' : 'denied';
    default:
      return location ? 'granted' : 'blocked';
  }
}

function ask(permission: Library.Permission): Library.PermissionStatus {
  device.asked.push(permission);
  return answer(permission);
}

const answersOf = (permissions: Library.Permission[], of: typeof answer) =>
  Object.fromEntries(permissions.map(name => [name, of(name)])) as Record<
    Library.Permission,
    Library.PermissionStatus
  >;

export const checkMultiple: typeof Library.checkMultiple = async permissions =>
  answersOf(permissions, name =>
    device.asked.includes(name) ? answer(name) : 'denied',
  );

export const request: typeof Library.request = permission =>
  whileCovered(() => ask(permission));

export const requestMultiple: typeof Library.requestMultiple = permissions =>
  whileCovered(() => answersOf(permissions, ask));
