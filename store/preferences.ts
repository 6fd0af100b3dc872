import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {string} from 'yup';
import {tryParse, tryParseEach} from '../core/tryParse';
import {asGridSize, type GridSize} from '../core/paging';
import {ownerOf, signedIn} from './account';
import {persisted, readRecord} from './persisted';

interface PreferencesState {
  lastServerUrl: string;
  /** Each owner's default layout. */
  defaultGridSizes: Record<string, GridSize>;
  /** Version 1 had one default for the device. It goes to the first user who is signed in. */
  unownedGridSize: GridSize | null;
  /** Whether the grid shows only stills while the device is on a mobile link. */
  savesMobileData: boolean;
  /** Camera ids, by owner. */
  hidden: Record<string, string[]>;
}

const initialState: PreferencesState = {
  lastServerUrl: '',
  defaultGridSizes: {},
  unownedGridSize: null,
  savesMobileData: false,
  hidden: {},
};
const FIRST_GRID_SIZE: GridSize = 4;
const NONE: string[] = [];

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    serverUsed(state, {payload}: PayloadAction<string>) {
      state.lastServerUrl = payload;
    },
    defaultGridSizeChosen(
      state,
      {payload}: PayloadAction<{owner: string; size: GridSize}>,
    ) {
      state.defaultGridSizes[payload.owner] = payload.size;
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
  extraReducers: builder =>
    builder.addCase(signedIn, (state, {payload}) => {
      if (state.unownedGridSize) {
        state.defaultGridSizes[ownerOf(payload)] ??= state.unownedGridSize;
        state.unownedGridSize = null;
      }
    }),
  selectors: {
    selectLastServerUrl: state => state.lastServerUrl,
    selectDefaultGridSizeOf: (state, owner: string) =>
      state.defaultGridSizes[owner] ?? FIRST_GRID_SIZE,
    selectSavesMobileData: state => state.savesMobileData,
    selectHiddenOf: (state, owner: string) => state.hidden[owner] ?? NONE,
  },
});

export const preferencesReducer = persisted(
  slice,
  {
    lastServerUrl: stored => tryParse(string().strict(), stored),
    defaultGridSizes: readRecord(asGridSize),
    unownedGridSize: asGridSize,
    savesMobileData: stored => stored === true,
    hidden: readRecord(stored => tryParseEach(string().required(), stored)),
  },
  {
    migrations: {
      2: ({defaultGridSize, ...rest}) => ({
        unownedGridSize: defaultGridSize,
        ...rest,
      }),
    },
  },
);
export const {
  serverUsed,
  defaultGridSizeChosen,
  savesMobileDataChosen,
  hiddenChanged,
} = slice.actions;
export const {
  selectLastServerUrl,
  selectDefaultGridSizeOf,
  selectSavesMobileData,
  selectHiddenOf,
} = slice.selectors;
