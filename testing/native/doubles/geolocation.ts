import type Library from '@react-native-community/geolocation';
import {device, isAndroid} from '../device';
import {nativeTimer} from '../timers';

const CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const COORDS = {
  latitude: 51.5,
  longitude: -0.12,
  accuracy: 20,
  altitude: null,
  altitudeAccuracy: null,
  heading: null,
  speed: null,
};

let prompts = true;

/** iOS first gives the fix that it has, however old. */
const CACHED = {coords: {...COORDS, latitude: 48.9}, timestamp: 0};

const report: typeof Library.getCurrentPosition = (found, failed, options) => {
  if (prompts) {
    device.asked.push('geolocation');
  }
  const noProvider =
    isAndroid &&
    options?.enableHighAccuracy &&
    device.allows.location === 'approximate';
  nativeTimer(0, () => {
    if (!isAndroid) {
      found(CACHED);
    }
    if (noProvider) {
      failed?.({...CODES, code: 2, message: 'No location provider'});
    } else if (device.position === 'timeout') {
      failed?.({...CODES, code: 3, message: 'Location request timed out'});
    } else if (device.position === 'found') {
      found({coords: COORDS, timestamp: Date.now()});
    }
  });
};

const geolocation: Partial<typeof Library> = {
  setRNConfiguration({skipPermissionRequests}) {
    prompts = !skipPermissionRequests;
  },
  getCurrentPosition: report,
  watchPosition(found, failed, options) {
    report(found, failed, options);
    return ++device.locationWatches;
  },
  clearWatch() {
    device.locationWatches--;
  },
};

export default geolocation;
