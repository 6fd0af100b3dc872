import {fileNameOf} from '../core/media/fileName';
import type {Downloads, TempFiles} from '../core/media/files';
import {MIME_TYPES, type SavedMedia} from '../core/media/savedMedia';
import {ProblemError} from '../core/problem';
import type {MediaList, SaveJob} from './saveJob';

const SPARE_BYTES = 20_000_000;

export interface FolderDependencies {
  downloads: Downloads;
  tempFiles: TempFiles;
  list: MediaList;
}

/** Moves checked files into Downloads, and overwrites none. */
export class SaveFolder {
  /** Files go in one at a time, so that two never pick the same free name. */
  private queue: Promise<unknown> = Promise.resolve();
  private claimedBytes = 0;

  constructor(private readonly deps: FolderDependencies) {}

  /** A file needs twice its size, because it is copied into Downloads. */
  async expectRoom(bytes = 0): Promise<void> {
    const free = await this.deps.downloads.freeBytes();
    if (free !== undefined && free < 2 * bytes + SPARE_BYTES) {
      throw new ProblemError('noSpace');
    }
  }

  /** Runs a download only if it fits beside the others under way. */
  async withRoom(bytes: number, download: () => Promise<void>): Promise<void> {
    try {
      await this.expectRoom((this.claimedBytes += bytes));
      await download();
    } finally {
      this.claimedBytes -= bytes;
    }
  }

  /** Adds the job's temporary file, and gives the fields of a finished item. */
  add(job: SaveJob, capturedAt: number): Promise<Partial<SavedMedia>> {
    const added = this.queue.then(() => this.move(job, capturedAt));
    this.queue = added.catch(() => {});
    return added;
  }

  private async move(
    job: SaveJob,
    capturedAt: number,
  ): Promise<Partial<SavedMedia>> {
    const {downloads, tempFiles} = this.deps;
    const {item, tempName} = job;
    job.throwIfStopped();
    const bytes = await tempFiles.size(tempName);
    const fileName = await this.freeName({...item, capturedAt});
    const fileUri = await downloads.reserve(fileName, MIME_TYPES[item.type]);
    job.update({partialUri: fileUri});
    const thumbnailUri =
      item.type === 'video'
        ? await tempFiles.thumbnail(tempName).catch(() => undefined)
        : undefined;
    try {
      await downloads.fill(fileUri, tempName, MIME_TYPES[item.type]);
    } catch (error) {
      await downloads.remove(fileUri);
      job.update({partialUri: undefined});
      if (thumbnailUri) {
        await downloads.remove(thumbnailUri);
      }
      throw error;
    }
    return {
      status: 'done',
      progress: 1,
      partialUri: undefined,
      capturedAt,
      bytes,
      fileName,
      fileUri,
      thumbnailUri,
    };
  }

  /** An item keeps its name even if its file has gone, or it would show the newer file. */
  private async freeName(item: SavedMedia): Promise<string> {
    const {downloads, list} = this.deps;
    for (let copy = 1; ; copy++) {
      const name = fileNameOf(item, copy);
      if (
        !list.all().some(({fileName}) => fileName === name) &&
        !(await downloads.isNameTaken(name))
      ) {
        return name;
      }
    }
  }
}
