import {FakeClock} from '../testing/fakeClock';
import {wait} from './clock';
import {scheduleTurn} from './pageCycle';

function cycle(stillsMs) {
  const clock = new FakeClock(0);
  const seen = {asked: [], turned: [], signal: undefined};
  const cancel = scheduleTurn(clock, {
    prefetchNext(signal) {
      seen.signal = signal;
      seen.asked.push(clock.now());
      return wait(clock, stillsMs);
    },
    turn: () => seen.turned.push(clock.now()),
  });
  return {clock, seen, cancel};
}

test.each([
  ['on time where its stills are ready', 100, 10_000],
  ['when late stills arrive', 4000, 12_000],
  ['without stills that never come', 60_000, 15_000],
])('a page turns once, %s', async (_, stillsMs, turnedAt) => {
  const {clock, seen} = cycle(stillsMs);
  await clock.advance(100_000);
  expect(seen).toMatchObject({asked: [8000], turned: [turnedAt]});
});

test('a touch while the turn waits for stills calls it off, with their requests', async () => {
  const {clock, seen, cancel} = cycle(4000);
  await clock.advance(11_000);
  cancel();
  await clock.advance(2000);
  expect(seen.turned).toEqual([]);
  expect(seen.signal.aborted).toBe(true);
  expect(clock.pending).toBe(0);
});
