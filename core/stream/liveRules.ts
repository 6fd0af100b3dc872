import {MINUTE, SECOND} from '../clock';
import type {PlayerSource} from '../player';
import type {OpenedStream} from './openedStream';
import type {MediaList} from './playlist';

/** A playlist that adds nothing for this long has stopped. */
export const patienceFor = (list: MediaList): number =>
  2 * list.segmentMs + 3 * SECOND;

/** Whether the playlist's own dates show that it is current. */
export const isCurrent = (list: MediaList, serverNow: number): boolean =>
  list.endsAt !== undefined &&
  Math.abs(serverNow - list.endsAt) < patienceFor(list);

/** How far behind the picture is; nothing if its date is absent or absurd. */
export function delayOf(
  pictureTime: number | undefined,
  serverNow: number,
): number | undefined {
  const delay = serverNow - (pictureTime ?? 0);
  return delay > -3 * SECOND && delay < 2 * MINUTE
    ? Math.max(0, delay)
    : undefined;
}

/** Steering wants the newest picture; watching wants one that never stalls. */
export function liveSource(
  {uri, headers, list}: OpenedStream,
  nearEdge: boolean,
): PlayerSource {
  const liveOffsetMs = nearEdge
    ? (list.holdBackMs ?? 2.5 * list.segmentMs)
    : 3 * list.segmentMs;
  const bufferMs = Math.max(liveOffsetMs, 3 * SECOND) + list.segmentMs;
  return {uri, headers, liveOffsetMs, bufferMs};
}
