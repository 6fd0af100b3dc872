import type {Reducer, Store, UnknownAction} from '@reduxjs/toolkit';
import {
  type Persistor,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import {inPieces} from './disk';
import {type StoredFields, type StoredFormat, VERSION} from './persisted';
import {type StorageParts, StoredSlice} from './storedSlice';

/** Joins redux-persist to the documents of the slices that are marked as `persisted`. */
export class Persistence {
  private readonly slices = new Map<string, StoredSlice>();
  private started?: {store: Store; persistor: Persistor};

  constructor(private readonly parts: StorageParts) {}

  /** The same reducers, with the marked ones stored under their names. */
  attach<Reducers extends object>(reducers: Reducers): Reducers {
    return Object.fromEntries(
      Object.entries(reducers).map(([name, reducer]) => [
        name,
        reducer.format ? this.stored(name, reducer, reducer.format) : reducer,
      ]),
    ) as Reducers;
  }

  /** Resolves once the store holds all that could be read. */
  start(store: Store): Promise<void> {
    return new Promise(resolve => {
      this.started = {store, persistor: persistStore(store, null, resolve)};
    });
  }

  isRead(name: string): boolean {
    return this.slices.get(name)?.isRead ?? false;
  }

  /** Writes without waiting for a timer, and tries again whatever has failed. */
  writeNow(): void {
    this.started?.persistor.flush();
    this.slices.forEach(slice => slice.sync());
  }

  private stored(
    name: string,
    reducer: Reducer<StoredFields>,
    format: StoredFormat,
  ) {
    const disk = inPieces(this.parts.disk, this.parts.runId);
    const slice = new StoredSlice(
      `persist:${name}`,
      format,
      {...this.parts, disk},
      payload => {
        this.started?.store.dispatch({type: REHYDRATE, key: name, payload});
        this.started?.persistor.flush();
      },
    );
    this.slices.set(name, slice);
    const config = {
      key: name,
      version: VERSION,
      whitelist: format.fields,
      storage: {
        getItem: () => slice.load(),
        setItem: async (_key: string, document: StoredFields) =>
          slice.write(document),
        removeItem: (key: string) => disk.removeItem(key),
      },
      stateReconciler: (
        older: StoredFields,
        _before: StoredFields,
        newer: StoredFields,
      ) => format.merge(older, newer),
      serialize: false,
      deserialize: false,
      // The default gives up on a slow read after 5 s, and then overwrites it.
      timeout: 0,
    };
    const stored = persistReducer(config, reducer);
    return (state: ReturnType<typeof stored>, action: UnknownAction) => {
      const next = stored(state, action);
      if (slice.isRead || !format.isReplacedBy?.(action)) {
        return next;
      }
      slice.replace();
      // This has the slice written even if the action changed nothing in it.
      return stored(next, {type: REHYDRATE, key: name});
    };
  }
}
