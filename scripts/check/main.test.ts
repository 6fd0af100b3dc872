import {once} from 'node:events';
import {createServer} from 'node:https';
import {setTimeout as sleep} from 'node:timers/promises';
import {generate} from 'selfsigned';
import {DEMO_PASSWORD} from '../../stand-in/accounts';
import {spawnStandIn, type SpawnedStandIn} from '../../stand-in/spawn';
import {runCommand} from '../../testing/command';
import {readCheckOptions} from './options';

let server: SpawnedStandIn;
beforeAll(async () => {
  server = await spawnStandIn({ptzVideo: false});
});
afterEach(async () => {
  await server.control.clearFaults();
  await server.control.clearLogs();
});
afterAll(() => server.close());

/** With no PATH, neither ffmpeg nor a browser could be found. */
const check = (args: string[], url = server.url, password = DEMO_PASSWORD) =>
  runCommand(['check', url, '--user', 'manager', ...args], {
    VMS_PASSWORD: password,
    PATH: '',
  });

async function untilAsked(call) {
  while (!(await server.control.requests({call})).length) {
    await sleep(10);
  }
}

test('--ptz makes one slow move, and stops the camera', async () => {
  const run = check(['--ptz', 'loading dock']);
  expect(await run.status).toBe(0);
  expect(run.output()).toMatch(
    /^works +ptzStop +Loading dock: the stop was confirmed/m,
  );
  expect(run.output()).not.toMatch(/eyJ|demo/);
  const commands = await server.control.ptzCommands();
  expect(commands.filter(({kind}) => kind !== 'stop')).toMatchObject([
    {cameraId: 'c7', kind: 'move', speed: 1},
  ]);
  expect((await server.control.head('c7')).moving).toBe(false);
});

test.each([
  ['Ctrl-C', child => child.kill('SIGINT')],
  ['a closed pipe', child => child.stdout.destroy()],
])('%s during the move waits for the stop', async (_, interrupt) => {
  await server.control.setFault('ptzStop', {kind: 'drop'}, {times: 4});
  const run = check(['--ptz', 'c7']);
  await untilAsked('ptzMove');
  interrupt(run.child);
  await run.status;
  expect((await server.control.head('c7')).moving).toBe(false);
  expect(run.output()).not.toContain('WARNING');
});

test('a stop that is never confirmed gives a warning, and fails', async () => {
  await server.control.setFault('ptzStop', {kind: 'junk'});
  const run = check(['--ptz', 'c7']);
  await run.printed('no confirmation yet');
  run.child.kill('SIGTERM');
  expect(await run.status).toBe(1);
  expect(run.output()).toContain('WARNING: the camera may still be moving');
});

test('a server without PTZ fails, with no warning about the camera', async () => {
  for (const call of ['ptzMove', 'ptzStop']) {
    await server.control.setFault(call, {kind: 'status', status: 404});
  }
  const run = check(['--ptz', 'c7']);
  expect(await run.status).toBe(1);
  expect(run.output()).toMatch(/^absent +ptzMove/m);
  expect(run.output()).not.toContain('WARNING');
});

test.each([
  ['hunter2', /^wrong +login +The username or the password is wrong/m],
  ['', /^Set VMS_PASSWORD/],
])('the password "%s" fails with its reason', async (password, reason) => {
  const run = check([], server.url, password);
  expect(await run.status).toBe(1);
  expect(run.output()).toMatch(reason);
  expect(run.output()).not.toContain('hunter2');
});

test('an untrusted certificate is named', async () => {
  const {private: key, cert} = generate([], {keySize: 2048});
  const secure = createServer({key, cert}).listen(0, '127.0.0.1');
  await once(secure, 'listening');
  const run = check([], `127.0.0.1:${secure.address().port}`);
  expect(await run.status.finally(() => secure.close())).toBe(1);
  expect(run.output()).toContain('does not trust the certificate');
});

test.each([
  [['--user=a'], /Give the server’s address/],
  [['127.0.0.1'], /--user NAME/],
  [['http://vms.invalid', '--user=a'], /needs https/],
  [['https://a:b@127.0.0.1', '--user=a'], /out of the address/],
  [['127.0.0.1', '--user=a', '--location=north'], /--location takes/],
])('%j is refused', (args, message) => {
  expect(() => readCheckOptions(args)).toThrow(message);
});
