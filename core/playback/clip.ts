import {MINUTE} from '../clock';
import {limits} from '../limits';
import type {Span} from '../model';
import {wholeSecond} from './range';
import {fitInside, lengthOf, mergeSpans, spanFrom} from './spans';

const CLIP_AROUND_PLAYHEAD_MS = 2 * MINUTE;

/** The searched range if a clip can hold it, or else the playhead's surroundings. */
export const suggestedClip = (range: Span, playhead: number): Span =>
  lengthOf(range) <= limits.clipMs
    ? range
    : fitInside(
        wholeSecond(playhead) - CLIP_AROUND_PLAYHEAD_MS / 2,
        CLIP_AROUND_PLAYHEAD_MS,
        range,
      );

type ClipFault = 'clipBackwards' | 'clipTooLong' | 'clipEmpty';

export function faultOfClip(
  clip: Span,
  recordings: Span[],
): ClipFault | undefined {
  if (lengthOf(clip) <= 0) {
    return 'clipBackwards';
  }
  if (lengthOf(clip) > limits.clipMs) {
    return 'clipTooLong';
  }
  const first = spanFrom(recordings, clip.start);
  return first && first.start < clip.end ? undefined : 'clipEmpty';
}

/** A clip cut down to its first and last recorded moments, and how much footage it holds. */
export function recordedPart(
  clip: Span,
  recordings: Span[],
): Span & {footageMs: number} {
  const parts = mergeSpans(recordings, clip);
  return {
    start: parts[0]?.start ?? clip.start,
    end: parts[parts.length - 1]?.end ?? clip.start,
    footageMs: parts.reduce((sum, part) => sum + lengthOf(part), 0),
  };
}
