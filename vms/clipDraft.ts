import type {DownloadReply} from '../core/media/files';
import {readMp4Length} from '../core/media/mp4';
import type {SavedMedia} from '../core/media/savedMedia';
import {watchDownload} from '../core/media/watchDownload';
import {ProblemError} from '../core/problem';
import {resolveUrl} from '../core/url';
import {isSuccess, statusProblem} from './replies';
import type {SaveJob, SaverParts} from './saveJob';

const MOST_REDIRECTS = 3;

async function download(
  parts: SaverParts,
  url: string,
  job: SaveJob,
  redirects = 0,
): Promise<DownloadReply> {
  const {clock, drafts, session, countBytes} = parts;
  const {draft} = job;
  await drafts.drop(draft);
  if (job.signal.aborted) {
    throw new ProblemError('interrupted');
  }
  let counted = 0;
  const reply = await watchDownload(
    drafts.download(url, session.authorize(url), draft),
    {
      clock,
      signal: job.signal,
      sizeOnDisk: () => drafts.size(draft),
      onGrowth: (bytes, total) => {
        countBytes(bytes - counted);
        counted = bytes;
        job.report({bytes, progress: total ? bytes / total : null});
      },
    },
  );
  const redirected =
    reply.status >= 300 && reply.status < 400 && reply.location;
  const next = redirected && resolveUrl(redirected, url);
  return next && redirects < MOST_REDIRECTS
    ? download(parts, next, job, redirects + 1)
    : reply;
}

/** Downloads a clip to the job's draft, and throws unless it is whole. */
export async function draftClip(
  parts: SaverParts,
  job: SaveJob,
): Promise<Partial<SavedMedia>> {
  const {drafts, session} = parts;
  const {draft} = job;
  const {cameraId, capturedAt, endsAt = capturedAt} = job.item;
  const url = session.paths.clip(cameraId, {start: capturedAt, end: endsAt});
  const reply = await session.withToken(url, () => download(parts, url, job));
  if (!isSuccess(reply.status)) {
    throw statusProblem(reply.status);
  }
  const bytes = await drafts.size(draft);
  if (bytes !== (reply.contentLength ?? bytes)) {
    throw new ProblemError('brokenFile');
  }
  const footageMs = await readMp4Length(bytes, (at, length) =>
    drafts.read(draft, at, length),
  );
  const thumbnailUri = await drafts.thumbnail(draft).catch(() => undefined);
  return {bytes, footageMs, thumbnailUri};
}
