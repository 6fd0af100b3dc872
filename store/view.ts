import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {number, object, string} from 'yup';
import {tryParse} from '../core/tryParse';
import type {Site} from '../core/model';
import {asGridSize, type GridSize} from '../core/paging';
import {isKnownZone} from '../core/zonedTime';
import {signedOut} from './account';
import {persisted} from './persisted';
import {serverData} from './serverData';

interface PlaybackRequest {
  cameraId: string;
  /** Where to begin. Without it, playback begins just before now. */
  at?: number;
}

interface ViewState {
  /** The whole site is kept, so that its name and zone are known offline. */
  site: Site | null;
  /** It is null, and the default applies, until the user picks a layout. */
  gridSize: GridSize | null;
  page: number;
  /** A camera that Single camera has handed to the Playback tab. */
  playbackRequest: PlaybackRequest | null;
}

const initialState: ViewState = {
  site: null,
  gridSize: null,
  page: 1,
  playbackRequest: null,
};

function moveTo(state: ViewState, site: Site | null): void {
  if (site?.id !== state.site?.id) {
    state.page = 1;
    state.playbackRequest = null;
  }
  state.site = site;
}

const slice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    siteChosen: (state, {payload}: PayloadAction<Site>) =>
      moveTo(state, payload),
    gridSizeChosen(state, {payload}: PayloadAction<GridSize>) {
      state.gridSize = payload;
    },
    pageChosen(state, {payload}: PayloadAction<number>) {
      state.page = payload;
    },
    playbackRequested(state, {payload}: PayloadAction<PlaybackRequest>) {
      state.playbackRequest = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(
        serverData.endpoints.sites.matchFulfilled,
        (state, {payload: {items, skipped}}) => {
          const only =
            items.length === 1 && !skipped && !state.site
              ? items[0]
              : undefined;
          moveTo(
            state,
            items.find(({id}) => id === state.site?.id) ?? only ?? null,
          );
        },
      ),
  selectors: {
    selectSite: state => state.site,
    selectZone: state => state.site?.timeZone,
    selectChosenGridSize: state => state.gridSize,
    selectChosenPage: state => state.page,
    selectPlaybackRequest: state => state.playbackRequest,
  },
});

const storedSite = object({
  id: string().required(),
  name: string().default(''),
  cameraCount: number(),
  onlineCount: number(),
  timeZone: string().transform(zone => (isKnownZone(zone) ? zone : undefined)),
  unknownZone: string(),
});

export const viewReducer = persisted(
  slice,
  {
    site: stored => tryParse(storedSite, stored),
    gridSize: asGridSize,
    page: stored => tryParse(number().integer().min(1), stored),
  },
  {isReplacedBy: signedOut.match},
);
export const {siteChosen, gridSizeChosen, pageChosen, playbackRequested} =
  slice.actions;
export const {
  selectSite,
  selectZone,
  selectChosenGridSize,
  selectChosenPage,
  selectPlaybackRequest,
} = slice.selectors;
