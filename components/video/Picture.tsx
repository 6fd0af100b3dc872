import {type FC, useContext, useEffect} from 'react';
import {Image, StyleSheet} from 'react-native';
import {chrome} from '../../helpers/theme';
import {useLatest} from '../../helpers/useLatest';
import {ignoreSize, PictureSizeContext} from './pictureSize';

const styles = StyleSheet.create({
  picture: {...StyleSheet.absoluteFill, backgroundColor: chrome.black},
});

/** A letterboxed picture that fills its parent and hides what is beneath. */
export const Picture: FC<{uri: string}> = ({uri}) => {
  const reportSize = useContext(PictureSizeContext);
  const latestUri = useLatest(uri);
  // Measuring costs a decode, and the stills that follow the first have its shape.
  useEffect(() => {
    if (reportSize !== ignoreSize) {
      Image.getSize(
        latestUri.current,
        (width, height) => reportSize({width, height}),
        () => {},
      );
    }
  }, [reportSize, latestUri]);
  return (
    <Image
      source={{uri}}
      resizeMode="contain"
      fadeDuration={0}
      style={styles.picture}
      aria-hidden
    />
  );
};
