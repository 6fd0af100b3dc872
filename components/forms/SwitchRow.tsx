import type {FC} from 'react';
import {View} from 'react-native';
import {themed} from '../../helpers/theme';
import {ListRow} from '../ListRow';

const useLook = themed(theme => ({
  track: {
    width: 42,
    padding: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: theme.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: theme.link,
    borderColor: theme.link,
  },
  thumb: {
    width: 16,
    height: 16,
    borderRadius: 8,
    backgroundColor: theme.outline,
  },
  thumbOn: {backgroundColor: theme.onLink},
}));

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export const SwitchRow: FC<Props> = ({value, onChange, ...row}) => {
  const styles = useLook();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </ListRow>
  );
};
