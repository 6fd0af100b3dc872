import {HOUR} from '../core/clock';
import {SignedIn} from './session.test.kit';
import {Snapshots} from './snapshots';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 1, 0xff, 0xd9);

/** A server that answers a request for the future with each status in turn. */
function serverWith(...futureStatuses) {
  const account = new SignedIn();
  const {session, clock} = account;
  const asked = [];
  session.sendNow = async ({url}) => {
    const at = new URL(url).searchParams.get('at');
    const future = Date.parse(at) > clock.now();
    asked.push(future ? 'future' : at ? 'past' : 'now');
    const status = future ? futureStatuses.shift() : 200;
    return {
      url,
      status: url.includes('offline') ? 404 : status,
      text: '',
      bytes: JPEG,
      header: () => null,
    };
  };
  const snapshots = new Snapshots({session, countBytes() {}});
  const past = (cameraId = 'c1') =>
    snapshots.still({cameraId, at: clock.now() - HOUR}).then(
      () => 'picture',
      error => error.problem.kind,
    );
  return {account, snapshots, asked, past};
}

test('a server that has tomorrow’s picture serves only for live', async () => {
  const {snapshots, asked, past} = serverWith(200);
  expect([...(await Promise.all([past(), past()])), await past()]).toEqual(
    Array(3).fill('liveSnapshotsOnly'),
  );
  await snapshots.still({cameraId: 'c1'});
  expect(asked).toEqual(['past', 'past', 'future', 'now']);
});

test.each([[[404]], [[400]], [[403]], [[500, 500]]])(
  'one that refuses it with %j is not asked for it again',
  async statuses => {
    const {asked, past} = serverWith(...statuses);
    expect([await past(), await past()]).toEqual(['picture', 'picture']);
    expect(asked).toEqual(['past', ...statuses.map(() => 'future'), 'past']);
  },
);

test('neither a passing failure nor a camera with no snapshots earns it trust', async () => {
  const {past} = serverWith(503, 500, 200);
  expect([await past('offline'), await past(), await past()]).toEqual([
    'notFound',
    'serverError',
    'liveSnapshotsOnly',
  ]);
});

test('another server is asked afresh', async () => {
  const {account, past} = serverWith(404, 200);
  expect(await past()).toBe('picture');
  account.signIn('https://other.example');
  expect(await past()).toBe('liveSnapshotsOnly');
});
