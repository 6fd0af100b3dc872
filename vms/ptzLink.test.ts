import {ProblemError} from '../core/problem';
import {STOP} from '../core/ptz/commands';
import {PtzController} from '../core/ptz/controller';
import {settle} from '../testing/fakeClock';
import {createPtzLink} from './ptzLink';
import {SERVER, SignedIn} from './session.test.kit';

let app: SignedIn;
beforeEach(() => {
  app = new SignedIn();
});

function controller(): PtzController {
  let sequence = 0;
  return new PtzController({
    cameraId: 'c/7',
    clock: app.clock,
    link: createPtzLink(app.session, 'run-1'),
    nextSequence: () => ++sequence,
  });
}

function sendStop() {
  const listener = {answered: jest.fn(), renewed: jest.fn()};
  const abort = createPtzLink(app.session, 'run-1').send(
    {cameraId: 'c7', command: STOP, sequence: 4, timeoutMs: 1000},
    listener,
  );
  return {...listener, abort};
}

test('commands leave in the same tick, with token, id and number', () => {
  const ptz = controller();
  ptz.press('left', 5);
  ptz.release();
  ptz.goTo(2);
  const base = `${SERVER}/cameras/c%2F7/ptz`;
  expect(app.calls).toMatchObject([
    {
      url: `${base}/move`,
      json: {direction: 'left', speed: 5},
      timeoutMs: 60_000,
    },
    {url: `${base}/stop`, json: undefined, method: 'POST'},
    {url: `${base}/preset`, json: {index: 2}},
  ]);
  expect(app.last.headers).toMatchObject({
    Authorization: 'Bearer a0',
    'X-Ptz-Controller': 'run-1',
    'X-Ptz-Sequence': '3',
  });
});

test.each([
  [204, {}, {kind: 'done', ordered: false}],
  [200, {'X-Ptz-Sequence': '4'}, {kind: 'done', ordered: true}],
  [200, {'X-Ptz-Sequence': '3'}, {kind: 'done', ordered: false}],
  [401, {}, {kind: 'unauthorized'}],
  [404, {}, {kind: 'refused', problem: {kind: 'notFound'}}],
  [504, {}, {kind: 'failed', problem: {status: 504}}],
])('reads a %d with headers %j', async (status, headers, outcome) => {
  const {answered} = sendStop();
  await app.last.reply(status, '', headers);
  expect(answered.mock.calls).toMatchObject([[outcome]]);
});

test.each([
  ['OK', 'done'],
  ['{"message": "<p>Stopped</p>"}', 'done'],
  ['<?xml version="1.0"?><ResponseStatus>OK</ResponseStatus>', 'done'],
  ['\n<!DOCTYPE html><title>Sign in</title>', 'failed'],
  ['<!-- proxy --><HTML lang="en">OK</HTML>', 'failed'],
])('a 200 with the body %j is %s, whatever its type', async (body, kind) => {
  const {answered} = sendStop();
  await app.last.reply(200, body, {'Content-Type': 'text/html'});
  expect(answered.mock.calls).toMatchObject([[{kind}]]);
});

test.each([
  ['{"message": "No such camera"}', 'refused'],
  ['404 page not found', 'failed'],
  ['<html><h1>Not Found</h1></html>', 'failed'],
])('a 404 with the body %j is %s', async (body, kind) => {
  const {answered} = sendStop();
  await app.last.reply(404, body);
  expect(answered.mock.calls).toMatchObject([[{kind}]]);
});

test('a stop that was redirected is sent again', async () => {
  const ptz = controller();
  jest.spyOn(app.session, 'sendNow').mockResolvedValueOnce({
    status: 200,
    url: `${SERVER}/welcome`,
    text: 'OK',
    header: () => null,
  });
  ptz.stop();
  await app.clock.advance(300);
  expect([ptz.motion.get().kind, app.calls.length]).toEqual(['stopping', 1]);
});

test('a 403 asks for the rights to be reloaded', async () => {
  sendStop();
  await app.last.reply(403);
  expect(app.hooks.forbidden).toHaveBeenCalledTimes(1);
});

test('an aborted request is not reported', async () => {
  const {answered, abort} = sendStop();
  abort();
  expect(app.last.signal?.aborted).toBe(true);
  await app.last.fail(new ProblemError('cancelled'));
  expect(answered).not.toHaveBeenCalled();
});

test('without a session a command fails, and does not throw', async () => {
  app.session.end();
  const {answered} = sendStop();
  await settle();
  expect(answered.mock.calls).toMatchObject([[{kind: 'failed'}]]);
});

test('a move refused with 401 is not replayed after release', async () => {
  const ptz = controller();
  ptz.press('left', 5);
  await app.last.reply(401);
  ptz.release();
  await app.last.reply(401);
  await app.grant(app.call(1));
  expect(app.calls.map(({url}) => url.split('/').at(-1))).toEqual([
    'move',
    'refresh',
    'stop',
    'stop',
  ]);
  expect(app.last.headers?.Authorization).toBe('Bearer a1');
});

test('a stop does not sit out a lost refresh', async () => {
  app.onCall = call => {
    if (call.url.endsWith('/stop')) {
      void call.reply(call.headers?.Authorization === 'Bearer a0' ? 401 : 204);
    } else if (app.refreshes.length > 1) {
      void app.grant(call);
    }
  };
  const ptz = controller();
  const start = app.clock.now();
  ptz.stop();
  await app.clock.advance(5000);
  expect(ptz.motion.get()).toEqual({kind: 'stopped', at: start + 2200});
});
