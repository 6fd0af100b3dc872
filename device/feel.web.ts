import type {ViewProps} from 'react-native';
import type {Feel} from './contracts';

export const feel: Feel = {
  // Browsers refuse to vibrate before the first whole tap, and some never do.
  tick: () =>
    navigator.userActivation?.hasBeenActive && navigator.vibrate?.(15),
  // A click that no pointer made has a `detail` of 0.
  activation: run =>
    ({onClick: ({detail}: MouseEvent) => detail === 0 && run()}) as ViewProps,
};
