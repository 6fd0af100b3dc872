import {useEffect, useMemo, useState} from 'react';
import {type Neighbours, neighboursOf} from '../../core/cameraOrder';
import type {Camera} from '../../core/model';
import {useServices} from '../../helpers/services';
import {followCamera} from '../../store/cameraThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectHiddenIds,
  selectSiteCameras,
  selectVisibleCameras,
} from '../../store/selectors';

export interface CameraRow extends Neighbours {
  /** The camera's place among the `count` visible ones, from 1. It is 0 for a hidden camera. */
  position: number;
  count: number;
  /** Moves to the next (1) or the previous (-1) camera, if there is one. */
  step(by: number): void;
}

/** The camera that shows, which is at first the one that was opened, and the way to its neighbours. */
export function useCameraRow(
  openedId: string,
): [Camera | undefined, CameraRow] {
  const dispatch = useAppDispatch();
  const {handover} = useServices();
  const all = useAppSelector(selectSiteCameras);
  const visible = useAppSelector(selectVisibleCameras);
  const hidden = useAppSelector(selectHiddenIds);
  const [cameraId, setCameraId] = useState(openedId);
  const neighbours = useMemo(
    () => neighboursOf(cameraId, all, hidden),
    [cameraId, all, hidden],
  );

  // The grid behind draws its new page only after the picture is up, even if Back comes first.
  useEffect(() => {
    handover.afterwards(() => dispatch(followCamera(cameraId)));
  }, [cameraId, handover, dispatch]);

  const step = (by: number): void => {
    const target = by > 0 ? neighbours.next : neighbours.previous;
    if (target) {
      handover.begin();
      setCameraId(target.id);
    }
  };
  const isShown = ({id}: Camera): boolean => id === cameraId;
  return [
    all.find(isShown),
    {
      ...neighbours,
      position: visible.findIndex(isShown) + 1,
      count: visible.length,
      step,
    },
  ];
}
