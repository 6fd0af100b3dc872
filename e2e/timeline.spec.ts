import {pointIn} from '../testing/browser/fingers';
import {expect, openPlayback, test, until} from './fixtures';
import {
  at,
  clock,
  goToTime,
  onTimeline,
  openPaused,
  show,
  untilPlaying,
} from './playbackSteps';

test('the timeline zooms by buttons and pinch, and scrubs', async ({phone}) => {
  await openPaused(phone, '00:00', '01:00');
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

test('a halting drag shows stills, and loads no video until the finger lifts', async ({
  phone,
  control,
}) => {
  await openPlayback(phone);
  await phone.chooseCameras('Tills', 'Entrance', 'Yard');
  await show(phone, '00:00', '01:00');
  await untilPlaying(phone, 4);
  const from = (time, call) =>
    control.requests({call}).filter(({footageAt}) => footageAt > at(time));
  await phone.fingers.down(await onTimeline(phone, 0.2));
  for (const minute of [20, 30, 40, 50]) {
    await phone.fingers.moveTo(await onTimeline(phone, minute / 60));
    await until(
      () => from(`00:${minute - 1}`, 'snapshot').length,
    ).toBeGreaterThanOrEqual(4);
  }
  await expect(phone.named('Yard').locator('img')).toHaveCount(1);
  expect(from('00:10', 'playbackSegment')).toEqual([]);
  await phone.fingers.up();
  await untilPlaying(phone, 4);
  await expect(clock(phone)).toHaveText(/^00:(49|50)/);
});

test('a tap just beside a recording too narrow to hit goes to its start', async ({
  phone,
  control,
}) => {
  control.setRecordings(
    'c1',
    ['00', '02', '04'].map(hour => ({
      start: at(`${hour}:00:00`),
      end: at(`${hour}:00:20`),
    })),
  );
  await openPaused(phone, '00:00', '08:00');
  const {x, y} = await onTimeline(phone, 2 / 8);
  await phone.fingers.tap({x: x + 3, y});
  await expect(clock(phone)).toHaveText('02:00:00');
});

test('a step back over a gap goes by footage', async ({phone, control}) => {
  control.setRecordings('c1', [
    {start: at('01:00'), end: at('02:00')},
    {start: at('02:30'), end: at('03:00')},
  ]);
  await openPaused(phone, '02:15', '03:00');
  await goToTime(phone, '2:30:03');
  await phone.tap('Back 10 seconds');
  await expect(clock(phone)).toHaveText('01:59:53');
});

test('play, steps, drags and typed times go past the ends of the period', async ({
  phone,
}) => {
  await openPaused(phone, '00:10', '00:11');
  await goToTime(phone, '001004');
  await phone.tap('Back 10 seconds');
  await expect(clock(phone)).toHaveText('00:09:54');

  await goToTime(phone, '0.10.58');
  await phone.tap('Play');
  await expect(clock(phone)).toHaveText(/^00:11:0[2-9]/);

  await phone.fingers.down(await onTimeline(phone, 0.9));
  await phone.fingers.moveTo(await onTimeline(phone, 1.04));
  await expect(clock(phone)).toHaveText(/^00:1[2-9]:/);
  await phone.fingers.up();

  await goToTime(phone, '7:30 pm');
  await expect(phone.text('Tue 14 Jan')).toBeVisible();
  await expect(clock(phone)).toHaveText(/^19:30:0[1-9]/);
});

test("a new camera keeps the pause and the zoom, and the playhead covers no lane's name", async ({
  phone,
}) => {
  await openPaused(phone, '00:00', '08:00');
  await phone.tap('Zoom timeline in');
  await phone.chooseCameras('Tills', 'Entrance');
  await until(() => phone.videos()).toMatchObject(
    Array(3).fill({paused: true, width: 426}),
  );
  await expect(phone.control('Play')).toBeVisible();
  await expect(phone.control('Timeline')).toContainText('00:30');

  const playhead = await onTimeline(phone, 0);
  for (const name of ['Main aisle', 'Tills', 'Entrance']) {
    const {x, width} = await phone.text(name).last().boundingBox();
    expect(x + width).toBeLessThan(playhead.x - 6);
  }
});
