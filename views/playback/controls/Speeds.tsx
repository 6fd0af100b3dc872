import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Choice} from '../../../components/forms/Choice';
import {IconButton} from '../../../components/icons/IconButton';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import {fasterThan, SPEEDS} from '../../../core/playback/speeds';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  choice: {flexGrow: 1, flexShrink: 1},
});

export const Speeds: FC<{playback: PlaybackSync}> = ({playback}) => {
  const say = useText(messages);
  const {speed} = useValue(playback.state);

  const fastForward = (): void => {
    playback.setSpeed(fasterThan(speed));
    playback.play();
  };

  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <Choice
          label={say('speed')}
          options={SPEEDS}
          value={speed}
          textOf={option => say('times', {speed: option})}
          onChange={chosen => playback.setSpeed(chosen)}
        />
      </View>
      <IconButton
        icon="forward"
        size={24}
        label={say('fastForward')}
        onPress={fastForward}
      />
    </View>
  );
};
