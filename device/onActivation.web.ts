import type {ViewProps} from 'react-native';
import type {OnActivation} from './contracts';

// A click that no pointer made has a `detail` of 0.
export const onActivation: OnActivation = run =>
  ({onClick: ({detail}: MouseEvent) => detail === 0 && run()}) as ViewProps;
