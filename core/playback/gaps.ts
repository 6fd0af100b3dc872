import {HOUR, MINUTE, SECOND} from '../clock';
import type {Span} from '../model';
import type {CameraPlayback} from './cameraPlayback';
import {SHORTEST_GAP_MS} from './spans';

export interface Skip extends Span {
  /** It was footage that would not play, rather than a gap. */
  broken: boolean;
  /** When it was skipped. */
  at: number;
}

/** A list that reaches this close to now has no later footage to tell of. */
const UP_TO_DATE_MS = MINUTE;
/** Each day of a gap costs a request, so the search for its end has a limit. */
const LONGEST_GAP_MS = 7 * 24 * HOUR;

/** Bad footage is passed no faster than this, since each skip costs requests. */
const BROKEN_PACE_MS = SECOND / 2;

type NextFootage =
  | {kind: 'recorded'; at: number}
  /** The lists stop at `at`, and more of them may hold footage. */
  | {kind: 'unlisted'; at: number}
  /** The lists stop at `at`, which is about now or too far off to search on. */
  | {kind: 'end'; at: number};

/**
 * The first moment from `time` on that any camera can show. A camera whose list
 * has failed, or whose video the device cannot decode, does not keep the others in a gap.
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

/** Asks for whatever the lists lack of a stretch. */
export function requestLists(
  cameras: CameraPlayback[],
  {start, end}: Span,
): void {
  for (const {index} of cameras) {
    const edge = index.listedUntil(start);
    if (edge <= Math.min(end, start + LONGEST_GAP_MS)) {
      index.request(edge);
    }
  }
}

export const isTooSoon = (skip: Skip, last: Skip | null): boolean =>
  skip.broken && last !== null && skip.at - last.at < BROKEN_PACE_MS;

/** Skips of bad footage that follow each other share one notice, and a tiny gap has none. */
export function noticeOf(skip: Skip, last: Skip | null): Skip | null {
  if (skip.broken && last?.broken && skip.start - last.end < SHORTEST_GAP_MS) {
    return {...skip, start: last.start};
  }
  return !skip.broken && skip.end - skip.start < SHORTEST_GAP_MS ? last : skip;
}
