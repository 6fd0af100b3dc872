import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {createFfmpeg, fragmentedH264, type Ffmpeg} from '../ffmpeg';
import {stampCounter} from '../scenes/counter';
import {film, rawInput} from '../scenes/film';
import {isView, views, type View} from '../scenes/views';
import {FPS, FRAMES, RENDITIONS, SIZES, SMALL_JPEG} from './library';

/** Larger than the main rendition, so that scaling down smooths the edges. */
const DRAWN = {width: 1920, height: 1080};

const constantRate = (kbit: number) =>
  `-preset veryfast -b:v ${kbit}k -maxrate ${kbit}k -bufsize ${kbit}k -x264-params nal-hrd=cbr`;

const QUALITIES = {
  bundled: {
    main: '-preset slow -tune animation -crf 34',
    small: '-preset slow -tune animation -crf 34',
    stillWidths: [426],
    framesPerStill: FPS,
  },
  benchmark: {
    main: constantRate(1450),
    small: constantRate(148),
    stillWidths: [160, 240, 320, 426, 640, 1280],
    // The benchmark times the app, so no snapshot should wait for a decoder.
    framesPerStill: 1,
  },
};

export interface FootageOptions {
  outDir: string;
  /** Names of drawn views, or paths of video files. By default, every view. */
  sources?: string[];
  quality?: keyof typeof QUALITIES;
  ffmpeg?: string;
}

function* drawnFrames(view: View) {
  const frameAt = film(view, DRAWN);
  for (let frame = 0; frame < FRAMES; frame++) {
    yield frameAt(frame / FPS);
  }
}

async function* videoFrames(ffmpeg: Ffmpeg, file: string) {
  const {width, height} = SIZES.main;
  const {output, done} = ffmpeg.start([
    ...['-stream_loop', '-1', '-i', file],
    ...`-vf fps=${FPS},scale=${width}:${height} -frames:v ${FRAMES} -f rawvideo -pix_fmt bgr0 pipe:1`.split(
      ' ',
    ),
  ]);
  const failure = done.catch((error: Error) => error);
  let frame = Buffer.alloc(width * height * 4);
  let [filled, count] = [0, 0];
  for await (const chunk of output as AsyncIterable<Buffer>) {
    for (let used = 0; used < chunk.length;) {
      const copied = chunk.copy(frame, filled, used);
      used += copied;
      filled += copied;
      if (filled === frame.length) {
        stampCounter(
          {width, height, pixels: new Uint32Array(frame.buffer)},
          count++ / FPS,
        );
        yield frame;
        [frame, filled] = [Buffer.alloc(frame.length), 0];
      }
    }
  }
  if (await failure) {
    throw await failure;
  }
}

/** Writes a folder for each source: both renditions, and stills named by width and frame. */
export async function makeFootage({
  outDir,
  sources = Object.keys(views),
  quality = 'benchmark',
  ffmpeg: ffmpegPath,
}: FootageOptions) {
  const ffmpeg = createFfmpeg(ffmpegPath);
  const settings = QUALITIES[quality];
  try {
    for (const source of sources) {
      const folder = path.join(outDir, path.parse(source).name);
      await mkdir(folder, {recursive: true});
      const videos = RENDITIONS.flatMap(rendition => [
        ...['-s', `${SIZES[rendition].width}x${SIZES[rendition].height}`],
        ...settings[rendition].split(' '),
        ...fragmentedH264(FPS),
        path.join(folder, `${rendition}.mp4`),
      ]);
      const stills = settings.stillWidths.flatMap(width => [
        ...`-vf select='not(mod(n,${settings.framesPerStill}))',scale=${width}:-2 ${SMALL_JPEG} -vsync passthrough -frame_pts 1`.split(
          ' ',
        ),
        path.join(folder, `${width}-%d.jpg`),
      ]);
      await ffmpeg.run(
        [
          ...rawInput(isView(source) ? DRAWN : SIZES.main, FPS),
          ...videos,
          ...stills,
        ],
        isView(source)
          ? drawnFrames(views[source])
          : videoFrames(ffmpeg, source),
      );
    }
  } finally {
    ffmpeg.close();
  }
}
