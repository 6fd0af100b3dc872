import {within} from '@testing-library/react-native/pure';
import {MINUTE} from '../../core/clock';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {
  enter,
  eventually,
  front,
  openTab,
  seeControl,
  seeText,
  tap,
} from '../../testing/native/screen';

const server = setUpPhone();

afterEach(() => server.control.setRecordings('c1'));

async function pauseLastHour(): Promise<void> {
  await openTab('playback');
  await tap('Last hour');
  await tap('Pause');
}

test('the timeline labels a gap "no recording"', async () => {
  const minutesAgo = (minutes: number) => Date.now() - minutes * MINUTE;
  await server.control.setRecordings('c1', [
    {start: minutesAgo(70), end: minutesAgo(45)},
    {start: minutesAgo(15), end: minutesAgo(0)},
  ]);
  await signIn(server.url, 'employee');
  await pauseLastHour();
  const timeline = within(await seeControl('Timeline'));
  await eventually(() =>
    expect(timeline.queryAllByText('no recording').length).toBe(1),
  );
});

test('a clip of 30 minutes can be saved, and a longer one cannot', async () => {
  await signIn(server.url, 'employee');
  await pauseLastHour();
  await tap('Download clip');
  await tap('30 min');
  await seeControl('Save clip');

  const endButton = within(await seeControl(/^End here/));
  const endsAt = endButton.getByText(/^[\d:]+$/).props.children;
  await tap('Go to time');
  await enter('Time', endsAt);
  await tap('Go');
  await tap('Forward 10 seconds');
  await tap(/^End here/);
  await seeText('A clip can be 30 minutes at most.');
  expect(
    front().getByLabelText('Save clip').props.accessibilityState,
  ).toMatchObject({disabled: true});
});

test('after a site switch, Playback asks for no camera of the site before', async () => {
  await signIn(server.url, 'manager');
  await tap(/^High Street Store/);
  await seeControl('Filter cameras');
  await pauseLastHour();
  await openTab('live');
  await tap('High Street Store, switch site');
  await tap(/^North Warehouse/);
  await seeControl('Dispatch, Live');

  await server.control.clearLogs();
  await pauseLastHour();
  const asked = await server.control.requests({call: 'recordings'});
  expect(new Set(asked.map(({cameraId}) => cameraId))).toEqual(
    new Set(['c21']),
  );
  expect(await server.control.requests({cameraId: 'c1'})).toEqual([]);
});
