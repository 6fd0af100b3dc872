import type {FC} from 'react';
import type {StepSliderProps} from './contracts';

// A browser colours the track by the scheme, and the slider only stands on a dark ground.
const SLIDER = {
  flex: 1,
  minWidth: 0,
  height: 44,
  margin: 0,
  colorScheme: 'dark',
};

// The library's own web slider takes no keyboard and tells no value.
export const StepSlider: FC<StepSliderProps> = props => (
  <input
    type="range"
    value={props.value}
    min={props.min}
    max={props.max}
    disabled={props.disabled}
    aria-label={props.label}
    style={{...SLIDER, accentColor: props.color}}
    onChange={event => props.onChange(event.target.valueAsNumber)}
  />
);
