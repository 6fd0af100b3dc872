import {pointIn} from '../testing/browser/fingers';
import {
  expect,
  leaveAndReturn,
  storedUsage,
  streamedCameras,
  test,
  until,
  windUntil,
} from './fixtures';

const tiles = phone => phone.control(/, (Live|Connecting|Offline)$/);
const renditions = (control, since) => [
  ...new Set(
    control
      .requests({call: 'liveSegment', since})
      .map(({rendition}) => rendition),
  ),
];

test('checks 3 and 4: pages follow the layout', async ({phone, control}) => {
  await phone.openGrid();
  await phone.tap('9 tiles');
  await expect(phone.text('page 1 / 3')).toBeVisible();
  await phone.fingers.drag({x: 320, y: 300}, {x: 60, y: 300});
  await expect(phone.text('page 2 / 3')).toBeVisible();
  await phone.tap('Next page');
  await expect(phone.text('page 3 / 3')).toBeVisible();
  await expect(tiles(phone)).toHaveCount(2);
  await expect(phone.control('Roof, Offline')).toBeVisible();
  await phone.untilLive(1);
  expect(await streamedCameras(phone, control)).toEqual(['c20']);

  await phone.tap('16 tiles');
  await expect(phone.text('page 2 / 2')).toBeVisible();
  await phone.tap('9 tiles');
  await expect(phone.text('page 2 / 3')).toBeVisible();
});

test('check 5: a camera opens at its best, and the other streams stop', async ({
  phone,
  page,
  control,
}) => {
  await phone.openGrid();
  await phone.untilLive(4);
  expect(renditions(control, 0)).toEqual(['small']);
  expect((await phone.videos()).every(({frames}) => frames > 0)).toBe(true);

  await phone.named('Tills').tap();
  await expect(phone.control('Back')).toBeVisible();
  await phone.untilLive(1);
  expect(await streamedCameras(phone, control)).toEqual(['c2']);
  await until(() => phone.videos()).toMatchObject([{width: 1280}]);

  await phone.fingers.pinch({x: 195, y: 400}, 160);
  await until(
    async () => (await page.locator('video').boundingBox()).width,
  ).toBeGreaterThan(600);

  // With that one camera stopped too, whatever is still counted would be the others'.
  control.setFrozen('c2', true);
  await expect(phone.text(/^Frozen since/)).toBeVisible();
  await page.waitForTimeout(2100);
  const before = await storedUsage(page);
  await page.waitForTimeout(2500);
  expect((await storedUsage(page)) - before).toBeLessThan(40_000);

  control.setFrozen('c2', false);
  await phone.tap('Back');
  await phone.untilLive(4);
});

test('check 12: the background streams and counts nothing, and the return resumes', async ({
  phone,
  page,
  control,
}) => {
  await page.clock.install();
  await phone.openGrid();
  await phone.untilLive(4);
  await phone.setBackground(true);
  await until(() => phone.videos()).toEqual([]);
  await page.waitForTimeout(300);
  const before = await storedUsage(page);
  expect(before).toBeGreaterThan(0);

  control.clearLogs();
  await page.clock.runFor(30_000);
  await page.waitForTimeout(1500);
  expect(control.requests()).toEqual([]);
  expect(await storedUsage(page)).toBe(before);

  await phone.setBackground(false);
  await phone.untilLive(4);
  expect(await streamedCameras(phone, control)).toEqual([
    'c1',
    'c2',
    'c3',
    'c4',
  ]);
  await phone.tab('Media');
  expect(await streamedCameras(phone, control, 1500)).toEqual([]);
});

test('a frozen picture says so, never passes for live, and recovers alone', async ({
  phone,
  page,
  control,
}) => {
  await phone.openGrid();
  await phone.untilLive(4);
  control.clearLogs();
  control.setFrozen('c2', true);
  await expect(
    phone.control(/^Tills, Frozen since \d\d:\d\d:\d\d$/),
  ).toBeVisible();
  // The playlist still answers 200, with seconds of old video, at each retry.
  await until(
    () => control.requests({call: 'live', cameraId: 'c2'}).length,
  ).toBeGreaterThan(0);
  await page.waitForTimeout(1000);
  await expect(phone.control(/^Tills, Frozen/)).toBeVisible();

  control.setFrozen('c2', false);
  await expect(phone.control('Tills, Live')).toBeVisible();
  expect(
    control.requests({call: 'live'}).filter(({cameraId}) => cameraId !== 'c2'),
  ).toEqual([]);
});

test('a dated still shows until the video moves', async ({phone, control}) => {
  control.setFault('liveSegment', {kind: 'slow', ms: 1500});
  await phone.openGrid();
  await expect(phone.text(/^Still \d\d:\d\d:\d\d$/)).toHaveCount(4);
  control.clearFaults();
  await phone.untilLive(4);
  await expect(phone.text(/^Still/)).toHaveCount(0);
});

test('another page and another tab leave no request for a still behind', async ({
  phone,
  page,
  control,
}) => {
  await phone.openGrid();
  await phone.untilLive(4);
  control.setFault('snapshot', {kind: 'hang'});
  let dropped = 0;
  page.on(
    'requestfailed',
    request => request.url().includes('snapshot') && dropped++,
  );
  await phone.tap('Next page');
  await until(() => control.requests({call: 'snapshot'}).length).toBe(8);
  await phone.tap('Next page');
  await expect.poll(() => dropped, {timeout: 5000}).toBe(4);
  await until(() => control.requests({call: 'snapshot'}).length).toBe(12);
  await phone.tab('Settings');
  await expect.poll(() => dropped, {timeout: 5000}).toBe(8);
});

test.describe('with a token that is due in seconds', () => {
  test.use({serverOptions: {accessTtlSeconds: 68}});

  test('renewal restarts one tile at a time', async ({
    phone,
    page,
    control,
  }) => {
    await phone.openGrid();
    await phone.untilLive(4);
    control.setTokenLifetime(900);
    control.clearLogs();
    const old = await page.locator('video').elementHandles();
    const replaced = () =>
      page.evaluate(
        videos => videos.filter(video => !video.isConnected).length,
        old,
      );
    let fewest = 4;
    await until(async () => {
      fewest = Math.min(fewest, await phone.control(/, Live$/).count());
      return replaced();
    }).toBe(4);
    await phone.untilLive(4);
    expect(fewest).toBeGreaterThanOrEqual(3);
    expect(control.requests({call: 'refresh'})).toHaveLength(1);
    expect(await page.locator('video').count()).toBe(4);
  });
});

test('offline greys the tiles under a banner, and they come back', async ({
  phone,
  context,
}) => {
  await phone.openGrid();
  await phone.untilLive(4);
  await context.setOffline(true);
  await expect(phone.page.getByRole('alert')).toHaveText('Offline');
  await expect(phone.control(/, Offline$/)).toHaveCount(4);
  await context.setOffline(false);
  await phone.untilLive(4);
});

test('hiding a camera takes it out of the pages, with Undo and Show all', async ({
  phone,
  control,
}) => {
  control.generateCameras('s1', 5);
  await phone.openGrid();
  await phone.tap('Next page');
  await expect(phone.text('page 2 / 2')).toBeVisible();
  await phone.fingers.down(await pointIn(tiles(phone)));
  await expect(phone.control('Hide camera')).toBeVisible();
  await phone.fingers.up();
  await phone.tap('Hide camera');
  await expect(phone.text('page 1 / 1')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.text('page 1 / 2')).toBeVisible();

  await phone.tap('Filter cameras');
  for (const toggle of await phone.page.getByRole('switch').all()) {
    await toggle.tap();
  }
  await phone.tap('Close filter');
  await expect(phone.text('All cameras are hidden.')).toBeVisible();
  await phone.tap('Show all');
  await expect(phone.text('page 1 / 2')).toBeVisible();
});

test('a site switch goes to page 1 and asks only for that site', async ({
  phone,
  control,
}) => {
  await phone.openGrid('manager');
  await phone.tap('Next page');
  await phone.tap('High Street Store, switch site');
  await expect(phone.named('North Warehouse')).toBeVisible();
  control.clearLogs();
  await phone.named('North Warehouse').tap();
  await expect(phone.text('page 1 / 2')).toBeVisible();
  await phone.untilLive(4);
  const asked = new Set(
    control.requests().flatMap(({cameraId}) => cameraId ?? []),
  );
  expect([...asked].sort()).toEqual(['c21', 'c22', 'c23', 'c24']);
});

test('cameras that fit on one page share the whole of it', async ({phone}) => {
  await phone.signIn('manager');
  await phone.named('North Warehouse').tap();
  await phone.tap('16 tiles');
  await expect(tiles(phone)).toHaveCount(5);
  await until(
    async () => (await tiles(phone).last().boundingBox()).width,
  ).toBeGreaterThan(240);
});

test('the list is reloaded every 30 s, and a malformed camera is reported', async ({
  phone,
  page,
  control,
}) => {
  await page.clock.install();
  await phone.openGrid();
  control.setOnline('c2', false);
  control.injectEntries('cameras', [{name: 'No id'}]);
  await windUntil(page, phone.control('Tills, Offline'), 5000);
  await expect(
    phone.text(/^1 entry from the server could not be read/),
  ).toBeVisible();
});

test('a server with no extras plays with no error', async ({
  phone,
  control,
}) => {
  control.setFeatures({
    snapshots: false,
    smallRendition: false,
    timeZones: false,
    logout: false,
  });
  await phone.openGrid();
  await phone.tap('1 tile');
  await phone.untilLive(1);
  await leaveAndReturn(phone);
  await phone.untilLive(1);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test.describe('in a desktop window', () => {
  test.use({
    viewport: {width: 1400, height: 900},
    hasTouch: false,
    isMobile: false,
  });

  test('a mouse swipes the phone-sized grid, and opens nothing by it', async ({
    phone,
    page,
  }) => {
    await page.goto(phone.url);
    await phone.control('Username').fill('employee');
    await phone.control('Password').fill('demo');
    await page.keyboard.press('Enter');
    await phone.untilLive(4);
    expect((await page.getByRole('main').boundingBox()).width).toBe(390);
    const {x, y} = await pointIn(phone.named('Tills'), 0.9);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 150, y, {steps: 6});
    await page.mouse.up();
    await expect(phone.text('page 2 / 5')).toBeVisible();
    await phone.named('Car park').click();
    await expect(phone.control('Back')).toBeVisible();
  });
});
