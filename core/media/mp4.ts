import {SECOND} from '../clock';
import {ProblemError} from '../problem';
import {type Box, BoxReader, type ReadBytes} from './boxReader';
import {
  lastFragmentOffset,
  readFragment,
  SEARCH_STEP_BYTES,
} from './mp4Fragments';
import {listedBytes, readTracks, type Track} from './mp4Track';

export interface Mp4 {
  /** Its sound counts too, because a recording can begin with sound, seconds before its first keyframe. */
  lengthMs: number;
  hasVideo: boolean;
}

/** So many fragments tell how large the rest are likely to be. */
const SAMPLED_FRAGMENTS = 8;

function expectWhole(condition: unknown): asserts condition {
  if (!condition) {
    throw new ProblemError('brokenFile');
  }
}

/** The boxes before the first fragment, which are all the boxes of a plain MP4. */
async function leadingBoxes(file: BoxReader): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let offset = 0; offset < file.size;) {
    const box = await file.boxAt(offset);
    expectWhole(offset > 0 || box.type === 'ftyp');
    if (box.type === 'moof') {
      break;
    }
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

/** A track's first and last ticks. One with no samples has no start. */
interface Extent {
  track: Track;
  start?: number;
  end: number;
}

/** Where each track begins and ends, with the fragments from `first` on. */
async function extentsOf(
  file: BoxReader,
  tracks: Track[],
  first: number,
): Promise<Extent[]> {
  const extents: Extent[] = tracks.map(track => ({
    track,
    start: track.ticks ? 0 : undefined,
    end: track.ticks,
  }));
  let datedFragments = 0;
  let awaitsMedia = false;
  for (let offset = first; offset < file.size;) {
    const box = await file.boxAt(offset);
    offset = box.end;
    awaitsMedia = box.type === 'moof' || (awaitsMedia && box.type !== 'mdat');
    for (const extent of box.type === 'moof' ? extents : []) {
      const {track} = extent;
      const fragment = await readFragment(file, box, track);
      if (fragment) {
        extent.start ??= fragment.start ?? 0;
        extent.end = (fragment.start ?? extent.end) + fragment.ticks;
      }
      // The last fragment dates the end, so those between are skipped if that takes fewer reads.
      if (
        track.isVideo &&
        fragment?.start !== undefined &&
        ++datedFragments === SAMPLED_FRAGMENTS
      ) {
        const bytesEach = (offset - first) / SAMPLED_FRAGMENTS;
        if ((file.size - offset) / bytesEach > bytesEach / SEARCH_STEP_BYTES) {
          offset = await lastFragmentOffset(file, track, offset);
        }
      }
    }
  }
  expectWhole(!awaitsMedia);
  return extents.filter(({start}) => start !== undefined);
}

const secondsAt = (ticks: number, track: Track): number =>
  track.delaySeconds + ticks / track.ticksPerSecond;

async function describe(file: BoxReader): Promise<Mp4> {
  const boxes = await leadingBoxes(file);
  const moov = boxes.find(({type}) => type === 'moov');
  const last = boxes[boxes.length - 1];
  expectWhole(moov && last);
  const tracks = await readTracks(file, moov);
  const mediaBytes = boxes
    .filter(({type}) => type === 'mdat')
    .reduce((sum, {start, end}) => sum + end - start, 0);
  expectWhole(mediaBytes || tracks.every(({ticks}) => !ticks));
  // A box that states no size fits wherever the file was cut.
  expectWhole(!last.unsized || mediaBytes >= (await listedBytes(file, moov)));
  const extents = await extentsOf(file, tracks, last.end);
  const starts = extents.map(({start = 0, track}) => secondsAt(start, track));
  const ends = extents.map(({end, track}) =>
    secondsAt(end - track.hiddenTicks, track),
  );
  const seconds = Math.max(...ends) - Math.min(...starts);
  expectWhole(seconds > 0 && seconds < Infinity);
  return {
    lengthMs: Math.round(seconds * SECOND),
    hasVideo: extents.some(({track}) => track.isVideo),
  };
}

/** Throws `brokenFile` for an MP4 that is cut off, and for what is no MP4. */
export const readMp4 = (size: number, read: ReadBytes): Promise<Mp4> =>
  describe(new BoxReader(size, read)).catch(error => {
    // A box that is shorter than its fields ends in a read out of range.
    throw error instanceof RangeError ? new ProblemError('brokenFile') : error;
  });

/** The length in ms of an MP4 that must have video. */
export async function readMp4Length(
  size: number,
  read: ReadBytes,
): Promise<number> {
  const {lengthMs, hasVideo} = await readMp4(size, read);
  expectWhole(hasVideo);
  return lengthMs;
}
