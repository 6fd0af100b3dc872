import {EventEmitter, once} from 'node:events';
import type {CameraRecord} from '../estate';
import type {Feed} from '../feeds';
import {fragmentedH264, type Ffmpeg} from '../ffmpeg';
import {SIZES, type Rendition} from '../footage/library';
import {pieces, retime} from '../footage/mp4';
import type {Variant} from '../hls';
import {rawInput} from '../scenes/film';
import type {State} from '../state';
import {filmHead, PTZ_FPS} from './frames';
import type {Head} from './head';
import {type Snapshot, startSnapshotEncoder} from './snapshotEncoder';
import {createPtzSnapshots} from './snapshots';

const SEGMENT_SECONDS = 0.5;
const FRAMES = PTZ_FPS * SEGMENT_SECONDS;
/** Players want three seconds before they start, so an encoder begins in the past. */
const BACKLOG = 6;
const WINDOW = 12;
const IDLE_MS = 5000;

const DRAWN = {
  main: {width: 768, height: 432},
  small: {width: 640, height: 360},
};

/** The encoder holds these rates, so they are known before it starts. */
export const PTZ_VARIANTS: Record<Rendition, Variant> = {
  main: {
    size: DRAWN.main,
    codec: 'avc1.42c01f',
    averageRate: 1_200_000,
    peakRate: 1_800_000,
  },
  small: {
    size: SIZES.small,
    codec: 'avc1.42c01f',
    averageRate: 240_000,
    peakRate: 360_000,
  },
};

/** Draws and encodes what the head points at, until nobody has asked for a while. */
function startEncoder(
  ffmpeg: Ffmpeg,
  camera: CameraRecord,
  head: Head,
  rendition: Rendition,
  onSnapshot: (snapshot: Snapshot) => void,
  onEnd: () => void,
): Feed {
  const first = Math.floor(Date.now() / 1000 / SEGMENT_SECONDS) - BACKLOG;
  const segments = new Map<number, Buffer>();
  const events = new EventEmitter().setMaxListeners(0);
  const ready = once(events, 'ready');
  let header: Buffer | undefined;
  let isReady = false;
  let next = first;
  let askedAt = Date.now();
  const snapshots = startSnapshotEncoder(ffmpeg, DRAWN[rendition], onSnapshot);

  async function* frames() {
    const from = first * SEGMENT_SECONDS * 1000;
    let count = 0;
    for await (const frame of filmHead(
      camera.view,
      DRAWN[rendition],
      head.position,
      from,
    )) {
      if (isReady && Date.now() - askedAt >= IDLE_MS) {
        break;
      }
      snapshots.add(frame, Math.round(from + (count++ * 1000) / PTZ_FPS));
      yield frame;
    }
    snapshots.end();
    onEnd();
  }

  async function encode() {
    const {size, averageRate: rate} = PTZ_VARIANTS[rendition];
    const {output, done} = ffmpeg.start(
      [
        ...rawInput(DRAWN[rendition], PTZ_FPS),
        ...`-s ${size.width}x${size.height} -threads 1 -preset superfast -tune zerolatency -profile:v baseline -level 3.1`.split(
          ' ',
        ),
        ...`-b:v ${rate} -maxrate ${rate} -bufsize ${rate / 2} -x264-params nal-hrd=cbr -flush_packets 1`.split(
          ' ',
        ),
        ...fragmentedH264(FRAMES),
        'pipe:1',
      ],
      frames(),
    );
    await Promise.all([done, snapshots.done, collect(output)]);
  }

  async function collect(output: AsyncIterable<Buffer>) {
    for await (const piece of pieces(output)) {
      if (!header) {
        header = piece;
        continue;
      }
      segments.set(next, retime(header, piece, next, SEGMENT_SECONDS));
      segments.delete(++next - WINDOW * 3);
      // A player that joined an encoder still catching up would stay that far behind.
      const caughtUp =
        next + 1 >= Math.floor(Date.now() / 1000 / SEGMENT_SECONDS);
      if (!isReady && next - first >= (caughtUp ? BACKLOG : 2 * WINDOW)) {
        isReady = true;
        askedAt = Date.now();
        events.emit('ready');
      }
    }
  }

  encode().catch(error => {
    onEnd();
    if (events.listenerCount('error')) {
      events.emit('error', error);
    }
  });

  async function asked() {
    askedAt = Date.now();
    await ready;
  }

  return {
    segmentSeconds: SEGMENT_SECONDS,
    header: () => asked().then(() => header!),
    segment: index => asked().then(() => segments.get(index)),
    async window(at) {
      await asked();
      const end = Math.min(next, Math.floor(at / 1000 / SEGMENT_SECONDS));
      const count = end > first ? Math.min(WINDOW, end - first) : WINDOW;
      return {first: end - count, count};
    },
  };
}

export function createPtzPictures(state: State, ffmpeg: Ffmpeg) {
  const running = new Map<string, Feed>();
  const snapshots = createPtzSnapshots(state);
  return {
    feed(camera: CameraRecord, rendition: Rendition) {
      const key = `${camera.id}/${rendition}`;
      const feed: Feed =
        running.get(key) ??
        startEncoder(
          ffmpeg,
          camera,
          state.headOf(camera.id),
          rendition,
          snapshot => snapshots.offer(camera.id, snapshot),
          () => running.get(key) === feed && running.delete(key),
        );
      running.set(key, feed);
      return feed;
    },
    still: snapshots.still,
  };
}

export type PtzPictures = ReturnType<typeof createPtzPictures>;
