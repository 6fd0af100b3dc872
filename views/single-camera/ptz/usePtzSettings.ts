import {useState} from 'react';
import {selectOwner} from '../../../store/account';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectSnapshotsOn,
  selectSpeedOf,
  snapshotsSwitched,
  speedChosen,
} from '../../../store/ptz';

export interface PtzSettings {
  speed: number;
  snapshots: boolean;
  fineSteps: boolean;
  setSpeed(speed: number): void;
  setSnapshots(on: boolean): void;
  setFineSteps(on: boolean): void;
}

/** The user's choices for one camera. Fine steps is not stored, as the pad would later seem broken. */
export function usePtzSettings(cameraId: string): PtzSettings {
  const dispatch = useAppDispatch();
  const owner = useAppSelector(selectOwner);
  const [fineSteps, setFineSteps] = useState(false);
  return {
    speed: useAppSelector(state => selectSpeedOf(state, owner, cameraId)),
    snapshots: useAppSelector(state =>
      selectSnapshotsOn(state, owner, cameraId),
    ),
    fineSteps,
    setSpeed: speed => dispatch(speedChosen({owner, cameraId, speed})),
    setSnapshots: on => dispatch(snapshotsSwitched({owner, cameraId, on})),
    setFineSteps,
  };
}
