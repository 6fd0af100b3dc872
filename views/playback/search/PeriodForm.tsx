import {type FC, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Field, FormError} from '../../../components/forms/Field';
import {Group, Paragraph} from '../../../components/forms/Group';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import type {Span} from '../../../core/model';
import {
  EDGES,
  faultOfFields,
  fieldsOfSpan,
  lastHour,
  lastNight,
  occurrences,
  type PeriodFault,
  type PeriodFields,
  spanOfFields,
  untilNow,
  withRepeat,
  withTime,
} from '../../../core/playback/range';
import {MomentPicker} from '../../../device/MomentPicker';
import {zoneName} from '../../../helpers/format';
import {useServices} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {useTheme} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages as playbackMessages} from '../messages';
import {RepeatChoice} from '../RepeatChoice';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  fields: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  times: {flexGrow: 2, flexShrink: 1},
});

export interface PeriodFormProps {
  fields: PeriodFields;
  onChange(fields: PeriodFields): void;
  onShow(period: Span): void;
}

export const PeriodForm: FC<PeriodFormProps> = ({fields, onChange, onShow}) => {
  const say = useText(messages);
  const sayOfClocks = useText(playbackMessages);
  const {text, pressed} = useTheme();
  const {serverNow} = useServices().session;
  const zone = useAppSelector(selectZone);
  // The fault is kept with the fields that it was found in, so that any edit clears it.
  const [refused, setRefused] = useState<[PeriodFields, PeriodFault]>();
  const fault = refused?.[0] === fields ? refused[1] : undefined;
  const place = zoneName(serverNow(), zone);
  const repeated = EDGES.filter(edge => occurrences(fields, edge, zone) > 1);

  const submit = (next: PeriodFields): void => {
    const found = faultOfFields(next, zone, serverNow());
    onChange(next);
    if (found) {
      setRefused([next, found]);
    } else {
      onShow(spanOfFields(next, zone));
    }
  };

  const showShortcut = (shortcut: Span): void => {
    onChange({...fieldsOfSpan(shortcut, zone), shortcut});
    onShow(shortcut);
  };

  const setByHand = (change: Partial<PeriodFields>): PeriodFields => ({
    ...fields,
    ...change,
    shortcut: undefined,
  });

  const explain = (kind: PeriodFault): string =>
    kind === 'startSkipped' || kind === 'endSkipped'
      ? sayOfClocks('skippedTime', {
          time: kind === 'startSkipped' ? fields.start : fields.end,
        })
      : say(kind);

  const picker = (field: 'day' | 'start' | 'end'): ReactNode => (
    <Field label={say(field)}>
      <MomentPicker
        mode={field === 'day' ? 'date' : 'time'}
        label={say(field)}
        color={text}
        pressedColor={pressed}
        value={fields[field]}
        onChange={value =>
          onChange(
            field === 'day'
              ? setByHand({day: value})
              : withTime(fields, field, value, zone),
          )
        }
      />
    </Field>
  );

  return (
    <>
      <Group>
        <View style={styles.row}>
          <Button
            grow
            kind="outlined"
            label={say('lastHour')}
            onPress={() => showShortcut(lastHour(serverNow()))}
          />
          <Button
            grow
            kind="outlined"
            label={say('lastNight')}
            onPress={() => showShortcut(lastNight(serverNow(), zone))}
          />
        </View>
        <View style={styles.fields}>
          {picker('day')}
          <View style={[styles.fields, styles.times]}>
            {picker('start')}
            {picker('end')}
          </View>
        </View>
        {place !== undefined && (
          <Paragraph quiet>{say('zone', {zone: place})}</Paragraph>
        )}
        {repeated[0] && (
          <Paragraph quiet>
            {sayOfClocks('repeated', {time: fields[repeated[0]]})}
          </Paragraph>
        )}
        {repeated.map(edge => (
          <RepeatChoice
            key={edge}
            time={fields[edge]}
            value={fields.repeats?.[edge] ?? 0}
            onChange={repeat => onChange(withRepeat(fields, edge, repeat))}
          />
        ))}
      </Group>
      <SwitchRow
        title={say('endsNextDay')}
        value={fields.endsNextDay}
        onChange={endsNextDay => onChange(setByHand({endsNextDay}))}
      />
      <Group>
        {fault && <FormError text={explain(fault)} />}
        {fault === 'endBeforeStart' && (
          <Button
            label={say('offerNextDay')}
            onPress={() => submit(setByHand({endsNextDay: true}))}
          />
        )}
        {fault === 'endsInFuture' && (
          <Button
            label={say('offerUntilNow')}
            onPress={() =>
              showShortcut(untilNow(spanOfFields(fields, zone), serverNow()))
            }
          />
        )}
        <Button
          kind="filled"
          label={say('show')}
          onPress={() => submit(fields)}
        />
      </Group>
    </>
  );
};
