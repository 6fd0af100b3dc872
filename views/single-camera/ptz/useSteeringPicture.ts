import {useEffect, useMemo} from 'react';
import {SECOND} from '../../../core/clock';
import {
  SteeringPicture,
  type VideoTime,
} from '../../../core/ptz/steeringPicture';
import {useServices} from '../../../helpers/services';
import {useVisibility} from '../../../helpers/visibility';

/** One request is open at a time, so a lost one must not hold up the next for long. */
const TIMEOUT_MS = 2 * SECOND;

interface Conditions {
  panelOpen: boolean;
  /** Whether snapshots may be fetched at all. */
  allowed: boolean;
}

/** Fetches snapshots to steer by, while the screen shows. */
export function useSteeringPicture(
  cameraId: string,
  video: VideoTime,
  {panelOpen, allowed}: Conditions,
): SteeringPicture {
  const services = useServices();
  const visibility = useVisibility();

  const picture = useMemo(() => {
    const {clock, session, snapshots, ptz, steeringSnapshot} = services;
    const created = new SteeringPicture({
      clock,
      video,
      serverNow: session.serverNow,
      motion: ptz.controller(cameraId).motion,
      fetch: (width, signal) =>
        snapshots.fetch({
          cameraId,
          width,
          signal,
          urgent: true,
          timeoutMs: TIMEOUT_MS,
        }),
    });
    const {snapshot} = created;
    snapshot.subscribe(() => steeringSnapshot.set(snapshot.get()));
    return created;
  }, [cameraId, video, services]);

  useEffect(() => {
    const follow = (): void => {
      if (!allowed || !visibility.get()) {
        picture.stop();
      } else if (panelOpen) {
        picture.openPanel();
      } else {
        picture.closePanel();
      }
    };
    follow();
    return visibility.subscribe(follow);
  }, [picture, panelOpen, allowed, visibility]);
  useEffect(() => () => picture.stop(), [picture]);

  return picture;
}
