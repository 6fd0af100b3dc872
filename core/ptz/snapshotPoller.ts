import {type Clock, SECOND} from '../clock';
import {jpegUri} from '../media/jpeg';
import {type Problem, type ProblemKind, toProblem} from '../problem';
import {Timer} from '../timer';

export interface SnapshotReply {
  jpeg: Uint8Array;
  header(name: string): string | null;
}

/** A snapshot that was taken between two times on the server's clock. */
export interface DatedSnapshot {
  jpeg: Uint8Array;
  uri: string;
  earliestAt: number;
  latestAt: number;
}

export interface PollerOptions {
  clock: Clock;
  serverNow(): number;
  fetch(request: {
    width: number;
    timeoutMs: number;
    signal: AbortSignal;
  }): Promise<SnapshotReply>;
}

const WIDE = 640;
const NARROW = 426;
const SLOW_REPLY_MS = 400;
const MOST_BYTES = 100_000;
/** The time from the camera's sensor to the server's newest frame. */
const INGEST_MS = 300;
const LASTING_PROBLEMS: ProblemKind[] = [
  'notFound',
  'forbidden',
  'badReply',
  'tooLarge',
];
const RETRY_MS = SECOND;
/** A request far slower than the last is given up, as it freezes the picture. */
const TIMEOUT = {timesLast: 3, leastMs: 500, mostMs: 5 * SECOND};

/** When the server says that it took a picture, to the second. */
function statedTime({header}: SnapshotReply, askedAt: number): number {
  const ageMs = (Number(header('Age')) || 0) * SECOND;
  return Math.min(
    askedAt - ageMs,
    Date.parse(header('Last-Modified') ?? '') || Infinity,
  );
}

/** Fetches and dates one camera's snapshots. Only one request is open, as a second could delay a stop. */
export class SnapshotPoller {
  private support: 'unknown' | 'usable' | 'unusable' = 'unknown';
  private readonly next: Timer;
  private gapMs: number | null = null;
  private request?: AbortController;
  private sentAt = -Infinity;
  private retryAt = -Infinity;
  private width = WIDE;
  /** How long the last request took. */
  private tookMs?: number;
  private previous?: {uri: string; askedAt: number};

  constructor(
    private readonly options: PollerOptions,
    private readonly onSnapshot: (snapshot: DatedSnapshot) => void,
  ) {
    this.next = new Timer(options.clock);
  }

  /** Asks once, to learn afresh whether the server's snapshots will do. */
  probe(): void {
    this.stop();
    this.width = WIDE;
    this.tookMs = undefined;
    this.previous = undefined;
    this.support = 'unknown';
    void this.fetch();
  }

  /** Keeps asking, with at least `gapMs` between requests. Null pauses. */
  poll(gapMs: number | null): void {
    if (gapMs !== this.gapMs) {
      this.gapMs = gapMs;
      this.schedule();
    }
  }

  stop(): void {
    this.poll(null);
    this.request?.abort();
    this.request = undefined;
  }

  private schedule(): void {
    const {gapMs, request, support} = this;
    this.next.clear();
    if (gapMs !== null && !request && support !== 'unusable') {
      const due = Math.max(this.sentAt + gapMs, this.retryAt);
      const wait = due - this.options.clock.now();
      if (wait > 0) {
        this.next.set(wait, () => this.fetch());
      } else {
        // A timer would wait for the render that follows a press.
        void this.fetch();
      }
    }
  }

  private async fetch(): Promise<void> {
    const {clock, serverNow, fetch} = this.options;
    const {width, tookMs: lastMs} = this;
    const {signal} = (this.request = new AbortController());
    const timeoutMs = Math.min(
      Math.max((lastMs ?? Infinity) * TIMEOUT.timesLast, TIMEOUT.leastMs),
      TIMEOUT.mostMs,
    );
    const askedAt = serverNow();
    this.sentAt = clock.now();
    const result = await fetch({width, timeoutMs, signal}).catch(toProblem);
    if (signal.aborted) {
      return;
    }
    this.request = undefined;
    this.tookMs = clock.now() - this.sentAt;
    if ('jpeg' in result) {
      this.receive(result, askedAt);
    } else {
      this.fail(result);
    }
    // One slow reply may be chance, or a new connection.
    if (Math.min(this.tookMs, lastMs ?? 0) > SLOW_REPLY_MS) {
      this.takeNarrow();
    }
    this.schedule();
  }

  private receive(reply: SnapshotReply, askedAt: number): void {
    if (reply.jpeg.length <= MOST_BYTES) {
      this.support = 'usable';
      this.date(reply, askedAt);
    } else if (this.width === NARROW) {
      this.support = 'unusable';
    } else {
      this.takeNarrow();
    }
  }

  private fail({kind}: Problem): void {
    if (this.support === 'unknown' && LASTING_PROBLEMS.includes(kind)) {
      this.support = 'unusable';
    } else if (kind !== 'unreachable') {
      this.retryAt = this.options.clock.now() + RETRY_MS;
    }
  }

  private takeNarrow(): void {
    if (this.width === WIDE) {
      this.width = NARROW;
      // Another width has other bytes, however old the picture is.
      this.previous = undefined;
    }
  }

  /** A picture is known to be newer only than the last request that returned another. */
  private date(reply: SnapshotReply, askedAt: number): void {
    const {previous} = this;
    const uri = jpegUri(reply.jpeg);
    this.previous = {uri, askedAt};
    if (previous && previous.uri !== uri) {
      const statedAt = statedTime(reply, askedAt);
      this.onSnapshot({
        jpeg: reply.jpeg,
        uri,
        earliestAt: Math.min(previous.askedAt - INGEST_MS, statedAt),
        latestAt: Math.min(this.options.serverNow(), statedAt + SECOND),
      });
    }
  }
}
