import {type Cancel, type Clock, every, SECOND} from '../clock';
import type {Span} from '../model';
import {Observable} from '../observable';
import type {CameraPlayback} from './cameraPlayback';
import {footageStep} from './footageStep';
import {LONGEST_GAP_MS, nextFootage} from './gaps';
import {keepInStep, pacesetters} from './pacing';
import type {RecordingList} from './recordingList';
import {clamp, SHORTEST_GAP_MS} from './spans';
import {type Speed, SUREST_RATE} from './speeds';

interface Skip extends Span {
  /** It was footage that would not play, rather than a gap. */
  broken: boolean;
}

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
/** Bad footage is passed no faster than this, since each skip costs requests. */
const BROKEN_PACE_MS = SECOND / 2;
const STEP_MS = SECOND / 2;
/** A step that took longer than this does not make the next one larger still. */
const LONGEST_STEP_MS = 3 * SECOND;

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
  private skippedAt = 0;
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
    this.target = this.time.get();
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
      this.requestLists(this.target);
      cameras.forEach(camera => camera.scrub(this.target));
    } else if (cameras.length) {
      this.finishStep();
      this.readClock();
      this.crossGap();
      cameras.forEach(camera => camera.follow(this.target));
      const bySeeks =
        speed > SUREST_RATE &&
        pacesetters(cameras).some(camera => !camera.canPlayFast);
      if (playing && bySeeks) {
        this.advanceBySeek(speed);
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

  private readClock(): void {
    // A late camera arrives where the clock was, and must not pull it back.
    pacesetters(this.attached)
      .filter(
        ({status, time}) => status === 'ready' && this.target - time > SECOND,
      )
      .forEach(camera => camera.jump(this.target));
    const active = pacesetters(this.attached);
    if (active.every(({status}) => status === 'ready')) {
      const ended = this.attached.filter(({status}) => status === 'ended');
      const reached = active.length
        ? Math.min(...active.map(({time}) => time))
        : Math.max(...ended.map(({time}) => time));
      this.target = Math.max(this.target, reached);
      this.time.set(this.target);
    }
  }

  /** Asks for whatever the lists lack between the clock and `until`. */
  private requestLists(until: number): void {
    for (const {index} of this.attached) {
      const edge = index.listedUntil(this.target);
      if (edge <= Math.min(until, this.target + LONGEST_GAP_MS)) {
        index.request(edge);
      }
    }
  }

  /** Skips what no camera can show. */
  private crossGap(): void {
    const {playing, speed, skipped: last} = this.state.get();
    const [start, now] = [this.target, this.parts.clock.now()];
    const {kind, at: end} = nextFootage(
      this.attached,
      start,
      this.parts.serverNow(),
    );
    this.requestLists(playing ? end + LIST_AHEAD_MS * speed : start);
    let skipped = now - this.skippedAt > SKIP_NOTICE_MS ? null : last;
    const broken = this.attached.some(({status}) => status === 'broken');
    const tooSoon = broken && now - this.skippedAt < BROKEN_PACE_MS;
    if (playing && kind === 'recorded' && end > start && !tooSoon) {
      const goesOn = broken && last?.broken && start - last.end < SECOND;
      if (end - start >= SHORTEST_GAP_MS || goesOn) {
        skipped = {start: goesOn ? last.start : start, end, broken};
        this.skippedAt = now;
      }
      this.jump(end);
    }
    this.state.update({atEnd: kind === 'end', skipped});
  }

  /** Where a player cannot run that fast, time advances by seeks instead. */
  private advanceBySeek(speed: Speed): void {
    const elapsed = this.parts.clock.now() - this.steppedAt;
    const active = pacesetters(this.attached);
    if (
      elapsed >= STEP_MS &&
      active.length &&
      active.every(({status}) => status === 'ready')
    ) {
      this.steppedAt += elapsed;
      const stride = Math.min(elapsed, LONGEST_STEP_MS) * speed;
      const end = Math.max(
        ...active.map(({index, time}) => index.recordedUntil(time)),
      );
      this.target = Math.min(this.target + stride, end - 1);
      this.attached.forEach(camera => camera.step(this.target));
    }
  }
}
