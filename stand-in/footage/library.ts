import {createReadStream, readdirSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Ffmpeg} from '../ffmpeg';
import {LOOP_SECONDS} from '../scenes/counter';
import {views, type ViewName} from '../scenes/views';
import {codecOf, pieces, retime} from './mp4';

export const BUNDLED_FOOTAGE = path.join(__dirname, 'loops');
export const RENDITIONS = ['main', 'small'] as const;
export type Rendition = (typeof RENDITIONS)[number];
export const SIZES = {
  main: {width: 1280, height: 720},
  small: {width: 426, height: 240},
};

export const TO_JPEG =
  '-frames:v 1 -pix_fmt yuvj420p -q:v 4 -f mjpeg pipe:1'.split(' ');

async function readLoop(folder: string, rendition: Rendition) {
  const file = path.join(folder, `${rendition}.mp4`);
  const all: Buffer[] = [];
  for await (const piece of pieces(
    createReadStream(file, {highWaterMark: 2 ** 22}),
  )) {
    all.push(piece);
  }
  const [header, ...fragments] = all as [Buffer, ...Buffer[]];
  const bits = fragments.map(fragment => fragment.length * 8);
  return {
    header,
    size: SIZES[rendition],
    codec: codecOf(header),
    peakRate: Math.max(...bits),
    averageRate: Math.round(bits.reduce((a, b) => a + b) / bits.length),
    /** The footage of a second of the clock, timed to play `index` seconds in. */
    fragment: (second: number, index: number) =>
      retime(header, fragments[second % LOOP_SECONDS]!, index),
  };
}

async function readScene(folder: string, ffmpeg: Ffmpeg) {
  const [main, small] = await Promise.all([
    readLoop(folder, 'main'),
    readLoop(folder, 'small'),
  ]);
  const stillWidths = readdirSync(folder)
    .filter(name => name.endsWith('-0.jpg'))
    .map(name => parseInt(name, 10))
    .sort((a, b) => a - b);
  const decoded = new Map<number, Promise<Buffer>>();

  /** The smallest stored still that is wide enough, or else a full-size one. */
  function still(second: number, width = SIZES.main.width) {
    const place = second % LOOP_SECONDS;
    const stored = stillWidths.find(candidate => candidate >= width);
    if (stored) {
      return readFile(path.join(folder, `${stored}-${place}.jpg`));
    }
    const jpeg =
      decoded.get(place) ??
      ffmpeg.run(
        ['-i', 'pipe:0', ...TO_JPEG],
        [main.header, main.fragment(place, 0)],
      );
    decoded.set(place, jpeg);
    return jpeg;
  }
  return {main, small, still};
}

/** Reads a folder of footage. A view that it lacks gets another of its loops. */
export async function openFootage(folder: string, ffmpeg: Ffmpeg) {
  const names = readdirSync(folder, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  if (!names.length) {
    throw new Error(`There is no footage in ${folder}`);
  }
  const scenes = await Promise.all(
    names.map(name => readScene(path.join(folder, name), ffmpeg)),
  );
  return (view: ViewName) =>
    scenes[names.indexOf(view)] ??
    scenes[Object.keys(views).indexOf(view) % scenes.length]!;
}

export type Footage = Awaited<ReturnType<typeof openFootage>>;
