/** The thread that `startPainter` starts. */
import {encode} from 'jpeg-js';
import {parentPort, workerData} from 'node:worker_threads';
import {film} from './film';
import type {Order} from './painter';
import type {Size} from './raster';
import {views, type ViewName} from './views';

const JPEG_QUALITY = 70;

const filmsByWidth = new Map<number, ReturnType<typeof film>>();

function toJpeg(data: Buffer, size: Size): Uint8Array {
  // Frames are blue first, and the encoder wants red first.
  for (let at = 0; at < data.length; at += 4) {
    const blue = data[at]!;
    data[at] = data[at + 2]!;
    data[at + 2] = blue;
  }
  return Uint8Array.from(encode({data, ...size}, JPEG_QUALITY).data);
}

parentPort?.on('message', ({seconds, aim, size, format}: Order) => {
  const frameAt =
    filmsByWidth.get(size.width) ?? film(views[workerData as ViewName], size);
  filmsByWidth.set(size.width, frameAt);
  const frame = frameAt(seconds, aim);
  const {buffer} = format === 'jpeg' ? toJpeg(frame, size) : frame;
  parentPort?.postMessage(buffer, [buffer as ArrayBuffer]);
});
