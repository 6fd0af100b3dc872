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

/** A press whose move is acknowledged, then a release. */
function tap(): void {
  rig.ptz.press('left', 5);
  rig.request(-1).answer();
  rig.ptz.release();
}

/** A press and a release with the move still unanswered. */
function tapUnanswered(): void {
  rig.ptz.press('left', 5);
  rig.ptz.release();
}

describe('a hold', () => {
  test('sends a move at once and every 500 ms', async () => {
    rig.acknowledge('move');
    rig.ptz.press('left', 5);
    expect(rig.view.direction).toBe('left');
    await rig.clock.advance(3100);
    expect(rig.timesOf('move')).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000]);
  });

  test('takes a new speed with the next move, as a whole number in range', async () => {
    rig.acknowledge('move');
    rig.ptz.press('left', 0);
    for (const speed of [7.4, 99, NaN]) {
      rig.ptz.setSpeed(speed);
      await rig.clock.advance(500);
    }
    expect(rig.sent.map(({command}) => command)).toMatchObject(
      [1, 7, 10, 5].map(speed => ({speed})),
    );
  });

  test('a nudge ends by itself, and does not cut a later press short', async () => {
    rig.acknowledge('move', 'stop');
    rig.ptz.nudge('up', 5);
    await rig.clock.advance(1000);
    expect(rig.timesOf('stop')).toEqual([300]);
    rig.ptz.nudge('up', 5);
    rig.ptz.press('down', 5);
    await rig.clock.advance(1000);
    expect(rig.view.direction).toBe('down');
  });

  test('keeps other requests waiting until its stop is confirmed', () => {
    tap();
    expect(rig.heldBack).toBe(1);
    rig.request(-1).answer();
    expect(rig.heldBack).toBe(0);
  });

  test('keeps them waiting for 1.5 s at most after it ends', async () => {
    tap();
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
    expect(rig.view.direction).toBeNull();
  });

  test('a release without a hold sends nothing', () => {
    rig.ptz.release();
    tap();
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
    tap();
    rig.ptz.press('zoomIn', 5);
    await rig.clock.advance(500);
    rig.request(-2).answer();
    await rig.clock.advance(500);
    expect(rig.words.slice(2).join(' ')).toBe(
      'stop zoomIn stop zoomIn zoomIn zoomIn',
    );
  });

  test('a zoom after a confirmed stop needs no other', () => {
    tap();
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
    rig.ptz.view.subscribe(() => atRender.push(rig.words));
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
    expect(rig.view.problem).toBeNull();
  });
});

describe('4. a stop is retried until acknowledged', () => {
  test('after 300, 300 and 600 ms, then each second, for a minute', async () => {
    tap();
    await rig.clock.advance(120_000);
    const times = rig.timesOf('stop');
    expect(times.slice(0, 6)).toEqual([0, 300, 600, 1200, 2200, 3200]);
    expect(times.at(-1)).toBe(59_200);
    expect(rig.owed).toEqual([CAMERA]);
  });

  test('two in flight at most', async () => {
    const counts: number[] = [];
    rig.onSend = () => counts.push(rig.inFlight('stop').length);
    tap();
    await rig.clock.advance(20_000);
    expect(Math.max(...counts)).toBe(2);
  });

  test('through server errors, and no longer than needed', async () => {
    tap();
    rig.request(-1).answer(BROKEN);
    rig.acknowledge('stop');
    await rig.clock.advance(60_000);
    expect(rig.timesOf('stop')).toEqual([0, 300]);
  });

  test('on a link whose replies take 4 s', async () => {
    rig.onSend = sent => rig.clock.after(4000, () => sent.answer());
    tap();
    await rig.clock.advance(7000);
    expect(rig.owed).toEqual([]);
  });

  test.each([FORBIDDEN, NOT_FOUND])(
    'but a $problem.status ends it, with a warning',
    async refusal => {
      tap();
      rig.request(-1).answer(refusal);
      expect(rig.view.problem).not.toBeNull();
      await rig.clock.advance(60_000);
      expect(rig.words).toEqual(['left', 'stop']);
      expect(rig.view.stopping).toBe('doubtful');
      expect(rig.owed).toEqual([]);
    },
  );
});

describe("5. a stop counts only if it left after the last move's reply", () => {
  test('a late reply brings a new stop, and only that one counts', () => {
    tapUnanswered();
    rig.request(0).answer();
    expect(rig.words).toEqual(['left', 'stop', 'stop']);
    rig.request(1).answer();
    expect(rig.view.stoppedAt).toBeNull();
    expect(rig.owed).toEqual([CAMERA]);
    rig.request(2).answer();
    expect(rig.owed).toEqual([]);
  });

  test('a reply is still heard 59 s later', async () => {
    rig.acknowledge('stop');
    tapUnanswered();
    await rig.clock.advance(59_000);
    expect(rig.owed).toEqual([CAMERA]);
    rig.request(0).answer();
    expect(rig.timesOf('stop').at(-1)).toBe(59_000);
    expect(rig.view.stoppedAt).toBeNull();
  });

  test('a move that the server refused needs no new stop', async () => {
    tapUnanswered();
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
    tap();
    await rig.clock.advance(0);
    expect(rig.clock.pending).toBe(0);
    expect(rig.words).toEqual(['left', 'stop']);
  });

  test('an unanswered move brings stops 2 s and 16 s later', async () => {
    tapUnanswered();
    await rig.clock.advance(120_000);
    expect(rig.timesOf('stop')).toEqual([0, 2000, 16_000]);
    expect(rig.view).toMatchObject({stopping: 'no', stoppedAt: 0});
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
      tap();
      await rig.clock.advance(60_000);
      expect(rig.timesOf('stop').filter(at => at >= ms)).toHaveLength(stops);
    },
  );

  test('they are dropped once the doubt is gone', async () => {
    tapUnanswered();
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
    expect(rig.view).toMatchObject({
      direction: null,
      problem: {kind: 'unreachable'},
    });
  });

  test.each([LOST, BROKEN, FORBIDDEN])(
    'a move that ends in $problem.kind sends stop and shows a brief error',
    async outcome => {
      rig.acknowledge('stop');
      rig.ptz.press('left', 5);
      rig.request(0).answer(outcome);
      expect(rig.words).toEqual(['left', 'stop']);
      expect(outcome).toMatchObject({problem: rig.view.problem});
      await rig.clock.advance(4000);
      expect(rig.view.problem).toBeNull();
      expect(rig.timesOf('move')).toEqual([0]);
    },
  );

  test("the failure of an earlier hold's move leaves this one alone", () => {
    tapUnanswered();
    rig.ptz.press('up', 5);
    rig.request(0).answer(LOST);
    expect(rig.view).toMatchObject({direction: 'up', problem: null});
  });
});

describe('8. the newest intent wins', () => {
  test.each<[string, () => void]>([
    ['up', () => rig.ptz.press('up', 5)],
    ['preset 2', () => rig.ptz.goTo(2)],
  ])(
    '%s cancels pending stops, and is sent again after one',
    async (word, act) => {
      tap();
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

describe('9. a preset is re-sent for 5 s at most', () => {
  test('one that is acknowledged is sent once, and marked until a move', async () => {
    rig.acknowledge('preset');
    rig.ptz.goTo(0);
    await rig.clock.advance(60_000);
    expect(rig.words).toEqual(['preset 0']);
    expect(rig.view.preset).toBe(0);
    rig.ptz.press('left', 5);
    expect(rig.view.preset).toBeNull();
  });

  test('then it fails, with no stop for a camera at rest', async () => {
    rig.ptz.goTo(2);
    await rig.clock.advance(5000);
    expect(rig.view).toMatchObject({
      preset: null,
      problem: {kind: 'unreachable'},
    });
    await rig.clock.advance(60_000);
    expect(rig.sent.map(s => s.at)).toEqual([
      0, 300, 600, 1200, 2200, 3200, 4200,
    ]);
  });

  test('or with a stop where a move may be live', async () => {
    tap();
    rig.ptz.goTo(2);
    await rig.clock.advance(5000);
    expect(rig.timesOf('stop')).toEqual([0, 5000]);
  });

  test('a refusal brings that stop at once', () => {
    rig.ptz.press('left', 5);
    rig.ptz.goTo(2);
    rig.request(-1).answer(NOT_FOUND);
    expect(rig.words).toEqual(['left', 'preset 2', 'stop']);
    expect(rig.view.preset).toBeNull();
  });

  test('a move answered after the window still gets its stop', async () => {
    rig.acknowledge('preset', 'stop');
    tapUnanswered();
    rig.ptz.goTo(2);
    await rig.clock.advance(40_000);
    rig.request(0).answer();
    expect(rig.timesOf('stop').at(-1)).toBe(40_000);
    expect(rig.view.preset).toBeNull();
  });
});

describe('11. the screen is honest', () => {
  test('stopping turns slow, then doubtful, until it is confirmed', async () => {
    tap();
    await rig.clock.advance(999);
    expect(rig.view.stopping).toBe('no');
    await rig.clock.advance(1);
    expect(rig.view.stopping).toBe('slow');
    await rig.clock.advance(2000);
    expect(rig.view.stopping).toBe('doubtful');
    rig.ptz.stop();
    await rig.clock.advance(1000);
    expect(rig.view.stopping).toBe('doubtful');
    rig.request(-1).answer();
    expect(rig.view).toMatchObject({stopping: 'no', stoppedAt: 4000});
  });

  test('the Stop button sends every time, at rest too', () => {
    rig.ptz.stop();
    rig.ptz.stop();
    expect(rig.words).toEqual(['stop', 'stop']);
  });

  test('an unanswered Stop at rest warns for a minute, and leaves no debt', async () => {
    rig.ptz.stop();
    await rig.clock.advance(3000);
    expect([
      rig.view.stopping,
      rig.owed,
      rig.controllers.inDoubt.get(),
    ]).toEqual(['doubtful', [], []]);
    await rig.clock.advance(57_000);
    expect(rig.view.stopping).toBe('no');
  });

  test('a Stop that cuts a preset short is owed', () => {
    rig.ptz.goTo(2);
    rig.request(0).answer();
    rig.ptz.stop();
    expect(rig.owed).toHaveLength(1);
  });

  test('a camera that refused every move is not said to be moving', () => {
    rig.ptz.press('left', 5);
    rig.request(0).answer(FORBIDDEN);
    rig.request(1).answer(FORBIDDEN);
    expect(rig.view).toMatchObject({stopping: 'no', problem: {status: 403}});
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
    tapUnanswered();
    rig.request(1).answer(ECHOED);
    expect(rig.owed).toEqual([]);
    await rig.clock.advance(20_000);
    rig.request(0).answer(ECHOED);
    expect(rig.words).toEqual(['left', 'stop']);
  });
});
