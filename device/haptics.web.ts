import type {Haptics} from './contracts';

export const haptics: Haptics = {
  // Browsers refuse to vibrate before the first whole tap, and some never do.
  tick: () =>
    navigator.userActivation?.hasBeenActive && navigator.vibrate?.(15),
};
