import {HOUR} from '../core/clock';
import {settle} from '../testing/fakeClock';
import {
  fetchCameras,
  fetchPresets,
  fetchRecordings,
  fetchSites,
  fetchUser,
} from './catalog';
import {SignedIn} from './session.test.kit';

const DAY = Date.parse('2027-01-05T00:00:00Z');
const CAMERA = {
  id: 'c1',
  siteId: 's1',
  name: 'Dock',
  online: true,
  ptz: true,
  liveUrl: 'c1.m3u8',
  order: 1,
};
const SITE = {id: 's1', name: 'Store', cameraCount: 2, onlineCount: 1};

let app: SignedIn;
beforeEach(() => {
  app = new SignedIn();
});

/** Answers the call with `body`, and gives its result or its problem. */
async function answer(call: Promise<unknown>, body: unknown): Promise<any> {
  const ending = call.catch(error => error.problem);
  await settle();
  await app.last.reply(200, body);
  await app.clock.advance(1);
  return ending;
}
const cameras = (body: unknown) =>
  answer(fetchCameras(app.session, 's1'), body);
const sites = (body: unknown) => answer(fetchSites(app.session), body);
const presets = (body: unknown) =>
  answer(fetchPresets(app.session, 'c1'), body);
const recordings = (...files: string[][]) =>
  answer(
    fetchRecordings(app.session, 'c1', {start: DAY, end: DAY + 24 * HOUR}),
    files.map(([start, end]) => ({start, end})),
  );

describe('what the app can do without', () => {
  test('a camera with nulls or no name is shown, after those that have an order', async () => {
    const {items, skipped, mismatches} = await cameras([
      {...CAMERA, id: 'c9', ptz: null, order: null, name: ''},
      {id: 8},
      {...CAMERA, order: 50},
    ]);
    expect(items).toMatchObject([
      {id: 'c1'},
      {id: 'c9', name: 'c9', ptz: false},
      {id: '8', siteId: 's1', name: '8', online: true},
    ]);
    expect({skipped, mismatches}).toEqual({skipped: 0, mismatches: []});
  });

  test('a user with nulls has no rights that were not given', async () => {
    const user = {id: 'u1', displayName: null, role: null, canPtz: null};
    expect(
      await answer(fetchUser(app.session), {
        ...user,
        canPlayback: 1,
        canDownload: 'no',
      }),
    ).toEqual({
      id: 'u1',
      displayName: 'u1',
      role: '',
      canPtz: false,
      canPlayback: true,
      canDownload: false,
    });
  });

  test('a site with no name or counts is shown, with no count made up', async () => {
    const {items} = await sites([{id: 's1', name: ' ', cameraCount: null}]);
    expect(items).toEqual([{id: 's1', name: 's1'}]);
  });

  test('named presets come before 90 nameless ones', async () => {
    const {items, skipped} = await presets(
      Array.from({length: 96}, (_, index) => ({
        id: `p${index}`,
        index,
        name: index % 16 === 5 ? `Door ${index}` : '',
      })),
    );
    expect(items.slice(0, 8).map(({index}) => index)).toEqual([
      5, 21, 37, 53, 69, 85, 0, 1,
    ]);
    expect([items.length, skipped]).toEqual([96, 0]);
  });

  test('one nameless preset alone is a list', async () => {
    expect((await presets([{index: 3, name: null}])).items).toMatchObject([
      {index: 3, name: ''},
    ]);
  });
});

describe("a site's zone", () => {
  test('is trimmed', async () => {
    const {items} = await sites([{...SITE, timeZone: 'US/Pacific\n'}]);
    expect(items).toEqual([{...SITE, timeZone: 'US/Pacific'}]);
  });

  test('is reported if it is unknown', async () => {
    expect(await sites([{...SITE, timeZone: 'Pacific Time'}])).toMatchObject({
      items: [{...SITE, timeZone: undefined, unknownZone: 'Pacific Time'}],
      skipped: 0,
      mismatches: [{call: 'sites', field: 'timeZone', got: '"Pacific Time"'}],
    });
  });
});

describe('recording times', () => {
  test('in microseconds are rounded into the file', async () => {
    const {items} = await recordings([
      '2027-01-05T22:32:20.756174Z',
      '2027-01-05T22:33:00.000999Z',
    ]);
    expect(items).toEqual([
      {
        start: Date.parse('2027-01-05T22:32:20.757Z'),
        end: Date.parse('2027-01-05T22:33:00.000Z'),
      },
    ]);
  });

  test('that touch to the microsecond make one recording, and others stay apart', async () => {
    const {items} = await recordings(
      ['2027-01-05T00:00:10.500400Z', '2027-01-05T00:00:20.029Z'],
      ['2027-01-05T00:00:00Z', '2027-01-05T00:00:10.500400Z'],
      ['2027-01-05T00:00:20.057Z', '2027-01-05T00:00:30Z'],
    );
    expect(items).toEqual([
      {start: DAY, end: DAY + 20_029},
      {start: DAY + 20_057, end: DAY + 30_000},
    ]);
  });

  test.each([
    '2027-01-05T10:00:00+01:00',
    '2027-01-05T03:30:00.000-0530',
    '2027-01-05 11:00:00+02',
    '2027-01-05t09:00:00,0z',
    '2027-01-05T09:00Z\n',
  ])('read %j', async start => {
    const {items} = await recordings([start, '2027-01-05T10:00:00Z']);
    expect(items).toEqual([{start: DAY + 9 * HOUR, end: DAY + 10 * HOUR}]);
  });

  test('that name no zone are refused for that reason', async () => {
    expect(
      await recordings(['2027-01-05 09:00:00', '2027-01-05 10:00:00']),
    ).toMatchObject({
      kind: 'noTimeZone',
      mismatch: {
        call: 'recordings',
        field: 'start',
        got: '"2027-01-05 09:00:00"',
      },
    });
  });

  test('that are no times, or run backward, cost only their entry', async () => {
    const good = ['2027-01-05T09:00:00Z', '2027-01-05T10:00:00Z'];
    expect(
      await recordings(good, [...good].reverse(), ['2027-13-45T09:00:00Z', '']),
    ).toMatchObject({items: [{start: DAY + 9 * HOUR}], skipped: 2});
  });

  test('of 20,000 files are all read', async () => {
    const at = (ms: number) => new Date(DAY + ms).toISOString();
    const files = Array.from({length: 20_000}, (_, n) => [
      at(n * 4000),
      at(n * 4000 + 3900),
    ]);
    expect((await recordings(...files)).items).toHaveLength(20_000);
  });
});

describe('what cannot be read', () => {
  test('is left out, with one example for each field', async () => {
    expect(
      await cameras([
        CAMERA,
        {},
        {id: '..'},
        null,
        CAMERA,
        {id: 'c2', siteId: 's2'},
      ]),
    ).toMatchObject({
      items: [CAMERA],
      skipped: 5,
      mismatches: [
        {call: 'cameras', field: 'id', got: 'missing', needed: 'an id'},
        {field: 'an entry', got: 'null'},
        {field: 'siteId', got: '"s2"'},
      ],
    });
  });

  test.each([
    ['<html>secret', 'the reply', 'a web page'],
    ['', 'the reply', 'empty'],
    [{data: [CAMERA]}, 'the reply', 'an object'],
    [[{uuid: 'c1'}], 'id', 'missing'],
  ])('never passes for an empty list: %j', async (body, field, got) => {
    expect(await cameras(body)).toMatchObject({
      kind: 'badReply',
      mismatch: {call: 'cameras', field, got},
    });
  });
});

describe('an unchanged list', () => {
  test('is not parsed again, and a changed one is', async () => {
    const first = await cameras([CAMERA]);
    const parse = jest.spyOn(JSON, 'parse');
    expect(await cameras([CAMERA])).toBe(first);
    expect(parse).not.toHaveBeenCalled();
    parse.mockRestore();
    expect((await cameras([{...CAMERA, online: false}])).items).toMatchObject([
      {online: false},
    ]);
  });

  test('is forgotten at sign-out', async () => {
    const first = await cameras([CAMERA]);
    app.signIn();
    expect(await cameras([CAMERA])).not.toBe(first);
  });
});
