import type {FC} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {useText} from '../../../helpers/text';
import {messages} from './messages';
import {PeriodInputs} from './PeriodInputs';
import {PeriodRefusal} from './PeriodRefusal';
import type {PeriodForm} from './usePeriodForm';

/** The form, unfolded over the footage. */
export const PeriodDialog: FC<{form: PeriodForm; onCancel(): void}> = ({
  form,
  onCancel,
}) => {
  const say = useText(messages);
  return (
    <Dialog
      title={say('period')}
      onClose={onCancel}
      actions={<Button label={say('show')} onPress={form.submit} />}>
      <ScrollView>
        <PeriodInputs form={form} />
      </ScrollView>
      <PeriodRefusal form={form} />
    </Dialog>
  );
};
