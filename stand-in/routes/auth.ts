import type {FastifyInstance} from 'fastify';
import type {SignInLocation, SsoGrant} from '../../core/model';
import {accountFor, type Account} from '../accounts';
import {call} from '../calls';
import {found, Refusal} from '../refusal';
import type {Audit} from '../state';
import type {Context} from './context';
import {INSTANT} from './range';

type SignIn<T> = {Body: T & {location?: SignInLocation}};
type Renewal = {Body: {refreshToken: string}};

const TEXT = {type: 'string'};
const READING = {type: ['number', 'null']};
const PLACE = {
  lat: READING,
  lon: READING,
  accuracyM: READING,
  permission: {enum: ['granted', 'denied']},
};
const LOCATION = {
  location: {type: 'object', required: Object.keys(PLACE), properties: PLACE},
};

export function authRoutes(app: FastifyInstance, {state, sso}: Context) {
  const {features, tokens} = state;
  const accountWithId = (userId?: string) =>
    state.accounts.find(({id}) => id === userId);

  function checkLocation(location?: SignInLocation) {
    if (
      features.requireLocation &&
      (location?.lat == null || location.lon == null)
    ) {
      throw new Refusal(
        403,
        'location_required',
        'Your organization requires your location to sign in',
      );
    }
  }

  function checkEnabled(account: Account) {
    if (account.disabled) {
      throw new Refusal(403, 'account_disabled', 'This account is disabled');
    }
  }

  function signIn(account: Account, location?: SignInLocation) {
    checkEnabled(account);
    checkLocation(location);
    return tokens.issue(account.id);
  }

  app.post<SignIn<{username: string; password: string}>>(
    '/auth/login',
    call('login', {username: TEXT, password: TEXT}, LOCATION),
    async ({body}) => {
      const account = accountFor(state.accounts, body.username, body.password);
      if (!account) {
        throw new Refusal(
          401,
          'invalid_credentials',
          'Wrong username or password',
        );
      }
      return signIn(account, body.location);
    },
  );

  app.get('/auth/sso/config', call('ssoConfig'), async () =>
    found(features.sso && sso, 'call').config(),
  );

  app.post<SignIn<SsoGrant>>(
    '/auth/sso/exchange',
    call(
      'ssoExchange',
      {code: TEXT, codeVerifier: TEXT, redirectUri: TEXT},
      LOCATION,
    ),
    async ({body}) => {
      const account = accountWithId(
        await found(features.sso && sso, 'call').spend(body),
      );
      if (!account) {
        throw new Refusal(
          401,
          'invalid_grant',
          'The identity provider refused the code',
        );
      }
      return signIn(account, body.location);
    },
  );

  app.post<Renewal>(
    '/auth/refresh',
    call('refresh', {refreshToken: TEXT}),
    async ({body}) => {
      const grant = tokens.spend(body.refreshToken);
      const account = accountWithId(grant?.userId);
      if (!grant || !account) {
        throw new Refusal(
          401,
          'invalid_grant',
          'The refresh token is not valid',
        );
      }
      checkEnabled(account);
      return tokens.issue(account.id, grant.session);
    },
  );

  app.post<Renewal>(
    '/auth/logout',
    call('logout', {refreshToken: TEXT}),
    async ({body}, reply) => {
      found(features.logout, 'call');
      tokens.endSession(body.refreshToken);
      reply.code(204);
    },
  );

  app.post<{Body: Audit}>(
    '/audit/login',
    call('audit', {userId: TEXT, at: INSTANT, ...PLACE}),
    async ({body, account}, reply) => {
      if (body.userId !== account.id) {
        throw new Refusal(403, 'forbidden', 'The audit names another user');
      }
      checkLocation(body);
      state.audits.push(body);
      reply.code(204);
    },
  );
}
