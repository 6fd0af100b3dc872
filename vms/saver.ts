import {SECOND} from '../core/clock';
import {fileNameOf} from '../core/media/fileName';
import {
  EXTENSIONS,
  MIME_TYPES,
  type SavedMedia,
} from '../core/media/savedMedia';
import {isProblem, ProblemError} from '../core/problem';
import {draftClip} from './clipDraft';
import type {SaveJob, SaverParts} from './saveJob';
import {draftStill} from './stillDraft';

/** A clip's size is unknown until it starts, so it is reckoned at 2 Mbit/s. */
const CLIP_BYTES_PER_SECOND = 250_000;
const SPARE_BYTES = 20_000_000;

/** Saves evidence. Nothing reaches Downloads until it is known to be whole. */
export class Saver {
  /** One at a time, so that two files never pick the same free name. */
  private publishing: Promise<unknown> = Promise.resolve();

  constructor(private readonly parts: SaverParts) {}

  /** Resolves to what a finished item holds, or throws and leaves no file. */
  async save(order: Omit<SaveJob, 'draft'>): Promise<Partial<SavedMedia>> {
    const {drafts, downloads} = this.parts;
    const {item} = order;
    const job = {...order, draft: `${item.id}.${EXTENSIONS[item.type]}`};
    let made: Partial<SavedMedia> = {};
    if (!(await downloads.askAccess())) {
      throw new ProblemError('noFolderAccess');
    }
    await this.expectRoom(
      ((item.footageMs ?? 0) / SECOND) * CLIP_BYTES_PER_SECOND,
    );
    job.report({status: 'downloading'});
    try {
      made = await (item.type === 'image' ? draftStill : draftClip)(
        this.parts,
        job,
      );
      const published = this.publishing.then(() =>
        this.publish({...job, item: {...item, ...made}}),
      );
      this.publishing = published.catch(() => {});
      return {...made, ...(await published)};
    } catch (error) {
      if (made.thumbnailUri) {
        await downloads.remove(made.thumbnailUri).catch(() => {});
      }
      // A full disk shows up as a short file or as the system's own error.
      if (isProblem(error, 'brokenFile', 'unexpected', 'unreachable')) {
        await this.expectRoom(0);
      }
      throw error;
    } finally {
      await drafts.drop(job.draft);
    }
  }

  /** Twice the size, because a draft is copied into Downloads. */
  private async expectRoom(bytes: number): Promise<void> {
    const free = await this.parts.downloads.freeBytes();
    if (free !== undefined && free < 2 * bytes + SPARE_BYTES) {
      throw new ProblemError('noSpace');
    }
  }

  private async publish({
    item,
    draft,
    isNameHeld,
    report,
  }: SaveJob): Promise<Partial<SavedMedia>> {
    const {downloads} = this.parts;
    const isTaken = async (name: string): Promise<boolean> =>
      isNameHeld(name) || downloads.isNameTaken(name);
    let copy = 1;
    while (await isTaken(fileNameOf(item, copy))) {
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
