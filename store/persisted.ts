import type {Reducer, Slice, UnknownAction} from '@reduxjs/toolkit';

/** The version of the stored format. A change needs a migration and a sample. */
export const VERSION = 2;

/** The stored fields of a slice. */
export type StoredFields = Record<string, unknown>;

/** For each stored field, what can be read of a stored value, if anything. */
type Readers<State> = {
  [Field in keyof State]?: (stored: unknown) => State[Field] | undefined;
};

interface Options<State> {
  /** Under each version, the step that converts a document of the version before it. */
  migrations?: Record<number, (older: StoredFields) => StoredFields>;
  /** For the fields whose stored and newer values do not join as `mergeValues` joins them. */
  mergers?: {
    [Field in keyof State]?: (
      older: State[Field],
      newer: State[Field],
    ) => State[Field];
  };
  /** Picks the actions after which nothing that was stored before them matters. */
  isReplacedBy?(action: UnknownAction): boolean;
}

/** How one slice is stored. */
export interface StoredFormat {
  fields: string[];
  /** `whole` is false if a part of the document had to be left out. */
  read(
    document: StoredFields,
    version: number,
  ): {fields: StoredFields; whole: boolean};
  /** Joins what was stored with what the user did while it could not be read. */
  merge(older: StoredFields, newer: StoredFields): StoredFields;
  isReplacedBy?(action: UnknownAction): boolean;
}

export const isRecord = (value: unknown): value is StoredFields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A record, less the entries that cannot be read. */
export const readRecord =
  <T>(read: (stored: unknown, key: string) => T | undefined) =>
  (stored: unknown): Record<string, T> =>
    Object.fromEntries(
      Object.entries(isRecord(stored) ? stored : {}).flatMap(([key, entry]) => {
        const value = read(entry, key);
        return value === undefined ? [] : [[key, value]];
      }),
    );

/** Whether reading left out no entry and no field. */
function keepsAll(stored: unknown, read: unknown): boolean {
  if (Array.isArray(stored)) {
    return Array.isArray(read) && read.length >= stored.length;
  }
  if (isRecord(stored)) {
    return (
      isRecord(read) &&
      Object.keys(stored).every(key => keepsAll(stored[key], read[key]))
    );
  }
  return stored === null || typeof stored === typeof read;
}

/** Joins two records, and calls `merge` for each key that both have. */
export const mergeRecords = <T>(
  older: Record<string, T>,
  newer: Record<string, T>,
  merge: (older: T, newer: T, key: string) => T,
): Record<string, T> => ({
  ...older,
  ...Object.fromEntries(
    Object.entries(newer).map(([key, value]) => [
      key,
      Object.hasOwn(older, key) ? merge(older[key] as T, value, key) : value,
    ]),
  ),
});

const identityOf = (entry: unknown): unknown =>
  (isRecord(entry) && entry.id) || JSON.stringify(entry);

/** Lists and records keep the entries of both. Of anything else, the newer one wins. */
function mergeValues(older: unknown, newer: unknown): unknown {
  if (Array.isArray(older) && Array.isArray(newer)) {
    const known = new Set(newer.map(identityOf));
    return [...newer, ...older.filter(entry => !known.has(identityOf(entry)))];
  }
  return isRecord(older) && isRecord(newer) && !('id' in newer)
    ? mergeRecords(older, newer, mergeValues)
    : newer;
}

/**
 * Marks the fields of a slice that have a reader to be stored, as one JSON
 * document. Each is read back by itself, so one that is corrupt costs no other.
 */
export function persisted<State extends object>(
  slice: Pick<Slice<State>, 'reducer' | 'getInitialState'>,
  readers: Readers<State>,
  {migrations = {}, mergers = {}, isReplacedBy}: Options<State> = {},
): Reducer<State> & {format: StoredFormat} {
  const readFields = readRecord((value, field) =>
    readers[field as keyof State]?.(value),
  );
  const mergeField = (older: unknown, newer: unknown, key: string): unknown => {
    const field = key as keyof State;
    const merge = (mergers[field] ?? mergeValues) as typeof mergeValues;
    const untouched =
      JSON.stringify(newer) === JSON.stringify(slice.getInitialState()[field]);
    return untouched ? older : merge(older, newer);
  };
  const format: StoredFormat = {
    fields: Object.keys(readers),
    read(document, version) {
      const current = Object.entries(migrations)
        .filter(([to]) => Number(to) > version)
        .reduce((older, [, migrate]) => migrate(older), document);
      const fields = readFields(current);
      return {fields, whole: keepsAll(current, fields)};
    },
    merge: (older, newer) => mergeRecords(older, newer, mergeField),
    isReplacedBy,
  };
  return Object.assign(slice.reducer, {format});
}
