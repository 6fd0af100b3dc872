import {Dimensions} from 'react-native';
import {lifecycle} from '../device/lifecycle';
import {selectAccount} from './account';
import type {App} from './createApp';
import {sweepUnfinished} from './mediaThunks';
import {restoreSession} from './restoreSession';
import {forgetSession, reloadAccess} from './sessionThunks';

/** Restores the session, and is the one listener to the app's phase and network. */
export async function startApp(app: App): Promise<void> {
  const {store, services} = app;
  const {session, ptz, handover, foreground, online, cellular} = services;

  // A 403 to the reload itself must not start another.
  let reloading: Promise<unknown> | undefined;
  const reload = (): void => {
    reloading ??= store
      .dispatch(reloadAccess())
      .finally(() => (reloading = undefined));
  };
  const resume = (): void => {
    if (selectAccount(store.getState())) {
      ptz.sendOwed();
      reload();
    }
  };
  session.hooks = {
    expired: () => store.dispatch(forgetSession(true)),
    forbidden: reload,
  };

  await app.persistence.start(store);
  // What cannot be swept now is tried again at the next launch.
  await Promise.all([
    restoreSession(app),
    store.dispatch(sweepUnfinished()).catch(() => {}),
  ]);

  lifecycle.watchPhase(phase => {
    if (phase === 'background') {
      ptz.enterBackground();
      foreground.set(false);
      handover.end();
      services.usage.flush();
      services.writeNow();
    } else if (phase === 'inactive') {
      ptz.releaseAll();
    } else if (!foreground.get()) {
      foreground.set(true);
      resume();
    }
  });
  lifecycle.watchConnection(online.set.bind(online));
  lifecycle.watchCellular(cellular.set.bind(cellular));
  online.subscribe(() => (online.get() ? resume() : ptz.releaseAll()));
  Dimensions.addEventListener('change', () => ptz.releaseAll());
  resume();
}
