import {useMemo, useState} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {PlaybackCamera} from '../../core/playback/playbackSync';
import {FULL_WIDTH} from '../../core/stream/playlist';
import {steppedWidth} from '../../core/stream/widths';
import type {Lane} from './useLanes';

export interface Selection {
  /** The camera that a screenshot, a clip or a search for a change is of. */
  selected: Lane;
  /** Each camera's list, and the rendition that its picture needs. */
  cameras: PlaybackCamera[];
  /** The index of the picture that stands alone or enlarged. */
  large?: number;
  /** Selects and enlarges a camera, or shrinks it again. */
  choose(cameraId: string): void;
}

export function useSelection(lanes: Lane[]): Selection {
  const screen = useSafeAreaFrame();
  const [chosen, setChosen] = useState({cameraId: '', enlarged: false});
  const found = lanes.findIndex(({camera}) => camera.id === chosen.cameraId);
  const index = Math.max(0, found);
  const alone = lanes.length === 1;
  const large = alone || (chosen.enlarged && found >= 0) ? index : undefined;

  // The screen's width decides, so that a notice that shifts the layout restarts no player.
  const smallWidth = steppedWidth(screen.width / 2);
  const cameras = useMemo(
    () =>
      lanes.map(({camera, list}, lane) => ({
        id: camera.id,
        list,
        minWidth: lane === large ? FULL_WIDTH : smallWidth,
      })),
    [lanes, large, smallWidth],
  );

  const choose = (cameraId: string): void =>
    setChosen({
      cameraId,
      enlarged: !chosen.enlarged || cameraId !== chosen.cameraId,
    });

  const selected = lanes[index] as Lane;
  return {selected, cameras, large, choose};
}
