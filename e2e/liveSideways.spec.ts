import {pointIn} from '../testing/browser/fingers';
import {expect, test, until} from './fixtures';

const SCREEN = {width: 844, height: 390};
test.use({viewport: SCREEN});

/** The share of the screen that 16:9 video covers. */
const videoShare = page =>
  page.locator('video').evaluateAll(videos =>
    videos
      .map(video => video.getBoundingClientRect())
      .map(
        ({width, height}) => Math.min(width, (height * 16) / 9) ** 2 * (9 / 16),
      )
      .reduce((sum, area) => sum + area / (innerWidth * innerHeight), 0),
  );

test('the bars fade and come back with no stream restarted, and a tile still opens', async ({
  phone,
  page,
}) => {
  await phone.openGrid();
  await phone.setInsets();
  await phone.untilLive(4);
  const players = await page.locator('video').elementHandles();
  const expectFaded = async () => {
    await expect(phone.control('Show controls')).toBeVisible();
    await expect(page.getByRole('tablist')).toHaveCount(0);
    await until(() => videoShare(page)).toBeGreaterThanOrEqual(0.75);
  };
  await expectFaded();
  await expect(phone.control(/^2 cameras offline/)).toHaveCount(1);

  await phone.tap('Show controls');
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(phone.control('Next page')).toBeVisible();
  await expectFaded();
  for (const player of players) {
    expect(await player.evaluate(video => video.isConnected)).toBe(true);
  }

  // The faded top bar lay here.
  await phone.fingers.tap(await pointIn(phone.named('Tills'), 0.5, 0.1));
  await expect(phone.control('Back')).toBeVisible();
  await phone.untilLive(1);
  await expectFaded();
  await phone.fingers.tap({x: 400, y: 200});
  await phone.tap('Back');
  await expect(page.getByRole('tablist')).toBeVisible();

  await expectFaded();
  await page.setViewportSize({width: 390, height: 844});
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(phone.control('Show controls')).toHaveCount(0);
});

test('warnings stay when the bars fade', async ({
  phone,
  page,
  context,
  control,
}) => {
  await page.setViewportSize({width: 390, height: 844});
  await phone.openGrid('manager');
  await phone.named('Main aisle').tap();
  await phone.tap('PTZ');
  control.setFault('ptzStop', {kind: 'status', status: 500});
  await phone.tap('Pan left');
  await phone.tap('Back');
  await page.setViewportSize(SCREEN);
  await context.setOffline(true);
  await expect(phone.control('Show controls')).toBeVisible();
  const alerts = page.getByRole('alert');
  await expect(alerts).toHaveText(['Offline', /may still be moving/]);
  for (const alert of await alerts.all()) {
    await expect(alert).toBeInViewport({ratio: 1});
  }
});
