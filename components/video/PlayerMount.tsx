import {type FC, useContext, useEffect, useMemo} from 'react';
import type {Mount, PlayerEvents} from '../../core/player';
import {VideoPlayer} from '../../device/VideoPlayer';
import {useLatest} from '../../helpers/useLatest';
import {useVisibility} from '../../helpers/visibility';
import {PictureSizeContext} from './pictureSize';

interface Props {
  mount: Mount;
  paused: boolean;
  rate?: number;
}

export const PlayerMount: FC<Props> = ({mount, paused, rate = 1}) => {
  const visibility = useVisibility();
  const reportSize = useLatest(useContext(PictureSizeContext));
  const events = useMemo(
    (): PlayerEvents => ({
      ...mount.events,
      onLoad(media) {
        if (media.size?.width) {
          reportSize.current(media.size);
        }
        mount.events.onLoad?.(media);
      },
    }),
    [mount, reportSize],
  );
  // In the same tick, before the render that unmounts it: in the background,
  // Android would apply that render only on return, and go on loading.
  useEffect(
    () =>
      visibility.subscribe(
        () => visibility.get() || mount.handle.current?.release(),
      ),
    [visibility, mount],
  );
  return (
    <VideoPlayer
      key={mount.key}
      ref={mount.handle}
      source={mount.source}
      events={events}
      paused={paused}
      rate={rate}
    />
  );
};
