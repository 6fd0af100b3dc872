import {MINUTE, SECOND} from '../clock';
import type {PlayerFault} from '../player';
import type {Problem} from '../problem';

/** Silence is first taken for a slow link, and given longer each time. */
const SILENCES = [10, 20, 30].map(n => n * SECOND);
const AFTER_FAULT_MS = SECOND;
/** The first is 0: a lost token or a blip deserves a second try in place. */
const STRIDES = [0, 5, 10, 15, 30].map(n => n * SECOND);

/** How long a player may show nothing new before it is given up. */
export const patienceAfter = (
  fault: PlayerFault | undefined,
  failures: number,
): number =>
  fault ? AFTER_FAULT_MS : (SILENCES[failures] ?? Math.max(...SILENCES));

export function whyStuck(
  fault: PlayerFault | undefined,
  hasPlayed: boolean,
  failures: number,
): Problem {
  if (!fault) {
    // iOS can meet missing footage with silence too, so the waiting has an end.
    return {kind: failures < SILENCES.length - 1 ? 'unreachable' : 'badStream'};
  }
  return {
    kind: fault === 'other' || hasPlayed ? 'badStream' : 'unsupportedVideo',
  };
}

/** A fault of the footage itself, which waiting will not mend. */
export const isBadFootage = ({kind, status}: Problem): boolean =>
  ['notFound', 'badStream', 'tooLarge'].includes(kind) || status === 500;

/** What will not play is crossed in strides, so little good footage goes with it. */
export const strideAfter = (failures: number): number =>
  STRIDES[failures] ?? MINUTE;
