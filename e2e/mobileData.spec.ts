import {setCellular} from '../testing/browser/cellular';
import {expect, streamedCameras, test, until} from './fixtures';

test('with the switch on, a mobile link has stills in the grid and video only in Single camera', async ({
  phone,
  page,
  control,
}) => {
  await phone.openGrid();
  await setCellular(page, true);
  await phone.untilLive(4);
  await phone.tab('Settings');
  await phone.named('Save mobile data').tap();
  await phone.tab('Live');
  const stills = phone.control(/, Still \d\d:\d\d:\d\d$/);
  await expect(stills).toHaveCount(4);
  expect(await streamedCameras(phone, control)).toEqual([]);
  const label = () => stills.first().getAttribute('aria-label');
  const first = await label();
  await until(label).not.toBe(first);
  expect(await phone.videos()).toEqual([]);

  await phone.named('Tills').tap();
  await phone.untilLive(1);
  await phone.tap('Back');
  await expect(stills).toHaveCount(4);
  await setCellular(page, false);
  await phone.untilLive(4);
});
