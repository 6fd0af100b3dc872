import Geolocation from '@react-native-community/geolocation';
import {device, isAndroid} from '../testing/native/device';
import {locator} from './locator';

test('location is asked for, and read, for the foreground only', async () => {
  const configure = jest.spyOn(Geolocation, 'setRNConfiguration');
  await locator.askPermission();
  await locator.read();

  expect(device.asked).toEqual(
    isAndroid
      ? [
          'android.permission.ACCESS_FINE_LOCATION',
          'android.permission.ACCESS_COARSE_LOCATION',
        ]
      : ['ios.permission.LOCATION_WHEN_IN_USE'],
  );
  expect(configure.mock.calls).toMatchObject([
    [{authorizationLevel: 'whenInUse', enableBackgroundLocationUpdates: false}],
  ]);
});
