import {SECOND} from './clock';

const RETRY_SECONDS = [2, 4, 8];
const LONGEST_SECONDS = 30;

/** How long to wait before the next try, after `failures` earlier waits. */
export const backoffDelay = (failures: number): number =>
  (RETRY_SECONDS[failures] ?? LONGEST_SECONDS) * SECOND;
