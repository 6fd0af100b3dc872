import {SECOND} from '../clock';
import type {Span} from '../model';
import {lengthWithin} from './clip';
import {wholeSecond} from './range';
import {lengthOf, mergeSpans} from './spans';

export const STILLS_PER_STEP = 12;
/** Footage shorter than this is quicker to watch than to search. */
const WATCHABLE_MS = 30 * SECOND;

/** From the period's first recorded moment to its last recorded second. */
export function recordedStretch(files: Span[], period: Span): Span | undefined {
  const parts = mergeSpans(files, period);
  const [first, last] = [parts[0], parts[parts.length - 1]];
  return (
    first &&
    last && {
      start: first.start,
      end: Math.max(last.start, wholeSecond(last.end - SECOND)),
    }
  );
}

/**
 * Moments spread evenly over a stretch's footage. Both its ends are among them,
 * so that the user always has a picture from before and from after the change.
 */
export function stillTimes(files: Span[], stretch: Span): number[] {
  const apartMs = lengthWithin(files, stretch) / (STILLS_PER_STEP - 1);
  const times = [stretch.start];
  let passedMs = 0;
  for (const part of mergeSpans(files, stretch)) {
    while (
      times.length < STILLS_PER_STEP - 1 &&
      times.length * apartMs < passedMs + lengthOf(part)
    ) {
      const time = part.start + times.length * apartMs - passedMs;
      times.push(Math.max(part.start, wholeSecond(time)));
    }
    passedMs += lengthOf(part);
  }
  return [...new Set([...times, stretch.end])];
}

export type Narrowing =
  {kind: 'search'; stretch: Span} | {kind: 'play'; from: number};

/** What follows when the still at `changed` is the first that looks different. */
export function narrow(
  files: Span[],
  times: number[],
  changed: number,
): Narrowing {
  const start = times[times.indexOf(changed) - 1] ?? changed;
  const stretch = {start, end: changed};
  return lengthWithin(files, stretch) < WATCHABLE_MS
    ? {kind: 'play', from: start}
    : {kind: 'search', stretch};
}
