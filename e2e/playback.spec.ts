import {pointIn} from '../testing/browser/fingers';
import {footageOnScreen} from '../testing/browser/footage';
import {
  expect,
  fillPeriod,
  openPlayback,
  streamedCameras,
  test,
  until,
} from './fixtures';
import {
  at,
  clock,
  goToTime,
  openPaused,
  show,
  tapTimeline,
  untilPlaying,
} from './playbackSteps';

const NIGHT = {day: '2025-01-14', start: '22:00', end: '06:00'};

async function expectClockToTellFootage(phone, control) {
  await expect(phone.text('Loading…')).toHaveCount(0);
  await expect(async () => {
    const footage = await footageOnScreen(phone, control);
    const told = at(await clock(phone).textContent());
    expect(Math.abs(footage - (told + 500))).toBeLessThan(1000);
    const segments = control.requests({
      call: 'playbackSegment',
      cameraId: 'c1',
    });
    expect(
      segments.some(
        ({footageAt}) => footage >= footageAt && footage < footageAt + 2000,
      ),
    ).toBe(true);
  }).toPass({timeout: 10_000});
}

test('check 8: an end before the start asks nothing, and offers the next day', async ({
  phone,
  control,
}) => {
  await openPlayback(phone);
  await fillPeriod(phone, NIGHT);
  await phone.tap('Show recording');
  await expect(
    phone.text('The end time must be after the start time.'),
  ).toBeVisible();
  expect(control.requests({call: 'recordings'})).toEqual([]);

  await phone.tap('End on the next day');
  await untilPlaying(phone);
  await expect(clock(phone)).toHaveText(/^22:00:/);
  await expect(
    phone.control('Period, 22:00 to 06:00, Tue 14 Jan to Wed 15 Jan'),
  ).toBeVisible();

  // Across midnight, to 01:00.
  await phone.tap('Pause');
  await tapTimeline(phone, 3 / 8);
  await expect(phone.text('Wed 15 Jan')).toBeVisible();
  await expect(clock(phone)).toHaveText(/^(00:5|01:0)/);
  await expectClockToTellFootage(phone, control);
  await phone.tap('Back 10 seconds');
  await expectClockToTellFootage(phone, control);
});

test('check 9: at 4× the video advances at 4×, and stops on pause', async ({
  phone,
  page,
  control,
}) => {
  await openPlayback(phone);
  await show(phone, '00:00', '01:00');
  await untilPlaying(phone);
  await phone.tap('Fast forward');
  await phone.tap('Fast forward');
  await expect(phone.control('4×')).toBeChecked();
  const measure = () =>
    page.evaluate(async () => {
      const video = document.querySelector('video');
      const [from, began] = [video.currentTime, performance.now()];
      await new Promise(resolve => setTimeout(resolve, 2000));
      return ((video.currentTime - from) * 1000) / (performance.now() - began);
    });
  await until(async () => Math.abs((await measure()) - 4)).toBeLessThan(0.4);

  await phone.tap('Pause');
  await expect(phone.control('Play')).toBeVisible();
  expect(await measure()).toBe(0);
  await expectClockToTellFootage(phone, control);
  await phone.tap('Forward 10 seconds');
  await phone.tap('Play');
  await until(() =>
    page
      .locator('video')
      .evaluate(video => !video.paused && video.playbackRate),
  ).toBe(4);
});

test('a gap says so while paused, and is skipped with a notice on play', async ({
  phone,
  control,
}) => {
  await openPlayback(phone);
  await show(phone, '01:45', '02:45');
  await untilPlaying(phone);
  await phone.tap('Pause');
  await tapTimeline(phone, 0.5);
  await expect(phone.control('Main aisle, no recording')).toBeVisible();
  await expect(phone.control('Screenshot')).toBeDisabled();
  await phone.tap('Play');
  await expect(
    phone.text(/^Skipped 02:1\d:\d\d to 02:30:00: no recording$/),
  ).toBeVisible();
  await untilPlaying(phone);
  await phone.tap('Pause');
  await expect(clock(phone)).toHaveText(/^02:30:/);
  await expectClockToTellFootage(phone, control);
});

test('one camera in a gap waits while the others play, then joins in step', async ({
  phone,
  control,
}) => {
  control.setRecordings('c2', [{start: at('00:00:04'), end: at('01:00:00')}]);
  await openPlayback(phone);
  await phone.chooseCameras('Tills', 'Entrance', 'Yard');
  await show(phone, '00:00', '01:00');
  await expect(phone.control('Tills, no recording')).toBeVisible();
  await untilPlaying(phone, 4);
  await phone.tap('Pause');
  await until(async () => {
    const times = await Promise.all(
      [1, 2, 3, 4].map(n => footageOnScreen(phone, control, `c${n}`, n - 1)),
    );
    return Math.max(...times) - Math.min(...times);
  }).toBeLessThan(1000);

  await phone.named('Yard').tap();
  await until(async () => (await phone.videos())[3]?.width).toBe(1280);
  expect((await phone.named('Yard').boundingBox()).width).toBe(390);
  await phone.named('Yard').tap();
  await until(async () => (await phone.videos())[3]?.width).toBe(426);
});

test('a stretch that will not play costs that stretch only', async ({
  phone,
  control,
}) => {
  control.setUnplayable('c1', [{start: at('00:00:02'), end: at('00:00:12')}]);
  await openPlayback(phone);
  await show(phone, '00:00', '01:00');
  await expect(
    phone.text(/^Skipped 00:00:0\d to .*: it will not play$/),
  ).toBeVisible();
  await expect(clock(phone)).toHaveText(/^00:00:(19|2\d)/);
  await untilPlaying(phone);
});

test('a camera opens its last hour, and keeps its place through the background and a new token', async ({
  phone,
  control,
}) => {
  await phone.openGrid();
  await phone.named('Tills').tap();
  const opened = Date.now();
  await phone.tap('Open playback');
  await expect(clock(phone)).toBeVisible();
  await untilPlaying(phone);
  expect(
    Math.abs((await footageOnScreen(phone, control, 'c2')) - (opened - 30_000)),
  ).toBeLessThan(10_000);

  await phone.setBackground(true);
  expect(await streamedCameras(phone, control, 500)).toEqual([]);
  expect(await phone.videos()).toEqual([]);
  const left = await clock(phone).textContent();
  control.expireAccessTokens();
  await phone.setBackground(false);
  await until(() => phone.videos()).toMatchObject([
    {paused: true, width: 1280},
  ]);
  await expect(clock(phone)).toHaveText(left);
  expect(control.requests({call: 'refresh'})).toHaveLength(1);
});

test("a camera's playback follows its recording up to now, and goes live", async ({
  phone,
  control,
}) => {
  await phone.openGrid();
  await phone.named('Tills').tap();
  await phone.tap('Open playback');
  await phone.tap('8×');
  const opened = Date.now();
  await expect(phone.text('No later recording yet')).toBeVisible();
  await phone.tap('1×');
  await until(async () =>
    footageOnScreen(phone, control, 'c2'),
  ).toBeGreaterThan(opened + 5000);
  await phone.tap('Go live');
  await expect(phone.control('Open playback')).toBeVisible();
  await expect(phone.control('Tills, Live')).toBeVisible();
});

test('frames step singly and while held, and a screenshot is of the frame on screen', async ({
  phone,
  control,
}) => {
  await openPaused(phone, '00:00', '01:00');
  await goToTime(phone, '0:10:10');
  const frameOf = time =>
    Math.floor(((time - at('00:10:10')) * 15) / 1000 + 0.01);
  const frame = async () => frameOf(await footageOnScreen(phone, control));
  const untilFrame = async number => {
    await until(frame).toBe(number);
    await until(() =>
      phone.page.locator('video').evaluate(video => video.seeking),
    ).toBe(false);
    await expect(phone.named('Main aisle').locator('img')).toHaveCount(0);
  };
  await untilFrame(0);
  for (const [label, reached] of [
    ['Next frame', 1],
    ['Next frame', 2],
    ['Previous frame', 1],
  ]) {
    await phone.tap(label);
    await untilFrame(reached);
  }
  await phone.tap('Screenshot');
  await expect(phone.text('Saved to Downloads')).toBeVisible();
  const full = control
    .requests({call: 'snapshot'})
    .find(({url}) => !url.includes('width'));
  expect(frameOf(full.footageAt + 1)).toBe(1);

  await phone.fingers.down(await pointIn(phone.control('Next frame')));
  await until(frame).toBeGreaterThan(5);
  await phone.fingers.up();
  await expect(phone.control('Play')).toBeVisible();
});
