import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Reducer, Slice} from '@reduxjs/toolkit';
import {type PersistedState, persistReducer} from 'redux-persist';

/** The version of the stored format. A change needs a migration and a sample. */
const VERSION = 1;

/** For each stored field, what can be read of a stored value, if anything. */
type Readers<State> = {
  [Field in keyof State]?: (stored: unknown) => State[Field] | undefined;
};

const entriesOf = (stored: unknown): [string, unknown][] =>
  typeof stored === 'object' && stored !== null ? Object.entries(stored) : [];

/** A record, less the entries that cannot be read. */
export const readRecord =
  <T>(read: (stored: unknown) => T | undefined) =>
  (stored: unknown): Record<string, T> =>
    Object.fromEntries(
      entriesOf(stored).flatMap(([key, entry]) => {
        const value = read(entry);
        return value === undefined ? [] : [[key, value]];
      }),
    );

/**
 * Stores the fields of a slice that have a reader, as one JSON document.
 * Each is read back by itself, so one that is corrupt costs no other.
 */
export function persisted<State extends object>(
  slice: Pick<Slice<State>, 'name' | 'reducer'>,
  readers: Readers<State>,
): Reducer<State> {
  const migrate = async (stored: PersistedState): Promise<PersistedState> =>
    Object.fromEntries(
      entriesOf(stored)
        .map(([field, value]) => [
          field,
          readers[field as keyof State]?.(value),
        ])
        .filter(([, value]) => value !== undefined),
    );
  const storage = {
    getItem: async (key: string) =>
      JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    setItem: (key: string, value: unknown) =>
      AsyncStorage.setItem(key, JSON.stringify(value)),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
  };
  const config = {
    key: slice.name,
    version: VERSION,
    whitelist: Object.keys(readers),
    storage,
    migrate,
    serialize: false,
    deserialize: false,
    // The default gives up on a slow read after 5 s, and then overwrites it.
    timeout: 0,
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
