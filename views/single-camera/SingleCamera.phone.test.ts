import {MINUTE, SECOND} from '../../core/clock';
import {leaveApp, pullShade} from '../../testing/native/appState';
import {device, isAndroid} from '../../testing/native/device';
import {CACHE, DOWNLOADS, namesIn} from '../../testing/native/disk';
import {players} from '../../testing/native/doubles/player';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {
  eventually,
  seeControl,
  seeText,
  tap,
} from '../../testing/native/screen';

const server = setUpPhone();

const SAVED = 'Saved to Downloads';
const NO_PICTURE = /could not be captured/;

async function watchCamera(): Promise<void> {
  await signIn(server.url, 'employee');
  await tap(/^Main aisle, /);
  await seeControl('Open playback');
  await seeControl('Main aisle, Live');
}

describe('PTZ', () => {
  beforeAll(() => server.control.setUser('employee', {canPtz: true}));

  const expectMoving = (moving: boolean) =>
    eventually(async () =>
      expect(await server.control.head('c1')).toMatchObject({moving}),
    );

  async function hold(arrow: string): Promise<void> {
    await watchCamera();
    await tap('PTZ');
    const touch = {
      identifier: 0,
      pageX: 9,
      pageY: 9,
      locationX: 9,
      locationY: 9,
    };
    const {props} = await seeControl(arrow);
    props.onResponderGrant({nativeEvent: {changedTouches: [touch]}});
    await expectMoving(true);
  }

  test("retries a lost stop in the background, where Android's timers are frozen", async () => {
    await hold('Pan left');
    await server.control.setFault('ptzStop', {kind: 'drop'}, {times: 3});
    leaveApp();
    expect(device.awake).toBe(true);
    await eventually(async () =>
      expect(await server.control.requests({call: 'ptzStop'})).toContainEqual(
        expect.objectContaining({status: 204}),
      ),
    );
    await expectMoving(false);
  });

  test('stops when the shade is pulled down', async () => {
    await hold('Pan right');
    pullShade();
    await eventually(async () =>
      expect(await server.control.requests({call: 'ptzStop'})).not.toEqual([]),
    );
    await expectMoving(false);
  });
});

describe('a screenshot', () => {
  const withoutSnapshots = () =>
    server.control.setFault('snapshot', {kind: 'status', status: 404});

  test("is of the moment on the picture, in each platform's time unit", async () => {
    device.liveLagMs = 1.5 * MINUTE;
    const earliest = Date.now() - device.liveLagMs;
    await watchCamera();
    await tap('Screenshot');
    const latest = [...players][0]!.pictureAt;
    await seeText(SAVED);

    const {footageAt} = (await server.control.requests({call: 'snapshot'}))
      .filter(({url}) => !url.includes('width'))
      .pop()!;
    expect(footageAt).toBeGreaterThan(earliest - 10 * SECOND);
    expect(footageAt).toBeLessThan(latest + 10 * SECOND);
    expect(namesIn(DOWNLOADS)).toEqual([
      expect.stringMatching(/^cam-Main-aisle-\d{8}-\d{6}\.jpg$/),
    ]);
    expect(namesIn(`${CACHE}/drafts`)).toEqual([]);
    expect(device.asked.join()).not.toContain('STORAGE');
    expect(device.notBackedUp.has(DOWNLOADS)).toBe(!isAndroid);
  });

  test('is never a blank capture; only Android can capture at all', async () => {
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
    test.each([28, 29])('needs access to Downloads on API %i', async api => {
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
    });
  }
});
