import {spawnStandIn, type SpawnedStandIn} from '../spawn';
import {between, signIn, type Client} from '../testing/client';

const HOUR = 3_600_000;

let server: SpawnedStandIn;
let user: Client;
beforeAll(async () => {
  server = await spawnStandIn({timeZone: 'UTC'});
  user = await signIn(server.url);
});
afterAll(() => server.close());

async function gaps(cameraId: string, start: number, end: number) {
  const {json} = await user.get(
    `/cameras/${cameraId}/recordings?${between(start, end)}`,
  );
  const spans: {start: string; end: string}[] = json.reverse();
  expect(spans.length).toBeGreaterThan(0);
  return spans
    .slice(1)
    .flatMap((span, i) =>
      Date.parse(span.start) - Date.parse(spans[i]!.end) < 1000
        ? []
        : `${spans[i]!.end.slice(11, 16)}-${span.start.slice(11, 16)}`,
    );
}

test('site counts follow the cameras', async () => {
  await server.control.setOnline('c2', false);
  expect((await user.get('/sites')).json[0]).toMatchObject({
    cameraCount: 20,
    onlineCount: 17,
  });
  expect((await user.get('/sites/s1/cameras')).json[1]).toMatchObject({
    id: 'c2',
    online: false,
    order: 2,
  });
  expect((await user.get('/cameras/c2/live.m3u8')).status).toBe(503);
});

test('time zones can be switched off', async () => {
  expect((await user.get('/sites')).json[2].timeZone).toBe('Pacific/Auckland');
  await server.control.setFeatures({timeZones: false});
  expect((await user.get('/sites')).json[2]).not.toHaveProperty('timeZone');
});

test("a night has a shared gap and each camera's own, in the site's time", async () => {
  const evening = Date.parse('2024-06-10T22:00:00Z');
  expect(await gaps('c1', evening, evening + 8 * HOUR)).toEqual([
    '02:00-02:30',
    '03:00-03:05',
  ]);
  expect(await gaps('c3', evening, evening + 8 * HOUR)).toEqual([
    '02:00-02:30',
    '03:16-03:21',
  ]);
  expect(await gaps('c26', evening - 12 * HOUR, evening - 4 * HOUR)).toEqual([
    '14:00-14:30',
    '15:40-15:45',
  ]);
});

test('files are short, milliseconds apart, and timed in microseconds', async () => {
  const noon = Date.parse('2024-06-10T10:00:00Z');
  const {json} = await user.get(
    `/cameras/c1/recordings?${between(noon, noon + HOUR)}`,
  );
  expect(json).toHaveLength(61);
  json.slice(1).forEach(({start, end}, i) => {
    const apart = Date.parse(json[i].start) - Date.parse(end);
    expect(start).toMatch(/:37\.000(?!000)\d{3}Z$/);
    expect(apart).toBeGreaterThanOrEqual(20);
    expect(apart).toBeLessThanOrEqual(200);
  });
});

test('the last hour has no gap, and the future no recording', async () => {
  const now = Date.now();
  const lastHour = between(now - HOUR - (now % 60_000), now);
  expect((await user.get(`/cameras/c1/playback.m3u8?${lastHour}`)).status).toBe(
    200,
  );
  expect(
    (
      await user.get(
        `/cameras/c1/recordings?${between(now + HOUR, now + 2 * HOUR)}`,
      )
    ).json,
  ).toEqual([]);
  expect(
    (await user.get(`/cameras/c1/recordings?${between(now, now - HOUR)}`))
      .status,
  ).toBe(400);
});

test('generates large lists, and adds raw entries', async () => {
  await server.control.generateSites(2000);
  await server.control.generateCameras('s2', 2000);
  await server.control.generateRecordings('c1', 20_000, {
    start: 0,
    end: 24 * HOUR,
  });
  expect((await user.get('/sites')).json).toHaveLength(2000);
  expect((await user.get('/sites/s2/cameras')).json).toHaveLength(2000);
  expect(
    (await user.get(`/cameras/c1/recordings?${between(0, 24 * HOUR)}`)).json,
  ).toHaveLength(20_000);
  await server.control.injectEntries('sites', [{id: 7}]);
  await expect(user.get('/sites')).rejects.toThrow(
    'data/2000/id must be string',
  );
});
