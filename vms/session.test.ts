import {HOUR, MINUTE, SECOND} from '../core/clock';
import {ProblemError} from '../core/problem';
import {settle} from '../testing/fakeClock';
import {SERVER, SignedIn} from './session.test.kit';

const ME = {url: `${SERVER}/me`};
const UNREACHABLE = new ProblemError('unreachable');
const problem = (kind: string) => ({problem: {kind}});
/** A result that can be looked at later, whichever way it went. */
const ending = (promise: Promise<unknown>) => promise.catch(error => error);

let app: SignedIn;
beforeEach(() => {
  app = new SignedIn();
});

describe('the token', () => {
  test.each([
    [`${SERVER}/me`, true],
    ['https://VMS.example:443/hls/a.m3u8', true],
    ['https://cdn.example/a.m3u8', false],
    ['https://vms.example:8443/api/me', false],
    ['https://vms.example.cdn.example/api/me', false],
    ['https://cdn.example/x?u=me@vms.example', false],
  ])('goes to %s: %s', (url, own) => {
    void app.session.sendNow({url});
    expect(app.last.headers?.Authorization).toBe(own ? 'Bearer a0' : undefined);
  });

  test('is not renewed for a 401 from another origin', async () => {
    const call = ending(app.session.request({url: 'https://cdn.example/a'}));
    await settle();
    await app.last.reply(401);
    expect(await call).toMatchObject(problem('unauthorized'));
    expect(app.refreshes).toEqual([]);
  });

  test('takes every header with it: a call to another origin has none', () => {
    void app.session.sendNow({url: 'https://cdn.example/a.m3u8'});
    expect(app.last.headers).toEqual({});
    void app.session.sendNow(ME);
    expect(app.last.headers).toMatchObject({'Cache-Control': 'no-store'});
  });

  test('follows a redirect that lost it, before any renewal', async () => {
    const moved = `${SERVER}/v2/me`;
    const call = app.session.request(ME);
    await settle();
    await app.last.reply(401, '', {'Content-Location': moved});
    expect(app.last).toMatchObject({
      url: moved,
      headers: {Authorization: 'Bearer a0'},
    });
    await app.last.reply(200);
    expect((await call).url).toBe(moved);
    expect(app.refreshes).toEqual([]);
  });

  test.each([
    ['to another origin', ME, 'https://cdn.example/me'],
    ['from another origin', {url: 'https://cdn.example/a'}, ME.url],
    ['of a POST', {...ME, method: 'POST' as const}, `${SERVER}/v2/me`],
  ])('does not follow a redirect %s', async (_name, request, moved) => {
    void app.session.sendNow(request);
    await app.last.reply(401, '', {'Content-Location': moved});
    expect(app.calls).toHaveLength(1);
  });

  test('goes to the new server alone after another sign-in', () => {
    expect(app.session.paths.me).toBe(ME.url);
    app.signIn('https://other.example');
    expect(app.session.paths.me).toBe('https://other.example/me');
    expect(app.session.authorize(ME.url)).toEqual({});
  });
});

describe('renewal', () => {
  test('one refresh serves all waiting calls', async () => {
    const calls = [app.session.request(ME), app.session.request(ME)];
    await settle();
    await Promise.all(app.calls.map(call => call.reply(401)));
    expect(app.refreshes.map(({json}) => json)).toEqual([{refreshToken: 'r0'}]);
    await app.grant(app.last);
    const retries = app.calls.slice(-2);
    expect(retries.map(call => call.headers?.Authorization)).toEqual([
      'Bearer a1',
      'Bearer a1',
    ]);
    await Promise.all(retries.map(call => call.reply(200)));
    expect(await Promise.all(calls)).toHaveLength(2);
  });

  test('a 401 for a token that is already replaced starts no refresh', async () => {
    await app.clock.advance(HOUR - MINUTE);
    await app.grant(app.last);
    await app.session.renew('a0');
    expect(app.refreshes).toHaveLength(1);
  });

  test('a call is repeated once only', async () => {
    const call = ending(app.session.request(ME));
    await settle();
    await app.last.reply(401);
    await app.grant(app.last);
    await app.last.reply(401);
    expect(await call).toMatchObject(problem('unauthorized'));
    expect(app.calls).toHaveLength(3);
  });

  test('comes 60 s before expiry', async () => {
    await app.clock.advance(HOUR - MINUTE);
    await app.grant(app.last, {lifeMs: 10 * MINUTE});
    await app.clock.advance(9 * MINUTE - 1);
    expect(app.refreshes).toHaveLength(1);
    await app.clock.advance(1);
    expect(app.refreshes).toHaveLength(2);
  });

  test.each([400, 401, 403])('a %d ends the session', async status => {
    const renewal = ending(app.session.renew());
    await app.last.reply(status);
    expect(await renewal).toMatchObject(problem('sessionExpired'));
    expect(app.session.credentials.get()).toBeNull();
    expect(app.hooks.expired).toHaveBeenCalledTimes(1);
    expect(app.clock.pending).toBe(0);
  });

  test.each<[string, () => Promise<void>]>([
    ['no signal', () => app.last.fail(UNREACHABLE)],
    ['a 503', () => app.last.reply(503)],
    ["a portal's page", () => app.last.reply(200, '<html>')],
  ])('%s keeps the session, and is tried again', async (_name, answer) => {
    const renewal = ending(app.session.renew());
    await answer();
    expect(await renewal).toBeInstanceOf(ProblemError);
    expect(app.hooks.expired).not.toHaveBeenCalled();
    await app.clock.advance(2 * SECOND);
    await app.grant(app.last);
    expect(app.session.credentials.get()?.accessToken).toBe('a1');
  });

  test.each([
    ['a clock ten minutes fast', {lifeMs: 5 * MINUTE, skewMs: -10 * MINUTE}, 1],
    ['a clock ten minutes slow', {lifeMs: 5 * MINUTE, skewMs: 10 * MINUTE}, 1],
    ['a token that lives 30 s', {lifeMs: 30 * SECOND}, 17],
    ['a token that is born expired', {lifeMs: -MINUTE}, 1],
  ])('%s causes no loop', async (_name, token, renewals) => {
    app.onCall = call => app.grant(call, token);
    await app.session.renew();
    await app.clock.advance(4 * MINUTE + 15 * SECOND);
    expect(app.refreshes).toHaveLength(1 + renewals);
  });
});

describe('an impatient renewal', () => {
  async function twoRefreshes() {
    const first = ending(app.session.renew());
    await app.clock.advance(2 * SECOND);
    const second = ending(app.session.renew('a0', 2 * SECOND));
    return {ended: Promise.all([first, second])};
  }

  test('shares a young refresh, and has three open at most', async () => {
    for (let second = 0; second < 10; second++) {
      void app.session.renew('a0', 2 * SECOND);
      await app.clock.advance(SECOND);
    }
    const start = app.call(0).at;
    expect(app.refreshes.map(({at}) => at - start)).toEqual([0, 2000, 4000]);
  });

  test('serves every waiting call from whichever answers first', async () => {
    const {ended} = await twoRefreshes();
    await app.grant(app.call(1));
    expect(await ended).toEqual([undefined, undefined]);
    await app.call(0).reply(401);
    expect(app.session.credentials.get()?.accessToken).toBe('a1');
  });

  test('survives the refusal of its second request', async () => {
    const {ended} = await twoRefreshes();
    await app.call(1).reply(401);
    await app.grant(app.call(0));
    expect(await ended).toEqual([undefined, undefined]);
    expect(app.hooks.expired).not.toHaveBeenCalled();
  });

  test('ends the session when the first request is lost as well', async () => {
    await twoRefreshes();
    await app.call(1).reply(401);
    await app.call(0).fail(UNREACHABLE);
    expect(app.hooks.expired).toHaveBeenCalledTimes(1);
  });
});

describe('after sign-out', () => {
  test('a late reply is dropped, also under a new sign-in', async () => {
    const call = ending(app.session.request(ME));
    await settle();
    app.signIn();
    await app.last.reply(403);
    expect(await call).toMatchObject(problem('cancelled'));
    expect(app.hooks.forbidden).not.toHaveBeenCalled();
  });

  test('a late token does not bring the session back', async () => {
    const renewal = ending(app.session.renew());
    app.session.end();
    await app.grant(app.last);
    expect(await renewal).toMatchObject(problem('cancelled'));
    expect(app.session.credentials.get()).toBeNull();
    expect(app.clock.pending).toBe(0);
  });

  test('a late refusal does not end the next session', async () => {
    void ending(app.session.renew());
    app.signIn();
    await app.last.reply(401);
    expect(app.session.credentials.get()).not.toBeNull();
  });
});

test('a 403 asks for the rights to be reloaded', async () => {
  const call = ending(app.session.request(ME));
  await settle();
  await app.last.reply(403, {message: 'Not your site'});
  expect(await call).toMatchObject({problem: {detail: 'Not your site'}});
  expect(app.hooks.forbidden).toHaveBeenCalledTimes(1);
});

test("the server's clock is read from its replies", async () => {
  void app.session.sendNow(ME);
  const serverTime = app.clock.now() + 10 * MINUTE;
  await app.last.reply(200, '', {Date: new Date(serverTime).toUTCString()});
  expect(Math.abs(app.session.serverNow() - serverTime)).toBeLessThan(SECOND);
});

test('ordinary calls wait for every hold, and urgent ones for none', async () => {
  const [first, second] = [app.session.holdBack(), app.session.holdBack()];
  void app.session.request(ME);
  void app.session.sendNow({url: `${SERVER}/urgent`});
  second();
  await settle();
  expect(app.calls.map(({url}) => url)).toEqual([`${SERVER}/urgent`]);
  first();
  await settle();
  expect(app.last.url).toBe(ME.url);
});
