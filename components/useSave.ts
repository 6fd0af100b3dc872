import {useMemo} from 'react';
import type {Camera, Span} from '../core/model';
import type {Shot} from '../core/player';
import {useAppDispatch} from '../store/hooks';
import {saveClip, saveStill} from '../store/mediaThunks';
import {useSaveFeedback} from './useSaveFeedback';

interface Save {
  still(
    camera: Camera,
    picture: {at: number; capture(): Promise<Shot | null>},
  ): void;
  clips(cameras: Camera[], range: Span): void;
}

/** Saves evidence, and tells the outcome on whichever screen is then in front. */
export function useSave(): Save {
  const dispatch = useAppDispatch();
  const announce = useSaveFeedback();
  return useMemo(
    () => ({
      still: (camera, {at, capture}) =>
        announce(dispatch(saveStill(camera, at, capture))),
      clips: (cameras, range) =>
        cameras.forEach(camera =>
          announce(
            dispatch(
              saveClip(camera, {...range, footageMs: range.end - range.start}),
            ),
          ),
        ),
    }),
    [announce, dispatch],
  );
}
