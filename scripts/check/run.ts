import {setMaxListeners} from 'node:events';
import {systemClock as clock, wait} from '../../core/clock';
import type {User} from '../../core/model';
import {HOLD_BACK_MS} from '../../core/ptz/timing';
import {Auth} from '../../vms/auth';
import type {Call} from '../../vms/contract';
import {callOf} from '../../vms/paths';
import {Session} from '../../vms/session';
import {Streams} from '../../vms/streams';
import type {Transport} from '../../vms/transport';
import {
  checkClock,
  checkRefresh,
  checkSignIn,
  checkSignOut,
  checkSso,
} from './account';
import type {Context} from './context';
import {checkLists, checkPresets} from './lists';
import {checkLive} from './live';
import type {CheckOptions} from './options';
import {checkPtz} from './ptz';
import {checkClip, checkPlayback, checkRecordings} from './recordings';
import {type Finding, Report} from './report';
import {checkSnapshots} from './snapshots';

const FIRST_CAMERAS = 3;
/** These stop the camera and end the session, so they go on after the others are cut off. */
const CLOSING_CALLS: (Call | undefined)[] = [
  'ptzMove',
  'ptzStop',
  'refresh',
  'logout',
];

export interface Run extends Pick<Context, 'signal' | 'lastSignal'> {
  options: CheckOptions;
  password: string;
  transport: Transport;
  onFinding(finding: Finding): void;
}

function contextOf(run: Run): Context {
  const {signal, lastSignal} = run;
  // Many waits listen to it at once, which Node would report as a leak.
  setMaxListeners(100, signal);
  const replies: Context['replies'] = new Map();
  const transport: Transport = request => {
    const call = callOf(request.url)?.call;
    const end = CLOSING_CALLS.includes(call) ? lastSignal : signal;
    const reply = run.transport({
      ...request,
      signal: AbortSignal.any([end, request.signal ?? end]),
    });
    if (call && !replies.has(call)) {
      replies.set(call, reply);
    }
    return reply;
  };
  const session = new Session(transport, clock);
  const report = new Report(run.onFinding);
  report.secrets.add(run.password);
  session.credentials.subscribe(() => {
    const tokens = session.credentials.get();
    if (tokens) {
      report.secrets.add(tokens.accessToken).add(tokens.refreshToken);
    }
  });
  const auth = new Auth(transport, clock, session);
  const traits = {keepsTokenOnOrigin: false, obeysCors: false};
  const streams = new Streams({session, traits, countBytes() {}});
  return {clock, session, auth, streams, report, replies, signal, lastSignal};
}

async function checkCameras(
  context: Context,
  user: User,
  ptzCamera?: string,
): Promise<void> {
  const cameras = await checkLists(context);
  const online = cameras.filter(camera => camera.online);
  // The last is likely to be on another recorder than the first few.
  const tried = online.filter(
    (_, index) => index < FIRST_CAMERAS || index === online.length - 1,
  );
  if (!tried.length) {
    return context.report.untried(
      'live',
      'No camera is known to be online, so no call on one was tried.',
    );
  }
  const steering = checkPtz(context, user.canPtz ? cameras : [], ptzCamera);
  // As in the app, other requests wait so that they do not delay the stop.
  await Promise.race([steering, wait(clock, HOLD_BACK_MS)]);
  const footage = checkRecordings(context, user, tried);
  await Promise.all([
    steering,
    checkPresets(context, user, cameras),
    checkLive(context, tried),
    checkSnapshots(context, tried, footage),
    footage.then(found => checkPlayback(context, found)),
    footage.then(found => checkClip(context, user, found)),
  ]);
}

/** Tries a server with the app's own code. Calls that do not depend on each other go together. */
export async function runCheck(run: Run): Promise<void> {
  const context = contextOf(run);
  const user = await checkSignIn(context, run.options, run.password);
  if (user) {
    await checkClock(context);
    await Promise.all([
      checkSso(context),
      checkCameras(context, user, run.options.ptzCamera),
    ]);
    // A refused refresh ends the session, so it comes after all that needs one.
    await checkRefresh(context);
  }
  await checkSignOut(context);
}
