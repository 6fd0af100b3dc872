import type {FC} from 'react';
import type {StepSliderProps} from './contracts';

const SLIDER = {flex: 1, minWidth: 0, height: 44, margin: 0};

// The library's own web slider takes no keyboard and tells no value.
export const StepSlider: FC<StepSliderProps> = ({
  label,
  color,
  onChange,
  ...range
}) => (
  <input
    {...range}
    type="range"
    aria-label={label}
    style={{...SLIDER, accentColor: color}}
    onChange={event => onChange(event.target.valueAsNumber)}
  />
);
