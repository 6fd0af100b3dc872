import {spawnStandIn, type SpawnedStandIn} from '../spawn';
import {signIn, type Client} from '../testing/client';

let server: SpawnedStandIn;
let user: Client;
beforeAll(async () => {
  server = await spawnStandIn();
  user = await signIn(server.url);
});
beforeEach(() => server.control.clearLogs());
afterAll(() => server.close());

const LEFT = {direction: 'left', speed: 5};
const numbered = (sequence: number) => ({
  'x-ptz-controller': 'a',
  'x-ptz-sequence': String(sequence),
});

test('logs commands in order, and the picture follows the head', async () => {
  const still = async () =>
    (await user.get(`/cameras/c7/snapshot.jpg?width=426&at=${at}`)).bytes;
  const at = new Date(Date.now() + 30_000).toISOString();
  const before = await still();
  await user.post('/cameras/c7/ptz/move', LEFT);
  await user.post('/cameras/c7/ptz/stop');
  await user.post('/cameras/c7/ptz/preset', {index: 2});
  expect(await server.control.ptzCommands('c7')).toMatchObject([
    {kind: 'move', ...LEFT},
    {kind: 'stop'},
    {kind: 'preset', index: 2},
  ]);
  expect(before.equals(await still())).toBe(false);
  expect((await user.get('/cameras/c7/presets')).json).toContainEqual({
    id: 'p2',
    cameraId: 'c7',
    name: 'Dock door',
    index: 2,
  });
});

test.each([
  ['c7/ptz/move', {...LEFT, speed: 11}, 400],
  ['c7/ptz/move', {...LEFT, speed: '5'}, 400],
  ['c7/ptz/preset', {index: 99}, 404],
  ['c2/ptz/move', LEFT, 400],
  ['c19/ptz/move', LEFT, 503],
])('refuses %s with %j', async (path, body, status) => {
  expect((await user.post(`/cameras/${path}`, body)).status).toBe(status);
  expect(await server.control.ptzCommands()).toEqual([]);
});

test.each([
  [false, null, true],
  [true, '1', false],
])(
  'a move overtaken by its stop, with sequence checks %s',
  async (sequenceChecks, echo, moving) => {
    await server.control.setFeatures({sequenceChecks});
    await user.post('/cameras/c1/ptz/stop', undefined, numbered(2));
    const {headers} = await user.post(
      '/cameras/c1/ptz/move',
      LEFT,
      numbered(1),
    );
    expect(headers.get('x-ptz-sequence')).toBe(echo);
    expect((await server.control.head('c1')).moving).toBe(moving);
  },
);

test('the dead-man stop ends a move after 1.5 s of travel', async () => {
  await server.control.setFeatures({deadManStop: true});
  await user.post('/cameras/c21/ptz/move', LEFT);
  while ((await server.control.head('c21')).moving) {
    await new Promise(resolve => setTimeout(resolve, 100));
  }
  expect((await server.control.head('c21')).position.pan).toBeCloseTo(-13.5);
});
