import type {FC} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {MAX_SPEED, MIN_SPEED} from '../../../core/ptz/commands';
import type {Size} from '../../../core/tiling';
import {StepSlider} from '../../../device/StepSlider';
import {useText} from '../../../helpers/text';
import {chrome} from '../../../helpers/theme';
import {messages} from './messages';
import {padLayout} from './padLayout';
import {PtzPad} from './PtzPad';
import {MOST_GROWTH, Toggle} from './Toggle';
import type {PtzSettings} from './usePtzSettings';
import type {Steering} from './useSteering';

const styles = StyleSheet.create({
  settings: {position: 'absolute'},
  speed: {flex: 1, justifyContent: 'center', paddingTop: 12},
  // The caption lies in the empty top of the slider's touch area.
  caption: {marginBottom: -10, color: chrome.quiet, fontSize: 13},
  value: {color: chrome.white, fontWeight: '700'},
  row: {flexDirection: 'row'},
});

interface Props {
  /** The height is the pad's diameter. */
  size: Size;
  steering: Steering;
  settings: PtzSettings;
}

/** The pad, with zoom, speed and Fine steps beside it. */
export const PtzControls: FC<Props> = ({size, steering, settings}) => {
  const say = useText(messages);
  const layout = padLayout(size.width, size.height);

  const changeSpeed = (speed: number): void => {
    settings.setSpeed(speed);
    if (!settings.fineSteps) {
      steering.controller.setSpeed(speed);
    }
  };

  return (
    <View style={size}>
      <PtzPad layout={layout} steering={steering} settings={settings} />
      <View style={[styles.settings, layout.settings]}>
        <View style={styles.speed}>
          <Text
            style={styles.caption}
            maxFontSizeMultiplier={MOST_GROWTH}
            aria-hidden>
            {say('speed')} <Text style={styles.value}>{settings.speed}</Text>
          </Text>
          <View style={styles.row}>
            <StepSlider
              label={say('speed')}
              value={settings.speed}
              min={MIN_SPEED}
              max={MAX_SPEED}
              color={chrome.link}
              trackColor={chrome.quiet}
              disabled={!steering.enabled}
              onChange={changeSpeed}
            />
          </View>
        </View>
        <Toggle
          label={say('fineSteps')}
          value={settings.fineSteps}
          onChange={settings.setFineSteps}
        />
      </View>
    </View>
  );
};
