import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {PlaybackCamera} from '../../core/playback/playbackSync';
import {FULL_WIDTH} from '../../core/stream/playlist';
import {steppedWidth} from '../../core/stream/widths';
import {arrangeAround, arrangeTiles, type Frame} from '../../core/tiling';
import {useSize} from '../../helpers/useSize';
import type {Lane} from './useLanes';

export interface StageLayout {
  frames: Frame[];
  /** The camera that a screenshot, a clip or a search for a change is of. */
  selected: Lane;
  /** What playback needs to fill the frames. */
  cameras: PlaybackCamera[];
  /** The index of the picture that stands alone or enlarged. */
  large?: number;
  /** Selects and enlarges a camera, or shrinks it again. */
  choose(cameraId: string): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function useStage(lanes: Lane[]): StageLayout {
  const screen = useSafeAreaFrame();
  const [area = screen, onLayout] = useSize();
  const [chosen, setChosen] = useState({cameraId: '', enlarged: false});
  const found = lanes.findIndex(({camera}) => camera.id === chosen.cameraId);
  const index = Math.max(0, found);
  const alone = lanes.length === 1;
  const large = alone || (chosen.enlarged && found >= 0) ? index : undefined;

  let frames = arrangeTiles(lanes.length, area);
  if (alone) {
    frames = [{left: 0, top: 0, width: area.width, height: area.height}];
  } else if (large !== undefined) {
    frames = arrangeAround(large, lanes.length, area);
  }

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
  return {frames, selected, cameras, large, choose, onLayout};
}
