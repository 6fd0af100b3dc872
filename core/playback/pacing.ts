import type {CameraPlayback} from './cameraPlayback';
import type {Speed} from './speeds';

/** A camera that is this far ahead of the slowest, in real time, waits for it. */
const MOST_AHEAD_MS = 200;

/** The cameras that the clock goes by. A late one counts only if all are late. */
export function pacesetters(cameras: CameraPlayback[]): CameraPlayback[] {
  const playable = cameras.filter(
    ({status}) => status === 'ready' || status === 'loading',
  );
  const onTime = playable.filter(camera => !camera.isLate);
  return onTime.length ? onTime : playable;
}

/** Pauses each player that is ahead of the slowest, or whose fellows are loading. */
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
