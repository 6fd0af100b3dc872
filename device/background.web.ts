import {systemClock} from '../core/clock';
import type {Background} from './contracts';

// A hidden page is never suspended, so there is nothing to hold awake.
export const background: Background = {
  clock: systemClock,
  stayAwake: () => () => {},
};
