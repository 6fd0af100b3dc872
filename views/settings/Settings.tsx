import {type FC, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Group, Paragraph} from '../../components/forms/Group';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {LayoutChoice} from '../../components/LayoutChoice';
import {Screen} from '../../components/Screen';
import {useServices} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {selectAccount, selectOwner} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  defaultGridSizeChosen,
  savesMobileDataChosen,
  selectSavesMobileData,
} from '../../store/preferences';
import {selectDefaultGridSize} from '../../store/selectors';
import {signOut} from '../../store/sessionThunks';
import {usageReset} from '../../store/usage';
import {DataUsage} from './DataUsage';
import {messages} from './messages';
import {Support} from './Support';

const styles = StyleSheet.create({
  page: {width: '100%', maxWidth: 560, alignSelf: 'center', paddingBottom: 16},
});

export const Settings: FC = () => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const {usage} = useServices();
  const account = useAppSelector(selectAccount);
  const owner = useAppSelector(selectOwner);
  const defaultSize = useAppSelector(selectDefaultGridSize);
  const savesMobileData = useAppSelector(selectSavesMobileData);
  const [leaving, setLeaving] = useState(false);
  const [resetting, setResetting] = useState(false);

  const reset = (): void => {
    setResetting(false);
    usage.flush();
    dispatch(usageReset());
  };

  const leave = (): void => {
    setLeaving(true);
    dispatch(signOut());
  };

  return (
    <>
      <Screen title={say('title')}>
        <ScrollView contentContainerStyle={styles.page}>
          <DataUsage onReset={() => setResetting(true)} />
          <SwitchRow
            title={say('saveMobileData')}
            detail={say('saveMobileDataNote')}
            value={savesMobileData}
            onChange={on => dispatch(savesMobileDataChosen(on))}
          />

          <Group heading={say('layout')}>
            <LayoutChoice
              value={defaultSize}
              onChange={size => dispatch(defaultGridSizeChosen({owner, size}))}
            />
            <Paragraph quiet>{say('layoutNote')}</Paragraph>
          </Group>
          <Group heading={say('account')}>
            <Paragraph>{account?.user.displayName}</Paragraph>
            <Button
              kind="outlined"
              label={say('signOut')}
              disabled={leaving}
              onPress={leave}
            />
          </Group>
          <Support />
        </ScrollView>
      </Screen>
      {resetting && (
        <Dialog
          title={say('resetTitle')}
          onClose={() => setResetting(false)}
          actions={
            <Button kind="danger" label={say('confirmReset')} onPress={reset} />
          }>
          <Group>
            <Paragraph>{say('resetNote')}</Paragraph>
          </Group>
        </Dialog>
      )}
    </>
  );
};
