import type {FC, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {ListRow} from '../../../components/ListRow';
import {useText} from '../../../helpers/text';
import {useTheme} from '../../../helpers/theme';
import {messages} from './messages';
import {PeriodForm, type PeriodFormProps} from './PeriodForm';

const styles = StyleSheet.create({
  page: {width: '100%', maxWidth: 640, alignSelf: 'center'},
  outcome: {minHeight: 120},
});

interface Props extends PeriodFormProps {
  cameraNames: string;
  /** How the last search went, while it has no footage to show. */
  outcome: ReactNode;
  onChooseCameras(): void;
}

export const SearchPage: FC<Props> = ({
  cameraNames,
  outcome,
  onChooseCameras,
  ...form
}) => {
  const say = useText(messages);
  const {text} = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {outcome && <View style={styles.outcome}>{outcome}</View>}
      <ListRow
        icon="video-camera"
        title={say('cameras')}
        detail={cameraNames}
        onPress={onChooseCameras}>
        <Icon name="right" size={14} color={text} />
      </ListRow>
      <PeriodForm {...form} />
    </ScrollView>
  );
};
