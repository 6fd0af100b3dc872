import {createSelector} from '@reduxjs/toolkit';
import {selectAccount} from './account';
import {selectSteeredNames, selectWarnedIds} from './ptz';
import {selectSiteCameras} from './selectors';

export interface StopWarning {
  serverUrl: string;
  cameraId: string;
  name: string;
  /** Whether the signed-in user can send this camera a stop. */
  stoppable: boolean;
}

const NONE: StopWarning[] = [];

/** The cameras that may still be moving, whoever is signed in. */
export const selectStopWarnings = createSelector(
  [selectWarnedIds, selectSteeredNames, selectAccount, selectSiteCameras],
  (warned, names, account, cameras): StopWarning[] => {
    const warnings = Object.entries(warned).flatMap(([serverUrl, ids]) =>
      ids.map(cameraId => ({
        serverUrl,
        cameraId,
        name:
          names[serverUrl]?.[cameraId] ??
          cameras.find(({id}) => id === cameraId)?.name ??
          cameraId,
        stoppable: account?.serverUrl === serverUrl && account.user.canPtz,
      })),
    );
    // Every screen reads this, and must not render for each new camera list.
    return warnings.length > 0 ? warnings : NONE;
  },
);
