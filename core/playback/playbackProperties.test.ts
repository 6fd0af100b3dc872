import fc from 'fast-check';
import {at, PlaybackRig, span} from './rig.test.kit';
import {lengthOf, mergeSpans} from './spans';
import {SPEEDS} from './speeds';

const SETTINGS = {seed: 20270107, numRuns: 50};

const files = fc
  .array(
    fc.tuple(
      fc.integer({min: 1500, max: 30_000}),
      fc.constantFrom(1, 20, 200, 900, 1000, 40_000),
    ),
    {minLength: 3, maxLength: 12},
  )
  .map(sizes => {
    let next = at(0);
    return sizes.map(([length, gap]) => {
      const file = {start: next, end: next + length};
      next = file.end + gap;
      return file;
    });
  });
const recorder = fc.record({
  dates: fc.constantFrom('each file', 'first', 'none'),
  atTinyGap: fc.constantFrom('leaves it out', 'stops', 'refuses'),
});
const trouble = fc.oneof(
  fc.record({
    do: fc.constant('fail'),
    call: fc.constantFrom('multivariant', 'media', 'segment'),
    how: fc.constantFrom(401, 403, 429, 500, 503, 'hang', 'drop', 'junk'),
  }),
  fc.record({
    do: fc.constant('link'),
    bits: fc.constantFrom(50_000, 400_000, Infinity),
  }),
  fc.record({
    do: fc.constantFrom(
      'mend',
      'toggle',
      'failList',
      'background',
      'strayError',
    ),
  }),
  fc.record({do: fc.constant('setSpeed'), to: fc.constantFrom(...SPEEDS)}),
);
const move = fc.oneof(
  fc.record({
    do: fc.constantFrom('seek', 'scrub', 'prepare'),
    to: fc.integer({min: at(-5), max: at(200)}),
  }),
  fc.record({do: fc.constant('stepBy'), to: fc.constantFrom(-10_000, 10_000)}),
  fc.record({do: fc.constant('stepFrame'), to: fc.constantFrom(-1, 1)}),
  fc.record({do: fc.constant('show'), ids: fc.constantFrom(['a'], ['b', 'a'])}),
);
const timed = step =>
  fc.array(fc.tuple(step, fc.constantFrom(0, 0.1, 0.5, 3, 20)), {
    maxLength: 16,
    size: 'max',
  });

function take(rig, step) {
  const {playback, failingLists} = rig;
  const actions = {
    fail: () =>
      (rig.recorder.fault = ({call}) => call === step.call && step.how),
    link: () => (rig.recorder.link.bitsPerSecond = step.bits),
    failList: () => failingLists.add('a'),
    mend() {
      rig.recorder.fault = undefined;
      rig.recorder.link.bitsPerSecond = Infinity;
      failingLists.clear();
    },
    background: () => [playback.detach(), playback.attach(), playback.play()],
    strayError: () => rig.players.a?.mount.events.onFault('other'),
    show: () => rig.show(step.ids),
  };
  return actions[step.do]
    ? actions[step.do]()
    : playback[step.do](step.to, 'a');
}

async function tell(rig, steps, look?) {
  for (const [step, seconds] of steps) {
    take(rig, step);
    await rig.run(seconds, look);
  }
}

async function playToEnd(rig, look?) {
  take(rig, {do: 'mend'});
  rig.playback.setSpeed(8);
  rig.playback.play();
  for (
    let seconds = 0;
    seconds < 150 && !(seconds && rig.playback.state.get().atEnd);
    seconds++
  ) {
    await rig.run(1, look);
  }
}

test('playback never passes footage that the server later serves, and its clock is true', () =>
  fc.assert(
    fc.asyncProperty(
      files,
      recorder,
      timed(trouble),
      async (a, habits, steps) => {
        const rig = new PlaybackRig({...habits, files: {a}}).start();
        let last = rig.time;
        const look = () => {
          const passed = mergeSpans(a, {start: last, end: rig.time}).map(
            lengthOf,
          );
          // A tenth of a second at 8× is the most that play itself can pass.
          expect(passed.reduce((sum, ms) => sum + ms, 0)).toBeLessThanOrEqual(
            802,
          );
          expect(rig.time).toBeGreaterThanOrEqual(last - 1);
          if (rig.view().status === 'ready') {
            expect(
              lengthOf(
                mergeSpans(a, {
                  start: Math.min(rig.time, rig.picture()),
                  end: Math.max(rig.time, rig.picture()),
                })[0] ?? span(0, 0),
              ),
            ).toBeLessThan(3);
          }
          last = rig.time;
        };
        await tell(rig, steps, look);
        await playToEnd(rig, look);
        expect(rig.time).toBe(a.at(-1).end);
      },
    ),
    SETTINGS,
  ));

test('whatever the user does, requests are bounded, play recovers, and nothing is left after a stop', () =>
  fc.assert(
    fc.asyncProperty(
      files,
      files,
      recorder,
      timed(fc.oneof(trouble, move)),
      fc.boolean(),
      fc.boolean(),
      async (a, b, habits, steps, canPlayFast, stopsEarly) => {
        const rig = new PlaybackRig({...habits, files: {a, b}});
        const sessionTimers = rig.clock.pending;
        rig.habits.a = {canPlayFast};
        await tell(rig.start(), steps);
        const seconds = steps.reduce((sum, [, pause]) => sum + pause, 0);
        const most =
          2 * (3 * (steps.length + 1) + a.length + b.length + seconds / 2);
        expect(rig.recorder.calls('multivariant').length).toBeLessThan(most);
        expect(Math.max(rig.counts.lists, rig.counts.stills)).toBeLessThan(
          most,
        );

        if (!stopsEarly) {
          rig.playback.seek(rig.time);
          await playToEnd(rig);
          expect(rig.time).toBeGreaterThanOrEqual(
            Math.max(a.at(-1).end, rig.camera('b') ? b.at(-1).end : 0),
          );
        }
        rig.playback.detach();
        const asked = rig.recorder.asked.length;
        await rig.run(2);
        expect(Object.values(rig.players).filter(Boolean)).toEqual([]);
        expect([
          rig.recorder.asked.length,
          rig.recorder.open,
          rig.clock.pending,
        ]).toEqual([asked, 0, sessionTimers]);
      },
    ),
    SETTINGS,
  ));
