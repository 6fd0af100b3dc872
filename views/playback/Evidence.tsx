import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Group, Paragraph} from '../../components/forms/Group';
import {IconButton} from '../../components/icons/IconButton';
import {useSaveFeedback} from '../../components/useSaveFeedback';
import type {Camera} from '../../core/model';
import type {CameraPlayback} from '../../core/playback/cameraPlayback';
import {useValue} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {themed, useTheme} from '../../helpers/theme';
import {selectUser} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveStill} from '../../store/mediaThunks';
import {messages} from './messages';

const useLook = themed(theme => ({
  evidence: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  buttons: {flexDirection: 'row'},
}));

interface Props {
  camera: Camera;
  lane: CameraPlayback;
  onClip(): void;
}

/** Saves a still or a clip of the selected camera. */
export const Evidence: FC<Props> = ({camera, lane, onClip}) => {
  const styles = useLook();
  const {text} = useTheme();
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const announce = useSaveFeedback();
  const canDownload = useAppSelector(state => selectUser(state)?.canDownload);
  const {status, still, stepping} = useValue(lane.view);
  const hasPicture = status === 'ready' || still !== null || stepping;

  const screenshot = (): Promise<void> =>
    announce(dispatch(saveStill(camera, lane.pictureAt, () => lane.capture())));

  return (
    <View style={styles.evidence}>
      <View style={styles.buttons}>
        <IconButton
          captioned
          icon="camera"
          color={text}
          label={say('screenshot')}
          disabled={!hasPicture}
          onPress={screenshot}
        />
        <IconButton
          captioned
          icon="download"
          color={text}
          label={say('clip')}
          disabled={!canDownload}
          onPress={onClip}
        />
      </View>
      {!canDownload && (
        <Group>
          <Paragraph quiet>{say('noDownloadRight')}</Paragraph>
        </Group>
      )}
    </View>
  );
};
