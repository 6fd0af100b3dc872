import {HOUR, SECOND} from '../clock';
import {limits} from '../limits';
import type {Span} from '../model';
import {momentOf, shiftDay, wallClock, type Zone} from '../zonedTime';
import {lengthOf} from './spans';

/** A period as the form holds it, in the site's time. */
export interface RangeDraft {
  day: string;
  start: string;
  end: string;
  endsNextDay: boolean;
}

export type RangeFault =
  | 'incomplete'
  | 'endBeforeStart'
  | 'tooLong'
  | 'startsInFuture'
  | 'endsInFuture';

const NIGHT = {start: '22:00', end: '06:00', endsNextDay: true};

export const wholeSecond = (time: number): number =>
  Math.floor(time / SECOND) * SECOND;

export function spanOfDraft(draft: RangeDraft, zone: Zone): Span {
  const lastDay = draft.endsNextDay ? shiftDay(draft.day, 1) : draft.day;
  return {
    start: momentOf(draft.day, draft.start, zone),
    end: momentOf(lastDay, draft.end, zone),
  };
}

export function draftOfSpan(span: Span, zone: Zone): RangeDraft {
  const start = wallClock(span.start, zone);
  const end = wallClock(span.end, zone);
  return {
    day: start.day,
    start: start.time.slice(0, 5),
    end: end.time.slice(0, 5),
    endsNextDay: end.day !== start.day,
  };
}

export function faultOfDraft(
  draft: RangeDraft,
  zone: Zone,
  now: number,
): RangeFault | undefined {
  if (!/^[12]\d{3}-/.test(draft.day) || !draft.start || !draft.end) {
    return 'incomplete';
  }
  const span = spanOfDraft(draft, zone);
  if (span.end <= span.start) {
    return 'endBeforeStart';
  }
  if (span.start >= now) {
    return 'startsInFuture';
  }
  if (lengthOf(span) > limits.playbackMs) {
    return 'tooLong';
  }
  return span.end > now ? 'endsInFuture' : undefined;
}

export const untilNow = (span: Span, now: number): Span => ({
  start: span.start,
  end: Math.min(span.end, wholeSecond(now)),
});

export const lastHour = (now: number): Span => ({
  start: wholeSecond(now) - HOUR,
  end: wholeSecond(now),
});

export function lastNight(now: number, zone: Zone): Span {
  const day = shiftDay(wallClock(now, zone).day, -1);
  return untilNow(spanOfDraft({day, ...NIGHT}, zone), now);
}
