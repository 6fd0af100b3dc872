import {Handover} from '../core/stream/handover';
import {LinkBudget} from '../core/stream/linkBudget';
import {MountQueue} from '../core/stream/mountQueue';
import {RestartQueue} from '../core/stream/restartQueue';
import type {PlayerServices} from '../core/stream/streamState';
import {playerTraits as traits} from '../device/playerTraits';
import {Stills} from '../vms/stills';
import {Streams} from '../vms/streams';
import type {BaseServices} from './baseServices';

export function createVideoServices({
  clock,
  log,
  session,
  snapshots,
  usage,
}: BaseServices) {
  const handover = new Handover(clock);
  const players: PlayerServices = {
    clock,
    log,
    handover,
    mounts: new MountQueue(clock, handover),
    budget: new LinkBudget(clock, log),
    restarts: new RestartQueue(clock),
    onNewToken: session.credentials.subscribe,
    countBytes: usage.add,
  };
  return {
    stills: new Stills(session, snapshots),
    streams: new Streams({session, traits, countBytes: usage.add}),
    players,
    handover,
  };
}
