import {makeMp4} from '../testing/mp4';
import {expect, stored, test, until} from './fixtures';
import {ffprobe, saveClip, showPeriod} from './saving';

const CLIP = '**/clip.mp4*';
const serveClip = (page, body) =>
  page.route(CLIP, route => route.fulfill({body}));

/** Gives a function that tells the file names of each share sheet so far. */
async function watchShares(page) {
  await page.addInitScript(() => {
    window.shares = [];
    navigator.canShare = () => true;
    navigator.share = async ({files}) =>
      window.shares.push(files.map(({name}) => name));
  });
  return () => page.evaluate(() => window.shares);
}

test('a clip across a gap comes in parts, which the notice and the viewer share at once', async ({
  phone,
  page,
}) => {
  const files = [];
  page.on('download', file => files.push(file));
  const shares = await watchShares(page);
  await showPeriod(phone, '02:59', '03:06');
  await saveClip(phone);
  await expect(phone.text('2 files')).toBeVisible();
  await phone.tap('Share');
  const names = ['025900', '030500'].map(
    time => `cam-Main-aisle-20250115-${time}.mp4`,
  );
  await until(shares).toEqual([names]);

  await phone.tab('Media');
  await expect(phone.text(/^Clip of 1:00, /)).toHaveCount(2);
  expect(files.map(file => file.suggestedFilename())).toEqual(names);
  for (const file of files) {
    expect(Number(ffprobe(await file.path()).format.duration)).toBeCloseTo(
      60,
      0,
    );
  }

  await phone.tap(/03:05:00, Clip/);
  await phone.tap('Share all 2');
  await until(shares).toEqual([names, names]);
  await phone.tap('Share');
  await until(shares).toEqual([names, names, names.slice(1)]);
});

test('a short file says Incomplete, and Retry fetches the rest after a relaunch', async ({
  phone,
  page,
  control,
}) => {
  const start = Date.parse('2025-01-15T00:00Z');
  control.setRecordings('c1', [{start, end: start + 3_600_000}]);
  await serveClip(page, makeMp4(3));
  await showPeriod(phone, '00:10', '00:12');
  await saveClip(phone);
  await expect(phone.text('Incomplete: 0:03 of 2:00')).toBeVisible();

  await page.unroute(CLIP);
  await page.reload();
  await phone.tab('Media');
  await expect(
    phone.control(/Clip of 0:03, .*Incomplete: 0:03 of 2:00$/),
  ).toBeVisible();
  await phone.tap('Retry');
  await expect(phone.text(/^Clip of 2:00, /)).toBeVisible();
  await expect(phone.text(/Incomplete/)).toHaveCount(0);
});

test('a save that fails after its screen was left says so there, with Retry', async ({
  phone,
  page,
  control,
}) => {
  const held = [];
  await page.route(CLIP, route => held.push(route), {times: 1});
  control.setClipFault('cut', {times: 1});
  await showPeriod(phone);
  await saveClip(phone);
  await phone.tab('Live');
  await until(() => held).toHaveLength(1);
  await held[0].continue();
  await expect(phone.text('Clip not saved: Main aisle')).toBeVisible();
  await expect(phone.text('The file arrived incomplete.')).toBeVisible();
  await phone.tap('Retry');
  await expect(phone.text('Saved to Downloads')).toBeVisible();
});

test('Cancel download removes a stalled clip', async ({
  phone,
  page,
  control,
}) => {
  control.setClipFault('stall');
  await showPeriod(phone);
  await saveClip(phone);
  await phone.tab('Media');
  await expect(phone.text(/^Downloading, \d+%$/)).toBeVisible();
  await phone.tap('Cancel download');
  await expect(phone.text(/^Nothing saved yet/)).toBeVisible();
  await until(() => stored(page, 'media')).toMatchObject({items: []});
});

test('the thumbnail of upright footage keeps its shape', async ({
  phone,
  page,
}) => {
  await serveClip(
    page,
    makeMp4(60, '-vf fps=0.2,scale=720:1280,setsar=1 -preset ultrafast'),
  );
  await showPeriod(phone);
  await saveClip(phone);
  await phone.tab('Media');
  await until(() =>
    phone
      .named('Main aisle')
      .locator('img')
      .evaluate(image => image.naturalWidth / image.naturalHeight),
  ).toBeCloseTo(720 / 1280, 2);
});
