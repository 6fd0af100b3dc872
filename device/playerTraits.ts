import {Platform} from 'react-native';
import type {PlayerTraits} from '../core/player';

export const playerTraits: PlayerTraits = {
  // Android's player loads through the app's own HTTP client, which has an interceptor for this.
  keepsTokenOnOrigin: Platform.OS === 'android',
};
