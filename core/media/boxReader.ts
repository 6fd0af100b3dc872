import {ProblemError} from '../problem';

export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

export interface Box {
  type: string;
  /** Where its content begins and ends. */
  start: number;
  end: number;
  /** It states no size, and so runs to wherever the file ends. */
  unsized: boolean;
}

/** A read costs a phone four native calls, so each takes in the boxes that follow. */
const READ_AHEAD_BYTES = 16_384;
const LONG_HEADER_BYTES = 16;

export const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** Reads the boxes of an MP4, and throws at one that does not fit in its parent. */
export class BoxReader {
  private cache: {offset: number; bytes: Uint8Array} = {
    offset: 0,
    bytes: new Uint8Array(),
  };

  constructor(
    readonly size: number,
    private readonly read: ReadBytes,
  ) {}

  async bytes(start: number, end: number): Promise<Uint8Array> {
    const {offset, bytes} = this.cache;
    if (start >= offset && end <= offset + bytes.length) {
      return bytes.subarray(start - offset, end - offset);
    }
    const upTo = Math.min(Math.max(end, start + READ_AHEAD_BYTES), this.size);
    this.cache = {offset: start, bytes: await this.read(start, upTo - start)};
    return this.cache.bytes.subarray(0, end - start);
  }

  async content({start, end}: Pick<Box, 'start' | 'end'>): Promise<DataView> {
    const {buffer, byteOffset, byteLength} = await this.bytes(start, end);
    return new DataView(buffer, byteOffset, byteLength);
  }

  async boxAt(offset: number, limit = this.size): Promise<Box> {
    const header = await this.content({
      start: offset,
      end: Math.min(offset + LONG_HEADER_BYTES, limit),
    });
    const stated = header.getUint32(0);
    const long = stated === 1;
    const start = offset + (long ? LONG_HEADER_BYTES : 8);
    const end = offset + (long ? uint64(header, 8) : stated || limit - offset);
    if (end < start || end > limit) {
      throw new ProblemError('brokenFile');
    }
    const type = String.fromCharCode(
      ...[4, 5, 6, 7].map(at => header.getUint8(at)),
    );
    return {type, start, end, unsized: !stated};
  }

  async children(parent: Box | undefined, type: string): Promise<Box[]> {
    const found: Box[] = [];
    for (let at = parent?.start ?? 0; parent && at + 8 <= parent.end;) {
      const box = await this.boxAt(at, parent.end);
      if (box.type === type) {
        found.push(box);
      }
      at = box.end;
    }
    return found;
  }

  /** The content of the first box down a path such as `mdia/mdhd`. */
  async find(parent: Box, path: string): Promise<DataView | undefined> {
    let box: Box | undefined = parent;
    for (const type of path.split('/')) {
      [box] = await this.children(box, type);
    }
    return box && this.content(box);
  }

  /** The same, for a box that every MP4 has. */
  async get(parent: Box, path: string): Promise<DataView> {
    const content = await this.find(parent, path);
    if (!content) {
      throw new ProblemError('brokenFile');
    }
    return content;
  }
}
