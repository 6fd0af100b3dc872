import type {FC} from 'react';
import {ScrollView} from 'react-native';
import {Dialog} from '../../../components/Dialog';
import {useText} from '../../../helpers/text';
import {messages} from './messages';
import {PeriodForm, type PeriodFormProps} from './PeriodForm';

/** The form, unfolded over the footage. */
export const PeriodDialog: FC<PeriodFormProps & {onCancel(): void}> = ({
  onCancel,
  ...form
}) => (
  <Dialog title={useText(messages)('period')} onClose={onCancel}>
    <ScrollView>
      <PeriodForm {...form} />
    </ScrollView>
  </Dialog>
);
