import type {FC} from 'react';
import {ScrollView, Text, View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Choice} from '../../components/forms/Choice';
import {FormError} from '../../components/forms/Field';
import {Group, Paragraph} from '../../components/forms/Group';
import {IconButton} from '../../components/icons/IconButton';
import {useSaveFeedback} from '../../components/useSaveFeedback';
import {MINUTE, SECOND} from '../../core/clock';
import type {Camera, Span} from '../../core/model';
import {faultOfClip, recordedPart} from '../../core/playback/clip';
import {clamp, fitInside, lengthOf} from '../../core/playback/spans';
import {lengthText, timeText} from '../../helpers/format';
import {useText} from '../../helpers/text';
import {themed, useTheme} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveClip} from '../../store/mediaThunks';
import {selectZone} from '../../store/view';
import {messages} from './messages';

const useLook = themed(theme => ({
  edge: {flexDirection: 'row', alignItems: 'center'},
  moment: {flex: 1, alignItems: 'center'},
  time: {
    color: theme.text,
    fontSize: 18,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
}));

const LENGTHS_IN_MINUTES = [1, 2, 5, 15, 30];

interface Props {
  camera: Camera;
  recordings: Span[];
  /** The searched period, outside which nothing is known of the recordings. */
  range: Span;
  clip: Span;
  /** With nothing, closes the dialog. */
  onChange(clip?: Span): void;
}

export const ClipDialog: FC<Props> = ({
  camera,
  recordings,
  range,
  clip,
  onChange,
}) => {
  const styles = useLook();
  const {text} = useTheme();
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const announce = useSaveFeedback();
  const zone = useAppSelector(selectZone);
  const fault = faultOfClip(clip, recordings);
  const recorded = recordedPart(clip, recordings);

  const save = (): void => {
    onChange();
    announce(dispatch(saveClip(camera, recorded)));
  };

  const edgeRow = (edge: keyof Span, name: string) => {
    const move = (ms: number) => (): void =>
      onChange({
        ...clip,
        [edge]: clamp(clip[edge] + ms, range.start, range.end),
      });
    const label = (
      way: 'earlier' | 'later',
      step: 'minute' | 'seconds',
    ): string => say(way, {edge: name, step: say(step)});
    return (
      <View style={styles.edge}>
        <IconButton
          icon="double-left"
          color={text}
          label={label('earlier', 'minute')}
          onPress={move(-MINUTE)}
        />
        <IconButton
          icon="left"
          color={text}
          label={label('earlier', 'seconds')}
          onPress={move(-10 * SECOND)}
        />
        <View style={styles.moment}>
          <Paragraph quiet>{name}</Paragraph>
          <Text style={styles.time} maxFontSizeMultiplier={1.5}>
            {timeText(clip[edge], zone)}
          </Text>
        </View>
        <IconButton
          icon="right"
          color={text}
          label={label('later', 'seconds')}
          onPress={move(10 * SECOND)}
        />
        <IconButton
          icon="double-right"
          color={text}
          label={label('later', 'minute')}
          onPress={move(MINUTE)}
        />
      </View>
    );
  };

  return (
    <Dialog
      title={say('clipTitle', {camera: camera.name})}
      onClose={() => onChange()}
      note={
        fault
          ? undefined
          : say('clipLength', {length: lengthText(recorded.footageMs)})
      }
      actions={
        <Button
          label={say('saveClip')}
          disabled={fault !== undefined}
          onPress={save}
        />
      }>
      <ScrollView>
        <Group>
          {edgeRow('start', say('clipStart'))}
          {edgeRow('end', say('clipEnd'))}
          <Choice
            label={say('clipLengths')}
            options={LENGTHS_IN_MINUTES}
            value={lengthOf(clip) / MINUTE}
            textOf={count => say('minutes', {count})}
            onChange={count =>
              onChange(fitInside(clip.start, count * MINUTE, range))
            }
          />
        </Group>
      </ScrollView>
      {/* Outside the scroll, so that it is read before saving on a low screen too. */}
      {(fault || recorded.footageMs < lengthOf(clip)) && (
        <Group>
          {fault ? (
            <FormError text={say(fault)} />
          ) : (
            <Paragraph quiet>{say('clipHasGap')}</Paragraph>
          )}
        </Group>
      )}
    </Dialog>
  );
};
