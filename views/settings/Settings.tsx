import {type FC, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Group, Paragraph} from '../../components/forms/Group';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {LayoutChoice} from '../../components/LayoutChoice';
import {Screen} from '../../components/Screen';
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
import {DataUsage} from './DataUsage';
import {messages} from './messages';

const styles = StyleSheet.create({
  page: {width: '100%', maxWidth: 560, alignSelf: 'center', paddingBottom: 16},
});

export const Settings: FC = () => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const owner = useAppSelector(selectOwner);
  const defaultSize = useAppSelector(selectDefaultGridSize);
  const savesMobileData = useAppSelector(selectSavesMobileData);
  const [leaving, setLeaving] = useState(false);

  const leave = (): void => {
    setLeaving(true);
    dispatch(signOut());
  };

  return (
    <Screen title={say('title')}>
      <ScrollView contentContainerStyle={styles.page}>
        <DataUsage />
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
          <Paragraph quiet>{account?.serverUrl}</Paragraph>
          <Button
            kind="outlined"
            label={say('signOut')}
            disabled={leaving}
            onPress={leave}
          />
        </Group>
        <Group heading={say('support')}>
          <Paragraph>{say('supportNote')}</Paragraph>
        </Group>
      </ScrollView>
    </Screen>
  );
};
