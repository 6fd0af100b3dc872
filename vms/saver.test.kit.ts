import {Log} from '../core/log';
import type {Downloads, TempFiles} from '../core/media/files';
import {type SavedMedia, statusOf} from '../core/media/savedMedia';
import {makeMp4} from '../testing/mp4';
import {Saver} from './saver';
import {SignedIn} from './session.test.kit';
import {Snapshots} from './snapshots';
import type {HttpReply} from './transport';

/** Tests give times in seconds after this midnight. */
const MIDNIGHT = Date.UTC(2027, 0, 5);
export const timeAt = (seconds: number): number =>
  MIDNIGHT + Math.round(seconds * 1000);

const ONE_FRAME = makeMp4(0.1, '-video_track_timescale 1000 -bf 0');

export function clipOf(seconds: number): Buffer {
  const clip = Buffer.from(ONE_FRAME);
  clip.writeUInt32BE(Math.round(seconds * 1000), clip.indexOf('stts') + 16);
  return clip;
}

/** The seconds of video that come, or a reply, or no answer. */
type Export = number | {status: number; body?: string | Buffer} | 'hang';

/** A saver on a disk in memory, with a server that the test describes. */
export class SaveRig {
  readonly account = new SignedIn();
  readonly temp = new Map<string, Buffer>();
  readonly saved = new Map<string, Buffer>();
  readonly asked: number[][] = [];
  items: SavedMedia[] = [];
  freeBytes = 1e10;
  onRead = (): void => {};
  snapshot = (_at: number): Partial<HttpReply> => ({status: 404});
  saver = this.launch();
  private lastId = 0;

  constructor(
    recordings: number[][] = [],
    public exported = (start: number, end: number): Export => end - start,
  ) {
    const iso = (seconds = 0) => new Date(timeAt(seconds)).toISOString();
    const text = JSON.stringify(
      recordings.map(([start, end]) => ({start: iso(start), end: iso(end)})),
    );
    this.account.session.sendNow = async ({url}) => ({
      url,
      status: 200,
      text,
      header: () => null,
      ...(url.includes('snapshot') && this.snapshot(secondsIn(url, 'at'))),
    });
  }

  /** Each file's time as its name gives it, and its stated seconds. */
  get files(): string[] {
    return this.items
      .filter(({fileName = ''}) => this.saved.has(fileName))
      .map(
        ({fileName = '', footageMs = 0}) =>
          `${fileName.slice('cam-Yard-20270105-'.length, -4)} ${footageMs / 1000}`,
      );
  }

  get status() {
    return this.items[0] && statusOf(this.items[0]);
  }

  item(fields: Partial<SavedMedia>): SavedMedia {
    return {
      id: `m${++this.lastId}`,
      owner: 'u1',
      type: 'image',
      cameraId: 'c1',
      cameraName: 'Yard',
      capturedAt: timeAt(0),
      timeZone: 'UTC',
      status: 'pending',
      bytes: 0,
      progress: 0,
      ...fields,
    };
  }

  saveClip(start: number, end: number) {
    return this.saver.save(
      this.item({
        type: 'video',
        capturedAt: timeAt(start),
        endsAt: timeAt(end),
      }),
    );
  }

  /** Retries the first item, with nothing left but what was stored. */
  retryAfterRelaunch() {
    this.items = JSON.parse(JSON.stringify(this.items));
    this.saver = this.launch();
    this.asked.length = 0;
    return this.saver.save(this.items[0] as SavedMedia);
  }

  private launch(): Saver {
    const {session, clock} = this.account;
    const countBytes = (): void => {};
    return new Saver({
      clock,
      session,
      countBytes,
      log: new Log(clock),
      snapshots: new Snapshots({session, countBytes}),
      tempFiles: this.tempFiles(),
      downloads: this.downloads(),
      newId: () => `m${++this.lastId}`,
      list: {
        all: () => this.items,
        put: items => {
          const all = [...this.items, ...items];
          this.items = [...new Map(all.map(item => [item.id, item])).values()];
        },
        remove: id => (this.items = this.items.filter(item => item.id !== id)),
      },
    });
  }

  private tempFiles(): TempFiles {
    const file = (name: string) => this.temp.get(name) ?? Buffer.alloc(0);
    return {
      download: (url, _headers, name) => {
        const [start, end] = [secondsIn(url, 'start'), secondsIn(url, 'end')];
        this.asked.push([start, end]);
        const sent = this.exported(start, end);
        let cancel = (): void => {};
        const finished = new Promise<{status: number}>((resolve, reject) => {
          cancel = reject;
          if (typeof sent === 'number') {
            this.temp.set(name, clipOf(sent));
            resolve({status: 200});
          } else if (sent !== 'hang') {
            this.temp.set(name, Buffer.from(sent.body ?? ''));
            resolve(sent);
          }
        });
        return {finished, cancel, total: () => undefined};
      },
      write: async (name, bytes) => {
        this.temp.set(name, Buffer.from(bytes));
      },
      size: async name => file(name).length,
      read: async (name, offset, length) => {
        this.onRead();
        return file(name).subarray(offset, offset + length);
      },
      readText: async name => file(name).toString(),
      thumbnail: async () => 'thumbnail',
      remove: async name => {
        this.temp.delete(name);
      },
      removeAll: async () => this.temp.clear(),
    };
  }

  private downloads(): Downloads {
    return {
      askAccess: async () => true,
      freeBytes: async () => this.freeBytes,
      isNameTaken: async name => this.saved.has(name),
      reserve: async name => name,
      fill: async (uri, name) => {
        this.saved.set(uri, this.temp.get(name) as Buffer);
      },
      locate: async uri => uri,
      remove: async uri => {
        this.saved.delete(uri);
      },
      share: async () => {},
    };
  }
}

const secondsIn = (url: string, name: string): number =>
  (Date.parse(new URL(url).searchParams.get(name) ?? '') - MIDNIGHT) / 1000;
