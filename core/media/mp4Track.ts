import {ProblemError} from '../problem';
import type {Box, BoxReader} from './boxReader';

/** What `moov` says of the video. Its times are in ticks. */
export interface VideoTrack {
  id: number;
  ticksPerSecond: number;
  /** The length of the samples that `moov` itself lists. Fragments add to it. */
  ticks: number;
  /** The lead-in from a keyframe that players decode, but do not show. */
  hiddenTicks: number;
  /** The length of a sample whose fragment states none. */
  defaultSampleTicks: number;
}

const TABLES = 'mdia/minf/stbl';

/** Version 1 of a box has times of 64 bits. */
export const hasLongTimes = (box: DataView): boolean => box.getUint8(0) === 1;

/** The field of `tkhd` or `mdhd` that follows its two dates. */
const afterDates = (box: DataView): number =>
  box.getUint32(hasLongTimes(box) ? 20 : 12);

export function sumOf(count: number, term: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += term(index);
  }
  return sum;
}

/** Only where an edit begins is read, because MediaMTX overstates its length. */
async function hiddenTicksOf(file: BoxReader, trak: Box): Promise<number> {
  const edits = await file.find(trak, 'edts/elst');
  if (!edits?.getUint32(4)) {
    return 0;
  }
  const startOf = (index: number): number =>
    edits.getInt32((hasLongTimes(edits) ? 20 : 12) * (index + 1));
  // A first edit that starts at -1 only delays the track.
  const start = startOf(startOf(0) < 0 && edits.getUint32(4) > 1 ? 1 : 0);
  // Reordered frames are all shown late, and an edit that undoes this hides none.
  const delays = await file.find(trak, `${TABLES}/ctts`);
  return Math.max(start - (delays?.getUint32(4) ? delays.getInt32(12) : 0), 0);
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

export async function readVideoTrack(
  file: BoxReader,
  moov: Box,
): Promise<VideoTrack> {
  const vide = 0x76696465;
  for (const trak of await file.children(moov, 'trak')) {
    if ((await file.get(trak, 'mdia/hdlr')).getUint32(8) === vide) {
      const id = afterDates(await file.get(trak, 'tkhd'));
      const ticksPerSecond = afterDates(await file.get(trak, 'mdia/mdhd'));
      const runs = await file.get(trak, `${TABLES}/stts`);
      return {
        id,
        ticksPerSecond,
        ticks: sumOf(
          runs.getUint32(4),
          run => runs.getUint32(8 + 8 * run) * runs.getUint32(12 + 8 * run),
        ),
        hiddenTicks: await hiddenTicksOf(file, trak),
        defaultSampleTicks: await defaultSampleTicksOf(file, moov, id),
      };
    }
  }
  throw new ProblemError('brokenFile');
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
