import {Rig} from './rig.test.kit';

let rig: Rig;
beforeEach(() => {
  rig = new Rig();
});

const speeds = () => rig.sent.map(({at, command}) => [at, command.speed]);

describe('a change of speed', () => {
  test('is a whole number in range', async () => {
    rig.acknowledge('move');
    rig.ptz.press('left', 0);
    for (const speed of [7.4, 99, NaN]) {
      rig.ptz.setSpeed(speed);
      await rig.clock.advance(200);
    }
    expect(speeds().map(([, speed]) => speed)).toEqual([1, 7, 10, 5]);
  });

  test('leaves within 150 ms, and a burst of changes is one request', async () => {
    rig.acknowledge('move');
    for (const speed of [1, 2, 3, 4]) {
      rig.ptz.press('left', speed);
      await rig.clock.advance(16);
    }
    await rig.clock.advance(236);
    rig.ptz.press('left', 2);
    expect(speeds()).toEqual([
      [0, 1],
      [120, 4],
      [300, 2],
    ]);
  });

  test('is sent again when a move at the old speed is answered after it', async () => {
    rig.ptz.press('left', 9);
    await rig.clock.advance(200);
    rig.ptz.setSpeed(1);
    rig.request(1).answer();
    await rig.clock.advance(200);
    rig.request(0).answer();
    expect(speeds().at(-1)).toEqual([400, 1]);
  });

  test('aborts no move on a link whose replies take 1 s', async () => {
    rig.onSend = sent => rig.clock.after(1000, () => sent.answer());
    for (let frame = 0; frame < 100; frame++) {
      rig.ptz.press('left', 1 + (frame % 10));
      await rig.clock.advance(50);
    }
    expect(rig.sent.filter(sent => sent.aborted)).toEqual([]);
    expect(rig.timesOf('stop')).toEqual([]);
  });
});

describe('a step', () => {
  beforeEach(() => rig.acknowledge('move', 'stop'));

  test('stops 300 ms after its move was sent', async () => {
    rig.ptz.step('up', 1);
    await rig.clock.advance(5000);
    expect(rig.words).toEqual(['up', 'stop']);
    expect(rig.timesOf('stop')).toEqual([300]);
  });

  test.each([
    [2, 600],
    [20, 2800],
  ])('%d quick taps move until %d ms', async (taps, end) => {
    for (let count = 0; count < taps; count++) {
      rig.ptz.step('up', 1);
      await rig.clock.advance(100);
    }
    await rig.clock.advance(5000);
    expect(rig.timesOf('stop')).toEqual([end]);
  });

  test('in another direction has its own length', async () => {
    rig.ptz.step('up', 1);
    await rig.clock.advance(100);
    rig.ptz.step('left', 1);
    await rig.clock.advance(5000);
    expect(rig.timesOf('stop')).toEqual([400]);
  });

  test('is cut short by an ending, and sends no second stop', async () => {
    rig.ptz.step('up', 1);
    await rig.clock.advance(100);
    rig.controllers.enterBackground();
    await rig.clock.advance(5000);
    expect(rig.timesOf('stop')).toEqual([100]);
  });

  test('does not cut a later press short', async () => {
    rig.ptz.step('up', 5);
    rig.ptz.press('up', 5);
    await rig.clock.advance(1000);
    expect(rig.motion.kind).toBe('moving');
  });
});
