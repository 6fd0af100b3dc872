import {nanoid} from '@reduxjs/toolkit';
import {PtzControllers} from '../core/ptz/controllers';
import {background} from '../device/background';
import {createPtzLink} from '../vms/ptzLink';
import {selectOwner} from './account';
import type {BaseServices} from './baseServices';
import {selectOwedOf, stopOwed} from './ptz';
import type {SlicesOf, StoreAccess} from './storeAccess';

interface Needs extends BaseServices {
  store: StoreAccess<
    SlicesOf<typeof selectOwner> & SlicesOf<typeof selectOwedOf>
  >;
}

/** What steers cameras. */
export function createPtzServices({session, store}: Needs) {
  const owner = (): string => selectOwner(store.getState());
  const owe = (owed: boolean) => (cameraId: string) => {
    store.dispatch(stopOwed({owner: owner(), cameraId, owed}));
    store.writeNow();
  };
  return {
    ptz: new PtzControllers({
      ...background,
      link: createPtzLink(session, nanoid()),
      owed: {
        list: () => selectOwedOf(store.getState(), owner()),
        add: owe(true),
        remove: owe(false),
      },
    }),
  };
}
