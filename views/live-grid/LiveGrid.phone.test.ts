import {MINUTE} from '../../core/clock';
import {leaveApp, pullShade, returnToApp} from '../../testing/native/appState';
import {device, isAndroid} from '../../testing/native/device';
import {players} from '../../testing/native/doubles/player';
import {sent} from '../../testing/native/network';
import {playlistOf, withOtherHost} from '../../testing/native/otherHost';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {eventually, front, openTab, tap} from '../../testing/native/screen';
import {endWaitsOf, nativeDelay} from '../../testing/native/timers';

const server = setUpPhone();

const tiles = (state: RegExp) => front().queryAllByLabelText(state).length;
const playing = () => [...players].filter(player => player.playing);
const tokens = () => [...players].map(p => p.loader?.headers.Authorization);

const expectLive = (count: number) =>
  eventually(() => {
    expect(playing().length).toBe(count);
    expect(tiles(/, Live$/)).toBe(count);
  });

async function expectNoTokenAt(foreignUrl: string): Promise<void> {
  await eventually(() =>
    expect(sent.map(({url}) => url)).toContain(foreignUrl),
  );
  expect(
    sent.filter(({origin, token}) => origin !== server.url && token),
  ).toEqual([]);
}

async function watchFourTiles(): Promise<void> {
  await signIn(server.url, 'employee');
  await expectLive(4);
}

test('plays sixteen tiles at once, asks no other host, and stops behind another tab', async () => {
  await signIn(server.url, 'employee');
  await tap('16 tiles');
  await expectLive(16);
  expect(new Set(sent.map(({origin}) => origin))).toEqual(
    new Set([server.url]),
  );

  await openTab('settings');
  await eventually(() => expect(players.size).toBe(0));
});

test('plays on under the shade, loads nothing in the background, and resumes', async () => {
  await watchFourTiles();
  pullShade();
  await nativeDelay();
  expect(playing()).toHaveLength(4);

  leaveApp();
  await eventually(() => expect(players.size).toBe(0));
  const before = sent.length;
  await nativeDelay(700);
  expect(sent.slice(before)).toEqual([]);

  returnToApp();
  await expectLive(4);
});

test('moves every tile to a new token while the old one still works', async () => {
  await watchFourTiles();
  const [old] = tokens();
  endWaitsOf(10 * MINUTE);
  await eventually(() => expect(tokens()).not.toContain(old));
  await expectLive(4);

  const requests = await server.control.requests();
  expect(requests.filter(({call}) => call === 'refresh')).toHaveLength(1);
  expect(requests.filter(({status}) => status === 401)).toEqual([]);
});

test('restarts only the tile that failed, though iOS tells them all', async () => {
  await watchFourTiles();
  const before = [...players];
  await server.control.setFault(
    'livePlaylist',
    {kind: 'status', status: 500},
    {cameraId: 'c2', times: 1},
  );
  await eventually(() =>
    expect(playing().filter(p => !before.includes(p))).toHaveLength(1),
  );
  expect(before.filter(player => players.has(player))).toHaveLength(3);
});

test('shows dated stills in the tiles that get no decoder', async () => {
  device.decoders = 3;
  await signIn(server.url, 'employee');
  await expectLive(3);
  await eventually(() => expect(tiles(/, Still \d/)).toBe(1));
});

test('gives no token to a stream on another origin, or to a playlist that names one', () =>
  withOtherHost(async other => {
    await server.control.setFault(
      'live',
      {
        kind: 'junk',
        body: `#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\n${other}/live.m3u8\n`,
      },
      {cameraId: 'c3'},
    );
    await server.control.setFault(
      'livePlaylist',
      {kind: 'junk', body: playlistOf(`${other}/named.ts`)},
      {cameraId: 'c4'},
    );
    await signIn(server.url, 'employee');
    await expectNoTokenAt(`${other}/own.ts`);
    await expectNoTokenAt(`${other}/named.ts`);
  }));

if (isAndroid) {
  test('gives no token to a host that only a later reload of the playlist names', () =>
    withOtherHost(async other => {
      await watchFourTiles();
      await server.control.setFault(
        'livePlaylist',
        {kind: 'junk', body: playlistOf(`${other}/later.ts`)},
        {cameraId: 'c4'},
      );
      await expectNoTokenAt(`${other}/later.ts`);
    }));
}

if (isAndroid) {
  test('never says Live over video that the player has dropped', async () => {
    device.decodesVideo = false;
    await signIn(server.url, 'employee');
    await eventually(() => expect(tiles(/cannot decode the video/)).toBe(4));
  });
}
