import {type FC, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';
import type {ClipPlayerProps} from './contracts';

export const ClipPlayer: FC<ClipPlayerProps> = ({
  uri,
  label,
  paused,
  onFail,
}) => (
  <Video
    style={StyleSheet.absoluteFill}
    source={useMemo(() => ({uri}), [uri])}
    accessibilityLabel={label}
    paused={paused}
    controls
    resizeMode="contain"
    onError={onFail}
  />
);
