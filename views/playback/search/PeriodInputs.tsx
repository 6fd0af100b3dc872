import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/forms/Field';
import {Group, Paragraph} from '../../../components/forms/Group';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {
  EDGES,
  lastHour,
  lastNight,
  occurrences,
  withDays,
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
import type {PeriodForm} from './usePeriodForm';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  fields: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  times: {flexGrow: 2, flexShrink: 1},
});

export const PeriodInputs: FC<{form: PeriodForm}> = ({form}) => {
  const say = useText(messages);
  const sayOfClocks = useText(playbackMessages);
  const {text, pressed} = useTheme();
  const {serverNow} = useServices().session;
  const zone = useAppSelector(selectZone);
  const {fields, edit, showShortcut} = form;
  const place = zoneName(serverNow(), zone);
  const repeated = EDGES.filter(edge => occurrences(fields, edge, zone) > 1);

  const picker = (field: 'day' | 'start' | 'end'): ReactNode => (
    <Field label={say(field)}>
      <MomentPicker
        mode={field === 'day' ? 'date' : 'time'}
        label={say(field)}
        color={text}
        pressedColor={pressed}
        value={fields[field]}
        onChange={value =>
          edit(
            field === 'day'
              ? withDays(fields, {day: value})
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
            onChange={repeat => edit(withRepeat(fields, edge, repeat))}
          />
        ))}
      </Group>
      <SwitchRow
        title={say('endsNextDay')}
        value={fields.endsNextDay}
        onChange={endsNextDay => edit(withDays(fields, {endsNextDay}))}
      />
    </>
  );
};
