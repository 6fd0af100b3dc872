import {useEffect, useState} from 'react';
import type {Neighbours} from '../../core/cameraOrder';
import {BRIDGE_STILL_WIDTH} from '../../core/stream/widths';
import {useLatest} from '../../helpers/useLatest';
import {useIsVisible} from '../../helpers/visibility';
import {prefetchStills} from '../../store/cameraThunks';
import {useAppDispatch} from '../../store/hooks';

/** Fetches one still of each neighbour, so that a swipe lands on a picture. */
export function useNeighbourStills(
  cameraId: string,
  neighbours: Neighbours,
  connecting: boolean,
): void {
  const dispatch = useAppDispatch();
  const visible = useIsVisible();
  const latest = useLatest(neighbours);
  // Most visits have no swipe, so the camera that was opened gets the link to itself until it plays.
  const [openingId, setOpeningId] = useState<string | undefined>(cameraId);
  if (openingId !== undefined && (!connecting || cameraId !== openingId)) {
    setOpeningId(undefined);
  }

  useEffect(() => {
    if (!visible || openingId !== undefined) {
      return undefined;
    }
    const request = new AbortController();
    const {next, previous} = latest.current;
    const cameras = [next, previous].filter(camera => camera !== undefined);
    dispatch(prefetchStills(cameras, BRIDGE_STILL_WIDTH, request.signal));
    return () => request.abort();
  }, [cameraId, openingId, visible, latest, dispatch]);
}
