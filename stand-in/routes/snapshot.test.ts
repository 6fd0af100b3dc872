import {execFileSync} from 'node:child_process';
import {displayGoneAt} from '../footage/change';
import {spawnStandIn, type SpawnedStandIn} from '../spawn';
import {between, probe, signIn, type Client} from '../testing/client';

const MORNING = Date.parse('2024-06-10T08:00:05Z');

let server: SpawnedStandIn;
let user: Client;
let goneAt: number;
beforeAll(async () => {
  server = await spawnStandIn({timeZone: 'UTC'});
  goneAt = displayGoneAt(Date.now(), 'UTC');
  user = await signIn(server.url);
});
afterAll(() => server.close());

const still = async (id: string, at: number, query = '') =>
  (
    await user.get(
      `/cameras/${id}/snapshot.jpg?at=${new Date(at).toISOString()}${query}`,
    )
  ).bytes;

/** For each frame, whether the display's black plinth covers the pale floor. */
const showsDisplay = (input: Buffer) =>
  [
    ...execFileSync(
      'ffmpeg',
      '-v error -i pipe:0 -vf crop=iw/20:ih/20:iw*0.6:ih*0.95,scale=1:1 -vsync passthrough -pix_fmt gray -f rawvideo pipe:1'.split(
        ' ',
      ),
      {input},
    ),
  ].map(grey => grey < 100);

test('a snapshot is wide enough', async () => {
  for (const at of [MORNING, MORNING + 500]) {
    expect(probe(await still('c2', at, '&width=300')).width).toBe(426);
    expect(probe(await still('c2', at)).width).toBe(1280);
  }
});

test.each(['', '&width=300'])(
  'a snapshot%s is the frame of its millisecond',
  async query => {
    const frame = await still('c2', MORNING + 400, query);
    const isSame = async (ms: number) =>
      frame.equals(await still('c2', MORNING + ms, query));
    expect(await Promise.all([0, 399, 466, 467].map(isSame))).toEqual([
      false,
      false,
      true,
      false,
    ]);
  },
);

test('the display leaves Main aisle once, and stays away', async () => {
  const shown = async (ms: number) =>
    showsDisplay(await still('c1', goneAt + ms))[0];
  expect(await Promise.all([-3_600_000, -1, 0, 600_000].map(shown))).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(showsDisplay(await still('c10', goneAt - 1))).toEqual([false]);
});

test('a clip loses the display at the same second', async () => {
  const {bytes} = await user.get(
    `/cameras/c1/clip.mp4?${between(goneAt - 1000, goneAt + 1000)}`,
  );
  expect(showsDisplay(bytes)).toEqual(
    [true, false].flatMap(shown => Array(15).fill(shown)),
  );
});

test.each([
  ['2026-03-30T00:10:00+01:00', '2026-03-29T23:41:17+01:00'],
  ['2026-10-25T23:50:00Z', '2026-10-24T23:41:17+01:00'],
])('in London at %s, the display left at %s', (now, gone) => {
  expect(displayGoneAt(Date.parse(now), 'Europe/London')).toBe(
    Date.parse(gone),
  );
});
