import {systemClock as clock} from '../core/clock';
import {Log} from '../core/log';
import {Observable} from '../core/observable';
import {UsageCounter} from '../core/usage';
import {background} from '../device/background';
import {Auth} from '../vms/auth';
import {loggedTransport} from '../vms/loggedTransport';
import {Session} from '../vms/session';
import {Snapshots} from '../vms/snapshots';
import {xhrTransport} from '../vms/transport';
import type {StoreAccess} from './storeAccess';
import {bytesUsed} from './usage';

/** The services that all the others build on. */
export function createBaseServices({dispatch, writeNow}: StoreAccess<unknown>) {
  const usage = new UsageCounter(clock, (day, bytes) =>
    dispatch(bytesUsed({day, bytes})),
  );
  const log = new Log(clock);
  const transport = loggedTransport(xhrTransport, log);
  const session = new Session(transport, background.clock, log);
  return {
    clock,
    log,
    writeNow,
    usage,
    session,
    auth: new Auth(transport, clock, session),
    snapshots: new Snapshots({session, countBytes: usage.add}),
    foreground: new Observable(true),
    online: new Observable(true),
    /** Whether the device is on a mobile link. */
    cellular: new Observable(false),
  };
}

export type BaseServices = ReturnType<typeof createBaseServices>;
