import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Choice} from '../../components/forms/Choice';
import {IconButton} from '../../components/icons/IconButton';
import {SECOND} from '../../core/clock';
import type {PlaybackSync} from '../../core/playback/playbackSync';
import {fasterThan, SPEEDS} from '../../core/playback/speeds';
import {useValue} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {useTheme} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  controls: {paddingHorizontal: 16},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});

const STEP_MS = 10 * SECOND;

export const Controls: FC<{playback: PlaybackSync}> = ({playback}) => {
  const say = useText(messages);
  const {text} = useTheme();
  const {playing, speed} = useValue(playback.state);

  const step = (ms: number): void => playback.seek(playback.time.get() + ms);
  const fastForward = (): void => {
    playback.setSpeed(fasterThan(speed));
    playback.play();
  };

  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        <Button
          kind="plain"
          label={say('stepBack')}
          text={say('stepBackShort')}
          onPress={() => step(-STEP_MS)}
        />
        <IconButton
          icon={playing ? 'pause' : 'caret-right'}
          size={30}
          color={text}
          label={say(playing ? 'pause' : 'play')}
          onPress={() => playback.toggle()}
        />
        <Button
          kind="plain"
          label={say('stepForward')}
          text={say('stepForwardShort')}
          onPress={() => step(STEP_MS)}
        />
        <IconButton
          icon="forward"
          size={26}
          color={text}
          label={say('fastForward')}
          onPress={fastForward}
        />
      </View>
      <Choice
        label={say('speed')}
        options={SPEEDS}
        value={speed}
        textOf={option => say('times', {speed: option})}
        onChange={chosen => playback.setSpeed(chosen)}
      />
    </View>
  );
};
