import Slider from '@react-native-community/slider';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {StepSliderProps} from './contracts';

const styles = StyleSheet.create({
  // This styles the library's wrapper. As a row, it stretches Android's thin bar to its height.
  slider: {flex: 1, flexDirection: 'row', height: 44},
});

export const StepSlider: FC<StepSliderProps> = props => (
  <Slider
    style={styles.slider}
    value={props.value}
    minimumValue={props.min}
    maximumValue={props.max}
    step={1}
    tapToSeek
    disabled={props.disabled}
    accessibilityLabel={props.label}
    minimumTrackTintColor={props.color}
    maximumTrackTintColor={props.trackColor}
    thumbTintColor={props.color}
    onValueChange={props.onChange}
  />
);
