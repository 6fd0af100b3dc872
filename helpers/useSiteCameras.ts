import {skipToken} from '@reduxjs/toolkit/query';
import {SECOND} from '../core/clock';
import {useAppSelector} from '../store/hooks';
import {problemOf, serverData} from '../store/serverData';
import {selectSite} from '../store/view';
import {useRetry} from './useRetry';
import {useIsVisible} from './visibility';

const RELOAD_MS = 30 * SECOND;

/** The state of the current site's camera list, kept fresh while the screen shows. */
export function useSiteCameras() {
  const siteId = useAppSelector(state => selectSite(state)?.id);
  const visible = useIsVisible();
  const {loaded, skipped, error, refetch} = serverData.useCamerasQuery(
    siteId ?? skipToken,
    {
      pollingInterval: visible ? RELOAD_MS : 0,
      // Narrowed, so that a reload that changes nothing renders nothing.
      selectFromResult: result => ({
        loaded: result.currentData !== undefined,
        skipped: result.currentData?.skipped ?? 0,
        error: result.error,
      }),
    },
  );
  useRetry(error, refetch);
  return {loaded, skipped, problem: problemOf(error), retry: refetch};
}
