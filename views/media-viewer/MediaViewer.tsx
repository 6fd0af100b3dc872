import {type FC, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Picture} from '../../components/video/Picture';
import {PinchZoom} from '../../components/video/PinchZoom';
import {ClipPlayer} from '../../device/ClipPlayer';
import {momentText} from '../../helpers/format';
import {type Routes, useNavigator} from '../../helpers/navigation';
import {useProblemText} from '../../helpers/problemText';
import {chrome} from '../../helpers/theme';
import {useSavedFile} from '../../helpers/useSavedFile';
import {useIsVisible} from '../../helpers/visibility';
import {useAppSelector} from '../../store/hooks';
import {selectOwnMedia} from '../../store/selectors';

const styles = StyleSheet.create({
  picture: {flex: 1},
  caption: {
    padding: 12,
    color: chrome.white,
    fontSize: 14,
    textAlign: 'center',
  },
});

export const MediaViewer: FC<Routes['MediaViewer']> = ({mediaId}) => {
  const explain = useProblemText();
  const navigator = useNavigator();
  const visible = useIsVisible();
  const item = useAppSelector(state =>
    selectOwnMedia(state).find(({id}) => id === mediaId),
  );
  const file = useSavedFile(item?.fileUri);
  const [unplayable, setUnplayable] = useState(false);

  return (
    <Screen dark title={item?.cameraName ?? ''} onBack={navigator.back}>
      {!item || file === null || unplayable ? (
        <Notice
          text={explain({
            kind: unplayable ? 'unsupportedVideo' : 'fileMissing',
          })}
        />
      ) : (
        <>
          <View style={styles.picture}>
            {file && item.type === 'video' && (
              <ClipPlayer
                uri={file}
                label={item.cameraName}
                paused={!visible}
                onFail={() => setUnplayable(true)}
              />
            )}
            {file && item.type === 'image' && (
              <PinchZoom>
                <Picture uri={file} />
              </PinchZoom>
            )}
          </View>
          <Text style={styles.caption}>
            {momentText(item.capturedAt, item.timeZone)}
          </Text>
        </>
      )}
    </Screen>
  );
};
