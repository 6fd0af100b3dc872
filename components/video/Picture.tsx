import type {FC} from 'react';
import {Image, StyleSheet} from 'react-native';
import {chrome} from '../../helpers/theme';

const styles = StyleSheet.create({
  picture: {...StyleSheet.absoluteFill, backgroundColor: chrome.black},
});

/** A letterboxed picture that fills its parent and hides what is beneath. */
export const Picture: FC<{uri: string}> = ({uri}) => (
  <Image
    source={{uri}}
    resizeMode="contain"
    fadeDuration={0}
    style={styles.picture}
    aria-hidden
  />
);
