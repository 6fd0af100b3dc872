import {type Clock, SECOND} from '../core/clock';
import {fileNameOf} from '../core/media/fileName';
import type {DownloadReply, Downloads, Drafts} from '../core/media/files';
import {MIME_TYPES, type SavedMedia} from '../core/media/savedMedia';
import {watchDownload} from '../core/media/watchDownload';
import {isBlankJpeg, isWholeJpeg} from '../core/media/jpeg';
import {isWholeMp4} from '../core/media/mp4';
import type {Shot} from '../core/player';
import {isProblem, ProblemError} from '../core/problem';
import {resolveUrl} from '../core/url';
import {isSuccess, statusProblem} from './replies';
import type {Session} from './session';
import type {Stills} from './stills';

/** A clip's size is unknown until it starts, so it is reckoned at 2 Mbit/s. */
const CLIP_BYTES_PER_SECOND = 250_000;
const SPARE_BYTES = 20_000_000;
const MOST_REDIRECTS = 3;

/** The player's own picture and its time, for a server with no snapshots. */
export type Capture = () => Promise<Shot | null>;

export interface SaveJob {
  item: SavedMedia;
  signal: AbortSignal;
  capture?: Capture;
  report(fields: Partial<SavedMedia>): void;
}

interface SaverParts {
  clock: Clock;
  drafts: Drafts;
  downloads: Downloads;
  session: Session;
  stills: Stills;
  countBytes(bytes: number): void;
}

/** Saves evidence. Nothing reaches Downloads until it is known to be whole. */
export class Saver {
  /** One at a time, so that two files never pick the same free name. */
  private publishing: Promise<unknown> = Promise.resolve();

  constructor(private readonly parts: SaverParts) {}

  /** Resolves to what a finished item holds, or throws and leaves no file. */
  async save(job: SaveJob): Promise<Partial<SavedMedia>> {
    const {drafts, downloads} = this.parts;
    const {item} = job;
    const draft = `${item.id}.${item.type === 'image' ? 'jpg' : 'mp4'}`;
    if (!(await downloads.askAccess())) {
      throw new ProblemError('noFolderAccess');
    }
    await this.expectRoom(
      ((item.footageMs ?? 0) / SECOND) * CLIP_BYTES_PER_SECOND,
    );
    job.report({status: 'downloading'});
    try {
      const made = await (item.type === 'image'
        ? this.draftStill(job, draft)
        : this.draftClip(job, draft));
      const published = this.publishing.then(() =>
        this.publish({...job, item: {...item, ...made}}, draft),
      );
      this.publishing = published.catch(() => {});
      return {...made, ...(await published)};
    } catch (error) {
      // A full disk shows up as a short file or as the system's own error.
      if (isProblem(error, 'brokenFile', 'unexpected', 'unreachable')) {
        await this.expectRoom(0);
      }
      throw error;
    } finally {
      await drafts.drop(draft);
    }
  }

  /** Twice the size, because a draft is copied into Downloads. */
  private async expectRoom(bytes: number): Promise<void> {
    const free = await this.parts.downloads.freeBytes();
    if (free !== undefined && free < 2 * bytes + SPARE_BYTES) {
      throw new ProblemError('noSpace');
    }
  }

  private async draftStill(
    job: SaveJob,
    draft: string,
  ): Promise<Partial<SavedMedia>> {
    const {drafts} = this.parts;
    const {jpeg, at} = await this.picture(job);
    await drafts.write(draft, jpeg);
    if ((await drafts.size(draft)) !== jpeg.length) {
      throw new ProblemError('brokenFile');
    }
    return {bytes: jpeg.length, capturedAt: at};
  }

  private async picture({item, signal, capture}: SaveJob): Promise<Shot> {
    const at = item.capturedAt;
    try {
      return {
        jpeg: await this.parts.stills.jpeg(
          item.cameraId,
          at,
          undefined,
          signal,
        ),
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

  private async draftClip(
    job: SaveJob,
    draft: string,
  ): Promise<Partial<SavedMedia>> {
    const {drafts, session} = this.parts;
    const {cameraId, capturedAt, endsAt = capturedAt, footageMs = 0} = job.item;
    const url = session.paths.clip(cameraId, {start: capturedAt, end: endsAt});
    const reply = await session.withToken(url, () =>
      this.download(url, job, draft),
    );
    if (!isSuccess(reply.status)) {
      throw statusProblem(reply.status);
    }
    const bytes = await drafts.size(draft);
    const whole =
      bytes === (reply.contentLength ?? bytes) &&
      (await isWholeMp4(
        bytes,
        (at, length) => drafts.read(draft, at, length),
        reply.contentLength ? undefined : footageMs,
      ));
    if (!whole) {
      throw new ProblemError('brokenFile');
    }
    const thumbnailUri = await drafts.thumbnail(draft).catch(() => undefined);
    return {bytes, thumbnailUri};
  }

  private async download(
    url: string,
    job: SaveJob,
    draft: string,
    redirects = 0,
  ): Promise<DownloadReply> {
    const {clock, drafts, session, countBytes} = this.parts;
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
      ? this.download(next, job, draft, redirects + 1)
      : reply;
  }

  private async publish(
    {item, report}: SaveJob,
    draft: string,
  ): Promise<Partial<SavedMedia>> {
    const {downloads} = this.parts;
    let copy = 1;
    while (await downloads.isNameTaken(fileNameOf(item, copy))) {
      copy++;
    }
    const fileName = fileNameOf(item, copy);
    const fileUri = await downloads.reserve(fileName, MIME_TYPES[item.type]);
    report({partialUri: fileUri});
    try {
      await downloads.fill(fileUri, draft, MIME_TYPES[item.type]);
    } catch (error) {
      await downloads.remove(fileUri);
      throw error;
    }
    return {fileName, fileUri};
  }
}
