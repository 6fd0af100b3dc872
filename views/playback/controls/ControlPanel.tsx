import type {FC, PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {UnknownZoneBanner} from '../../../components/UnknownZoneBanner';
import {useSideways} from '../../../helpers/useSideways';

/** With large text the panel scrolls, so that the picture keeps some of the screen. */
const LARGEST_SHARE = 0.54;

const styles = StyleSheet.create({
  panel: {flexGrow: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  buttons: {flexWrap: 'wrap', paddingHorizontal: 4},
  fill: {flex: 1},
  clock: {flexGrow: 1, flexBasis: 130, alignItems: 'flex-start'},
  group: {flexGrow: 1, maxWidth: '100%'},
  wholeRow: {width: '100%', paddingHorizontal: 12},
});

type Part =
  'warnings' | 'clock' | 'zoom' | 'timeline' | 'transport' | 'options';

/** Arranges the controls: in a column upright, and in two rows sideways. */
export const ControlPanel: FC<PropsWithChildren<Record<Part, ReactNode>>> = ({
  warnings,
  clock,
  zoom,
  timeline,
  transport,
  options,
  children,
}) => {
  const {height} = useSafeAreaFrame();
  const wide = useSideways();
  const groups = (
    <>
      <View style={wide ? styles.group : styles.wholeRow}>{transport}</View>
      <View style={wide ? styles.group : styles.wholeRow}>{options}</View>
    </>
  );
  return (
    <>
      <UnknownZoneBanner />
      {warnings}
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, {maxHeight: height * LARGEST_SHARE}]}>
        <View style={[styles.row, styles.buttons]}>
          <View style={styles.clock}>{clock}</View>
          {wide ? groups : zoom}
        </View>
        <View style={styles.row}>
          <View style={styles.fill}>{timeline}</View>
          {wide && zoom}
        </View>
        {!wide && groups}
        {children}
      </ScrollView>
    </>
  );
};
