import {FakeClock} from '../../testing/fakeClock';
import {every} from '../clock';
import {ProblemError} from '../problem';
import {Handover} from './handover';
import {LiveStream} from './liveStream';
import {RestartQueue} from './restartQueue';

/** A camera, and a player that shows the playlist's last 3 s even if they are old. */
function watching({dated = true, frozenFor} = {}) {
  const clock = new FakeClock();
  const began = clock.now();
  const camera = {
    frozenAt: frozenFor && began - frozenFor,
    away: false,
    stalled: false,
    opens: [],
    stills: 0,
  };
  const edge = () => camera.frozenAt ?? clock.now();
  const handover = new Handover(clock);
  const stream = new LiveStream({
    clock,
    serverNow: clock.now,
    nearEdge: false,
    restarts: new RestartQueue(clock),
    handover,
    onNewToken: () => () => {},
    renewStill: async () => ++camera.stills > 0,
    async open() {
      camera.opens.push((clock.now() - began) / 1000);
      if (camera.away) {
        throw new ProblemError('unreachable');
      }
      const list = {
        edge: Math.floor(edge() / 1000),
        segmentMs: 1000,
        endsAt: dated ? edge() : undefined,
      };
      return {uri: '', headers: {}, list, countSeconds() {}};
    },
  });
  stream.start();
  const statuses = new Set();
  stream.view.subscribe(() => statuses.add(stream.view.get().status));
  const pictures = new Map();
  const stopPlayer = every(clock, 200, () => {
    const {mount} = stream.view.get();
    if (mount && !camera.stalled) {
      const picture = Math.min(
        (pictures.get(mount) ?? edge() - 3000) + 200,
        edge(),
      );
      pictures.set(mount, picture);
      mount.events.onProgress({
        position: picture / 1000,
        bufferedTo: 0,
        pictureTime: dated ? picture : undefined,
      });
    }
  });
  return {
    clock,
    camera,
    stream,
    handover,
    statuses,
    stopPlayer,
    view: () => stream.view.get(),
  };
}

describe.each([true, false])('with dates: %s', dated => {
  test('a playlist that stops is frozen within 10 s, stays so, and recovers', async () => {
    const {clock, camera, statuses, view} = watching({dated});
    await clock.advance(3000);
    expect(view().status).toBe('live');
    camera.frozenAt = clock.now();
    await clock.advance(10_000);
    expect(view()).toMatchObject({status: 'frozen', showsVideo: true});
    expect(Math.abs(view().frozenSince - camera.frozenAt)).toBeLessThan(1000);

    statuses.clear();
    await clock.advance(120_000);
    expect(statuses.has('live')).toBe(false);
    camera.frozenAt = undefined;
    await clock.advance(31_000);
    expect(view().status).toBe('live');
  });

  test('a playlist that grew between two tries and stopped again is not live', async () => {
    const {clock, camera, statuses} = watching({dated, frozenFor: 3_600_000});
    await clock.advance(60_000);
    camera.frozenAt += 5000;
    await clock.advance(60_000);
    expect(statuses.has('live')).toBe(false);
  });

  test('a playlist that had stopped before is never live', async () => {
    const {clock, statuses, view} = watching({dated, frozenFor: 3_600_000});
    await clock.advance(60_000);
    expect([statuses.has('live'), view().status]).toEqual([false, 'frozen']);
  });
});

test('a stream that cannot be opened says why, and is tried after 2, 4, 8 and then 30 s', async () => {
  const {clock, camera, view} = watching();
  camera.away = true;
  await clock.advance(80_000);
  expect(camera.opens).toEqual([0, 2, 6, 14, 44, 74]);
  expect(view()).toMatchObject({
    status: 'unplayable',
    problem: {kind: 'unreachable'},
    mount: null,
  });
});

test('an error is ignored while the picture moves', async () => {
  const {clock, view} = watching();
  await clock.advance(1000);
  const {mount} = view();
  mount.events.onFault('other');
  await clock.advance(10_000);
  expect(view()).toMatchObject({status: 'live', mount});
});

test('with no decoder left, stills renew and video is tried only once more', async () => {
  const {clock, camera, view} = watching();
  camera.stalled = true;
  await clock.advance(100);
  view().mount.events.onFault('decoder');
  await clock.advance(35_000);
  view().mount.events.onFault('decoder');
  await clock.advance(120_000);
  expect([view().status, view().mount, camera.opens.length]).toEqual([
    'stills',
    null,
    2,
  ]);
  expect(camera.stills).toBeGreaterThan(8);
});

test.each([600, 3000])(
  'stalls of %d ms cannot leave a live picture far behind',
  async ms => {
    const {clock, camera, stream} = watching();
    for (let stall = 0; stall < 40; stall++) {
      camera.stalled = false;
      await clock.advance(1000);
      expect(stream.delayMs).toBeLessThan(15_000);
      camera.stalled = true;
      await clock.advance(ms);
    }
  },
);

test('in a handover, the old player stays and no new one starts until it ends', async () => {
  const {clock, stream, handover, view} = watching();
  await clock.advance(1000);
  handover.begin();
  stream.stop();
  expect(view().mount).not.toBeNull();
  await clock.advance(100);
  expect(view().mount).toBeNull();

  handover.begin();
  stream.start();
  await clock.advance(99);
  expect(view().mount).toBeNull();
  await clock.advance(1);
  expect(view().mount).not.toBeNull();
});

test('a stream that starts again within a handover drops its released player', async () => {
  const {clock, stream, handover, view} = watching();
  await clock.advance(1000);
  handover.begin();
  stream.stop();
  stream.start();
  expect(view()).toMatchObject({status: 'connecting', mount: null});
  await clock.advance(1000);
  expect(view().status).toBe('live');
});

test('stopping leaves no timer', async () => {
  const {clock, stream, stopPlayer} = watching({dated: false});
  await clock.advance(500);
  stream.stop();
  stopPlayer();
  expect(clock.pending).toBe(0);
});
