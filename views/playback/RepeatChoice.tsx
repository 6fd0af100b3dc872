import type {FC} from 'react';
import {Choice} from '../../components/forms/Choice';
import {useText} from '../../helpers/text';
import {messages} from './messages';

const REPEATS = [0, 1];

interface Props {
  time: string;
  value: number;
  onChange(repeat: number): void;
}

/** Chooses between the two moments of a time that the clocks repeat. */
export const RepeatChoice: FC<Props> = ({time, ...choice}) => {
  const say = useText(messages);
  return (
    <Choice
      {...choice}
      label={say('repeated', {time})}
      options={REPEATS}
      textOf={repeat => say('repeat', {repeat, time})}
    />
  );
};
