import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Field, FormError} from '../../components/forms/Field';
import {Group, Paragraph} from '../../components/forms/Group';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Icon} from '../../components/icons/Icon';
import {ListRow} from '../../components/ListRow';
import type {Camera, Span} from '../../core/model';
import {
  faultOfDraft,
  lastHour,
  lastNight,
  type RangeDraft,
  type RangeFault,
  spanOfDraft,
  untilNow,
} from '../../core/playback/range';
import {MomentPicker} from '../../device/MomentPicker';
import {zoneName} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {useTheme} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectZone} from '../../store/view';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  fields: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
});

interface Props {
  cameras: Camera[];
  draft: RangeDraft;
  onDraft(draft: RangeDraft): void;
  onChooseCameras(): void;
  onShow(range: Span): void;
}

export const SearchForm: FC<Props> = ({
  cameras,
  draft,
  onDraft,
  onChooseCameras,
  onShow,
}) => {
  const say = useText(messages);
  const {text, pressed} = useTheme();
  const {serverNow} = useServices().session;
  const zone = useAppSelector(selectZone);
  /** Tied to the draft it was found in, so that any edit clears it. */
  const [refused, setRefused] = useState<{
    draft: RangeDraft;
    fault: RangeFault;
  }>();
  const fault = refused?.draft === draft ? refused.fault : undefined;
  const place = zoneName(serverNow(), zone);

  const submit = (next: RangeDraft): void => {
    const found = faultOfDraft(next, zone, serverNow());
    if (found) {
      onDraft(next);
      setRefused({draft: next, fault: found});
    } else {
      onShow(spanOfDraft(next, zone));
    }
  };

  const picker = (field: 'day' | 'start' | 'end') => (
    <Field label={say(field)}>
      <MomentPicker
        mode={field === 'day' ? 'date' : 'time'}
        label={say(field)}
        color={text}
        pressedColor={pressed}
        value={draft[field]}
        onChange={value => onDraft({...draft, [field]: value})}
      />
    </Field>
  );

  return (
    <>
      <ListRow
        icon="video-camera"
        title={say('cameras')}
        detail={cameras.map(({name}) => name).join(', ')}
        onPress={onChooseCameras}>
        <Icon name="right" size={14} color={text} />
      </ListRow>
      <Group>
        <View style={styles.row}>
          <Button
            grow
            kind="outlined"
            label={say('lastHour')}
            onPress={() => onShow(lastHour(serverNow()))}
          />
          <Button
            grow
            kind="outlined"
            label={say('lastNight')}
            onPress={() => onShow(lastNight(serverNow(), zone))}
          />
        </View>
        {picker('day')}
        <View style={styles.fields}>
          {picker('start')}
          {picker('end')}
        </View>
        {place !== undefined && (
          <Paragraph quiet>{say('zone', {zone: place})}</Paragraph>
        )}
      </Group>
      <SwitchRow
        title={say('endsNextDay')}
        value={draft.endsNextDay}
        onChange={endsNextDay => onDraft({...draft, endsNextDay})}
      />
      <Group>
        {fault && <FormError text={say(fault)} />}
        {fault === 'endBeforeStart' && (
          <Button
            label={say('offerNextDay')}
            onPress={() => submit({...draft, endsNextDay: true})}
          />
        )}
        {fault === 'endsInFuture' && (
          <Button
            label={say('offerUntilNow')}
            onPress={() =>
              onShow(untilNow(spanOfDraft(draft, zone), serverNow()))
            }
          />
        )}
        <Button
          kind="filled"
          label={say('show')}
          onPress={() => submit(draft)}
        />
      </Group>
    </>
  );
};
