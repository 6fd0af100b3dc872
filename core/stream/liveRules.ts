import {type Clock, SECOND} from '../clock';
import type {PlayerProgress} from '../player';
import {NO_FOOTAGE, StreamError} from './failure';
import type {MediaList} from './mediaList';
import type {MountedPlayer} from './mountedPlayer';
import {pause} from './pause';
import type {PlayerSettings} from './streamState';

/** A moving picture that is older than this is delayed, not live. */
export const OLDEST_LIVE_MS = 15 * SECOND;
/** The server's clock is known only this well. */
const CLOCK_TOLERANCE_MS = 3 * SECOND;
/** A player never has more to load than its distance from the live edge, so this is seldom reached. */
const BUFFER_MS = 15 * SECOND;
const LEAST_WATCHING_OFFSET_MS = 3 * SECOND;

/** A player that has lost time skips ahead in its buffer, or is restarted if that holds too little. */
export const CATCH_UP = {
  watching: {skipAfterMs: 4 * SECOND, restartAfterMs: 8 * SECOND},
  // Loading video only to skip it would keep the link full.
  onFullLink: {skipAfterMs: 4 * SECOND, restartAfterMs: 2 * SECOND},
  steering: {skipAfterMs: SECOND / 2, restartAfterMs: 3 * SECOND},
};

/** How far from the playlist's end a player started. */
export function liveOffsetOf({mount, opened}: MountedPlayer): number {
  const {holdBackMs = 0, seconds = 0} = opened?.list ?? {};
  return Math.min(mount.source.liveOffsetMs ?? holdBackMs, seconds * SECOND);
}

/** How far a player could skip ahead in its buffer: what stalls have cost it, or what it holds beyond its offset. */
export function skipFor(
  player: MountedPlayer,
  progress: PlayerProgress,
): number {
  const {stalledMs} = player.stalls;
  const {holdBackMs = 0, segmentMs = 0} = player.opened?.list ?? {};
  const offsetMs = player.mount.source.liveOffsetMs ?? holdBackMs;
  const surplusMs = bufferedMsOf(progress) - offsetMs;
  return Math.max(
    stalledMs <= surplusMs + offsetMs / 2 ? stalledMs : 0,
    // A player may start at the beginning of a segment, which is no reason to skip.
    surplusMs > segmentMs ? surplusMs : 0,
  );
}

/** A playlist that adds nothing for this long has stopped. */
export const patienceFor = (list: MediaList): number =>
  2 * list.segmentMs + 3 * SECOND;

/** How old a date is. One that is absent or in the future tells nothing. */
export function ageOf(
  date: number | undefined,
  serverNow: number,
): number | undefined {
  return date === undefined || date > serverNow + CLOCK_TOLERANCE_MS
    ? undefined
    : Math.max(0, serverNow - date);
}

export const bufferedMsOf = ({position, bufferedTo}: PlayerProgress): number =>
  (bufferedTo - position) * SECOND;

/**
 * Steering wants the newest picture, which takes the playlist's timing.
 * Watching wants one that never stalls, and players keep that distance by
 * themselves on all but a low-latency playlist.
 */
export function liveSettings(
  list: MediaList | undefined,
  nearEdge: boolean,
  deviceNow: number,
): PlayerSettings | undefined {
  if (!nearEdge && !list?.lowLatency) {
    return {bufferMs: BUFFER_MS};
  }
  return (
    list && {
      bufferMs: BUFFER_MS,
      liveOffsetMs: nearEdge
        ? (list.leastHoldBackMs ?? 2.5 * list.segmentMs)
        : Math.max(list.holdBackMs, LEAST_WATCHING_OFFSET_MS),
      edgeAgeMs: deviceNow - (list.endsAt ?? deviceNow),
    }
  );
}

/** Resolves once the playlist has grown, which proves it live whatever its dates say. */
export async function awaitGrowth(
  clock: Clock,
  first: MediaList,
  reread: () => Promise<MediaList>,
  signal: AbortSignal,
): Promise<MediaList> {
  const deadline = clock.now() + patienceFor(first);
  let list = first;
  while (!list.ended && list.edge === first.edge && clock.now() < deadline) {
    await pause(clock, Math.max(first.segmentMs / 2, SECOND), signal);
    list = await reread();
  }
  if (list.ended || list.edge === first.edge) {
    throw new StreamError(NO_FOOTAGE);
  }
  return list;
}
