import {type FC, type PropsWithChildren, useEffect, useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon, type IconName} from '../../components/icons/Icon';
import {chrome} from '../../helpers/theme';

const styles = StyleSheet.create({
  action: {width: 80, alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: 0.6},
});

interface Props {
  /** A list reuses its rows, and a row given a new item must close. */
  itemId: string;
  onDelete?(): void;
  onShare?(): void;
}

/** Shortcuts under a row. The row has the same buttons, so screen readers skip these. */
export const SwipeActions: FC<PropsWithChildren<Props>> = ({
  itemId,
  onDelete,
  onShare,
  children,
}) => {
  const row = useRef<SwipeableMethods>(null);
  useEffect(() => row.current?.reset(), [itemId]);

  const action = (icon: IconName, backgroundColor: string, run?: () => void) =>
    run &&
    (() => (
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={({pressed}) => [
          styles.action,
          {backgroundColor},
          pressed && styles.pressed,
        ]}
        onPress={() => {
          row.current?.close();
          run();
        }}>
        <Icon name={icon} size={24} />
      </Pressable>
    ));

  return (
    <Swipeable
      ref={row}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={action('delete', chrome.remove, onDelete)}
      renderRightActions={action('share-alt', chrome.blue, onShare)}>
      {children}
    </Swipeable>
  );
};
