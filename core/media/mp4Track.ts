import {type Box, type BoxReader, uint64} from './boxReader';

/** What `moov` says of the video or the sound. Its times are in ticks. */
export interface Track {
  id: number;
  isVideo: boolean;
  ticksPerSecond: number;
  /** The length of the samples that `moov` itself lists. Fragments add to it. */
  ticks: number;
  /** The lead-in from a keyframe that players decode, but do not show. */
  hiddenTicks: number;
  /** How long after the file's start it begins. */
  delaySeconds: number;
  /** The length of a sample whose fragment states none. */
  defaultSampleTicks: number;
}

/** These are the handler types `vide` and `soun`. */
const VIDEO = 0x76696465;
const SOUND = 0x736f756e;
const TABLES = 'mdia/minf/stbl';

/** Version 1 of a box has times of 64 bits. */
const hasLongTimes = (box: DataView): boolean => box.getUint8(0) === 1;

export const timeAt = (box: DataView, at: number): number =>
  hasLongTimes(box) ? uint64(box, at) : box.getUint32(at);

/** The field of a header that follows its two dates. */
const afterDates = (box: DataView): number =>
  box.getUint32(hasLongTimes(box) ? 20 : 12);

export function sumOf(count: number, term: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += term(index);
  }
  return sum;
}

/** Only where the shown part begins is read, because MediaMTX overstates its length. */
async function readEdits(
  file: BoxReader,
  moov: Box,
  trak: Box,
): Promise<Pick<Track, 'hiddenTicks' | 'delaySeconds'>> {
  const edits = await file.find(trak, 'edts/elst');
  if (!edits?.getUint32(4)) {
    return {hiddenTicks: 0, delaySeconds: 0};
  }
  const startOf = (index: number): number =>
    edits.getInt32((hasLongTimes(edits) ? 20 : 12) * (index + 1));
  // A first edit that starts at -1 delays the track by its length.
  const delayed = startOf(0) < 0 && edits.getUint32(4) > 1;
  // Reordered frames are all shown late, and an edit that undoes this hides none.
  const offsets = await file.find(trak, `${TABLES}/ctts`);
  const reordering = offsets?.getUint32(4) ? offsets.getInt32(12) : 0;
  return {
    hiddenTicks: Math.max(startOf(delayed ? 1 : 0) - reordering, 0),
    delaySeconds: delayed
      ? timeAt(edits, 8) / afterDates(await file.get(moov, 'mvhd'))
      : 0,
  };
}

async function defaultSampleTicksOf(
  file: BoxReader,
  moov: Box,
  trackId: number,
): Promise<number> {
  const [mvex] = await file.children(moov, 'mvex');
  for (const trex of await file.children(mvex, 'trex')) {
    const defaults = await file.content(trex);
    if (defaults.getUint32(4) === trackId) {
      return defaults.getUint32(12);
    }
  }
  return 0;
}

export async function readTracks(file: BoxReader, moov: Box): Promise<Track[]> {
  const tracks: Track[] = [];
  for (const trak of await file.children(moov, 'trak')) {
    const handler = (await file.get(trak, 'mdia/hdlr')).getUint32(8);
    if (handler === VIDEO || handler === SOUND) {
      const id = afterDates(await file.get(trak, 'tkhd'));
      const runs = await file.get(trak, `${TABLES}/stts`);
      tracks.push({
        id,
        isVideo: handler === VIDEO,
        ticksPerSecond: afterDates(await file.get(trak, 'mdia/mdhd')),
        ticks: sumOf(
          runs.getUint32(4),
          run => runs.getUint32(8 + 8 * run) * runs.getUint32(12 + 8 * run),
        ),
        ...(await readEdits(file, moov, trak)),
        defaultSampleTicks: await defaultSampleTicksOf(file, moov, id),
      });
    }
  }
  return tracks;
}

/** The size of all the samples that `moov` lists. */
export async function listedBytes(file: BoxReader, moov: Box): Promise<number> {
  let bytes = 0;
  for (const trak of await file.children(moov, 'trak')) {
    const sizes = await file.get(trak, `${TABLES}/stsz`);
    const count = sizes.getUint32(8);
    bytes +=
      sizes.getUint32(4) * count ||
      sumOf(count, sample => sizes.getUint32(12 + 4 * sample));
  }
  return bytes;
}
