import type {Box, BoxReader} from './boxReader';
import {sumOf, timeAt, type Track} from './mp4Track';

/** Decoding one read of this size holds up a phone for about 20 ms. */
export const SEARCH_STEP_BYTES = 262_144;

/** A fragment's type and its first child's header, which video never holds by chance. */
const SIGNATURE = [...'moof\0\0\0\x10mfhd'].map(letter => letter.charCodeAt(0));

const TFHD = {dataOffset: 0x1, description: 0x2, duration: 0x8};
const TRUN = {
  beforeSamples: [0x1, 0x4],
  duration: 0x100,
  ofEachSample: [0x100, 0x200, 0x400, 0x800],
};

/** How many of these optional fields a box has. */
const countOf = (box: DataView, ...flags: number[]): number =>
  // eslint-disable-next-line no-bitwise
  flags.filter(flag => box.getUint32(0) & flag).length;

function ticksOfRun(run: DataView, sampleTicks: number): number {
  const samples = run.getUint32(4);
  const first = 8 + 4 * countOf(run, ...TRUN.beforeSamples);
  const step = 4 * countOf(run, ...TRUN.ofEachSample);
  return countOf(run, TRUN.duration)
    ? sumOf(samples, sample => run.getUint32(first + step * sample))
    : samples * sampleTicks;
}

/** How long a track lasts in a fragment, if it is there, and when it starts, if it says. */
export async function readFragment(
  file: BoxReader,
  moof: Box,
  track: Track,
): Promise<{start?: number; ticks: number} | undefined> {
  for (const traf of await file.children(moof, 'traf')) {
    const header = await file.get(traf, 'tfhd');
    if (header.getUint32(4) === track.id) {
      const sampleTicks = countOf(header, TFHD.duration)
        ? header.getUint32(
            8 +
              8 * countOf(header, TFHD.dataOffset) +
              4 * countOf(header, TFHD.description),
          )
        : track.defaultSampleTicks;
      let ticks = 0;
      for (const trun of await file.children(traf, 'trun')) {
        ticks += ticksOfRun(await file.content(trun), sampleTicks);
      }
      const time = await file.find(traf, 'tfdt');
      return {start: time && timeAt(time, 4), ticks};
    }
  }
  return undefined;
}

/** Searches back from the file's end for the last fragment of a track, as far as `limit`. */
export async function lastFragmentOffset(
  file: BoxReader,
  track: Track,
  limit: number,
): Promise<number> {
  for (let end = file.size; end > limit; end -= SEARCH_STEP_BYTES) {
    const start = Math.max(end - SEARCH_STEP_BYTES, limit);
    const bytes = await file.bytes(
      start,
      Math.min(end + SIGNATURE.length, file.size),
    );
    const matchesAt = (at: number): boolean =>
      SIGNATURE.every((byte, index) => bytes[at + index] === byte);
    let at = end - start;
    while ((at = bytes.subarray(0, at).lastIndexOf(SIGNATURE[0] ?? 0)) >= 0) {
      const offset = start + at - 4;
      if (
        matchesAt(at) &&
        (await readFragment(file, await file.boxAt(offset), track))
      ) {
        return offset;
      }
    }
  }
  return limit;
}
