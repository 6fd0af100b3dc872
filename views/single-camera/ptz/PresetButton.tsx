import type {FC} from 'react';
import {Pressable, Text} from 'react-native';
import {Icon, type IconName} from '../../../components/icons/Icon';
import {chrome, themed, TOUCH} from '../../../helpers/theme';
import {MOST_GROWTH} from './Toggle';

const SPACING = 2;
export const ROW_HEIGHT = TOUCH + 2 * SPACING;

const useLook = themed(theme => ({
  button: {
    height: TOUCH,
    margin: SPACING,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: theme.selected,
  },
  current: {backgroundColor: chrome.link},
  faded: {opacity: 0.5},
  text: {flexShrink: 1, fontSize: 14},
}));

interface Props {
  label: string;
  icon: IconName;
  /** Whether the camera was last sent here. */
  current?: boolean;
  disabled: boolean;
  onPress(): void;
}

export const PresetButton: FC<Props> = ({label, icon, current, ...press}) => {
  const styles = useLook();
  const color = current ? chrome.black : chrome.white;
  return (
    <Pressable
      role="button"
      aria-label={label}
      // Phones read the first of these, and browsers the second.
      accessibilityState={{selected: current}}
      aria-current={current}
      {...press}
      style={({pressed}) => [
        styles.button,
        current && styles.current,
        (pressed || press.disabled) && styles.faded,
      ]}>
      <Icon
        name={current ? 'check' : icon}
        size={16}
        color={current ? color : chrome.quiet}
      />
      <Text
        style={[styles.text, {color}]}
        numberOfLines={2}
        maxFontSizeMultiplier={MOST_GROWTH}>
        {label}
      </Text>
    </Pressable>
  );
};
