import {useState} from 'react';
import type {Span} from '../../../core/model';
import {
  faultOfFields,
  fieldsOfSpan,
  firstFields,
  type PeriodFault,
  type PeriodFields,
  spanOfFields,
} from '../../../core/playback/range';
import {useServices} from '../../../helpers/services';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';

interface FormState {
  fields: PeriodFields;
  /** Why the last submit was refused. Any edit clears it. */
  fault?: PeriodFault;
}

export interface PeriodForm extends FormState {
  edit(fields: PeriodFields): void;
  submit(fields?: PeriodFields): void;
  /** Shows a period that the user did not type, and puts it in the fields. */
  showShortcut(period: Span, startAt?: number): void;
}

export function usePeriodForm(
  onShow: (period: Span, startAt?: number) => void,
): PeriodForm {
  const {serverNow} = useServices().session;
  const zone = useAppSelector(selectZone);
  const [state, setState] = useState<FormState>(() => ({
    fields: firstFields(serverNow(), zone),
  }));
  return {
    ...state,
    edit: fields => setState({fields}),
    submit(fields = state.fields) {
      const fault = faultOfFields(fields, zone, serverNow());
      setState({fields, fault});
      if (!fault) {
        onShow(spanOfFields(fields, zone));
      }
    },
    showShortcut(shortcut, startAt) {
      setState({fields: {...fieldsOfSpan(shortcut, zone), shortcut}});
      onShow(shortcut, startAt);
    },
  };
}
