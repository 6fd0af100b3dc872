import {isBlankJpeg, isWholeJpeg} from '../core/media/jpeg';
import type {SavedMedia} from '../core/media/savedMedia';
import type {Shot} from '../core/player';
import {isProblem, ProblemError} from '../core/problem';
import type {SaveJob, SaverParts} from './saveJob';

/** The server's full-size snapshot, or the player's picture where there is none. */
async function pictureFor(
  {snapshots}: SaverParts,
  {item, signal, capture}: SaveJob,
): Promise<Shot> {
  const at = item.capturedAt;
  try {
    return {
      jpeg: (await snapshots.fetch({cameraId: item.cameraId, at, signal})).jpeg,
      at,
    };
  } catch (error) {
    if (!isProblem(error, 'notFound', 'forbidden')) {
      throw error;
    }
  }
  const shot = await capture?.().catch(() => null);
  if (!shot || !isWholeJpeg(shot.jpeg) || isBlankJpeg(shot.jpeg)) {
    throw new ProblemError('noPicture');
  }
  return shot;
}

/** Writes a whole still to the job's draft. */
export async function draftStill(
  parts: SaverParts,
  job: SaveJob,
): Promise<Partial<SavedMedia>> {
  const {jpeg, at} = await pictureFor(parts, job);
  await parts.drafts.write(job.draft, jpeg);
  if ((await parts.drafts.size(job.draft)) !== jpeg.length) {
    throw new ProblemError('brokenFile');
  }
  return {bytes: jpeg.length, capturedAt: at};
}
