import {wait} from '../core/clock';
import type {Site} from '../core/model';
import {firstStillWidth} from '../core/stream/widths';
import {selectOwner} from './account';
import {hiddenChanged} from './preferences';
import type {Thunk} from './rootReducer';
import {selectGrid, selectSiteCameras} from './selectors';
import {serverData} from './serverData';
import {pageChosen, siteChosen} from './view';

const prefetchStills =
  (): Thunk =>
  (_, getState, {stills, foreground}) => {
    const {cameras, size} = selectGrid(getState());
    if (foreground.get()) {
      const ids = cameras.filter(({online}) => online).map(({id}) => id);
      stills.prefetch(ids, firstStillWidth(size));
    }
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
    cameras.then(() => dispatch(prefetchStills()));
  };

export const turnPage =
  (by: number): Thunk =>
  (dispatch, getState, {handover}) => {
    const {page, pages} = selectGrid(getState());
    if (page + by >= 1 && page + by <= pages) {
      handover.begin();
      dispatch(pageChosen(page + by));
      dispatch(prefetchStills());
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
