import {wait} from '../core/clock';
import type {Camera, Site} from '../core/model';
import {pageAt, pageOf} from '../core/paging';
import {firstStillWidth} from '../core/stream/widths';
import {selectOwner} from './account';
import {hiddenChanged} from './preferences';
import type {Thunk} from './rootReducer';
import {selectGrid, selectSiteCameras, selectVisibleCameras} from './selectors';
import {serverData} from './serverData';
import {pageChosen, siteChosen} from './view';

export const prefetchStills =
  (
    cameras: Camera[],
    width: number,
    signal?: AbortSignal,
  ): Thunk<Promise<void>> =>
  async (_dispatch, _getState, {stills, foreground}) => {
    if (foreground.get()) {
      const ids = cameras.filter(({online}) => online).map(({id}) => id);
      await stills.prefetch(ids, width, signal);
    }
  };

/** Without a `page`, it is the one that shows. */
export const prefetchPage =
  (page?: number, signal?: AbortSignal): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const grid = selectGrid(getState());
    const visible = selectVisibleCameras(getState());
    const cameras = pageOf(visible, grid.size, page ?? grid.page);
    return dispatch(
      prefetchStills(cameras, firstStillWidth(grid.size), signal),
    );
  };

export const chooseSite =
  (site: Site): Thunk<Promise<void>> =>
  async (dispatch, _, {clock}) => {
    const cameras = dispatch(
      serverData.endpoints.cameras.initiate(site.id, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    // Lets the request leave before the screens change.
    await wait(clock, 0);
    dispatch(siteChosen(site));
    cameras.then(() => dispatch(prefetchPage()));
  };

export const showPage =
  (wanted: number): Thunk =>
  (dispatch, getState, {handover}) => {
    const {page, pages} = selectGrid(getState());
    if (wanted !== page && wanted >= 1 && wanted <= pages) {
      handover.begin();
      dispatch(pageChosen(wanted));
      dispatch(prefetchPage());
    }
  };

/** Moves the grid, while another screen covers it, to the page of a visible camera. */
export const followCamera =
  (cameraId: string): Thunk =>
  (dispatch, getState) => {
    const index = selectVisibleCameras(getState()).findIndex(
      ({id}) => id === cameraId,
    );
    if (index >= 0) {
      dispatch(pageChosen(pageAt(index, selectGrid(getState()).size)));
    }
  };

export const setHidden =
  (cameraIds: string[], hidden: boolean): Thunk =>
  (dispatch, getState) => {
    dispatch(
      hiddenChanged({owner: selectOwner(getState()), cameraIds, hidden}),
    );
  };

/** Only this site's: what is hidden at other sites stays hidden. */
export const showAllCameras = (): Thunk => (dispatch, getState) =>
  dispatch(
    setHidden(
      selectSiteCameras(getState()).map(({id}) => id),
      false,
    ),
  );
