import {backoffDelay} from '../backoff';
import {type Clock, SECOND} from '../clock';
import type {Span} from '../model';
import type {Problem} from '../problem';
import {joinFiles, lengthOf, spanAt, spanFrom} from './spans';

/** What the server has listed of one camera so far. */
export interface RecordingList {
  /** Sorted, and apart from each other by a millisecond at least. */
  files: Span[];
  /** The sorted stretches that the server has answered for. */
  covered: Span[];
  /** Why the last load failed. */
  problem?: Problem;
}

/** How often the list is asked for while play waits at a growing recording's end. */
const POLL_MS = 3 * SECOND;

const coveredMs = ({covered}: RecordingList): number =>
  covered.reduce((sum, span) => sum + lengthOf(span), 0);

/** Looks times up in a camera's list, and asks for the parts that it lacks. */
export class RecordingIndex {
  list: RecordingList = {files: [], covered: []};
  recordings: Span[] = [];
  private lastRequest?: {at: number; coveredMs: number; failures: number};

  constructor(
    private readonly clock: Pick<Clock, 'now'>,
    private readonly load: (time: number) => void,
  ) {}

  set(list: RecordingList): void {
    if (list.files !== this.list.files) {
      this.recordings = joinFiles(list.files);
    }
    this.list = list;
  }

  isRecorded(time: number): boolean {
    return this.recordedUntil(time) > time;
  }

  recordedUntil(time: number): number {
    return spanAt(this.recordings, time)?.end ?? time;
  }

  /** `time`, or the next file's start if it lies between two files of one recording. */
  onFile(time: number): number {
    const file = this.isRecorded(time) && spanFrom(this.list.files, time);
    return file ? Math.max(time, file.start) : time;
  }

  isListed(time: number): boolean {
    return this.listedUntil(time) > time;
  }

  /** The first moment from `time` on that the list says nothing about. */
  listedUntil(time: number): number {
    return spanAt(this.list.covered, time)?.end ?? time;
  }

  /** The first moment from `time` on that is recorded, or is not listed and so may be. */
  nextPossible(time: number): number {
    const recorded = spanFrom(this.recordings, time)?.start ?? Infinity;
    return Math.min(Math.max(time, recorded), this.listedUntil(time));
  }

  /** The stretches that the list says nothing about. */
  get unlisted(): Span[] {
    const {covered} = this.list;
    return [0, ...covered.map(({end}) => end)].map((start, index) => ({
      start,
      end: covered[index]?.start ?? Number.MAX_SAFE_INTEGER,
    }));
  }

  /** Asks for the list at `time`, unless it is too soon after the last request. */
  request(time: number): void {
    const {lastRequest: last, list} = this;
    const now = this.clock.now();
    if (last) {
      const answered = coveredMs(list) > last.coveredMs;
      const pause = answered && time < last.at - POLL_MS ? 0 : POLL_MS;
      if (
        now - last.at <
        (list.problem ? backoffDelay(last.failures) : pause)
      ) {
        return;
      }
    }
    this.lastRequest = {
      at: now,
      coveredMs: coveredMs(list),
      failures: last && list.problem ? last.failures + 1 : 0,
    };
    this.load(time);
  }

  /** Lets the next request go at once, because the user is waiting for it. */
  resetBackoff(): void {
    this.lastRequest = undefined;
  }
}
