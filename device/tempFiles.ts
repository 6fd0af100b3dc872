import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {createThumbnail} from 'react-native-create-thumbnail';
import {toBase64} from '../core/base64';
import {type TempFiles, THUMBNAIL_BOX} from '../core/media/files';

const {fs} = BlobUtil;
const folder = `${fs.dirs.CacheDir}/saving`;

export const tempPath = (name: string): string => `${folder}/${name}`;

/** `unlink` rejects on a missing file. */
export async function removeIfThere(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Header names come in either case, and the whole set can be missing. */
const headerOf = (headers: Record<string, string> | undefined, name: string) =>
  Object.entries(headers ?? {}).find(
    ([key]) => key.toLowerCase() === name,
  )?.[1];

export const tempFiles: TempFiles = {
  download(url, headers, name) {
    let total: number | undefined;
    // Only this very object can cancel; what `then` returns cannot.
    const task = BlobUtil.config({
      path: tempPath(name),
      followRedirect: false,
      // This is iOS's idle limit. The watch on the file's growth gives up sooner.
      timeout: 90_000,
    }).fetch('GET', url, {...headers, 'Cache-Control': 'no-store'});
    task.progress((_, length) => {
      total = Number(length) > 0 ? Number(length) : undefined;
    });
    return {
      total: () => total,
      cancel: () => task.cancel(),
      finished: task.then(response => {
        const info = response.info();
        return {
          status: info.status,
          contentLength:
            Number(headerOf(info.headers, 'content-length')) || undefined,
          location: headerOf(info.headers, 'location'),
        };
      }),
    };
  },
  async write(name, bytes) {
    await fs.writeFile(tempPath(name), toBase64(bytes), 'base64');
  },
  size: name =>
    fs.stat(tempPath(name)).then(
      ({size}) => Number(size),
      () => 0,
    ),
  async read(name, offset, length) {
    // The library reads a part of a file only by way of another file.
    const part = tempPath(`${name}.part`);
    try {
      await fs.slice(tempPath(name), part, offset, offset + length);
      return toByteArray(await fs.readFile(part, 'base64'));
    } finally {
      await removeIfThere(part);
    }
  },
  readText: name => fs.readFile(tempPath(name), 'utf8'),
  async thumbnail(name) {
    const scheme = Platform.OS === 'android' ? 'file://' : '';
    const {path} = await createThumbnail({
      url: scheme + tempPath(name),
      maxWidth: THUMBNAIL_BOX.width,
      maxHeight: THUMBNAIL_BOX.height,
    });
    // iOS moves the app's folders at each update, so only the name is kept.
    return `thumbnails/${path.split('/').pop()}`;
  },
  remove: name => removeIfThere(tempPath(name)),
  removeAll: () => removeIfThere(folder),
};
