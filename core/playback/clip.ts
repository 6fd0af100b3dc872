import {MINUTE, SECOND} from '../clock';
import {limits} from '../limits';
import type {Span} from '../model';
import {allUntil, distanceTo, type Edge, wholeSecond} from './range';
import {fitInside, indexFrom, lengthOf, mergeSpans} from './spans';

const USUAL_CLIP_MS = 2 * MINUTE;

/** A clip with the playhead in its middle, unless that would reach past now. */
export const clipAround = (playhead: number, ms: number, now: number): Span =>
  fitInside(wholeSecond(playhead) - ms / 2, ms, allUntil(wholeSecond(now)));

/** The range last marked, or a short period, while the playhead is in it; or else its surroundings. */
export const suggestedClip = (
  playhead: number,
  {marked, period, now}: {marked?: Span; period: Span; now: number},
): Span =>
  [marked, lengthOf(period) <= limits.clipMs ? period : undefined].find(
    span => span && distanceTo(span, playhead) < SECOND,
  ) ?? clipAround(playhead, USUAL_CLIP_MS, now);

/** Drags one edge, which stops short of the other. */
export const dragEdge = (clip: Span, edge: Edge, time: number): Span =>
  edge === 'start'
    ? {...clip, start: Math.min(time, clip.end - SECOND)}
    : {...clip, end: Math.max(time, clip.start + SECOND)};

/** Marks one edge so that the clip holds the frame at `time`. Past the other edge, the whole clip moves. */
export function markEdge(
  clip: Span,
  edge: Edge,
  time: number,
  now: number,
): Span {
  if (edge === 'start') {
    const start = wholeSecond(time);
    const moved = Math.min(start + lengthOf(clip), wholeSecond(now));
    return {start, end: start < clip.end ? clip.end : moved};
  }
  const end = Math.ceil(time / SECOND) * SECOND;
  return {start: end > clip.start ? clip.start : end - lengthOf(clip), end};
}

/** How much of `range` the sorted spans fill, in ms. */
export const lengthWithin = (spans: Span[], range: Span): number =>
  mergeSpans(
    spans.slice(indexFrom(spans, range.start), indexFrom(spans, range.end) + 1),
    range,
  ).reduce((sum, part) => sum + lengthOf(part), 0);

/** How much footage a clip may hold. What the server has not listed is not known to be a gap. */
export const footageIn = (
  clip: Span,
  recordings: Span[],
  listed: Span[],
): number =>
  lengthWithin(recordings, clip) + lengthOf(clip) - lengthWithin(listed, clip);
