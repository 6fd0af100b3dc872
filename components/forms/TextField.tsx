import type {FC, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {themed, TOUCH, useTheme} from '../../helpers/theme';
import {Field} from './Field';

const useLook = themed(theme => ({
  input: {minHeight: TOUCH, padding: 0, color: theme.text, fontSize: 16},
}));

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** A search box, whose label is its placeholder. */
  search?: boolean;
}

export const TextField: FC<Props> = ({label, error, search, ...input}) => (
  <Field label={search ? undefined : label} error={error}>
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      placeholder={search ? label : undefined}
      placeholderTextColor={useTheme().quietText}
      returnKeyType={search ? 'search' : 'next'}
      style={useLook().input}
      {...input}
    />
  </Field>
);
