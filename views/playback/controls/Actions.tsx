import {type FC, useSyncExternalStore} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useBars} from '../../../components/bars/barsContext';
import {IconButton} from '../../../components/icons/IconButton';
import {useSave} from '../../../components/useSave';
import type {Cancel} from '../../../core/clock';
import type {Camera} from '../../../core/model';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import {useNavigator} from '../../../helpers/navigation';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome} from '../../../helpers/theme';
import {selectUser} from '../../../store/account';
import {useAppSelector} from '../../../store/hooks';
import {messages} from './messages';

/** From this width, the top bar has room for the buttons' names. */
const ROOM_FOR_CAPTIONS = 960;

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  ground: {marginTop: 4, backgroundColor: chrome.well},
  inTopBar: {width: 480},
  note: {padding: 4, color: chrome.quiet, fontSize: 12, textAlign: 'center'},
});

const neverChanges = (): Cancel => () => {};

const useCanDownload = (): boolean =>
  useAppSelector(state => selectUser(state)?.canDownload === true);

/** Says why Download clip is disabled. */
export const RightsNote: FC = () => {
  const say = useText(messages);
  return (
    !useCanDownload() && (
      <Text style={styles.note}>{say('noDownloadRight')}</Text>
    )
  );
};

interface Props {
  playback: PlaybackSync;
  camera: Camera;
  inTopBar: boolean;
  onFindChange(): void;
  onClip(): void;
}

/** What can be done with the selected camera. */
export const Actions: FC<Props> = ({
  playback,
  camera,
  inTopBar,
  onFindChange,
  onClip,
}) => {
  const say = useText(messages);
  const save = useSave();
  const bars = useBars();
  const {goLive} = useNavigator();
  const canDownload = useCanDownload();
  const player = useValue(playback.cameras).find(({id}) => id === camera.id);
  const hasPicture = useSyncExternalStore(
    player?.view.subscribe ?? neverChanges,
    () => player?.view.get().hasPicture,
  );
  const captioned = useSafeAreaFrame().width >= ROOM_FOR_CAPTIONS || !inTopBar;

  const screenshot = (): void =>
    player &&
    save.still(camera, {at: player.pictureAt, capture: () => player.capture()});

  return (
    <View
      style={[
        styles.row,
        captioned && (inTopBar ? styles.inTopBar : styles.ground),
      ]}>
      <IconButton
        captioned={captioned}
        icon="file-search"
        label={say('findChange')}
        onPress={onFindChange}
      />
      <IconButton
        captioned={captioned}
        icon="camera"
        label={say('screenshot')}
        disabled={!hasPicture}
        onPress={screenshot}
      />
      <IconButton
        captioned={captioned}
        icon="download"
        label={say('clip')}
        disabled={!canDownload}
        onPress={onClip}
      />
      <IconButton
        captioned={captioned}
        icon="video-camera"
        label={say('goLive')}
        onPress={() => goLive(camera.id)}
      />
      {inTopBar && (
        <IconButton
          icon="fullscreen"
          label={say('hideControls')}
          onPress={bars.toggle}
        />
      )}
    </View>
  );
};
