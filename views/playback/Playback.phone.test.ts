import {MINUTE} from '../../core/clock';
import {killApp, launchApp} from '../../testing/native/app';
import {leaveApp, returnToApp} from '../../testing/native/appState';
import {device, isAndroid} from '../../testing/native/device';
import {
  CACHE,
  DOWNLOADS,
  namesIn,
  read,
  remove,
} from '../../testing/native/disk';
import {type Player, players} from '../../testing/native/doubles/player';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {
  eventually,
  front,
  openTab,
  seeControl,
  seeText,
  tap,
} from '../../testing/native/screen';
import {endWaitsOf, skipTime} from '../../testing/native/timers';

const server = setUpPhone();

const DRAFTS = `${CACHE}/drafts`;

const recordingPlayer = (): Promise<Player> =>
  eventually(() => {
    expect([...players].map(({loader}) => loader?.live)).toEqual([false]);
    return [...players][0]!;
  });

async function openLastHour(): Promise<void> {
  await signIn(server.url, 'employee');
  await openTab('playback');
  await tap('Last hour');
}

describe('a recording', () => {
  test('runs at 8×: by rate on Android, by steps on iOS', async () => {
    await openLastHour();
    const player = await recordingPlayer();
    await eventually(() => expect(player.playing).toBe(true));
    await tap('8×');
    await eventually(() => expect(player.position).toBeGreaterThan(10));

    expect({
      rate: player.props.rate,
      paused: player.props.paused,
      steps: player.seeks > 0,
    }).toEqual(
      isAndroid
        ? {rate: 8, paused: false, steps: false}
        : {rate: 1, paused: true, steps: true},
    );
  });

  test('shows its picture after each paused seek, also to the same moment', async () => {
    // A still would cover the wait.
    await server.control.setFault('snapshot', {kind: 'status', status: 404});
    await openLastHour();
    const player = await recordingPlayer();
    await tap('Pause');
    for (const seeks of [1, 2]) {
      await seeControl('Main aisle');
      await tap('Back 10 seconds');
      expect(player.seeks).toBe(seeks);
    }
    await seeControl('Main aisle');
    expect(players.has(player)).toBe(true);
  });

  test('goes on at the same place with a new token', async () => {
    await openLastHour();
    const player = await recordingPlayer();
    const token = player.loader?.headers.Authorization;
    await tap('Forward 10 seconds');
    endWaitsOf(10 * MINUTE);
    await eventually(() => expect(players.has(player)).toBe(false));

    const {loader, position} = await recordingPlayer();
    expect(loader?.headers.Authorization).not.toBe(token);
    expect(position).toBeGreaterThanOrEqual(10);
  });
});

describe('a clip', () => {
  async function saveClip(before?: () => unknown): Promise<void> {
    await openLastHour();
    await tap('Pause');
    await tap('Download clip');
    await tap('1 min');
    await before?.();
    await tap('Save clip');
    await openTab('media');
  }

  const halfDownloaded = () =>
    eventually(() =>
      expect(read(`${DRAFTS}/${namesIn(DRAFTS)[0]}`).length).toBeGreaterThan(0),
    );

  async function expectFailure(reason: string): Promise<void> {
    await seeText(`Failed. ${reason}`);
    expect([...namesIn(DOWNLOADS), ...namesIn(DRAFTS)]).toEqual([]);
  }

  async function expectSaved(): Promise<string> {
    await seeText(/^Clip of /);
    const names = namesIn(DOWNLOADS);
    expect(names).toEqual([expect.stringMatching(/^cam-Main-aisle-.*\.mp4$/)]);
    const path = `${DOWNLOADS}/${names[0]}`;
    const clips = await server.control.requests({call: 'clip'});
    expect(read(path).length).toBe(clips.pop()?.bytes);
    return path;
  }

  test('is saved and shared, and deleting removes the file and the row', async () => {
    await saveClip(() => server.control.setClipFault('noLength'));
    const path = await expectSaved();
    expect(namesIn(`${CACHE}/thumbnails`)).toHaveLength(1);

    await tap('Share');
    await eventually(() => expect(device.shared).toEqual([path]));

    await tap('Delete');
    await seeText('Delete this clip?');
    await tap('Delete');
    await seeText(/^Nothing saved yet/);
    expect(front().queryByText(/^Clip of /)).toBeNull();
    expect([...device.files.keys()]).toEqual([]);
  });

  test('is fetched again after a 401, whose body is not the file', async () => {
    await saveClip(() =>
      server.control.setFault(
        'clip',
        {kind: 'status', status: 401},
        {times: 1},
      ),
    );
    await expectSaved();
    expect(await server.control.requests({call: 'refresh'})).toHaveLength(1);
  });

  test('is refused if it is an error, a web page or cut off, and then retried', async () => {
    const {setFault, setClipFault, clearFaults} = server.control;
    await saveClip(() => setClipFault('cut'));
    await expectFailure('The file arrived incomplete.');

    await setFault('clip', {kind: 'status', status: 401});
    await tap('Retry');
    await expectFailure('The server did not accept your session.');

    await setFault('clip', {kind: 'junk'});
    await tap('Retry');
    await expectFailure('The file arrived incomplete.');

    await clearFaults();
    await tap('Retry');
    await expectSaved();
  });

  test('is not asked for when there is too little space', async () => {
    device.diskBytes = 1e6;
    await saveClip();
    await expectFailure('Not enough free space on this device.');
    expect(await server.control.requests({call: 'clip'})).toEqual([]);
  });

  test('fails when the disk fills meanwhile, which iOS does not report', async () => {
    device.onDownload = () => (device.diskBytes = 50_000);
    await saveClip();
    await expectFailure('Not enough free space on this device.');
  });

  test('fails when it stalls', async () => {
    await saveClip(() => server.control.setClipFault('stall'));
    await eventually(() => {
      expect(front().queryByText(/^Downloading, [1-9]/)).not.toBeNull();
    });
    await eventually(() => {
      skipTime(1000);
      expect(front().queryByText(/^Failed/)).not.toBeNull();
    });
    await expectFailure('The download stalled.');
  });

  test('that ends in the background is stored as done', async () => {
    device.onDownload = leaveApp;
    await saveClip();
    await eventually(() =>
      expect([...device.storage.values()].join()).toContain('"done"'),
    );
    returnToApp();
  });

  test('never takes the name of a row whose file was removed', async () => {
    await saveClip();
    const first = await expectSaved();
    remove(first);
    await openTab('playback');
    await tap('Download clip');
    await tap('1 min');
    await tap('Save clip');
    await eventually(() =>
      expect(namesIn(DOWNLOADS).map(name => `${DOWNLOADS}/${name}`)).toEqual([
        first.replace('.mp4', '-2.mp4'),
      ]),
    );
  });

  test('is marked as interrupted after a restart, and can be retried', async () => {
    await saveClip(() => server.control.setClipFault('stall', {times: 1}));
    await halfDownloaded();
    await eventually(() =>
      expect([...device.storage.values()].join()).toContain('downloading'),
    );
    await killApp();
    launchApp();
    await openTab('media');
    await expectFailure('Saving was interrupted.');

    await tap('Retry');
    await expectSaved();
  });
});
