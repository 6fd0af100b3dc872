import {type RefObject, useEffect, useMemo} from 'react';
import type {Listing, Span} from '../../core/model';
import {Conductor} from '../../core/playback/conductor';
import {Lane} from '../../core/playback/lane';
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
export function useConductor(plan: Plan): Conductor {
  const {clock, session, streams, stills} = useServices();
  const visible = useIsVisible();
  const latest = useLatest(plan);
  const {recordings, range, bookmark} = plan;

  const conductor = useMemo(() => {
    const idOf = (lane: number): string => latest.current.cameraIds[lane] ?? '';
    const lanes = recordings.map(
      ({items: spans}, lane) =>
        new Lane({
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
            stills.at(idOf(lane), time, BRIDGE_STILL_WIDTH, signal),
        }),
    );
    return new Conductor(
      clock,
      lanes,
      range,
      bookmark.current.time,
      bookmark.current.speed,
    );
  }, [recordings, range, bookmark, clock, streams, stills, latest]);

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    // A new search brings a new bookmark, which this conductor must leave alone.
    const mark = bookmark.current;
    const cancels = [
      conductor.time.subscribe(() => (mark.time = conductor.time.get())),
      conductor.state.subscribe(
        () => (mark.speed = conductor.state.get().speed),
      ),
      session.credentials.subscribe(() => conductor.reload()),
      () => conductor.detach(),
    ];
    conductor.attach();
    return () => cancels.forEach(cancel => cancel());
  }, [conductor, visible, session, bookmark]);

  return conductor;
}
