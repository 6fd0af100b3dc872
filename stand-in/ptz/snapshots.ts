import type {CameraRecord} from '../estate';
import {SIZES} from '../footage/library';
import {AT_REST, sameAim} from '../scenes/film';
import {type Painter, startPainter} from '../scenes/painter';
import type {ViewName} from '../scenes/views';
import type {State} from '../state';
import {type Snapshot, SNAPSHOT_MS, STEERING_SIZE} from './snapshotEncoder';

const IDLE_MS = 120_000;

/** Gives what a head pointed at. A still is undefined where the stored footage shows the same. */
export function createPtzSnapshots(state: State) {
  const painters = new Map<ViewName, [Painter, NodeJS.Timeout]>();
  const newest = new Map<string, Snapshot>();

  function painterOf(view: ViewName): Painter {
    const [painter = startPainter(view), idle] = painters.get(view) ?? [];
    clearTimeout(idle);
    const close = () => painters.delete(view) && painter.close();
    painters.set(view, [painter, setTimeout(close, IDLE_MS).unref()]);
    return painter;
  }

  async function still(camera: CameraRecord, at: number, width = Infinity) {
    const aim = state.headOf(camera.id).position(at);
    const size =
      [SIZES.small, STEERING_SIZE].find(other => other.width >= width) ??
      SIZES.main;
    if (size !== STEERING_SIZE && sameAim(aim, AT_REST)) {
      return undefined;
    }
    const live = size === STEERING_SIZE && newest.get(camera.id);
    return live && at >= live.at && at - live.at < 2.5 * SNAPSHOT_MS
      ? live.jpeg
      : painterOf(camera.view).frameAt({
          seconds: at / 1000,
          aim,
          size,
          format: 'jpeg',
        });
  }

  /** Both renditions give frames, and the later one to do so must not replace a frame with its twin. */
  function offer(cameraId: string, snapshot: Snapshot) {
    if (snapshot.at > (newest.get(cameraId)?.at ?? 0)) {
      newest.set(cameraId, snapshot);
    }
  }

  return {still, offer};
}
