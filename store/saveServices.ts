import {nanoid} from '@reduxjs/toolkit';
import {Observable} from '../core/observable';
import type {Toast} from '../core/toast';
import {downloads} from '../device/downloads';
import {tempFiles} from '../device/tempFiles';
import type {MediaList} from '../vms/saveJob';
import {Saver} from '../vms/saver';
import type {BaseServices} from './baseServices';
import {mediaPut, mediaRemoved, selectAllMedia} from './media';
import type {SlicesOf, StoreAccess} from './storeAccess';

type Needs = BaseServices & {
  store: StoreAccess<SlicesOf<typeof selectAllMedia>>;
};

/** The services that save evidence and tell how it went. */
export function createSaveServices({
  clock,
  log,
  session,
  snapshots,
  usage,
  store: {dispatch, getState, writeNow},
}: Needs) {
  // A save can end in the background and the app be killed there, so each change is written at once.
  const list: MediaList = {
    all: () => selectAllMedia(getState()),
    put(items) {
      dispatch(mediaPut(items));
      writeNow();
    },
    remove(id) {
      dispatch(mediaRemoved(id));
      writeNow();
    },
  };
  const saver = new Saver({
    clock,
    log,
    list,
    tempFiles,
    downloads,
    session,
    snapshots,
    countBytes: usage.add,
    newId: nanoid,
  });
  const toast = new Observable<Toast | null>(null);
  return {
    saver,
    toast,
    /** Ends what the user who signs out was saving, and their notice of it. */
    endSaves(): void {
      saver.interruptAll();
      toast.set(null);
    },
  };
}
