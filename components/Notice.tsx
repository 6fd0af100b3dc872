import type {FC, PropsWithChildren} from 'react';
import {Text, View} from 'react-native';
import {themed} from '../helpers/theme';

const useLook = themed(theme => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 20,
    backgroundColor: theme.page,
  },
  text: {color: theme.text, fontSize: 16, textAlign: 'center'},
}));

/** One centred line in place of content, with what to do next beneath it. */
export const Notice: FC<PropsWithChildren<{text: string}>> = ({
  text,
  children,
}) => {
  const styles = useLook();
  return (
    <View style={styles.notice}>
      <Text role="status" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
};
