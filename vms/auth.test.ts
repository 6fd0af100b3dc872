import {MINUTE} from '../core/clock';
import {Log} from '../core/log';
import {ProblemError} from '../core/problem';
import {FakeClock} from '../testing/fakeClock';
import {Auth} from './auth';
import {fetchSites} from './catalog';
import {loggedTransport} from './loggedTransport';
import {Session} from './session';
import type {HttpRequest} from './transport';

const SERVER = 'https://vms.example/api';
const PROOF = {
  method: 'password',
  username: 'employee',
  password: 'hunter2',
} as const;
const HERE = {
  lat: 51.5072,
  lon: -0.1276,
  accuracyM: 20,
  permission: 'granted',
} as const;
const TOKENS = {accessToken: 'access-secret', refreshToken: 'refresh-secret'};

/** A server that gives each path its `[status, body]`, and is unreachable at any other. */
function serve(routes: Record<string, [number, unknown]>) {
  const clock = new FakeClock();
  const log = new Log(clock);
  const calls: HttpRequest[] = [];
  const answers = {
    '/auth/login': [200, TOKENS],
    '/audit/login': [204, ''],
    '/me': [200, {id: 'u7'}],
    ...routes,
  };
  const transport = loggedTransport(async request => {
    calls.push(request);
    const [status, body] = answers[request.url.replace(SERVER, '')] ?? [];
    if (!status) {
      throw new ProblemError('unreachable');
    }
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    return {url: request.url, status, text, header: () => null};
  }, log);
  const session = new Session(transport, clock, log);
  const signIn = () =>
    new Auth(transport, clock, session)
      .signIn(SERVER, PROOF, HERE)
      .catch(error => error.problem);
  const life = () => session.credentials.get()!.accessExpiresAt - clock.now();
  return {clock, log, calls, answers, session, signIn, life};
}

const jwt = (claims: unknown) =>
  `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.x`;

describe('a sign-in reply', () => {
  test('may give `expiresIn`', async () => {
    const {signIn, life} = serve({
      '/auth/login': [200, {...TOKENS, expiresIn: 900}],
    });
    await signIn();
    expect(life()).toBe(15 * MINUTE);
  });

  test('that gives both goes by `accessExpiresAt`, whatever unit the other has', async () => {
    const accessExpiresAt = new Date(new FakeClock().now() + 15 * MINUTE);
    const {signIn, life} = serve({
      '/auth/login': [200, {...TOKENS, accessExpiresAt, expiresIn: 900_000}],
    });
    await signIn();
    expect(life()).toBe(15 * MINUTE);
  });

  test('may leave the expiry to the JWT', async () => {
    const exp = new FakeClock().now() / 1000 + 1200;
    const {signIn, life} = serve({
      '/auth/login': [
        200,
        {
          ...TOKENS,
          accessToken: jwt({exp}),
          accessExpiresAt: '2027-01-05 09:00:00',
        },
      ],
    });
    await signIn();
    expect(life()).toBe(20 * MINUTE);
  });

  test.each(['opaque', jwt(null), jwt({exp: 'soon'})])(
    'may tell no expiry at all: %s',
    async accessToken => {
      const {signIn, life} = serve({
        '/auth/login': [200, {...TOKENS, accessToken}],
      });
      await signIn();
      expect(life()).toBe(5 * MINUTE);
    },
  );

  test('may leave the user id to /me, and is audited once', async () => {
    const {signIn, session, calls} = serve({});
    expect(await signIn()).toMatchObject({id: 'u7'});
    expect(session.credentials.get()?.userId).toBe('u7');
    expect(calls.filter(({url}) => url.includes('audit'))).toMatchObject([
      {json: {userId: 'u7', ...HERE}},
    ]);
  });

  test.each([
    [{access_token: 'access-secret'}, 'badReply', 'accessToken', 'missing'],
    [
      {accessToken: 'access secret'},
      'badReply',
      'accessToken',
      'an unusable string',
    ],
    [{accessToken: 'access-secret'}, 'badReply', 'refreshToken', 'missing'],
    ['"access-secret"', 'notCameraServer', 'the reply', 'an unusable string'],
    ['<html>', 'notCameraServer', 'the reply', 'a web page'],
  ])(
    'that cannot work names the field, and no secret: %j',
    async (body, kind, field, got) => {
      const problem = await serve({'/auth/login': [200, body]}).signIn();
      expect(problem).toMatchObject({
        kind,
        mismatch: {call: 'login', field, got},
      });
      expect(JSON.stringify(problem)).not.toContain('secret');
    },
  );
});

test('a refresh with only an access token keeps the refresh token and the user', async () => {
  const {signIn, session} = serve({
    '/auth/refresh': [200, {accessToken: 'second', expiresIn: 600}],
  });
  await signIn();
  await session.renew();
  expect(session.credentials.get()).toMatchObject({
    accessToken: 'second',
    refreshToken: TOKENS.refreshToken,
    userId: 'u7',
  });
});

test('the log names each failed call, and nothing that it carried', async () => {
  const echo = {message: JSON.stringify({...PROOF, ...HERE, ...TOKENS})};
  const {signIn, session, answers, log} = serve({
    '/auth/login': [429, echo],
    '/sites': [200, [{id: TOKENS}]],
    '/sites/s1/cameras': [503, echo],
    '/auth/refresh': [200, {accessToken: 'second-secret'}],
  });
  await signIn();
  answers['/auth/login'] = [200, TOKENS];
  await signIn();
  for (const url of [
    session.paths.cameras('s1'),
    `${session.paths.snapshot('c1')}?token=query-secret`,
    'https://user:secret@cdn.example/path-secret/live.m3u8?key=query-secret',
  ]) {
    await session.request({url}).catch(() => {});
  }
  await fetchSites(session).catch(() => {});
  await session.renew();
  answers['/auth/refresh'] = [401, echo];
  await session.renew().catch(() => {});

  expect(log.text().replace(/^\S+ /gm, '').split('\n')).toEqual([
    'login: answered 429',
    'cameras s1: answered 503',
    'snapshot c1: unreachable',
    'stream from https://cdn.example: unreachable',
    'sites: badReply in id',
    'session: renewed',
    'refresh: answered 401',
    'session: expired',
  ]);
});
