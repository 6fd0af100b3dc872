import {encode} from 'jpeg-js';
import {Buffer} from 'node:buffer';
import type * as Library from 'react-native-view-shot';
import {device, isAndroid} from '../device';

const SIDE = 16;

/** Where the video's pixels cannot be had, resolves with a black picture. */
export const captureRef: typeof Library.captureRef = async (_view, options) => {
  const seesVideo =
    isAndroid && options?.handleGLSurfaceViewOnAndroid && device.copiesPixels;
  const data = Buffer.alloc(SIDE * SIDE * 4);
  if (seesVideo) {
    data.fill(255, data.length / 2);
  }
  return options?.format === 'jpg' && options.result === 'base64'
    ? encode({data, width: SIDE, height: SIDE}).data.toString('base64')
    : 'file:///app/cache/snapshot.png';
};
