import {BROKEN, NOT_FOUND, Rig} from './rig.test.kit';

let rig: Rig;
beforeEach(() => {
  rig = new Rig();
});

describe('9. a preset is re-sent for 5 s at most', () => {
  test('one that is acknowledged is sent once, and marked until a move', async () => {
    rig.acknowledge('preset');
    rig.ptz.goTo(0);
    await rig.clock.advance(60_000);
    expect(rig.words).toEqual(['preset 0']);
    expect(rig.motion).toEqual({kind: 'preset', index: 0});
    rig.ptz.press('left', 5);
    expect(rig.motion.kind).toBe('moving');
  });

  test('Stop on the way takes the mark away, and is owed', () => {
    rig.ptz.goTo(2);
    rig.request(0).answer();
    rig.ptz.stop();
    expect(rig.motion.kind).toBe('stopping');
    expect(rig.owed).toHaveLength(1);
  });

  test('an unanswered one fails, with no stop for a camera at rest', async () => {
    rig.ptz.goTo(2);
    await rig.clock.advance(5000);
    expect(rig.motion.kind).toBe('unknown');
    expect(rig.problem).toEqual({kind: 'unreachable'});
    await rig.clock.advance(60_000);
    expect(rig.sent.map(s => s.at)).toEqual([
      0, 300, 600, 1200, 2200, 3200, 4200,
    ]);
  });

  test('or with a stop where a move may be live', async () => {
    rig.tap();
    rig.ptz.goTo(2);
    rig.acknowledge('stop');
    await rig.clock.advance(60_000);
    expect(rig.timesOf('stop')).toEqual([0, 5000]);
    expect(rig.words.at(-1)).toBe('stop');
  });

  test('a refusal brings that stop at once', () => {
    rig.ptz.press('left', 5);
    rig.ptz.goTo(2);
    rig.request(-1).answer(NOT_FOUND);
    expect(rig.words).toEqual(['left', 'preset 2', 'stop']);
    expect(rig.motion.kind).toBe('stopping');
  });

  test('a move answered after the window gets its stop, and the preset follows', async () => {
    rig.acknowledge('preset', 'stop');
    rig.tapUnanswered();
    rig.ptz.goTo(2);
    await rig.clock.advance(40_000);
    const before = rig.sent.length;
    rig.request(0).answer();
    await rig.clock.advance(60_000);
    expect(rig.words.slice(before)).toEqual(['stop', 'preset 2']);
  });
});

describe('9. a preset 3 s after a failed move', () => {
  beforeEach(async () => {
    rig.acknowledge('preset', 'stop');
    rig.ptz.press('left', 5);
    rig.request(0).answer(BROKEN);
    await rig.clock.advance(3000);
    rig.ptz.goTo(4);
    await rig.clock.advance(0);
  });

  test('follows each stop again, and the trailing stops still go', async () => {
    const marks = new Set();
    rig.ptz.motion.subscribe(() => marks.add(rig.motion.kind));
    await rig.clock.advance(120_000);
    expect(rig.timesOf('stop')).toEqual([0, 2000, 8000, 10_000, 24_000]);
    expect(rig.timesOf('preset')).toEqual([3000, 8000, 10_000, 24_000]);
    expect(rig.words.at(-1)).toBe('preset 4');
    expect([[...marks], rig.owed]).toEqual([['preset'], []]);
  });

  test('follows a second try of the same stop too', async () => {
    rig.acknowledge('preset');
    await rig.clock.advance(5300);
    rig.inFlight('stop').forEach(stop => stop.answer());
    expect(rig.words.slice(-4).join()).toBe('stop,stop,preset 4,preset 4');
  });

  test('loses its mark if that call fails', async () => {
    rig.acknowledge('stop');
    await rig.clock.advance(5000);
    rig.request(-1).answer(BROKEN);
    expect(rig.motion.kind).toBe('stopped');
  });

  describe.each([1000, 6000])('%d ms later', ms =>
    test.each([
      ['Stop', () => rig.ptz.stop()],
      ['a new press', () => rig.tap()],
      ['the background', () => rig.controllers.enterBackground()],
      ['sign-out', () => rig.controllers.settle()],
    ])('%s ends that, and takes the mark away', async (_name, end) => {
      await rig.clock.advance(ms);
      const calls = rig.timesOf('preset');
      end();
      await rig.clock.advance(120_000);
      expect(rig.timesOf('preset')).toEqual(calls);
      expect(rig.motion.kind).toBe('stopped');
    }),
  );
});
