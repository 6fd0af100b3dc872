import {type FC, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/icons/IconButton';
import {Screen} from '../../../components/Screen';
import {Notice} from '../../../components/Notice';
import {Picture} from '../../../components/video/Picture';
import {Zoom} from '../../../components/video/Zoom';
import type {Camera} from '../../../core/model';
import {momentText, timeText} from '../../../helpers/format';
import {useText} from '../../../helpers/text';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages} from './messages';
import {type StillResult, useStills} from './useStills';

const styles = StyleSheet.create({
  buttons: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 8,
    padding: 8,
  },
});

interface Props {
  camera: Camera;
  at: number;
  /** The times of this step, to go through without going back to the grid. */
  times: number[];
  /** The grid's small still, which shows until the full one arrives. */
  small: StillResult;
  onShow(time: number | undefined): void;
  onChoose(time: number): void;
  onPlay(time: number): void;
}

export const EnlargedStill: FC<Props> = ({
  camera,
  at,
  times,
  small,
  onShow,
  onChoose,
  onPlay,
}) => {
  const say = useText(messages);
  const zone = useAppSelector(selectZone);
  const wanted = useMemo(() => [at], [at]);
  const full = useStills(camera.id, wanted).at(at);
  const still = full.kind === 'loaded' ? full : small;
  const index = times.indexOf(at);
  const [earlier, later] = [times[index - 1], times[index + 1]];

  const footer = (
    <View style={styles.buttons}>
      <IconButton
        icon="left"
        label={say('earlier')}
        disabled={earlier === undefined}
        onPress={() => onShow(earlier)}
      />
      <Button
        grow
        kind="filled"
        label={say('differs')}
        onPress={() => onChoose(at)}
      />
      <IconButton
        icon="right"
        label={say('later')}
        disabled={later === undefined}
        onPress={() => onShow(later)}
      />
    </View>
  );

  return (
    <Screen
      dark
      bars="overlay"
      title={camera.name}
      subtitle={momentText(at, zone)}
      onBack={() => onShow(undefined)}
      actions={
        <Button
          label={say('play', {time: timeText(at, zone)})}
          text={say('playShort')}
          onPress={() => onPlay(at)}
        />
      }
      footer={footer}>
      {still.kind === 'failed' ? (
        <Notice text={say('missing')} />
      ) : (
        <Zoom>{still.kind === 'loaded' && <Picture uri={still.uri} />}</Zoom>
      )}
    </Screen>
  );
};
