import {FlashList} from '@shopify/flash-list';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Paragraph} from '../../components/forms/Group';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {IconButton} from '../../components/icons/IconButton';
import {Pending} from '../../components/LoadStatus';
import {Screen} from '../../components/Screen';
import {showFilter} from '../../helpers/navigation';
import {useText} from '../../helpers/text';
import {useDeferredWhileHidden} from '../../helpers/useDeferredWhileHidden';
import {useSiteCameras} from '../../helpers/useSiteCameras';
import {useTopRowsFirst} from '../../helpers/useTopRowsFirst';
import {setHidden, showAllCameras} from '../../store/cameraThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectHiddenCount,
  selectHiddenIds,
  selectSiteCameras,
} from '../../store/selectors';
import {messages} from './messages';

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 4,
    paddingLeft: 20,
    paddingRight: 8,
  },
});

const CameraSwitches: FC = () => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const cameras = useDeferredWhileHidden(useAppSelector(selectSiteCameras));
  const rows = useTopRowsFirst(cameras);
  const hidden = useAppSelector(selectHiddenIds);
  const hiddenCount = useAppSelector(selectHiddenCount);
  return (
    <>
      <View style={styles.heading}>
        <Paragraph quiet>
          {say('shown', {
            shown: cameras.length - hiddenCount,
            total: cameras.length,
          })}
        </Paragraph>
        <Button
          label={say('showAll')}
          disabled={!hiddenCount}
          onPress={() => dispatch(showAllCameras())}
        />
      </View>
      <FlashList
        data={rows}
        extraData={hidden}
        keyExtractor={({id}) => id}
        renderItem={({item: {id, name, online}}) => (
          <SwitchRow
            title={name}
            detail={online ? undefined : say('offline')}
            value={!hidden.has(id)}
            onChange={shown => dispatch(setHidden([id], !shown))}
          />
        )}
      />
    </>
  );
};

export const CameraFilter: FC = () => {
  const say = useText(messages);
  const {loaded, problem, retry} = useSiteCameras();
  const drawn = useDeferredWhileHidden(loaded);
  return (
    <Screen
      drawer
      title={say('title')}
      actions={
        <IconButton
          icon="close"
          label={say('close')}
          onPress={() => showFilter(false)}
        />
      }>
      {loaded && drawn ? (
        <CameraSwitches />
      ) : (
        <Pending problem={problem} onRetry={retry} />
      )}
    </Screen>
  );
};
