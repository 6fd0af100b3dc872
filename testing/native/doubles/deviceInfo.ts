import type * as Library from 'react-native-device-info';
import {freeBytes} from '../disk';

/** A disk is never full to the last byte, and 0 would stand for an error. */
const LEAST_BYTES = 4096;

export const getFreeDiskStorage: typeof Library.getFreeDiskStorage = async () =>
  Math.max(freeBytes(), LEAST_BYTES);
