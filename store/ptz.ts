import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {number, string} from 'yup';
import {DEFAULT_SPEED, MAX_SPEED, MIN_SPEED} from '../core/ptz/commands';
import {tryParse, tryParseEach} from '../core/tryParse';
import {persisted, readRecord} from './persisted';

interface PtzState {
  /** The chosen speeds, by owner and then by camera. */
  speeds: Record<string, Record<string, number>>;
  /** The cameras that are owed a stop, by owner. */
  owed: Record<string, string[]>;
  /** The cameras that are steered without snapshots, by owner. */
  videoOnly: Record<string, string[]>;
  /** The cameras that may still be moving. They are kept by server, to outlast a sign-out. */
  warnings: Record<string, string[]>;
  /** The steered cameras' names, by server, since a warning outlasts the camera list. */
  names: Record<string, Record<string, string>>;
}

type ByOwner<More> = PayloadAction<{owner: string; cameraId: string} & More>;
type ByServer<More> = PayloadAction<
  {serverUrl: string; cameraId: string} & More
>;

const initialState: PtzState = {
  speeds: {},
  owed: {},
  videoOnly: {},
  warnings: {},
  names: {},
};

/** Leaves the state alone if it already agrees, so that nothing renders or is written. */
function setListed(
  lists: Record<string, string[]>,
  key: string,
  cameraId: string,
  listed: boolean,
): void {
  const ids = lists[key] ?? [];
  if (ids.includes(cameraId) !== listed) {
    lists[key] = listed
      ? [...ids, cameraId]
      : ids.filter(id => id !== cameraId);
  }
}

const slice = createSlice({
  name: 'ptz',
  initialState,
  reducers: {
    speedChosen({speeds}, {payload}: ByOwner<{speed: number}>) {
      (speeds[payload.owner] ??= {})[payload.cameraId] = payload.speed;
    },
    stopOwed({owed}, {payload}: ByOwner<{owed: boolean}>) {
      setListed(owed, payload.owner, payload.cameraId, payload.owed);
    },
    snapshotsSwitched({videoOnly}, {payload}: ByOwner<{on: boolean}>) {
      setListed(videoOnly, payload.owner, payload.cameraId, !payload.on);
    },
    warningSet({warnings}, {payload}: ByServer<{shown: boolean}>) {
      setListed(warnings, payload.serverUrl, payload.cameraId, payload.shown);
    },
    panelOpened({names}, {payload}: ByServer<{name: string}>) {
      (names[payload.serverUrl] ??= {})[payload.cameraId] = payload.name;
    },
  },
  selectors: {
    selectSpeedOf: (state, owner: string, cameraId: string) =>
      state.speeds[owner]?.[cameraId] ?? DEFAULT_SPEED,
    selectOwedOf: (state, owner: string) => state.owed[owner] ?? [],
    selectSnapshotsOn: (state, owner: string, cameraId: string) =>
      !state.videoOnly[owner]?.includes(cameraId),
    selectWarnedIds: state => state.warnings,
    selectSteeredNames: state => state.names,
  },
});

const speedSchema = number().integer().min(MIN_SPEED).max(MAX_SPEED);
const readIdLists = readRecord(stored =>
  tryParseEach(string().required(), stored),
);

export const ptzReducer = persisted(slice, {
  speeds: readRecord(readRecord(stored => tryParse(speedSchema, stored))),
  owed: readIdLists,
  videoOnly: readIdLists,
  warnings: readIdLists,
  names: readRecord(readRecord(stored => tryParse(string(), stored))),
});
export const {
  speedChosen,
  stopOwed,
  snapshotsSwitched,
  warningSet,
  panelOpened,
} = slice.actions;
export const {
  selectSpeedOf,
  selectOwedOf,
  selectSnapshotsOn,
  selectWarnedIds,
  selectSteeredNames,
} = slice.selectors;
