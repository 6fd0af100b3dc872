import type {Mount, Still} from '../player';
import type {Problem} from '../problem';
import type {RecordingIndex} from './recordingList';
import type {RecordingPlayer} from './recordingPlayer';
import type {WindowPlanner} from './windowPlanner';

/**
 * `ended` shows a recording's last picture, `broken` is footage that will not
 * play, and `waiting` is for a server or link that fails.
 */
export type CameraStatus =
  | {
      status: 'gap' | 'loading' | 'ready' | 'ended' | 'broken';
      problem?: undefined;
    }
  | {status: 'waiting'; problem: Problem};

/** What one camera's tile draws. */
export type CameraView = CameraStatus & {
  hasPicture: boolean;
  /** A new picture is overdue. */
  buffering: boolean;
  mount: Mount | null;
  /** The last window's player, whose picture stays up until `mount` has one. */
  lastMount: Mount | null;
  /** The picture of the moment sought, until the player has it. */
  still: Still | null;
  paused: boolean;
  rate: number;
};

export const FIRST_VIEW: CameraView = {
  status: 'loading',
  hasPicture: false,
  buffering: false,
  mount: null,
  lastMount: null,
  still: null,
  paused: true,
  rate: 1,
};

const loadingUnless = (problem?: Problem): CameraStatus =>
  problem ? {status: 'waiting', problem} : {status: 'loading'};

export function statusOf(
  {phase, time}: RecordingPlayer,
  index: RecordingIndex,
  planner: WindowPlanner,
): CameraStatus {
  switch (phase.name) {
    case 'seeking':
      return loadingUnless(phase.problem);
    case 'showing':
      return {status: 'ready'};
    case 'ended':
      return {status: index.isRecorded(time) ? 'ready' : 'ended'};
    case 'stopped':
      if (index.isRecorded(time)) {
        return {status: planner.pastBroken(time) > time ? 'broken' : 'loading'};
      }
      return index.isListed(time)
        ? {status: 'gap'}
        : loadingUnless(index.list.problem);
  }
}
