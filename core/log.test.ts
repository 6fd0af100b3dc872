import {Log} from './log';

const clock = {now: () => Date.UTC(2027, 0, 6, 14, 2, 11)};

test('an entry is one dated line, whatever it holds', () => {
  const log = new Log(clock);
  log.add('live c1', 'playing\nfailed');
  expect(log.text()).toBe('2027-01-06T14:02:11.000Z live c1: playing failed');
});

test('the log keeps the newest 500 entries, each of bounded length', () => {
  const log = new Log(clock);
  for (let n = 1; n <= 600; n++) {
    log.add('call', `${n} ${'x'.repeat(5000)}`);
  }
  const lines = log.text().split('\n');
  expect(lines).toHaveLength(500);
  expect(lines[0]).toContain('call: 101 x');
  expect(lines[499].length).toBeLessThan(300);
});
