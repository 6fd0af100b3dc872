import {pointIn} from '../testing/browser/fingers';
import {expect, test, until} from './fixtures';
import {
  at,
  clock,
  goToTime,
  onTimeline,
  openPaused,
  timesAsked,
  untilPlaying,
} from './playbackSteps';

async function expectRange(phone, start, end) {
  await expect(phone.named('Start here')).toContainText(start);
  await expect(phone.named('End here')).toContainText(end);
}

/** The page's timers stand still meanwhile, so that a slow machine cannot part the two taps. */
async function doubleTap(phone, target) {
  await target.tap({trial: true});
  const point = await pointIn(target);
  await phone.page.clock.pauseAt(
    (await phone.page.evaluate(() => Date.now())) + 2000,
  );
  await phone.page.touchscreen.tap(point.x, point.y);
  await phone.page.touchscreen.tap(point.x + 2, point.y + 2);
  await phone.page.clock.resume();
}

test('a change of length keeps the incident in the middle, also past the period', async ({
  phone,
  control,
}) => {
  await openPaused(phone, '00:00', '03:12');
  await goToTime(phone, '3:12');
  await phone.tap('Download clip');
  await expectRange(phone, '03:11:00', '03:13:00');
  await phone.tap('1 min');
  await expectRange(phone, '03:11:30', '03:12:30');
  await phone.tap('Save clip');
  await expect(phone.text('Saved to Downloads')).toBeVisible();
  expect(timesAsked(control, {call: 'clip'}, 'start')).toEqual([
    at('03:11:30'),
  ]);
  expect(timesAsked(control, {call: 'clip'}, 'end')).toEqual([at('03:12:30')]);
});

test('Download clip pauses, and a marked range stays for another camera', async ({
  phone,
}) => {
  await openPaused(phone, '00:00', '01:00', 'Tills');
  await phone.tap('Play');
  await untilPlaying(phone, 2);
  await phone.tap('Download clip');
  await untilPlaying(phone, 0);
  await goToTime(phone, '0:20:05');
  await phone.named('Start here').tap();
  await phone.tap('Forward 10 seconds');
  await phone.named('End here').tap();
  await expectRange(phone, '00:20:05', '00:20:15');
  await phone.tap('Save clip');

  await phone.named('Tills').tap();
  await phone.tap('Download clip');
  await expect(phone.text('Clip of Tills')).toBeVisible();
  await expectRange(phone, '00:20:05', '00:20:15');
});

test("dragging a clip's edge shows the picture at that edge", async ({
  phone,
  control,
}) => {
  await openPaused(phone, '00:00', '01:00');
  await goToTime(phone, '0:20');
  await phone.tap('Download clip');
  await expectRange(phone, '00:19:00', '00:21:00');
  await phone.fingers.down(await onTimeline(phone, 0.75));
  await phone.fingers.moveTo(await onTimeline(phone, 0.902));
  const end = '00:21:36';
  await expect(clock(phone)).toHaveText(end);
  await until(() => timesAsked(control, {call: 'snapshot'}, 'at')).toContain(
    at(end),
  );
  await phone.fingers.up();
  await expectRange(phone, '00:19:00', end);
});

test('a clip that is too long or empty says so, and a camera without footage is left out', async ({
  phone,
  control,
}) => {
  control.setRecordings('c1', [{start: at('00:00'), end: at('00:10')}]);
  await openPaused(phone, '00:00', '01:00', 'Tills');
  await phone.tap('Download clip');
  await goToTime(phone, '0:40');
  await phone.named('End here').tap();
  await expect(phone.text('A clip can be 30 minutes at most.')).toBeVisible();
  await expect(phone.control('Save all cameras')).toBeDisabled();
  await phone.tap('1 min');
  await expect(
    phone.text('Main aisle recorded nothing in these minutes.'),
  ).toBeVisible();
  await expect(phone.control('Save clip')).toBeDisabled();
  await phone.tap('Save all cameras');
  await expect(phone.text('Saved to Downloads')).toBeVisible();
  expect(control.requests({call: 'clip'})).toMatchObject([{cameraId: 'c2'}]);
});

test('the second tap of a double tap does nothing, on a clip and in a dialog', async ({
  phone,
  page,
  control,
}) => {
  await page.clock.install();
  await openPaused(phone, '00:10', '00:11');
  await doubleTap(phone, phone.control('Download clip'));
  await doubleTap(phone, phone.control('Save clip'));
  await expect(phone.text('Saved to Downloads')).toBeVisible();
  await expect(phone.control('Save clip')).toHaveCount(0);
  expect(control.requests({call: 'clip'})).toHaveLength(1);

  await doubleTap(phone, phone.named('Cameras'));
  await doubleTap(phone, phone.control('Done'));
  await expect(phone.control('Done')).toHaveCount(0);
  await expect(phone.control('1×')).toBeChecked();
  await phone.tap('Play');
  await untilPlaying(phone);
});
