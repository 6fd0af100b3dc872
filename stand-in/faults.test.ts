import {spawnStandIn, type SpawnedStandIn} from './spawn';
import {signIn, type Client} from './testing/client';

let server: SpawnedStandIn;
let user: Client;
beforeAll(async () => {
  server = await spawnStandIn();
  user = await signIn(server.url);
});
afterEach(() =>
  Promise.all([server.control.clearFaults(), server.control.clearLogs()]),
);
afterAll(() => server.close());

const stop = (signal?: AbortSignal) =>
  user.raw('/cameras/c7/ptz/stop', {method: 'POST', signal});

async function until(holds: () => Promise<unknown>) {
  while (!(await holds())) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}

test('a fault strikes only its call, its camera and its number of times', async () => {
  await server.control.setFault(
    'snapshot',
    {kind: 'status', status: 500},
    {cameraId: 'c3', times: 2},
  );
  const statuses = [];
  for (const path of [
    'c2/snapshot.jpg',
    'c3/presets',
    ...Array(3).fill('c3/snapshot.jpg'),
  ]) {
    statuses.push((await user.get(`/cameras/${path}?width=100`)).status);
  }
  expect(statuses).toEqual([200, 200, 500, 500, 200]);
});

test('junk answers 200 with a web page until it is cleared', async () => {
  await server.control.setFault('*', {kind: 'junk'});
  expect(await (await user.raw('/sites')).text()).toMatch(/^<html>/);
  await server.control.clearFaults();
  expect((await user.get('/sites')).json).toHaveLength(3);
});

test.each([
  [false, 0],
  [true, 1],
])('a drop with after: %s acts %i times', async (after, acted) => {
  await server.control.setFault('ptzStop', {kind: 'drop', after});
  await expect(stop()).rejects.toThrow('fetch failed');
  expect(await server.control.ptzCommands()).toHaveLength(acted);
});

test('a hung call is logged and never acts', async () => {
  await server.control.setFault('ptzStop', {kind: 'hang'});
  await expect(stop(AbortSignal.timeout(500))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
  expect((await server.control.requests()).map(entry => entry.status)).toEqual([
    undefined,
  ]);
  expect(await server.control.ptzCommands()).toEqual([]);
});

test('a slow call acts although its client has left', async () => {
  await server.control.setFault('ptzMove', {kind: 'slow', ms: 500});
  const leave = new AbortController();
  const body = JSON.stringify({direction: 'left', speed: 1});
  const moving = user
    .raw('/cameras/c7/ptz/move', {
      method: 'POST',
      body,
      headers: {'content-type': 'application/json'},
      signal: leave.signal,
    })
    .catch(() => {});
  await until(async () => (await server.control.requests()).length);
  leave.abort();
  await moving;
  await until(async () => (await server.control.ptzCommands()).length);
  expect((await server.control.head('c7')).moving).toBe(true);
});

test('the log holds what was sent', async () => {
  const {bytes} = await user.get('/cameras/c2/snapshot.jpg?width=100');
  expect(await server.control.requests()).toMatchObject([
    {
      call: 'snapshot',
      cameraId: 'c2',
      status: 200,
      hasToken: true,
      bytes: bytes.length,
    },
  ]);
});
