import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {useDoubleTapGuard} from '../../../components/DoubleTapGuard';
import {FormError} from '../../../components/forms/Field';
import {limits} from '../../../core/limits';
import {lengthOf} from '../../../core/playback/spans';
import {useText} from '../../../helpers/text';
import {useBackButton} from '../../../helpers/useBackButton';
import {namesOf} from '../useLanes';
import {messages} from './messages';
import type {ClipEditor} from './useClipEditor';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8, padding: 4},
  beneath: {flexWrap: 'wrap', padding: 8, paddingRight: 12},
  fault: {paddingHorizontal: 16},
});

const isTooLong = ({range}: ClipEditor): boolean =>
  lengthOf(range) > limits.clipMs;

/** Says why the clip cannot be saved, or which cameras it leaves out. */
export const ClipFault: FC<{clip: ClipEditor}> = ({clip}) => {
  const say = useText(messages);
  const fault = isTooLong(clip)
    ? say('tooLong')
    : clip.empty.length > 0 && say('empty', {cameras: namesOf(clip.empty)});
  return (
    fault && (
      <View style={styles.fault}>
        <FormError text={fault} />
      </View>
    )
  );
};

export const ClipButtons: FC<{clip: ClipEditor; inTopBar: boolean}> = ({
  clip,
  inTopBar,
}) => {
  const say = useText(messages);
  const {selected, recorded, empty} = clip;
  useBackButton(clip.close);
  useDoubleTapGuard();
  return (
    <View style={[styles.row, !inTopBar && styles.beneath]}>
      <Button label={say('cancel')} onPress={clip.close} />
      {recorded.length + empty.length > 1 && (
        <Button
          grow
          kind="outlined"
          label={say('saveAll')}
          disabled={isTooLong(clip) || !recorded.length}
          onPress={() => clip.save(recorded)}
        />
      )}
      <Button
        grow
        kind="filled"
        label={say('save')}
        disabled={isTooLong(clip) || empty.includes(selected)}
        onPress={() => clip.save([selected])}
      />
    </View>
  );
};
