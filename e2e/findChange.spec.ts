import {displayGoneAt} from '../stand-in/footage/change';
import {footageOnScreen} from '../testing/browser/footage';
import {expect, test, until} from './fixtures';
import {
  clock,
  goToTime,
  MIDDAY_ZONE,
  openPaused,
  untilPlaying,
} from './playbackSteps';

const stills = phone => phone.control(/^Still at /);
const untilStills = phone =>
  expect(stills(phone).locator('img')).toHaveCount(12);

/** Gives the number of touches since it was last asked. */
async function countTaps(page) {
  const taps = await page.evaluateHandle(() => {
    const touches = [];
    addEventListener('touchstart', touch => touches.push(touch), true);
    return touches;
  });
  return () => taps.evaluate(touches => touches.splice(0).length);
}

/** Whether each picture of Main aisle has the pink display at its bottom right. */
function showDisplay(pictures) {
  return Promise.all(
    pictures.map(async picture => {
      await picture.decode?.();
      const canvas = new OffscreenCanvas(64, 36).getContext('2d');
      canvas.drawImage(picture, 0, 0, 64, 36);
      const {data} = canvas.getImageData(38, 22, 14, 14);
      const pink = data.filter(
        (red, i) =>
          i % 4 === 0 &&
          red > 130 &&
          data[i + 1] < 70 &&
          data[i + 2] > data[i + 1] + 35,
      );
      return pink.length > 20;
    }),
  );
}

test.describe('from the Live tab', () => {
  test.use({timezoneId: MIDDAY_ZONE});

  test("last night's change is playing within 7 taps", async ({
    phone,
    page,
    control,
  }) => {
    await phone.openGrid('manager');
    const taps = await countTaps(page);
    await phone.tab('Playback');
    await phone.tap('Last night');
    await phone.tap('Find a change');
    for (let step = 0; step < 3; step++) {
      await untilStills(phone);
      const seen = await stills(phone).locator('img').evaluateAll(showDisplay);
      expect([seen[0], seen[11]]).toEqual([true, false]);
      await stills(phone).nth(seen.indexOf(false)).tap();
    }
    await untilPlaying(phone);
    expect(await taps()).toBe(6);
    const goneAt = displayGoneAt(Date.now(), MIDDAY_ZONE);
    expect(
      Math.abs(goneAt - (await footageOnScreen(phone, control))),
    ).toBeLessThan(30_000);
    await phone.tap('4×');
    await until(() => page.locator('video').evaluateAll(showDisplay)).toEqual([
      false,
    ]);
  });

  test('a given second is on screen within 4 taps, and shared from three cameras within 8 more', async ({
    phone,
    page,
    control,
  }) => {
    await page.addInitScript(() => {
      navigator.canShare = () => true;
      navigator.share = async ({files}) =>
        (window.shared = files.map(({name}) => name).sort());
    });
    await phone.openGrid('manager');
    const taps = await countTaps(page);
    await phone.tab('Playback');
    await phone.tap('Last night');
    await goToTime(phone, '1:12:40');
    await expect(clock(phone)).toHaveText(/^01:12:4/);
    await untilPlaying(phone);
    const footage = new Date(await footageOnScreen(phone, control));
    expect(
      footage.toLocaleTimeString('en-GB', {timeZone: MIDDAY_ZONE}),
    ).toMatch(/^01:12:4/);
    expect(await taps()).toBe(4);

    await phone.chooseCameras('Tills', 'Entrance');
    await phone.tap('Download clip');
    await phone.tap('Save all cameras');
    await phone.tap('Share');
    await until(() => page.evaluate(() => window.shared?.join())).toMatch(
      /^cam-Entrance-(\d{8}-011[12]\d\d)\.mp4,cam-Main-aisle-\1\.mp4,cam-Tills-\1\.mp4$/,
    );
    expect(await taps()).toBe(7);
  });
});

test('a still can be enlarged, Back undoes a step, and every step can play', async ({
  phone,
}) => {
  await openPaused(phone, '00:00', '02:00');
  await phone.tap('Find a change');
  await untilStills(phone);
  const firstStep = await stills(phone).allTextContents();
  await phone
    .control(/^Enlarge/)
    .nth(3)
    .tap();
  await phone.tap('Later still');
  await until(() =>
    phone.page.locator('img:visible').evaluate(img => img.naturalWidth),
  ).toBe(1280);
  await phone.tap('First that looks different');
  await expect(stills(phone).first()).toHaveText(firstStep[3]);
  await expect(stills(phone).last()).toHaveText(firstStep[4]);
  await phone.tap('Back');
  await expect(stills(phone)).toHaveText(firstStep);

  await stills(phone).nth(2).tap();
  await phone.tap(/^Play from 00:10:5/);
  await untilPlaying(phone);
  await expect(clock(phone)).toHaveText(/^00:1[01]:/);
});

test('leaving cancels the requests for stills', async ({
  phone,
  page,
  control,
}) => {
  await openPaused(phone, '00:00', '02:00');
  await expect(phone.control('Screenshot')).toBeEnabled();
  const open = new Set();
  page.on(
    'request',
    request => request.url().includes('snapshot') && open.add(request),
  );
  page.on('requestfailed', request => open.delete(request));
  control.setFault('snapshot', {kind: 'hang'});
  await phone.tap('Find a change');
  await until(() => open.size).toBeGreaterThanOrEqual(12);
  await phone.tab('Settings');
  await until(() => open.size).toBe(0);

  await phone.tab('Playback');
  await until(() => open.size).toBe(12);
  const asked = [...open];
  await phone.tap('Back');
  await until(() => asked.filter(request => open.has(request))).toEqual([]);
});

test('a server without snapshots says so, and a failing one offers Retry', async ({
  phone,
  control,
}) => {
  control.setFeatures({snapshots: false});
  await openPaused(phone, '00:00', '02:00');
  await phone.tap('Find a change');
  await expect(phone.text(/^The server has no stills of these/)).toBeVisible();
  await phone.tap('Back');

  control.setFeatures({snapshots: true});
  control.setFault('snapshot', {kind: 'status', status: 503});
  await phone.tap('Find a change');
  await expect(phone.text('No still')).toHaveCount(12);
  control.clearFaults();
  await phone.tap('Retry');
  await untilStills(phone);
});
