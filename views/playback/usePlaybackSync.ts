import {useEffect, useLayoutEffect, useState} from 'react';
import {CameraPlayback} from '../../core/playback/cameraPlayback';
import {
  type PlaybackCamera,
  PlaybackSync,
} from '../../core/playback/playbackSync';
import {BRIDGE_STILL_WIDTH} from '../../core/stream/widths';
import {useServices} from '../../helpers/services';
import {useLatest} from '../../helpers/useLatest';
import {useIsVisible} from '../../helpers/visibility';

interface Options {
  cameras: PlaybackCamera[];
  /** It is read once. A later search is a seek. */
  startAt: number;
  /** Something lies over the pictures, so their players are released. */
  covered: boolean;
  /** Called when playback needs a camera's list at a time that it does not cover. */
  loadList(cameraId: string, time: number): void;
}

/** One playback for the life of the component, with players only while the screen shows. */
export function usePlaybackSync({
  cameras,
  startAt,
  covered,
  loadList,
}: Options): PlaybackSync {
  const {clock, session, players, streams, snapshots} = useServices();
  const visible = useIsVisible() && !covered;
  const latestLoadList = useLatest(loadList);

  const [playback] = useState(() => {
    const serverNow = (): number => session.serverNow();
    const createCamera = (cameraId: string): CameraPlayback =>
      new CameraPlayback(cameraId, {
        services: players,
        serverNow,
        loadList: time => latestLoadList.current(cameraId, time),
        source: window => streams.recording(cameraId, window),
        prefetch: (window, minWidth) =>
          streams.prefetch(cameraId, window, minWidth),
        cancelPrefetch: () => streams.cancelPrefetch(cameraId),
        stillAt: (at, signal) =>
          snapshots
            .still({cameraId, at, width: BRIDGE_STILL_WIDTH, signal})
            .catch(() => null),
      });
    return new PlaybackSync({clock, serverNow, createCamera}, startAt);
  });

  useLayoutEffect(() => playback.setCameras(cameras), [playback, cameras]);

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    playback.attach();
    return () => playback.detach();
  }, [playback, visible]);

  return playback;
}
