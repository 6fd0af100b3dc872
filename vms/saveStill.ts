import type {TempFiles} from '../core/media/files';
import {isBlankJpeg, isWholeJpeg} from '../core/media/jpeg';
import type {Shot} from '../core/player';
import {isProblem, ProblemError} from '../core/problem';
import type {SaveFolder} from './saveFolder';
import type {SaveJob} from './saveJob';
import type {Session} from './session';
import type {Snapshots} from './snapshots';

export interface StillDependencies {
  session: Session;
  snapshots: Snapshots;
  tempFiles: TempFiles;
  folder: SaveFolder;
}

export type StillSource =
  /** The snapshot of the item's time, or else the frame that was captured at the tap. */
  | {kind: 'onScreen'; frame?: Promise<Shot | null>}
  /** The server's newest snapshot, dated now. */
  | {kind: 'current'};

async function pictureFrom(
  source: StillSource,
  {session, snapshots}: StillDependencies,
  {item: {cameraId, capturedAt, dateInDoubt}, signal}: SaveJob,
): Promise<Shot> {
  if (source.kind === 'current') {
    const {jpeg} = await snapshots.fetch({cameraId, signal});
    return {jpeg, at: Math.round(session.serverNow())};
  }
  try {
    if (dateInDoubt) {
      throw new ProblemError('noPicture');
    }
    const {jpeg} = await snapshots.fetch({cameraId, at: capturedAt, signal});
    return {jpeg, at: capturedAt};
  } catch (error) {
    const frame = await source.frame;
    if (frame && isWholeJpeg(frame.jpeg) && !isBlankJpeg(frame.jpeg)) {
      return frame;
    }
    throw error;
  }
}

export async function saveStill(
  deps: StillDependencies,
  job: SaveJob,
  source: StillSource = {kind: 'onScreen'},
): Promise<void> {
  const {tempFiles, folder} = deps;
  await folder.expectRoom();
  const {jpeg, at} = await pictureFrom(source, deps, job).catch(error => {
    throw isProblem(error, 'notFound') ? new ProblemError('noPicture') : error;
  });
  await tempFiles.write(job.tempName, jpeg);
  if ((await tempFiles.size(job.tempName)) !== jpeg.length) {
    throw new ProblemError('brokenFile');
  }
  job.update(await folder.add(job, at));
}
