import {type Cancel, type Clock, every, SECOND} from '../clock';
import {Observable} from '../observable';
import type {CameraPlayback} from './cameraPlayback';
import {footageStep} from './footageStep';
import {
  isTooSoon,
  nextFootage,
  noticeOf,
  requestLists,
  type Skip,
} from './gaps';
import {catchUp, keepInStep, needsSeeks, nextSeek, timeReached} from './pacing';
import type {RecordingList} from './recordingList';
import {clamp} from './spans';
import type {Speed} from './speeds';

interface PlayState {
  playing: boolean;
  speed: Speed;
  /** There is no later footage yet. Play goes on when a list grows. */
  atEnd: boolean;
  scrubbing: boolean;
  /** What was last passed over, for a notice. */
  skipped: Skip | null;
}

export interface PlaybackCamera {
  id: string;
  list: RecordingList;
  /** The least width of rendition that its tile needs. */
  minWidth: number;
}

interface Parts {
  clock: Clock;
  serverNow(): number;
  createCamera(id: string): CameraPlayback;
}

const TICK_MS = 50;
const SKIP_NOTICE_MS = 8 * SECOND;
/** Lists are loaded this far ahead of play, in real time. */
const LIST_AHEAD_MS = 10 * SECOND;

/**
 * One clock for up to four cameras. The clock is the slowest picture's own
 * time, and faster ones wait, so it can never run ahead of what is on screen.
 */
export class PlaybackSync {
  readonly time: Observable<number>;
  readonly cameras = new Observable<CameraPlayback[]>([]);
  readonly state = new Observable<PlayState>({
    playing: true,
    speed: 1,
    atEnd: false,
    scrubbing: false,
    skipped: null,
  });
  /** Where the cameras are sent. While stepping, `time` follows once they arrive. */
  private target: number;
  private steppedAt = 0;
  /** A step that waits for the lists to reach the time `to`. */
  private pendingStep?: {from: number; ms: number; to: number};
  private stopTicking?: Cancel;

  constructor(
    private readonly parts: Parts,
    startAt: number,
  ) {
    this.target = this.upToNow(startAt);
    this.time = new Observable(this.target);
  }

  /** Cameras that stay keep their players, and the place, pause and speed stay too. */
  setCameras(wanted: PlaybackCamera[]): void {
    const before = this.cameras.get();
    const after = wanted.map(({id, list, minWidth}) => {
      const camera = this.cameraOf(id) ?? this.parts.createCamera(id);
      camera.onChange = () => this.tick();
      camera.configure(list, minWidth);
      return camera;
    });
    before.filter(old => !after.includes(old)).forEach(old => old.release());
    if (
      after.length !== before.length ||
      after.some((camera, index) => camera !== before[index])
    ) {
      this.cameras.set(after);
    }
    this.tick();
  }

  /** Mounts the players. */
  attach(): void {
    this.stopTicking ??= every(this.parts.clock, TICK_MS, () => this.tick());
    this.change({});
  }

  /** Releases the players. The next `attach` is paused at the same moment. */
  detach(): void {
    this.stopTicking?.();
    this.stopTicking = undefined;
    this.state.update({playing: false, scrubbing: false});
    this.moveTo(this.time.get());
    this.cameras.get().forEach(camera => camera.release());
  }

  play(): void {
    this.change({playing: true});
  }

  pause(): void {
    this.change({playing: false});
  }

  toggle(): void {
    this.change({playing: !this.state.get().playing});
  }

  setSpeed(speed: Speed): void {
    this.change({speed});
  }

  /** Fetches what a seek to `time` will need, short of video. */
  prepare(time: number): void {
    this.attached.forEach(camera => camera.prepare(this.upToNow(time)));
  }

  /** Shows stills of `time`, and loads no video until the next `seek`. */
  scrub(time: number): void {
    this.state.update({scrubbing: true, atEnd: false, skipped: null});
    this.moveTo(this.upToNow(time));
    this.tick();
  }

  seek(time: number): void {
    this.state.update({scrubbing: false, skipped: null});
    this.cameras.get().forEach(camera => camera.forgetFailures());
    this.jump(this.upToNow(time));
    this.tick();
  }

  /** Moves by that much footage, so a gap that all cameras share counts for nothing. */
  stepBy(byMs: number): void {
    const from = this.pendingStep?.from ?? this.time.get();
    const ms = byMs + (this.pendingStep?.ms ?? 0);
    const indexes = this.cameras.get().map(({index}) => index);
    const possible = indexes.flatMap(({list, recordings, unlisted}) =>
      list.problem ? [recordings] : [recordings, unlisted],
    );
    indexes.forEach(index => index.resetBackoff());
    this.pendingStep = {
      from,
      ms,
      to: this.upToNow(footageStep(possible, from, ms)),
    };
    this.finishStep();
  }

  /** Pauses, and moves all cameras by one frame of the given one, unless that is loading. */
  stepFrame(direction: 1 | -1, cameraId: string): void {
    this.pause();
    const time = this.cameraOf(cameraId)?.adjacentFrame(direction);
    if (time !== undefined) {
      this.moveTo(time);
      this.attached.forEach(camera => camera.step(time));
    }
  }

  private get attached(): CameraPlayback[] {
    return this.stopTicking ? this.cameras.get() : [];
  }

  private cameraOf(id: string): CameraPlayback | undefined {
    return this.cameras.get().find(camera => camera.id === id);
  }

  private upToNow(time: number): number {
    return Math.round(clamp(time, 0, this.parts.serverNow() - SECOND));
  }

  private change(fields: Partial<PlayState>): void {
    this.steppedAt = this.parts.clock.now();
    this.state.update(fields);
    this.tick();
  }

  private moveTo(time: number): void {
    this.target = time;
    this.pendingStep = undefined;
    this.steppedAt = this.parts.clock.now();
    this.time.set(time);
  }

  private jump(time: number): void {
    this.moveTo(time);
    this.attached.forEach(camera => camera.jump(time));
  }

  private tick(): void {
    const cameras = this.attached;
    const {playing, speed, scrubbing} = this.state.get();
    if (scrubbing) {
      requestLists(cameras, {start: this.target, end: this.target});
      cameras.forEach(camera => camera.scrub(this.target));
    } else if (cameras.length) {
      this.finishStep();
      catchUp(cameras, this.target);
      const reached = timeReached(cameras, this.target);
      if (reached !== undefined) {
        this.time.set((this.target = reached));
      }
      this.crossGap(cameras);
      cameras.forEach(camera => camera.follow(this.target));
      const bySeeks = playing && needsSeeks(cameras, speed);
      const now = this.parts.clock.now();
      const next =
        bySeeks && nextSeek(cameras, this.target, now - this.steppedAt, speed);
      if (next) {
        [this.target, this.steppedAt] = [next, now];
        cameras.forEach(camera => camera.step(next));
      }
      keepInStep(cameras, playing && !bySeeks, speed);
    }
  }

  private finishStep(): void {
    if (this.pendingStep) {
      const {from, ms, to} = this.pendingStep;
      const indexes = this.cameras.get().map(({index}) => index);
      const lacking = indexes.filter(
        index => !index.list.problem && !index.isListed(to),
      );
      lacking.forEach(index => index.request(to));
      if (!lacking.length) {
        this.seek(
          footageStep(
            indexes.map(({recordings}) => recordings),
            from,
            ms,
          ),
        );
      }
    }
  }

  /** Skips what no camera can show. */
  private crossGap(cameras: CameraPlayback[]): void {
    const {playing, speed, skipped: last} = this.state.get();
    const [start, at] = [this.target, this.parts.clock.now()];
    const {kind, at: end} = nextFootage(cameras, start, this.parts.serverNow());
    requestLists(cameras, {
      start,
      end: playing ? end + LIST_AHEAD_MS * speed : start,
    });
    const broken = cameras.some(({status}) => status === 'broken');
    const skip = {start, end, broken, at};
    let skipped = last && at - last.at < SKIP_NOTICE_MS ? last : null;
    if (
      playing &&
      kind === 'recorded' &&
      end > start &&
      !isTooSoon(skip, last)
    ) {
      skipped = noticeOf(skip, last);
      this.jump(end);
    }
    this.state.update({atEnd: kind === 'end', skipped});
  }
}
