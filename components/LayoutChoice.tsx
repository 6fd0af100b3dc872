import type {FC} from 'react';
import {GRID_SIZES, type GridSize} from '../core/paging';
import {useText} from '../helpers/text';
import {Choice} from './forms/Choice';
import {messages} from './messages';

interface Props {
  value: GridSize;
  onChange(size: GridSize): void;
  dark?: boolean;
}

export const LayoutChoice: FC<Props> = props => {
  const say = useText(messages);
  return (
    <Choice
      {...props}
      label={say('layout')}
      options={GRID_SIZES}
      textOf={String}
      labelOf={count => say('tiles', {count})}
    />
  );
};
