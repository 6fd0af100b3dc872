import type {Span} from '../model';
import {indexFrom, spanAt, spanFrom} from './spans';

function stepForward(lists: Span[][], from: number, ms: number): number {
  let [time, left] = [from, ms];
  for (;;) {
    const at = time;
    const [next] = lists
      .flatMap(spans => spanFrom(spans, at) ?? [])
      .sort((a, b) => a.start - b.start);
    if (!next) {
      return Math.max(from, time - 1);
    }
    time = Math.max(time, next.start);
    if (time + left < next.end) {
      return time + left;
    }
    left -= next.end - time;
    time = next.end;
  }
}

function stepBack(lists: Span[][], from: number, ms: number): number {
  let [time, left] = [from, ms];
  for (;;) {
    const at = time - 1;
    const [previous] = lists
      .flatMap(
        spans => spanAt(spans, at) ?? spans[indexFrom(spans, at) - 1] ?? [],
      )
      .sort((a, b) => b.end - a.end);
    if (!previous) {
      return time;
    }
    time = Math.min(time, previous.end);
    if (time - left >= previous.start) {
      return time - left;
    }
    left -= time - previous.start;
    time = previous.start;
  }
}

/**
 * The moment `ms` of footage after `from`, or before it if `ms` is negative.
 * Time that none of the lists holds is not counted.
 */
export const footageStep = (
  lists: Span[][],
  from: number,
  ms: number,
): number =>
  ms < 0 ? stepBack(lists, from, -ms) : stepForward(lists, from, ms);
