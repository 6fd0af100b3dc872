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
import {holds, spanAt} from './spans';
import {footageStep} from './footageStep';
import {type FetchStill, PlaybackStills} from './playbackStills';
import {RecordingIndex, type RecordingList} from './recordingList';

export interface CameraPlaybackView {
  /** `broken` footage will not play; `waiting` is for a server that is away. */
  status: 'gap' | 'loading' | 'ready' | 'ended' | 'broken' | 'waiting';
  hasPicture: boolean;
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
  serverNow(): number;
  loadList(time: number): void;
  open(
    reel: Span,
    minWidth: number,
    signal: AbortSignal,
  ): Promise<OpenedStream>;
  stillAt: FetchStill;
}

const BUFFER_MS = 12 * SECOND;
const LANDING_TOLERANCE_MS = 0.75 * SECOND;
const LATE_AFTER_MS = 5 * SECOND;

/** One camera's player in a playback. It goes where the playback's clock is. */
export class CameraPlayback {
  readonly view = new Observable<CameraPlaybackView>({
    status: 'loading',
    hasPicture: false,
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
  private minWidth = 0;
  readonly index: RecordingIndex;
  private readonly stills: PlaybackStills;

  constructor(
    readonly id: string,
    private readonly parts: CameraPlaybackParts,
  ) {
    this.index = new RecordingIndex({now: parts.serverNow}, parts.loadList);
    this.stills = new PlaybackStills(
      parts.clock,
      parts.stillAt,
      still => this.status === 'loading' && this.show({still}),
    );
    this.aimedAt = parts.clock.now();
  }

  configure(list: RecordingList, minWidth: number): void {
    this.index.set(list);
    if (
      this.reel &&
      Number.isFinite(minWidth) !== Number.isFinite(this.minWidth)
    ) {
      this.release();
    }
    this.minWidth = minWidth;
  }

  get isUnsupported(): boolean {
    return this.view.get().problem?.kind === 'unsupportedVideo';
  }

  get recordedUntil(): number {
    return spanAt(this.index.recordings, this.time)?.end ?? this.time;
  }

  isRecorded(time: number): boolean {
    return spanAt(this.index.recordings, time) !== undefined;
  }

  forgetFailures(): void {
    this.trouble.forgive();
    this.index.resetBackoff();
  }

  prepare(time: number): void {
    if (this.isRecorded(time)) {
      this.stills.prefetch(time);
    }
  }

  scrub(time: number): void {
    if (!this.isRecorded(time)) {
      this.enter(time);
    } else if (this.reel || this.status !== 'loading' || time !== this.time) {
      if (this.reel || this.status !== 'loading') {
        this.release();
      }
      this.time = time;
      this.stills.scrub(time);
    }
  }

  adjacentFrame(direction: 1 | -1): number | undefined {
    return this.status === 'ready' || this.status === 'ended'
      ? footageStep(
          [this.index.list.files],
          this.time,
          direction * Math.round(SECOND / 15),
        )
      : undefined;
  }

  step(time: number): void {
    this.jump(time, false);
  }

  private show(fields: Partial<CameraPlaybackView>): void {
    const {status, still, stepping} = {...this.view.get(), ...fields};
    const hasPicture =
      status === 'ready' || status === 'ended' || still !== null || stepping;
    this.view.update({...fields, hasPicture});
  }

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
  nextPossible(time: number): number {
    const from = holds(this.trouble.broken, time)
      ? this.trouble.broken.end
      : time;
    return this.index.nextPossible(from);
  }

  /** Keeps up with a clock that is running by itself. */
  follow(time: number): void {
    const now = this.parts.clock.now();
    if (this.isStuck(now)) {
      this.giveUp(this.trouble.whyStuck);
    }
    if (time - this.time > LANDING_TOLERANCE_MS) {
      // The clock has gone on without this lane, so its still is out of date.
      this.show({still: null});
    }
    const due = this.status !== 'waiting' || now >= this.trouble.retryAt;
    if (!holds(this.reel, time) && (due || this.nextPossible(time) > time)) {
      this.enter(time);
    }
  }

  /** Goes to `time`. A far jump is worth a still, which comes sooner than video. */
  jump(time: number, withStill = true): void {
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
    this.show(paused ? {paused} : {paused, rate});
  }

  /** Lets the player go. The next `follow` mounts a new one. */
  release(
    status: CameraPlaybackView['status'] = 'loading',
    problem?: Problem,
  ): void {
    this.opening.abort();
    this.stills.cancel();
    this.reel = undefined;
    this.show({
      status,
      problem,
      mount: null,
      still: null,
      stepping: false,
    });
  }

  private async enter(time: number, withStill = true): Promise<void> {
    const recording = spanAt(this.index.recordings, time);
    if (
      !recording &&
      this.status === 'ended' &&
      Math.abs(time - this.time) < SECOND
    ) {
      return;
    }
    if (!recording && !this.index.isListed(time)) {
      const {problem} = this.index.list;
      return this.release(problem ? 'waiting' : 'loading', problem);
    }
    if (!recording || holds(this.trouble.broken, time)) {
      return this.release(recording ? 'broken' : 'gap');
    }
    this.release();
    const reel = (this.reel = reelAt(recording, time));
    const {signal} = (this.opening = new AbortController());
    this.trouble.fault = undefined;
    this.aimAt(time, withStill);
    try {
      const stream = await this.parts.open(reel, this.minWidth, signal);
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

  private aimAt(time: number, withStill: boolean): void {
    this.steppedFrom = this.time;
    this.time = time;
    this.aimedAt = this.heardAt = this.parts.clock.now();
    const stepping = !withStill && this.view.get().mount !== null;
    this.show({status: 'loading', still: null, stepping});
    if (withStill) {
      this.stills.show(time);
    } else {
      this.stills.cancel();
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
    this.show({mount});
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
      this.show({status: 'ready', still: null});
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
      this.show({
        status: this.isRecorded(reel.end) ? 'ready' : 'ended',
        still: null,
      });
    }
    this.onChange();
  }

  private isStuck(now: number): boolean {
    const {mount, paused, status} = this.view.get();
    const expectsNews =
      mount && (status === 'loading' || (status === 'ready' && !paused));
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
