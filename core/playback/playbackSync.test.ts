import {FakeClock} from '../../testing/fakeClock';
import {every} from '../clock';
import {ProblemError} from '../problem';
import {PlaybackSync} from './playbackSync';
import {CameraPlayback} from './cameraPlayback';

const range = {start: 0, end: 3_600_000};

/** A lane with a player that seeks in 100 ms, and runs at `pace` times what it is asked. */
function playerLane(
  clock,
  id,
  {spans = [range], pace = 1, fastest = 8, fault, open = async () => {}},
) {
  const player = {position: 0, reel: undefined, rates: new Set()};
  const lane = new CameraPlayback(id, {
    clock,
    serverNow: clock.now,
    loadList() {},
    stillAt: async () => null,
    async open(reel) {
      await open();
      player.reel = reel;
      return {uri: '', headers: {}, countSeconds() {}};
    },
  });
  let mounted;
  every(clock, 100, () => {
    const {mount, paused, rate} = lane.view.get();
    if (!mount || fault) {
      return mount?.events.onFault(fault);
    }
    if (mount !== mounted) {
      mounted = mount;
      player.position = mount.source.startAt;
      mount.handle.current = {seek: seconds => (player.sought = seconds)};
      mount.events.onLoad({canPlayFast: fastest > 2});
    } else if (player.sought !== undefined) {
      [player.position, player.sought] = [player.sought, undefined];
    } else if (!paused) {
      player.rates.add(rate);
      player.position += 0.1 * pace * Math.min(rate, fastest);
    }
    mount.events.onProgress({
      position: player.position,
      bufferedTo: player.position,
    });
  });
  return {
    lane,
    spans,
    player,
    picture: () => player.reel.start + player.position * 1000,
  };
}

function playing(plans, speed = 1, startAt = 0) {
  const clock = new FakeClock();
  const lanes = plans.map((plan, id) => playerLane(clock, String(id), plan));
  const playback = new PlaybackSync(
    {clock, serverNow: clock.now, createCamera: id => lanes[id].lane},
    startAt,
  );
  playback.setCameras(
    lanes.map(({lane, spans}) => ({
      id: lane.id,
      minWidth: 0,
      list: {files: spans, covered: [{start: 0, end: clock.now()}]},
    })),
  );
  playback.setSpeed(speed);
  playback.attach();
  return {clock, lanes, playback};
}

test.each([
  [1, 500],
  [8, 4000],
])(
  'at %d×, players of unequal pace stay within %d ms, and the clock tells the slowest',
  async (speed, most) => {
    const {clock, lanes, playback} = playing(
      [{}, {pace: 0.8}, {pace: 1.1}, {}],
      speed,
    );
    await clock.advance(1000);
    for (let look = 0; look < 100; look++) {
      await clock.advance(150);
      const pictures = lanes.map(({picture}) => picture());
      expect(Math.max(...pictures) - Math.min(...pictures)).toBeLessThan(most);
      expect(
        Math.abs(playback.time.get() - Math.min(...pictures)),
      ).toBeLessThan(150 * speed);
    }
    expect(playback.time.get()).toBeGreaterThan(11_000 * speed);
  },
);

test.each([4, 8])(
  'a player that cannot run at %d× is stepped at that speed',
  async speed => {
    const {clock, lanes, playback} = playing([{fastest: 2}], speed);
    await clock.advance(20_000);
    expect(playback.time.get() / 20_000).toBeGreaterThan(speed * 0.93);
    expect(playback.time.get()).toBeLessThanOrEqual(lanes[0].picture());
    expect(lanes[0].player.rates.size).toBe(0);

    playback.setSpeed(2);
    await clock.advance(1000);
    expect([...lanes[0].player.rates]).toEqual([2]);
  },
);

test('a shared gap is skipped at the same speed, and the end stops play', async () => {
  const spans = [
    {start: 0, end: 4000},
    {start: 600_000, end: 620_000},
  ];
  const {clock, playback} = playing([{spans}, {spans: [spans[1]]}], 2);
  await clock.advance(4000);
  expect(playback.state.get()).toMatchObject({
    speed: 2,
    skipped: {start: 4000, end: 600_000, broken: false},
  });
  expect(playback.time.get()).toBeGreaterThan(601_000);
  await clock.advance(20_000);
  expect(playback.state.get()).toMatchObject({atEnd: true});
});

test('play goes on from one reel into the next', async () => {
  const {clock, lanes, playback} = playing([{}], 8);
  await clock.advance(240_000);
  expect(lanes[0].player.reel.start).toBeGreaterThan(0);
  expect(playback.time.get()).toBeGreaterThan(1_900_000);
  expect(Math.abs(playback.time.get() - lanes[0].picture())).toBeLessThan(1000);
});

test('a camera whose server hangs holds the others up only once, and joins them later', async () => {
  let away = true;
  const hang = () =>
    away &&
    new Promise((_, reject) =>
      run.clock.after(15_000, () => reject(new ProblemError('unreachable'))),
    );
  const run = playing([{}, {open: async () => hang(await null)}]);
  const times = [];
  run.playback.time.subscribe(() => times.push(run.playback.time.get()));
  await run.clock.advance(60_000);
  expect(run.playback.time.get()).toBeGreaterThan(53_000);

  away = false;
  await run.clock.advance(50_000);
  expect(
    Math.abs(run.lanes[0].picture() - run.lanes[1].picture()),
  ).toBeLessThan(500);
  expect(
    times.every((time, index) => time > (times[index - 1] ?? 0) - 1000),
  ).toBe(true);
});

test('a lone camera waits in place for a server that is away', async () => {
  let away = true;
  const open = async () =>
    away && Promise.reject(new ProblemError('unreachable'));
  const {clock, lanes, playback} = playing([{open}], 1, 90_000);
  await clock.advance(5000);
  expect([playback.time.get(), lanes[0].lane.status]).toEqual([
    90_000,
    'waiting',
  ]);
  away = false;
  await clock.advance(5000);
  expect(playback.time.get()).toBeGreaterThan(92_000);
});

test('a new player, for a token or after the background, begins at the same moment', async () => {
  const {clock, lanes, playback} = playing([{}], 1, 90_000);
  await clock.advance(3000);
  const before = lanes[0].lane.view.get().mount;
  lanes[0].lane.release();
  await clock.advance(1000);
  expect(lanes[0].lane.view.get().mount).not.toBe(before);
  expect(Math.abs(playback.time.get() - 93_700)).toBeLessThan(400);

  const left = playback.time.get();
  playback.detach();
  expect(lanes[0].lane.view.get().mount).toBeNull();
  await clock.advance(30_000);
  playback.attach();
  await clock.advance(2000);
  expect([
    playback.time.get(),
    lanes[0].picture(),
    playback.state.get().playing,
  ]).toEqual([left, left, false]);
});

test('a seek that a loading player lost is made again', async () => {
  const {clock, lanes, playback} = playing([{}], 1, 90_000);
  await clock.advance(0);
  playback.seek(80_000);
  await clock.advance(1000);
  expect(Math.abs(lanes[0].picture() - 80_800)).toBeLessThan(300);
});

test('video that the device cannot decode says so, and nothing is skipped', async () => {
  const {clock, lanes, playback} = playing([{fault: 'format'}], 1, 90_000);
  await clock.advance(60_000);
  expect(lanes[0].lane.view.get().problem).toEqual({kind: 'unsupportedVideo'});
  expect(playback.time.get()).toBe(90_000);
});
