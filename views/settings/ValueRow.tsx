import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Paragraph} from '../../components/forms/Group';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
  },
  value: {flexShrink: 1},
});

export const ValueRow: FC<{label: string; value: string}> = ({
  label,
  value,
}) => (
  <View
    accessible
    role="group"
    aria-label={`${label}, ${value}`}
    style={styles.row}>
    <Paragraph>{label}</Paragraph>
    <View style={styles.value}>
      <Paragraph>{value}</Paragraph>
    </View>
  </View>
);
