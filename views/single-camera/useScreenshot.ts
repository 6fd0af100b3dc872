import {useSave} from '../../components/useSave';
import type {LiveFeed} from '../../components/video/useLiveFeed';
import type {Camera} from '../../core/model';

const NOT_LIVE = ['frozen', 'delayed', 'offline'];

/** The state and the action of a live camera's Screenshot button. */
export function useScreenshot(
  camera: Camera,
  {showsVideo, stream, still, status}: LiveFeed,
): {disabled: boolean; onPress(): void} {
  const save = useSave();
  const pictureAt = (): number | undefined =>
    showsVideo ? stream.pictureAt : still?.at;
  return {
    disabled: pictureAt() === undefined,
    onPress() {
      const at = pictureAt();
      if (at !== undefined) {
        save.still(camera, {
          at,
          capture: () => stream.capture(),
          dateInDoubt: showsVideo && !stream.dateTrusted,
          live: !NOT_LIVE.includes(status),
        });
      }
    },
  };
}
