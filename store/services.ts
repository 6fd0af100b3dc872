import {nanoid} from '@reduxjs/toolkit';
import {systemClock as clock} from '../core/clock';
import {Observable} from '../core/observable';
import {type OwedStops, PtzControllers} from '../core/ptz/controllers';
import {Handover} from '../core/stream/handover';
import {RestartQueue} from '../core/stream/restartQueue';
import {UsageCounter} from '../core/usage';
import {background} from '../device/background';
import {downloads} from '../device/downloads';
import {drafts} from '../device/drafts';
import {Auth} from '../vms/auth';
import {createPtzLink} from '../vms/ptzLink';
import {Saver} from '../vms/saver';
import {Session} from '../vms/session';
import {Stills} from '../vms/stills';
import {Streams} from '../vms/streams';
import {xhrTransport} from '../vms/transport';

interface Records {
  addUsage(day: string, bytes: number): void;
  owed: OwedStops;
  /** The usual write of the store waits on a timer, which the background stops. */
  writeNow(): void;
}

/** The long-lived objects that stand outside React and outside the store. */
export function createServices({addUsage, owed, writeNow}: Records) {
  const usage = new UsageCounter(clock, addUsage);
  const session = new Session(xhrTransport, background.clock);
  const stills = new Stills(session, usage.add);
  return {
    clock,
    writeNow,
    usage,
    session,
    stills,
    auth: new Auth(xhrTransport, clock, session),
    streams: new Streams(session, usage.add),
    restarts: new RestartQueue(clock),
    handover: new Handover(clock),
    saver: new Saver({
      clock,
      drafts,
      downloads,
      session,
      stills,
      countBytes: usage.add,
    }),
    ptz: new PtzControllers({
      ...background,
      link: createPtzLink(session, nanoid()),
      owed,
    }),
    /** The saves under way, by item id. */
    saves: new Map<string, AbortController>(),
    foreground: new Observable(true),
    online: new Observable(true),
  };
}

export type Services = ReturnType<typeof createServices>;
