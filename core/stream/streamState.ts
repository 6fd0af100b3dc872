import type {Cancel, Clock} from '../clock';
import type {Log} from '../log';
import type {Mount, PlayerSource} from '../player';
import {type Failure, NO_ROOM} from './failure';
import type {Handover} from './handover';
import type {LinkBudget} from './linkBudget';
import type {MediaList} from './mediaList';
import type {MountedPlayer, StreamEvents} from './mountedPlayer';
import type {MountQueue} from './mountQueue';
import type {RestartQueue} from './restartQueue';
import type {PlayerAddress, StreamSource} from './streamSource';

/**
 * `mount` is what to draw. In a state without a `player` it is an earlier
 * player, which is kept, paused, for its last picture.
 */
export type StreamState = {mount: Mount | null} & (
  | {status: 'stopped'; player?: undefined}
  /** The playlists are being read. A player may already be loading beside that. */
  | {status: 'opening'; player?: MountedPlayer}
  | {status: 'starting' | 'playing'; player: MountedPlayer}
  /** The player has stalled, and runs on while the cause is sought. */
  | {status: 'checking'; player: MountedPlayer}
  /** The player is about to be replaced, for a new token or rendition. */
  | {status: 'switching'; player: MountedPlayer}
  /** Another try follows `waiting` by itself, and `failed` only on request. */
  | {status: 'waiting' | 'failed'; failure: Failure; player?: undefined}
);

/** What all players share. */
export interface PlayerServices {
  clock: Clock;
  log: Log;
  budget: LinkBudget;
  restarts: RestartQueue;
  handover: Handover;
  mounts: MountQueue;
  onNewToken(listener: () => void): Cancel;
  countBytes(bytes: number): void;
}

export type PlayerSettings = Omit<PlayerSource, keyof PlayerAddress>;

/** What live video and playback each add to the layer. */
export interface StreamUse {
  /** Asked at each opening. */
  source(): StreamSource;
  minWidth(): number;
  /** Asked at each mount. Giving none without `list` makes the player wait for it. */
  settings(list: MediaList | undefined): PlayerSettings | undefined;
  events: StreamEvents;
  /** It can do without video while the link has no room for it. */
  mayWait?: boolean;
  /** Rejects if the playlist must not be played. */
  verify?(
    list: MediaList,
    reread: () => Promise<MediaList>,
    signal: AbortSignal,
  ): Promise<void>;
  /** Runs before a player that has a picture is replaced on purpose. */
  beforeSwitch?(signal: AbortSignal): Promise<void>;
}

export function describeState(state: StreamState): string {
  if (state.status === 'waiting' || state.status === 'failed') {
    const {kind, problem} = state.failure;
    return `${state.status}: ${kind}, ${problem.status ?? problem.kind}`;
  }
  const width = state.player?.opened?.rendition.width;
  return state.status === 'starting' && width
    ? `starting, ${width} wide`
    : state.status;
}

/** The mount that can stay on screen once the state's player has been stopped. */
export const lastPictureOf = ({player, mount}: StreamState): Mount | null =>
  !player || player.hasPicture ? mount : null;

export const waitsForRoom = (state: StreamState): boolean =>
  'failure' in state && state.failure === NO_ROOM;
