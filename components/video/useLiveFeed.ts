import {useEffect, useMemo, useState} from 'react';
import type {Camera} from '../../core/model';
import {Observable} from '../../core/observable';
import type {Still} from '../../core/player';
import {
  IDLE_VIEW,
  LiveStream,
  type LiveView,
} from '../../core/stream/liveStream';
import {useOnline, useServices, useValue} from '../../helpers/services';
import {useLatest} from '../../helpers/useLatest';
import {useIsVisible} from '../../helpers/visibility';

export interface LiveFeed extends Omit<LiveView, 'status'> {
  /** `offline`: the camera or the phone is. */
  status: LiveView['status'] | 'offline';
  still: Still | undefined;
  stream: LiveStream | undefined;
}

interface Wants {
  /** The least width of rendition to play. */
  minWidth: number;
  stillWidth: number;
  nearEdge?: boolean;
}

const idle = new Observable(IDLE_VIEW);

/** Streams a camera for as long as the screen shows and the camera is online. */
export function useLiveFeed(
  camera: Camera,
  {minWidth, stillWidth, nearEdge = false}: Wants,
): LiveFeed {
  const {
    clock,
    session,
    streams,
    stills,
    restarts,
    online: network,
  } = useServices();
  const wanted = useIsVisible() && camera.online;
  const online = useOnline();
  const [stream, setStream] = useState<LiveStream>();
  // A signed address can change at each reload of the list; that is no reason to restart.
  const latest = useLatest({camera, stillWidth});
  const {id} = camera;

  useEffect(() => {
    if (!wanted) {
      return undefined;
    }
    const opened = new LiveStream({
      clock,
      restarts,
      nearEdge,
      serverNow: session.serverNow,
      onNewToken: session.credentials.subscribe,
      open: signal => streams.live(latest.current.camera, minWidth, signal),
      renewStill: signal => stills.renew(id, latest.current.stillWidth, signal),
    });
    const unsubscribe = network.subscribe(
      () => network.get() && opened.retry(),
    );
    setStream(opened);
    return () => {
      unsubscribe();
      opened.close();
      setStream(undefined);
    };
  }, [
    wanted,
    id,
    minWidth,
    nearEdge,
    clock,
    restarts,
    session,
    streams,
    stills,
    network,
    latest,
  ]);

  const view = useValue(wanted && stream ? stream.view : idle);
  const kept = useValue(useMemo(() => stills.of(id), [stills, id]));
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
