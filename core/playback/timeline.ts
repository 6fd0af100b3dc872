import {HOUR, MINUTE, SECOND} from '../clock';
import type {Span} from '../model';
import {type Zone, zoneOffset} from '../zonedTime';
import {distanceTo, type Edge} from './range';
import {clamp, fitInside, holds, indexFrom, lengthOf} from './spans';

interface Extent {
  left: number;
  width: number;
}

export interface Bar extends Extent {
  /** It stands for several recordings, whose gaps are too thin to draw. */
  patchy: boolean;
}

const NARROWEST_VIEW_MS = 20 * SECOND;
const THINNEST_BAR = 2;
/** Recordings that begin within this many dp of a bar's start share it. */
const CROWDED = 8;
/** Half of the smallest touch area, in dp. */
const REACH = 22;
const TICK_STEPS = [
  ...[1, 5, 10, 30].map(n => n * SECOND),
  ...[1, 2, 5, 10, 15, 30].map(n => n * MINUTE),
  ...[1, 2, 3, 6, 12].map(n => n * HOUR),
];

export const xOf = (time: number, view: Span, width: number): number =>
  ((time - view.start) / lengthOf(view)) * width;

export const timeAt = (x: number, view: Span, width: number): number =>
  Math.round(view.start + clamp(x / width, 0, 1) * lengthOf(view));

/**
 * Where a tap at `time` leads. In a gap of every lane, a nearby recording that
 * is too narrow for a finger takes the tap.
 */
export function tapTarget(
  time: number,
  lanes: Span[][],
  view: Span,
  width: number,
): number {
  const reachMs = (REACH / width) * lengthOf(view);
  const neighbours = lanes.flatMap(spans => {
    const next = indexFrom(spans, time);
    return spans.slice(Math.max(0, next - 1), next + 1);
  });
  if (neighbours.some(span => holds(span, time))) {
    return time;
  }
  const distance = (span: Span): number => distanceTo(span, time);
  const [nearest] = neighbours
    .filter(span => lengthOf(span) < 2 * reachMs && distance(span) <= reachMs)
    .sort((a, b) => distance(a) - distance(b));
  return nearest?.start ?? time;
}

/** The edge of `clip` that a finger at `x` takes hold of, if one is within its reach. */
export function edgeAt(
  x: number,
  clip: Span,
  view: Span,
  width: number,
): Edge | undefined {
  const distance = (edge: Edge): number =>
    Math.abs(xOf(clip[edge], view, width) - x);
  const nearer = distance('start') < distance('end') ? 'start' : 'end';
  return distance(nearer) <= REACH ? nearer : undefined;
}

/** What to draw of one lane. The work follows `width`, not the number of spans. */
export function barsOf(spans: Span[], view: Span, width: number): Bar[] {
  const bars: Bar[] = [];
  const crowdMs = (CROWDED / width) * lengthOf(view);
  let index = indexFrom(spans, view.start);
  for (let first; (first = spans[index]) && first.start < view.end;) {
    const start = Math.max(first.start, view.start);
    const next = Math.max(index + 1, indexFrom(spans, start + crowdMs));
    const end = Math.min((spans[next - 1] as Span).end, view.end);
    const left = Math.min(xOf(start, view, width), width - THINNEST_BAR);
    const right = Math.max(xOf(end, view, width), left + THINNEST_BAR);
    const patchy = next > index + 1;
    const last = bars[bars.length - 1];
    if (
      patchy &&
      last?.patchy &&
      left - last.left - last.width < THINNEST_BAR
    ) {
      last.width = right - last.left;
    } else {
      bars.push({left, width: right - left, patchy});
    }
    index = next;
  }
  return bars;
}

/** The parts of `within` that no bar covers. */
export function gapsOf(bars: Extent[], within: Extent): Extent[] {
  const right = within.left + within.width;
  return [within.left, ...bars.map(bar => bar.left + bar.width)]
    .map((edge, index) => {
      const left = Math.max(edge, within.left);
      return {left, width: Math.min(bars[index]?.left ?? right, right) - left};
    })
    .filter(({width}) => width > 0);
}

/** Magnifies by `factor`, keeping `anchor` where it is on screen. */
export function zoomView(
  view: Span,
  factor: number,
  anchor: number,
  range: Span,
): Span {
  const length = Math.max(lengthOf(view) / factor, NARROWEST_VIEW_MS);
  const share = (anchor - view.start) / lengthOf(view);
  return fitInside(anchor - share * length, length, range);
}

export const centreView = (view: Span, time: number, range: Span): Span =>
  fitInside(time - lengthOf(view) / 2, lengthOf(view), range);

/** The same view, unless `time` has come close to one of its edges. */
export function followView(view: Span, time: number, range: Span): Span {
  const margin = lengthOf(view) / 20;
  const centred = centreView(view, time, range);
  const nearEdge = time < view.start + margin || time > view.end - margin;
  return nearEdge && centred.start !== view.start ? centred : view;
}

export const canZoomIn = (view: Span): boolean =>
  lengthOf(view) > NARROWEST_VIEW_MS + 1;

/** At most about `most` moments in view at which the site's clocks show a round time. */
export function ticksOf(
  view: Span,
  most: number,
  zone: Zone,
): {times: number[]; withSeconds: boolean} {
  const step = TICK_STEPS.find(ms => lengthOf(view) / ms <= most) ?? 12 * HOUR;
  const roundAfter = (time: number): number => {
    const offset = zoneOffset(time, zone);
    return Math.ceil((time + offset) / step) * step - offset;
  };
  const times: number[] = [];
  for (
    let at = roundAfter(view.start);
    at <= view.end;
    at = roundAfter(at + step * 0.6)
  ) {
    times.push(at);
  }
  return {times, withSeconds: step < MINUTE};
}
