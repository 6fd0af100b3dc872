import type {Locator} from '../core/location';

export const locator: Locator = {
  // A browser asks when the position is read.
  askPermission: async () => true,
  read: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
          }),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unknown',
          ),
      ),
    ),
};
