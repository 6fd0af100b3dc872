import {createStore, set} from 'idb-keyval';
import type {Drafts} from '../core/media/files';

/** The copies that the Media tab shows: a page cannot read its own downloads. */
export const copies = createStore('saved-media', 'files');

const parts = new Map<string, Blob[]>();

export const draftBlob = (draft: string, type?: string): Blob =>
  new Blob(parts.get(draft), {type});

async function firstFrame(clip: Blob): Promise<Blob> {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(clip);
  video.currentTime = 0.1;
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = reject;
  }).finally(() => URL.revokeObjectURL(video.src));
  const canvas = new OffscreenCanvas(320, 180);
  canvas.getContext('2d')?.drawImage(video, 0, 0, 320, 180);
  return canvas.convertToBlob({type: 'image/jpeg'});
}

export const drafts: Drafts = {
  download(url, headers, draft) {
    const stop = new AbortController();
    const received: Blob[] = [];
    let total: number | undefined;
    parts.set(draft, received);
    const run = async () => {
      const response = await fetch(url, {
        headers,
        signal: stop.signal,
        cache: 'no-store',
      });
      total = Number(response.headers.get('Content-Length')) || undefined;
      await response.body?.pipeTo(
        new WritableStream({
          write(chunk) {
            received.push(new Blob([chunk]));
          },
        }),
      );
      return {status: response.status, contentLength: total};
    };
    return {finished: run(), total: () => total, cancel: () => stop.abort()};
  },
  async write(draft, bytes) {
    parts.set(draft, [new Blob([bytes.slice()])]);
  },
  size: async draft => draftBlob(draft).size,
  read: async (draft, offset, length) =>
    new Uint8Array(
      await draftBlob(draft)
        .slice(offset, offset + length)
        .arrayBuffer(),
    ),
  async thumbnail(draft) {
    const uri = `thumbnails/${draft}`;
    await set(uri, await firstFrame(draftBlob(draft, 'video/mp4')), copies);
    return uri;
  },
  async drop(draft) {
    parts.delete(draft);
  },
  dropAll: async () => parts.clear(),
};
