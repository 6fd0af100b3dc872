import {HOUR} from './clock';

/** An IANA name, or nothing for the phone's own zone. */
export type Zone = string | undefined;

export interface WallClock {
  /** `2027-01-06` */
  day: string;
  /** `14:02:11` */
  time: string;
}

const DAY = 24 * HOUR;

const formats = new Map<Zone, Intl.DateTimeFormat>();

function formatOf(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  formats.set(timeZone, format);
  return format;
}

export function isKnownZone(name: string): boolean {
  try {
    return Boolean(formatOf(name));
  } catch {
    return false;
  }
}

/** How far the clocks of `zone` are ahead of UTC at that moment, in ms. */
export function zoneOffset(at: number, zone: Zone): number {
  if (!zone) {
    return -new Date(at).getTimezoneOffset() * 60_000;
  }
  const [month = 1, day, year = 0, hour = 0, minute, second] = (
    formatOf(zone).format(at).match(/\d+/g) ?? []
  ).map(Number);
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wall - Math.floor(at / 1000) * 1000;
}

/**
 * What the clocks of `zone` show. It never passes through a local Date, which
 * cannot hold the hour that the phone's own zone skips in spring.
 */
export function wallClock(at: number, zone: Zone): WallClock {
  const iso = new Date(at + zoneOffset(at, zone)).toISOString();
  return {day: iso.slice(0, 10), time: iso.slice(11, 19)};
}

/** A clock time read as if it were UTC. */
const wallOf = (day: string, time: string): number =>
  Date.parse(`${day}T${time}Z`);

/**
 * The moments at which the clocks of `zone` show `time` (`22:00`) on `day`, in
 * order. There is none in the hour that the clocks skip, and two in the hour
 * that they repeat, where date-fns-tz would silently pick one.
 */
export function momentsOf(day: string, time: string, zone: Zone): number[] {
  const wall = wallOf(day, time);
  const candidates = [wall - DAY, wall + DAY].map(
    near => wall - zoneOffset(near, zone),
  );
  return [...new Set(candidates)].filter(
    at => at + zoneOffset(at, zone) === wall,
  );
}

/** One of `momentsOf`. A time that the clocks skip moves forward with them. */
export function momentOf(
  day: string,
  time: string,
  zone: Zone,
  repeat = 0,
): number {
  const wall = wallOf(day, time);
  const moments = momentsOf(day, time, zone);
  return moments[repeat] ?? moments[0] ?? wall - zoneOffset(wall - DAY, zone);
}

/** In the hour that the clocks repeat, 0 for the first time round and 1 for the second. */
export function repeatOf(at: number, zone: Zone): number | undefined {
  const {day, time} = wallClock(at, zone);
  const [, second] = momentsOf(day, time, zone);
  return second === undefined ? undefined : Number(at >= second);
}

export const shiftDay = (day: string, days: number): string =>
  wallClock(Date.parse(day) + days * DAY, 'UTC').day;

export const differsFromPhone = (at: number, zone: Zone): boolean =>
  zoneOffset(at, zone) !== zoneOffset(at, undefined);
