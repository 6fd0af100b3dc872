import {Buffer} from 'node:buffer';
import type Library from 'react-native-blob-util';
import type {ReactNativeBlobUtilStat} from 'react-native-blob-util';
import {device, isAndroid} from '../device';
import * as disk from '../disk';
import {download} from './blobDownload';

type Part<Name extends keyof typeof Library> = Partial<(typeof Library)[Name]>;

/** The paths behind MediaStore's addresses. */
const entries = new Map<string, string>();
const pathOf = (uri: string): string => entries.get(uri) ?? uri;

const exists = (path: string): boolean =>
  device.files.has(path) || disk.isFolder(path);

function copy(from: string, to: string): void {
  const needsPermission = isAndroid && device.androidApi < 29;
  if (needsPermission && !device.asked.some(name => /STORAGE/.test(name))) {
    throw new Error('Permission denied');
  }
  disk.write(to, disk.read(from));
}

const fs: Part<'fs'> = {
  dirs: {
    CacheDir: disk.CACHE,
    DocumentDir: disk.DOCUMENTS,
    DownloadDir: '/app/private-downloads',
    LegacyDownloadDir: isAndroid ? disk.DOWNLOADS : undefined,
  } as (typeof Library)['fs']['dirs'],
  exists: async uri => exists(pathOf(uri)),
  async mkdir(path) {
    if (exists(path)) {
      throw new Error(`Folder '${path}' already exists`);
    }
    device.folders.add(path);
  },
  async unlink(uri) {
    if (!exists(pathOf(uri))) {
      throw new Error(`Failed to delete '${uri}'`);
    }
    disk.remove(pathOf(uri));
  },
  async stat(uri) {
    const path = pathOf(uri);
    return {path, size: disk.read(path).length} as ReactNativeBlobUtilStat;
  },
  async writeFile(path, data, encoding) {
    disk.makeFolderFor(path);
    disk.write(path, Buffer.from(data as string, encoding as 'base64'));
  },
  readFile: async (path, encoding) => disk.read(path).toString(encoding),
  async slice(from, to, start, end) {
    disk.write(to, disk.read(from).subarray(start, end));
    return to;
  },
  async cp(from, to) {
    copy(from, to);
    return true;
  },
  async mv(from, to) {
    if (isAndroid) {
      throw new Error('mv failed: another volume');
    }
    copy(from, to);
    disk.remove(from);
    return true;
  },
};

const MediaCollection: Part<'MediaCollection'> = {
  async createMediafile({name}) {
    const uri = `content://media/external/downloads/${entries.size + 1}`;
    entries.set(uri, `${disk.DOWNLOADS}/${name}`);
    disk.write(pathOf(uri), Buffer.alloc(0));
    return uri;
  },
  async writeToMediafile(uri, path) {
    copy(path, pathOf(uri));
    return 'Success';
  },
};

const ios: Part<'ios'> = {
  async excludeFromBackupKey(path) {
    if (isAndroid || !exists(path)) {
      throw new Error(`Cannot exclude '${path}'`);
    }
    device.notBackedUp.add(path);
  },
};

const config = (options: Parameters<typeof Library.config>[0]) => ({
  fetch: download(options),
});

export default {fs, MediaCollection, ios, config};
