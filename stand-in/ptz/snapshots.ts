import type {CameraRecord} from '../estate';
import {SIZES} from '../footage/library';
import {AT_REST, sameAim} from '../scenes/film';
import {type Painter, startPainter} from '../scenes/painter';
import type {ViewName} from '../scenes/views';
import type {State} from '../state';

/** A recorder's newest snapshot is its last decoded frame, typically at 5 fps. */
const FRAME_MS = 200;
const STEERING_SIZE = {width: 640, height: 360};
const IDLE_MS = 120_000;

/** Draws what a head pointed at. The result is undefined where the stored footage shows the same. */
export function createPtzSnapshots(state: State) {
  const painters = new Map<ViewName, [Painter, NodeJS.Timeout]>();

  function painterOf(view: ViewName): Painter {
    const [painter = startPainter(view), idle] = painters.get(view) ?? [];
    clearTimeout(idle);
    const close = () => painters.delete(view) && painter.close();
    painters.set(view, [painter, setTimeout(close, IDLE_MS).unref()]);
    return painter;
  }

  return async (camera: CameraRecord, wanted: number, width = Infinity) => {
    const at = Math.min(wanted, Math.floor(Date.now() / FRAME_MS) * FRAME_MS);
    const aim = state.headOf(camera.id).position(at);
    const size =
      [SIZES.small, STEERING_SIZE].find(other => other.width >= width) ??
      SIZES.main;
    return sameAim(aim, AT_REST) && size !== STEERING_SIZE
      ? undefined
      : painterOf(camera.view).frameAt({
          seconds: at / 1000,
          aim,
          size,
          format: 'jpeg',
        });
  };
}
