import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {SearchList} from '../../../components/SearchList';
import {limits} from '../../../core/limits';
import type {Camera} from '../../../core/model';
import {useText} from '../../../helpers/text';
import {messages} from './messages';

const styles = StyleSheet.create({list: {height: 460, flexShrink: 1}});

interface Props {
  cameras: Camera[];
  initialIds: string[];
  onDone(ids: string[]): void;
  onCancel(): void;
}

export const CameraChooser: FC<Props> = ({
  cameras,
  initialIds,
  onDone,
  onCancel,
}) => {
  const say = useText(messages);
  const [ids, setIds] = useState(initialIds);
  const full = ids.length >= limits.playbackCameras;

  const renderRow = ({id, name}: Camera) => (
    <SwitchRow
      title={name}
      value={ids.includes(id)}
      disabled={full && !ids.includes(id)}
      onChange={chosen =>
        setIds(chosen ? [...ids, id] : ids.filter(other => other !== id))
      }
    />
  );

  return (
    <Dialog
      title={say('chooseCameras', {most: limits.playbackCameras})}
      onClose={onCancel}
      actions={
        <Button
          label={say('done')}
          disabled={!ids.length}
          onPress={() => onDone(ids)}
        />
      }>
      <View style={styles.list}>
        <SearchList
          label={say('searchCameras')}
          items={cameras}
          renderRow={renderRow}
        />
      </View>
    </Dialog>
  );
};
