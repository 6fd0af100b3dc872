import {FULL_WIDTH} from './playlist';
import {StreamRig} from './rig.test.kit';

const GOOD = {bitsPerSecond: 20e6, roundTripMs: 60};
const renditionOf = ({screen}) => screen.player?.mount.source.uri.split('/')[5];

function onLink(bitsPerSecond) {
  const rig = new StreamRig();
  Object.assign(rig.server.link, {bitsPerSecond, roundTripMs: 300});
  return rig;
}

describe.each([
  ['live', rig => rig.watch('c1', {minWidth: () => FULL_WIDTH})],
  ['recorded', rig => rig.review('c1', FULL_WIDTH)],
])('one %s camera', (_, open) => {
  test('starts low on a link with a long delay, and steps up if that is fast', async () => {
    const rig = onLink(20e6);
    const tile = open(rig);
    await rig.clock.advance(1000);
    expect(renditionOf(tile)).toBe('small');
    await rig.clock.advance(4000);
    expect(renditionOf(tile)).toBe('main');
  });

  test.each([400e3, 1.5e6])(
    'steps down on %d bit/s, stays there, and steps up within 30 s of the link’s return',
    async bits => {
      const rig = new StreamRig();
      const tile = open(rig);
      await rig.clock.advance(5000);
      Object.assign(rig.server.link, {bitsPerSecond: bits, roundTripMs: 300});
      await rig.clock.advance(20_000);
      expect(renditionOf(tile)).toBe('small');
      await rig.clock.advance(120_000);
      expect(tile.screen.mounts).toBe(2);

      Object.assign(rig.server.link, GOOD);
      await rig.clock.advance(30_000);
      expect(renditionOf(tile)).toBe('main');
    },
  );
});

describe('sixteen tiles', () => {
  const watchAll = rig =>
    Array.from({length: 16}, (_, n) => rig.watch(`c${n}`));
  const having = (tiles, status) =>
    tiles.filter(({view}) => view().status === status);

  test('on 1.5 Mbit/s play as many as fit, show stills in the rest, and return to video', async () => {
    const rig = onLink(1.5e6);
    const tiles = watchAll(rig);
    await rig.clock.advance(20_000);
    for (let second = 0; second < 100; second++) {
      await rig.clock.advance(1000);
      expect(having(tiles, 'live').length).toBeGreaterThanOrEqual(6);
      expect(having(tiles, 'frozen')).toHaveLength(0);
    }
    expect(having(tiles, 'stills')[0].stills.fetched).toBeGreaterThan(12);

    Object.assign(rig.server.link, GOOD);
    await rig.clock.advance(30_000);
    expect(having(tiles, 'live')).toHaveLength(16);
  });

  test('all play on beside two cameras whose segments hang', async () => {
    const rig = new StreamRig({
      fault: ({call, cameraId}) =>
        call === 'segment' && ['c1', 'c2'].includes(cameraId)
          ? 'hang'
          : undefined,
    });
    const tiles = watchAll(rig);
    await rig.clock.advance(60_000);
    expect(having(tiles, 'live')).toHaveLength(14);
    expect(tiles.filter(({statuses}) => statuses.has('stills'))).toHaveLength(
      0,
    );
  });
});

test('a tile that dies while it waits for room says so, and holds no other back', async () => {
  const rig = new StreamRig();
  rig.server.link.bitsPerSecond = 400e3;
  const tiles = [1, 2, 3, 4].map(n =>
    rig.watch(`c${n}`, {minWidth: () => 1000}),
  );
  await rig.clock.advance(60_000);
  const dead = tiles.findIndex(({view}) => view().status === 'stills');
  rig.server.fault = ({cameraId}) =>
    cameraId === `c${dead + 1}` ? 404 : undefined;
  rig.server.link.bitsPerSecond = 100e6;
  await rig.clock.advance(200_000);
  expect(tiles[dead].view().status).toMatch(/frozen|unplayable/);
  expect(tiles.filter((_, n) => n !== dead).map(renditionOf)).toEqual([
    'main',
    'main',
    'main',
  ]);
});
