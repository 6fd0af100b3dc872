import {type Cancel, type Clock, every, SECOND} from '../clock';
import {createMount, type Mount, type PlayerProgress} from '../player';
import {ByteMeter} from './byteMeter';
import {delayOf, isCurrent, liveSource, patienceFor} from './liveRules';
import {LiveWatch} from './liveWatch';
import type {OpenedStream} from './openedStream';

export interface PlayerParts {
  clock: Clock;
  serverNow(): number;
  open(signal: AbortSignal): Promise<OpenedStream>;
  nearEdge: boolean;
}

/** Nothing is told of a picture until its playlist is known to be current. */
export interface PlayerNews {
  ready(pictureAt: number): void;
  moved(pictureAt: number, delayMs: number | undefined): void;
  fellBehind(): void;
  playlistStopped(): void;
  died(watch: LiveWatch): void;
}

const WATCH_PERIOD_MS = SECOND / 2;
/** Stalls may put the picture this far behind before it is restarted. */
const MOST_STALLED_MS = {watching: 8 * SECOND, steering: 3 * SECOND};

/** The life of one player on a live stream. */
export class LivePlayer {
  readonly mount: Mount;
  readonly watch: LiveWatch;
  private readonly life = new AbortController();
  private readonly stopWatching: Cancel;
  private stopLooking?: Cancel;
  private current: boolean;

  constructor(
    private readonly stream: OpenedStream,
    private readonly parts: PlayerParts,
    private readonly news: PlayerNews,
  ) {
    const {clock, nearEdge, serverNow} = parts;
    const meter = new ByteMeter(true, stream.countSeconds);
    this.current = isCurrent(stream.list, serverNow());
    this.watch = new LiveWatch(clock.now());
    this.mount = createMount(liveSource(stream, nearEdge), {
      onProgress: progress => {
        if (!this.life.signal.aborted) {
          meter.sample(progress, clock.now());
          this.hear(progress);
        }
      },
      onReady: () => {
        if (!this.life.signal.aborted && this.current && !this.watch.hasMoved) {
          news.ready(serverNow() - this.offsetMs);
        }
      },
      onFault: fault => this.watch.suspect(fault, clock.now()),
    });
    this.stopWatching = every(clock, WATCH_PERIOD_MS, () => this.check());
    if (!this.current) {
      this.awaitNewSegment(clock.now());
    }
  }

  /** Ends all news. The mount may stay up, to show its last picture. */
  stop(): void {
    this.life.abort();
    this.stopWatching();
    this.stopLooking?.();
  }

  private get offsetMs(): number {
    return this.mount.source.liveOffsetMs ?? 0;
  }

  private hear(progress: PlayerProgress): void {
    const {clock, serverNow} = this.parts;
    if (this.watch.progress(progress, clock.now()) && this.current) {
      const now = serverNow();
      const delayMs = delayOf(progress.pictureTime, now);
      const reckonedMs = this.offsetMs + this.watch.stalledMs;
      this.news.moved(now - (delayMs ?? reckonedMs), delayMs);
    }
  }

  private check(): void {
    const {clock, nearEdge} = this.parts;
    if (this.watch.isDead(clock.now())) {
      this.news.died(this.watch);
    } else if (
      this.watch.stalledMs > MOST_STALLED_MS[nearEdge ? 'steering' : 'watching']
    ) {
      this.watch.stalledMs = 0;
      this.news.fellBehind();
    }
  }

  /** For a playlist with no usable dates, only a new segment proves it live. */
  private awaitNewSegment(since: number): void {
    const {clock, open} = this.parts;
    const {signal} = this.life;
    const first = this.stream.list;
    const look = async (): Promise<void> => {
      const {list} = await open(signal).catch(() => this.stream);
      if (signal.aborted) {
        return;
      }
      if (list.edge !== first.edge) {
        this.current = true;
      } else if (clock.now() - since > patienceFor(first)) {
        this.news.playlistStopped();
      } else {
        this.awaitNewSegment(since);
      }
    };
    this.stopLooking = clock.after(Math.max(first.segmentMs / 2, SECOND), look);
  }
}
