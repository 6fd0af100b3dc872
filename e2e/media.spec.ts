import {
  expect,
  signOut,
  stored,
  storedUsage,
  test,
  until,
  windUntil,
} from './fixtures';
import {download, ffprobe, saveClip, showPeriod} from './saving';

test('check 10: a screenshot is a JPEG in Downloads and in Saved media, until deleted', async ({
  phone,
  page,
  context,
}) => {
  await phone.openGrid();
  await phone.named('Main aisle').tap();
  await phone.untilLive(1);
  const file = await download(phone, 'Screenshot');
  expect(file.suggestedFilename()).toMatch(/^cam-Main-aisle-\d{8}-\d{6}\.jpg$/);
  expect(ffprobe(await file.path()).streams).toMatchObject([
    {codec_name: 'mjpeg', width: 1280},
  ]);

  await until(() => stored(page, 'media')).toMatchObject({
    items: [{status: 'done'}],
  });
  await page.reload();
  await phone.tab('Media');
  await context.setOffline(true);
  await phone.control(/^Main aisle, .*Screenshot, \d+ kB$/).tap();
  await until(() =>
    page
      .locator('img[src^="blob:"]:not([hidden] *)')
      .evaluate(image => image.naturalWidth),
  ).toBe(1280);
  await phone.tap('Back');

  await phone.tap('Delete');
  await phone.tap('Cancel');
  await phone.tap('Delete');
  await page.getByRole('dialog').getByLabel('Delete', {exact: true}).tap();
  await expect(phone.text(/^Nothing saved yet/)).toBeVisible();
});

test('a still in Playback is of the moment on screen, and is never overwritten', async ({
  phone,
  page,
  control,
}) => {
  await showPeriod(phone);
  await phone.tap('Forward 10 seconds');
  await until(async () => (await phone.videos())[0]?.time).toBeGreaterThan(9);
  const first = await download(phone, 'Screenshot');
  const time = await page.getByRole('timer').textContent();
  const name = `cam-Main-aisle-20250115-${time.replaceAll(':', '')}`;
  expect(first.suggestedFilename()).toBe(`${name}.jpg`);
  const {footageAt} = control.requests({call: 'snapshot'}).at(-1);
  expect(
    Math.abs(
      footageAt -
        Date.parse('2025-01-15T00:10Z') -
        (await phone.videos())[0].time * 1000,
    ),
  ).toBeLessThan(1000);

  // With no snapshots, the player itself is captured.
  control.setFeatures({snapshots: false});
  const second = await download(phone, 'Screenshot');
  expect(second.suggestedFilename()).toBe(`${name}-2.jpg`);
  expect(ffprobe(await second.path()).streams).toMatchObject([
    {codec_name: 'mjpeg'},
  ]);
});

test('a clip has the length that was asked for, and plays from the Media tab', async ({
  phone,
  control,
}) => {
  control.setClipFault('noLength');
  await showPeriod(phone);
  await phone.tap('Download clip');
  const file = await download(phone, 'Save clip');
  expect(file.suggestedFilename()).toBe('cam-Main-aisle-20250115-001000.mp4');
  expect(Number(ffprobe(await file.path()).format.duration)).toBeCloseTo(60, 0);

  await phone.tab('Media');
  await phone.control(/Clip of 1:00/).tap();
  await until(async () => (await phone.videos())[0]?.time).toBeGreaterThan(0);
});

test('a broken download fails, leaves no file, and Retry mends it', async ({
  phone,
  page,
  control,
}) => {
  const files = [];
  page.on('download', file => files.push(file));
  await page.clock.install();
  await showPeriod(phone);
  control.setClipFault('empty');
  await saveClip(phone);
  await phone.tab('Media');
  await expect(
    phone.text('Failed. The file arrived incomplete.'),
  ).toBeVisible();

  control.setClipFault('stall');
  await phone.tap('Retry');
  await expect(phone.text(/^Downloading, [1-9]\d*%$/)).toBeVisible();
  await windUntil(page, phone.text('Failed. The download stalled.'), 7000);

  control.setClipFault('cut');
  await phone.tap('Retry');
  await expect(
    phone.text('Failed. The file arrived incomplete.'),
  ).toBeVisible();

  control.setClipFault('stall');
  await phone.tap('Retry');
  await until(() => stored(page, 'media')).toMatchObject({
    items: [{status: 'downloading'}],
  });
  await page.reload();
  await phone.tab('Media');
  await expect(phone.text('Failed. Saving was interrupted.')).toBeVisible();

  await page.evaluate(
    () => (navigator.storage.estimate = async () => ({quota: 1e6, usage: 0})),
  );
  control.clearLogs();
  await phone.tap('Retry');
  await expect(
    phone.text('Failed. Not enough free space on this device.'),
  ).toBeVisible();
  expect([...files, ...control.requests({call: 'clip'})]).toEqual([]);

  await page.evaluate(() => delete navigator.storage.estimate);
  control.clearFaults();
  control.setFault('clip', {kind: 'status', status: 401}, {times: 1});
  const file = await download(phone, 'Retry');
  expect(Number(ffprobe(await file.path()).format.duration)).toBeCloseTo(60, 0);
  expect(control.requests({call: 'clip'})).toMatchObject([
    {status: 401},
    {status: 200},
  ]);
});

test('without the right, clips are disabled and stills are not', async ({
  phone,
  control,
}) => {
  control.setUser('employee', {canDownload: false});
  await showPeriod(phone);
  await expect(phone.control('Download clip')).toBeDisabled();
  await expect(phone.control('Screenshot')).toBeEnabled();
});

test("a second user sees neither the first one's media nor their hidden cameras", async ({
  phone,
}) => {
  await phone.openGrid('employee');
  await phone.named('Main aisle').tap();
  await download(phone, 'Screenshot');
  await phone.tap('Back');
  await phone.tap('Filter cameras');
  await phone.page.getByRole('switch', {name: 'Tills', exact: true}).tap();
  await phone.tap('Close filter');
  await phone.tab('Settings');
  await phone.tap('1 tile');
  await signOut(phone);

  await phone.openGrid('viewer');
  await expect(phone.text('page 1 / 5')).toBeVisible();
  await phone.tab('Media');
  await expect(phone.text(/^Nothing saved yet/)).toBeVisible();
  await signOut(phone);

  await phone.openGrid('employee');
  await expect(phone.text('page 1 / 19')).toBeVisible();
  await phone.tab('Media');
  await expect(phone.named('Main aisle')).toBeVisible();
});

test('over a minute of mixed use, the usage is within 10% of what the server sent', async ({
  phone,
  page,
  control,
}) => {
  await phone.openGrid();
  await page.waitForTimeout(15_000);
  await phone.tap('Next page');
  await page.waitForTimeout(10_000);
  await phone.named('Car park').tap();
  await page.waitForTimeout(15_000);
  await phone.tap('Screenshot');
  await phone.tap('Back');
  await phone.tab('Playback');
  await phone.tap('Last hour');
  await page.waitForTimeout(10_000);
  await phone.tap('Forward 10 seconds');
  await phone.tap('2×');
  await page.waitForTimeout(10_000);
  await phone.tab('Settings');
  await expect(phone.control(/^Today, about \d+\.\d MB$/)).toBeVisible();

  const sent = control.requests().reduce((sum, {bytes}) => sum + bytes, 0);
  await until(async () =>
    Math.abs((await storedUsage(page)) / sent - 1),
  ).toBeLessThan(0.1);
  console.log(`Usage: ${await storedUsage(page)} bytes counted, ${sent} sent`);

  await phone.tap('Reset data usage');
  await phone.tap('Reset');
  await expect(phone.control('This month, 0 B')).toBeVisible();
});

test('a still that stands in for the video is saved when the server gives no other', async ({
  phone,
  control,
}) => {
  control.setFault('liveSegment', {kind: 'hang'});
  await phone.openGrid();
  await phone.named('Tills').tap();
  await expect(phone.control('Screenshot')).toBeEnabled();
  control.setFault('snapshot', {kind: 'status', status: 500});
  const file = await download(phone, 'Screenshot');
  expect(ffprobe(await file.path()).streams).toMatchObject([
    {codec_name: 'mjpeg', width: 426},
  ]);
});
