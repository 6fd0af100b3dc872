import {useCallback} from 'react';
import type {SavedMedia} from '../../core/media/savedMedia';
import {toProblem} from '../../core/problem';
import {useProblemText} from '../../helpers/problemText';
import {useAppDispatch} from '../../store/hooks';
import {shareMedia} from '../../store/mediaThunks';
import {useToast} from '../Toast';

/** Hands files to one share sheet, or says why it cannot. */
export function useShare(): (items: SavedMedia[]) => void {
  const dispatch = useAppDispatch();
  const explain = useProblemText();
  const toast = useToast();
  return useCallback(
    items =>
      dispatch(shareMedia(items)).catch(error =>
        toast({text: explain(toProblem(error))}),
      ),
    [dispatch, explain, toast],
  );
}
