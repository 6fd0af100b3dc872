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
  return {
    saver: new Saver({
      clock,
      drafts,
      downloads,
      session,
      snapshots,
      countBytes: usage.add,
    }),
    /** The saves under way, by item id. */
    saves: new Map<string, AbortController>(),
  };
}
