import {expect, leaveAndReturn, test, until} from './fixtures';

const HOUR = 3_600_000;
const clockTime = at =>
  new Date(at).toLocaleTimeString('en-GB', {timeZone: 'Europe/London'});
const searches = (control, cameraId) =>
  control.requests({call: 'recordings', cameraId}).length;

test('the header counts offline cameras and leads to each in turn, and the picker marks their site', async ({
  phone,
  control,
}) => {
  control.setOnline('c6', false);
  await phone.signIn('manager');
  await expect(phone.named('High Street Store')).toContainText('3 offline');
  await expect(phone.named('North Warehouse')).not.toContainText('offline');
  await phone.named('High Street Store').tap();
  for (const page of [2, 5, 5, 2]) {
    await phone.tap(/^3 cameras offline/);
    await expect(phone.text(`page ${page} / 5`)).toBeVisible();
  }

  await phone.tap('Filter cameras');
  await phone.page.getByRole('switch', {name: /^Car park/}).tap();
  await phone.tap('Close filter');
  await phone.tap('Previous page');
  await phone.tap(/^3 cameras offline/);
  await expect(phone.text('Car park is offline, and hidden')).toBeVisible();
  await phone.tap('Show');
  await expect(
    phone.page.getByRole('button', {name: 'Car park, Offline'}),
  ).toBeVisible();
});

test('an offline camera says since when it has no footage, asks once an outage, and plays its last', async ({
  phone,
  control,
}) => {
  const endAt = end => control.setRecordings('c2', [{start: end - HOUR, end}]);
  const since = end =>
    phone.text(new RegExp(`^No footage since .*${clockTime(end)}$`));
  const first = Math.floor(Date.now() / HOUR - 3) * HOUR;
  endAt(first);
  control.setOnline('c2', false);
  control.setRecordings('c3', []);
  control.setOnline('c3', false);
  await phone.openGrid();
  await expect(since(first)).toBeVisible();
  await expect(phone.named('Entrance')).toContainText(
    'No footage in the last 24 h',
  );

  await phone.tap('Next page');
  await phone.untilLive(4);
  await leaveAndReturn(phone);
  await phone.tap('Previous page');
  await phone.untilLive(2);
  expect(searches(control, 'c2')).toBe(1);

  control.setOnline('c2', true);
  await leaveAndReturn(phone);
  await expect(phone.control('Tills, Live')).toBeVisible();
  const second = first + HOUR;
  endAt(second);
  control.setOnline('c2', false);
  await leaveAndReturn(phone);
  await expect(since(second)).toBeVisible();
  await phone.named('Tills').tap();
  await expect(phone.control('Play last recording')).toBeVisible();
  expect(searches(control, 'c2')).toBe(2);

  await phone.tap('Play last recording');
  const lastMinute = clockTime(second - 1000).slice(0, 6);
  await expect(
    phone.text(new RegExp(`${lastMinute}[345]\\d`)).first(),
  ).toBeVisible();
  await until(async () => (await phone.videos())[0]?.frames).toBeGreaterThan(0);
});

test('a user without the right is offered no playback, and nothing is searched', async ({
  phone,
  control,
}) => {
  await phone.openGrid('viewer');
  await phone.tap(/^2 cameras offline/);
  await phone.named('Roof').tap();
  await expect(phone.control('Play last recording')).toHaveCount(0);
  await phone.tap('Next camera');
  await phone.untilLive(1);
  await expect(phone.control('Open playback')).toHaveCount(0);
  expect(searches(control)).toBe(0);
});

test('the filter says that the list is loading or has failed, and closes when the site is withdrawn', async ({
  phone,
  page,
  control,
}) => {
  const drawer = page.locator('.drawer');
  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  await page.route('**/sites/s1/cameras', async route => {
    await answered;
    await route.fulfill({status: 500});
  });
  await phone.signIn('manager');
  await phone.named('High Street Store').tap();
  await phone.tap('Filter cameras');
  await expect(drawer).toContainText('Loading…');
  answer();
  await expect(drawer.getByLabel('Retry')).toBeVisible();
  await expect(drawer).not.toContainText('shown');
  await page.unrouteAll({behavior: 'wait'});
  await expect(phone.text('20 of 20 shown')).toBeVisible();

  control.setUser('manager', {siteIds: ['s2', 's3']});
  await leaveAndReturn(phone);
  await expect(phone.control('Search sites')).toBeVisible();
  await expect(phone.control('Close filter')).toHaveCount(0);
});

test.describe('on a small phone with insets', () => {
  test.use({viewport: {width: 360, height: 640}});

  test('nothing covers the time on a frozen tile, and the tabs are above the home bar', async ({
    phone,
    page,
    control,
  }) => {
    await phone.openGrid('manager');
    await phone.setInsets();
    await phone.tap('16 tiles');
    await expect(phone.control('Loading dock, Live')).toBeVisible();
    control.setFrozen('c7', true);
    const [frozen, name, chip] = await Promise.all(
      [/^Frozen since/, 'Loading dock', 'Reconnecting'].map(text =>
        phone.named('Loading dock').getByText(text).boundingBox(),
      ),
    );
    expect(frozen.y).toBeGreaterThanOrEqual(name.y + name.height);
    expect(frozen.y + frozen.height).toBeLessThanOrEqual(chip.y);

    const tab = await page.getByRole('tab', {name: 'Live'}).boundingBox();
    expect(tab.y + tab.height).toBeLessThanOrEqual(640 - 34);
  });
});
