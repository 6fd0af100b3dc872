import {at, PlaybackRig, shortFiles, span} from './rig.test.kit';

const HOUR = [span(0, 3600)];
const FOUR = {a: HOUR, b: HOUR, c: HOUR, d: HOUR};
const IDS = Object.keys(FOUR);
const NOON = 12 * 3600;

test.each([
  [1, 500],
  [8, 4000],
])(
  'at %d×, players of unequal pace stay within %d ms, and the clock tells the slowest',
  async (speed, most) => {
    const rig = new PlaybackRig({files: FOUR}).start();
    Object.assign(rig.habits, {b: {pace: 0.8}, c: {pace: 1.1}});
    rig.playback.setSpeed(speed);
    await rig.run(1);
    await rig.run(15, () => {
      const pictures = IDS.map(rig.picture);
      expect(Math.max(...pictures) - Math.min(...pictures)).toBeLessThan(most);
      expect(Math.abs(rig.time - Math.min(...pictures))).toBeLessThan(
        150 * speed,
      );
    });
    expect(rig.time).toBeGreaterThan(at(11 * speed));
  },
);

test.each([4, 8])(
  'a player that cannot run at %d× is stepped at that speed, to the very end',
  async speed => {
    const rig = new PlaybackRig({files: {a: [span(0, 200)]}}).start();
    rig.habits.a = {canPlayFast: false};
    rig.playback.setSpeed(speed);
    await rig.run(20);
    expect(rig.time).toBeGreaterThan(at(20 * speed * 0.93));
    expect(rig.players.a.rates.size).toBe(0);

    rig.playback.setSpeed(2);
    await rig.run(1);
    expect([...rig.players.a.rates]).toEqual([2]);

    rig.playback.setSpeed(speed);
    await rig.run(40);
    expect([rig.time, rig.view().status]).toEqual([at(200), 'ended']);
  },
);

test('a shared gap is skipped at the same speed, also beyond the list, and the end keeps its picture', async () => {
  const later = span(30_000, 30_020);
  const rig = new PlaybackRig({
    files: {a: [span(0, 4), later], b: [later]},
  }).start();
  rig.playback.setSpeed(2);
  await rig.run(5);
  expect(rig.playback.state.get()).toMatchObject({
    speed: 2,
    skipped: {...span(4, 30_000), broken: false},
  });
  expect(rig.time).toBeGreaterThan(at(30_001));
  await rig.run(20);
  expect(rig.playback.state.get().atEnd).toBe(true);
  expect([rig.time, rig.view().hasPicture]).toEqual([later.end, true]);
  expect(rig.camera().pictureAt).toBe(later.end - 1);
});

test('play goes on into the next window and the next list, with a picture throughout', async () => {
  const rig = new PlaybackRig({files: {a: [span(0, 9000)]}}).start();
  rig.playback.setSpeed(8);
  await rig.run(1);
  await rig.run(480, () =>
    expect(rig.view().hasPicture && rig.isDrawn()).toBe(true),
  );
  expect(rig.time).toBeGreaterThan(at(3810));
  expect(Math.abs(rig.time - rig.picture())).toBeLessThan(1000);
  expect(rig.counts).toMatchObject({mounts: 8, lists: 2});
  expect(rig.recorder.calls('multivariant')).toHaveLength(8);
});

test("play waits at a growing recording's end, and goes on by itself", async () => {
  const rig = new PlaybackRig(
    {files: {a: [span(0, 2 * NOON)]}},
    at(NOON - 30),
  ).start();
  const ends = new Set();
  rig.playback.setSpeed(8);
  await rig.run(1);
  await rig.run(59, () => {
    ends.add(rig.playback.state.get().atEnd);
    expect(rig.view().hasPicture && rig.isDrawn()).toBe(true);
    expect(rig.time).toBeLessThanOrEqual(rig.clock.now());
  });
  expect(rig.time).toBeGreaterThan(at(NOON + 55));
  expect([ends.size, rig.skips.size]).toEqual([2, 0]);
  expect(rig.counts.lists).toBeLessThanOrEqual(21);
});

test('the search for footage after a long-dead camera has an end', async () => {
  const rig = new PlaybackRig({files: {a: []}}, Date.UTC(2025, 0)).start();
  await rig.run(60);
  expect(rig.playback.state.get().atEnd).toBe(true);
  expect(rig.counts.lists).toBeLessThan(7 * 24 + 3);
});

test("one camera's list fails, of four: three play, also over a gap, and the fourth joins later", async () => {
  const files = [span(0, 5), span(100, 3600)];
  const rig = new PlaybackRig({
    files: {a: files, b: files, c: files, d: files},
  });
  rig.failingLists.add('b');
  await rig.start().run(10);
  expect(IDS.map(id => rig.view(id).status)).toEqual([
    'ready',
    'waiting',
    'ready',
    'ready',
  ]);
  expect(rig.view('b').problem.status).toBe(500);
  expect(rig.time).toBeGreaterThan(at(103));
  expect(rig.counts.lists).toBe(4 + 2);

  rig.failingLists.clear();
  await rig.run(6);
  expect(Math.abs(rig.picture('a') - rig.picture('b'))).toBeLessThan(500);
});

test('the pause, place, speed and players stay when cameras change', async () => {
  const rig = new PlaybackRig({files: {a: HOUR, b: HOUR}}).start();
  rig.recorder.files.c = HOUR;
  rig.playback.setSpeed(4);
  await rig.run(3);
  rig.playback.pause();
  await rig.run(1);
  const [{time}, {a}] = [rig, rig.players];
  rig.show(['c', 'a']);
  await rig.run(2);
  expect(rig.playback.state.get()).toMatchObject({playing: false, speed: 4});
  expect([rig.time, rig.picture('c'), rig.players.b]).toEqual([
    time,
    time,
    undefined,
  ]);
  expect(rig.players.a).toBe(a);
});

test('a new player, for a token, a width or after the background, begins at the same moment', async () => {
  const rig = new PlaybackRig({files: {a: HOUR}}, at(90)).start();
  await rig.run(3);
  rig.playback.pause();
  await rig.run(1);
  const left = rig.time;
  const changes = [
    () => rig.clock.advance(3_560_000),
    () => Object.assign(rig, {minWidth: 1280}).show(['a']),
    () => [rig.playback.detach(), rig.playback.attach()],
  ];
  for (const [index, change] of changes.entries()) {
    await change();
    await rig.run(3);
    expect([rig.counts.mounts, rig.time, rig.picture()]).toEqual([
      index + 2,
      left,
      left,
    ]);
  }
});

test('a seek that a loading player lost is made again', async () => {
  const rig = new PlaybackRig({files: {a: HOUR}}, at(90)).start();
  while (!rig.players.a) {
    await rig.clock.advance(10);
  }
  rig.playback.pause();
  rig.playback.seek(at(80));
  await rig.run(1);
  expect(rig.picture()).toBe(at(80));
});

describe('paused', () => {
  async function pausedAt(seconds, recorder) {
    const rig = new PlaybackRig(recorder, at(seconds)).start();
    rig.playback.pause();
    await rig.run(1);
    return rig;
  }

  test.each([
    [1803, -10, 93],
    [97, 10, 1807],
    [1000, -10, 90],
    [4, -10, 0],
    [1895, 10, 1900],
    [6002, -10, 1892],
  ])(
    'a step from %d s by %d s of footage ends at %d s',
    async (from, by, to) => {
      const later = from > 6000 ? [span(6000, 6100)] : [];
      const rig = await pausedAt(from, {
        files: {
          a: [span(0, 50), span(1800, 1900), ...later],
          b: [span(40, 100)],
        },
      });
      rig.playback.stepBy(by * 1000);
      await rig.run(2);
      expect(rig.time).toBe(at(to));
    },
  );

  test.each([
    [25, 40],
    [undefined, 1000 / 15],
  ])(
    'with a frame rate of %s, a frame step is %d ms, and needs no still',
    async (frameRate, ms) => {
      const rig = await pausedAt(90, {files: {a: HOUR, b: HOUR}, frameRate});
      for (const [direction, frame] of [
        [1, 1],
        [1, 2],
        [-1, 1],
        [-1, 0],
        [-1, -1],
      ]) {
        rig.playback.stepFrame(direction, 'a');
        rig.playback.stepFrame(direction, 'a');
        expect(rig.view().hasPicture).toBe(true);
        await rig.run(0.3);
        expect(Math.floor((rig.picture() - at(90)) / ms)).toBe(frame);
        expect([rig.camera().pictureAt, rig.time, rig.picture('b')]).toEqual(
          Array(3).fill(rig.picture()),
        );
      }
      expect(rig.counts).toMatchObject({stills: 2, mounts: 2});
    },
  );

  test('a late report from before a frame step is not taken for its picture', async () => {
    const rig = await pausedAt(90, {files: {a: HOUR}});
    const {position, mount} = rig.players.a;
    rig.playback.stepFrame(-1, 'a');
    mount.events.onProgress({position, bufferedTo: position});
    await rig.run(0.3);
    expect(rig.camera().pictureAt).toBe(at(90) - 33);
  });

  test.each(['leaves it out', 'stops', 'refuses'])(
    'frame steps cross a tiny gap both ways where the server %s',
    async atTinyGap => {
      const rig = await pausedAt(9.7, {files: {a: shortFiles(9)}, atTinyGap});
      for (const direction of [1, -1]) {
        for (let step = 0; step < 8; step++) {
          const before = rig.picture();
          rig.playback.stepFrame(direction, 'a');
          await rig.run(1);
          expect((rig.picture() - before) * direction).toBeGreaterThan(30);
          expect((rig.picture() - before) * direction).toBeLessThan(200);
        }
      }
    },
  );

  test('leaving calls off what a finger has asked for', async () => {
    const rig = await pausedAt(0, {files: {a: HOUR}});
    rig.playback.prepare(at(3000));
    await rig.clock.advance(10);
    rig.playback.detach();
    expect(rig.recorder.open).toBe(0);
  });

  test('a finger that lands fetches the playlists and the still that its lift uses', async () => {
    const rig = await pausedAt(0, {files: {a: HOUR}});
    rig.recorder.asked.length = rig.counts.stills = 0;
    rig.playback.prepare(at(3000));
    await rig.run(0.3);
    expect(rig.recorder.asked.map(({call}) => call)).toEqual([
      'multivariant',
      'media',
    ]);
    rig.playback.seek(at(3000));
    await rig.clock.advance(0);
    expect(rig.view()).toMatchObject({
      still: {at: at(3000)},
      mount: {source: {startAt: 30}},
    });
    expect([
      rig.recorder.calls('multivariant').length,
      rig.counts.stills,
    ]).toEqual([1, 1]);
  });
});

test('scrubbing shows stills, and loads no video until the finger lifts', async () => {
  const rig = new PlaybackRig({files: FOUR}).start();
  await rig.run(3);
  rig.recorder.asked.length = rig.counts.stills = 0;
  let finger = 100;
  await rig.run(5, () => rig.playback.scrub(at((finger += 50))));
  expect(rig.view().still.at).toBeGreaterThan(at(finger - 250));
  await rig.run(2);
  expect(IDS.map(id => rig.view(id).still.at)).toEqual(
    Array(4).fill(at(finger)),
  );
  expect(rig.recorder.asked).toEqual([]);
  expect(rig.counts.stills).toBeLessThan(4 * 25);

  rig.playback.seek(at(finger));
  expect(rig.view().hasPicture && rig.isDrawn()).toBe(true);
  await rig.run(2);
  expect(rig.picture()).toBeGreaterThan(at(finger + 1));
});
