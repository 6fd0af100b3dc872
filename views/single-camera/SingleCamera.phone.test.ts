import {MINUTE, SECOND} from '../../core/clock';
import {leaveApp, pullShade} from '../../testing/native/appState';
import {device, isAndroid} from '../../testing/native/device';
import {players} from '../../testing/native/doubles/player';
import {
  offerOneRendition,
  setUpPhone,
  signIn,
} from '../../testing/native/phone';
import {eventually, seeControl, tap} from '../../testing/native/screen';

const server = setUpPhone();
offerOneRendition(server);

async function watchCamera(label = /^Main aisle, Live$/): Promise<void> {
  await signIn(server.url, 'employee');
  await tap(/^Main aisle, /);
  await seeControl('Open playback');
  await seeControl(label);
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

  if (isAndroid) {
    test("plays 2.5 segments from the playlist's end, though that is dated 8 s before the phone's clock", async () => {
      const endsAt = Date.now() - 8 * SECOND;
      const body = [
        '#EXTM3U',
        '#EXT-X-TARGETDURATION:1',
        `#EXT-X-PROGRAM-DATE-TIME:${new Date(endsAt - SECOND).toISOString()}`,
        '#EXTINF:1,',
        'init.mp4',
      ].join('\n');
      await server.control.setFault('livePlaylist', {kind: 'junk', body});
      await signIn(server.url, 'employee');
      await tap(/^Main aisle, /);
      await eventually(() =>
        expect([...players][0]?.distanceFromEnd(endsAt)).toBeCloseTo(
          2500,
          -3.5,
        ),
      );
    });
  }

  test('stops when the shade is pulled down', async () => {
    await hold('Pan right');
    pullShade();
    await eventually(async () =>
      expect(await server.control.requests({call: 'ptzStop'})).not.toEqual([]),
    );
    await expectMoving(false);
  });
});

test("a picture that is 90 s old is delayed, in each platform's time unit", async () => {
  device.liveLagMs = 1.5 * MINUTE;
  await watchCamera(/^Main aisle, Delayed (89|9\d) s$/);
});

test('no player decodes sound', async () => {
  await watchCamera();
  expect([...players].map(player => player.decodesAudio)).toEqual([false]);
});
