import type {Log} from '../core/log';
import type {SavedMedia, SaveProgress} from '../core/media/savedMedia';
import {Observable, type Readable} from '../core/observable';
import {
  isProblem,
  type Problem,
  ProblemError,
  toProblem,
} from '../core/problem';
import {type ClipDependencies, saveClip} from './saveClip';
import {type FolderDependencies, SaveFolder} from './saveFolder';
import {SaveJob} from './saveJob';
import {saveStill, type StillDependencies, type StillSource} from './saveStill';

type Dependencies = ClipDependencies &
  StillDependencies &
  FolderDependencies & {log: Log};

/**
 * Owns the saves under way: their progress, their cancelling and the status that
 * each leaves in the list. Progress stays out of the store, which is written to
 * disk whole at each change.
 */
export class Saver {
  private readonly deps: Dependencies;
  private readonly jobs = new Map<string, SaveJob>();
  private readonly changes = new Observable(0);

  constructor(deps: Omit<Dependencies, 'folder'>) {
    this.deps = {...deps, folder: new SaveFolder(deps)};
  }

  /** An item has progress only while it is being saved. */
  progressOf(id: string): Readable<SaveProgress | undefined> {
    return {
      get: () => this.jobs.get(id)?.progress,
      subscribe: this.changes.subscribe,
    };
  }

  /**
   * Saves a new item, or what a listed one lacks. Resolves to the item as it
   * ended, or to nothing if it was stopped or is being saved already.
   */
  async save(
    item: SavedMedia,
    source?: StillSource,
  ): Promise<SavedMedia | undefined> {
    const {list, log, tempFiles} = this.deps;
    if (this.jobs.has(item.id)) {
      return undefined;
    }
    const job = new SaveJob(item, list, this.notify);
    this.jobs.set(item.id, job);
    this.notify();
    try {
      await this.run(job, source);
    } catch (error) {
      const problem = await this.causeOf(error, job);
      log.add('save', `${item.type} ${problem.kind} ${problem.status ?? ''}`);
      this.recordFailure(job, problem);
    } finally {
      // What cannot be removed now is removed at the next launch.
      await tempFiles.remove(job.tempName).catch(() => {});
      this.jobs.delete(item.id);
      this.notify();
    }
    return job.stopReason ? undefined : job.item;
  }

  /** The item goes from the list, but parts that were finished stay. */
  cancel(id: string): void {
    this.jobs.get(id)?.stop('cancelled');
  }

  /** The items stay in the list, to be tried again. */
  interruptAll(): void {
    this.jobs.forEach(job => job.stop('interrupted'));
  }

  private readonly notify = (): void =>
    this.changes.set(this.changes.get() + 1);

  private async run(job: SaveJob, source?: StillSource): Promise<void> {
    const {status, type} = job.item;
    job.update({
      status: status === 'done' ? status : 'downloading',
      problem: undefined,
    });
    if (!(await this.deps.downloads.askAccess())) {
      throw new ProblemError('noFolderAccess');
    }
    await (type === 'image'
      ? saveStill(this.deps, job, source)
      : saveClip(this.deps, job));
  }

  private async causeOf(error: unknown, job: SaveJob): Promise<Problem> {
    if (job.stopReason) {
      return {kind: job.stopReason};
    }
    // A full disk shows up as a short file or as the system's own error.
    const diskError =
      isProblem(error, 'brokenFile', 'unexpected', 'unreachable') &&
      (await this.deps.folder.expectRoom().catch((full: unknown) => full));
    return toProblem(diskError || error);
  }

  private recordFailure(job: SaveJob, problem: Problem): void {
    if (job.item.status === 'done') {
      job.update({problem});
    } else if (job.stopReason === 'cancelled') {
      this.deps.list.remove(job.item.id);
    } else {
      job.update({status: 'failed', problem});
    }
  }
}
