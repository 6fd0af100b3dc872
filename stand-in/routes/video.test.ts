import {parse, type types} from 'hls-parser';
import {spawnStandIn, type SpawnedStandIn} from '../spawn';
import {between, probe, signIn, type Client} from '../testing/client';

const MORNING = Date.parse('2024-06-10T08:00:05Z');
const GAP = Date.parse('2024-06-10T02:10:00Z');

let server: SpawnedStandIn;
let user: Client;
beforeAll(async () => {
  server = await spawnStandIn({timeZone: 'UTC'});
  user = await signIn(server.url);
});
afterEach(() => server.control.clearFaults());
afterAll(() => server.close());

async function openStream(address: string, rendition: number) {
  const top = await user.get(address);
  const variant = (parse(top.bytes.toString()) as types.MasterPlaylist)
    .variants[rendition]!;
  const {url, bytes} = await user.get(new URL(variant.uri, top.url).href);
  const playlist = parse(bytes.toString()) as types.MediaPlaylist;
  const get = (uri: string) => user.get(new URL(uri, url).href);
  const download = async (uris: string[]) =>
    Buffer.concat((await Promise.all(uris.map(get))).map(reply => reply.bytes));
  return {
    variant,
    playlist,
    get,
    download,
    uris: playlist.segments.map(segment => segment.uri),
  };
}

test.each([
  ['c2', 0, 15],
  ['c2', 1, 15],
  ['c7', 0, 12],
  ['c7', 1, 12],
])(
  'live %s, rendition %i, is what its playlists say',
  async (id, rendition, fps) => {
    const {variant, playlist, download, uris} = await openStream(
      `/cameras/${id}/live.m3u8`,
      rendition,
    );
    const first = playlist.segments[0]!;
    expect(playlist.endlist).toBe(false);
    expect(probe(await download(['init.mp4', ...uris]))).toMatchObject({
      width: variant.resolution?.width,
      start: first.programDateTime!.getTime() / 1000,
      frames: uris.length * first.duration * fps,
    });
  },
);

test('a frozen playlist stands still, and catches up afterwards', async () => {
  const sequence = async () =>
    (await openStream('/cameras/c3/live.m3u8', 0)).playlist.mediaSequenceBase!;
  await server.control.setFrozen('c3', true);
  const frozen = await sequence();
  await new Promise(resolve => setTimeout(resolve, 1100));
  expect(await sequence()).toBe(frozen);
  await server.control.setFrozen('c3', false);
  expect(await sequence()).toBeGreaterThan(frozen);
});

test('playback runs from time 0 across the loop point, at its stated rate', async () => {
  const {variant, download, uris} = await openStream(
    `/cameras/c2/playback.m3u8?${between(MORNING, MORNING + 25_000)}`,
    1,
  );
  expect(probe(await download(['init.mp4', ...uris]))).toMatchObject({
    start: 0,
    frames: 25 * 15,
  });
  expect((await download(uris.slice(0, 6))).length * (8 / 12)).toBeCloseTo(
    variant.averageBandwidth!,
    -1,
  );
  await download([uris[3]!]);
  expect((await server.control.requests()).pop()?.footageAt).toBe(
    MORNING + 6000,
  );
});

describe('playback over files that lie milliseconds apart', () => {
  const FILE_START = MORNING + 32_000;
  const address = (start = MORNING + 600) =>
    `/cameras/c2/playback.m3u8?${between(start, MORNING + 40_000)}`;
  afterEach(() =>
    server.control.setFeatures({
      refuseAtTinyGaps: false,
      stopAtTinyGaps: false,
    }),
  );

  test('begins at a keyframe, leaves the gap out, and dates each file', async () => {
    const {variant, playlist, download, uris} = await openStream(address(), 1);
    const seconds = playlist.segments.reduce(
      (sum, {duration}) => sum + duration,
      0,
    );
    expect(variant.frameRate).toBe(15);
    expect(
      playlist.segments.flatMap(
        ({programDateTime}) => programDateTime?.getTime() ?? [],
      ),
    ).toEqual([MORNING, FILE_START]);
    expect(seconds).toBeLessThan(39.98);
    expect(probe(await download(['init.mp4', ...uris])).frames).toBe(
      Math.round(seconds * 15),
    );
  });

  test("is refused from microseconds before a file's start", async () => {
    expect((await user.get(address(FILE_START))).status).toBe(404);
    expect((await user.get(address(FILE_START + 1))).status).toBe(200);
  });

  test('can be refused, or stop at the gap', async () => {
    await server.control.setFeatures({stopAtTinyGaps: true});
    expect((await openStream(address(), 1)).uris).toHaveLength(16);
    await server.control.setFeatures({refuseAtTinyGaps: true});
    expect((await user.get(address())).status).toBe(404);
  });
});

test('an unplayable stretch costs only its segments', async () => {
  await server.control.setUnplayable('c4', [
    {start: MORNING + 2000, end: MORNING + 4000},
  ]);
  const {get, uris} = await openStream(
    `/cameras/c4/playback.m3u8?${between(MORNING, MORNING + 6000)}`,
    0,
  );
  expect((await Promise.all(uris.map(get))).map(reply => reply.status)).toEqual(
    [200, 404, 200],
  );
});

test.each([
  `playback.m3u8?${between(GAP - 3_600_000, GAP + 3_600_000)}`,
  `clip.mp4?${between(GAP, GAP + 60_000)}`,
  `snapshot.jpg?at=${new Date(GAP).toISOString()}`,
])('a gap answers 404 to %s', async path => {
  expect((await user.get(`/cameras/c2/${path}`)).status).toBe(404);
});

describe('a clip', () => {
  const clip = (seconds: number) =>
    `/cameras/c2/clip.mp4?${between(MORNING, MORNING + seconds * 1000)}`;

  test('is as long as was asked, up to 30 minutes', async () => {
    const {bytes} = await user.get(clip(95));
    expect(probe(bytes).duration).toBe(95);
    expect((await server.control.requests({call: 'clip'})).pop()?.bytes).toBe(
      bytes.length,
    );
    expect((await user.get(clip(1801))).status).toBe(400);
  });

  test('can be empty, or come without a length', async () => {
    await server.control.setClipFault('empty');
    expect((await user.get(clip(5))).bytes).toHaveLength(0);
    await server.control.setClipFault('noLength');
    const {headers, bytes} = await user.get(clip(5));
    expect([headers.has('content-length'), probe(bytes).duration]).toEqual([
      false,
      5,
    ]);
  });

  test('can be cut short', async () => {
    await server.control.setClipFault('cut');
    await expect((await user.raw(clip(5))).arrayBuffer()).rejects.toThrow(
      'terminated',
    );
  });

  test('can stall', async () => {
    await server.control.setClipFault('stall');
    const leave = new AbortController();
    const response = await user.raw(clip(5), {signal: leave.signal});
    setTimeout(() => leave.abort(), 500);
    await expect(response.arrayBuffer()).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
