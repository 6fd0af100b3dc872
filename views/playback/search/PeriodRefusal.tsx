import type {FC} from 'react';
import {Button} from '../../../components/Button';
import {FormError} from '../../../components/forms/Field';
import {Group} from '../../../components/forms/Group';
import {spanOfFields, untilNow, withDays} from '../../../core/playback/range';
import {useServices} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages as playbackMessages} from '../messages';
import {messages} from './messages';
import type {PeriodForm} from './usePeriodForm';

/** Says why a period was refused, and offers the likely correction in one tap. */
export const PeriodRefusal: FC<{form: PeriodForm}> = ({form}) => {
  const say = useText(messages);
  const sayOfClocks = useText(playbackMessages);
  const {serverNow} = useServices().session;
  const zone = useAppSelector(selectZone);
  const {fields, fault} = form;
  if (!fault) {
    return null;
  }

  const reason =
    fault === 'startSkipped' || fault === 'endSkipped'
      ? sayOfClocks('skippedTime', {
          time: fault === 'startSkipped' ? fields.start : fields.end,
        })
      : say(fault);

  return (
    <Group>
      <FormError text={reason} />
      {fault === 'endBeforeStart' && (
        <Button
          label={say('offerNextDay')}
          onPress={() => form.submit(withDays(fields, {endsNextDay: true}))}
        />
      )}
      {fault === 'endsInFuture' && (
        <Button
          label={say('offerUntilNow')}
          onPress={() =>
            form.showShortcut(untilNow(spanOfFields(fields, zone), serverNow()))
          }
        />
      )}
    </Group>
  );
};
