import type {TopBarProps} from '../../components/TopBar';
import type {Span} from '../../core/model';
import {dayText, timeText} from '../../helpers/format';
import {useText} from '../../helpers/text';
import {useAppSelector} from '../../store/hooks';
import {selectZone} from '../../store/view';
import {messages} from './messages';

/** The form, folded into the top bar. */
export function usePeriodHeading(
  {start, end}: Span,
  onPress: () => void,
): TopBarProps {
  const say = useText(messages);
  const zone = useAppSelector(selectZone);
  const fromTo = (textOf: (at: number) => string): string =>
    say('fromTo', {from: textOf(start), to: textOf(end)});
  const dayOf = (at: number): string => dayText(at, zone, 'EEE d MMM');
  const times = fromTo(at => timeText(at, zone).slice(0, 5));
  const days = dayOf(start) === dayOf(end) ? dayOf(start) : fromTo(dayOf);
  return {
    title: times,
    subtitle: days,
    titleAction: {label: say('period', {times, days}), onPress},
  };
}
