import {SECOND} from '../../core/clock';
import {device, isAndroid} from '../../testing/native/device';
import {DOWNLOADS, namesIn, TEMP} from '../../testing/native/disk';
import {players} from '../../testing/native/doubles/player';
import {
  offerOneRendition,
  setUpPhone,
  signIn,
} from '../../testing/native/phone';
import {seeControl, seeText, tap} from '../../testing/native/screen';

const server = setUpPhone();
offerOneRendition(server);

const SAVED = 'Saved to Downloads';
const NO_PICTURE = /could not be captured/;

async function watchCamera(): Promise<void> {
  await signIn(server.url, 'employee');
  await tap(/^Main aisle, /);
  await seeControl('Open playback');
  await seeControl('Main aisle, Live');
}

const withoutSnapshots = () =>
  server.control.setFault('snapshot', {kind: 'status', status: 404});

test("a screenshot is of the moment on the picture, in each platform's time unit", async () => {
  device.liveLagMs = 12 * SECOND;
  const earliest = Date.now() - device.liveLagMs;
  await watchCamera();
  await tap('Screenshot');
  const latest = [...players][0]!.pictureAt;
  await seeText(SAVED);

  const {footageAt} = (await server.control.requests({call: 'snapshot'}))
    .filter(({url}) => !url.includes('width'))
    .pop()!;
  expect(footageAt).toBeGreaterThan(earliest - 4 * SECOND);
  expect(footageAt).toBeLessThan(latest + 4 * SECOND);
  expect(namesIn(DOWNLOADS)).toEqual([
    expect.stringMatching(/^cam-Main-aisle-\d{8}-\d{6}\.jpg$/),
  ]);
  expect(namesIn(TEMP)).toEqual([]);
  expect(device.asked.join()).not.toContain('STORAGE');
  expect(device.notBackedUp.has(DOWNLOADS)).toBe(!isAndroid);
});

test('a screenshot is never a blank capture; only Android can capture at all', async () => {
  device.copiesPixels = false;
  await withoutSnapshots();
  await watchCamera();
  await tap('Screenshot');
  await seeText(NO_PICTURE);
  expect(namesIn(DOWNLOADS)).toEqual([]);

  device.copiesPixels = true;
  await tap('Screenshot');
  await seeText(isAndroid ? SAVED : NO_PICTURE);
  expect(namesIn(DOWNLOADS)).toHaveLength(isAndroid ? 1 : 0);
});

if (isAndroid) {
  test.each([28, 29])(
    'a screenshot needs access to Downloads on API %i',
    async api => {
      device.androidApi = api;
      device.allows.storage = false;
      await watchCamera();
      await tap('Screenshot');
      await seeText('Saving needs access to Downloads');
      expect(namesIn(DOWNLOADS)).toEqual([]);

      device.allows.storage = true;
      await tap('Screenshot');
      await seeText(SAVED);
      expect(namesIn(DOWNLOADS)).toHaveLength(1);
    },
  );
}

test('with no picture of the moment, a live camera offers its current one', async () => {
  device.copiesPixels = false;
  await watchCamera();
  await server.control.setFault('snapshot', {kind: 'status', status: 501});
  await tap('Screenshot');
  await seeText('Screenshot not saved: Main aisle');

  await server.control.clearFaults();
  await tap('Save current picture');
  await seeText(SAVED);
  const asked = await server.control.requests({call: 'snapshot'});
  expect(asked.some(({url}) => url.endsWith('/snapshot.jpg'))).toBe(true);
  expect(namesIn(DOWNLOADS)).toHaveLength(1);
});
