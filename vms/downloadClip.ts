import type {Clock} from '../core/clock';
import type {DownloadReply, TempFiles} from '../core/media/files';
import {type Mp4, readMp4} from '../core/media/mp4';
import {watchDownload} from '../core/media/watchDownload';
import type {Span} from '../core/model';
import {ProblemError} from '../core/problem';
import {resolveUrl} from '../core/url';
import {expectSuccess, isSuccess} from './replies';
import type {SaveJob} from './saveJob';
import type {Session} from './session';

const MOST_REDIRECTS = 3;
const LONGEST_ERROR_BYTES = 65_536;

export interface DownloadDependencies {
  clock: Clock;
  session: Session;
  tempFiles: TempFiles;
  countBytes(bytes: number): void;
}

/** Follows redirects itself, because iOS would drop the token even on the server's own origin. */
async function download(
  deps: DownloadDependencies,
  job: SaveJob,
  url: string,
  redirects = 0,
): Promise<DownloadReply> {
  const {clock, tempFiles, session, countBytes} = deps;
  await tempFiles.remove(job.tempName);
  job.throwIfStopped();
  let counted = 0;
  const reply = await watchDownload(
    tempFiles.download(url, session.authorize(url), job.tempName),
    {
      clock,
      signal: job.signal,
      sizeOnDisk: () => tempFiles.size(job.tempName),
      onGrowth: (bytes, total) => {
        countBytes(bytes - counted);
        counted = bytes;
        job.reportBytes(bytes, total);
      },
    },
  );
  const redirected =
    reply.status >= 300 && reply.status < 400 && reply.location;
  const next = redirected && resolveUrl(redirected, url);
  return next && redirects < MOST_REDIRECTS
    ? download(deps, job, next, redirects + 1)
    : reply;
}

/** Downloads a range to the job's temporary file, and throws unless it is a whole MP4. */
export async function downloadClip(
  deps: DownloadDependencies,
  job: SaveJob,
  range: Span,
): Promise<Mp4> {
  const {tempFiles, session} = deps;
  const url = session.paths.clip(job.item.cameraId, range);
  const {status, contentLength} = await session.withToken(url, () =>
    download(deps, job, url),
  );
  const size = await tempFiles.size(job.tempName);
  const text =
    isSuccess(status) || size > LONGEST_ERROR_BYTES
      ? ''
      : await tempFiles.readText(job.tempName).catch(() => '');
  expectSuccess({status, text});
  if (size !== (contentLength ?? size)) {
    throw new ProblemError('brokenFile');
  }
  return readMp4(size, (offset, length) => {
    job.throwIfStopped();
    return tempFiles.read(job.tempName, offset, length);
  });
}
