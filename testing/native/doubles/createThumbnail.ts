import {Buffer} from 'node:buffer';
import type * as Library from 'react-native-create-thumbnail';
import {device, isAndroid} from '../device';
import {CACHE, makeFolderFor, write} from '../disk';

/** Android wants a file address and dies on a bad file; iOS wants a bare path. */
export const createThumbnail: typeof Library.createThumbnail = async ({
  url,
}) => {
  const scheme = isAndroid ? 'file://' : '';
  const video =
    url.startsWith(scheme) && device.files.get(url.slice(scheme.length));
  if (!video || !video.includes('moov')) {
    if (isAndroid) {
      device.crashes.push(`No thumbnail can be made of ${url}`);
    }
    throw new Error('Cannot Open');
  }
  const path = `${CACHE}/thumbnails/thumb-${device.files.size}`;
  makeFolderFor(path);
  write(path, Buffer.from('thumbnail'));
  return {
    path: scheme + path,
    size: 9,
    mime: 'image/jpeg',
    width: 1,
    height: 1,
  };
};
