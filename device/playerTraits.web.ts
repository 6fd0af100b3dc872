import type {PlayerTraits} from '../core/player';

export const playerTraits: PlayerTraits = {
  keepsTokenOnOrigin: true,
};
