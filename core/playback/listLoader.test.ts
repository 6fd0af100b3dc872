import {settle} from '../../testing/fakeClock';
import {ProblemError} from '../problem';
import {ListLoader} from './listLoader';

const at = time => Date.parse(`2027-01-06T${time}Z`);
const span = (start, end) => ({start: at(start), end: at(end)});
const PERIOD = span('08:00', '09:00');

function setUp() {
  const server = {now: at('09:30'), failing: [], asked: []};
  const loader = new ListLoader(PERIOD, {
    now: () => server.now,
    async fetch(cameraId, range) {
      server.asked.push([cameraId, range]);
      if (server.failing.includes(cameraId)) {
        throw new ProblemError('serverError');
      }
      return {items: [{...range}], skipped: 0};
    },
  });
  return {server, loader, listOf: id => loader.lists.get().get(id)};
}

test('a list grows past either end of the period, up to now', async () => {
  const {server, loader, listOf} = setUp();
  await loader.loadAt('a', at('08:30'));
  await loader.loadAt('a', at('08:45'));
  await loader.loadAt('a', at('07:59'));
  await loader.loadAt('a', at('09:00'));
  await loader.loadAt('a', at('09:30'));
  server.now = at('09:31');
  await loader.loadAt('a', at('09:30'));
  expect(server.asked.map(([, range]) => range)).toEqual([
    PERIOD,
    span('05:59', '08:00'),
    span('08:55', '09:30'),
    span('09:25', '09:31'),
  ]);
  const whole = [span('05:59', '09:31')];
  expect(listOf('a')).toMatchObject({files: whole, covered: whole});
});

test('a file that is listed only once it is closed is still found', async () => {
  const files = [span('08:00', '08:45')];
  let now = at('09:00');
  const loader = new ListLoader(PERIOD, {
    now: () => now,
    fetch: async (_, {start}) => ({
      items: files
        .filter(file => file.end > start)
        .map(file => ({...file, start: Math.max(start, file.start)})),
      skipped: 0,
    }),
  });
  await loader.loadAt('a', at('08:00'));
  now = at('09:15');
  files.push(span('08:45', '09:15'));
  await loader.loadAt('a', at('09:00'));
  expect(loader.lists.get().get('a').files).toEqual([span('08:00', '09:15')]);
});

test('a failure costs one camera, which is asked again only by a retry', async () => {
  const {server, loader, listOf} = setUp();
  const coverBoth = () =>
    ['a', 'b', 'a', 'b'].forEach(id => loader.cover(id, PERIOD));
  server.failing = ['b'];
  coverBoth();
  await settle();
  coverBoth();
  expect(loader.hasFootage).toBe(true);
  expect(listOf('b')).toMatchObject({
    covered: [],
    problem: {kind: 'serverError'},
  });

  server.failing = [];
  loader.retry();
  await settle();
  expect(listOf('b')).toEqual(listOf('a'));
  expect(server.asked.map(([id]) => id)).toEqual(['a', 'b', 'b']);
});
