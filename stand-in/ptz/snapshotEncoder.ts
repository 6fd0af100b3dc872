import {PassThrough} from 'node:stream';
import type {Ffmpeg} from '../ffmpeg';
import {rawInput} from '../scenes/film';
import type {Size} from '../scenes/raster';

export const STEERING_SIZE = {width: 640, height: 360};
export const SNAPSHOT_MS = 200;

const END_MARK = Buffer.from([0xff, 0xd9]);

export interface Snapshot {
  at: number;
  jpeg: Buffer;
}

/** Turns five of each second's live frames into JPEGs, as a recorder does that serves its last decoded frame. */
export function startSnapshotEncoder(
  ffmpeg: Ffmpeg,
  size: Size,
  onSnapshot: (snapshot: Snapshot) => void,
) {
  const frames = new PassThrough({objectMode: true});
  const times: number[] = [];
  let nextAt = 0;
  const {output, done} = ffmpeg.start(
    [
      ...rawInput(size, 1000 / SNAPSHOT_MS),
      ...['-s', `${STEERING_SIZE.width}x${STEERING_SIZE.height}`],
      ...'-threads 1 -pix_fmt yuvj420p -q:v 5 -flush_packets 1'.split(' '),
      ...['-f', 'mjpeg', 'pipe:1'],
    ],
    frames,
  );

  async function collect() {
    let bytes = Buffer.alloc(0);
    for await (const chunk of output) {
      bytes = Buffer.concat([bytes, chunk]);
      while (bytes.includes(END_MARK)) {
        const length = bytes.indexOf(END_MARK) + END_MARK.length;
        onSnapshot({at: times.shift()!, jpeg: bytes.subarray(0, length)});
        bytes = bytes.subarray(length);
      }
    }
  }

  return {
    done: Promise.all([done, collect()]),
    add(frame: Buffer, at: number) {
      if (at >= nextAt) {
        nextAt = (Math.floor(at / SNAPSHOT_MS) + 1) * SNAPSHOT_MS;
        times.push(at);
        frames.write(frame);
      }
    },
    end: () => frames.end(),
  };
}
