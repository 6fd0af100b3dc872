import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {searchByName} from '../core/search';
import {useText} from '../helpers/text';
import {useTopRowsFirst} from '../helpers/useTopRowsFirst';
import {Group} from './forms/Group';
import {TextField} from './forms/TextField';
import {messages} from './messages';
import {Notice} from './Notice';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'refreshing' | 'onRefresh'
> {
  label: string;
  items: Item[];
  renderRow(item: Item): ReactElement;
}

/** A new first row is shown, not scrolled out of sight. */
export const STAY_AT_TOP = {disabled: true};

/** A list of named things under a search box. */
export function SearchList<Item extends {id: string; name: string}>({
  label,
  items,
  renderRow,
  ...refresh
}: Props<Item>): ReactNode {
  const say = useText(messages);
  const [typed, setTyped] = useState('');
  const search = useMemo(() => searchByName(items), [items]);
  // This must not be deferred: FlashList forgets rows as it renders, and throws if one is measured before the commit.
  const found = useTopRowsFirst(useMemo(() => search(typed), [search, typed]));
  return (
    <>
      <Group>
        <TextField search label={label} value={typed} onChangeText={setTyped} />
      </Group>
      <FlashList
        {...refresh}
        data={found}
        keyExtractor={item => item.id}
        renderItem={({item}) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_TOP}
        ListEmptyComponent={
          <Notice text={say('noMatch', {typed: typed.trim()})} />
        }
      />
    </>
  );
}
