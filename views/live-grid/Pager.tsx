import type {FC} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {IconButton} from '../../components/icons/IconButton';
import {LayoutChoice} from '../../components/LayoutChoice';
import type {GridSize} from '../../core/paging';
import {useText} from '../../helpers/text';
import {chrome} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  pages: {flexDirection: 'row', alignItems: 'center'},
  page: {color: chrome.white, fontSize: 14, fontVariant: ['tabular-nums']},
});

interface Props {
  size: GridSize;
  page: number;
  pages: number;
  onSize(size: GridSize): void;
  onTurn(pages: number): void;
}

export const Pager: FC<Props> = ({size, page, pages, onSize, onTurn}) => {
  const say = useText(messages);
  return (
    <View style={styles.bar}>
      <LayoutChoice dark value={size} onChange={onSize} />
      <View style={styles.pages}>
        <IconButton
          icon="left"
          label={say('previous')}
          disabled={page <= 1}
          onPress={() => onTurn(-1)}
        />
        <Text
          aria-live="polite"
          style={styles.page}
          maxFontSizeMultiplier={1.3}>
          {say('page', {page, pages})}
        </Text>
        <IconButton
          icon="right"
          label={say('next')}
          disabled={page >= pages}
          onPress={() => onTurn(1)}
        />
      </View>
    </View>
  );
};
