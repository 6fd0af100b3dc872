import type {FC, PropsWithChildren} from 'react';
import {Text, View} from 'react-native';
import {themed} from '../../helpers/theme';

const useLook = themed(theme => ({
  field: {flexGrow: 1, marginVertical: 6},
  label: {color: theme.quietText, fontSize: 13},
  line: {borderBottomWidth: 1, borderColor: theme.outline},
  wrong: {borderColor: theme.error},
  error: {marginTop: 4, color: theme.error, fontSize: 14},
}));

export const FormError: FC<{text: string}> = ({text}) => (
  <Text role="alert" style={useLook().error}>
    {text}
  </Text>
);

/** An underlined input, with its label above and its error below. */
export const Field: FC<PropsWithChildren<{label?: string; error?: string}>> = ({
  label,
  error,
  children,
}) => {
  const styles = useLook();
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text style={styles.label} aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.line, error !== undefined && styles.wrong]}>
        {children}
      </View>
      {error !== undefined && <FormError text={error} />}
    </View>
  );
};
