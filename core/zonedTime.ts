import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {HOUR} from './clock';

/** An IANA name, or nothing for the phone's own zone. */
export type Zone = string | undefined;

export interface WallClock {
  /** `2027-01-06` */
  day: string;
  /** `14:02:11` */
  time: string;
}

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

/** The moment at which the clocks of `zone` show `time` (`22:00`) on `day`. */
export function momentOf(day: string, time: string, zone: Zone): number {
  const text = `${day}T${time}`;
  return (zone ? fromZonedTime(text, zone) : new Date(text)).getTime();
}

export const shiftDay = (day: string, days: number): string =>
  wallClock(Date.parse(day) + days * 24 * HOUR, 'UTC').day;

export const differsFromPhone = (at: number, zone: Zone): boolean =>
  zoneOffset(at, zone) !== zoneOffset(at, undefined);
