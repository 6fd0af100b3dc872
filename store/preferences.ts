import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {string} from 'yup';
import {tryParse, tryParseEach} from '../core/tryParse';
import {asGridSize, type GridSize} from '../core/paging';
import {persisted, readRecord} from './persisted';

interface PreferencesState {
  lastServerUrl: string;
  defaultGridSize: GridSize;
  /** Whether the grid shows only stills while the device is on a mobile link. */
  savesMobileData: boolean;
  /** Camera ids, by owner. */
  hidden: Record<string, string[]>;
}

const initialState: PreferencesState = {
  lastServerUrl: '',
  defaultGridSize: 4,
  savesMobileData: false,
  hidden: {},
};
const NONE: string[] = [];

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    serverUsed(state, {payload}: PayloadAction<string>) {
      state.lastServerUrl = payload;
    },
    defaultGridSizeChosen(state, {payload}: PayloadAction<GridSize>) {
      state.defaultGridSize = payload;
    },
    savesMobileDataChosen(state, {payload}: PayloadAction<boolean>) {
      state.savesMobileData = payload;
    },
    hiddenChanged(
      state,
      {
        payload,
      }: PayloadAction<{owner: string; cameraIds: string[]; hidden: boolean}>,
    ) {
      const changed = new Set(payload.cameraIds);
      const others = (state.hidden[payload.owner] ?? []).filter(
        id => !changed.has(id),
      );
      state.hidden[payload.owner] = payload.hidden
        ? [...others, ...changed]
        : others;
    },
  },
  selectors: {
    selectLastServerUrl: state => state.lastServerUrl,
    selectDefaultGridSize: state => state.defaultGridSize,
    selectSavesMobileData: state => state.savesMobileData,
    selectHiddenOf: (state, owner: string) => state.hidden[owner] ?? NONE,
  },
});

export const preferencesReducer = persisted(slice, {
  lastServerUrl: stored => tryParse(string().strict(), stored),
  defaultGridSize: asGridSize,
  savesMobileData: stored => stored === true,
  hidden: readRecord(stored => tryParseEach(string().required(), stored)),
});
export const {
  serverUsed,
  defaultGridSizeChosen,
  savesMobileDataChosen,
  hiddenChanged,
} = slice.actions;
export const {
  selectLastServerUrl,
  selectDefaultGridSize,
  selectSavesMobileData,
  selectHiddenOf,
} = slice.selectors;
