import {useSave} from '../../components/useSave';
import type {LiveFeed} from '../../components/video/useLiveFeed';
import {jpegOfUri} from '../../core/media/jpeg';
import type {Camera} from '../../core/model';
import {useServices} from '../../helpers/services';

const NOT_LIVE = ['frozen', 'delayed', 'offline'];

/** The state and the action of a live camera's Screenshot button. */
export function useScreenshot(
  camera: Camera,
  {showsVideo, stream, still, status}: LiveFeed,
): {disabled: boolean; onPress(): void} {
  const save = useSave();
  const {steeringSnapshot} = useServices();
  const pictureAt = (): number | undefined =>
    showsVideo ? stream.pictureAt : still?.at;
  return {
    disabled: pictureAt() === undefined,
    onPress() {
      const at = pictureAt();
      // While the user steers, a newer snapshot lies over the video.
      const shown = steeringSnapshot.get();
      if (shown) {
        const frame = {jpeg: shown.jpeg, at: Math.round(shown.latestAt)};
        save.still(camera, {at: frame.at, capture: async () => frame});
      } else if (at !== undefined) {
        save.still(camera, {
          at,
          capture: async () =>
            showsVideo || !still
              ? stream.capture()
              : {jpeg: jpegOfUri(still.uri), at: Math.round(at)},
          dateInDoubt: showsVideo && !stream.dateTrusted,
          live: !NOT_LIVE.includes(status),
        });
      }
    },
  };
}
