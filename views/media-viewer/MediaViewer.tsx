import {type FC, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/icons/IconButton';
import {Notice} from '../../components/Notice';
import {useShare} from '../../components/saving/useShare';
import {useShortfallText} from '../../components/saving/useShortfallText';
import {Screen} from '../../components/Screen';
import {Picture} from '../../components/video/Picture';
import {Zoom} from '../../components/video/Zoom';
import {savedWith, statusOf} from '../../core/media/savedMedia';
import {ClipPlayer} from '../../device/ClipPlayer';
import {momentText} from '../../helpers/format';
import {type Routes, useNavigator} from '../../helpers/navigation';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {AlwaysDark, chrome} from '../../helpers/theme';
import {useSavedFile} from '../../helpers/useSavedFile';
import {useIsVisible} from '../../helpers/visibility';
import {useAppSelector} from '../../store/hooks';
import {selectOwnMedia} from '../../store/selectors';
import {messages} from './messages';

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
  const say = useText(messages);
  const shortfallText = useShortfallText();
  const explain = useProblemText();
  const navigator = useNavigator();
  const visible = useIsVisible();
  const share = useShare();
  const items = useAppSelector(selectOwnMedia);
  const item = items.find(({id}) => id === mediaId);
  const together = item ? savedWith(item, items) : [];
  const file = useSavedFile(item?.fileUri);
  const [unplayable, setUnplayable] = useState(false);

  return (
    <Screen
      dark
      title={item?.cameraName ?? ''}
      onBack={navigator.back}
      actions={
        item &&
        file !== null && (
          <AlwaysDark>
            {together.length > 1 && (
              <Button
                label={say('shareAll', {count: together.length})}
                onPress={() => share(together)}
              />
            )}
            <IconButton
              icon="share-alt"
              label={say('share')}
              onPress={() => share([item])}
            />
          </AlwaysDark>
        )
      }>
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
              <Zoom>
                <Picture uri={file} />
              </Zoom>
            )}
          </View>
          <Text style={styles.caption}>
            {[
              momentText(item.capturedAt, item.timeZone),
              shortfallText(statusOf(item)),
            ]
              .filter(Boolean)
              .join('\n')}
          </Text>
        </>
      )}
    </Screen>
  );
};
