import {
  type FC,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import type {ReactVideoProps, VideoRef} from 'react-native-video';
import {applyMount} from '../appState';
import {device, isAndroid} from '../device';
import {Player} from './player';

type Props = ReactVideoProps & {
  ref?: Ref<Pick<VideoRef, 'seek' | 'setSource'>>;
};

/** Props and unmounts go through the mount queue; commands go straight to the player. */
const Video: FC<Props> = props => {
  const [player] = useState(() => new Player(props));
  useLayoutEffect(() => applyMount(() => player.update(props)));
  useLayoutEffect(() => () => applyMount(() => player.release()), [player]);
  useImperativeHandle(props.ref, () => ({
    seek: seconds => player.seek(seconds),
    setSource(source) {
      if (!source && !isAndroid) {
        device.crashes.push('iOS was given an empty source');
      }
      player.open(source);
    },
  }));
  return null;
};

export default Video;
