import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {createThumbnail} from 'react-native-create-thumbnail';
import type {Drafts} from '../core/media/files';

const {fs} = BlobUtil;
const folder = `${fs.dirs.CacheDir}/drafts`;

export const draftPath = (draft: string): string => `${folder}/${draft}`;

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

export const drafts: Drafts = {
  download(url, headers, draft) {
    let total: number | undefined;
    // Only this very object can cancel; what `then` returns cannot.
    const task = BlobUtil.config({
      path: draftPath(draft),
      followRedirect: false,
      // iOS's idle limit. The shared watch on the file's growth gives up sooner.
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
  async write(draft, bytes) {
    await fs.writeFile(draftPath(draft), fromByteArray(bytes), 'base64');
  },
  size: draft =>
    fs.stat(draftPath(draft)).then(
      ({size}) => Number(size),
      () => 0,
    ),
  async read(draft, offset, length) {
    // The library reads a part of a file only by way of another file.
    const part = draftPath(`${draft}.part`);
    try {
      await fs.slice(draftPath(draft), part, offset, offset + length);
      return toByteArray(await fs.readFile(part, 'base64'));
    } finally {
      await removeIfThere(part);
    }
  },
  async thumbnail(draft) {
    const scheme = Platform.OS === 'android' ? 'file://' : '';
    const {path} = await createThumbnail({
      url: scheme + draftPath(draft),
      maxWidth: 320,
      maxHeight: 180,
    });
    // iOS moves the app's folders at each update, so only the name is kept.
    return `thumbnails/${path.split('/').pop()}`;
  },
  drop: draft => removeIfThere(draftPath(draft)),
  dropAll: () => removeIfThere(folder),
};
