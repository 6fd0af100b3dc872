import fc from 'fast-check';
import {holds, joinFiles, mergeSpans, spanFrom} from './spans';
import {barsOf, timeAt, xOf, zoomView} from './timeline';

const SEEDED = {seed: 20270106, numRuns: 300};
const MINUTE = 60_000;
const range = {start: 10 * MINUTE, end: 190 * MINUTE};
// Whole minutes, so that segments often touch and overlap, and reach outside the range.
const segments = fc.array(
  fc.tuple(fc.nat(200), fc.nat(50)).map(([start, length]) => ({
    start: start * MINUTE,
    end: (start + length) * MINUTE,
  })),
  {maxLength: 12},
);
const moment = fc.integer({min: range.start, max: range.end - 1});

test('merging keeps exactly the recorded moments, in order and apart', () => {
  fc.assert(
    fc.property(segments, moment, (list, time) => {
      const merged = mergeSpans(list, range);
      expect(holds(spanFrom(merged, time), time)).toBe(
        list.some(span => holds(span, time)),
      );
      merged.forEach(({start, end}, index) => {
        expect(start).toBeGreaterThan(
          merged[index - 1]?.end ?? range.start - 1,
        );
        expect(end).toBeGreaterThan(start);
        expect(end).toBeLessThanOrEqual(range.end);
      });
    }),
    SEEDED,
  );
});

test('files less than a second apart are one recording', () => {
  const files = [
    {start: 0, end: 10_000},
    {start: 10_999, end: 20_000},
    {start: 21_000, end: 30_000},
  ];
  expect(joinFiles(files)).toEqual([{start: 0, end: 20_000}, files[2]]);
  expect(files[0].end).toBe(10_000);
});

test('every recording in view has a bar over it, however short', () => {
  const blips = fc.array(
    moment.map(start => ({start, end: start + 500})),
    {maxLength: 200, size: 'max'},
  );
  fc.assert(
    fc.property(blips, list => {
      const spans = mergeSpans(list, range);
      const bars = barsOf(spans, range, 358);
      for (const {start} of spans) {
        const x = xOf(start, range, 358);
        expect(
          bars.some(
            ({left, width}) =>
              width >= 1.99 && x >= left - 0.01 && x <= left + width + 0.01,
          ),
        ).toBe(true);
      }
      expect(bars.length).toBeLessThan(100);
    }),
    SEEDED,
  );
});

test('zooming keeps its anchor in place and stays in the range', () => {
  fc.assert(
    fc.property(moment, fc.integer({min: 1, max: 5000}), (anchor, factor) => {
      const view = zoomView(range, factor, anchor, range);
      expect(
        Math.abs(timeAt(xOf(anchor, range, 358), view, 358) - anchor),
      ).toBeLessThanOrEqual(1);
      expect(view.start >= range.start && view.end <= range.end + 0.01).toBe(
        true,
      );
    }),
    SEEDED,
  );
});
