import type {Span} from '../model';
import {
  momentsOf,
  shiftDay,
  wallClock,
  momentOf,
  type Zone,
} from '../zonedTime';
import {distanceTo} from './range';

const SEPARATED = /^(\d\d?)(?:[:.,;h\s-]+(\d\d)(?:[:.,;m\s-]+(\d\d))?)?[hms]?$/;
const RUN_TOGETHER = /^(\d\d?)(\d\d)(\d\d)?$/;
const HALF_OF_DAY = /\s*([ap])\.?\s*(?:m\.?)?$/;

/** `03:12:40` for `3:12:40`, `03.12.40`, `031240` or `3:12:40 am`. */
export function parseTime(typed: string): string | undefined {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  const half = HALF_OF_DAY.exec(text)?.[1];
  const digits = text.replace(HALF_OF_DAY, '');
  const match = SEPARATED.exec(digits) ?? RUN_TOGETHER.exec(digits);
  if (!match) {
    return undefined;
  }
  const [hour = 0, minute = 0, second = 0] = match
    .slice(1)
    .map(part => Number(part ?? 0));
  if (hour > (half === 'a' ? 12 : 24) || minute > 59 || second > 59) {
    return undefined;
  }
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24;
  return [hourOfDay, minute, second]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export type TypedMoment =
  | {kind: 'unreadable'}
  | {kind: 'skipped'; time: string}
  /** There are two moments where the clocks repeat the time. `nearest` is an index. */
  | {kind: 'found'; moments: number[]; nearest: number};

/** The typed time within the period, or else the past one nearest to the period. */
export function findTypedMoment(
  typed: string,
  period: Span,
  zone: Zone,
  now: number,
): TypedMoment {
  const time = parseTime(typed);
  if (!time) {
    return {kind: 'unreadable'};
  }
  const firstDay = wallClock(period.start, zone).day;
  const nearest = [-1, 0, 1, 2]
    .map(days => shiftDay(firstDay, days))
    .flatMap(day =>
      [0, 1].map(repeat => ({day, at: momentOf(day, time, zone, repeat)})),
    )
    .filter(({at}) => at <= now)
    .reduce((best, other) =>
      distanceTo(period, other.at) < distanceTo(period, best.at) ? other : best,
    );
  const moments = momentsOf(nearest.day, time, zone).filter(at => at <= now);
  return moments.length
    ? {kind: 'found', moments, nearest: moments.indexOf(nearest.at)}
    : {kind: 'skipped', time};
}
