import {nanoid} from '@reduxjs/toolkit';
import {Observable} from '../core/observable';
import {PtzControllers} from '../core/ptz/controllers';
import type {DatedSnapshot} from '../core/ptz/snapshotPoller';
import {background} from '../device/background';
import {createPtzLink} from '../vms/ptzLink';
import {selectAccount, selectOwner} from './account';
import type {BaseServices} from './baseServices';
import {selectOwedOf, stopOwed, warningSet} from './ptz';
import type {SlicesOf, StoreAccess} from './storeAccess';

interface Needs extends BaseServices {
  store: StoreAccess<
    SlicesOf<typeof selectOwner> & SlicesOf<typeof selectOwedOf>
  >;
}

/** Builds the services that steer cameras. */
export function createPtzServices({session, store, log}: Needs) {
  const owner = (): string => selectOwner(store.getState());
  const owe = (owed: boolean) => (cameraId: string) => {
    store.dispatch(stopOwed({owner: owner(), cameraId, owed}));
    store.writeNow();
  };
  const ptz = new PtzControllers({
    ...background,
    log,
    link: createPtzLink(session, nanoid()),
    owed: {
      list: () => selectOwedOf(store.getState(), owner()),
      add: owe(true),
      remove: owe(false),
    },
    setWarning(cameraId, shown) {
      const serverUrl = selectAccount(store.getState())?.serverUrl ?? '';
      store.dispatch(warningSet({serverUrl, cameraId, shown}));
      store.writeNow();
    },
  });
  session.onAnswer(() => ptz.onServerAnswer());
  return {
    ptz,
    /** The snapshot that lies over a steered camera's video, which a screenshot must match. */
    steeringSnapshot: new Observable<DatedSnapshot | null>(null),
  };
}
