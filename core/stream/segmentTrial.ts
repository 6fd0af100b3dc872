import {type Cancel, type Clock, every, SECOND} from '../clock';
import {isProblem} from '../problem';
import {classify, StreamError} from './failure';
import {type MediaList, type Segment, segmentAt} from './mediaList';
import type {StreamSource} from './streamSource';

/**
 * The phones' players tell neither a status nor a speed. So the app learns
 * both by fetching the segment that a player needs.
 */
export interface Trial {
  clock: Clock;
  source: StreamSource;
  list: MediaList;
  /** The player's position in a recording. Live video is tried at its newest two segments. */
  position: number;
  rate: number;
  signal: AbortSignal;
  /** Waits for the answer even when it is too late to play. */
  patient?: boolean;
}

export interface Timing {
  segment: Segment;
  /** How many times faster it arrived than the player would play it. */
  speed: number;
  keepsUp: boolean;
  /** It was too slow even without the time in which the device was busy. */
  starves: boolean;
}

/** A player keeps up if a segment arrives within this share of its length. */
const MOST_LOADING_SHARE = 0.7;
/** A player stops this short of a hole, and needs this much to start. */
const LOOKAHEAD_SECONDS = 0.5;

const TICK_MS = 50;

/** Calls `onTick` with the time so far. Time in which the app's thread is blocked is left out, so a busy device does not pass for a slow link. */
function startStopwatch(
  clock: Clock,
  onTick: (ms: number) => void,
): {stop: Cancel; read(): number} {
  let [ms, tickedAt] = [0, clock.now()];
  const read = (): number =>
    ms + Math.min(clock.now() - tickedAt, 1.5 * TICK_MS);
  const stop = every(clock, TICK_MS, () => {
    [ms, tickedAt] = [read(), clock.now()];
    onTick(ms);
  });
  return {stop, read};
}

async function timeSegment(trial: Trial, segment: Segment): Promise<Timing> {
  const {clock, source, list, rate, signal, patient} = trial;
  const playsMs = (segment.seconds * SECOND) / rate;
  const request = new AbortController();
  const abort = (): void => request.abort();
  const deadlineMs = Math.max(playsMs, SECOND);
  const sentAt = clock.now();
  const stopwatch = startStopwatch(clock, ms => {
    if (!patient && ms >= deadlineMs) {
      abort();
    }
  });
  signal.addEventListener('abort', abort);
  try {
    await source.fetch(list, segment, signal.aborted ? signal : request.signal);
  } catch (error) {
    // A segment that is over the app's own limit for a reply is still being served.
    if (signal.aborted || !isProblem(error, 'cancelled', 'tooLarge')) {
      const {start, seconds} = segment;
      const badSeconds = {start, end: start + seconds};
      throw new StreamError({...classify(error), badSeconds});
    }
  } finally {
    stopwatch.stop();
    signal.removeEventListener('abort', abort);
  }
  const tookMs = clock.now() - sentAt;
  const allowedMs = MOST_LOADING_SHARE * playsMs;
  return {
    segment,
    speed: playsMs / Math.max(tookMs, 1),
    keepsUp: tookMs < allowedMs,
    starves: stopwatch.read() >= allowedMs,
  };
}

/** Times what a player needs next, and rejects with the failure if that is not served. */
export async function trySegments(trial: Trial): Promise<Timing> {
  const {source, list, signal, patient} = trial;
  const newest = segmentAt(list, Infinity)?.start ?? 0;
  const position = source.live
    ? newest - LOOKAHEAD_SECONDS / 2
    : trial.position;
  const [first, next] = [position, position + LOOKAHEAD_SECONDS].map(
    // A playlist without segments is never opened.
    seconds => segmentAt(list, seconds) as Segment,
  ) as [Segment, Segment];
  let timing = await timeSegment(trial, first);
  if (next !== first && (timing.keepsUp || patient)) {
    timing = await timeSegment(trial, next);
  }
  if (patient && next.map) {
    await source.fetch(list, next.map, signal);
  }
  return timing;
}
