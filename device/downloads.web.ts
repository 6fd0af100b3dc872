import {del, get, set} from 'idb-keyval';
import type {Downloads} from '../core/media/files';
import {copies, tempBlob} from './tempFiles.web';

const addresses = new Map<string, string>();

async function locate(uri: string): Promise<string | null> {
  const blob = await get<Blob>(uri, copies);
  if (blob && !addresses.has(uri)) {
    addresses.set(uri, URL.createObjectURL(blob));
  }
  return (blob && addresses.get(uri)) ?? null;
}

async function handToBrowser(uri: string, name: string): Promise<void> {
  const link = document.createElement('a');
  link.href = (await locate(uri)) ?? '';
  link.download = name;
  link.click();
}

export const downloads: Downloads = {
  askAccess: async () => true,
  async freeBytes() {
    const {quota, usage = 0} = await navigator.storage.estimate();
    return quota && quota - usage;
  },
  isNameTaken: async name => (await get(name, copies)) !== undefined,
  reserve: async name => name,
  async fill(name, tempName, mimeType) {
    await set(name, tempBlob(tempName, mimeType), copies);
    await handToBrowser(name, name);
  },
  locate,
  async remove(uri) {
    await del(uri, copies);
    URL.revokeObjectURL(addresses.get(uri) ?? '');
    addresses.delete(uri);
  },
  async share(saved, type) {
    const files = await Promise.all(
      saved.map(
        async ({uri, name}) =>
          new File([(await get<Blob>(uri, copies)) ?? ''], name, {type}),
      ),
    );
    if (navigator.canShare?.({files})) {
      // It rejects when the sheet is dismissed.
      await navigator.share({files}).catch(() => {});
    } else {
      await Promise.all(saved.map(({uri, name}) => handToBrowser(uri, name)));
    }
  },
};
