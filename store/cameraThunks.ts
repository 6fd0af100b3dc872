import type {Site} from '../core/model';
import type {GridSize} from '../core/paging';
import {selectOwner} from './account';
import {hiddenChanged} from './preferences';
import type {Thunk} from './rootReducer';
import {selectGrid, selectSiteCameras} from './selectors';
import {serverData} from './serverData';
import {siteChosen} from './view';

/** A still only bridges the wait for video, so it need be no wider than a phone. */
const stillWidthFor = (size: GridSize): number => (size > 4 ? 320 : 426);

/** Asks for the cameras, and then their stills, without waiting for the grid to be drawn. */
export const chooseSite =
  (site: Site): Thunk<Promise<void>> =>
  async (dispatch, getState, {stills, foreground}) => {
    const cameras = dispatch(
      serverData.endpoints.cameras.initiate(site.id, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    dispatch(siteChosen(site));
    await cameras;
    const grid = selectGrid(getState());
    for (const {id, online, siteId} of grid.cameras) {
      if (online && siteId === site.id && foreground.get()) {
        stills.prefetch(id, stillWidthFor(grid.size));
      }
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
