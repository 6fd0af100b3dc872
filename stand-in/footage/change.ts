import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import type {CameraRecord} from '../estate';
import type {State} from '../state';
import type {Footage} from './library';

const MAIN_AISLE = 'c1';
const DAY = 24 * 3_600_000;
/** This is before midnight, so that last night holds it at any hour of the next day. */
const GONE_AT = '23:41:17';

export type FootageAt = (
  camera: CameraRecord,
  at: number,
) => ReturnType<Footage>;

/** When the display left Main aisle, on a server that started at `startedAt`. */
export function displayGoneAt(startedAt: number, timeZone: string): number {
  const today = Date.parse(formatInTimeZone(startedAt, timeZone, 'yyyy-MM-dd'));
  const yesterday = formatInTimeZone(today - DAY, 'UTC', 'yyyy-MM-dd');
  return fromZonedTime(`${yesterday}T${GONE_AT}`, timeZone).getTime();
}

/** Gives each camera's footage at a time, with the night's one lasting change. */
export function withChange(footage: Footage, state: State): FootageAt {
  const goneAt = displayGoneAt(state.startedAt, state.timeZone);
  return (camera, at) =>
    footage(camera.id === MAIN_AISLE && at < goneAt ? 'display' : camera.view);
}
