import {SECOND} from '../clock';
import type {CameraPlayback} from './cameraPlayback';
import {type Speed, SUREST_RATE} from './speeds';

/** A camera that is this far ahead of the slowest, in real time, waits for it. */
const MOST_AHEAD_MS = 200;
const STEP_MS = SECOND / 2;
/** A step that took longer than this does not make the next one larger still. */
const LONGEST_STEP_MS = 3 * SECOND;

/** The cameras that the clock goes by. A late one counts only if all are late. */
function pacesetters(cameras: CameraPlayback[]): CameraPlayback[] {
  const playable = cameras.filter(
    ({status}) => status === 'ready' || status === 'loading',
  );
  const onTime = playable.filter(camera => !camera.isLate);
  return onTime.length ? onTime : playable;
}

/** Pauses each player that is ahead of the slowest, and all players while another is loading. */
export function keepInStep(
  cameras: CameraPlayback[],
  running: boolean,
  speed: Speed,
): void {
  const active = pacesetters(cameras);
  const slowest = Math.min(...active.map(camera => camera.estimate));
  for (const camera of cameras) {
    const othersLoading = active.some(
      other => other !== camera && other.status === 'loading',
    );
    // A camera that waits goes on waiting until the slowest is nearly level.
    const allowed =
      (camera.view.get().paused ? MOST_AHEAD_MS / 2 : MOST_AHEAD_MS) * speed;
    const ahead = camera.estimate - slowest > allowed;
    camera.drive(!running || othersLoading || ahead, speed);
  }
}

/** Sends on the cameras that arrived late, at a time that the clock has left. */
export function catchUp(cameras: CameraPlayback[], target: number): void {
  pacesetters(cameras)
    .filter(({status, time}) => status === 'ready' && target - time > SECOND)
    .forEach(camera => camera.jump(target));
}

/** The time that all pictures have reached from `target`. There is none while one is loading. */
export function timeReached(
  cameras: CameraPlayback[],
  target: number,
): number | undefined {
  const active = pacesetters(cameras);
  const ended = cameras.filter(({status}) => status === 'ended');
  const reached = active.length
    ? Math.min(...active.map(({time}) => time))
    : Math.max(...ended.map(({time}) => time));
  return active.every(({status}) => status === 'ready')
    ? Math.max(target, reached)
    : undefined;
}

/** Where a player cannot run that fast, time advances by seeks instead. */
export const needsSeeks = (cameras: CameraPlayback[], speed: Speed): boolean =>
  speed > SUREST_RATE &&
  pacesetters(cameras).some(camera => !camera.canPlayFast);

/** Where the next of those seeks goes, once it is due. */
export function nextSeek(
  cameras: CameraPlayback[],
  from: number,
  elapsedMs: number,
  speed: Speed,
): number | undefined {
  const active = pacesetters(cameras);
  const ready = active.length && active.every(({status}) => status === 'ready');
  const end = Math.max(
    ...active.map(({index, time}) => index.recordedUntil(time)),
  );
  const stride = Math.min(elapsedMs, LONGEST_STEP_MS) * speed;
  return ready && elapsedMs >= STEP_MS
    ? Math.min(from + stride, end - 1)
    : undefined;
}
