import {liveSettings, patienceFor} from './liveRules';
import {readPlaylist} from './playlist';

const URL = 'https://vms/live/index.m3u8';
const media = (...lines) =>
  ['#EXTM3U', '#EXT-X-VERSION:7', '#EXT-X-TARGETDURATION:2', ...lines].join(
    '\r\n',
  );

test('renditions with video are listed, smallest first', () => {
  const renditions = readPlaylist(
    [
      '\ufeff#EXTM3U',
      '#EXT-X-STREAM-INF:BANDWIDTH=2000000,RESOLUTION=1280x720',
      'main.m3u8',
      '#EXT-X-STREAM-INF:BANDWIDTH=64000,CODECS="mp4a.40.2"',
      'sound.m3u8',
      '#EXT-X-STREAM-INF:BANDWIDTH=200000,RESOLUTION=426x240',
      'small.m3u8',
    ].join('\n'),
    URL,
  );
  expect(renditions.map(({url}) => url.split('/').pop())).toEqual([
    'small.m3u8',
    'main.m3u8',
  ]);
});

test('variables are substituted, whether defined, imported or taken from the query', () => {
  const [rendition] = readPlaylist(
    [
      '#EXTM3U',
      '#EXT-X-DEFINE:NAME="folder",VALUE="low"',
      '#EXT-X-DEFINE:NAME="host",VALUE="https://cdn"',
      '#EXT-X-DEFINE:QUERYPARAM="sig"',
      '#EXT-X-STREAM-INF:BANDWIDTH=1',
      '{$folder}/index.m3u8?sig={$sig}',
    ].join('\n'),
    `${URL}?sig=abc`,
  );
  expect(rendition.url).toBe('https://vms/live/low/index.m3u8?sig=abc');

  const text = media(
    '#EXT-X-DEFINE:IMPORT="host"',
    '#EXTINF:2,',
    '{$host}/a.ts',
  );
  expect(
    readPlaylist(text, rendition.url, rendition.parent.variables),
  ).toMatchObject({
    segments: [{uri: 'https://cdn/a.ts'}],
    selfContained: false,
    needsParent: true,
  });
  expect(() => readPlaylist(text, rendition.url)).toThrow('badStream');
});

test('timing comes from the target duration and HOLD-BACK, not from recent short segments', () => {
  const list = readPlaylist(
    [
      '#EXTM3U',
      '#EXT-X-TARGETDURATION:6',
      '#EXT-X-SERVER-CONTROL:HOLD-BACK=18',
      '#EXTINF:1,',
      'a.ts',
    ].join('\n'),
    URL,
  );
  expect(liveSettings(list, true, 0).liveOffsetMs).toBe(18_000);
  expect(patienceFor(list)).toBe(15_000);
});

test('a date with an offset and microseconds dates the end', () => {
  const text = media(
    '#EXTINF:2,',
    'a.ts',
    '#EXT-X-PROGRAM-DATE-TIME:2027-01-06T13:00:00.500123+01:00',
    '#EXTINF:2,',
    'b.ts',
    '#EXTINF:1.5,',
    'c.ts',
  );
  expect(readPlaylist(text, URL)).toMatchObject({
    edge: 3,
    segmentMs: 2000,
    endsAt: Date.parse('2027-01-06T12:00:04Z'),
  });
});

test.each([
  [true, '#EXTINF:2,', '/other/a.ts?next=https://cdn/'],
  [true, '#EXTINF:2,', 'HTTPS://VMS:443/a.ts'],
  [false, '#EXTINF:2,', 'https://cdn/a.ts'],
  [false, '#EXTINF:2,', '//cdn/a.ts'],
  [false, '#EXTINF:2,', 'https://vms@cdn/a.ts'],
  [false, '#EXTINF:2,', 'https://vms:8443/a.ts'],
  [false, '#EXT-X-MAP:URI="https://cdn/init.mp4"', '#EXTINF:2,', 'a.ts'],
  [
    false,
    '#EXT-X-KEY:METHOD=AES-128,URI="https://keys/1"',
    '#EXTINF:2,',
    'a.ts',
  ],
])('self-contained is %s for %s %s', (selfContained, ...lines) => {
  expect(readPlaylist(media(...lines), URL).selfContained).toBe(selfContained);
});

test.each(['<html>', ''])('%j is no stream', text => {
  expect(() => readPlaylist(text, URL)).toThrow('badStream');
});
