import {type FC, memo} from 'react';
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
  offline: {backgroundColor: chrome.grey},
  marked: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: chrome.gold,
  },
  pressed: {...StyleSheet.absoluteFill, backgroundColor: chrome.pressed},
});

export interface TileOptions {
  stillsOnly: boolean;
  onOpen(camera: Camera): void;
  onHold(camera: Camera): void;
}

interface Props extends TileOptions {
  camera: Camera;
  frame: Frame;
  /** The least width of rendition to play. */
  minWidth: number;
  /** The offline count has just led to this tile. */
  marked: boolean;
}

export const Tile: FC<Props> = memo(
  ({camera, frame, minWidth, marked, stillsOnly, onOpen, onHold}) => {
    const say = useText(messages);
    const {width} = frame;
    const feed = useLiveFeed(camera, {minWidth, stillWidth: width, stillsOnly});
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
          <View
            style={[
              styles.picture,
              feed.status === 'offline' && styles.offline,
            ]}>
            <LivePicture feed={feed} />
            <LiveStatus
              camera={camera}
              feed={feed}
              words={words}
              width={width}
              ptz={camera.ptz}
            />
            <NameStrip name={camera.name} width={width} />
            {marked && !camera.online && <View style={styles.marked} />}
            {pressed && <View style={styles.pressed} />}
          </View>
        )}
      </Pressable>
    );
  },
);
