import {expect, openPtz, test, until} from './fixtures';
import {expectStopped, hold} from './steering';

test.use({serverOptions: {ptzVideo: true}});

/** The chip on the picture. The switch of the same name is not it. */
const snapshotsChip = phone =>
  phone.text('Snapshots').and(phone.page.locator(':not([role=switch] *)'));
const polls = control =>
  control.requests({call: 'snapshot'}).filter(({url}) => /width=640/.test(url));
const statedDelay = phone => async () =>
  parseFloat((await phone.text(/ s behind$/).innerText()).replace(/^\D+/, ''));

async function openLive(phone) {
  await openPtz(phone);
  await expect(phone.text(/^Picture is [0-6]\.\d s behind$/)).toBeVisible();
}

test('snapshots lie over the video while steering, and it returns no earlier than the last', async ({
  phone,
  page,
  control,
}) => {
  // The stand-in's video counts its time from the epoch, less this offset.
  await page.addInitScript(() => {
    const {addSourceBuffer} = MediaSource.prototype;
    MediaSource.prototype.addSourceBuffer = function (type) {
      return (window.buffer = addSourceBuffer.call(this, type));
    };
  });
  await openLive(phone);
  await hold(phone, control);
  await expect(snapshotsChip(phone)).toBeVisible();
  const videoAtChange = snapshotsChip(phone).evaluate(async chip => {
    while (chip.isConnected) {
      await new Promise(requestAnimationFrame);
    }
    const {currentTime} = document.querySelector('video');
    return (currentTime - window.buffer.timestampOffset) * 1000;
  });
  await phone.fingers.up();
  const videoAt = await videoAtChange;
  const stoppedAt = control.ptzCommands('c1').at(-1).at;
  expect(videoAt).toBeGreaterThan(stoppedAt + 1000);
  // The last request may have been open when polling ended, and never shown.
  expect(videoAt).toBeGreaterThan(
    control.requests({call: 'snapshot'}).at(-2).at,
  );
});

test('a screenshot while steering is of the snapshot on screen, not of the older video', async ({
  phone,
  control,
}) => {
  await openLive(phone);
  await hold(phone, control);
  await expect(snapshotsChip(phone)).toBeVisible();
  await phone.fingers.up();
  await phone.tap('Screenshot');
  await expect(phone.text('Saved to Downloads')).toBeVisible();
  const {url} = control
    .requests({call: 'snapshot'})
    .find(request => /at=/.test(request.url));
  const at = Date.parse(new URL(url, phone.url).searchParams.get('at'));
  expect(at).toBeGreaterThan(control.ptzCommands('c1')[0].at);
});

test('with Snapshots off for a camera, none is polled, and the panel says that the picture is catching up', async ({
  phone,
  control,
}) => {
  await openLive(phone);
  await phone.tap('Snapshots');
  await phone.tap('Back');
  await phone.named('Main aisle').tap();
  await phone.tap('PTZ');
  await phone.untilLive(1);
  await expect(phone.control('Snapshots')).not.toBeChecked();
  control.clearLogs();
  await hold(phone, control);
  await phone.fingers.up();
  await expect(phone.text('Stopped, picture catching up')).toBeVisible();
  await expectStopped(phone, control);
  expect(polls(control)).toEqual([]);
});

test('the stated delay rises while the stream is frozen, and falls when it returns', async ({
  phone,
  control,
}) => {
  await openLive(phone);
  await until(statedDelay(phone)).toBeLessThanOrEqual(3);
  control.setFrozen('c1', true);
  await until(statedDelay(phone)).toBeGreaterThanOrEqual(4.5);
  control.setFrozen('c1', false);
  await until(statedDelay(phone)).toBeLessThanOrEqual(2.5);
});
