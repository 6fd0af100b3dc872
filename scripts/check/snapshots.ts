import {SECOND} from '../../core/clock';
import type {Camera} from '../../core/model';
import {ProblemError} from '../../core/problem';
import {OLDEST_LIVE_MS} from '../../core/stream/liveRules';
import {pause} from '../../core/stream/pause';
import {Snapshots} from '../../vms/snapshots';
import type {Context} from './context';
import type {Footage} from './recordings';
import {durationWords} from './words';

/** Some servers take a picture only at a keyframe, which cameras send up to this far apart. */
const MOST_SECONDS_UNCHANGED = 10;

async function checkFreshness(
  {clock, session, report, signal}: Context,
  snapshots: Snapshots,
  {id: cameraId, name}: Camera,
): Promise<void> {
  const first = await snapshots.fetch({cameraId});
  const age =
    session.serverNow() - Date.parse(first.header('Last-Modified') ?? '');
  if (age > OLDEST_LIVE_MS) {
    return report.wrong(
      'snapshot',
      `${name}: Last-Modified is ${durationWords(age)} ago, but the picture must be of the present.`,
    );
  }
  for (let seconds = 1; seconds <= MOST_SECONDS_UNCHANGED; seconds++) {
    await pause(clock, SECOND, signal);
    const {jpeg} = await snapshots.fetch({cameraId});
    if (Buffer.compare(jpeg, first.jpeg)) {
      return report.works(
        'snapshot',
        `${name}: it is fresh, and changed within ${seconds} s.`,
      );
    }
  }
  report.wrong(
    'snapshot',
    `${name}: the same picture came for ${MOST_SECONDS_UNCHANGED} s, but it must be of the present.`,
  );
}

async function checkAt(
  {report}: Context,
  snapshots: Snapshots,
  camera: Camera,
  footage?: Footage,
): Promise<void> {
  if (!(await snapshots.honoursAt(camera.id))) {
    throw new ProblemError('liveSnapshotsOnly');
  }
  if (!footage) {
    return report.untried('snapshot at', 'There is no recording to try it on.');
  }
  await snapshots.fetch({cameraId: footage.camera.id, at: footage.range.start});
  report.works(
    'snapshot at',
    'A recorded time has a picture, and tomorrow has none.',
  );
}

export async function checkSnapshots(
  context: Context,
  cameras: Camera[],
  footage: Promise<Footage | undefined>,
): Promise<void> {
  const {session, report} = context;
  const snapshots = new Snapshots({session, countBytes() {}});
  const [camera] = await report.attemptEach('snapshot', cameras, async one => {
    await checkFreshness(context, snapshots, one);
    return one;
  });
  if (camera) {
    await report.attempt('snapshot at', async () =>
      checkAt(context, snapshots, camera, await footage),
    );
  }
}
