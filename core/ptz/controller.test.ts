import {
  BROKEN,
  CAMERA,
  ECHOED,
  FORBIDDEN,
  LOST,
  NOT_FOUND,
  Rig,
  UNAUTHORIZED,
} from './rig.test.kit';

let rig: Rig;
beforeEach(() => {
  rig = new Rig();
});

describe('a hold', () => {
  test('sends a move at once and every 500 ms', async () => {
    rig.acknowledge('move');
    rig.ptz.press('left', 5);
    expect(rig.motion).toEqual({kind: 'moving', direction: 'left'});
    await rig.clock.advance(3100);
    expect(rig.timesOf('move')).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000]);
  });

  test('keeps other requests waiting until its stop is confirmed', () => {
    rig.tap();
    expect(rig.heldBack).toBe(1);
    rig.request(-1).answer();
    expect(rig.heldBack).toBe(0);
  });

  test('keeps them waiting for 1.5 s at most after it ends', async () => {
    rig.tap();
    await rig.clock.advance(1500);
    expect(rig.heldBack).toBe(0);
  });
});

describe('1. every ending stops, in the same tick', () => {
  test.each<[string, () => void]>([
    ['release', () => rig.ptz.release()],
    ['the Stop button', () => rig.ptz.stop()],
    ['releasing all', () => rig.controllers.releaseAll()],
    ['the background', () => rig.controllers.enterBackground()],
    ['sign-out', () => rig.controllers.settle()],
  ])('%s', (_name, end) => {
    rig.ptz.press('left', 5);
    end();
    expect(rig.words).toEqual(['left', 'stop']);
    expect(rig.motion.kind).toBe('stopping');
  });

  test('a release without a hold sends nothing', () => {
    rig.ptz.release();
    rig.tap();
    rig.ptz.release();
    expect(rig.words).toEqual(['left', 'stop']);
  });

  test('sliding changes direction, with a stop between pad and zoom', () => {
    rig.ptz.press('left', 5);
    rig.ptz.press('left', 5);
    rig.ptz.press('up', 5);
    rig.ptz.press('zoomIn', 5);
    expect(rig.words).toEqual(['left', 'up', 'stop', 'zoomIn']);
  });

  test('the stop between pad and zoom is repeated until acknowledged', async () => {
    rig.acknowledge('move');
    rig.tap();
    rig.ptz.press('zoomIn', 5);
    await rig.clock.advance(500);
    rig.request(-2).answer();
    await rig.clock.advance(500);
    expect(rig.words.slice(2).join(' ')).toBe(
      'stop zoomIn stop zoomIn zoomIn zoomIn',
    );
  });

  test('a zoom after a confirmed stop needs no other', () => {
    rig.tap();
    rig.request(-1).answer();
    rig.ptz.press('zoomIn', 5);
    expect(rig.words).toEqual(['left', 'stop', 'zoomIn']);
  });
});

describe('2. the first stop waits for nothing', () => {
  test('not for moves in flight, nor for a render', async () => {
    rig.ptz.press('left', 5);
    await rig.clock.advance(1200);
    const atRender: string[][] = [];
    rig.ptz.motion.subscribe(() => atRender.push(rig.words));
    rig.ptz.release();
    expect(atRender).toEqual([['left', 'left', 'left', 'stop']]);
  });
});

describe('3. no move leaves after release', () => {
  test('not even when the token is renewed afterwards', async () => {
    rig.ptz.press('left', 5);
    rig.request(0).answer(UNAUTHORIZED);
    rig.ptz.release();
    rig.request(0).renewed();
    expect(rig.words).toEqual(['left', 'stop', 'stop']);
    await rig.clock.advance(70_000);
    expect(rig.timesOf('move')).toEqual([0]);
  });

  test('a renewal during the hold sends the present direction, once', () => {
    rig.ptz.press('left', 5);
    rig.ptz.press('up', 5);
    rig.sent.forEach(sent => sent.answer(UNAUTHORIZED));
    rig.request(0).renewed();
    rig.request(1).renewed();
    expect(rig.words).toEqual(['left', 'up', 'up']);
    expect(rig.problem).toBeNull();
  });
});

describe('4. a stop is retried until acknowledged', () => {
  test('after 300, 300 and 600 ms, then each second, for a minute', async () => {
    rig.tap();
    await rig.clock.advance(120_000);
    const times = rig.timesOf('stop');
    expect(times.slice(0, 6)).toEqual([0, 300, 600, 1200, 2200, 3200]);
    expect(times.at(-1)).toBe(59_200);
    expect(rig.owed).toEqual([CAMERA]);
  });

  test('after that minute, again when the server is seen to answer', async () => {
    rig.tap();
    await rig.clock.advance(70_000);
    rig.acknowledge('stop');
    rig.controllers.onServerAnswer();
    await rig.clock.advance(0);
    expect(rig.motion).toEqual({kind: 'stopped', at: 70_000});
    expect([rig.owed, rig.warned]).toEqual([[], false]);
  });

  test('but only every 5 s, however often the server answers other calls', async () => {
    rig.tap();
    for (let second = 0; second < 72; second++) {
      rig.controllers.onServerAnswer();
      await rig.clock.advance(1000);
    }
    await rig.clock.advance(60_000);
    expect(rig.timesOf('stop').slice(-5)).toEqual([
      59_200, 60_000, 65_000, 70_000, 75_000,
    ]);
  });

  test('two in flight at most', async () => {
    const counts: number[] = [];
    rig.onSend = () => counts.push(rig.inFlight('stop').length);
    rig.tap();
    await rig.clock.advance(20_000);
    expect(Math.max(...counts)).toBe(2);
  });

  test('through server errors, and no longer than needed', async () => {
    rig.tap();
    rig.request(-1).answer(BROKEN);
    rig.acknowledge('stop');
    await rig.clock.advance(60_000);
    expect(rig.timesOf('stop')).toEqual([0, 300]);
  });

  test('on a link whose replies take 4 s', async () => {
    rig.onSend = sent => rig.clock.after(4000, () => sent.answer());
    rig.tap();
    await rig.clock.advance(7000);
    expect(rig.owed).toEqual([]);
  });

  test.each([FORBIDDEN, NOT_FOUND])(
    'but a $problem.status ends it, with a warning',
    async refusal => {
      rig.tap();
      rig.request(-1).answer(refusal);
      expect(rig.problem).not.toBeNull();
      await rig.clock.advance(60_000);
      expect(rig.words).toEqual(['left', 'stop']);
      expect(rig.warned).toBe(true);
      expect(rig.owed).toEqual([]);
    },
  );
});

describe("5. a stop counts only if it left after the last move's reply", () => {
  test('a late reply brings a new stop, and only that one counts', () => {
    rig.tapUnanswered();
    rig.request(0).answer();
    expect(rig.words).toEqual(['left', 'stop', 'stop']);
    rig.request(1).answer();
    expect(rig.motion.kind).toBe('stopping');
    expect(rig.owed).toEqual([CAMERA]);
    rig.request(2).answer();
    expect(rig.owed).toEqual([]);
  });

  test('a reply is still heard 59 s later', async () => {
    rig.acknowledge('stop');
    rig.tapUnanswered();
    await rig.clock.advance(59_000);
    expect(rig.owed).toEqual([CAMERA]);
    rig.request(0).answer();
    expect(rig.timesOf('stop').at(-1)).toBe(59_000);
    expect(rig.motion.kind).toBe('stopping');
  });

  test('a move that the server refused needs no new stop', async () => {
    rig.tapUnanswered();
    rig.request(1).answer();
    rig.request(0).answer(UNAUTHORIZED);
    expect(rig.owed).toEqual([]);
    await rig.clock.advance(60_000);
    expect(rig.words).toEqual(['left', 'stop']);
  });
});

describe('6. trailing stops only under doubt', () => {
  beforeEach(() => rig.acknowledge('stop'));

  test('a clean gesture sends exactly one stop and leaves no timer', async () => {
    rig.tap();
    await rig.clock.advance(0);
    expect(rig.clock.pending).toBe(0);
    expect(rig.words).toEqual(['left', 'stop']);
  });

  test('an unanswered move brings stops 2 s and 16 s later', async () => {
    rig.tapUnanswered();
    await rig.clock.advance(120_000);
    expect(rig.timesOf('stop')).toEqual([0, 2000, 16_000]);
    expect(rig.motion).toEqual({kind: 'stopped', at: 0});
    expect(rig.owed).toEqual([]);
  });

  test.each([
    [29_000, 3],
    [31_000, 1],
  ])(
    '%d ms after a move was given up, a tap has %d stops',
    async (ms, stops) => {
      rig.ptz.press('left', 5);
      rig.request(0).answer(LOST);
      await rig.clock.advance(ms);
      rig.tap();
      await rig.clock.advance(60_000);
      expect(rig.timesOf('stop').filter(at => at >= ms)).toHaveLength(stops);
    },
  );

  test('they are dropped once the doubt is gone', async () => {
    rig.tapUnanswered();
    await rig.clock.advance(1000);
    rig.request(0).answer();
    await rig.clock.advance(60_000);
    expect(rig.timesOf('stop')).toEqual([0, 1000]);
  });
});

describe('7. three moves in flight at most, and a failed hold ends', () => {
  test('the oldest move is aborted to make room', async () => {
    rig.ptz.press('left', 5);
    await rig.clock.advance(1500);
    expect(rig.sent.map(s => s.aborted)).toEqual([true, false, false, false]);
  });

  test('2.5 s without an acknowledged move ends the hold', async () => {
    rig.ptz.press('left', 5);
    await rig.clock.advance(200);
    rig.request(0).answer();
    await rig.clock.advance(2500);
    expect(rig.timesOf('stop')).toEqual([2700]);
    expect(rig.motion.kind).toBe('stopping');
    expect(rig.problem).toEqual({kind: 'unreachable'});
  });

  test.each([LOST, BROKEN, FORBIDDEN])(
    'a move that ends in $problem.kind sends stop and shows a brief error',
    async outcome => {
      rig.acknowledge('stop');
      rig.ptz.press('left', 5);
      rig.request(0).answer(outcome);
      expect(rig.words).toEqual(['left', 'stop']);
      expect(outcome).toMatchObject({problem: rig.problem});
      await rig.clock.advance(4000);
      expect(rig.problem).toBeNull();
      expect(rig.timesOf('move')).toEqual([0]);
    },
  );

  test("the failure of an earlier hold's move leaves this one alone", () => {
    rig.tapUnanswered();
    rig.ptz.press('up', 5);
    rig.request(0).answer(LOST);
    expect(rig.motion).toEqual({kind: 'moving', direction: 'up'});
    expect(rig.problem).toBeNull();
  });
});

describe('8. the newest intent wins', () => {
  test.each<[string, () => void]>([
    ['up', () => rig.ptz.press('up', 5)],
    ['preset 2', () => rig.ptz.goTo(2)],
  ])(
    '%s cancels pending stops, and is sent again after one',
    async (word, act) => {
      rig.tap();
      rig.acknowledge('move', 'preset');
      act();
      await rig.clock.advance(400);
      expect(rig.words).toEqual(['left', 'stop', word]);
      rig.request(1).answer();
      expect(rig.words).toEqual(['left', 'stop', word, word]);
    },
  );

  test('a late reply to the old direction sends the new one again', () => {
    rig.ptz.press('left', 5);
    rig.ptz.press('up', 5);
    rig.request(0).answer();
    expect(rig.words).toEqual(['left', 'up', 'up']);
  });

  test('a preset answered after Stop is stopped again', () => {
    rig.ptz.goTo(2);
    rig.ptz.stop();
    rig.request(0).answer();
    expect(rig.words).toEqual(['preset 2', 'stop', 'stop']);
  });
});

describe('12. commands carry a sequence number', () => {
  test('a repeat keeps its number, and a change takes the next', async () => {
    rig.acknowledge('move');
    rig.ptz.press('left', 5);
    await rig.clock.advance(500);
    rig.ptz.setSpeed(6);
    await rig.clock.advance(500);
    rig.ptz.release();
    await rig.clock.advance(300);
    expect(rig.sent.map(s => s.sequence)).toEqual([1, 1, 2, 3, 3]);
  });

  test('an echo makes the extra stops needless', async () => {
    rig.tapUnanswered();
    rig.request(1).answer(ECHOED);
    expect(rig.owed).toEqual([]);
    await rig.clock.advance(20_000);
    rig.request(0).answer(ECHOED);
    expect(rig.words).toEqual(['left', 'stop']);
  });
});
