import fc from 'fast-check';
import {momentOf, repeatOf, wallClock} from '../zonedTime';
import {
  fieldsOfSpan,
  faultOfFields,
  firstFields,
  lastNight,
  spanOfFields,
  withRepeat,
  withTime,
} from './range';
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
      expect(momentOf(day, time, zone, repeatOf(at, zone))).toBe(at);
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
  expect(fieldsOfSpan(night, 'Europe/Berlin')).toMatchObject({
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
    faultOfFields(
      {day, start, end, endsNextDay},
      'Europe/Berlin',
      Date.parse('2027-01-06T12:00Z'),
    ),
  ).toBe(fault);
});

test.each([
  ['00:20', '00:00'],
  ['01:20', '00:20'],
  ['23:59', '22:59'],
])('at %s the form opens on today, from %s', (end, start) => {
  const day = '2027-01-06';
  const now = Date.parse(`${day}T${end}+01:00`);
  expect(firstFields(now, 'Europe/Berlin')).toMatchObject({
    day,
    start,
    end,
    endsNextDay: false,
  });
});

test('in the first minute of a day the form opens on a period that can be shown', () => {
  const now = Date.parse('2027-01-06T00:00:30Z');
  expect(firstFields(now, 'UTC')).toMatchObject({
    day: '2027-01-05',
    start: '22:59',
    end: '23:59',
    endsNextDay: false,
  });
});

const NOW = Date.parse('2027-01-06T12:00Z');
const AUCKLAND = 'Pacific/Auckland';

test.each([
  ['02:35', '02:55', 'startSkipped'],
  ['01:35', '02:00', 'endSkipped'],
  ['01:59', '03:00', undefined],
])('%s to %s, as the clocks go forward, is %s', (start, end, fault) => {
  expect(faultOfFields({day: '2026-09-27', start, end}, AUCKLAND, NOW)).toBe(
    fault,
  );
});

test('either time round of a repeated hour can be searched, or both', () => {
  const fields = {day: '2026-04-05', start: '02:35', end: '02:55'};
  const inUtc = chosen =>
    Object.values(spanOfFields(chosen, AUCKLAND)).map(
      at => wallClock(at, 'UTC').time,
    );
  expect(inUtc(fields)).toEqual(['13:35:00', '13:55:00']);
  expect(inUtc(withRepeat(fields, 'start', 1))).toEqual([
    '14:35:00',
    '14:55:00',
  ]);
  expect(inUtc(withRepeat(fields, 'end', 1))).toEqual(['13:35:00', '14:55:00']);
});

test.each([
  ['03:00', '04:00', '2027-01-06', false],
  ['23:00', '23:30', '2027-01-05', false],
  ['23:00', '01:00', '2027-01-05', true],
  ['19:00', '08:00', '2027-01-05', true],
  ['05:00', '04:00', '2027-01-06', false],
])(
  'last night, edited to %s and %s, is on %s; next day: %s',
  (start, end, day, endsNextDay) => {
    const shortcut = lastNight(NOW, 'UTC');
    const night = {...fieldsOfSpan(shortcut, 'UTC'), shortcut};
    const edited = withTime(
      withTime(night, 'start', start, 'UTC'),
      'end',
      end,
      'UTC',
    );
    expect(edited).toMatchObject({day, start, end, endsNextDay});
  },
);

test('a date that was set by hand stays when a time changes', () => {
  const fields = {
    day: '2027-01-05',
    start: '22:00',
    end: '06:00',
    endsNextDay: true,
  };
  expect(withTime(fields, 'start', '03:00', 'UTC')).toEqual({
    ...fields,
    start: '03:00',
  });
});
