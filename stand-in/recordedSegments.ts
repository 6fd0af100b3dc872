import {stringify, types} from 'hls-parser';
import type {Span} from '../core/model';
import {FPS} from './footage/library';

/** Frames that follow each other, from the keyframe at a whole second of the clock. */
interface Run {
  second: number;
  frames: number;
  /** How many frames come before them in their playlist. */
  position: number;
}

const SEGMENT_FRAMES = 2 * FPS;

/** The frames that sorted files hold of a range. What lies between files is left out. */
export function runsOf(files: Span[], range: Span): Run[] {
  const runs: Run[] = [];
  for (const file of files) {
    const second = Math.floor(Math.max(file.start, range.start) / 1000);
    const endFrame = Math.floor((Math.min(file.end, range.end) * FPS) / 1000);
    const last = runs.at(-1);
    if (last && (second - last.second) * FPS <= last.frames) {
      last.frames = Math.max(last.frames, endFrame - last.second * FPS);
    } else if (endFrame > second * FPS) {
      const position = last ? last.position + last.frames : 0;
      runs.push({second, frames: endFrame - second * FPS, position});
    }
  }
  return runs;
}

const segmentOf = (run: Run, skipped: number): Run => ({
  second: run.second + skipped / FPS,
  frames: Math.min(SEGMENT_FRAMES, run.frames - skipped),
  position: run.position + skipped,
});

/** A segment is named by its position. */
export function segmentAt(runs: Run[], position: number): Run | undefined {
  const run = runs.findLast(each => each.position <= position);
  const segment = run && segmentOf(run, position - run.position);
  return segment && segment.frames > 0 && Number.isInteger(segment.second)
    ? segment
    : undefined;
}

/** Only the first segment of each run has a date. */
export function playlistOf(runs: Run[]): string {
  const map = new types.MediaInitializationSection({uri: 'init.mp4'});
  const segments = runs.flatMap(run =>
    Array.from({length: Math.ceil(run.frames / SEGMENT_FRAMES)}, (_, i) => {
      const {second, frames, position} = segmentOf(run, i * SEGMENT_FRAMES);
      return new types.Segment({
        uri: `${position}.m4s`,
        duration: Number((frames / FPS).toFixed(5)),
        map,
        programDateTime: i ? undefined : new Date(second * 1000),
      });
    }),
  );
  return stringify(
    new types.MediaPlaylist({
      version: 6,
      targetDuration: SEGMENT_FRAMES / FPS,
      playlistType: 'VOD',
      endlist: true,
      segments,
    }),
  );
}

/** Cuts a fragment short in place, by lowering its count of samples. */
export function firstFrames(fragment: Buffer, frames: number): Buffer {
  fragment.writeUInt32BE(frames, fragment.indexOf('trun') + 8);
  return fragment;
}
