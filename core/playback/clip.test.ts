import {clipAround, dragEdge, footageIn, markEdge, suggestedClip} from './clip';

const at = time => Date.parse(`2027-01-06T${time}Z`);
const span = (start, end) => ({start: at(start), end: at(end)});
const now = at('10:00:00.400');
const night = span('00:00', '06:00');

test('a clip holds the playhead: as last marked, as searched, or in two minutes', () => {
  const [marked, short] = [span('03:10', '03:15'), span('03:00', '03:30')];
  expect(suggestedClip(at('03:15'), {marked, period: short, now})).toBe(marked);
  expect(suggestedClip(at('03:20'), {marked, period: short, now})).toBe(short);
  expect(suggestedClip(at('03:40'), {marked, period: short, now})).toEqual(
    span('03:39', '03:41'),
  );
  expect(suggestedClip(at('06:00:00.400'), {period: night, now})).toEqual(
    span('05:59', '06:01'),
  );
});

test('a new length keeps the playhead inside, and never reaches past now', () => {
  expect(clipAround(at('03:12'), 60_000, now)).toEqual(
    span('03:11:30', '03:12:30'),
  );
  expect(clipAround(at('09:59:30'), 300_000, now)).toEqual(
    span('09:55', '10:00'),
  );
});

test('no mark or drag turns a clip backwards', () => {
  const clip = span('03:11', '03:13');
  expect(markEdge(clip, 'start', at('03:12:00.600'), now)).toEqual(
    span('03:12', '03:13'),
  );
  expect(markEdge(clip, 'end', at('03:12:00.600'), now)).toEqual(
    span('03:11', '03:12:01'),
  );
  expect(markEdge(clip, 'start', at('03:20'), now)).toEqual(
    span('03:20', '03:22'),
  );
  expect(markEdge(clip, 'start', at('09:59'), now)).toEqual(
    span('09:59', '10:00'),
  );
  expect(markEdge(clip, 'end', at('03:00'), now)).toEqual(
    span('02:58', '03:00'),
  );
  expect(dragEdge(clip, 'start', at('03:20'))).toEqual(
    span('03:12:59', '03:13'),
  );
  expect(dragEdge(clip, 'end', at('03:00'))).toEqual(span('03:11', '03:11:01'));
});

test('a gap counts against a clip only where the server has listed it', () => {
  const recordings = [
    span('02:00', '03:01'),
    span('03:02', '03:03'),
    span('04:00', '05:00'),
  ];
  const clip = span('03:00', '03:10');
  expect(footageIn(clip, recordings, [night])).toBe(120_000);
  expect(footageIn(clip, recordings, [span('00:00', '03:09')])).toBe(180_000);
  expect(footageIn(span('03:20', '03:30'), recordings, [night])).toBe(0);
});
