import {SECOND} from '../clock';
import type {Mount} from '../player';
import type {Problem} from '../problem';
import {type Failure, NO_ROOM} from './failure';
import {OLDEST_LIVE_MS} from './liveRules';
import type {PictureAge} from './pictureAge';
import type {StreamState} from './streamState';

export interface LiveView {
  /** With `stills`, snapshots that renew stand in for the video. */
  status:
    'connecting' | 'live' | 'delayed' | 'frozen' | 'unplayable' | 'stills';
  /** The age of a delayed picture. It ignores small changes, which would each cost a render. */
  delayedMs?: number;
  frozenSince?: number;
  /** The stream may have stopped then, so no still is dated later. */
  stoppedAt?: number;
  problem?: Problem;
  /** Another try will follow by itself. */
  retrying: boolean;
  mount: Mount | null;
  /** The mount is kept only for its last picture. */
  paused: boolean;
  /** The player has a picture, so no still needs to cover it. */
  showsVideo: boolean;
}

/** Every field is present, so that merging this into a view resets all of it. */
export const IDLE_VIEW: LiveView = {
  status: 'connecting',
  delayedMs: undefined,
  frozenSince: undefined,
  stoppedAt: undefined,
  problem: undefined,
  retrying: true,
  mount: null,
  paused: false,
  showsVideo: false,
};

/** The view is worked out this often, since a picture ages without any event. */
export const VIEW_PERIOD_MS = SECOND / 2;

/** The stream is well, but the device or the link has no room to play it. */
export const callsForStills = (failure: Failure | undefined): boolean =>
  failure === NO_ROOM || failure?.kind === 'decoder';

const NO_STREAM: Problem = {kind: 'noStream'};
const NO_STILLS: Problem = {kind: 'noStills'};

interface Facts {
  state: StreamState;
  age: PictureAge;
  /** The last failure, until a stream has been opened again. */
  failure?: Failure;
  stillsOnly: boolean;
  hasSnapshots: boolean;
  serverNow: number;
  last: LiveView;
}

function labelOf(facts: Facts): Partial<LiveView> {
  const {state, age, failure, hasSnapshots, serverNow, last} = facts;
  const {picture} = age;
  if (facts.stillsOnly || callsForStills(failure)) {
    return hasSnapshots
      ? {status: 'stills'}
      : {status: 'unplayable', problem: failure?.problem ?? NO_STILLS};
  }
  if (state.status === 'failed') {
    return {status: 'unplayable', retrying: false};
  }
  if (failure || age.frozen) {
    const frozenSince = picture?.at ?? age.stoppedAt;
    return frozenSince === undefined
      ? {status: 'unplayable'}
      : {status: 'frozen', frozenSince, stoppedAt: frozenSince};
  }
  if (!picture || picture.player !== state.player) {
    return {status: 'connecting'};
  }
  const ageMs = serverNow - picture.at;
  if (ageMs + VIEW_PERIOD_MS <= OLDEST_LIVE_MS) {
    return {status: picture.moved ? 'live' : 'connecting'};
  }
  const {delayedMs = Infinity} = last;
  const steady = Math.abs(ageMs - delayedMs) < 2 * SECOND;
  return {status: 'delayed', delayedMs: steady ? delayedMs : ageMs};
}

export function liveViewOf(facts: Facts): LiveView {
  const {mount, player} = facts.state;
  const problem = facts.failure?.problem;
  return {
    ...IDLE_VIEW,
    mount,
    paused: Boolean(mount) && !player,
    showsVideo: player ? player.hasPicture : Boolean(mount),
    // A media server answers 404 while its camera sends nothing.
    problem: problem?.kind === 'notFound' ? NO_STREAM : problem,
    stoppedAt: facts.age.stoppedAt,
    ...labelOf(facts),
  };
}
