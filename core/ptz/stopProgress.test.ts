import {BROKEN, FORBIDDEN, Rig} from './rig.test.kit';

let rig: Rig;
beforeEach(() => {
  rig = new Rig();
});

describe('11. the screen is honest', () => {
  test('a stop is overdue at 1 s, and warned of from 3 s until it is confirmed', async () => {
    rig.tap();
    await rig.clock.advance(999);
    expect(rig.motion.kind).toBe('stopping');
    await rig.clock.advance(1);
    expect([rig.motion.kind, rig.warned]).toEqual(['stopOverdue', false]);
    await rig.clock.advance(2000);
    expect(rig.warned).toBe(true);
    rig.tap();
    await rig.clock.advance(1000);
    expect(rig.warned).toBe(true);
    rig.request(-1).answer();
    expect([rig.motion.kind, rig.warned]).toEqual(['stopped', false]);
  });

  test('a dismissed warning stays away, and the stop stays owed', async () => {
    rig.tap();
    await rig.clock.advance(3000);
    rig.warnings.clear();
    await rig.clock.advance(120_000);
    expect([rig.warned, rig.owed.length]).toEqual([false, 1]);
  });

  test('a preset that takes the place of the stop ends the warning', async () => {
    rig.tap();
    await rig.clock.advance(3000);
    rig.ptz.goTo(1);
    rig.request(-1).answer();
    expect(rig.warned).toBe(false);
  });

  test('a session that ends during a hold sends a last stop, and warns', () => {
    rig.ptz.press('left', 5);
    rig.controllers.reset();
    expect([rig.words, rig.warned]).toEqual([['left', 'stop'], true]);
  });

  test('one that ends after a confirmed stop does not warn', () => {
    rig.tap();
    rig.request(1).answer();
    rig.controllers.reset();
    expect(rig.warned).toBe(false);
  });

  test('one that ends while a move may still arrive after that stop warns', () => {
    rig.tapUnanswered();
    rig.request(1).answer();
    rig.controllers.reset();
    expect(rig.warned).toBe(true);
  });

  test('tapping Stop again does not put the warning off', async () => {
    rig.tap();
    await rig.clock.advance(2000);
    rig.ptz.stop();
    await rig.clock.advance(1000);
    expect(rig.warned).toBe(true);
  });

  test('a camera function that is answered after Stop is stopped too', async () => {
    let answer;
    const call = rig.ptz.runFunction(
      () => new Promise(done => (answer = done)),
    );
    rig.ptz.stop();
    rig.request(0).answer();
    answer();
    await call;
    expect([rig.words, rig.owed.length]).toEqual([['stop', 'stop'], 1]);
  });

  test('a move that fails just after a quick tap is reported', () => {
    rig.tapUnanswered();
    rig.request(0).answer(BROKEN);
    expect(rig.problem).toEqual(BROKEN.problem);
  });

  test('the Stop button sends every time, at rest too', () => {
    rig.ptz.stop();
    rig.ptz.stop();
    expect(rig.words).toEqual(['stop', 'stop']);
  });

  test('a failing Stop on a camera that never moved is a brief error', async () => {
    rig.onSend = sent => rig.clock.after(0, () => sent.answer(BROKEN));
    rig.ptz.stop();
    await rig.clock.advance(3000);
    expect([rig.motion.kind, rig.problem]).toEqual(['unknown', BROKEN.problem]);
    await rig.clock.advance(120_000);
    rig.controllers.onServerAnswer();
    expect([rig.warned, rig.owed, rig.clock.pending]).toEqual([false, [], 0]);
  });

  test('a camera that refused every move is not said to be moving', () => {
    rig.ptz.press('left', 5);
    rig.request(0).answer(FORBIDDEN);
    rig.request(1).answer(FORBIDDEN);
    expect([rig.warned, rig.problem]).toEqual([false, FORBIDDEN.problem]);
  });
});
