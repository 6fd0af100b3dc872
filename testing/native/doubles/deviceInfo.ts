import type * as Library from 'react-native-device-info';
import {isAndroid} from '../device';
import {freeBytes} from '../disk';

/** A disk is never full to the last byte, and 0 would stand for an error. */
const LEAST_BYTES = 4096;

export const getFreeDiskStorage: typeof Library.getFreeDiskStorage = async () =>
  Math.max(freeBytes(), LEAST_BYTES);

export const getVersion: typeof Library.getVersion = () => '1.2.3';
export const getBuildNumber: typeof Library.getBuildNumber = () => '45';
export const getBrand: typeof Library.getBrand = () => 'Test';
export const getModel: typeof Library.getModel = () => 'Tablet';
export const getSystemName: typeof Library.getSystemName = () =>
  isAndroid ? 'Android' : 'iOS';
export const getSystemVersion: typeof Library.getSystemVersion = () => '18';
