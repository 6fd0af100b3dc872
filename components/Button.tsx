import type {FC} from 'react';
import {Pressable, Text} from 'react-native';
import {themed, TOUCH} from '../helpers/theme';

const useLook = themed(theme => ({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {color: theme.link, fontSize: 16, textAlign: 'center'},
  filled: {minHeight: 48, backgroundColor: theme.text},
  filledText: {color: theme.page, fontWeight: '600'},
  outlined: {borderWidth: 1, borderColor: theme.outline},
  outlinedText: {color: theme.text},
  plain: {},
  plainText: {color: theme.text},
  link: {},
  linkText: {},
  danger: {},
  dangerText: {color: theme.error},
  grow: {flexGrow: 1},
  faded: {opacity: 0.5},
}));

interface Props {
  label: string;
  onPress(): void;
  kind?: 'link' | 'plain' | 'filled' | 'outlined' | 'danger';
  /** What is written, where the label says more than there is room for. */
  text?: string;
  grow?: boolean;
  disabled?: boolean;
}

export const Button: FC<Props> = ({
  label,
  onPress,
  kind = 'link',
  text = label,
  grow,
  disabled,
}) => {
  const styles = useLook();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        styles[kind],
        grow && styles.grow,
        (pressed || disabled) && styles.faded,
      ]}>
      <Text style={[styles.text, styles[`${kind}Text`]]}>{text}</Text>
    </Pressable>
  );
};
