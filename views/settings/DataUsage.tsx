import {type FC, useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {Group, Paragraph} from '../../components/forms/Group';
import {every, SECOND} from '../../core/clock';
import {localDay, monthTotal} from '../../core/usage';
import {bytesText} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {useIsVisible} from '../../helpers/visibility';
import {useAppSelector} from '../../store/hooks';
import {selectUsageDays} from '../../store/usage';
import {messages} from './messages';
import {ValueRow} from './ValueRow';

export const DataUsage: FC<{onReset(): void}> = ({onReset}) => {
  const say = useText(messages);
  const {clock, usage} = useServices();
  const visible = useIsVisible();
  // While it is hidden, it does not render for each count of a playing grid.
  const days =
    useAppSelector(state => (visible ? selectUsageDays(state) : undefined)) ??
    {};
  const [today, setToday] = useState(() => localDay(clock.now()));

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    const turnDay = (): void => setToday(localDay(clock.now()));
    usage.flush();
    turnDay();
    return every(clock, SECOND, turnDay);
  }, [clock, usage, visible]);

  const figure = (bytes: number): string =>
    bytes ? say('about', {size: bytesText(bytes)}) : bytesText(0);

  return (
    <Group heading={say('usage')}>
      <ValueRow label={say('today')} value={figure(days[today] ?? 0)} />
      <ValueRow label={say('month')} value={figure(monthTotal(days, today))} />
      <Paragraph quiet>{say('usageNote')}</Paragraph>
      <Button kind="outlined" label={say('reset')} onPress={onReset} />
    </Group>
  );
};
