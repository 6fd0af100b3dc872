import {FlashList} from '@shopify/flash-list';
import {type FC, type ReactElement, useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {ListProblems} from '../../../components/LoadStatus';
import {messages as commonMessages} from '../../../components/messages';
import {STAY_AT_TOP} from '../../../components/SearchList';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome} from '../../../helpers/theme';
import {useRetry} from '../../../helpers/useRetry';
import {useSize} from '../../../helpers/useSize';
import {problemOf, serverData} from '../../../store/serverData';
import {messages} from './messages';
import {PresetButton, ROW_HEIGHT} from './PresetButton';
import {type ListedPreset, usePresets} from './usePresets';
import type {Steering} from './useSteering';

const HINT_HEIGHT = 16;

const styles = StyleSheet.create({
  area: {flexGrow: 1, flexShrink: 1},
  more: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 2},
  moreText: {color: chrome.quiet, fontSize: 12, lineHeight: HINT_HEIGHT},
  note: {padding: 2, paddingTop: 12, color: chrome.quiet, fontSize: 13},
});

const COLUMNS = 2;
/** This many rows are kept free, so that a short list moves nothing when it arrives. */
const LEAST_ROWS = 2;
const SEARCH_FROM = 9;

type Cell = ListedPreset | 'search' | 'functions';

function cellsOf(presets: ListedPreset[]): Cell[] {
  const cells: Cell[] = presets.length >= SEARCH_FROM ? ['search'] : [];
  const firstFunction = presets.find(({isFunction}) => isFunction);
  return cells.concat(
    presets.flatMap<Cell>(preset =>
      preset === firstFunction ? ['functions', preset] : preset,
    ),
  );
}

interface Props {
  cameraId: string;
  steering: Steering;
  onChoose(preset: ListedPreset): void;
  onSearch(): void;
}

export const PresetGrid: FC<Props> = ({
  cameraId,
  steering: {controller, enabled},
  onChoose,
  onSearch,
}) => {
  const say = useText(messages);
  const sayCommon = useText(commonMessages);
  const {data, error, refetch} = serverData.usePresetsQuery(cameraId, {
    refetchOnMountOrArgChange: true,
  });
  useRetry(error, refetch);
  const presets = usePresets(cameraId);
  const cells = useMemo(() => cellsOf(presets), [presets]);
  const motion = useValue(controller.motion);
  const [room, onLayout] = useSize();
  const rows =
    Math.ceil(cells.length / COLUMNS) + Number(cells.includes('functions'));
  const height = Math.max(rows, LEAST_ROWS) * ROW_HEIGHT;
  // The hint gives way where it would cut into the only row.
  const hintsAtMore =
    room &&
    presets.length > COLUMNS &&
    room.height < height - 1 &&
    room.height >= ROW_HEIGHT + HINT_HEIGHT;

  const renderCell = (cell: Cell): ReactElement =>
    cell === 'functions' ? (
      <Text role="heading" style={styles.note}>
        {say('functions')}
      </Text>
    ) : cell === 'search' ? (
      <PresetButton
        label={say('search')}
        icon="search"
        disabled={!enabled}
        onPress={onSearch}
      />
    ) : (
      <PresetButton
        label={cell.name}
        icon={cell.isFunction ? 'tool' : 'aim'}
        current={motion.kind === 'preset' && motion.index === cell.index}
        disabled={!enabled}
        onPress={() => onChoose(cell)}
      />
    );

  return (
    <View style={[styles.area, {height}]} onLayout={onLayout}>
      <FlashList
        aria-label={say('presets')}
        role="group"
        data={cells}
        numColumns={COLUMNS}
        persistentScrollbar
        indicatorStyle="white"
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyExtractor={cell => (typeof cell === 'string' ? cell : `#${cell.id}`)}
        getItemType={cell => (cell === 'functions' ? 'heading' : 'button')}
        overrideItemLayout={(layout, cell) => {
          layout.span = cell === 'functions' ? COLUMNS : 1;
        }}
        renderItem={({item}) => renderCell(item)}
        ListHeaderComponent={
          <ListProblems
            problem={problemOf(error)}
            skipped={data?.skipped ?? 0}
            onRetry={refetch}
          />
        }
        ListEmptyComponent={
          error ? null : (
            <Text role="status" style={styles.note}>
              {data ? say('noPresets') : sayCommon('loading')}
            </Text>
          )
        }
      />
      {hintsAtMore && (
        <View style={styles.more} aria-hidden>
          <Text style={styles.moreText} allowFontScaling={false}>
            {say('scrollForMore', {count: presets.length})}
          </Text>
          <Icon name="down" size={10} color={chrome.quiet} />
        </View>
      )}
    </View>
  );
};
