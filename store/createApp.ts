import AsyncStorage from '@react-native-async-storage/async-storage';
import {configureStore, nanoid} from '@reduxjs/toolkit';
import {Persistence} from './persistence';
import {reducers} from './rootReducer';
import {serverData} from './serverData';
import {createServices, type Services} from './services';

const createStore = (services: Services, persistence: Persistence) =>
  configureStore({
    reducer: persistence.attach(reducers),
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
  persistence: Persistence;
}

/** Builds the services and the store, and joins the two. */
export function createApp(): App {
  const services = createServices({
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    writeNow: () => persistence.writeNow(),
  });
  const {clock, log} = services;
  const persistence: Persistence = new Persistence({
    disk: AsyncStorage,
    clock,
    log,
    runId: `${clock.now()}-${nanoid(6)}`,
  });
  const store: AppStore = createStore(services, persistence);
  return {store, services, persistence};
}
