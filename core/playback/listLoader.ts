import {HOUR, MINUTE} from '../clock';
import type {Listing, Span} from '../model';
import {Observable} from '../observable';
import {toProblem} from '../problem';
import {allUntil} from './range';
import type {RecordingList} from './recordingList';
import {holds, indexFrom, joinFiles, mergeSpans, spanFrom} from './spans';

/** Outside the period, a request reaches this far each way. */
const AROUND_MS = 2 * HOUR;
/** The newest file grows or is listed late, so a request begins this long before the last known one ends. */
const OVERLAP_MS = 5 * MINUTE;
const ALL_TIME = allUntil(Infinity);

export interface LoadedList extends RecordingList {
  /** The files, with those a moment apart joined. */
  recordings: Span[];
  /** The most entries of one reply that could not be read. */
  skipped: number;
}

export const NOT_LOADED: LoadedList = {
  files: [],
  recordings: [],
  covered: [],
  skipped: 0,
};

function extend(
  list: LoadedList,
  range: Span,
  reply: Listing<Span>,
): LoadedList {
  const files = list.files.length
    ? mergeSpans([...list.files, ...reply.items], ALL_TIME)
    : reply.items;
  return {
    files,
    recordings: joinFiles(files),
    covered: mergeSpans([...list.covered, range], ALL_TIME),
    skipped: Math.max(list.skipped, reply.skipped),
  };
}

interface Parts {
  now(): number;
  fetch(
    cameraId: string,
    range: Span,
    signal: AbortSignal,
  ): Promise<Listing<Span>>;
}

/**
 * Loads each camera's recordings by itself, so that one failure costs one
 * camera: first the searched period, then whatever is reached beyond it.
 */
export class ListLoader {
  readonly lists = new Observable(new Map<string, LoadedList>());
  private readonly requests = new AbortController();
  private readonly loading = new Set<string>();
  private readonly lastAsked = new Map<string, number>();

  constructor(
    readonly period: Span,
    private readonly parts: Parts,
  ) {}

  /** It stays true when the camera with the footage is taken away, so that the place is kept. */
  get hasFootage(): boolean {
    return [...this.lists.get().values()].some(({files}) => files.length > 0);
  }

  /** Loads the first missing part of `span`. A failed list waits for `retry`. */
  cover(cameraId: string, span: Span): void {
    const {covered, problem} = this.listOf(cameraId);
    const first = spanFrom(covered, span.start);
    const missing = holds(first, span.start) ? first.end : span.start;
    if (missing < span.end && !problem) {
      this.loadAt(cameraId, missing);
    }
  }

  retry = (): void =>
    this.lastAsked.forEach((time, cameraId) => {
      if (this.listOf(cameraId).problem) {
        this.loadAt(cameraId, time);
      }
    });

  /** Loads a stretch that holds `time`, unless the camera's list is already loading. */
  loadAt = async (cameraId: string, time: number): Promise<void> => {
    const list = this.listOf(cameraId);
    const range = this.rangeAt(time, list);
    if (!range || this.loading.has(cameraId)) {
      return;
    }
    this.loading.add(cameraId);
    this.lastAsked.set(cameraId, time);
    const next = await this.parts
      .fetch(cameraId, range, this.requests.signal)
      .then(
        reply => extend(list, range, reply),
        (error): LoadedList => ({...list, problem: toProblem(error)}),
      );
    this.loading.delete(cameraId);
    this.lists.set(new Map(this.lists.get()).set(cameraId, next));
  };

  abort = (): void => this.requests.abort();

  private listOf(cameraId: string): LoadedList {
    return this.lists.get().get(cameraId) ?? NOT_LOADED;
  }

  private rangeAt(
    wanted: number,
    {covered, files}: LoadedList,
  ): Span | undefined {
    const {period} = this;
    const now = Math.max(Math.floor(this.parts.now()), period.end);
    const time = Math.min(Math.floor(wanted), now - 1);
    const next = indexFrom(covered, time);
    const [before, after] = [covered[next - 1], covered[next]];
    if (after && after.start <= time) {
      return undefined;
    }
    const around = holds(period, time)
      ? period
      : {start: time - AROUND_MS, end: time + AROUND_MS};
    const end = Math.min(around.end, after?.start ?? now);
    const lastFile = before && files[indexFrom(files, before.end) - 1];
    const start = Math.max(around.start, (lastFile?.end ?? 0) - OVERLAP_MS);
    return {start, end};
  }
}
