import {useSaveFeedback} from '../../components/useSaveFeedback';
import type {LiveFeed} from '../../components/video/useLiveFeed';
import type {Camera} from '../../core/model';
import {useAppDispatch} from '../../store/hooks';
import {saveStill} from '../../store/mediaThunks';

/** The state and the action of a live camera's Screenshot button. */
export function useScreenshot(
  camera: Camera,
  feed: LiveFeed,
): {disabled: boolean; onPress(): void} {
  const dispatch = useAppDispatch();
  const announce = useSaveFeedback();
  const pictureAt = (): number | undefined =>
    feed.showsVideo ? feed.stream.pictureAt : feed.still?.at;
  return {
    disabled: pictureAt() === undefined,
    onPress() {
      const at = pictureAt();
      if (at !== undefined) {
        announce(dispatch(saveStill(camera, at, () => feed.stream.capture())));
      }
    },
  };
}
