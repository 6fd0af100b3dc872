import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import type {FC} from 'react';
import {Platform, Pressable, StyleSheet, Text} from 'react-native';
import type {MomentPickerProps} from './contracts';

const styles = StyleSheet.create({
  field: {
    minHeight: 44,
    justifyContent: 'center',
    alignSelf: 'flex-start',
    minWidth: 64,
  },
  value: {fontSize: 16},
});

const STORED = {date: 'yyyy-MM-dd', time: 'HH:mm'};

export const MomentPicker: FC<MomentPickerProps> = ({
  mode,
  value,
  label,
  color,
  pressedColor,
  onChange,
}) => {
  // The picker wants a local Date. Noon, and a January day, exist in every zone.
  // This year's, because Hermes and the pickers disagree on a zone's past offsets.
  const january = `${new Date().getFullYear()}-01-15`;
  const date = new Date(
    mode === 'date' ? `${value}T12:00` : `${january}T${value}`,
  );
  const picker = {
    mode,
    value: date,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(format(picked, STORED[mode])),
  };
  const shown = mode === 'date' ? format(date, 'EEE d MMM yyyy') : value;

  return Platform.OS === 'ios' ? (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      style={styles.field}
    />
  ) : (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      android_ripple={{color: pressedColor}}
      style={styles.field}
      onPress={() => DateTimePickerAndroid.open({...picker, is24Hour: true})}>
      <Text style={[styles.value, {color}]}>{shown}</Text>
    </Pressable>
  );
};
