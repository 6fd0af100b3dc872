import {Dimensions} from 'react-native';
import {lifecycle} from '../device/lifecycle';
import {selectAccount} from './account';
import type {App} from './createApp';
import {mirrorToKeychain, readKeychain} from './keychain';
import {sweepUnfinished} from './mediaThunks';
import {forgetSession, reloadAccess} from './sessionThunks';

/**
 * The stored account doubles as an install marker: iOS keeps keychain items
 * after an uninstall, and those must not sign a fresh install in.
 */
async function restoreSession({
  store,
  services: {session},
}: App): Promise<void> {
  const credentials = await readKeychain();
  const account = selectAccount(store.getState());
  if (account && credentials?.serverUrl === account.serverUrl) {
    session.begin(credentials);
  } else {
    store.dispatch(forgetSession(false));
  }
  mirrorToKeychain(session);
}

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

  await app.loaded;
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
