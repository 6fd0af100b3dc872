import {Buffer} from 'node:buffer';
import {posix} from 'node:path';
import {device, isAndroid} from './device';

export const CACHE = '/app/cache';
/** The folder in which the app checks a file before it saves it. */
export const TEMP = `${CACHE}/saving`;
export const DOCUMENTS = '/app/documents';
/** The folder in which the user looks for saved files. */
export const DOWNLOADS = isAndroid
  ? '/storage/emulated/0/Download'
  : `${DOCUMENTS}/Downloads`;

const BUILT_IN = [CACHE, DOCUMENTS, ...(isAndroid ? [DOWNLOADS] : [])];

export const isFolder = (path: string): boolean =>
  BUILT_IN.includes(path) || device.folders.has(path);

export const namesIn = (folder: string): string[] =>
  [...device.files.keys()]
    .filter(path => posix.dirname(path) === folder)
    .map(path => posix.basename(path));

export const freeBytes = (): number =>
  [...device.files.values()].reduce(
    (free, file) => free - file.length,
    device.diskBytes,
  );

export function read(path: string): Buffer {
  const file = device.files.get(path);
  if (!file) {
    throw new Error(`No such file '${path}'`);
  }
  return file;
}

/** Writes as much as fits, and tells whether that was all. */
export function append(path: string, bytes: Buffer): boolean {
  if (!isFolder(posix.dirname(path))) {
    throw new Error(`No such folder for '${path}'`);
  }
  const fitting = bytes.subarray(0, Math.max(0, freeBytes()));
  const before = device.files.get(path) ?? Buffer.alloc(0);
  device.files.set(path, Buffer.concat([before, fitting]));
  return fitting.length === bytes.length;
}

export function write(path: string, bytes: Buffer): void {
  device.files.delete(path);
  if (!append(path, bytes)) {
    throw new Error('No space left on device');
  }
}

export function makeFolderFor(path: string): void {
  device.folders.add(posix.dirname(path));
}

export function remove(path: string): void {
  device.folders.delete(path);
  device.files.delete(path);
  namesIn(path).forEach(name => device.files.delete(`${path}/${name}`));
}
