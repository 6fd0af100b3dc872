import {FakeClock} from '../testing/fakeClock';
import {monthTotal, UsageCounter} from './usage';

test('bytes go to the local day on which they were used', async () => {
  const clock = new FakeClock(new Date(2027, 0, 31, 23, 59, 59).getTime());
  const commits = [];
  const counter = new UsageCounter(clock, (...commit) => commits.push(commit));
  counter.add(100);
  counter.add(20);
  await clock.advance(1500);
  counter.add(3);
  await clock.advance(2000);
  expect(commits).toEqual([
    ['2027-01-31', 120],
    ['2027-02-01', 3],
  ]);
  expect(clock.pending).toBe(0);
});

test('a month is the sum of its own days', () => {
  const days = {
    '2026-01-09': 1,
    '2027-01-01': 10,
    '2027-01-31': 100,
    '2027-02-01': 1000,
  };
  expect(monthTotal(days, '2027-01-31')).toBe(110);
});
