import {FULL_WIDTH} from './playlist';
import {StreamRig} from './rig.test.kit';

function watching({frozenFor, parts, ...options} = {}) {
  const rig = new StreamRig(options);
  rig.server.frozenAt = frozenFor && rig.clock.now() - frozenFor;
  return {...rig, rig, ...rig.watch('c1', parts)};
}

describe.each([true, false])('with dates: %s', dated => {
  test('a playlist that stops is frozen within 10 s, stays so, and recovers', async () => {
    const {clock, server, statuses, view} = watching({dated});
    await clock.advance(3000);
    expect(view().status).toBe('live');
    server.frozenAt = clock.now();
    await clock.advance(10_000);
    expect(view()).toMatchObject({status: 'frozen', showsVideo: true});
    expect(Math.abs(view().frozenSince - server.frozenAt)).toBeLessThan(1000);

    statuses.clear();
    await clock.advance(120_000);
    expect([...statuses]).toEqual(['frozen']);
    server.frozenAt = undefined;
    await clock.advance(33_000);
    expect(view().status).toBe('live');
  });

  test('a playlist that grew between two tries and stopped again is not live', async () => {
    const {clock, server, statuses} = watching({dated, frozenFor: 3_600_000});
    await clock.advance(50_000);
    server.frozenAt += 5000;
    await clock.advance(60_000);
    expect([...statuses]).toEqual(['connecting', 'frozen']);
  });

  test('a playlist that ended just before the tile opened is frozen, and never replayed', async () => {
    const {clock, statuses, view} = watching({
      dated,
      ended: true,
      frozenFor: 1,
    });
    await clock.advance(60_000);
    expect([...statuses]).toEqual(['connecting', 'frozen']);
    expect(view().showsVideo).toBe(false);
  });

  test('10 s segments are delayed, with their age', async () => {
    const {clock, statuses, view} = watching({dated, segmentSeconds: 10});
    await clock.advance(60_000);
    expect([...statuses]).toEqual(['connecting', 'delayed']);
    expect(view().delayedMs).toBeCloseTo(31_000, -3.7);
  });

  test.each([600, 3000])(
    'stalls of %d ms cannot leave a picture far behind',
    async ms => {
      const {clock, device, screen} = watching({dated});
      for (let stall = 0; stall < 40; stall++) {
        device.stalled = false;
        await clock.advance(1000);
        expect(clock.now() - screen.player.takenAt).toBeLessThan(12_000);
        device.stalled = true;
        await clock.advance(ms);
      }
    },
  );

  test.each([3000, 3500, 4000])(
    'when steering, the delay is back within 3 s of a freeze of %d ms',
    async ms => {
      const {clock, server, screen} = watching({
        dated,
        segmentSeconds: 0.5,
        parts: {nearEdge: true},
      });
      const delay = () => clock.now() - screen.player.takenAt;
      await clock.advance(5000);
      const before = delay();
      server.frozenAt = clock.now();
      await clock.advance(ms);
      server.frozenAt = undefined;
      await clock.advance(3000);
      expect(delay()).toBeLessThan(before + 500);
    },
  );
});

test.each([60_000, 600_000])(
  'a playlist that advances but is dated %d ms back is delayed, and its date is in doubt',
  async dateLagMs => {
    const {clock, stream, statuses, view} = watching({dateLagMs});
    await clock.advance(30_000);
    expect([...statuses]).toEqual(['connecting', 'delayed']);
    expect(view().delayedMs - dateLagMs).toBeCloseTo(3500, -3.7);
    expect(stream.dateTrusted).toBe(false);
  },
);

test('a player that joined a playlist with a stale end skips ahead, though it never stalled', async () => {
  const {clock, server, screen} = watching({
    segmentSeconds: 0.5,
    frozenFor: 3500,
    parts: {nearEdge: true},
  });
  await clock.advance(500);
  server.frozenAt = undefined;
  await clock.advance(3000);
  expect(clock.now() - screen.player.takenAt).toBeLessThan(2500);
});

test('the label follows the age for as long as the picture plays', async () => {
  const {clock, server, stream, view} = watching();
  await clock.advance(5000);
  expect([view().status, stream.dateTrusted]).toEqual(['live', true]);
  server.dateLagMs = 20_000;
  await clock.advance(500);
  expect(view().status).toBe('delayed');
  server.dateLagMs = 0;
  await clock.advance(500);
  expect(view().status).toBe('live');
});

test('dates in the future are ignored', async () => {
  const {clock, stream, view} = watching({dateLagMs: -600_000});
  await clock.advance(5000);
  expect([view().status, stream.dateTrusted]).toEqual(['live', false]);
  expect(stream.pictureAt).toBeLessThan(clock.now());
});

test('the stills of a camera that froze 35 s before are dated then, from the first reply', async () => {
  const {clock, server, view} = watching({frozenFor: 35_000});
  await clock.advance(200);
  expect(view().stoppedAt).toBe(server.frozenAt);
  await clock.advance(9000);
  expect(view()).toMatchObject({
    status: 'frozen',
    frozenSince: server.frozenAt,
  });
});

describe('a server that opens a session for each multivariant playlist', () => {
  test('is live on one session', async () => {
    const {clock, server, view} = watching({hasSessions: true, dated: false});
    await clock.advance(60_000);
    expect(view().status).toBe('live');
    expect(server.calls('multivariant')).toHaveLength(1);
  });

  test('gets a new session for one that has ended, without a failure or a new token', async () => {
    const {clock, server, stream, statuses, view} = watching({
      hasSessions: true,
      dated: false,
    });
    await clock.advance(5000);
    stream.stop();
    await clock.advance(20_000);
    stream.start();
    await clock.advance(3000);
    expect(view().status).toBe('live');
    expect([...statuses]).toEqual(['connecting', 'live']);
    expect(server.calls('refresh')).toEqual([]);
  });
});

describe('the token', () => {
  test.each([4, 16])(
    'is renewed before any of %d tiles says Frozen, when the server rejects it early',
    async count => {
      const rig = new StreamRig();
      const tiles = Array.from({length: count}, (_, n) => rig.watch(`c${n}`));
      await rig.clock.advance(5000);
      rig.server.tokens.clear();
      await rig.clock.advance(10_000);
      for (const {statuses, view} of tiles) {
        expect([...statuses]).toEqual(['connecting', 'live']);
        expect(view().status).toBe('live');
      }
      expect(rig.server.calls('refresh')).toHaveLength(1);
    },
  );

  test('is renewed behind the last picture, on undated video without snapshots', async () => {
    const {clock, session, stills, view} = watching({
      dated: false,
      parts: {fetchStill: async () => false},
    });
    await clock.advance(5000);
    const old = view().mount;
    session.renew();
    await clock.advance(600);
    expect(stills.shots).toMatchObject([{jpeg: Uint8Array.of(old.key)}]);
    expect(view().status).toBe('live');
    expect(view().mount.source.headers.Authorization).toBe('Bearer a1');
  });

  test('is not renewed in a loop for segments that refuse every token', async () => {
    const fault = ({call}) => (call === 'segment' ? 401 : undefined);
    const {clock, server, view} = watching({fault});
    await clock.advance(120_000);
    expect(view().problem.kind).toBe('unauthorized');
    expect(server.calls('refresh')).toHaveLength(1);
  });
});

test("a dead stream is named as the camera's, and tried after 2, 4, 8 and then 30 s", async () => {
  const {clock, server, view} = watching({fault: () => 'drop'});
  const began = clock.now();
  await clock.advance(80_000);
  expect(server.asked.map(({at}) => Math.round((at - began) / 1000))).toEqual([
    0, 2, 6, 14, 44, 74,
  ]);
  expect(view()).toMatchObject({
    status: 'unplayable',
    problem: {kind: 'noStream'},
    mount: null,
  });
});

test("a stalled picture is frozen, though Android's position drops as the window slides", async () => {
  const {clock, device, screen, view} = watching();
  await clock.advance(3000);
  device.stalled = true;
  for (let slides = 1; slides <= 7; slides++) {
    await clock.advance(1000);
    const position = screen.player.position - slides;
    view().mount.events.onProgress({position, bufferedTo: position});
  }
  expect(view().status).toBe('frozen');
});

test('a frozen tile stays frozen while it retries and no segment arrives', async () => {
  const {clock, server, statuses, view} = watching();
  await clock.advance(5000);
  server.fault = ({call}) => (call === 'segment' ? 'hang' : undefined);
  await clock.advance(10_000);
  statuses.clear();
  await clock.advance(60_000);
  expect([...statuses.add(view().status)]).toEqual(['frozen']);
});

test('an error is ignored while the picture moves', async () => {
  const {clock, view} = watching();
  await clock.advance(1000);
  const {mount} = view();
  mount.events.onFault('other');
  await clock.advance(10_000);
  expect(view().status).toBe('live');
  expect(view().mount).toBe(mount);
});

describe('a format that the device cannot decode', () => {
  test('gives way to one that it can', async () => {
    const {clock, device, statuses, view} = watching({
      parts: {minWidth: () => FULL_WIDTH},
    });
    device.faultAt = url => (url.includes('/main/') ? 'format' : undefined);
    await clock.advance(3000);
    expect([...statuses]).toEqual(['connecting', 'live']);
    expect(view().mount.source.uri).toContain('/small/');
  });

  test('is told once, and not retried, where there is no other', async () => {
    const {clock, device, server, stream, view} = watching();
    device.faultAt = () => 'format';
    await clock.advance(5000);
    const asked = server.asked.length;
    stream.retry();
    await clock.advance(120_000);
    expect(view()).toMatchObject({
      status: 'unplayable',
      problem: {kind: 'unsupportedVideo'},
      retrying: false,
    });
    expect(server.asked).toHaveLength(asked);
  });
});

test('each of two decoder faults, ten minutes apart, gives stills and then video again', async () => {
  const {clock, device, stills, view} = watching();
  for (let fault = 0; fault < 2; fault++) {
    await clock.advance(600_000);
    stills.fetched = 0;
    device.faultAt = () => 'decoder';
    device.stalled = true;
    await clock.advance(20_000);
    expect(view()).toMatchObject({status: 'stills', mount: null});
    expect(stills.fetched).toBeGreaterThan(2);
    device.faultAt = device.stalled = undefined;
    await clock.advance(20_000);
    expect(view().status).toBe('live');
  }
});

test('a tile of stills asks for one every 5 s, and for no video', async () => {
  const {clock, server, stills, view} = watching({parts: {stillsOnly: true}});
  await clock.advance(21_000);
  expect([view().status, stills.fetched, server.asked]).toEqual([
    'stills',
    5,
    [],
  ]);
});

test('in a handover, the old player stays and no new one starts until it ends', async () => {
  const {clock, stream, services, view} = watching();
  await clock.advance(1000);
  services.handover.begin();
  stream.stop();
  expect(view().mount).not.toBeNull();
  await clock.advance(100);
  expect(view().mount).toBeNull();

  services.handover.begin();
  stream.start();
  await clock.advance(99);
  expect(view().mount).toBeNull();
  await clock.advance(1);
  expect(view().mount).not.toBeNull();
});

test('a stream that starts again within a handover drops its released player', async () => {
  const {clock, stream, services, view} = watching();
  await clock.advance(1000);
  services.handover.begin();
  stream.stop();
  stream.start();
  expect(view()).toMatchObject({status: 'connecting', mount: null});
  await clock.advance(1000);
  expect(view().status).toBe('live');
});

test('a new token does not replay an undated stream that has just stopped', async () => {
  const {clock, server, session, screen, view} = watching({
    dated: false,
    segmentSeconds: 4,
  });
  await clock.advance(30_000);
  server.frozenAt = server.now();
  await clock.advance(8000);
  session.renew();
  for (let tenth = 0; tenth < 300; tenth++) {
    await clock.advance(100);
    if (view().status === 'live') {
      expect(server.now() - screen.player.takenAt).toBeLessThan(17_000);
    }
  }
  expect(view().status).toBe('frozen');
});
