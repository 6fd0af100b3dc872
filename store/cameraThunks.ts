import type {Site} from '../core/model';
import {selectOwner} from './account';
import {hiddenChanged} from './preferences';
import type {Thunk} from './rootReducer';
import {selectSiteCameras} from './selectors';
import {serverData} from './serverData';
import {siteChosen} from './view';

export const chooseSite =
  (site: Site): Thunk =>
  dispatch => {
    // Asked for before the grid is drawn, so that the two overlap.
    dispatch(serverData.util.prefetch('cameras', site.id, {force: true}));
    dispatch(siteChosen(site));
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
