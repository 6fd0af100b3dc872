import fc from 'fast-check';
import {momentOf, wallClock} from '../zonedTime';
import {faultOfClip, recordedPart, suggestedClip} from './clip';
import {draftOfSpan, faultOfDraft, lastNight, spanOfDraft} from './range';
import {ticksOf} from './timeline';

const HOUR = 3_600_000;
const SEEDED = {seed: 20270106, numRuns: 1000};
/** Moments at which a zone's clocks change. */
const CHANGES = [
  ['America/New_York', '2026-03-08T07:00Z'],
  ['America/New_York', '2026-11-01T06:00Z'],
  ['Europe/Berlin', '2026-03-29T01:00Z'],
  ['Europe/Berlin', '2026-10-25T01:00Z'],
  ['Pacific/Auckland', '2026-09-26T14:00Z'],
  ['Pacific/Auckland', '2026-04-04T14:00Z'],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
];
const nearChange = fc
  .tuple(
    fc.constantFrom(...CHANGES),
    fc.noBias(fc.integer({min: -1500, max: 1500})),
  )
  .map(([[zone, change], minutes]) => ({
    zone,
    at: Date.parse(change) + minutes * 60_000,
  }));

test('clock time and moments map both ways round a clock change', () => {
  fc.assert(
    fc.property(nearChange, ({zone, at}) => {
      const {day, time} = wallClock(at, zone);
      expect(`${day} ${time}`).toBe(
        new Date(at).toLocaleString('sv-SE', {timeZone: zone}),
      );
      // In the hour that comes twice, either moment will do.
      expect(wallClock(momentOf(day, time.slice(0, 5), zone), zone)).toEqual({
        day,
        time,
      });
    }),
    SEEDED,
  );
});

test('ticks fall on round times, in order, round a clock change', () => {
  fc.assert(
    fc.property(
      nearChange,
      fc.integer({min: 1, max: 24}),
      ({zone, at}, hours) => {
        const {times} = ticksOf({start: at, end: at + hours * HOUR}, 6, zone);
        expect(times.length).toBeGreaterThan(0);
        expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
        times.forEach(tick =>
          expect(wallClock(tick, zone).time).toMatch(/:\d[05]:00$/),
        );
      },
    ),
    SEEDED,
  );
});

test.each([
  ['2026-03-29T10:00Z', 7],
  ['2026-10-25T10:00Z', 9],
  ['2026-06-01T10:00Z', 8],
  ['2026-06-01T01:00Z', 5],
])('last night, seen at %s from Berlin, is %d hours', (now, hours) => {
  const night = lastNight(Date.parse(now), 'Europe/Berlin');
  expect(night.end - night.start).toBe(hours * HOUR);
  expect(draftOfSpan(night, 'Europe/Berlin')).toMatchObject({
    start: '22:00',
    endsNextDay: true,
  });
});

test.each([
  ['2026-06-01', '22:00', '06:00', false, 'endBeforeStart'],
  ['2026-06-01', '22:00', '22:00', false, 'endBeforeStart'],
  ['2026-06-01', '22:00', '22:00', true, undefined],
  ['2026-06-01', '22:00', '22:01', true, 'tooLong'],
  ['2026-10-24', '12:00', '12:00', true, 'tooLong'],
  ['2026-03-28', '12:00', '13:00', true, undefined],
  ['2027-01-06', '12:00', '14:00', false, 'endsInFuture'],
  ['2027-01-07', '12:00', '14:00', false, 'startsInFuture'],
  ['', '12:00', '14:00', false, 'incomplete'],
  ['0002-01-06', '12:00', '14:00', false, 'incomplete'],
])('%s %s to %s, next day %s, is %s', (day, start, end, endsNextDay, fault) => {
  expect(
    faultOfDraft(
      {day, start, end, endsNextDay},
      'Europe/Berlin',
      Date.parse('2027-01-06T12:00Z'),
    ),
  ).toBe(fault);
});

test('a clip is the whole of a short range, or two minutes of a long one', () => {
  const short = spanOfDraft(
    {day: '2026-06-01', start: '10:00', end: '10:30'},
    'UTC',
  );
  const long = {start: 0, end: HOUR};
  expect(suggestedClip(short, short.start)).toEqual(short);
  expect(suggestedClip(long, 600_400)).toEqual({start: 540_000, end: 660_000});
  expect(suggestedClip(long, 0)).toEqual({start: 0, end: 120_000});
  expect(faultOfClip({start: 0, end: HOUR / 2 + 1}, [long])).toBe(
    'clipTooLong',
  );
  expect(faultOfClip({start: HOUR, end: HOUR + 1}, [long])).toBe('clipEmpty');
});

test('a clip over gaps begins and ends with its footage', () => {
  const recordings = [
    {start: 20, end: 30},
    {start: 50, end: 70},
    {start: 200, end: 300},
  ];
  expect(recordedPart({start: 0, end: 100}, recordings)).toEqual({
    start: 20,
    end: 70,
    footageMs: 30,
  });
});
