import type {FC} from 'react';
import {Pressable, StyleSheet, Text} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {chrome, TOUCH} from '../../../helpers/theme';

const styles = StyleSheet.create({
  toggle: {height: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 6},
  pressed: {opacity: 0.5},
  text: {fontSize: 14},
});

/** The panel's words grow only this much, because the picture would pay for more. */
export const MOST_GROWTH = 1.25;

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch that is narrow enough to stand beside the pad. */
export const Toggle: FC<Props> = ({label, value, onChange}) => {
  const color = value ? chrome.link : chrome.white;
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({pressed}) => [styles.toggle, pressed && styles.pressed]}>
      <Icon name={value ? 'check-square' : 'border'} color={color} />
      <Text style={[styles.text, {color}]} maxFontSizeMultiplier={MOST_GROWTH}>
        {label}
      </Text>
    </Pressable>
  );
};
