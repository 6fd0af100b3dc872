import {type FC, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Group, Paragraph} from '../../components/forms/Group';
import {every, SECOND} from '../../core/clock';
import {localDay, monthTotal} from '../../core/usage';
import {bytesText} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {useIsVisible} from '../../helpers/visibility';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectUsageDays, usageReset} from '../../store/usage';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export const DataUsage: FC = () => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const {clock, usage} = useServices();
  const visible = useIsVisible();
  // Hidden, it does not render for each count of a playing grid.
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

  const reset = (): void => {
    usage.flush();
    dispatch(usageReset());
  };

  const row = (label: string, bytes: number) => {
    const figure = bytes
      ? say('about', {size: bytesText(bytes)})
      : bytesText(0);
    return (
      <View
        accessible
        role="group"
        aria-label={`${label}, ${figure}`}
        style={styles.row}>
        <Paragraph>{label}</Paragraph>
        <Paragraph>{figure}</Paragraph>
      </View>
    );
  };

  return (
    <Group heading={say('usage')}>
      {row(say('today'), days[today] ?? 0)}
      {row(say('month'), monthTotal(days, today))}
      <Paragraph quiet>{say('usageNote')}</Paragraph>
      <Button kind="outlined" label={say('reset')} onPress={reset} />
    </Group>
  );
};
