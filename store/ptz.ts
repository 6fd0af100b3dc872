import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {number, string} from 'yup';
import {tryParse, tryParseEach} from '../core/tryParse';
import {DEFAULT_SPEED, MAX_SPEED, MIN_SPEED} from '../core/ptz/commands';
import {persisted, readRecord} from './persisted';

interface PtzState {
  /** By owner, then by camera. */
  speeds: Record<string, Record<string, number>>;
  /** The cameras that are owed a stop, by owner. */
  owed: Record<string, string[]>;
}

type About<More> = PayloadAction<{owner: string; cameraId: string} & More>;

const initialState: PtzState = {speeds: {}, owed: {}};

const slice = createSlice({
  name: 'ptz',
  initialState,
  reducers: {
    speedChosen(
      state,
      {payload: {owner, cameraId, speed}}: About<{speed: number}>,
    ) {
      state.speeds[owner] = {...state.speeds[owner], [cameraId]: speed};
    },
    stopOwed(
      state,
      {payload: {owner, cameraId, owed}}: About<{owed: boolean}>,
    ) {
      const others = (state.owed[owner] ?? []).filter(id => id !== cameraId);
      state.owed[owner] = owed ? [...others, cameraId] : others;
    },
  },
  selectors: {
    selectSpeedOf: (state, owner: string, cameraId: string) =>
      state.speeds[owner]?.[cameraId] ?? DEFAULT_SPEED,
    selectOwedOf: (state, owner: string) => state.owed[owner] ?? [],
  },
});

const speedSchema = number().integer().min(MIN_SPEED).max(MAX_SPEED);

export const ptzReducer = persisted(slice, {
  speeds: readRecord(readRecord(stored => tryParse(speedSchema, stored))),
  owed: readRecord(stored => tryParseEach(string().required(), stored)),
});
export const {speedChosen, stopOwed} = slice.actions;
export const {selectSpeedOf, selectOwedOf} = slice.selectors;
