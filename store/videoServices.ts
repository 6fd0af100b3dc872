import {Handover} from '../core/stream/handover';
import {RestartQueue} from '../core/stream/restartQueue';
import {Stills} from '../vms/stills';
import {Streams} from '../vms/streams';
import type {BaseServices} from './baseServices';

/** What all players share. */
export function createVideoServices({
  clock,
  session,
  snapshots,
  usage,
}: BaseServices) {
  return {
    stills: new Stills(session, snapshots),
    streams: new Streams(session, usage.add),
    restarts: new RestartQueue(clock),
    handover: new Handover(clock),
  };
}
