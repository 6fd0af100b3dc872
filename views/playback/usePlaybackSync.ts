import {type RefObject, useEffect, useMemo} from 'react';
import type {Listing, Span} from '../../core/model';
import {PlaybackSync} from '../../core/playback/playbackSync';
import {CameraPlayback} from '../../core/playback/cameraPlayback';
import type {Speed} from '../../core/playback/speeds';
import {BRIDGE_STILL_WIDTH} from '../../core/stream/widths';
import {useServices} from '../../helpers/services';
import {useLatest} from '../../helpers/useLatest';
import {useIsVisible} from '../../helpers/visibility';

export interface Bookmark {
  time: number;
  speed: Speed;
}

interface Plan {
  cameraIds: string[];
  recordings: Listing<Span>[];
  range: Span;
  bookmark: RefObject<Bookmark>;
  /** The least width of rendition for a lane, asked each time it opens one. */
  minWidthOf(lane: number): number;
}

/** Plays the recordings for as long as the screen shows. A new `range` object starts anew. */
export function usePlaybackSync(plan: Plan): PlaybackSync {
  const {clock, session, streams, snapshots} = useServices();
  const visible = useIsVisible();
  const latest = useLatest(plan);
  const {recordings, range, bookmark} = plan;

  const playback = useMemo(() => {
    const idOf = (lane: number): string => latest.current.cameraIds[lane] ?? '';
    const lanes = recordings.map(
      ({items: spans}, lane) =>
        new CameraPlayback({
          clock,
          spans,
          open: (reel, signal) =>
            streams.recorded(
              idOf(lane),
              reel,
              latest.current.minWidthOf(lane),
              signal,
            ),
          stillAt: (time, signal) =>
            snapshots
              .still({
                cameraId: idOf(lane),
                at: time,
                width: BRIDGE_STILL_WIDTH,
                signal,
              })
              .catch(() => null),
        }),
    );
    return new PlaybackSync(
      clock,
      lanes,
      range,
      bookmark.current.time,
      bookmark.current.speed,
    );
  }, [recordings, range, bookmark, clock, streams, snapshots, latest]);

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    // A new search brings a new bookmark, which this playback must leave alone.
    const mark = bookmark.current;
    const cancels = [
      playback.time.subscribe(() => (mark.time = playback.time.get())),
      playback.state.subscribe(() => (mark.speed = playback.state.get().speed)),
      session.credentials.subscribe(() => playback.reload()),
      () => playback.detach(),
    ];
    playback.attach();
    return () => cancels.forEach(cancel => cancel());
  }, [playback, visible, session, bookmark]);

  return playback;
}
