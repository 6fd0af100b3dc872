import {format} from 'date-fns/format';
import {differsFromPhone, wallClock, type Zone} from '../core/zonedTime';

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

export function bytesText(bytes: number): string {
  const power = Math.floor(Math.log10(Math.max(bytes, 1)) / 3);
  return `${(bytes / 1000 ** power).toFixed(power > 1 ? 1 : 0)} ${BYTE_UNITS[power]}`;
}

/** `14:02:11` */
export const timeText = (at: number, zone: Zone): string =>
  wallClock(at, zone).time;

/** `Wed 6 Jan 2027` */
export const dayText = (
  at: number,
  zone: Zone,
  pattern = 'EEE d MMM yyyy',
): string => format(new Date(`${wallClock(at, zone).day}T12:00`), pattern);

/** The time alone if it is today's; otherwise the day too. */
export const recentText = (at: number, zone: Zone): string =>
  wallClock(at, zone).day === wallClock(Date.now(), zone).day
    ? timeText(at, zone)
    : `${dayText(at, zone, 'd MMM')} ${timeText(at, zone)}`;

/** `Tokyo` for `Asia/Tokyo`, but nothing where its clocks agree with the phone's. */
export const zoneName = (at: number, zone: Zone): string | undefined =>
  differsFromPhone(at, zone)
    ? zone?.split('/').pop()?.replaceAll('_', ' ')
    : undefined;

/** `2:05` */
export function lengthText(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `Wed 6 Jan 2027, 14:02:11`, and the zone if it is not the phone's. */
export function momentText(at: number, zone: Zone): string {
  const place = zoneName(at, zone);
  return `${dayText(at, zone)}, ${timeText(at, zone)}${place ? ` (${place})` : ''}`;
}
