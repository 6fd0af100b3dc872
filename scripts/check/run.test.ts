import {DEMO_PASSWORD} from '../../stand-in/accounts';
import {spawnStandIn, type SpawnedStandIn} from '../../stand-in/spawn';
import {PATHS} from '../../vms/contract';
import {callOf} from '../../vms/paths';
import type {Transport} from '../../vms/transport';
import {readCheckOptions} from './options';
import {runCheck} from './run';
import {fetchTransport} from './transport';

let server: SpawnedStandIn;
beforeAll(async () => {
  server = await spawnStandIn({ptzVideo: false});
});
afterEach(() => server.control.clearFaults());
afterAll(() => server.close());

/** Gives the findings as text, and the subjects that would stop the app. */
async function check({
  args = ['--user=manager'],
  password = DEMO_PASSWORD,
  transport = fetchTransport,
  signal = new AbortController().signal,
} = {}) {
  const findings = [];
  await runCheck({
    options: readCheckOptions([server.url, ...args]),
    password,
    transport,
    signal,
    lastSignal: new AbortController().signal,
    onFinding: finding => findings.push(finding),
  });
  const stopping = findings.filter(({stopsApp}) => stopsApp);
  return {
    text: findings.map(f => `${f.verdict} ${f.subject}: ${f.text}`).join('\n'),
    stops: [...new Set(stopping.map(({subject}) => subject))].sort(),
  };
}

/** Plays an odd server by changing what is asked, or what is answered. */
const altered =
  ({
    url = address => address,
    text = body => body,
    headers = () => ({}),
  }): Transport =>
  async request => {
    const reply = await fetchTransport({...request, url: url(request.url)});
    return {
      ...reply,
      text: text(reply.text),
      header: name => headers()[name] ?? reply.header(name),
    };
  };

test('the stand-in passes, with a line for each call, and gets no PTZ command', async () => {
  const {text, stops} = await check();
  expect(stops).toEqual([]);
  expect(text).not.toMatch(/^(wrong|absent)/m);
  for (const call of Object.keys(PATHS)) {
    const verdict = /^ptz|ssoExchange/.test(call) ? 'untried' : 'works';
    expect(text).toContain(`${verdict} ${call}:`);
  }
  expect(text).toContain('login: The access token lives 15 min');
  expect(text).toContain('works clock');
  expect(text).toContain('works snapshot at');
  expect(text).toMatch(/works live: Tills: about [\d.]+ s late/);
  expect(text).toMatch(
    /renditions: Tills: 426 wide, \d+ kbit\/s, avc1.*; 1280 wide/,
  );
  expect(text).toMatch(/works clip: .*holds 1[01](\.\d)? s of video, for 10 s/);
  expect(await server.control.ptzCommands()).toEqual([]);
});

const FAULTS = {
  500: [{kind: 'status', status: 500}, 'wrong', /answered 500/],
  drop: [{kind: 'drop'}, 'wrong', /No whole answer/],
  junk: [{kind: 'junk'}, 'wrong', /is a web page, but must be|is not/],
  404: [
    {kind: 'status', status: 404},
    'absent',
    /answered 404|no single sign-on/,
  ],
  hang: [{kind: 'hang'}, 'wrong', /none in/],
};

/** Calls that do not depend on each other fail together. Each has its subject, and `!` if that stops the app. */
const STAGES = [
  {login: 'login!'},
  {me: 'me!'},
  {sites: 'sites!'},
  {cameras: 'cameras!'},
  {livePlaylist: 'live!', playback: 'playback!', clip: 'clip!'},
  {liveSegment: 'live!', playbackPlaylist: 'playback!'},
  {playbackSegment: 'playback!'},
  {
    ssoConfig: 'ssoConfig',
    snapshot: 'snapshot',
    presets: 'presets',
    live: 'live!',
    recordings: 'recordings!',
    refresh: 'refresh!',
  },
];

test.each([
  ...['500', 'drop', 'junk'].flatMap(name =>
    STAGES.map(stage => [name, stage]),
  ),
  ['404', STAGES.at(-1)],
  ['hang', STAGES.at(-1)],
  ['500', {audit: 'audit!'}],
  ['404', {logout: 'logout'}],
])('%s is named, on %j', async (name, stage) => {
  const [fault, verdict, cause] = FAULTS[name];
  for (const call of Object.keys(stage)) {
    await server.control.setFault(call, fault);
  }
  const hangs = url =>
    name === 'hang' && (callOf(url)?.call ?? 'live') in stage;
  const {text, stops} = await check({
    transport: request =>
      fetchTransport(
        hangs(request.url) ? {...request, timeoutMs: 200} : request,
      ),
  });
  const subjects = Object.values(stage);
  for (const subject of subjects) {
    expect(text).toMatch(
      new RegExp(
        `^${verdict} ${subject.replace('!', '')}: .*(${cause.source})`,
        'm',
      ),
    );
  }
  expect(stops.map(subject => `${subject}!`)).toEqual(
    subjects.filter(subject => subject.endsWith('!')).sort(),
  );
});

test.each([
  ['cut', ['clip']],
  ['empty', ['clip']],
  ['noLength', []],
])('a clip with the fault %s stops %j', async (kind, stops) => {
  await server.control.setClipFault(kind);
  expect((await check()).stops).toEqual(stops);
});

test('when time is up, what is still awaited is untried, and the session is ended', async () => {
  await server.control.setClipFault('stall');
  const time = new AbortController();
  const {text, stops} = await check({
    signal: time.signal,
    transport(request) {
      if (callOf(request.url)?.call === 'clip') {
        setTimeout(() => time.abort(), 500);
      }
      return fetchTransport(request);
    },
  });
  expect(text).toMatch(/^untried clip: .*ended before an answer/m);
  expect(text).toContain('works logout');
  expect(stops).toEqual([]);
});

test("a slow server, or one camera's dead stream, does not stop the app", async () => {
  await server.control.setFault('*', {kind: 'slow', ms: 100});
  await server.control.setFault(
    'live',
    {kind: 'status', status: 502},
    {cameraId: 'c2'},
  );
  const {text, stops} = await check();
  expect(text.match(/^wrong.*/gm)).toEqual([
    expect.stringMatching(/live: Tills: .*502/),
  ]);
  expect(stops).toEqual([]);
});

const earlier = ms => time => new Date(Date.parse(time) - ms).toISOString();

test.each([
  [
    'a list that is shorter than its count',
    {text: body => body.replace('"cameraCount":20', '"cameraCount":60')},
    /wrong cameras: High Street Store: cameraCount is 60, but the list holds 20/,
    [],
  ],
  [
    'an unknown time zone',
    {text: body => body.replace('Pacific/Auckland', 'Mars/Base')},
    /wrong sites: timeZone is "Mars\/Base", but must be an IANA/,
    [],
  ],
  [
    'recording times with no zone',
    {text: body => body.replace(/("start":"[^"]+)Z/g, '$1')},
    /wrong recordings: .*start is "\d.*", but must be a time with its zone/,
    ['recordings'],
  ],
  [
    'a token under another name',
    {text: body => body.replace('accessToken', 'access_token')},
    /wrong login: accessToken is missing, but must be/,
    ['login'],
  ],
  [
    'a skewed clock',
    {headers: () => ({Date: new Date(Date.now() - 600_000).toUTCString()})},
    /wrong clock: The server is 10 min behind/,
    [],
  ],
  [
    'late video',
    {text: body => body.replace(/(?<=DATE-TIME:).*/g, earlier(600_000))},
    /wrong live: Tills: about 10 min late/,
    [],
  ],
  [
    'a live playlist that has ended',
    {
      text: body =>
        body.includes('#EXTINF') ? `${body}#EXT-X-ENDLIST\n` : body,
    },
    /wrong live: Tills: .*stopped growing/,
    ['live'],
  ],
  [
    'HEVC alone',
    {text: body => body.replace(/avc1\.\w+/g, 'hvc1.1.6.L93.B0')},
    /wrong renditions: Tills: .*hvc1.*H\.264 is needed/,
    [],
  ],
  [
    'snapshots that ignore the time',
    {url: address => address.replace(/\bat=[^&]*/, '')},
    /wrong snapshot at: "at" is ignored/,
    [],
  ],
  [
    'snapshots that stand still',
    {url: address => address.replace(/jpg$/, 'jpg?at=2024-06-10T08:00:05Z')},
    /wrong snapshot: Tills: the same picture/,
    [],
  ],
  [
    'a short clip',
    {
      url: address =>
        address.replace(/(?<=clip\.mp4.*end=).*/, end =>
          earlier(7000)(decodeURIComponent(end)),
        ),
    },
    /wrong clip: .*holds [34](\.\d)? s of video, for 10 s/,
    [],
  ],
])('it reports %s', async (_, changes, line, expectedStops) => {
  const {text, stops} = await check({transport: altered(changes)});
  expect(text).toMatch(line);
  expect(stops).toEqual(expectedStops);
});

test('a message that repeats the password or a token has them taken out', async () => {
  const echoing =
    (call, words = 'Bad'): Transport =>
    async request =>
      callOf(request.url)?.call === call
        ? {
            status: 400,
            url: request.url,
            header: () => null,
            text: JSON.stringify({
              message: `${words} ${request.json?.password ?? request.headers.Authorization}`,
            }),
          }
        : fetchTransport(request);
  expect((await check({transport: echoing('login')})).text).toContain(
    '(Bad …)',
  );
  expect((await check({transport: echoing('sites')})).text).toContain(
    '(Bad Bearer …)',
  );
  const cutShort = echoing('sites', 'Bad'.repeat(85));
  expect((await check({transport: cutShort})).text).toContain('Bad Bearer …)');
});

test('an account without rights has those calls left untried', async () => {
  const {text, stops} = await check({args: ['--user=viewer', '--ptz=c1']});
  for (const subject of [
    'recordings',
    'playback',
    'clip',
    'presets',
    'ptzMove',
  ]) {
    expect(text).toContain(`untried ${subject}:`);
  }
  expect(stops).toEqual([]);
});

test('a server that demands a location can be given one', async () => {
  await server.control.setFeatures({requireLocation: true});
  expect((await check()).text).toMatch(/wrong login: .*403.*location/i);
  const args = ['--user=nosite', '--location=51.5, -0.12'];
  expect((await check({args})).stops).toEqual([]);
});
