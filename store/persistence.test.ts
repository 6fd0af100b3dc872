import {configureStore} from '@reduxjs/toolkit';
import {MINUTE} from '../core/clock';
import {Log} from '../core/log';
import v1 from '../e2e/stored-v1.json';
import v2 from '../e2e/stored-v2.json';
import {FakeClock, settle} from '../testing/fakeClock';
import {signedIn, signedOut} from './account';
import {mediaPut, mediaRemoved} from './media';
import {Persistence} from './persistence';
import {hiddenChanged} from './preferences';
import {reducers} from './rootReducer';
import {selectDefaultGridSize} from './selectors';
import {bytesUsed} from './usage';

const EMPLOYEE = v1.account.current;
const MANAGER = {...EMPLOYEE, user: {...EMPLOYEE.user, id: 'u1'}};
const OWNER = 'https://cameras.example.com u2';
const DAY = '2025-01-15';

let disk: Map<string, string>;
let fails: (access: string, key: string) => boolean;
let runs = 0;

function plant({keychain: _, ...slices}: Record<string, unknown>): void {
  for (const [name, slice] of Object.entries(slices)) {
    disk.set(`persist:${name}`, JSON.stringify(slice));
  }
}
const stored = (name: string) => JSON.parse(disk.get(`persist:${name}`)!);
const idsOf = ({items}) => items.map(({id}) => id);

function readAsAndroid(key: string): string | null {
  const value = disk.get(key) ?? null;
  if (Buffer.byteLength(value ?? '') > 2 ** 21) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

/** One run of the app. It ends, as if killed, when the test stops using it. */
async function launch() {
  const clock = new FakeClock();
  const log = new Log(clock);
  const guarded =
    (access: string, act: Function) =>
    async (key = '', value = '') => {
      if (fails(access, key)) {
        throw new Error('Disk error');
      }
      return act(key, value);
    };
  const persistence = new Persistence({
    clock,
    log,
    runId: `${1000 + runs++}`,
    disk: {
      getItem: guarded('read', readAsAndroid),
      setItem: guarded('write', (key, value) =>
        disk.set(key, Buffer.from(value).toString()),
      ),
      removeItem: guarded('remove', key => disk.delete(key)),
      getAllKeys: guarded('read', () => [...disk.keys()]),
    },
  });
  const store = configureStore({
    reducer: persistence.attach(reducers),
    middleware: () => [],
  });
  const act = async (...actions) => {
    actions.forEach(store.dispatch);
    persistence.writeNow();
    await settle();
  };
  await persistence.start(store);
  await act();
  /** Saves a still, hides a camera and uses 5 bytes. */
  const use = (name: string) =>
    act(
      mediaPut([{...v1.media.items[2], id: name}]),
      hiddenChanged({owner: OWNER, cameraIds: [name], hidden: true}),
      bytesUsed({day: DAY, bytes: 5}),
    );
  return {clock, log, act, use, state: store.getState};
}

/** The disk holds the sample and what `use` did with each name, and no interim document. */
function expectAllKept(...names: string[]): void {
  expect(idsOf(stored('media'))).toEqual([...names, 'm3', 'm2', 'm1']);
  expect(stored('preferences').hidden[OWNER].sort()).toEqual(
    [...names, 'c2', 'c3'].sort(),
  );
  expect(stored('preferences').lastServerUrl).toBe(EMPLOYEE.serverUrl);
  expect(stored('usage').days[DAY]).toBe(v1.usage.days[DAY] + 5 * names.length);
  expect(stored('view')).toMatchObject({gridSize: 9, page: 2});
  expect(stored('account').current).toEqual(EMPLOYEE);
  expect(disk.size).toBe(6);
}

beforeEach(() => {
  disk = new Map();
  fails = () => false;
  plant(v1);
});

describe('each released format opens whole', () => {
  const fieldsOf = ({_persist, ...fields}) => fields;
  const SLICES = ['account', 'view', 'ptz', 'usage', 'media'];

  test('version 1', async () => {
    await launch();
    for (const name of SLICES) {
      expect(stored(name)).toMatchObject({
        ...fieldsOf(v1[name]),
        _persist: {version: 2},
      });
    }
    expect(stored('preferences').unownedGridSize).toBe(16);
    expectAllKept();
  });

  test('version 2', async () => {
    plant(v2);
    await launch();
    for (const name of [...SLICES, 'preferences']) {
      expect(stored(name)).toMatchObject(v2[name]);
    }
    expect(disk.size).toBe(6);
  });

  test('version 2, in pieces', async () => {
    plant(v2);
    const text = JSON.stringify(v2.media);
    const names = [0, 1].map(n => `piece:1-a:0:${n} of persist:media`);
    disk.set(names[0], text.slice(0, 99));
    disk.set(names[1], text.slice(99));
    disk.set('persist:media', ['pieces', ...names].join('\n'));
    await launch();
    expect(stored('media')).toMatchObject(v2.media);
  });

  test("version 1's default layout goes to the first user who is signed in", async () => {
    await launch();
    const {act, state} = await launch();
    await act(signedIn(MANAGER));
    expect(selectDefaultGridSize(state())).toBe(16);
    await act(signedOut({expired: false}), signedIn(EMPLOYEE));
    expect(selectDefaultGridSize(state())).toBe(4);

    const later = await launch();
    await later.act(signedIn(MANAGER));
    expect(selectDefaultGridSize(later.state())).toBe(16);
  });
});

describe('a read that fails', () => {
  test('once is not noticed', async () => {
    const failed = new Set();
    fails = (access, key) =>
      access === 'read' && !failed.has(key) && !!failed.add(key);
    const {state} = await launch();
    expect(idsOf(state().media)).toHaveLength(3);
    expectAllKept();
  });

  test('for a while overwrites nothing, and is then merged with what the user did', async () => {
    const before = new Map(disk);
    fails = access => access === 'read';
    const {use, clock, state, log} = await launch();
    await use('new');
    before.forEach((text, key) => expect(disk.get(key)).toBe(text));
    expect(log.text()).toContain('persist:media could not be read');

    fails = () => false;
    await clock.advance(MINUTE);
    expect(idsOf(state().media)).toHaveLength(4);
    expectAllKept('new');
  });

  test.each([
    ['every read', (access: string) => access === 'read'],
    [
      'the read of the main document',
      (access, key) => access === 'read' && /^persist:\w+$/.test(key),
    ],
  ])(
    'for two whole runs, %s, loses nothing from either',
    async (_name, broken) => {
      fails = broken;
      await (await launch()).use('first');
      await (await launch()).use('second');
      fails = () => false;
      await launch();
      expectAllKept('second', 'first');
    },
  );

  test('counts nothing twice if the app dies in the middle of the merge', async () => {
    fails = access => access === 'read';
    await (await launch()).use('new');
    fails = access => access === 'remove';
    await launch();
    fails = () => false;
    await launch();
    expectAllKept('new');
  });

  test('does not keep a sign-out from clearing the account and the view', async () => {
    fails = access => access === 'read';
    await (await launch()).act(signedOut({expired: false}));
    fails = () => false;
    expect((await launch()).state()).toMatchObject({
      account: {current: null},
      view: {site: null, gridSize: null},
    });
    expect(idsOf(stored('media'))).toHaveLength(3);
  });
});

test('a write that fails is repeated, with no further change to prompt it', async () => {
  const {use, clock} = await launch();
  fails = access => access === 'write';
  await use('new');
  fails = () => false;
  await clock.advance(MINUTE);
  expectAllKept('new');
  expect(clock.pending).toBe(0);
});

test('a newer version is left as it is, and what the user does is kept beside it', async () => {
  const newer = JSON.stringify({
    albums: [v1.media.items],
    _persist: {version: 99},
  });
  disk.set('persist:media', newer);
  await (await launch()).use('first');
  await (await launch()).use('second');
  const {state, clock} = await launch();
  expect(idsOf(state().media)).toEqual(['second', 'first']);
  expect(disk.get('persist:media')).toBe(newer);
  expect([disk.size, clock.pending]).toEqual([7, 0]);
});

test.each([
  ['is not JSON', '{"items":[{"id":"m1","cut off', ['new']],
  ['is no object', '[1]', ['new']],
  [
    'has an unreadable entry',
    JSON.stringify({items: [{id: 'm9'}, v1.media.items[2]]}),
    ['new', 'm1'],
  ],
])(
  'a document that %s is set aside before it is replaced',
  async (_name, damaged, ids) => {
    disk.set('persist:media', damaged);
    fails = (_access, key) => key.startsWith('damaged:');
    const {use, clock} = await launch();
    await use('new');
    expect(disk.get('persist:media')).toBe(damaged);

    fails = () => false;
    await clock.advance(MINUTE);
    expect([...disk.values()]).toContain(damaged);
    expect(idsOf(stored('media'))).toEqual(ids);
  },
);

describe('a list too long for Android to read as one value', () => {
  // One of the two names has a surrogate pair across each cut.
  const long = ['', 'x'].map(shift => ({
    ...v1.media.items[2],
    id: `long${shift}`,
    cameraName: shift + '📷'.repeat(600_000),
  }));
  const listed = async () => idsOf((await launch()).state().media);

  test.each(long)('opens whole, and leaves no pieces: $id', async item => {
    await (await launch()).act(mediaPut([item]));
    const {state, act} = await launch();
    expect(idsOf(state().media)).toEqual([item.id, 'm3', 'm2', 'm1']);
    expect(state().media.items[0].cameraName === item.cameraName).toBe(true);
    await act(mediaRemoved(item.id));
    expect(disk.size).toBe(6);
  });

  test.each([0, 2, 5])(
    'is the old list if the app dies after %d writes of a change',
    async count => {
      const {act} = await launch();
      await act(mediaPut([long[0]]));
      let writes = 0;
      fails = access => access === 'write' && writes++ >= count;
      await act(mediaPut([{...v1.media.items[2], id: 'new'}]));
      fails = () => false;
      expect(await listed()).toEqual(['long', 'm3', 'm2', 'm1']);
    },
  );

  test('is left alone while a piece cannot be read', async () => {
    await (await launch()).act(mediaPut([long[0]]));
    fails = (access, key) => access === 'read' && key.includes(':1 of ');
    await (await launch()).act(mediaPut([long[1]]));
    fails = () => false;
    expect(await listed()).toEqual(['longx', 'long', 'm3', 'm2', 'm1']);
  });
});
