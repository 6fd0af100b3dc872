import {wait} from '../clock';
import {at, PlaybackRig, shortFiles, span} from './rig.test.kit';

const HOUR = [span(0, 3600)];

describe.each(['multivariant', 'media', 'segment'])(
  'a failing %s request',
  call => {
    test.each([500, 503, 429, 403, 'drop', 'hang', 'junk'])(
      '%s waits in place, with backoff and the reason',
      async fault => {
        const rig = new PlaybackRig(
          {files: {a: HOUR}, fault: asked => asked.call === call && fault},
          at(90),
        ).start();
        await rig.run(40);
        await rig.run(80, () => expect(rig.view().status).toBe('waiting'));
        expect(rig.view().problem.status).toBe(Number(fault) || undefined);
        expect(rig.time).toBe(at(90));
        expect(rig.recorder.calls('multivariant').length).toBeLessThanOrEqual(
          7,
        );

        rig.recorder.fault = undefined;
        for (
          let tenth = 0;
          tenth < 900 && rig.view().status !== 'ready';
          tenth++
        ) {
          await rig.run(0.1);
        }
        expect([rig.picture(), rig.skips.size]).toEqual([at(90), 0]);
      },
    );
  },
);

test("the user's own seek tries again at once", async () => {
  const rig = new PlaybackRig({files: {a: HOUR}, fault: () => 500}).start();
  await rig.run(20);
  rig.recorder.fault = undefined;
  rig.playback.stepBy(10_000);
  await rig.run(1);
  expect(rig.view().status).toBe('ready');
});

test('a camera whose server hangs holds the others up only once, and joins them later', async () => {
  const rig = new PlaybackRig({
    files: {a: HOUR, b: HOUR},
    fault: ({cameraId}) => cameraId === 'b' && 'hang',
  }).start();
  await rig.run(60);
  expect(rig.time).toBeGreaterThan(at(53));
  expect(rig.view('b')).toMatchObject({status: 'waiting', still: null});

  rig.recorder.fault = undefined;
  let {time} = rig;
  await rig.run(50, () => {
    expect(rig.time).toBeGreaterThanOrEqual(time);
    time = rig.time;
  });
  expect(Math.abs(rig.picture('a') - rig.picture('b'))).toBeLessThan(500);
});

test('a camera that runs dry says so, and the others soon go on', async () => {
  const rig = new PlaybackRig({files: {a: HOUR, b: HOUR}}).start();
  rig.recorder.fault = ({cameraId, call, start}) =>
    cameraId === 'b' && call === 'segment' && start >= at(4) && 'hang';
  await rig.run(12);
  expect([rig.view('a').buffering, rig.view('b').buffering]).toEqual([
    false,
    true,
  ]);
  expect(rig.time).toBeGreaterThan(at(6));
});

test('video that the device cannot decode says so once, and nothing is skipped', async () => {
  const rig = new PlaybackRig({files: {a: HOUR}}, at(90)).start();
  rig.habits.a = {decodes: false};
  await rig.run(60);
  expect(rig.view().problem).toEqual({kind: 'unsupportedVideo'});
  expect(rig.time).toBe(at(90));
  expect(rig.counts.mounts).toBeLessThanOrEqual(2);
});

test.each([
  ['segments', 'segment', HOUR, span(10, 16)],
  ['a file', 'multivariant', shortFiles(360), shortFiles(360)[1]],
  ['a piece of a long file', 'multivariant', HOUR, span(10, 20)],
])('the loss of %s costs that stretch only', async (_, call, files, bad) => {
  const fault = asked =>
    asked.call === call &&
    asked.start < bad.end &&
    asked.end > bad.start &&
    404;
  const rig = new PlaybackRig({files: {a: files}, fault}).start();
  await rig.run(30);
  expect([...rig.skips].at(-1)).toMatchObject({
    start: expect.closeTo(bad.start, -3),
    end: bad.end,
    broken: true,
  });
  expect(rig.time).toBeGreaterThan(bad.end + 10_000);
});

test("one camera's bad footage does not slow the others", async () => {
  const fault = ({cameraId, call}) =>
    cameraId === 'b' && call === 'segment' && 404;
  const rig = new PlaybackRig({files: {a: HOUR, b: HOUR}, fault}).start();
  await rig.run(30);
  expect(rig.time).toBeGreaterThan(at(28));
  expect(rig.skips.size).toBe(0);
});

test('a server that refuses every playlist is not flooded', async () => {
  const rig = new PlaybackRig({
    files: {a: shortFiles(360)},
    fault: () => 404,
  }).start();
  await rig.run(20);
  expect(rig.recorder.asked.length).toBeLessThan(20 * 5);
  expect(rig.playback.state.get().skipped).toMatchObject({
    start: at(0),
    broken: true,
  });
});

test('a proxy that answers 404 to everything for a while costs no footage', async () => {
  const rig = new PlaybackRig(
    {files: {a: HOUR}, fault: () => 404, listStatus: 404},
    at(90),
  ).start();
  await rig.run(20);
  expect([rig.view().status, rig.time]).toEqual(['waiting', at(90)]);
  Object.assign(rig.recorder, {fault: undefined, listStatus: 200});
  await rig.run(30);
  expect([rig.view().status, rig.skips.size]).toEqual(['ready', 0]);
});

test('a passing error does not leave short files to be played one by one', async () => {
  const rig = new PlaybackRig(
    {files: {a: shortFiles(360)}, fault: () => 500},
    at(90),
  ).start();
  await rig.run(1);
  rig.recorder.fault = undefined;
  await rig.run(100);
  expect(rig.time).toBeGreaterThan(at(180));
  expect(rig.counts.mounts).toBeLessThanOrEqual(2);
});

test("a player that loads before the app's own playlist arrives starts at the place sought", async () => {
  const rig = new PlaybackRig({files: {a: HOUR}}, at(90));
  const {transport} = rig.server;
  let delayMs = 1500;
  rig.server.transport = async request => {
    if (delayMs && request.url.includes('/media')) {
      const delay = wait(rig.clock, delayMs);
      delayMs = 0;
      await delay;
    }
    return transport(request);
  };
  await rig.start().run(10);
  expect(rig.view().status).toBe('ready');
  expect(rig.time).toBeGreaterThan(at(97));
  expect(rig.time).toBeLessThan(at(98.6));
});
