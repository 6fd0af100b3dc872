import type {FC} from 'react';
import {
  Pressable,
  type PressableProps,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {chrome, TOUCH} from '../../helpers/theme';
import {Icon, type IconName} from './Icon';

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  captioned: {flex: 1, paddingVertical: 8, gap: 4},
  pressed: {backgroundColor: chrome.pressedAnywhere},
  selected: {padding: 4},
  disabled: {opacity: 0.4},
  caption: {fontSize: 12, textAlign: 'center'},
  count: {
    position: 'absolute',
    right: 5,
    bottom: 7,
    minWidth: 14,
    height: 14,
    paddingHorizontal: 3,
    borderRadius: 7,
    backgroundColor: chrome.count,
  },
  countText: {
    color: chrome.white,
    fontSize: 10,
    lineHeight: 14,
    fontWeight: '700',
    textAlign: 'center',
  },
});

interface Props extends Pick<
  PressableProps,
  'onPressIn' | 'onPressOut' | 'onLongPress'
> {
  icon: IconName;
  label: string;
  onPress(): void;
  /** White, for the black bars, unless given. */
  color?: string;
  size?: number;
  /** Writes the label under the icon, and shares a row with its neighbours. */
  captioned?: boolean;
  count?: number;
  disabled?: boolean;
  expanded?: boolean;
  /** Makes it a toggle button. */
  selected?: boolean;
}

export const IconButton: FC<Props> = ({
  icon,
  label,
  color = chrome.white,
  size,
  captioned,
  count,
  disabled,
  expanded,
  selected,
  ...handlers
}) => (
  <Pressable
    role="button"
    // Browsers read the first of these, and phones the second.
    aria-pressed={selected}
    accessibilityState={{selected}}
    aria-label={label}
    aria-expanded={expanded}
    disabled={disabled}
    {...handlers}
    style={({pressed}) => [
      styles.button,
      captioned && styles.captioned,
      (pressed || expanded) && styles.pressed,
      disabled && styles.disabled,
    ]}>
    <View style={selected && [styles.selected, {backgroundColor: color}]}>
      <Icon name={icon} color={selected ? chrome.black : color} size={size} />
    </View>
    {captioned && (
      <Text style={[styles.caption, {color}]} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    )}
    {Boolean(count) && (
      <View style={styles.count}>
        <Text style={styles.countText} allowFontScaling={false}>
          {count}
        </Text>
      </View>
    )}
  </Pressable>
);
