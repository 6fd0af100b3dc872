import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {number} from 'yup';
import {tryParse} from '../core/tryParse';
import type {UsageDays} from '../core/usage';
import {mergeRecords, persisted, readRecord} from './persisted';

const initialState: {days: UsageDays} = {days: {}};

const slice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    bytesUsed(
      {days},
      {payload: {day, bytes}}: PayloadAction<{day: string; bytes: number}>,
    ) {
      days[day] = (days[day] ?? 0) + bytes;
    },
    usageReset(state) {
      state.days = {};
    },
  },
  selectors: {selectUsageDays: state => state.days},
});

export const usageReducer = persisted(
  slice,
  {
    days: readRecord(stored => tryParse(number().min(0), stored)),
  },
  {
    mergers: {
      days: (older, newer) => mergeRecords(older, newer, (a, b) => a + b),
    },
  },
);
export const {bytesUsed, usageReset} = slice.actions;
export const {selectUsageDays} = slice.selectors;
