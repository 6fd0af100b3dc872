import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {getFreeDiskStorage} from 'react-native-device-info';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import Share from 'react-native-share';
import type {Downloads} from '../core/media/files';
import {removeIfThere, tempPath} from './tempFiles';

const {fs, MediaCollection} = BlobUtil;
const isAndroid = Platform.OS === 'android';

const isAndroidFrom = (api: number): boolean =>
  Platform.OS === 'android' && Platform.Version >= api;

/** iOS has no shared Downloads folder: this one shows in the Files app. */
const folder = isAndroid
  ? fs.dirs.LegacyDownloadDir
  : `${fs.dirs.DocumentDir}/Downloads`;

/** A stored `uri` is a MediaStore address, or relative: iOS moves the app's folders. */
function pathOf(uri: string): string {
  if (uri.startsWith('content:')) {
    return uri;
  }
  return `${uri.startsWith('thumbnails/') ? fs.dirs.CacheDir : folder}/${uri}`;
}

const fileUrl = (path: string): string => `file://${encodeURI(path)}`;

export const downloads: Downloads = {
  // From Android 11 on no permission is needed, and asking comes back blocked.
  askAccess: async () =>
    !isAndroid ||
    isAndroidFrom(30) ||
    (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) ===
      RESULTS.GRANTED,
  async freeBytes() {
    const free = await getFreeDiskStorage('important');
    return free > 0 ? free : undefined;
  },
  isNameTaken: name => fs.exists(pathOf(name)),
  async reserve(name, mimeType) {
    if (isAndroidFrom(29)) {
      return MediaCollection.createMediafile(
        {name, parentFolder: '', mimeType},
        'Download',
      );
    }
    if (!(await fs.exists(folder))) {
      await fs.mkdir(folder);
    }
    if (!isAndroid) {
      // iOS would copy the footage into the user's own iCloud backup.
      await BlobUtil.ios.excludeFromBackupKey(folder);
    }
    return name;
  },
  async fill(uri, tempName) {
    if (isAndroidFrom(29)) {
      await MediaCollection.writeToMediafile(uri, tempPath(tempName));
    } else {
      // A move on iOS is all or nothing. Old Android's Downloads is another volume.
      await (isAndroid ? fs.cp : fs.mv)(tempPath(tempName), pathOf(uri));
    }
  },
  async locate(uri) {
    const path = pathOf(uri);
    if (!(await fs.exists(path))) {
      return null;
    }
    return path === uri ? uri : fileUrl(path);
  },
  remove: uri => removeIfThere(pathOf(uri)),
  async share(files, type) {
    // The library would take a content address for a path.
    const found = await Promise.all(files.map(({uri}) => fs.stat(pathOf(uri))));
    const urls = found.map(({path}) => fileUrl(path));
    // Android's apps that take only one file are not offered a list, even of one.
    const what = urls.length > 1 ? {urls} : {url: urls[0]};
    await Share.open({...what, type, failOnCancel: false});
  },
};
