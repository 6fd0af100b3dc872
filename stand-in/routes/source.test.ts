import fastify from 'fastify';
import {spawnStandIn, type SpawnedStandIn} from '../spawn';
import {signIn, type Client} from '../testing/client';

const camera = fastify({forceCloseConnections: true});
const seen: {url: string; authorization?: string}[] = [];
camera.addHook('onRequest', async ({url, headers}) => {
  seen.push({url, authorization: headers.authorization});
});
camera.get('/start', (_request, reply) => reply.redirect('/cam/index.m3u8'));
camera.get(
  '/cam/index.m3u8',
  async () => '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nvideo.m3u8?key=1\n',
);
camera.get(
  '/cam/video.m3u8',
  async () => '#EXTM3U\n#EXT-X-MAP:URI="/init.mp4"\n#EXTINF:1,\nlocked.mp4\n',
);
camera.get('/init.mp4', async () => Buffer.from('header'));
camera.get('/cam/locked.mp4', (_request, reply) => reply.code(401).send());

let server: SpawnedStandIn;
let user: Client;
beforeAll(async () => {
  const origin = await camera.listen({host: '127.0.0.1', port: 0});
  server = await spawnStandIn({
    cameras: [{name: 'Auth', url: `${origin}/start`}],
  });
  user = await signIn(server.url);
});
afterAll(() => Promise.all([server.close(), camera.close()]));

test("relays a source without our token, and hides the source's 401", async () => {
  const [first, second] = (await user.get('/sites/s1/cameras')).json;
  expect([first, second]).toMatchObject([
    {name: 'Auth', order: 1},
    {id: 'c1', order: 2},
  ]);
  const follow = (
    from: {url: string; bytes: Buffer},
    link: RegExp,
    query = '',
  ) =>
    user.get(
      new URL(link.exec(from.bytes.toString())![0] + query, from.url).href,
    );

  const media = await follow(
    await user.get(first.liveUrl),
    /^[^#].*/m,
    '?_HLS_msn=4',
  );
  expect((await follow(media, /(?<=URI=")[^"]+/)).bytes.toString()).toBe(
    'header',
  );
  expect((await follow(media, /^[^#].*/m)).status).toBe(502);
  expect(seen.map(request => request.url)).toContain(
    '/cam/video.m3u8?key=1&_HLS_msn=4',
  );
  expect(seen.filter(request => request.authorization)).toEqual([]);
});

test('fetches only what the source listed', async () => {
  const unsigned = Buffer.from(`${camera.listeningOrigin}/init.mp4`).toString(
    'base64url',
  );
  expect(
    (await user.get(`/cameras/x1/source/media/${unsigned}.x.mp4`)).status,
  ).toBe(404);
});
