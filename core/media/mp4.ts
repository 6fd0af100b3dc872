import {SECOND} from '../clock';

type Read = (offset: number, length: number) => Promise<Uint8Array>;

interface Box {
  type: string;
  /** Where its content begins and ends. */
  start: number;
  end: number;
  /** It states no size, and runs to wherever the file ends. */
  open: boolean;
}

/** Recorders cut at key frames, so a clip may be this much shorter than asked. */
const SHORTFALL_MS = 3 * SECOND;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** The boxes in a stretch of the file, or none unless they fill it exactly. */
async function boxesIn(
  {start, end}: Pick<Box, 'start' | 'end'>,
  read: Read,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = start;
  while (offset + 8 <= end) {
    const head = await read(offset, Math.min(16, end - offset));
    const stated = viewOf(head).getUint32(0);
    const long = stated === 1 && head.length === 16;
    const length = long ? uint64(viewOf(head), 8) : stated || end - offset;
    if (length < 8) {
      return [];
    }
    const type = String.fromCharCode(...head.subarray(4, 8));
    boxes.push({
      type,
      start: offset + (long ? 16 : 8),
      end: offset + length,
      open: !stated,
    });
    offset += length;
  }
  return offset === end ? boxes : [];
}

/** The content of the first box down that path, whose first byte is its version. */
async function contentOf(
  parent: Box | undefined,
  path: string[],
  read: Read,
): Promise<DataView | undefined> {
  let box = parent;
  for (const type of path) {
    box = box && (await boxesIn(box, read)).find(child => child.type === type);
  }
  return box && viewOf(await read(box.start, box.end - box.start));
}

/** How long a run of fragments plays, taking the last to be as long as the rest. */
async function lengthOfFragments(
  index: Box,
  fragments: Box[],
  read: Read,
): Promise<number | undefined> {
  const header = await contentOf(index, ['trak', 'mdia', 'mdhd'], read);
  const first = await contentOf(fragments[0], ['traf', 'tfdt'], read);
  const last = await contentOf(
    fragments[fragments.length - 1],
    ['traf', 'tfdt'],
    read,
  );
  if (!header || !first || !last || fragments.length < 2) {
    return undefined;
  }
  const timeOf = (view: DataView): number =>
    view.getUint8(0) ? uint64(view, 4) : view.getUint32(4);
  const seconds =
    (timeOf(last) - timeOf(first)) /
    header.getUint32(header.getUint8(0) ? 20 : 12);
  return (seconds * SECOND * fragments.length) / (fragments.length - 1);
}

/**
 * An MP4 is whole if its boxes fill it exactly, and hold an index and media.
 * Where the server stated no size, give `footageMs`: an export that dies between
 * two fragments leaves a file that only its length gives away.
 */
export async function isWholeMp4(
  size: number,
  read: Read,
  footageMs?: number,
): Promise<boolean> {
  const boxes = await boxesIn({start: 0, end: size}, read);
  const all = (type: string): Box[] =>
    boxes.filter(box => box.type === type && box.end > box.start);
  const [index] = all('moov');
  const fragments = all('moof');
  const last = boxes[boxes.length - 1];
  if (
    boxes[0]?.type !== 'ftyp' ||
    !index ||
    !all('mdat').length ||
    last?.type === 'moof'
  ) {
    return false;
  }
  // A fragment index is written last of all.
  if (footageMs === undefined || last?.type === 'mfra') {
    return true;
  }
  const length = fragments.length
    ? ((await lengthOfFragments(index, fragments, read)) ?? 0)
    : footageMs;
  return !last?.open && length >= footageMs * 0.95 - SHORTFALL_MS;
}
