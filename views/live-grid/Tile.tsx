import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {LivePicture} from '../../components/video/LivePicture';
import {LiveStatus} from '../../components/video/LiveStatus';
import {NameStrip} from '../../components/video/Overlays';
import {useFeedWords} from '../../components/video/useFeedWords';
import {useLiveFeed} from '../../components/video/useLiveFeed';
import type {Camera} from '../../core/model';
import type {Frame} from '../../core/tiling';
import {useText} from '../../helpers/text';
import {chrome} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  tile: {position: 'absolute', padding: StyleSheet.hairlineWidth},
  picture: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: chrome.well,
    pointerEvents: 'none',
  },
  pressed: {...StyleSheet.absoluteFill, backgroundColor: chrome.pressed},
});

interface Props {
  camera: Camera;
  frame: Frame;
  /** The least width of rendition to play. */
  minWidth: number;
  onOpen(camera: Camera): void;
  onHold(camera: Camera): void;
}

export const Tile = memo(({camera, frame, minWidth, onOpen, onHold}: Props) => {
  const say = useText(messages);
  const {width} = frame;
  const feed = useLiveFeed(camera, {minWidth, stillWidth: width});
  const words = useFeedWords(feed);
  return (
    <Pressable
      role="button"
      aria-label={`${camera.name}, ${words.summary}`}
      accessibilityActions={[{name: 'longpress', label: say('hide')}]}
      onAccessibilityAction={() => onHold(camera)}
      onPress={() => onOpen(camera)}
      onLongPress={() => onHold(camera)}
      style={[styles.tile, frame]}>
      {({pressed}) => (
        <View style={styles.picture}>
          <LivePicture feed={feed} />
          <LiveStatus
            status={feed.status}
            words={words}
            width={width}
            ptz={camera.ptz}
          />
          <NameStrip name={camera.name} width={width} />
          {pressed && <View style={styles.pressed} />}
        </View>
      )}
    </Pressable>
  );
});
