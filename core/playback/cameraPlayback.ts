import {type Clock, SECOND} from '../clock';
import type {Span} from '../model';
import {Observable} from '../observable';
import {
  createMount,
  type Mount,
  PROGRESS_INTERVAL_MS,
  type PlayerProgress,
  shoot,
  type Shot,
  type Still,
} from '../player';
import {type Problem, toProblem} from '../problem';
import {ByteMeter} from '../stream/byteMeter';
import type {OpenedStream} from '../stream/openedStream';
import {LaneTrouble} from './laneTrouble';
import {reelAt, toClockTime, toPlayerTime} from './reel';
import {holds, spanFrom} from './spans';

export interface CameraPlaybackView {
  /** `broken` footage will not play; `waiting` is for a server that is away. */
  status: 'gap' | 'loading' | 'ready' | 'broken' | 'waiting';
  problem?: Problem;
  mount: Mount | null;
  /** The picture of the moment sought, until the player has it. */
  still: Still | null;
  /** It is loading a step, and the clock still shows the time of its last picture. */
  stepping: boolean;
  paused: boolean;
  rate: number;
}

export interface CameraPlaybackParts {
  clock: Clock;
  spans: Span[];
  open(reel: Span, signal: AbortSignal): Promise<OpenedStream>;
  stillAt(time: number, signal: AbortSignal): Promise<Still | null>;
}

const BUFFER_MS = 12 * SECOND;
const LANDING_TOLERANCE_MS = 0.75 * SECOND;
const LATE_AFTER_MS = 5 * SECOND;

/** One camera's player in a playback. It goes where the playback's clock is. */
export class CameraPlayback {
  readonly view = new Observable<CameraPlaybackView>({
    status: 'gap',
    mount: null,
    still: null,
    stepping: false,
    paused: true,
    rate: 1,
  });
  readonly trouble = new LaneTrouble();
  /** Told when the player has news that the clock may be waiting for. */
  onChange = (): void => {};
  canPlayFast = false;
  /** The time on the picture, or the time it is being taken to. */
  time = 0;
  private reel?: Span;
  private steppedFrom = 0;
  private aimedAt = 0;
  private heardAt = 0;
  private opening = new AbortController();
  private fetchingStill = new AbortController();

  constructor(private readonly parts: CameraPlaybackParts) {}

  get status(): CameraPlaybackView['status'] {
    return this.view.get().status;
  }

  /** It is loading after a failure, or slowly, and the others should not wait. */
  get isLate(): boolean {
    const slow = this.parts.clock.now() - this.aimedAt > LATE_AFTER_MS;
    return this.status === 'loading' && (slow || this.trouble.failures > 0);
  }

  /** Where the picture is by now, between two reports of the player. */
  get estimate(): number {
    const {paused, rate, status} = this.view.get();
    const since = this.parts.clock.now() - this.heardAt;
    const running = status === 'ready' && !paused;
    return (
      this.time +
      (running ? Math.min(since, 1.5 * PROGRESS_INTERVAL_MS) * rate : 0)
    );
  }

  /** The time of what is on screen, which during a step is still the last picture. */
  get pictureAt(): number {
    const {status, stepping} = this.view.get();
    return status === 'loading' && stepping ? this.steppedFrom : this.estimate;
  }

  /** The first moment from `time` on that this camera can show. */
  nextFootage(time: number): number {
    const from = holds(this.trouble.broken, time)
      ? this.trouble.broken.end
      : time;
    return Math.max(from, spanFrom(this.parts.spans, from)?.start ?? Infinity);
  }

  /** Keeps up with a clock that is running by itself. */
  follow(time: number): void {
    const now = this.parts.clock.now();
    if (this.isStuck(now)) {
      this.giveUp(this.trouble.whyStuck);
    }
    if (time - this.time > LANDING_TOLERANCE_MS) {
      // The clock has gone on without this lane, so its still is out of date.
      this.view.update({still: null});
    }
    const due = this.status !== 'waiting' || now >= this.trouble.retryAt;
    if (!holds(this.reel, time) && (due || this.nextFootage(time) > time)) {
      this.enter(time);
    }
  }

  /** Goes to `time`. A far jump is worth a still, which comes sooner than video. */
  jump(time: number, withStill: boolean): void {
    const {mount} = this.view.get();
    if (mount && holds(this.reel, time) && !this.trouble.fault) {
      if (this.status === 'ready') {
        this.trouble.failures = 0;
      }
      this.aimAt(time, withStill);
      mount.handle.current?.seek(toPlayerTime(this.reel, time));
    } else {
      this.enter(time, withStill);
    }
  }

  async capture(): Promise<Shot | null> {
    const {mount, status} = this.view.get();
    return status === 'ready' ? shoot(mount, this.estimate) : null;
  }

  drive(paused: boolean, rate: number): void {
    if (paused !== this.view.get().paused && this.status === 'ready') {
      this.heardAt = this.parts.clock.now();
    }
    // A new rate would start a paused iOS player for a moment.
    this.view.update(paused ? {paused} : {paused, rate});
  }

  /** Lets the player go. The next `follow` mounts a new one. */
  release(
    status: CameraPlaybackView['status'] = 'loading',
    problem?: Problem,
  ): void {
    this.opening.abort();
    this.fetchingStill.abort();
    this.reel = undefined;
    this.view.update({
      status,
      problem,
      mount: null,
      still: null,
      stepping: false,
    });
  }

  private async enter(time: number, withStill = true): Promise<void> {
    const recording = spanFrom(this.parts.spans, time);
    if (!holds(recording, time) || holds(this.trouble.broken, time)) {
      const status = holds(recording, time) ? 'broken' : 'gap';
      return status === this.status ? undefined : this.release(status);
    }
    this.release();
    const reel = (this.reel = reelAt(recording, time));
    const {signal} = (this.opening = new AbortController());
    this.trouble.fault = undefined;
    this.aimAt(time, withStill);
    try {
      const stream = await this.parts.open(reel, signal);
      if (!signal.aborted) {
        this.mount(stream, reel);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.giveUp(toProblem(error));
        this.onChange();
      }
    }
  }

  private async aimAt(time: number, withStill: boolean): Promise<void> {
    this.steppedFrom = this.time;
    this.time = time;
    this.aimedAt = this.heardAt = this.parts.clock.now();
    this.fetchingStill.abort();
    const stepping = !withStill && this.view.get().mount !== null;
    this.view.update({status: 'loading', still: null, stepping});
    if (withStill) {
      const {signal} = (this.fetchingStill = new AbortController());
      const still = await this.parts.stillAt(time, signal);
      if (!signal.aborted && this.status === 'loading') {
        this.view.update({still});
      }
    }
  }

  private mount({uri, headers, countSeconds}: OpenedStream, reel: Span): void {
    const meter = new ByteMeter(false, countSeconds);
    const startAt = toPlayerTime(reel, this.time);
    const mounted = (): boolean => this.view.get().mount === mount;
    const mount = createMount(
      {uri, headers, startAt, bufferMs: BUFFER_MS},
      {
        onLoad: ({canPlayFast}) => {
          this.canPlayFast = canPlayFast;
          // Both phone players lose a seek that is made before they have loaded.
          if (
            mounted() &&
            this.status === 'loading' &&
            this.time !== toClockTime(reel, startAt)
          ) {
            mount.handle.current?.seek(toPlayerTime(reel, this.time));
          }
        },
        // Paused at its very start, an iOS player reports no position.
        onReady: () => {
          if (mounted() && startAt === 0 && this.status === 'loading') {
            this.hear({position: 0, bufferedTo: 0}, reel);
          }
        },
        onProgress: progress => {
          if (mounted()) {
            meter.sample(progress, this.parts.clock.now());
            this.hear(progress, reel);
          }
        },
        onEnd: () => mounted() && this.finish(reel),
        onFault: fault => mounted() && (this.trouble.fault = fault),
      },
    );
    this.heardAt = this.parts.clock.now();
    this.view.update({mount});
  }

  private hear({position}: PlayerProgress, reel: Span): void {
    const time = Math.min(toClockTime(reel, position), reel.end);
    const landing = this.status === 'loading';
    if (landing) {
      const {paused, rate} = this.view.get();
      const overrun = paused ? 0 : PROGRESS_INTERVAL_MS * rate;
      const miss = time - this.time;
      if (
        miss < -LANDING_TOLERANCE_MS ||
        miss > LANDING_TOLERANCE_MS + overrun
      ) {
        return;
      }
    } else if (time <= this.time) {
      return;
    } else {
      this.trouble.played();
    }
    this.time = Math.max(time, this.time);
    this.heardAt = this.parts.clock.now();
    if (landing) {
      this.view.update({status: 'ready', still: null});
      this.onChange();
    }
  }

  /** A reel that ends well short of its recording has a hole at its end. */
  private finish(reel: Span): void {
    if (reel.end - this.estimate > 2 * SECOND) {
      this.trouble.broken = {start: this.time - SECOND, end: reel.end};
      this.release('broken');
    } else {
      this.time = reel.end;
      this.view.update({status: 'ready', still: null});
    }
    this.onChange();
  }

  private isStuck(now: number): boolean {
    const {mount, paused, status} = this.view.get();
    const expectsNews = mount && (status === 'loading' || !paused);
    return Boolean(expectsNews) && now - this.heardAt > this.trouble.patienceMs;
  }

  private giveUp(problem: Problem): void {
    const status = this.trouble.judge(
      problem,
      this.time,
      this.parts.clock.now(),
    );
    this.release(status, status === 'waiting' ? problem : undefined);
  }
}
