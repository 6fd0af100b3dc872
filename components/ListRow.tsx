import type {FC, PropsWithChildren} from 'react';
import {
  Pressable,
  type PressableProps,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {themed, TOUCH, useTheme} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';

const useLook = themed(theme => ({
  row: {
    minHeight: TOUCH + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 10,
    paddingHorizontal: 20,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  selected: {backgroundColor: theme.selected},
  pressed: {backgroundColor: theme.pressed},
  disabled: {opacity: 0.45},
  words: {flex: 1},
  title: {color: theme.text, fontSize: 16},
  detail: {color: theme.quietText, fontSize: 13, marginTop: 2},
}));

interface Props extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  detail?: string;
  icon?: IconName;
  selected?: boolean;
  onPress(): void;
}

export const ListRow: FC<PropsWithChildren<Props>> = ({
  title,
  detail,
  icon,
  selected,
  children,
  onPress,
  ...state
}) => {
  const styles = useLook();
  const {text} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${title}, ${detail}` : title}
      {...state}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.row,
        selected && styles.selected,
        pressed && styles.pressed,
        state.disabled && styles.disabled,
      ]}>
      {icon && <Icon name={icon} color={text} />}
      <View style={styles.words}>
        <Text style={styles.title} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && <Text style={styles.detail}>{detail}</Text>}
      </View>
      {children}
    </Pressable>
  );
};
