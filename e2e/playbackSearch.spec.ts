import {footageOnScreen} from '../testing/browser/footage';
import {expect, fillPeriod, openPlayback, test} from './fixtures';
import {
  clock,
  MIDDAY_ZONE,
  show,
  timesAsked,
  untilPlaying,
  zoneAtHour,
} from './playbackSteps';

async function openAuckland(phone) {
  await phone.signIn('manager');
  await phone.named('Auckland Branch').tap();
  await phone.tab('Playback');
}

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

test("when one camera's list fails, the other three play and it is named", async ({
  phone,
  control,
}) => {
  await openPlayback(phone);
  control.setFault(
    'recordings',
    {kind: 'status', status: 500},
    {cameraId: 'c3'},
  );
  await phone.chooseCameras('Tills', 'Entrance', 'Yard');
  await show(phone, '00:00', '01:00');
  await untilPlaying(phone, 3);
  const warning = phone.text(
    /^The recordings of Entrance could not be listed.*500/,
  );
  await expect(warning).toBeVisible();
  await expect(phone.text('no recording')).toHaveCount(0);
  control.clearFaults();
  await untilPlaying(phone, 4);
  await expect(warning).toHaveCount(0);
});

test.describe('at midday', () => {
  test.use({timezoneId: MIDDAY_ZONE});

  test("editing last night's times stays within that night", async ({
    phone,
    control,
  }) => {
    await openPlayback(phone);
    await phone.tap('Last night');
    await phone.named('Period').tap();
    await phone.control('Start time').fill('03:10');
    await phone.control('End time').fill('04:00');
    const inZone = time =>
      new Date(time).toLocaleString('sv-SE', {timeZone: MIDDAY_ZONE});
    const [today] = inZone(Date.now()).split(' ');
    await expect(phone.control('Date')).toHaveValue(today);
    await expect(phone.control('Ends next day')).not.toBeChecked();
    await phone.tap('Show recording');
    await expect(clock(phone)).toHaveText(/^03:10:/);
    const asked = timesAsked(
      control,
      {call: 'recordings', cameraId: 'c1'},
      'start',
    );
    expect(inZone(asked.at(-1))).toBe(`${today} 03:10:00`);
  });
});

test.describe('just after midnight', () => {
  test.use({timezoneId: zoneAtHour(0)});

  test('a typed period stays within its day', async ({phone}) => {
    await openPlayback(phone);
    await expect(phone.control('Ends next day')).not.toBeChecked();
    await show(phone, '15:30', '23:30');
    await expect(clock(phone)).toHaveText(/^15:30:/);
  });
});

test('an hour that the clocks skip is explained, and either repeat of one can be chosen', async ({
  phone,
  control,
}) => {
  control.setRecordings('c26', [
    {
      start: Date.parse('2026-04-04T13:00Z'),
      end: Date.parse('2026-04-04T16:00Z'),
    },
  ]);
  await openAuckland(phone);
  await show(phone, '02:35', '02:55', '2026-09-27');
  await expect(
    phone.text('The clocks went forward that day, so there was no 02:35.'),
  ).toBeVisible();

  await fillPeriod(phone, {day: '2026-04-05', start: '02:35', end: '02:55'});
  await expect(phone.control('First 02:35')).toBeChecked();
  await phone.tap('Show recording');
  await expect(
    phone.text('First 02:35, Sun 5 Apr, Auckland time'),
  ).toBeVisible();
  await phone.named('Period').tap();
  await phone.tap('Second 02:35');
  await phone.tap('Show recording');
  await expect(
    phone.text('Second 02:35, Sun 5 Apr, Auckland time'),
  ).toBeVisible();
  expect(timesAsked(control, {call: 'recordings'}, 'start')).toEqual([
    Date.parse('2026-04-04T13:35Z'),
    Date.parse('2026-04-04T14:35Z'),
  ]);

  await phone.tap('Go to time');
  await phone.control('Time').fill('2:40');
  await expect(phone.control('Second 02:40')).toBeChecked();
  await phone.tap('First 02:40');
  await phone.tap('Go');
  await expect(
    phone.text('First 02:40, Sun 5 Apr, Auckland time'),
  ).toBeVisible();
});

test("times are the site's, and the future is refused with an offer", async ({
  phone,
  control,
}) => {
  await openAuckland(phone);
  await expect(phone.text('Times are Auckland time.')).toBeVisible();
  await phone.tap('Last night');
  await expect(clock(phone)).toHaveText(/^22:00:/);
  const [start] = timesAsked(
    control,
    {call: 'recordings', cameraId: 'c26'},
    'start',
  );
  expect(
    new Date(start).toLocaleTimeString('en-GB', {timeZone: 'Pacific/Auckland'}),
  ).toBe('22:00:00');

  await phone.named('Period').tap();
  await phone.tap('Last hour');
  await phone.named('Period').tap();
  const began = await phone.control('Start time').inputValue();
  const day = await phone.control('Date').inputValue();
  // Auckland's clocks never change at these two times, and the one taken is hours ahead.
  const end = began >= '06:00' && began < '18:00' ? '23:59' : '12:00';
  await phone.control('End time').fill(end);
  await phone.control('Date').fill(day);
  await phone.control('Ends next day').setChecked(end < began);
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

test("an offline camera's last recording opens, from 23 hours ago", async ({
  phone,
  control,
}) => {
  const end = Date.now() - 23 * 3_600_000;
  control.setRecordings('c2', [{start: end - 600_000, end}]);
  control.setOnline('c2', false);
  await phone.openGrid();
  await phone.named('Tills').tap();
  await phone.tap('Play last recording');
  await expect(clock(phone)).toBeVisible();
  await untilPlaying(phone);
  const left = end - (await footageOnScreen(phone, control, 'c2'));
  expect(Math.abs(left - 20_000)).toBeLessThan(15_000);
});
