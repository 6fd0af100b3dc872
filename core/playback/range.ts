import {HOUR, MINUTE, SECOND} from '../clock';
import {limits} from '../limits';
import type {Span} from '../model';
import {
  momentOf,
  momentsOf,
  repeatOf,
  shiftDay,
  wallClock,
  type Zone,
} from '../zonedTime';
import {lengthOf} from './spans';

export type Edge = keyof Span;
export const EDGES: Edge[] = ['start', 'end'];

/** A period as the form holds it, in the site's time. */
export interface PeriodFields {
  day: string;
  start: string;
  end: string;
  endsNextDay: boolean;
  /** Which time round each time means, where the clocks repeat it. */
  repeats?: Partial<Record<Edge, number>>;
  /** The shortcut that set the date, until the user sets it by hand. */
  shortcut?: Span;
}

export type PeriodFault =
  | 'incomplete'
  | 'startSkipped'
  | 'endSkipped'
  | 'endBeforeStart'
  | 'tooLong'
  | 'startsInFuture'
  | 'endsInFuture';

const NIGHT = {start: '22:00', end: '06:00', endsNextDay: true};

export const wholeSecond = (time: number): number =>
  Math.floor(time / SECOND) * SECOND;

/** How far `time` lies outside `span`. */
export const distanceTo = ({start, end}: Span, time: number): number =>
  Math.max(0, start - time, time - end);

export const allUntil = (end: number): Span => ({start: 0, end});

const isComplete = ({day, start, end}: PeriodFields): boolean =>
  /^[12]\d{3}-/.test(day) && start !== '' && end !== '';

const dayOf = (fields: PeriodFields, edge: Edge): string =>
  edge === 'end' && fields.endsNextDay ? shiftDay(fields.day, 1) : fields.day;

/** How often the site's clocks showed one of the form's times: once, unless they changed. */
export const occurrences = (
  fields: PeriodFields,
  edge: Edge,
  zone: Zone,
): number =>
  isComplete(fields)
    ? momentsOf(dayOf(fields, edge), fields[edge], zone).length
    : 1;

export function spanOfFields(fields: PeriodFields, zone: Zone): Span {
  const moment = (edge: Edge): number =>
    momentOf(dayOf(fields, edge), fields[edge], zone, fields.repeats?.[edge]);
  return {start: moment('start'), end: moment('end')};
}

export function fieldsOfSpan(span: Span, zone: Zone): PeriodFields {
  const start = wallClock(span.start, zone);
  const end = wallClock(span.end, zone);
  return {
    day: start.day,
    start: start.time.slice(0, 5),
    end: end.time.slice(0, 5),
    endsNextDay: end.day !== start.day,
    repeats: {start: repeatOf(span.start, zone), end: repeatOf(span.end, zone)},
  };
}

/** Sets a time. After a shortcut, the date and the switch follow it within the same night. */
export function withTime(
  fields: PeriodFields,
  edge: Edge,
  time: string,
  zone: Zone,
): PeriodFields {
  const edited = {...fields, [edge]: time};
  const {shortcut} = fields;
  if (!shortcut || !isComplete(edited)) {
    return edited;
  }
  const first = wallClock(shortcut.start, zone).day;
  const last = wallClock(shortcut.end, zone).day;
  const nearestDay = (of: Edge): string => {
    const distanceOn = (day: string): number =>
      distanceTo(shortcut, momentOf(day, edited[of], zone));
    return distanceOn(last) < distanceOn(first) ? last : first;
  };
  const day = nearestDay('start');
  return {...edited, day, endsNextDay: nearestDay('end') > day};
}

/** Sets the date or the switch by hand, after which they no longer follow the times. */
export const withDays = (
  fields: PeriodFields,
  change: {day: string} | {endsNextDay: boolean},
): PeriodFields => ({...fields, ...change, shortcut: undefined});

/** Chooses a time round. The end follows the start's choice, so that it stays after it. */
export const withRepeat = (
  fields: PeriodFields,
  edge: Edge,
  repeat: number,
): PeriodFields => ({
  ...fields,
  repeats: {...fields.repeats, end: repeat, [edge]: repeat},
});

export function faultOfFields(
  fields: PeriodFields,
  zone: Zone,
  now: number,
): PeriodFault | undefined {
  if (!isComplete(fields)) {
    return 'incomplete';
  }
  const skipped = EDGES.find(edge => !occurrences(fields, edge, zone));
  if (skipped) {
    return `${skipped}Skipped`;
  }
  const span = spanOfFields(fields, zone);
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

/** The form opens with today's part of the last hour, so that typed times mean today at any hour. */
export function firstFields(now: number, zone: Zone): PeriodFields {
  const hour = fieldsOfSpan(lastHour(now), zone);
  if (hour.end === '00:00') {
    // Today has no whole minute yet.
    return firstFields(now - MINUTE, zone);
  }
  return {
    ...hour,
    day: dayOf(hour, 'end'),
    start: hour.endsNextDay ? '00:00' : hour.start,
    endsNextDay: false,
  };
}

export function lastNight(now: number, zone: Zone): Span {
  const day = shiftDay(wallClock(now, zone).day, -1);
  return untilNow(spanOfFields({day, ...NIGHT}, zone), now);
}
