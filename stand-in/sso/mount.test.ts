import {createHash} from 'node:crypto';
import {spawnStandIn, type SpawnedStandIn} from '../spawn';
import {clientOf, HERE} from '../testing/client';

const VERIFIER = 'v'.repeat(43);
const APP = 'com.businesscameramonitoring:/oauth';
const PKCE = {
  code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
  code_challenge_method: 'S256',
};
const EMPLOYEE = {username: 'employee', password: 'demo'};

let server: SpawnedStandIn;
beforeAll(async () => (server = await spawnStandIn()));
afterAll(() => server.close());

const cookies = new Map<string, string>();

/** Follows redirects with cookies, as a browser does, for as long as they stay at the provider. */
async function browse(url: URL, form?: Record<string, string>): Promise<URL> {
  if (!url.pathname.startsWith('/sso/')) {
    return url;
  }
  const {headers} = await fetch(url, {
    redirect: 'manual',
    headers: {cookie: [...cookies.values()].join('; ')},
    ...(form && {method: 'POST', body: new URLSearchParams(form)}),
  });
  headers
    .getSetCookie()
    .forEach(cookie =>
      cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!),
    );
  const next = headers.get('location');
  return next ? browse(new URL(next, url)) : url;
}

async function authorize(
  form: Record<string, string>,
  redirectUri = APP,
  pkce: object = PKCE,
) {
  const {json: config} = await clientOf(server.url).get('/auth/sso/config');
  const discovery = await (
    await fetch(`${config.issuer}/.well-known/openid-configuration`)
  ).json();
  const query = new URLSearchParams({
    client_id: config.clientId,
    scope: config.scopes.join(' '),
    response_type: 'code',
    redirect_uri: redirectUri,
    ...pkce,
  });
  const loginPage = await browse(
    new URL(`${discovery.authorization_endpoint}?${query}`),
  );
  return (await browse(loginPage, form)).searchParams;
}

const exchange = (
  answer: URLSearchParams,
  codeVerifier = VERIFIER,
  redirectUri = APP,
) =>
  clientOf(server.url).post('/auth/sso/exchange', {
    code: answer.get('code'),
    codeVerifier,
    redirectUri,
    location: HERE,
  });

test('a code signs in once', async () => {
  const answer = await authorize(EMPLOYEE);
  expect((await exchange(answer)).json.userId).toBe('u2');
  expect((await exchange(answer)).status).toBe(401);
});

test('the same browser can sign in as someone else, and return to the preview', async () => {
  const preview = `${server.url}/sso-return.html`;
  await authorize(EMPLOYEE, preview);
  const answer = await authorize({...EMPLOYEE, username: 'manager'}, preview);
  expect((await exchange(answer, VERIFIER, preview)).json.userId).toBe('u1');
});

test('refuses a wrong verifier and a disabled account', async () => {
  expect(
    (await exchange(await authorize(EMPLOYEE), 'w'.repeat(43))).status,
  ).toBe(401);
  expect(
    (await exchange(await authorize({...EMPLOYEE, username: 'disabled'}))).json
      .code,
  ).toBe('account_disabled');
});

test('gives no code for a wrong password, on Cancel or without PKCE', async () => {
  expect((await authorize({...EMPLOYEE, password: 'wrong'})).has('code')).toBe(
    false,
  );
  expect((await authorize({cancel: 'yes'})).get('error')).toBe('access_denied');
  expect((await authorize(EMPLOYEE, APP, {})).get('error')).toBe(
    'invalid_request',
  );
});

test('can be switched off', async () => {
  await server.control.setFeatures({sso: false});
  expect((await clientOf(server.url).get('/auth/sso/config')).status).toBe(404);
});
