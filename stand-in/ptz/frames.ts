import {setTimeout as sleep} from 'node:timers/promises';
import type {Aim} from '../scenes/film';
import {startPainter} from '../scenes/painter';
import type {Size} from '../scenes/raster';
import type {ViewName} from '../scenes/views';

export const PTZ_FPS = 12;

const LATE_MS = 200;
/** A painter that is late draws one frame in this many, and repeats it. */
const LATE_REPEATS = 6;

/** Gives raw frames of what a head points at, from the time `from` on, each when it is due. */
export async function* filmHead(
  view: ViewName,
  size: Size,
  aimAt: (time: number) => Aim | Promise<Aim>,
  from = Date.now(),
): AsyncGenerator<Buffer> {
  const painter = startPainter(view);
  let picture: Buffer | undefined;
  try {
    for (let frame = Math.round((from * PTZ_FPS) / 1000); ; frame++) {
      const due = (frame * 1000) / PTZ_FPS;
      const late = Date.now() - due;
      await sleep(Math.max(0, -late), undefined, {ref: false});
      if (!picture || late < LATE_MS || frame % LATE_REPEATS === 0) {
        const aim = await aimAt(due);
        picture = await painter.frameAt({
          seconds: due / 1000,
          aim,
          size,
          format: 'raw',
        });
      }
      yield picture;
    }
  } finally {
    await painter.close();
  }
}
