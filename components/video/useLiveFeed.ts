import {useEffect, useMemo} from 'react';
import type {Camera} from '../../core/model';
import type {Still} from '../../core/player';
import {LiveStream} from '../../core/stream/liveStream';
import type {LiveView} from '../../core/stream/liveView';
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
  /** Shows dated stills that renew, and plays no video. */
  stillsOnly?: boolean;
}

/** Streams a camera for as long as the screen shows and the camera is online. */
export function useLiveFeed(
  camera: Camera,
  {minWidth, stillWidth, nearEdge = false, stillsOnly = false}: Wants,
): LiveFeed {
  const services = useServices();
  const visibility = useVisibility();
  const online = useOnline();
  // A signed address can change at each reload of the list; that is no reason to restart.
  const latest = useLatest({camera, minWidth, stillWidth});
  const {id} = camera;

  const stream = useMemo(() => {
    const {players, session, streams, stills} = services;
    return new LiveStream(players, {
      nearEdge,
      stillsOnly,
      serverNow: session.serverNow,
      source: () => streams.live(latest.current.camera),
      minWidth: () => latest.current.minWidth,
      fetchStill: signal => stills.fetch(id, latest.current.stillWidth, signal),
      keepAsStill: shot => stills.keepShot(id, shot),
    });
  }, [id, nearEdge, stillsOnly, services, latest]);

  useEffect(() => stream.reconsider(), [stream, minWidth]);

  // Outside React, so that a screen that is covered draws nothing until its stream says so.
  useEffect(() => {
    if (!camera.online) {
      return undefined;
    }
    const follow = (): unknown =>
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
    at: Math.min(kept.at, view.stoppedAt ?? Infinity),
  };
  return {
    ...view,
    status: online && camera.online ? view.status : 'offline',
    still,
    stream,
  };
}
