import type {ReactNode} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {chrome, TOUCH, useTheme} from '../../helpers/theme';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  option: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  pressed: {backgroundColor: chrome.pressedAnywhere},
  text: {fontSize: 15},
  chosenText: {fontWeight: '700'},
});

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  textOf(option: Value): string;
  labelOf?(option: Value): string;
  onChange(value: Value): void;
  /** On a black bar. */
  dark?: boolean;
}

/** A row of a few options, of which one is chosen. */
export function Choice<Value extends number>({
  label,
  options,
  value,
  textOf,
  labelOf = textOf,
  onChange,
  dark,
}: Props<Value>): ReactNode {
  const theme = useTheme();
  const strong = dark ? chrome.white : theme.text;
  const quiet = dark ? chrome.quiet : theme.quietText;
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => {
        const chosen = option === value;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={chosen}
            aria-label={labelOf(option)}
            onPress={() => onChange(option)}
            style={({pressed}) => [
              styles.option,
              chosen && {borderColor: strong},
              pressed && styles.pressed,
            ]}>
            <Text
              maxFontSizeMultiplier={1.6}
              style={[
                styles.text,
                chosen && styles.chosenText,
                {color: chosen ? strong : quiet},
              ]}>
              {textOf(option)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
