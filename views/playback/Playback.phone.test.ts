import {MINUTE} from '../../core/clock';
import {isAndroid} from '../../testing/native/device';
import {type Player, players} from '../../testing/native/doubles/player';
import {
  offerOneRendition,
  setUpPhone,
  signIn,
} from '../../testing/native/phone';
import {
  eventually,
  openTab,
  seeControl,
  tap,
} from '../../testing/native/screen';
import {endWaitsOf} from '../../testing/native/timers';

const server = setUpPhone();
offerOneRendition(server);

const recordingPlayer = (): Promise<Player> =>
  eventually(() => {
    expect([...players].map(({loader}) => loader?.live)).toEqual([false]);
    return [...players][0]!;
  });

async function openLastHour(): Promise<void> {
  await signIn(server.url, 'employee');
  await openTab('playback');
  await tap('Last hour');
}

describe('a recording', () => {
  test('runs at 8×: by rate on Android, by steps on iOS', async () => {
    await openLastHour();
    const player = await recordingPlayer();
    await eventually(() => expect(player.playing).toBe(true));
    await tap('8×');
    await eventually(() => expect(player.position).toBeGreaterThan(10));

    expect({
      rate: player.props.rate,
      paused: player.props.paused,
      steps: player.seeks > 0,
    }).toEqual(
      isAndroid
        ? {rate: 8, paused: false, steps: false}
        : {rate: 1, paused: true, steps: true},
    );
  });

  test('shows its picture after each paused seek, also to the same moment', async () => {
    // A still would cover the wait.
    await server.control.setFault('snapshot', {kind: 'status', status: 404});
    const start = Math.floor(Date.now() / MINUTE - 30) * MINUTE;
    await server.control.setRecordings('c1', [{start, end: start + MINUTE}]);
    await openLastHour();
    const player = await recordingPlayer();
    await tap('Pause');
    for (const seeks of [1, 2]) {
      await seeControl('Main aisle');
      await tap('Back 10 seconds');
      await eventually(() => expect(player.seeks).toBe(seeks));
    }
    await seeControl('Main aisle');
    expect(players.has(player)).toBe(true);
  });

  test('goes on at the same place with a new token', async () => {
    await openLastHour();
    const player = await recordingPlayer();
    const token = player.loader?.headers.Authorization;
    await tap('Forward 10 seconds');
    endWaitsOf(10 * MINUTE);
    await eventually(() => expect(players.has(player)).toBe(false));

    const {loader, position} = await recordingPlayer();
    expect(loader?.headers.Authorization).not.toBe(token);
    expect(position).toBeGreaterThanOrEqual(10);
  });
});
