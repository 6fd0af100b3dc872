import {type FC, useEffect} from 'react';
import type {Mount} from '../../core/player';
import {VideoPlayer} from '../../device/VideoPlayer';
import {useVisibility} from '../../helpers/visibility';

interface Props {
  mount: Mount;
  paused: boolean;
  rate?: number;
}

export const PlayerMount: FC<Props> = ({mount, paused, rate = 1}) => {
  const visibility = useVisibility();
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
      events={mount.events}
      paused={paused}
      rate={rate}
    />
  );
};
