import type {UnknownAction} from '@reduxjs/toolkit';

/**
 * The store as a service sees it. The store is built from the services, so
 * they may call these only later, and name only the slices that they read.
 */
export interface StoreAccess<Slices> {
  dispatch(action: UnknownAction): void;
  getState(): Slices;
  /** Writes the store at once. The usual write waits on a timer, which the background stops. */
  writeNow(): void;
}

/** The slices that a selector reads. */
export type SlicesOf<Selector extends (...args: never[]) => unknown> =
  Parameters<Selector>[0];
