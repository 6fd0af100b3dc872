import {findTypedMoment, parseTime} from './typedTime';

const at = text => Date.parse(`${text}Z`);
const NIGHT = {start: at('2027-01-05T22:00'), end: at('2027-01-06T06:00')};
const NOW = at('2027-01-06T10:00');

test.each([
  [
    '03:12:40',
    [
      '3:12:40',
      '03.12.40',
      '031240',
      '31240',
      ' 3 12 40 ',
      '3h12m40s',
      '3:12:40 A.M.',
      '０３：１２：４０',
    ],
  ],
  ['03:12:00', ['03.12', '3:12 am', '3:12am', '312', '0312', '3h12', '3,12']],
  ['15:12:00', ['3:12 pm', '3:12\u202fPM', '312p', '15:12', '15:12 pm']],
  ['03:00:00', ['3', '03', '3am', '3h']],
  ['00:05:00', ['12:05 am', '0:05', '24:05', '005']],
  ['12:05:00', ['12:05 pm', '12:05']],
])('%s can be typed as %j', (time, spellings) => {
  expect(spellings.map(parseTime)).toEqual(spellings.map(() => time));
});

test.each([
  '',
  'noon?',
  'am',
  '25:00',
  '3:60',
  '3:12:60',
  '13:00 am',
  '3:1',
  '0312400',
  '-3:12',
])('%j is not a time', typed =>
  expect(findTypedMoment(typed, NIGHT, 'UTC', NOW)).toEqual({
    kind: 'unreadable',
  }),
);

test.each([
  ['23:30', '2027-01-05T23:30'],
  ['3:12:40', '2027-01-06T03:12:40'],
  ['21:50', '2027-01-05T21:50'],
  ['7:00', '2027-01-06T07:00'],
  ['10:01', '2027-01-05T10:01'],
])('%s, typed over last night at 10:00, is %s', (typed, moment) => {
  expect(findTypedMoment(typed, NIGHT, 'UTC', NOW).moments).toEqual([
    at(moment),
  ]);
});

test('a skipped time is refused, and a repeated one offers both moments', () => {
  const find = (start, end) =>
    findTypedMoment(
      '2:40',
      {start: at(start), end: at(end)},
      'Pacific/Auckland',
      NOW,
    );
  expect(find('2026-09-26T10:00', '2026-09-26T17:00')).toEqual({
    kind: 'skipped',
    time: '02:40:00',
  });
  const moments = [at('2026-04-04T13:40'), at('2026-04-04T14:40')];
  expect(find('2026-04-04T09:00', '2026-04-04T18:00')).toMatchObject({
    moments,
    nearest: 0,
  });
  expect(find('2026-04-04T14:35', '2026-04-04T14:55')).toMatchObject({
    moments,
    nearest: 1,
  });
});
