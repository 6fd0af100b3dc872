import type {Clock} from '../core/clock';
import type {Log} from '../core/log';
import type {KeyValueStore} from './disk';
import {
  isRecord,
  type StoredFields,
  type StoredFormat,
  VERSION,
} from './persisted';
import {retryingTask} from './retryingTask';

export interface StorageParts {
  disk: KeyValueStore;
  clock: Clock;
  log: Log;
  /** Differs in each run of the app, and sorts after those of earlier runs. */
  runId: string;
}

type Reading =
  | {status: 'failed' | 'newer'}
  /** `merged` names the interim documents that this one already includes. */
  | {status: 'read'; fields: StoredFields; merged: unknown[]};

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * The document of one slice. It is never overwritten until it has been read.
 * Meanwhile the slice is written to an interim document, and the two are merged
 * as soon as both can be read, in this run or a later one.
 */
export class StoredSlice {
  private status: Reading['status'] = 'failed';
  private unwritten?: StoredFields;
  /** The interim documents whose content the slice now holds. */
  private readonly merged = new Set<string>();
  /** Copies of documents that could not be read whole. They are stored before any other write. */
  private readonly copies = new Map<string, string>();
  private readonly interimPrefix: string;
  private readonly interimKey: string;
  /** Finishes whatever reading and writing is still to do. */
  readonly sync: () => void;

  constructor(
    private readonly key: string,
    private readonly format: StoredFormat,
    private readonly parts: StorageParts,
    /** Must merge the fields into the slice, and have it written, before it returns. */
    private readonly onRecovered: (fields: StoredFields) => void,
  ) {
    this.interimPrefix = `${key}:interim:`;
    this.interimKey = this.interimPrefix + parts.runId;
    this.sync = retryingTask(
      parts.clock,
      () => this.recoverAndWrite(),
      () => this.note(`could not be ${this.unwritten ? 'written' : 'read'}`),
    );
  }

  get isRead(): boolean {
    return this.status === 'read';
  }

  /** Reads all that can be read at launch. It never rejects. */
  async load(): Promise<StoredFields> {
    const main = await this.read(this.key);
    const keys = await this.parts.disk.getAllKeys().catch(() => []);
    const interim = await Promise.all(
      keys
        .filter(key => key.startsWith(this.interimPrefix))
        .sort()
        .map(async key => ({key, ...(await this.read(key))})),
    );
    const readable = [{key: this.key, ...main}, ...interim].filter(
      document => document.status === 'read',
    );
    const included = readable.flatMap(({merged}) => merged);
    readable.forEach(({key}) => key !== this.key && this.merged.add(key));
    this.status = main.status;
    return readable
      .filter(({key}) => !included.includes(key))
      .reduce((older, {fields}) => this.format.merge(older, fields), {});
  }

  write(document: StoredFields): void {
    this.unwritten = {...document};
    this.sync();
  }

  /** Lets the next write replace the document, even if it was never read. */
  replace(): void {
    if (!this.isRead) {
      this.status = 'read';
      this.unwritten = undefined;
      this.merged.add(this.interimKey);
    }
  }

  private async read(key: string): Promise<Reading> {
    const {disk, runId} = this.parts;
    let text: string;
    try {
      text = (await disk.getItem(key).catch(() => disk.getItem(key))) ?? '{}';
    } catch {
      return {status: 'failed'};
    }
    const json = parse(text);
    const {_persist, _merged, ...document} = isRecord(json) ? json : {};
    const version = (isRecord(_persist) && Number(_persist.version)) || 1;
    if (version > VERSION) {
      this.note(`is of the newer version ${version}, and is left as it is`);
      return {status: 'newer'};
    }
    const {fields, whole} = this.format.read(document, version);
    if (!whole || !isRecord(json)) {
      this.note('is damaged, and a copy is set aside');
      this.copies.set(`damaged:${runId}:${key}`, text);
    }
    return {
      status: 'read',
      fields,
      merged: Array.isArray(_merged) ? _merged : [],
    };
  }

  private async recoverAndWrite(): Promise<void> {
    const main = this.status === 'failed' && (await this.read(this.key));
    // The status is checked again, because a sign-in may have replaced the document meanwhile.
    if (main && this.status === 'failed') {
      if (main.status === 'read') {
        this.replace();
        this.onRecovered(main.fields);
        this.note('was read after all');
      }
      this.status = main.status;
    }
    await this.writeLatest();
    if (this.status === 'failed') {
      throw new Error(`${this.key} is still unread`);
    }
  }

  private async writeLatest(): Promise<void> {
    const {disk} = this.parts;
    for (const [key, text] of this.copies) {
      await disk.setItem(key, text);
      this.copies.delete(key);
    }
    const {unwritten} = this;
    if (!unwritten) {
      return;
    }
    const merged = [...this.merged];
    await disk.setItem(
      this.isRead ? this.key : this.interimKey,
      // If the app dies before those are removed, this keeps them from counting twice.
      JSON.stringify(
        merged.length ? {...unwritten, _merged: merged} : unwritten,
      ),
    );
    for (const key of merged) {
      await disk.removeItem(key);
      this.merged.delete(key);
    }
    if (this.unwritten === unwritten) {
      this.unwritten = undefined;
    }
  }

  private note(message: string): void {
    this.parts.log.add('storage', `${this.key} ${message}`);
  }
}
