import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {rootReducer} from './rootReducer';
import {serverData} from './serverData';
import {createServices, type Services} from './services';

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
  const services = createServices({
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    writeNow: () => persistor.flush(),
  });
  const store: AppStore = createStore(services);
  let markLoaded = (): void => {};
  const loaded = new Promise<void>(resolve => (markLoaded = resolve));
  const persistor = persistStore(store, null, markLoaded);
  return {store, services, loaded};
}
