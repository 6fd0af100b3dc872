import {SECOND} from '../clock';
import type {Span} from '../model';

/** Continuous recordings within `range`: sorted, apart from each other. */
export function mergeSpans(segments: Span[], range: Span): Span[] {
  const merged: Span[] = [];
  for (const segment of [...segments].sort((a, b) => a.start - b.start)) {
    const start = Math.max(segment.start, range.start);
    const end = Math.min(segment.end, range.end);
    const last = merged[merged.length - 1];
    if (end <= start) {
      continue;
    }
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({start, end});
    }
  }
  return merged;
}

/** The index of the first merged span that ends after `time`. */
export function indexFrom(spans: Span[], time: number): number {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((spans[middle] as Span).end > time) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** The recording that holds `time`, or else the next one. */
export const spanFrom = (spans: Span[], time: number): Span | undefined =>
  spans[indexFrom(spans, time)];

export const holds = (span: Span | undefined, time: number): span is Span =>
  span !== undefined && time >= span.start && time < span.end;

export const lengthOf = ({start, end}: Span): number => end - start;

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(Math.max(value, low), high);

/** A span of that length from `start`, moved or cut to lie inside `range`. */
export function fitInside(start: number, length: number, range: Span): Span {
  const fitting = Math.min(length, lengthOf(range));
  const from = clamp(start, range.start, range.end - fitting);
  return {start: from, end: from + fitting};
}

/** Recorders lose a moment between two files, which is no gap to a viewer. */
export const SHORTEST_GAP_MS = SECOND;

/** Sorted files as recordings: those less than a second apart are one. */
export function joinFiles(files: Span[]): Span[] {
  const recordings: Span[] = [];
  let last: Span | undefined;
  for (const {start, end} of files) {
    if (last && start - last.end < SHORTEST_GAP_MS) {
      last.end = Math.max(last.end, end);
    } else {
      recordings.push((last = {start, end}));
    }
  }
  return recordings;
}

export const crossesFiles = (files: Span[], {start, end}: Span): boolean =>
  (spanFrom(files, start)?.end ?? end) < end;

/** The span that holds `time`. */
export function spanAt(spans: Span[], time: number): Span | undefined {
  const span = spanFrom(spans, time);
  return holds(span, time) ? span : undefined;
}
