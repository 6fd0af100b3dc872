import {spawnStandIn, type SpawnedStandIn} from './spawn';
import {between, clientOf, HERE, signIn} from './testing/client';
import {contract} from './testing/contract';
import {createTokens} from './tokens';

let server: SpawnedStandIn;
beforeAll(async () => (server = await spawnStandIn()));
afterAll(() => server.close());

const post = (address: string, body: object) =>
  clientOf(server.url).post(address, body);
const login = (username: string, password: string, location: unknown = HERE) =>
  post('/auth/login', {username, password, location});
const refresh = (refreshToken: string) => post('/auth/refresh', {refreshToken});
const lastMinute = () => between(Date.now() - 60_000, Date.now() - 50_000);

test('refuses a wrong password, a disabled account and a malformed location', async () => {
  expect((await login('manager', 'wrong')).status).toBe(401);
  expect(await login('disabled', 'demo')).toMatchObject({
    status: 403,
    json: {code: 'account_disabled'},
  });
  expect((await login('manager', 'demo', {lat: 'north'})).status).toBe(400);
});

test('demands coordinates only when told to', async () => {
  const denied = {lat: null, lon: null, accuracyM: null, permission: 'denied'};
  await server.control.setFeatures({requireLocation: true});
  expect(await login('manager', 'demo', denied)).toMatchObject({
    status: 403,
    json: {code: 'location_required'},
  });
  expect((await login('manager', 'demo')).status).toBe(200);
  await server.control.setFeatures({requireLocation: false});
  expect((await login('manager', 'demo', denied)).status).toBe(200);
});

test("records a user's own audit", async () => {
  const user = await signIn(server.url);
  const audit = {
    ...HERE,
    userId: user.tokens.userId,
    at: new Date().toISOString(),
  };
  expect(
    (await user.post('/audit/login', {...audit, userId: 'u2'})).status,
  ).toBe(403);
  expect((await user.post('/audit/login', audit)).status).toBe(204);
  expect(await server.control.audits()).toEqual([audit]);
});

test('renews an expired token, until the session is ended or revoked', async () => {
  const [user, other] = [await signIn(server.url), await signIn(server.url)];
  await server.control.expireAccessTokens();
  expect((await user.get('/me')).status).toBe(401);
  const {json: renewed} = await refresh(user.tokens.refreshToken);
  expect(renewed.refreshToken).not.toBe(user.tokens.refreshToken);
  expect(
    (await clientOf(server.url, renewed.accessToken).get('/me')).status,
  ).toBe(200);

  expect(
    (await post('/auth/logout', {refreshToken: user.tokens.refreshToken}))
      .status,
  ).toBe(204);
  expect((await refresh(renewed.refreshToken)).status).toBe(401);
  expect((await refresh(other.tokens.refreshToken)).status).toBe(200);
  await server.control.revokeRefreshTokens();
  expect((await refresh(other.tokens.refreshToken)).status).toBe(401);
});

test('a rotated token works for a few seconds more, and an access token for its lifetime', async () => {
  const tokens = createTokens(30);
  const {accessToken, refreshToken} = await tokens.issue('u1');
  jest.useFakeTimers();
  try {
    expect(tokens.spend(refreshToken)).toBeDefined();
    jest.advanceTimersByTime(9000);
    expect(tokens.spend(refreshToken)).toBeDefined();
    expect(await tokens.userOf(accessToken)).toBe('u1');
    jest.advanceTimersByTime(23_000);
    expect(tokens.spend(refreshToken)).toBeUndefined();
    expect(await tokens.userOf(accessToken)).toBeUndefined();
  } finally {
    jest.useRealTimers();
  }
});

test('every call outside /auth demands a token, as streams do', async () => {
  const calls = Object.entries(contract.paths)
    .filter(([path]) => !path.startsWith('/auth'))
    .map(
      ([path, methods]) =>
        [
          path.replace('{id}', 'c1'),
          'get' in methods ? 'get' : 'post',
        ] as const,
    );
  const streams = [
    'live.m3u8',
    'live/main/index.m3u8',
    'live/main/1.m4s',
    'playback/1/9/main/0.m4s',
  ];
  for (const [path, method] of [
    ...calls,
    ...streams.map(s => [`/cameras/c2/${s}`, 'get'] as const),
  ]) {
    expect([path, (await clientOf(server.url)[method](path)).status]).toEqual([
      path,
      401,
    ]);
  }
});

test.each([
  ['employee', '/sites/s2/cameras'],
  ['employee', '/cameras/c22/live.m3u8'],
  ['employee', '/cameras/c7/presets'],
  ['viewer', `/cameras/c2/recordings?${lastMinute()}`],
  ['viewer', `/cameras/c2/playback.m3u8?${lastMinute()}`],
  ['viewer', `/cameras/c2/clip.mp4?${lastMinute()}`],
  ['viewer', '/cameras/c2/snapshot.jpg?at=2024-05-01T10:00:00Z'],
  ['nosite', '/cameras/c2/snapshot.jpg'],
])('%s is refused what a manager gets (%#)', async (username, path) => {
  expect((await (await signIn(server.url, username)).get(path)).status).toBe(
    403,
  );
  expect((await (await signIn(server.url)).get(path)).status).toBe(200);
});

test('a change of rights applies to a token already issued', async () => {
  const user = await signIn(server.url, 'employee');
  expect((await user.post('/cameras/c7/ptz/stop')).status).toBe(403);
  await server.control.setUser('employee', {canPtz: true});
  expect((await user.post('/cameras/c7/ptz/stop')).status).toBe(204);
});

test('only pages on loopback may read replies', async () => {
  const from = async (origin: string) =>
    (await clientOf(server.url).raw('/me', {headers: {origin}})).headers;
  const allowed = await from('http://localhost:5173');
  expect(allowed.get('access-control-allow-origin')).toBe(
    'http://localhost:5173',
  );
  expect(allowed.get('access-control-expose-headers')).toBe(
    'Date, X-Ptz-Sequence',
  );
  expect(
    (await from('https://example.com')).has('access-control-allow-origin'),
  ).toBe(false);
});
