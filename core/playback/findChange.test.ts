import fc from 'fast-check';
import {lengthWithin} from './clip';
import {narrow, recordedStretch, stillTimes} from './findChange';
import {mergeSpans, spanAt} from './spans';

const HOUR = 3_600_000;
const LONGEST_NIGHT = {start: 0, end: 9 * HOUR};

/** Files of a minute, with a moment lost after each, less the minutes in `gaps`. */
const filesWithout = gaps =>
  mergeSpans(
    Array.from({length: 9 * 60}, (_, minute) => minute)
      .filter(
        minute =>
          !gaps.some(
            ([from, length]) => minute >= from && minute < from + length,
          ),
      )
      .map(minute => ({
        start: minute * 60_000 + 137,
        end: (minute + 1) * 60_000,
      })),
    LONGEST_NIGHT,
  );

test('three taps on recorded stills lead to under 30 s before any change in a night', () => {
  const gap = fc.tuple(fc.nat(9 * 60), fc.nat(100));
  fc.assert(
    fc.property(
      fc.array(gap, {maxLength: 4}),
      fc.noBias(fc.nat(1e6)),
      (gaps, place) => {
        const files = filesWithout(gaps);
        const whole = recordedStretch(files, LONGEST_NIGHT);
        const change = whole.start + ((whole.end - whole.start) * place) / 1e6;
        let step = {kind: 'search', stretch: whole};
        for (let taps = 0; taps < 3 && step.kind === 'search'; taps++) {
          const times = stillTimes(files, step.stretch);
          expect(times.filter(time => spanAt(files, time))).toHaveLength(12);
          step = narrow(
            files,
            times,
            times.find(time => time >= change),
          );
        }
        expect(step.from).toBeLessThanOrEqual(change);
        expect(
          lengthWithin(files, {start: step.from, end: change}),
        ).toBeLessThan(30_000);
      },
    ),
    {seed: 20270107, numRuns: 300},
  );
});

test('stills are spread over the footage, and not over its gaps', () => {
  const files = [0, 2, 4].map(hour => ({
    start: hour * HOUR,
    end: hour * HOUR + 20_000,
  }));
  const times = stillTimes(files, recordedStretch(files, LONGEST_NIGHT));
  expect(times.map(time => Math.floor(time / HOUR)).join('')).toBe(
    '000022224444',
  );
});

test('a few seconds give a still each, and no footage gives none', () => {
  const files = [{start: 500, end: 3000}];
  expect(stillTimes(files, recordedStretch(files, LONGEST_NIGHT))).toEqual([
    500, 1000, 2000,
  ]);
  expect(recordedStretch([], LONGEST_NIGHT)).toBeUndefined();
});
