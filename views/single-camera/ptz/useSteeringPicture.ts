import {useEffect, useMemo} from 'react';
import {
  SteeringPicture,
  type VideoTime,
} from '../../../core/ptz/steeringPicture';
import {useServices} from '../../../helpers/services';
import {useVisibility} from '../../../helpers/visibility';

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
      fetch: request => snapshots.fetch({...request, cameraId, urgent: true}),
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
