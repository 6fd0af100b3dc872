import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {selectOwner} from './account';
import {selectOwedOf, stopOwed} from './ptz';
import {rootReducer} from './rootReducer';
import {serverData} from './serverData';
import {createServices, type Services} from './services';
import {bytesUsed} from './usage';

const createStore = (services: Services) =>
  configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both walk the whole state, which can hold 80,000 recordings.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverData.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;

export interface App {
  store: AppStore;
  services: Services;
  /** Resolves once the stored state has been read. */
  loaded: Promise<void>;
}

/** Builds the services and the store, and joins the two. */
export function createApp(): App {
  const owner = (): string => selectOwner(store.getState());
  const owe = (owed: boolean) => (cameraId: string) => {
    store.dispatch(stopOwed({owner: owner(), cameraId, owed}));
    services.writeNow();
  };
  const services = createServices({
    writeNow: () => persistor.flush(),
    addUsage: (day, bytes) => store.dispatch(bytesUsed({day, bytes})),
    owed: {
      list: () => selectOwedOf(store.getState(), owner()),
      add: owe(true),
      remove: owe(false),
    },
  });
  const store: AppStore = createStore(services);
  let markLoaded = (): void => {};
  const loaded = new Promise<void>(resolve => (markLoaded = resolve));
  const persistor = persistStore(store, null, markLoaded);
  return {store, services, loaded};
}
