import {createStore, set} from 'idb-keyval';
import {type TempFiles, THUMBNAIL_BOX} from '../core/media/files';

/** The copies that the Media tab shows: a page cannot read its own downloads. */
export const copies = createStore('saved-media', 'files');

const chunks = new Map<string, Blob[]>();

export const tempBlob = (name: string, type?: string): Blob =>
  new Blob(chunks.get(name), {type});

async function firstFrame(clip: Blob): Promise<Blob> {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(clip);
  video.currentTime = 0.1;
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = reject;
  }).finally(() => URL.revokeObjectURL(video.src));
  const {videoWidth, videoHeight} = video;
  const scale = Math.min(
    THUMBNAIL_BOX.width / videoWidth,
    THUMBNAIL_BOX.height / videoHeight,
  );
  const canvas = new OffscreenCanvas(videoWidth * scale, videoHeight * scale);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg'});
}

export const tempFiles: TempFiles = {
  download(url, headers, name) {
    const stop = new AbortController();
    const received: Blob[] = [];
    let total: number | undefined;
    chunks.set(name, received);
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
  async write(name, bytes) {
    chunks.set(name, [new Blob([bytes.slice()])]);
  },
  size: async name => tempBlob(name).size,
  read: async (name, offset, length) =>
    new Uint8Array(
      await tempBlob(name)
        .slice(offset, offset + length)
        .arrayBuffer(),
    ),
  readText: name => tempBlob(name).text(),
  async thumbnail(name) {
    const uri = `thumbnails/${crypto.randomUUID()}`;
    await set(uri, await firstFrame(tempBlob(name, 'video/mp4')), copies);
    return uri;
  },
  async remove(name) {
    chunks.delete(name);
  },
  removeAll: async () => chunks.clear(),
};
