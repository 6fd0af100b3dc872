import {createSelector} from '@reduxjs/toolkit';
import type {Camera} from '../core/model';
import {type GridSize, pageCount, pageOf} from '../core/paging';
import {selectOwner} from './account';
import {selectAllMedia} from './media';
import {selectDefaultGridSizeOf, selectHiddenOf} from './preferences';
import type {State} from './rootReducer';
import {serverData} from './serverData';
import {selectChosenGridSize, selectChosenPage, selectSite} from './view';

const NO_CAMERAS: Camera[] = [];

const selectCamerasQuery = createSelector(
  (state: State) => selectSite(state)?.id,
  siteId => (siteId ? serverData.endpoints.cameras.select(siteId) : undefined),
);

export const selectSiteCameras = (state: State): Camera[] =>
  selectCamerasQuery(state)?.(state).data?.items ?? NO_CAMERAS;

export const selectHiddenIds = createSelector(
  (state: State) => selectHiddenOf(state, selectOwner(state)),
  ids => new Set(ids),
);

export const selectVisibleCameras = createSelector(
  [selectSiteCameras, selectHiddenIds],
  (cameras, hidden) => cameras.filter(({id}) => !hidden.has(id)),
);

export const selectHiddenCount = (state: State): number =>
  selectSiteCameras(state).length - selectVisibleCameras(state).length;

export const selectDefaultGridSize = (state: State): GridSize =>
  selectDefaultGridSizeOf(state, selectOwner(state));

export const selectGrid = createSelector(
  [
    selectVisibleCameras,
    (state: State) =>
      selectChosenGridSize(state) ?? selectDefaultGridSize(state),
    selectChosenPage,
  ],
  (visible, size, chosenPage) => {
    const pages = pageCount(visible.length, size);
    const page = Math.min(chosenPage, pages);
    return {size, page, pages, cameras: pageOf(visible, size, page)};
  },
);

export const selectOwnMedia = createSelector(
  [selectAllMedia, (state: State) => selectOwner(state)],
  (items, owner) => items.filter(item => item.owner === owner),
);
