import {pause} from './pause';
import {StreamRig} from './rig.test.kit';

async function reviewing(options) {
  const rig = new StreamRig(options);
  const review = rig.review();
  await rig.clock.advance(2000);
  return {...rig, ...review, first: review.window.start / 1000};
}

describe.each([500, 503, 429, 'drop', 'hang', 'junk'])(
  'a server that fails with %s',
  failure => {
    test.each(
      [['segment'], ['segment', 'media'], ['segment', 'multivariant']].map(
        calls => [calls],
      ),
    )('on %j costs no footage', async calls => {
      const {clock, server, state, place} = await reviewing();
      server.fault = ({call}) => (calls.includes(call) ? failure : undefined);
      await clock.advance(180_000);
      expect(place.seconds).toBeLessThan(8);
      server.fault = undefined;
      await clock.advance(65_000);
      expect(state().status).toBe('playing');
    });
  },
);

test('a waiting stream gives the status that the player could not', async () => {
  const {clock, server, state} = await reviewing();
  server.fault = ({call}) => (call === 'segment' ? 503 : undefined);
  await clock.advance(6500);
  expect(state()).toMatchObject({
    status: 'waiting',
    failure: {kind: 'server', problem: {status: 503}},
  });
});

test.each([
  [
    'missing',
    (rig, index) =>
      (rig.server.fault = asked => (asked.index === index ? 404 : undefined)),
  ],
  [
    'corrupt',
    (rig, index) =>
      (rig.device.faultAt = url =>
        url.endsWith(`/${index}.ts`) ? 'other' : undefined),
  ],
])(
  'a %s segment is bad footage, and only its own seconds are named',
  async (_, spoil) => {
    const rig = await reviewing();
    spoil(rig, rig.first + 10);
    await rig.clock.advance(90_000);
    expect(rig.state()).toMatchObject({
      status: 'failed',
      failure: {kind: 'footage', badSeconds: {start: 10, end: 11}},
    });
  },
);

test('one segment that keeps failing is tried on the backoff, though each try shows a picture', async () => {
  const {clock, server, stream, screen, place, first} = await reviewing();
  server.fault = ({index}) => (index === first + 10 ? 503 : undefined);
  stream.state.subscribe(() => (place.seconds = Math.min(place.seconds, 9.5)));
  await clock.advance(120_000);
  expect(screen.mounts).toBeLessThan(9);
});

test('a paused player is no stall, but one that never lands a seek is', async () => {
  const {clock, server, stream, state, place, screen} = await reviewing();
  place.paused = true;
  stream.drive(true, 1);
  await clock.advance(120_000);
  expect([state().status, screen.mounts]).toEqual(['playing', 1]);
  server.fault = () => 500;
  stream.seek(300);
  await clock.advance(1500);
  expect(state().status).toBe('waiting');
});

test('a new token keeps the place', async () => {
  const {clock, session, state, place} = await reviewing();
  await clock.advance(20_000);
  const {seconds} = place;
  session.renew();
  await clock.advance(1000);
  expect(state().mount.source).toMatchObject({
    startAt: expect.closeTo(seconds, 0),
    headers: {Authorization: 'Bearer a1'},
  });
});

test.each([
  [true, 40],
  [false, 80],
])(
  'if the player keeps the token on its origin (%s), it starts after %d ms',
  async (keeps, ms) => {
    const rig = new StreamRig();
    rig.traits.keepsTokenOnOrigin = keeps;
    const {screen} = rig.review();
    await rig.clock.advance(ms - 1);
    expect(screen.mounts).toBe(0);
    await rig.clock.advance(1);
    expect(screen.mounts).toBe(1);
    await rig.clock.advance(5000);
    expect(screen.mounts).toBe(1);
  },
);

test('an opening joins the playlists that were fetched ahead', async () => {
  const {clock, server, streams, stream, state, window} = await reviewing();
  stream.stop();
  streams.prefetch('c1', window, 0);
  await clock.advance(1000);
  server.asked.length = 0;
  stream.start();
  await clock.advance(1000);
  expect(state().status).toBe('playing');
  expect(server.asked.filter(({byPlayer}) => !byPlayer)).toEqual([]);
});

test('each change of state is logged, without an address or a token', async () => {
  const {clock, server, stream, log} = await reviewing();
  server.fault = () => 503;
  await clock.advance(6500);
  stream.stop();
  expect(
    log
      .text()
      .replace(/^\S+ recording c1: /gm, '')
      .split('\n'),
  ).toEqual([
    'opening',
    'starting, 426 wide',
    'playing',
    'checking',
    'waiting: server, 503',
    'stopped',
  ]);
});

test('footage that a slow server serves after the player gave up is not bad', async () => {
  const rig = new StreamRig();
  const {clock, server} = rig;
  const {transport} = server;
  server.transport = async request => {
    const fromPlayer = Boolean(request.headers?.Accept);
    if (request.url.endsWith('.ts')) {
      await pause(
        clock,
        fromPlayer ? 10_000 : 12_000,
        request.signal ?? new AbortController().signal,
      );
      if (fromPlayer) {
        throw new Error('timeout');
      }
    }
    return transport(request);
  };
  const {stream, state} = rig.review();
  const kinds = new Set();
  stream.state.subscribe(() => kinds.add(state().failure?.kind));
  await clock.advance(200_000);
  expect([...kinds].filter(Boolean)).toEqual(['link']);
});
