import {type FC, useEffect, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/icons/IconButton';
import type {Camera} from '../../../core/model';
import {MAX_SPEED, MIN_SPEED} from '../../../core/ptz/commands';
import type {LiveStream} from '../../../core/stream/liveStream';
import {StepSlider} from '../../../device/StepSlider';
import {useNavigator} from '../../../helpers/navigation';
import {useOnline, useServices} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {themed, useTheme} from '../../../helpers/theme';
import {useBackButton} from '../../../helpers/useBackButton';
import {useSize} from '../../../helpers/useSize';
import {selectAccount, selectOwner} from '../../../store/account';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {panelOpened, selectSpeedOf, speedChosen} from '../../../store/ptz';
import {messages} from './messages';
import {PresetList} from './PresetList';
import {PtzPad} from './PtzPad';
import {PtzStatus} from './PtzStatus';

const useLook = themed(theme => ({
  sheet: {flex: 1, backgroundColor: theme.page},
  side: {width: 304, backgroundColor: theme.page},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  presets: {flex: 1},
  controls: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    paddingBottom: 8,
  },
  speed: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
  },
  speedText: {color: theme.text, fontSize: 15, fontVariant: ['tabular-nums']},
  speedValue: {minWidth: 20, textAlign: 'right'},
}));

/** Below this height the presets and the pad take turns. */
const ROOM_FOR_BOTH = 380;

interface Props {
  camera: Camera;
  stream: LiveStream;
  /** At the side of the picture, not beneath it. */
  beside: boolean;
  onClose(): void;
}

export const PtzPanel: FC<Props> = ({camera, stream, beside, onClose}) => {
  const styles = useLook();
  const theme = useTheme();
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const online = useOnline();
  const controller = useServices().ptz.controller(camera.id);
  const owner = useAppSelector(selectOwner);
  const speed = useAppSelector(state => selectSpeedOf(state, owner, camera.id));
  const [size, onLayout] = useSize();
  const [presetsTurn, setPresetsTurn] = useState(false);
  const cramped = size !== undefined && size.height < ROOM_FOR_BOTH;
  const padAway = cramped && presetsTurn;
  const disabled = !online || !camera.online;

  const serverUrl = useAppSelector(selectAccount)?.serverUrl ?? '';
  useEffect(() => {
    dispatch(panelOpened({serverUrl, cameraId: camera.id, name: camera.name}));
  }, [dispatch, serverUrl, camera.id, camera.name]);
  useBackButton(onClose);
  useEffect(() => {
    navigator.allowSwipeBack(false);
    return () => navigator.allowSwipeBack(true);
  }, [navigator]);

  const changeSpeed = (next: number): void => {
    controller.setSpeed(next);
    dispatch(speedChosen({owner, cameraId: camera.id, speed: next}));
  };

  return (
    <View style={beside ? styles.side : styles.sheet} onLayout={onLayout}>
      <View style={styles.head}>
        <PtzStatus
          controller={controller}
          stream={stream}
          reason={
            disabled
              ? say(online ? 'cameraOffline' : 'phoneOffline')
              : undefined
          }
        />
        {padAway && (
          <Button
            kind="danger"
            label={say('stop')}
            onPress={() => controller.stop()}
          />
        )}
        {cramped && (
          <Button
            label={say(presetsTurn ? 'arrows' : 'presets')}
            onPress={() => setPresetsTurn(!presetsTurn)}
          />
        )}
        <IconButton
          icon="close"
          color={theme.text}
          label={say('close')}
          onPress={onClose}
        />
      </View>
      <View style={styles.presets}>
        {(!cramped || presetsTurn) && (
          <PresetList
            cameraId={camera.id}
            controller={controller}
            disabled={disabled}
          />
        )}
      </View>
      {!padAway && (
        <View style={styles.controls}>
          <View style={styles.speed}>
            <Text
              style={styles.speedText}
              maxFontSizeMultiplier={1.5}
              aria-hidden>
              {say('speed')}
            </Text>
            <StepSlider
              label={say('speed')}
              value={speed}
              min={MIN_SPEED}
              max={MAX_SPEED}
              color={theme.link}
              disabled={disabled}
              onChange={changeSpeed}
            />
            <Text
              style={[styles.speedText, styles.speedValue]}
              maxFontSizeMultiplier={1.5}
              aria-hidden>
              {speed}
            </Text>
          </View>
          <PtzPad controller={controller} speed={speed} disabled={disabled} />
        </View>
      )}
    </View>
  );
};
