import {type FC, type ReactNode, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Group} from '../../../components/forms/Group';
import {Icon} from '../../../components/icons/Icon';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {UnknownZoneBanner} from '../../../components/UnknownZoneBanner';
import {useText} from '../../../helpers/text';
import {AlwaysDark, useTheme} from '../../../helpers/theme';
import {messages as playbackMessages} from '../messages';
import {useLowScreen} from '../useLowScreen';
import {messages} from './messages';
import {PeriodInputs} from './PeriodInputs';
import {PeriodRefusal} from './PeriodRefusal';
import type {PeriodForm} from './usePeriodForm';

const styles = StyleSheet.create({
  page: {flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center'},
  inputs: {flexGrow: 0},
  outcome: {minHeight: 120},
});

interface Props {
  form: PeriodForm;
  cameraNames: string;
  /** How the last search went, while it has no footage to show. */
  outcome: ReactNode;
  onChooseCameras(): void;
}

/** The whole form. Only its inputs scroll, so that its button and a refusal are always seen. */
export const SearchPage: FC<Props> = ({
  form,
  cameraNames,
  outcome,
  onChooseCameras,
}) => {
  const say = useText(messages);
  const {text} = useTheme();
  const title = useText(playbackMessages)('title');
  const low = useLowScreen();
  const scroll = useRef<ScrollView>(null);

  const submit = (): void => {
    form.submit();
    // The outcome appears above the inputs, which may have been scrolled.
    scroll.current?.scrollTo({y: 0});
  };

  return (
    <Screen
      title={title}
      actions={
        low && (
          <AlwaysDark>
            <Button label={say('show')} onPress={submit} />
          </AlwaysDark>
        )
      }>
      <View style={styles.page}>
        <ScrollView ref={scroll} style={styles.inputs}>
          <UnknownZoneBanner />
          {outcome && <View style={styles.outcome}>{outcome}</View>}
          <ListRow
            icon="video-camera"
            title={say('cameras')}
            detail={cameraNames}
            onPress={onChooseCameras}>
            <Icon name="right" size={14} color={text} />
          </ListRow>
          <PeriodInputs form={form} />
        </ScrollView>
        <PeriodRefusal form={form} />
        {!low && (
          <Group>
            <Button kind="filled" label={say('show')} onPress={submit} />
          </Group>
        )}
      </View>
    </Screen>
  );
};
