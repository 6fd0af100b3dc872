import {CAMERA, Rig} from './rig.test.kit';

function holding(): Rig {
  const rig = new Rig();
  rig.ptz.press('left', 5);
  rig.request(0).answer();
  return rig;
}

describe('10. stopping goes on in the background', () => {
  test('the app stays awake for 25 s at most', async () => {
    const rig = holding();
    rig.controllers.enterBackground();
    rig.controllers.enterBackground();
    await rig.clock.advance(24_999);
    expect(rig.awake).toBe(1);
    await rig.clock.advance(1);
    expect(rig.awake).toBe(0);
    expect(rig.owed).toEqual([CAMERA]);
  });

  test('and only while some camera is owed a stop', () => {
    const rig = holding();
    rig.controllers.controller('yard').stop();
    rig.controllers.enterBackground();
    rig.request(1).answer();
    expect(rig.awake).toBe(1);
    rig.request(2).answer();
    expect(rig.awake).toBe(0);
    rig.controllers.enterBackground();
    expect(rig.awake).toBe(0);
  });

  test('the owed stop is stored after the move has left', () => {
    const rig = new Rig();
    const owedAtSend: string[][] = [];
    rig.onSend = () => owedAtSend.push([...rig.owed]);
    rig.ptz.press('left', 5);
    expect(owedAtSend).toEqual([[]]);
    expect(rig.owed).toEqual([CAMERA]);
  });

  test('stops owed from the last run are sent at relaunch', () => {
    const rig = new Rig([CAMERA, 'yard']);
    rig.controllers.sendOwed();
    expect(rig.words).toEqual(['stop', 'stop']);
    rig.request(0).answer();
    expect(rig.owed).toEqual(['yard']);
  });

  test('a stop that ran out of time is sent at reconnection', async () => {
    const rig = holding();
    rig.ptz.release();
    await rig.clock.advance(100_000);
    rig.controllers.sendOwed();
    rig.request(-1).answer();
    expect(rig.motion).toEqual({kind: 'stopped', at: 100_000});
    expect(rig.owed).toEqual([]);
  });

  test('a reconnection interrupts neither a hold nor a preset', () => {
    const rig = holding();
    rig.controllers.sendOwed();
    rig.ptz.goTo(1);
    rig.controllers.sendOwed();
    expect(rig.words).toEqual(['left', 'preset 1']);
  });
});

describe('sign-out', () => {
  test('waits for the stop to be confirmed', async () => {
    const rig = holding();
    const settled = jest.fn();
    void rig.controllers.settle().then(settled);
    await rig.clock.advance(200);
    expect(settled).not.toHaveBeenCalled();
    rig.request(1).answer();
    await rig.clock.advance(0);
    expect(settled).toHaveBeenCalled();
  });

  test('waits 3 s at most', async () => {
    const rig = holding();
    const settled = jest.fn();
    void rig.controllers.settle().then(settled);
    await rig.clock.advance(3000);
    expect(settled).toHaveBeenCalled();
  });

  test('sends nothing when nothing is owed', async () => {
    const rig = new Rig();
    await rig.controllers.settle();
    expect(rig.sent).toEqual([]);
  });

  test('a reset silences the old controllers and keeps what is owed', async () => {
    const rig = holding();
    const old = rig.ptz;
    rig.controllers.enterBackground();
    rig.controllers.reset();
    rig.request(1).answer();
    old.press('up', 5);
    expect(rig.clock.pending).toBe(0);
    expect(rig.words).toEqual(['left', 'stop']);
    expect(rig).toMatchObject({owed: [CAMERA], awake: 0, heldBack: 0});
  });

  test('sequence numbers go on rising after a reset', () => {
    const rig = holding();
    rig.controllers.reset();
    rig.controllers.sendOwed();
    expect(rig.sent.map(({sequence}) => sequence)).toEqual([1, 2, 3]);
  });
});
