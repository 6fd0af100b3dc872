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

export const FPS = 15;
export const FRAMES = LOOP_SECONDS * FPS;

export const SMALL_JPEG = '-pix_fmt yuvj420p -q:v 17';
const LARGE_JPEG = '-pix_fmt yuvj420p -q:v 4';
const JPEG_END = Buffer.from([0xff, 0xd9]);

export const TO_JPEG = `-frames:v 1 ${LARGE_JPEG} -f mjpeg pipe:1`.split(' ');

function* splitJpegs(bytes: Buffer) {
  for (let start = 0, end; (end = bytes.indexOf(JPEG_END, start)) >= 0;) {
    yield bytes.subarray(start, (start = end + JPEG_END.length));
  }
}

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
  const files = new Set(readdirSync(folder));
  const stillWidths = [...files]
    .filter(name => name.endsWith('-0.jpg'))
    .map(name => parseInt(name, 10))
    .sort((a, b) => a - b);
  const decoded = new Map<string, Promise<Buffer[]>>();

  async function decodeSecond(second: number, width: number) {
    const [loop, quality] =
      width > SIZES.small.width ? [main, LARGE_JPEG] : [small, SMALL_JPEG];
    const jpegs = await ffmpeg.run(
      `-i pipe:0 -vf scale=${width}:-2 ${quality} -f mjpeg pipe:1`.split(' '),
      [loop.header, loop.fragment(second, 0)],
    );
    return [...splitJpegs(jpegs)];
  }

  /** A frame, counted from the epoch, in the smallest stored width that is enough. */
  async function still(frame: number, leastWidth = SIZES.main.width) {
    const place = frame % FRAMES;
    const width =
      stillWidths.find(stored => stored >= leastWidth) ?? SIZES.main.width;
    const file = `${width}-${place}.jpg`;
    if (files.has(file)) {
      return readFile(path.join(folder, file));
    }
    const second = Math.floor(place / FPS);
    const key = `${width}-${second}`;
    const jpegs = decoded.get(key) ?? decodeSecond(second, width);
    decoded.set(key, jpegs);
    return (await jpegs)[place % FPS]!;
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
