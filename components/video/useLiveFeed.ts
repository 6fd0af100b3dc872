import {useEffect, useMemo} from 'react';
import type {Camera} from '../../core/model';
import type {Still} from '../../core/player';
import {LiveStream, type LiveView} from '../../core/stream/liveStream';
import {useOnline, useServices, useValue} from '../../helpers/services';
import {useLatest} from '../../helpers/useLatest';
import {useVisibility} from '../../helpers/visibility';

export interface LiveFeed extends Omit<LiveView, 'status'> {
  /** `offline`: the camera or the phone is. */
  status: LiveView['status'] | 'offline';
  still: Still | undefined;
  stream: LiveStream;
}

interface Wants {
  /** The least width of rendition to play. */
  minWidth: number;
  stillWidth: number;
  nearEdge?: boolean;
}

/** Streams a camera for as long as the screen shows and the camera is online. */
export function useLiveFeed(
  camera: Camera,
  {minWidth, stillWidth, nearEdge = false}: Wants,
): LiveFeed {
  const services = useServices();
  const visibility = useVisibility();
  const online = useOnline();
  // A signed address can change at each reload of the list; that is no reason to restart.
  const latest = useLatest({camera, stillWidth});
  const {id} = camera;

  const stream = useMemo(() => {
    const {clock, restarts, handover, session, streams, stills} = services;
    return new LiveStream({
      clock,
      restarts,
      handover,
      nearEdge,
      serverNow: session.serverNow,
      onNewToken: session.credentials.subscribe,
      open: signal => streams.live(latest.current.camera, minWidth, signal),
      renewStill: signal => stills.renew(id, latest.current.stillWidth, signal),
    });
  }, [id, minWidth, nearEdge, services, latest]);

  // Outside React, so that a screen that is covered draws nothing until its stream says so.
  useEffect(() => {
    if (!camera.online) {
      return undefined;
    }
    const follow = (): void =>
      visibility.get() ? stream.start() : stream.stop();
    const cancels = [
      visibility.subscribe(follow),
      services.online.subscribe(() => services.online.get() && stream.retry()),
      () => stream.stop(),
    ];
    follow();
    return () => cancels.forEach(cancel => cancel());
  }, [stream, camera.online, visibility, services]);

  const view = useValue(stream.view);
  const kept = useValue(useMemo(() => services.stills.of(id), [services, id]));
  // A frozen camera's snapshot is of its last picture, not of when it was asked for.
  const still = kept && {
    ...kept,
    at: Math.min(kept.at, view.frozenSince ?? Infinity),
  };
  return {
    ...view,
    status: online && camera.online ? view.status : 'offline',
    still,
    stream,
  };
}
