import {type Cancel, SECOND} from '../clock';
import {Observable, type Readable} from '../observable';
import {Timer} from '../timer';
import type {Motion} from './motion';
import {
  type DatedSnapshot,
  type PollerOptions,
  SnapshotPoller,
} from './snapshotPoller';

/** What is known of the frame that the video player shows. */
export interface VideoTime {
  /** Its time on the server's clock. */
  readonly pictureAt?: number;
  /** It is false where that time is only a guess. */
  readonly dateTrusted: boolean;
}

interface Options extends PollerOptions {
  motion: Readable<Motion>;
  video: VideoTime;
}

type State =
  /** Nothing is fetched. A snapshot that still shows waits for the video to reach it. */
  | {kind: 'idle'}
  | {kind: 'steering'}
  /** The camera should be at rest from `restAt`, but the video still lags the move. */
  | {kind: 'settling'; restAt: number};

const STEERING_GAP_MS = 200;
const SETTLING_GAP_MS = 500;
const CHECK_MS = 100;
/** A head runs on briefly after its stop is confirmed. */
const RUN_ON_MS = SECOND;
/** No server says when a camera has reached a preset. */
const PRESET_TRAVEL_MS = 8 * SECOND;
/** Video without dates is older than its guessed time, by about this much. */
const GUESS_ERROR_MS = SECOND;
/** An older snapshot gives way to the video and its status, whatever they show. */
const OLDEST_MS = 8 * SECOND;

/**
 * Chooses the picture to steer by: the newest snapshot while it is newer than
 * the video, and otherwise the video. The time on screen does not run backwards.
 */
export class SteeringPicture {
  /** The snapshot that lies over the video, if any. */
  readonly snapshot = new Observable<DatedSnapshot | null>(null);
  private readonly poller: SnapshotPoller;
  private readonly nextCheck: Timer;
  private state: State = {kind: 'idle'};
  private panelOpen = false;
  private unsubscribe?: Cancel;

  constructor(private readonly options: Options) {
    this.poller = new SnapshotPoller(options, next => this.offer(next));
    this.nextCheck = new Timer(options.clock);
  }

  openPanel(): void {
    if (!this.panelOpen) {
      this.panelOpen = true;
      this.unsubscribe ??= this.options.motion.subscribe(() => this.follow());
      this.poller.probe();
    }
  }

  /** Snapshots stay until the video has caught up, if it can be known to. */
  closePanel(): void {
    this.panelOpen = false;
    this.check();
  }

  /** Ends all requests and shows the video at once. */
  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.panelOpen = false;
    this.state = {kind: 'idle'};
    this.poller.stop();
    this.nextCheck.clear();
    this.snapshot.set(null);
  }

  private follow(): void {
    const {kind} = this.options.motion.get();
    const now = this.options.serverNow();
    if (kind === 'moving') {
      this.state = {kind: 'steering'};
    } else if (kind === 'preset') {
      this.state = {kind: 'settling', restAt: now + PRESET_TRAVEL_MS};
    } else if (this.state.kind !== 'idle') {
      this.state =
        kind === 'stopping' || kind === 'stopOverdue'
          ? {kind: 'steering'}
          : {kind: 'settling', restAt: now + RUN_ON_MS};
    }
    this.check();
  }

  private offer(next: DatedSnapshot): void {
    const {video, serverNow} = this.options;
    const toBeat = Math.max(
      video.pictureAt ?? -Infinity,
      serverNow() - OLDEST_MS,
    );
    if (this.state.kind !== 'idle' && next.earliestAt > toBeat) {
      this.snapshot.set(next);
    }
  }

  private check(): void {
    const {video, serverNow} = this.options;
    const now = serverNow();
    const videoAt =
      (video.pictureAt ?? -Infinity) - (video.dateTrusted ? 0 : GUESS_ERROR_MS);
    // The last snapshot stands still while the video catches up, and must not grow too old meanwhile.
    const canCatchUp = video.dateTrusted && now - videoAt < OLDEST_MS - SECOND;

    const shownAt = this.snapshot.get()?.latestAt;
    if (
      shownAt !== undefined &&
      shownAt <= Math.max(videoAt, now - OLDEST_MS)
    ) {
      this.snapshot.set(null);
    }
    const isShown = this.snapshot.get() !== null;
    if (!this.panelOpen && !(isShown && canCatchUp)) {
      this.stop();
      return;
    }
    if (this.state.kind === 'settling') {
      const {restAt} = this.state;
      if (isShown ? canCatchUp && videoAt >= restAt : now >= restAt) {
        this.state = {kind: 'idle'};
      }
    }
    this.poller.poll(this.gapAt(now));
    if (isShown || this.state.kind !== 'idle') {
      this.nextCheck.set(CHECK_MS, () => this.check());
    }
  }

  private gapAt(now: number): number | null {
    const {state} = this;
    if (state.kind === 'idle') {
      return null;
    }
    const atRest = state.kind === 'settling' && now >= state.restAt;
    return atRest ? SETTLING_GAP_MS : STEERING_GAP_MS;
  }
}
