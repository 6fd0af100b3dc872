import {Observable} from '../core/observable';
import type {Toast} from '../core/toast';
import {downloads} from '../device/downloads';
import {drafts} from '../device/drafts';
import {Saver} from '../vms/saver';
import type {BaseServices} from './baseServices';

/** What saves evidence. */
export function createSaveServices({
  clock,
  session,
  snapshots,
  usage,
}: BaseServices) {
  const saves = new Map<string, AbortController>();
  const toast = new Observable<Toast | null>(null);
  return {
    toast,
    /** Ends what the user who signs out was saving, and their notice of it. */
    endSaves(): void {
      saves.forEach(save => save.abort());
      toast.set(null);
    },
    saver: new Saver({
      clock,
      drafts,
      downloads,
      session,
      snapshots,
      countBytes: usage.add,
    }),
    /** The saves under way, by item id. */
    saves,
  };
}
