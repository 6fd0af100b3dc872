import {useCallback} from 'react';
import type {ViewProps} from 'react-native';
import {scheduleTurn} from '../../core/pageCycle';
import {useServices} from '../../helpers/services';
import {useTouches, useWhileUntouched} from '../../helpers/touches';
import {useIsVisible} from '../../helpers/visibility';
import {prefetchPage, showPage} from '../../store/cameraThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectGrid} from '../../store/selectors';

/** While `enabled`, turns the pages in a loop. It waits while the view with the returned handlers is touched. */
export function usePageCycle(enabled: boolean): ViewProps {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const {page, pages} = useAppSelector(selectGrid);
  const visible = useIsVisible();
  const touches = useTouches();
  const next = (page % pages) + 1;
  const startWait = useCallback(
    () =>
      scheduleTurn(clock, {
        prefetchNext: signal => dispatch(prefetchPage(next, signal)),
        turn: () => dispatch(showPage(next)),
      }),
    [clock, dispatch, next],
  );
  useWhileUntouched(touches, enabled && visible ? startWait : undefined);
  return touches.handlers;
}
