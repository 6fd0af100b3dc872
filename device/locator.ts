import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import {
  LOCATION_TIMEOUT_MS,
  type Locator,
  OLDEST_READING_MS,
  type Reading,
} from '../core/location';

const isIos = Platform.OS === 'ios';
const ACCESS = isIos
  ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
  : [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ];

const anyGranted = (answers: object): boolean =>
  Object.values(answers).includes(RESULTS.GRANTED);

const readingOf = ({coords}: GeolocationResponse): Reading => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
});

function readOnAndroid(done: (reading: Reading) => void): void {
  Geolocation.getCurrentPosition(
    position => done(readingOf(position)),
    () => done('unknown'),
    // High accuracy finds no provider where only an approximate place is allowed.
    {
      timeout: LOCATION_TIMEOUT_MS,
      maximumAge: OLDEST_READING_MS,
      enableHighAccuracy: false,
    },
  );
}

/** The first fix can be the system's cached one, whatever `maximumAge` says. */
function readOnIos(done: (reading: Reading) => void): void {
  const finish = (reading: Reading): void => {
    clearTimeout(deadline);
    Geolocation.clearWatch(watch);
    done(reading);
  };
  const deadline = setTimeout(() => finish('unknown'), LOCATION_TIMEOUT_MS);
  const watch = Geolocation.watchPosition(
    position =>
      Date.now() - position.timestamp < OLDEST_READING_MS &&
      finish(readingOf(position)),
    () => finish('unknown'),
    {distanceFilter: 0, enableHighAccuracy: false},
  );
}

export const locator: Locator = {
  // Android would ask again for a precise place where an approximate one was chosen.
  askPermission: async () =>
    anyGranted(await checkMultiple(ACCESS)) ||
    anyGranted(await requestMultiple(ACCESS)),
  read() {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return new Promise(isIos ? readOnIos : readOnAndroid);
  },
};
