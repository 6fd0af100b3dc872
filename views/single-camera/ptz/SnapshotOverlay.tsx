import {type FC, memo, useCallback, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Chip, Chips} from '../../../components/video/Overlays';
import type {DatedSnapshot} from '../../../core/ptz/snapshotPoller';
import type {SteeringPicture} from '../../../core/ptz/steeringPicture';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome} from '../../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  opaque: {backgroundColor: chrome.black},
});

interface Layer {
  id: number;
  uri: string;
}

const LayerImage = memo(
  ({id, uri, onLoad}: Layer & {onLoad(layer: Layer): void}) => (
    <Image
      source={{uri}}
      resizeMode="contain"
      fadeDuration={0}
      onLoad={useCallback(() => onLoad({id, uri}), [onLoad, id, uri])}
      style={StyleSheet.absoluteFill}
      aria-hidden
    />
  ),
);

/**
 * Each snapshot loads in a new image, over the last that loaded. An image whose
 * source changes would go blank on Android, and keep its old picture on iOS.
 */
const AlternatingImages: FC<Pick<DatedSnapshot, 'uri'>> = ({uri}) => {
  const say = useText(messages);
  const [loaded, setLoaded] = useState<Layer>();
  const [layers, setLayers] = useState<Layer[]>([]);
  const top = layers.at(-1);
  if (top?.uri !== uri) {
    const next = {id: (top?.id ?? 0) + 1, uri};
    setLayers(loaded ? [loaded, next] : [next]);
  }
  return (
    <View style={[styles.overlay, loaded && styles.opaque]}>
      {layers.map(layer => (
        <LayerImage key={layer.id} {...layer} onLoad={setLoaded} />
      ))}
      {loaded && (
        <Chips>
          <Chip tone="blue" text={say('snapshots')} />
        </Chips>
      )}
    </View>
  );
};

/** Lays the newest snapshot over the video, while there is one to steer by. */
export const SnapshotOverlay: FC<{picture: SteeringPicture}> = ({picture}) => {
  const snapshot = useValue(picture.snapshot);
  return snapshot && <AlternatingImages uri={snapshot.uri} />;
};
