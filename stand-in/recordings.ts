import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import type {Span} from '../core/model';
import type {CameraRecord} from './estate';
import type {State} from './state';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Minute of the day and length: one gap for all cameras, and two of its own. */
function dailyGaps(camera: CameraRecord): [number, number][] {
  const slot = (Number(camera.id.replace(/\D/g, '')) + 19) % 20;
  return [
    [2 * 60, 30],
    [3 * 60 + slot * 8, 5],
    [12 * 60 + slot * 15, 10],
  ];
}

function gapsRound(camera: CameraRecord, range: Span, zone: string) {
  const gaps: Span[] = [];
  const firstDay = Date.parse(
    formatInTimeZone(range.start - HOUR, zone, 'yyyy-MM-dd'),
  );
  for (let day = firstDay; day < range.end + DAY; day += DAY) {
    for (const [minute, length] of dailyGaps(camera)) {
      const wallClock = new Date(day + minute * MINUTE)
        .toISOString()
        .slice(0, -1);
      const start = fromZonedTime(wallClock, zone).getTime();
      gaps.push({start, end: start + length * MINUTE});
    }
  }
  return gaps;
}

const without = (span: Span, gap: Span) =>
  [
    {start: span.start, end: Math.min(span.end, gap.start)},
    {start: Math.max(span.start, gap.end), end: span.end},
  ].filter(part => part.start < part.end);

/** One file an hour, newest first, less the gaps. */
function pattern(state: State, camera: CameraRecord, range: Span) {
  const zone =
    state.sites.find(site => site.id === camera.siteId)?.timeZone ??
    state.timeZone;
  const now = Math.ceil(Date.now() / 1000) * 1000;
  const gaps = gapsRound(camera, range, zone).filter(
    gap => gap.end < state.startedAt - 65 * MINUTE,
  );
  const files: Span[] = [];
  for (
    let start = range.start - (range.start % HOUR);
    start < Math.min(range.end, now);
    start += HOUR
  ) {
    const hour = {start, end: Math.min(start + HOUR, now)};
    files.push(
      ...gaps.reduce(
        (parts, gap) => parts.flatMap(part => without(part, gap)),
        [hour],
      ),
    );
  }
  return files.reverse();
}

export const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

export const recordingsOf = (state: State, camera: CameraRecord, range: Span) =>
  (camera.recordings ?? pattern(state, camera, range)).filter(span =>
    overlap(span, range),
  );

/** Whether the range lies in one continuous recording, give or take a second. */
export function isContinuous(state: State, camera: CameraRecord, range: Span) {
  const spans = recordingsOf(state, camera, range).sort(
    (a, b) => a.start - b.start,
  );
  const reached = spans.reduce(
    (end, span) => (span.start <= end + 1000 ? Math.max(end, span.end) : end),
    range.start,
  );
  return spans.length > 0 && reached + 1000 >= range.end;
}
