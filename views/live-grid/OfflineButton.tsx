import type {FC} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {OfflineBadge} from '../../components/OfflineBadge';
import {useText} from '../../helpers/text';
import {TOUCH} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  button: {minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center'},
  inBar: {paddingRight: 4},
  pressed: {opacity: 0.6},
});

interface Props {
  count: number;
  short?: boolean;
  onPress(): void;
}

export const OfflineButton: FC<Props> = ({count, short, onPress}) => {
  const say = useText(messages);
  return (
    count > 0 && (
      <Pressable
        role="button"
        aria-label={say('nextOffline', {count})}
        onPress={onPress}
        style={({pressed}) => [
          styles.button,
          !short && styles.inBar,
          pressed && styles.pressed,
        ]}>
        <OfflineBadge count={count} short={short} />
      </Pressable>
    )
  );
};
