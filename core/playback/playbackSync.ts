import {type Cancel, type Clock, every, SECOND} from '../clock';
import type {Span} from '../model';
import {Observable} from '../observable';
import type {CameraPlayback} from './cameraPlayback';
import {clamp} from './spans';
import {type Speed, SUREST_RATE} from './speeds';

export interface Skip extends Span {
  /** Footage that would not play, rather than a gap. */
  broken: boolean;
}

export interface PlayState {
  playing: boolean;
  speed: Speed;
  ended: boolean;
  /** What was last passed over, for a notice. */
  skipped: Skip | null;
}

const TICK_MS = 50;
const SKIP_NOTICE_MS = 8 * SECOND;
/** In real time: a lane this far ahead of the slowest waits for it. */
const MOST_AHEAD_MS = 200;
const STEP_MS = SECOND / 2;
/** A step that took longer than this does not make the next one larger still. */
const LONGEST_STEP_MS = 3 * SECOND;

/**
 * One clock for up to four cameras. The clock is the slowest picture's own
 * time, and faster ones wait, so it can never run ahead of what is on screen.
 */
export class PlaybackSync {
  readonly time: Observable<number>;
  readonly state: Observable<PlayState>;
  /** Where the lanes are sent. While stepping, `time` follows once they arrive. */
  private target: number;
  private steppedAt = 0;
  private skippedAt = 0;
  private stopTicking?: Cancel;

  constructor(
    private readonly clock: Clock,
    readonly cameras: CameraPlayback[],
    readonly range: Span,
    startAt: number,
    speed: Speed = 1,
  ) {
    this.target = clamp(startAt, range.start, range.end - 1);
    this.time = new Observable(this.target);
    this.state = new Observable<PlayState>({
      playing: true,
      speed,
      ended: false,
      skipped: null,
    });
    cameras.forEach(lane => (lane.onChange = () => this.tick()));
  }

  /** Mounts the players. */
  attach(): void {
    this.stopTicking ??= every(this.clock, TICK_MS, () => this.tick());
    this.steppedAt = this.clock.now();
    this.tick();
  }

  /** Releases the players. The next `attach` is paused at the same moment. */
  detach(): void {
    this.stopTicking?.();
    this.stopTicking = undefined;
    this.state.update({playing: false});
    this.target = this.time.get();
    this.cameras.forEach(lane => lane.release());
  }

  play(): void {
    if (this.state.get().ended) {
      this.seek(this.range.start);
    }
    this.change({playing: true});
  }

  pause(): void {
    this.change({playing: false});
  }

  toggle(): void {
    return this.state.get().playing ? this.pause() : this.play();
  }

  setSpeed(speed: Speed): void {
    this.change({speed});
  }

  seek(time: number): void {
    this.state.update({ended: false, skipped: null});
    this.cameras.forEach(lane => lane.trouble.forgive());
    this.jump(clamp(Math.round(time), this.range.start, this.range.end - 1));
    this.tick();
  }

  /** Gives lanes a new player at the same moment, for a new token or size. */
  reload(lanes = this.cameras): void {
    lanes.filter(lane => lane.view.get().mount).forEach(lane => lane.release());
    this.tick();
  }

  private change(fields: Partial<PlayState>): void {
    this.steppedAt = this.clock.now();
    this.state.update(fields);
    this.tick();
  }

  private jump(time: number): void {
    this.target = time;
    this.steppedAt = this.clock.now();
    this.time.set(time);
    if (this.stopTicking) {
      this.cameras.forEach(lane => lane.jump(time, true));
    }
  }

  /** The lanes that the clock goes by. A late one counts only if all are late. */
  private get active(): CameraPlayback[] {
    const lanes = this.cameras.filter(
      ({status}) => status === 'ready' || status === 'loading',
    );
    const onTime = lanes.filter(lane => !lane.isLate);
    return onTime.length ? onTime : lanes;
  }

  private tick(): void {
    if (!this.stopTicking) {
      return;
    }
    // A late lane arrives where the clock was, and must not pull it back.
    this.active
      .filter(
        ({status, time}) => status === 'ready' && this.target - time > SECOND,
      )
      .forEach(lane => lane.jump(this.target, true));
    if (
      this.active.length &&
      this.active.every(lane => lane.status === 'ready')
    ) {
      this.target = Math.min(...this.active.map(lane => lane.time));
      this.time.set(this.target);
    }
    if (this.clock.now() - this.skippedAt > SKIP_NOTICE_MS) {
      this.state.update({skipped: null});
    }
    if (this.state.get().playing) {
      this.crossGap();
    }
    this.cameras.forEach(lane => lane.follow(this.target));

    const {playing, speed} = this.state.get();
    const stepping =
      speed > SUREST_RATE && this.active.some(lane => !lane.canPlayFast);
    if (playing && stepping) {
      this.step(speed);
    }
    this.keepInStep(playing && !stepping, speed);
  }

  /** Skips what no camera can show. */
  private crossGap(): void {
    const start = this.target;
    const end = Math.min(...this.cameras.map(lane => lane.nextFootage(start)));
    if (end === start) {
      return;
    }
    const broken = this.cameras.some(lane => lane.status === 'broken');
    if (end >= this.range.end) {
      this.state.update({playing: false, ended: true});
    } else {
      const last = this.state.get().skipped;
      const goesOn = broken && last?.broken && start - last.end < SECOND;
      this.state.update({
        skipped: {start: goesOn ? last.start : start, end, broken},
      });
      this.skippedAt = this.clock.now();
      this.jump(end);
    }
  }

  /** Where a player cannot run that fast, time advances by seeks instead. */
  private step(speed: Speed): void {
    const elapsed = this.clock.now() - this.steppedAt;
    if (
      elapsed >= STEP_MS &&
      this.active.every(lane => lane.status === 'ready')
    ) {
      this.steppedAt += elapsed;
      const stride = Math.min(elapsed, LONGEST_STEP_MS) * speed;
      this.target = Math.min(this.target + stride, this.range.end);
      this.cameras.forEach(lane => lane.jump(this.target, false));
    }
  }

  private keepInStep(running: boolean, speed: Speed): void {
    const {active} = this;
    const slowest = Math.min(...active.map(lane => lane.estimate));
    for (const lane of this.cameras) {
      const othersLoading = active.some(
        other => other !== lane && other.status === 'loading',
      );
      // One that waits goes on waiting until the slowest is nearly level.
      const allowed =
        (lane.view.get().paused ? MOST_AHEAD_MS / 2 : MOST_AHEAD_MS) * speed;
      const ahead = lane.estimate - slowest > allowed;
      lane.drive(!running || othersLoading || ahead, speed);
    }
  }
}
