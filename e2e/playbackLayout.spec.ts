import {pointIn} from '../testing/browser/fingers';
import {expect, test, until} from './fixtures';
import {openPaused} from './playbackSteps';

test('upright, the picture takes all that the controls leave, and a zoom fills it', async ({
  phone,
  page,
}) => {
  await phone.setInsets();
  await openPaused(phone, '00:00', '01:00');
  await expect(phone.control('Show recording')).toHaveCount(0);
  const picture = phone.named('Main aisle');
  const area = await picture.boundingBox();
  expect(area.height).toBeGreaterThan(0.45 * 844);
  await until(async () => (await phone.videos())[0]?.width).toBeGreaterThan(0);
  await phone.fingers.pinch(await pointIn(picture), 300);
  await until(
    async () => (await page.locator('video').boundingBox()).height,
  ).toBeGreaterThan(area.height);
});

for (const [width, height] of [
  [360, 640],
  [844, 390],
  [1024, 768],
]) {
  test.describe(`${width}×${height}`, () => {
    test.use({viewport: {width, height}});

    test('with four cameras, no control needs scrolling', async ({phone}) => {
      const expectInView = async (...labels) => {
        for (const label of labels) {
          await expect(phone.named(label)).toBeInViewport({ratio: 0.99});
        }
      };
      await phone.setInsets();
      await phone.keepBars();
      await openPaused(phone, '00:00', '01:00', 'Tills', 'Entrance', 'Yard');
      await expectInView(
        'Screenshot',
        'Download clip',
        'Timeline',
        'Fast forward',
      );
      await phone.tap('Download clip');
      await expectInView('Save all cameras', 'Save clip', 'Timeline', '30 min');
    });
  });
}

test('sideways, the controls and the tabs fade while playing, and leave the screen to the picture', async ({
  phone,
  page,
}) => {
  await openPaused(phone, '00:00', '01:00');
  await page.setViewportSize({width: 844, height: 390});
  await phone.tap('Play');
  await expect(phone.control('Timeline')).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await until(() => phone.named('Main aisle').boundingBox()).toMatchObject({
    width: 844,
    height: 390,
  });
  await phone.named('Main aisle').tap();
  await expect(phone.control('Pause')).toBeVisible();
});
