import type {FC} from 'react';
import type {MomentPickerProps} from './contracts';

const FIELD = {
  minHeight: 44,
  padding: 0,
  border: 0,
  background: 'none',
  font: '16px Roboto, system-ui',
  width: '100%',
};

export const MomentPicker: FC<MomentPickerProps> = ({
  mode,
  value,
  label,
  color,
  onChange,
}) => (
  <input
    type={mode}
    value={value}
    max={mode === 'date' ? '9999-12-31' : undefined}
    aria-label={label}
    style={{...FIELD, color}}
    onChange={event => onChange(event.target.value)}
  />
);
