import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Dialog} from '../../../components/Dialog';
import {Paragraph} from '../../../components/forms/Group';
import {ListRow} from '../../../components/ListRow';
import {SearchList} from '../../../components/SearchList';
import {useText} from '../../../helpers/text';
import {messages} from './messages';
import {type ListedPreset, usePresets} from './usePresets';

const styles = StyleSheet.create({list: {height: 480, flexShrink: 1}});

interface Props {
  cameraId: string;
  onChoose(preset: ListedPreset): void;
  onClose(): void;
}

/** The search is a dialog, because the keyboard would cover the whole panel. */
export const PresetSearch: FC<Props> = ({cameraId, onChoose, onClose}) => {
  const say = useText(messages);
  return (
    <Dialog title={say('search')} onClose={onClose}>
      <View style={styles.list}>
        <SearchList
          label={say('presetName')}
          items={usePresets(cameraId)}
          renderRow={preset => (
            <ListRow
              icon={preset.isFunction ? 'tool' : 'aim'}
              title={preset.name}
              onPress={() => onChoose(preset)}>
              {preset.isFunction && (
                <Paragraph quiet>{say('function')}</Paragraph>
              )}
            </ListRow>
          )}
        />
      </View>
    </Dialog>
  );
};
