import {selectStoredAccount, signedIn} from './account';
import type {App} from './createApp';
import {mirrorToKeychain, readKeychain} from './keychain';
import {forgetSession} from './sessionThunks';

/**
 * Signs in again if the keychain holds the stored account's own tokens. Tokens
 * with no account are cleared, because iOS keeps them after an uninstall. If
 * either cannot be read, Sign-in shows and both stay for the next launch.
 */
export async function restoreSession({
  store,
  services,
  persistence,
}: App): Promise<void> {
  const {session, log} = services;
  const tokens = await readKeychain();
  const writeKeychain = mirrorToKeychain(services);
  const account = selectStoredAccount(store.getState());
  if (tokens === 'unreadable' || !persistence.isRead('account')) {
    log.add('session', 'could not be read from this device');
  } else if (
    tokens !== 'empty' &&
    tokens.serverUrl === account?.serverUrl &&
    tokens.userId === account.user.id
  ) {
    session.begin(tokens);
    store.dispatch(signedIn(account));
    log.add('session', 'restored');
  } else {
    store.dispatch(forgetSession(false));
    writeKeychain();
  }
}
