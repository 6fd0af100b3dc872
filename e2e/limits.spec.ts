import {
  expect,
  fillPeriod,
  leaveAndReturn,
  openPlayback,
  test,
} from './fixtures';

test('2,000 sites are listed, and one more is refused', async ({
  phone,
  control,
}) => {
  control.generateSites(2000);
  await phone.signIn('manager');
  await phone.control('Search sites').fill('1999');
  await expect(phone.control(/^Branch 1999,/)).toBeVisible();
  control.generateSites(2001);
  await leaveAndReturn(phone);
  await expect(phone.text(/more than 2,000 sites/)).toBeVisible();
});

/** Has every row report its size after each task, so that some report meets the search's render. */
function measureBetweenTasks() {
  // This is where react-native-web keeps a view's `onLayout`.
  const rows = [...document.querySelectorAll('.layer:not([hidden]) div')]
    .filter(
      row => row.__reactLayoutHandler && row.style.position === 'absolute',
    )
    .map(row => [row, {width: row.offsetWidth, height: row.offsetHeight}]);
  const {port1, port2} = (window.tasks = new MessageChannel());
  port1.onmessage = () => {
    port2.postMessage(null);
    for (const [row, layout] of rows.filter(([one]) => one.isConnected)) {
      row.__reactLayoutHandler({nativeEvent: {layout}});
    }
  };
  port2.postMessage(null);
  return rows.length;
}

test('a search that narrows while rows are being measured throws nothing', async ({
  phone,
  page,
  control,
}) => {
  control.generateSites(2000);
  await phone.signIn('manager');
  await phone
    .control(/^Branch /)
    .nth(18)
    .waitFor();
  expect(await page.evaluate(measureBetweenTasks)).toBeGreaterThan(18);
  // On a slow processor React breaks off any render that it may.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', {rate: 4});
  await phone.control('Search sites').fill('1999');
  await expect(phone.named('Branch 1999')).toBeVisible();
});

test('2,000 cameras are paged, and one more is refused', async ({
  phone,
  control,
}) => {
  control.generateCameras('s1', 2000);
  await phone.openGrid();
  await expect(phone.text('page 1 / 500')).toBeVisible();
  control.generateCameras('s1', 2001);
  await leaveAndReturn(phone);
  await expect(phone.text(/more than 2,000 cameras/)).toBeVisible();
});

test('20,000 segments are drawn in a few views, and one more is refused', async ({
  phone,
  control,
}) => {
  const day = {
    start: Date.parse('2025-01-15T00:00Z'),
    end: Date.parse('2025-01-15T23:00Z'),
  };
  control.generateRecordings('c1', 20_000, day);
  await openPlayback(phone);
  await fillPeriod(phone, {day: '2025-01-15', start: '00:00', end: '23:00'});
  await phone.tap('Show recording');
  await expect(phone.control('Timeline')).toContainText('12:00');
  expect(await phone.control('Timeline').locator('div').count()).toBeLessThan(
    100,
  );

  control.generateRecordings('c1', 20_001, day);
  await phone.named('Period').tap();
  await phone.control('End time').fill('23:30');
  await phone.tap('Show recording');
  await expect(phone.text(/more than 20,000 recordings/)).toBeVisible();
});

test('a reply of over 10 MB is refused', async ({phone, control}) => {
  control.setFault('cameras', {
    kind: 'junk',
    body: `[${' '.repeat(10_000_000)}]`,
  });
  await phone.signIn();
  await expect(phone.text(/over 10 MB/)).toBeVisible();
});
