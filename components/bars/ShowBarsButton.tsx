import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../helpers/text';
import {chrome} from '../../helpers/theme';
import {IconButton} from '../icons/IconButton';
import {messages} from './messages';

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 4,
    right: 4,
    zIndex: 2,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  ground: {backgroundColor: chrome.toast},
});

/** Stands in the corner while the bars are hidden, with `children` beneath it. */
export const ShowBarsButton: FC<PropsWithChildren<{onPress(): void}>> = ({
  onPress,
  children,
}) => {
  const say = useText(messages);
  return (
    <View style={styles.corner}>
      <View style={styles.ground}>
        <IconButton icon="menu" label={say('show')} onPress={onPress} />
      </View>
      {children}
    </View>
  );
};
