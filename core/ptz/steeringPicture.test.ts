import {ProblemError} from '../problem';
import {Rig} from './rig.test.kit';
import {SteeringPicture} from './steeringPicture';

const START = Date.UTC(2027, 0, 6);

/** An open panel over video that is 2 s behind. A snapshot's bytes hold its true time. */
async function open({
  periodMs = 200,
  lateMs = 0,
  replyMs = () => 50,
  size = () => 20,
  headers = () => ({}),
  error = undefined,
  dateTrusted = true,
  videoDelayMs = 2000,
} = {}) {
  const rig = new Rig();
  const {clock} = rig;
  const serverNow = () => START + clock.now();
  const requests = [];
  const picture = new SteeringPicture({
    clock,
    serverNow,
    motion: rig.ptz.motion,
    video: {
      dateTrusted,
      get pictureAt() {
        return serverNow() - videoDelayMs;
      },
    },
    fetch: ({width, timeoutMs, signal}) =>
      new Promise((resolve, reject) => {
        const at = serverNow() - (clock.now() % periodMs) - lateMs;
        const jpeg = Buffer.alloc(size(width), width);
        jpeg.writeDoubleBE(at);
        const wait = replyMs(requests.length, width);
        requests.push({at: clock.now(), width, signal});
        clock.after(Math.min(wait, timeoutMs), () =>
          error || wait > timeoutMs
            ? reject(new ProblemError(error ?? 'unreachable'))
            : resolve({jpeg, header: name => headers(at)[name] ?? null}),
        );
      }),
  });
  /** What is on screen, every 50 ms. */
  async function watch(ms) {
    const seen = [];
    while (seen.length < ms / 50) {
      await clock.advance(50);
      const snapshot = picture.snapshot.get();
      const at = snapshot?.jpeg.readDoubleBE() ?? serverNow() - videoDelayMs;
      seen.push({isVideo: !snapshot, at, delay: serverNow() - at});
    }
    return seen;
  }
  async function hold(ms) {
    rig.ptz.press('left', 5);
    const seen = await watch(ms);
    rig.ptz.release();
    return seen;
  }
  rig.acknowledge('move', 'stop', 'preset');
  picture.openPanel();
  await clock.advance(10_000);
  return {rig, picture, requests, watch, hold};
}

const allVideo = seen => seen.every(({isVideo}) => isVideo);
const stepsBack = seen => seen.filter(({at}, i) => at < seen[i - 1]?.at);

test('an idle panel asks once, and a hold five times a second', async () => {
  const {requests, hold} = await open();
  expect(requests).toMatchObject([{width: 640}]);
  const seen = await hold(1000);
  expect(requests.slice(1).map(({at}) => at - 10_000)).toEqual([
    0, 200, 400, 600, 800, 1000,
  ]);
  expect(Math.max(...seen.slice(5).map(({delay}) => delay))).toBeLessThan(300);
});

test.each([
  [200, 2000],
  [200, 6000],
  [1000, 2000],
  [5000, 2000],
])(
  'with a snapshot every %d ms and video %d ms behind, time never runs backwards',
  async (periodMs, videoDelayMs) => {
    const {rig, hold, watch} = await open({periodMs, videoDelayMs});
    const seen = [...(await hold(7000)), ...(await watch(15_000))];
    expect(allVideo(seen)).toBe(false);
    expect(stepsBack(seen)).toEqual([]);
    expect(seen.filter(({delay}) => delay > videoDelayMs + 200)).toEqual([]);
    expect([seen.at(-1).isVideo, rig.clock.pending]).toEqual([true, 0]);
  },
);

test('snapshots follow a preset for its travel', async () => {
  const {rig, watch} = await open();
  rig.ptz.goTo(2);
  expect((await watch(8000)).at(-1).delay).toBeLessThan(300);
  expect((await watch(6000)).at(-1).isVideo).toBe(true);
});

test('closing the panel does not replay the move', async () => {
  const {rig, picture, hold, watch} = await open();
  const seen = await hold(2000);
  picture.closePanel();
  seen.push(...(await watch(6000)));
  expect([stepsBack(seen), seen.at(-1).isVideo]).toEqual([[], true]);
  expect(rig.clock.pending).toBe(0);
});

test('over video without dates, snapshots stay at 2 fps until the panel closes', async () => {
  const {picture, requests, hold, watch} = await open({dateTrusted: false});
  await hold(1000);
  expect((await watch(20_000)).some(({isVideo}) => isVideo)).toBe(false);
  expect(requests.at(-1).at - requests.at(-2).at).toBe(500);
  picture.closePanel();
  expect(picture.snapshot.get()).toBeNull();
});

test.each([
  ['absent', {error: 'notFound'}, [640]],
  ['huge', {size: () => 100_001}, [640, 426]],
])('snapshots that are %s are given up', async (_name, server, widths) => {
  const {requests, hold} = await open(server);
  expect(allVideo(await hold(3000))).toBe(true);
  expect(requests.map(({width}) => width)).toEqual(widths);
});

test.each([
  ['fail', {error: 'serverError'}],
  ['never change', {periodMs: 1e9}],
  ['change only with the width', {periodMs: 1e9, replyMs: () => 450}],
  ['have an Age', {lateMs: 3000, headers: () => ({Age: '3'})}],
  [
    'have an old Last-Modified',
    {
      lateMs: 3000,
      headers: at => ({'Last-Modified': new Date(at).toUTCString()}),
    },
  ],
  ['are no newer than the video', {videoDelayMs: 400}],
])('snapshots that %s leave the video', async (_name, server) => {
  const {rig, hold, watch} = await open(server);
  expect(allVideo([...(await hold(3000)), ...(await watch(2000))])).toBe(true);
  expect(rig.clock.pending).toBe(0);
});

test('a slow link takes narrow snapshots, one at a time', async () => {
  const {requests, hold} = await open({
    replyMs: (_count, width) => (width === 640 ? 700 : 300),
  });
  expect((await hold(1400)).at(-1).isVideo).toBe(false);
  expect(requests.slice(1).map(({at, width}) => [at - 10_000, width])).toEqual([
    [0, 640],
    [700, 426],
    [1000, 426],
    [1300, 426],
  ]);
});

test('a lost request freezes the picture for under a second', async () => {
  const {hold} = await open({replyMs: count => (count === 5 ? Infinity : 50)});
  const seen = await hold(4000);
  expect(Math.max(...seen.slice(5).map(({delay}) => delay))).toBeLessThan(800);
});

test('stopping aborts the open request', async () => {
  const {rig, picture, requests} = await open();
  rig.ptz.press('left', 5);
  await rig.clock.advance(410);
  picture.stop();
  await rig.clock.advance(1000);
  expect([requests.length, requests.at(-1).signal.aborted]).toEqual([4, true]);
  expect(picture.snapshot.get()).toBeNull();
});
