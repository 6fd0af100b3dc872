import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';
import {MINUTE} from '../core/clock';
import {LOCATION_TIMEOUT_MS, type Locator} from '../core/location';

export const locator: Locator = {
  async askPermission() {
    const answers = await requestMultiple(
      Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
        : [
            PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
            PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
          ],
    );
    return Object.values(answers).includes(RESULTS.GRANTED);
  },
  read: () =>
    new Promise(resolve => {
      Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        locationProvider: 'android',
      });
      Geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
          }),
        () => resolve('unknown'),
        // High accuracy finds no provider where only an approximate place is allowed.
        {
          timeout: LOCATION_TIMEOUT_MS,
          maximumAge: MINUTE,
          enableHighAccuracy: false,
        },
      );
    }),
};
