import type {selectOwner} from './account';
import {createBaseServices} from './baseServices';
import type {selectAllMedia} from './media';
import type {selectSpeedOf} from './ptz';
import {createPtzServices} from './ptzServices';
import {createSaveServices} from './saveServices';
import type {SlicesOf, StoreAccess} from './storeAccess';
import {createVideoServices} from './videoServices';

type Slices = SlicesOf<typeof selectOwner> &
  SlicesOf<typeof selectAllMedia> &
  SlicesOf<typeof selectSpeedOf>;

/** The long-lived objects that stand outside React and outside the store. */
export function createServices(store: StoreAccess<Slices>) {
  const base = createBaseServices(store);
  const needs = {...base, store};
  return {
    ...base,
    ...createVideoServices(needs),
    ...createSaveServices(needs),
    ...createPtzServices(needs),
  };
}

export type Services = ReturnType<typeof createServices>;
