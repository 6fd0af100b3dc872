import {locate} from '../core/location';
import type {SsoConfig, SsoGrant} from '../core/model';
import {isProblem, ProblemError, toProblem} from '../core/problem';
import {authorize} from '../device/authorize';
import {locator} from '../device/locator';
import type {Proof} from '../vms/auth';
import {selectAccount, signedIn, signedOut} from './account';
import {serverUsed} from './preferences';
import type {Thunk} from './rootReducer';
import {serverData} from './serverData';
import {selectSite} from './view';

const {endpoints} = serverData;
const AGAIN = {forceRefetch: true, subscribe: false};

/** Asks again for the user's rights, sites and cameras. */
export const reloadAccess =
  (): Thunk<Promise<unknown>> => async (dispatch, getState) => {
    const site = selectSite(getState());
    return (
      selectAccount(getState()) &&
      Promise.all([
        dispatch(endpoints.user.initiate(undefined, AGAIN)),
        dispatch(endpoints.sites.initiate(undefined, AGAIN)),
        site && dispatch(endpoints.cameras.initiate(site.id, AGAIN)),
      ])
    );
  };

const askProvider = (config: SsoConfig): Promise<SsoGrant | null> =>
  authorize(config).catch(error => {
    throw new ProblemError('ssoFailed', {detail: toProblem(error).detail});
  });

/** With no `account`, by SSO. Resolves to false if the user gave up there. */
export const signIn =
  (
    serverUrl: string,
    account?: {username: string; password: string},
  ): Thunk<Promise<boolean>> =>
  async (dispatch, _, {auth, session, clock, ptz, log, writeNow}) => {
    try {
      const config = account ? undefined : await auth.ssoConfig(serverUrl);
      const location = await locate(locator, clock);
      const grant = config && (await askProvider(config));
      const proof: Proof | null | undefined = account
        ? {method: 'password', ...account}
        : grant && {method: 'sso', grant};
      if (!proof) {
        return false;
      }
      const user = await auth.signIn(serverUrl, proof, location);
      // A session that could not be read at launch has left its user's view behind.
      dispatch(signedOut({expired: false}));
      // The sites are known first, so that a user with one site never sees the picker.
      await dispatch(endpoints.sites.initiate(undefined, AGAIN));
      if (!session.credentials.get()) {
        throw new ProblemError('sessionExpired');
      }
      dispatch(serverUsed(serverUrl));
      dispatch(signedIn({serverUrl, user}));
      writeNow();
      log.add('session', `signed in by ${proof.method}`);
      ptz.sendOwed();
      return true;
    } catch (error) {
      if (isProblem(error, 'wrongCredentials', 'accountDisabled')) {
        dispatch(serverUsed(serverUrl));
      }
      log.add('session', `sign-in failed: ${toProblem(error).kind}`);
      auth.signOut();
      throw error;
    }
  };

/** Drops all that belonged to the session. Saved files and preferences stay. */
export const forgetSession =
  (expired: boolean): Thunk =>
  (dispatch, _, {ptz, stills, streams, endSaves, writeNow}) => {
    ptz.reset();
    endSaves();
    stills.clear();
    streams.clear();
    dispatch(signedOut({expired}));
    dispatch(serverData.util.resetApiState());
    writeNow();
  };

export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, {ptz, auth, log}) => {
    await ptz.settle();
    auth.signOut();
    dispatch(forgetSession(false));
    log.add('session', 'signed out');
  };
