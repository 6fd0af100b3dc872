import {type Clock, every, SECOND} from '../clock';
import {ProblemError} from '../problem';
import type {Download, DownloadReply} from './files';

/** The recorder may need a while to cut the clip before it sends a byte. */
const START_WITHIN_MS = 60 * SECOND;
const STALLED_AFTER_MS = 20 * SECOND;
const LOOK_EVERY_MS = SECOND / 2;

interface Watch {
  clock: Clock;
  signal: AbortSignal;
  sizeOnDisk(): Promise<number>;
  onGrowth(bytes: number, total: number | undefined): void;
}

/**
 * Follows a download by the growth of its file. Android has no read timeout,
 * and neither phone reports progress without a Content-Length.
 */
export async function watchDownload(
  download: Download,
  {clock, signal, sizeOnDisk, onGrowth}: Watch,
): Promise<DownloadReply> {
  let size = 0;
  let grewAt = clock.now();
  let ended = false;
  let reason = new ProblemError('brokenFile');
  const stop = (why: ProblemError): void => {
    reason = why;
    download.cancel();
  };
  const interrupt = (): void => stop(new ProblemError('interrupted'));
  const measure = async (): Promise<void> => {
    const latest = await sizeOnDisk();
    if (latest > size && !ended) {
      [size, grewAt] = [latest, clock.now()];
      onGrowth(size, download.total());
    }
  };
  const stopLooking = every(clock, LOOK_EVERY_MS, async () => {
    await measure();
    if (clock.now() - grewAt > (size ? STALLED_AFTER_MS : START_WITHIN_MS)) {
      stop(new ProblemError('stalled'));
    }
  });
  signal.addEventListener('abort', interrupt);
  try {
    return await download.finished;
  } catch {
    await measure();
    // Bytes that came just before the break may never have reached the file.
    const answered = size > 0 || download.total() !== undefined;
    throw !answered && reason.problem.kind === 'brokenFile'
      ? new ProblemError('unreachable')
      : reason;
  } finally {
    stopLooking();
    signal.removeEventListener('abort', interrupt);
    await measure();
    ended = true;
  }
}
