import {HOUR, MINUTE} from '../clock';
import type {CameraPlayback} from './cameraPlayback';

/** A list that reaches this close to now has no later footage to tell of. */
const UP_TO_DATE_MS = MINUTE;
/** Each day of a gap costs a request, so the search for its end has a limit. */
export const LONGEST_GAP_MS = 7 * 24 * HOUR;

export type NextFootage =
  | {kind: 'recorded'; at: number}
  /** The lists stop at `at`, and more of them may hold footage. */
  | {kind: 'unlisted'; at: number}
  /** The lists stop at `at`, which is about now or too far off to search on. */
  | {kind: 'end'; at: number};

/**
 * The first moment from `time` on that any camera can show. A camera whose list
 * has failed, or whose format is unknown, does not keep the others in a gap.
 */
export function nextFootage(
  cameras: CameraPlayback[],
  time: number,
  now: number,
): NextFootage {
  const all = cameras.map(camera => {
    const at = camera.nextPossible(time);
    const recorded = camera.index.isRecorded(at);
    const blocked = recorded
      ? camera.view.get().problem?.kind === 'unsupportedVideo'
      : Boolean(camera.index.list.problem);
    return {at, recorded, blocked};
  });
  const able = all.filter(({blocked}) => !blocked);
  const goesOn = able.some(
    ({at, recorded}) => recorded || now - at > UP_TO_DATE_MS,
  );
  const counted = goesOn ? able : all;
  const at = Math.min(...counted.map(next => next.at));
  if (counted.some(next => next.recorded && next.at === at)) {
    return {kind: 'recorded', at};
  }
  const listed = at > time || cameras.some(({status}) => status === 'ended');
  const exhausted = now - at <= UP_TO_DATE_MS || at - time > LONGEST_GAP_MS;
  return {kind: listed && exhausted ? 'end' : 'unlisted', at};
}
