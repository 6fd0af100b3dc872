import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import type {Span} from '../core/model';
import type {CameraRecord} from './estate';
import type {State} from './state';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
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

/** Files begin at this second of each minute, as no recorder starts on a round one. */
const FILE_PHASE = 37 * SECOND;

/** A file ends 20 to 200 ms before the next one begins. */
const fileAt = (start: number): Span => ({
  start,
  end:
    start +
    MINUTE -
    20 -
    ((Math.floor(start / MINUTE) * 67_391) % 180_000) / 1000,
});

/** A file's first frame comes some microseconds after the whole second. */
const startingLate = ({start, end}: Span): Span => ({
  start: start + (1 + (Math.floor(start / SECOND) % 997)) / 1000,
  end,
});

/** One file a minute, newest first, less the gaps. */
function pattern(state: State, camera: CameraRecord, range: Span) {
  const zone =
    state.sites.find(site => site.id === camera.siteId)?.timeZone ??
    state.timeZone;
  // An offline camera stopped recording an hour or two before the server started.
  const until = camera.online
    ? Math.ceil(Date.now() / SECOND) * SECOND
    : state.startedAt - (state.startedAt % HOUR) - HOUR;
  const gaps = gapsRound(camera, range, zone).filter(
    gap => gap.end < state.startedAt - 65 * MINUTE,
  );
  const files: Span[] = [];
  for (
    let start = range.start - (range.start % MINUTE) - MINUTE + FILE_PHASE;
    start < Math.min(range.end, until);
    start += MINUTE
  ) {
    const file = {start, end: Math.min(fileAt(start).end, until)};
    files.push(
      ...gaps.reduce(
        (parts, gap) => parts.flatMap(part => without(part, gap)),
        [file],
      ),
    );
  }
  return files.map(startingLate).reverse();
}

export const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

export const recordingsOf = (state: State, camera: CameraRecord, range: Span) =>
  (camera.recordings ?? pattern(state, camera, range)).filter(span =>
    overlap(span, range),
  );

/** The range's files in order, up to its first gap of a second or more. */
export function filesUntilGap(state: State, camera: CameraRecord, range: Span) {
  const files = recordingsOf(state, camera, range).sort(
    (a, b) => a.start - b.start,
  );
  let reached = files[0]?.start ?? 0;
  const gap = files.findIndex(({start, end}) => {
    const apart = start - reached >= SECOND;
    reached = Math.max(reached, end);
    return apart;
  });
  return gap < 0 ? files : files.slice(0, gap);
}

/** A time in fractional milliseconds, as recorders write it. */
export function withMicroseconds(time: number): string {
  const micros = Math.round(time * 1000);
  const digits = String(micros % 1000).padStart(3, '0');
  return new Date(Math.floor(micros / 1000))
    .toISOString()
    .replace('Z', `${digits}Z`);
}
