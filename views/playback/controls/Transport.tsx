import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/icons/IconButton';
import {SECOND} from '../../../core/clock';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {messages} from './messages';
import {RepeatButton} from './RepeatButton';

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});

const STEP_MS = 10 * SECOND;

interface Props {
  playback: PlaybackSync;
  /** The id of the camera whose frames to step by. Without it there are no frame steps. */
  framesOf?: string;
}

/** Play and pause, between the steps back and forward. */
export const Transport: FC<Props> = ({playback, framesOf}) => {
  const say = useText(messages);
  const {playing} = useValue(playback.state);
  return (
    <View style={styles.row}>
      <Button
        kind="plain"
        label={say('stepBack')}
        text={say('stepBackShort')}
        onPress={() => playback.stepBy(-STEP_MS)}
      />
      {framesOf !== undefined && (
        <RepeatButton
          icon="step-backward"
          label={say('previousFrame')}
          onPress={() => playback.stepFrame(-1, framesOf)}
        />
      )}
      <IconButton
        icon={playing ? 'pause' : 'caret-right'}
        size={32}
        label={say(playing ? 'pause' : 'play')}
        onPress={() => playback.toggle()}
      />
      {framesOf !== undefined && (
        <RepeatButton
          icon="step-forward"
          label={say('nextFrame')}
          onPress={() => playback.stepFrame(1, framesOf)}
        />
      )}
      <Button
        kind="plain"
        label={say('stepForward')}
        text={say('stepForwardShort')}
        onPress={() => playback.stepBy(STEP_MS)}
      />
    </View>
  );
};
