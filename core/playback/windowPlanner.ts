import {MINUTE, SECOND} from '../clock';
import type {Span} from '../model';
import type {RecordingIndex} from './recordingList';
import {
  clamp,
  crossesFiles,
  holds,
  lengthOf,
  SHORTEST_GAP_MS,
  spanAt,
  spanFrom,
} from './spans';

/** Windows are short, because a long playlist is slow for a server to make and a thin link to carry. */
const WINDOW_MS = 10 * MINUTE;
/** The user waits for the first window after a seek, whereas later ones are read ahead. */
const FIRST_WINDOW_MS = 2.5 * MINUTE;
/** A window begins this long before a seek, so that a step back needs no new one. */
const LEAD_MS = 30 * SECOND;
const LEAST_SKIP_MS = SECOND / 2;
const SHORTEST_PIECE_MS = 5 * SECOND;
const LONGEST_PIECE_MS = MINUTE;

/**
 * Chooses the window, which is the stretch of one recording that a player is
 * given. A window that the server refuses is asked for file by file, and a
 * refused file piece by piece, so that only what is itself refused is skipped.
 */
export class WindowPlanner {
  private byFile?: Span;
  private byPiece?: Span;
  private broken?: Span;

  constructor(private readonly index: RecordingIndex) {}

  /** The window for a seek to `time`, if anything can be played there. */
  around(time: number): Span | undefined {
    const {broken} = this;
    const earliest = broken && broken.end <= time ? broken.end : 0;
    const lead = Math.floor((time - LEAD_MS) / SECOND) * SECOND;
    return this.plan(time, Math.max(earliest, lead), FIRST_WINDOW_MS);
  }

  /** The window that goes on where another has ended. */
  from(time: number): Span | undefined {
    return this.plan(time, time, WINDOW_MS);
  }

  /** `time` itself, or the end of the bad footage that holds it. */
  pastBroken(time: number): number {
    return holds(this.broken, this.index.onFile(time)) ? this.broken.end : time;
  }

  /** Notes that the server has no playlist of `window` that reaches `time`. */
  recordRefusal(window: Span, time: number): void {
    if (holds(this.byPiece, time)) {
      this.recordBroken(window, time);
    } else if (crossesFiles(this.index.list.files, window)) {
      this.byFile = {start: Math.min(time, window.start), end: window.end};
    } else {
      this.byPiece = {start: time, end: window.end};
    }
  }

  /** A server that fails on a single file too has not refused the gaps between files. */
  recordFailure(): void {
    this.byFile = undefined;
  }

  /** Notes that `bad` will not play. A player stops a little short of it, at `time`. */
  recordBroken(bad: Span, time: number): void {
    const start = bad.start - time < SECOND ? time : bad.start;
    const end = Math.max(bad.end, start + LEAST_SKIP_MS);
    const earlier = this.brokenBefore(start)?.start;
    this.broken = {start: earlier ?? start, end};
  }

  /** Has everything tried again, for the user's own seek. */
  reset(): void {
    this.byFile = this.byPiece = this.broken = undefined;
  }

  /** The bad footage that ends at about `time`. */
  brokenBefore(time: number): Span | undefined {
    const {broken} = this;
    return broken && Math.abs(time - broken.end) < SHORTEST_GAP_MS
      ? broken
      : undefined;
  }

  private plan(
    time: number,
    earliest: number,
    longest: number,
  ): Span | undefined {
    const {files} = this.index.list;
    const recording = spanAt(this.index.recordings, time);
    const file = spanFrom(files, time);
    if (!recording || !file || this.pastBroken(time) > time) {
      return undefined;
    }
    if (holds(this.byPiece, time)) {
      // Pieces grow with the bad stretch, so that a long one takes few requests.
      const lost = this.brokenBefore(time);
      const length = clamp(
        lost ? Math.round(lengthOf(lost) / 4) : 0,
        SHORTEST_PIECE_MS,
        LONGEST_PIECE_MS,
      );
      const start = Math.max(time, file.start);
      return {start, end: Math.min(file.end, start + length)};
    }
    const bounds = holds(this.byFile, time) ? file : recording;
    // A server refuses a start that lies between two files.
    const start = Math.max(
      bounds.start,
      earliest,
      spanFrom(files, earliest)?.start ?? 0,
    );
    const {broken} = this;
    const brokenAt = broken && broken.start > start ? broken.start : Infinity;
    return {start, end: Math.min(bounds.end, brokenAt, start + longest)};
  }
}
