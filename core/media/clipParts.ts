import {SECOND} from '../clock';
import type {Span} from '../model';

/** A listed recording within a clip's range. Its footage up to `savedTo` is in Downloads. */
export interface ClipRecording extends Span {
  savedTo: number;
}

/** A file and the list may differ by this much, and nothing counts as missing. */
export const TOLERANCE_MS = SECOND;
/** A file within a few frames of what was asked for has no lead-in. */
const FEW_FRAMES_MS = 300;
/** Keyframes may be this far apart, and an export may begin at the one before the time asked for. */
export const KEYFRAME_INTERVAL_MS = 10 * SECOND;

export const missingMs = (recordings: ClipRecording[]): number =>
  recordings.reduce((sum, {savedTo, end}) => sum + end - savedTo, 0);

export const recordedMs = (recordings: Span[]): number =>
  recordings.reduce((sum, {start, end}) => sum + end - start, 0);

/** What to ask for: the rest of one recording, and those after it of which nothing is saved. */
export function partFrom(
  recordings: ClipRecording[],
  first: ClipRecording,
): Span {
  let {end} = first;
  for (const later of recordings.filter(({start}) => start >= first.end)) {
    if (later.savedTo > later.start) {
      break;
    }
    end = later.end;
  }
  // The part before may have had a lead-in, and so have ended before `savedTo`.
  return {
    start: Math.max(first.start, first.savedTo - KEYFRAME_INTERVAL_MS),
    end,
  };
}

/** A place where an export may end, and its length then, with the gaps kept and left out. */
interface Ending {
  at: number;
  lengths: number[];
  beforeLongGap: boolean;
}

function endingsOf(recordings: Span[], part: Span): Ending[] {
  const asked = recordings.filter(
    ({start, end}) => end > part.start && start < part.end,
  );
  let footage = 0;
  return asked.map(({start, end}, index) => {
    footage += end - Math.max(start, part.start);
    return {
      at: end,
      lengths: [end - part.start, footage],
      beforeLongGap: (asked[index + 1]?.start ?? Infinity) - end >= SECOND,
    };
  });
}

/**
 * The time that an export reaches. Only its length tells, and a lead-in adds to
 * that, so the earliest ending that fits is taken: footage saved twice does less
 * harm than footage left out.
 */
function reachOf(recordings: Span[], part: Span, lengthMs: number): number {
  const fits = (under: number, over: number) => (ending?: Ending) =>
    ending?.lengths.some(
      length => lengthMs >= length - under && lengthMs <= length + over,
    );
  const endings = endingsOf(recordings, part);
  const atLongGaps = endings.filter(ending => ending.beforeLongGap);
  // A server stops at the first gap between two files, or else only at a long one.
  const likely = fits(FEW_FRAMES_MS, FEW_FRAMES_MS)(atLongGaps[0])
    ? atLongGaps
    : [...endings.slice(0, 1), ...atLongGaps];
  return (
    likely.find(fits(TOLERANCE_MS, KEYFRAME_INTERVAL_MS))?.at ??
    Math.min(part.start + lengthMs, part.end)
  );
}

/** The recordings once a file of that length has come for `part`. */
export function withPartSaved(
  recordings: ClipRecording[],
  part: Span,
  lengthMs: number,
): ClipRecording[] {
  const reach = reachOf(recordings, part, lengthMs);
  return recordings.map(recording =>
    recording.end > part.start && recording.savedTo < reach
      ? {...recording, savedTo: Math.min(recording.end, reach)}
      : recording,
  );
}
