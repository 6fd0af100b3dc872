import type {FC, PropsWithChildren} from 'react';
import {Text, View} from 'react-native';
import {themed} from '../../helpers/theme';

const useLook = themed(theme => ({
  group: {paddingVertical: 8, paddingHorizontal: 16, gap: 6},
  heading: {marginTop: 8, color: theme.text, fontSize: 18, fontWeight: '600'},
  text: {color: theme.text, fontSize: 16},
  quiet: {color: theme.quietText, fontSize: 14},
}));

/** A padded part of a form or a page. */
export const Group: FC<PropsWithChildren<{heading?: string}>> = ({
  heading,
  children,
}) => {
  const styles = useLook();
  return (
    <View style={styles.group}>
      {heading !== undefined && (
        <Text role="heading" style={styles.heading}>
          {heading}
        </Text>
      )}
      {children}
    </View>
  );
};

export const Paragraph: FC<PropsWithChildren<{quiet?: boolean}>> = ({
  quiet,
  children,
}) => <Text style={useLook()[quiet ? 'quiet' : 'text']}>{children}</Text>;
