import {killApp, launchApp} from '../../testing/native/app';
import {leaveApp, returnToApp} from '../../testing/native/appState';
import {device} from '../../testing/native/device';
import {
  CACHE,
  DOWNLOADS,
  namesIn,
  read,
  remove,
  TEMP,
} from '../../testing/native/disk';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {
  eventually,
  front,
  openTab,
  seeText,
  tap,
} from '../../testing/native/screen';
import {skipTime} from '../../testing/native/timers';

const server = setUpPhone();

async function saveClip(before?: () => unknown): Promise<void> {
  await signIn(server.url, 'employee');
  await openTab('playback');
  await tap('Last hour');
  await tap('Pause');
  await tap('Download clip');
  await before?.();
  await tap('Save clip');
  await openTab('media');
}

const halfDownloaded = () =>
  eventually(() =>
    expect(read(`${TEMP}/${namesIn(TEMP)[0]}`).length).toBeGreaterThan(0),
  );

async function expectFailure(reason: string): Promise<void> {
  await seeText(`Failed. ${reason}`);
  expect([...namesIn(DOWNLOADS), ...namesIn(TEMP)]).toEqual([]);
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

test('a clip is saved and shared, and deleting removes the file and the row', async () => {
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

test('a clip is fetched again after a 401, whose body is not the file', async () => {
  await saveClip(() =>
    server.control.setFault('clip', {kind: 'status', status: 401}, {times: 1}),
  );
  await expectSaved();
  expect(await server.control.requests({call: 'refresh'})).toHaveLength(1);
});

test('a clip is refused if it is an error, a web page or cut off, and then retried', async () => {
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

test('a clip is not asked for when there is too little space', async () => {
  device.diskBytes = 1e6;
  await saveClip();
  await expectFailure('Not enough free space on this device.');
  expect(await server.control.requests({call: 'clip'})).toEqual([]);
});

test('a clip fails when the disk fills meanwhile, which iOS does not report', async () => {
  device.onDownload = () => (device.diskBytes = 50_000);
  await saveClip();
  await expectFailure('Not enough free space on this device.');
});

test('a clip fails when it stalls', async () => {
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

test('a clip that ends in the background is stored as done', async () => {
  device.onDownload = leaveApp;
  await saveClip();
  await eventually(() =>
    expect([...device.storage.values()].join()).toContain('"done"'),
  );
  returnToApp();
});

test('a clip never takes the name of a row whose file was removed', async () => {
  await saveClip();
  const first = await expectSaved();
  remove(first);
  await openTab('playback');
  await tap('Download clip');
  await tap('Save clip');
  await eventually(() =>
    expect(namesIn(DOWNLOADS).map(name => `${DOWNLOADS}/${name}`)).toEqual([
      first.replace('.mp4', '-2.mp4'),
    ]),
  );
});

test('a clip is marked as interrupted after a restart, and can be retried', async () => {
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
