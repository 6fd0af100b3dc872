import {SECOND} from '../clock';
import {ProblemError} from '../problem';
import {type Box, BoxReader, type ReadBytes} from './boxReader';
import {
  lastFragmentOffset,
  readFragment,
  SEARCH_STEP_BYTES,
} from './mp4Fragments';
import {listedBytes, readVideoTrack, type VideoTrack} from './mp4Track';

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

/** The video's length in ticks, with that of the fragments from `first` on. */
async function ticksWithFragments(
  file: BoxReader,
  track: VideoTrack,
  first: number,
): Promise<number> {
  let start = track.ticks ? 0 : undefined;
  let end = track.ticks;
  let fragments = 0;
  let awaitsMedia = false;
  for (let offset = first; offset < file.size;) {
    const box = await file.boxAt(offset);
    offset = box.end;
    awaitsMedia = box.type === 'moof' || (awaitsMedia && box.type !== 'mdat');
    const video = box.type === 'moof' && (await readFragment(file, box, track));
    if (!video) {
      continue;
    }
    start ??= video.start ?? 0;
    end = (video.start ?? end) + video.ticks;
    // The last fragment dates the end, so those between are skipped if that takes fewer reads.
    if (++fragments === SAMPLED_FRAGMENTS && video.start !== undefined) {
      const bytesEach = (offset - first) / fragments;
      if ((file.size - offset) / bytesEach > bytesEach / SEARCH_STEP_BYTES) {
        offset = await lastFragmentOffset(file, track, offset);
      }
    }
  }
  expectWhole(!awaitsMedia);
  return end - (start ?? 0);
}

async function lengthOf(file: BoxReader): Promise<number> {
  const boxes = await leadingBoxes(file);
  const moov = boxes.find(({type}) => type === 'moov');
  const last = boxes[boxes.length - 1];
  expectWhole(moov && last);
  const track = await readVideoTrack(file, moov);
  const mediaBytes = boxes
    .filter(({type}) => type === 'mdat')
    .reduce((sum, {start, end}) => sum + end - start, 0);
  expectWhole(mediaBytes || !track.ticks);
  // A box that states no size fits wherever the file was cut.
  expectWhole(!last.unsized || mediaBytes >= (await listedBytes(file, moov)));
  const ticks =
    (await ticksWithFragments(file, track, last.end)) - track.hiddenTicks;
  expectWhole(ticks > 0 && track.ticksPerSecond);
  return Math.round((ticks / track.ticksPerSecond) * SECOND);
}

/**
 * How long an MP4's video plays, in ms. Throws `brokenFile` for one that is
 * cut off or has no video, and for what is no MP4.
 */
export const readMp4Length = (size: number, read: ReadBytes): Promise<number> =>
  lengthOf(new BoxReader(size, read)).catch(error => {
    // A box that is shorter than its fields ends in a read out of range.
    throw error instanceof RangeError ? new ProblemError('brokenFile') : error;
  });
