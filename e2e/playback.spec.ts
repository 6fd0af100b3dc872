import {pointIn} from '../testing/browser/fingers';
import {
  expect,
  fillPeriod,
  openPlayback,
  streamedCameras,
  test,
  until,
} from './fixtures';

// A winter night, when London's clocks are UTC.
const NIGHT = {day: '2025-01-14', start: '22:00', end: '06:00'};
const at = time => Date.parse(`2025-01-15T${time}Z`);
const clock = phone => phone.page.getByRole('timer');
const playing = (phone, count = 1) =>
  until(
    async () =>
      (await phone.videos()).filter(({paused, frames}) => !paused && frames > 3)
        .length,
  ).toBe(count);

async function show(phone, start, end) {
  await fillPeriod(phone, {day: '2025-01-15', start, end});
  await phone.tap('Show recording');
}

const seekTo = async (phone, share) =>
  phone.fingers.tap(await pointIn(phone.control('Timeline'), share));

/** The footage on screen: where the server's playlist began, plus the player's position. */
async function footageOnScreen(phone, control, cameraId = 'c1', player = 0) {
  const {url} = control.requests({call: 'playback', cameraId}).at(-1);
  const start = Date.parse(new URL(url, phone.url).searchParams.get('start'));
  return start + (await phone.videos())[player].time * 1000;
}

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
  await playing(phone);
  await expect(clock(phone)).toHaveText(/^22:00:/);
  await expect(phone.control('Ends next day')).toBeChecked();

  // Across midnight, to 01:00.
  await phone.tap('Pause');
  await seekTo(phone, 3 / 8);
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
  await playing(phone);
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
  await playing(phone);
  await phone.tap('Pause');
  await seekTo(phone, 0.5);
  await expect(phone.control('Main aisle, no recording')).toBeVisible();
  await expect(phone.control('Screenshot')).toBeDisabled();
  await phone.tap('Play');
  await expect(
    phone.text(/^Skipped 02:1\d:\d\d to 02:30:00: no recording$/),
  ).toBeVisible();
  await playing(phone);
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
  await playing(phone, 4);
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
  await playing(phone);
});

test('only a successful search says that there is no recording', async ({
  phone,
  control,
}) => {
  await openPlayback(phone);
  control.setFault('recordings', {kind: 'status', status: 500});
  await show(phone, '02:05', '02:20');
  await expect(phone.text('The server reported an error (500).')).toBeVisible();
  await expect(phone.text('No recording in this period.')).toHaveCount(0);
  control.clearFaults();
  await expect(phone.text('No recording in this period.')).toBeVisible();
});

test('the timeline zooms by buttons and pinch, and scrubs', async ({phone}) => {
  await openPlayback(phone);
  await show(phone, '00:00', '01:00');
  await phone.tap('Pause');
  const timeline = phone.control('Timeline');
  await phone.fingers.drag(
    await pointIn(timeline, 0.1),
    await pointIn(timeline, 0.52),
  );
  await expect(clock(phone)).toHaveText(/^00:31:/);
  await phone.fingers.pinch(await pointIn(timeline), 200);
  await expect(phone.control('Zoom timeline out')).toBeEnabled();
  await expect(clock(phone)).toHaveText(/^00:31:/);
  while (await phone.control('Zoom timeline in').isEnabled()) {
    await phone.tap('Zoom timeline in');
  }
  await expect(timeline).toContainText(/00:31:\d[05]/);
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
  await playing(phone);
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

test("times are the site's, and the future is refused with an offer", async ({
  phone,
  control,
}) => {
  await phone.signIn('manager');
  await phone.named('Auckland Branch').tap();
  await phone.tab('Playback');
  await expect(phone.text('Times are Auckland time.')).toBeVisible();
  await phone.tap('Last night');
  await expect(clock(phone)).toHaveText(/^22:00:/);
  const start = new URL(
    control.requests({call: 'recordings'})[0].url,
    phone.url,
  ).searchParams.get('start');
  expect(
    new Date(start).toLocaleTimeString('en-GB', {timeZone: 'Pacific/Auckland'}),
  ).toBe('22:00:00');

  await phone.tap('Last hour');
  const began = await phone.control('Start time').inputValue();
  await phone.control('End time').fill(began);
  if (!(await phone.control('Ends next day').isChecked())) {
    await phone.tap('Ends next day');
  }
  await phone.tap('Show recording');
  await phone.tap('Show until now');
  await expect(clock(phone)).toHaveText(new RegExp(`^${began}`));
});

test('without the right, the tab explains and asks nothing', async ({
  phone,
  control,
}) => {
  await openPlayback(phone, 'viewer');
  await expect(
    phone.text(/^Your account cannot view recordings/),
  ).toBeVisible();
  expect(control.requests({call: 'recordings'})).toEqual([]);
});
