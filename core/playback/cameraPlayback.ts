import {SECOND} from '../clock';
import type {Span} from '../model';
import {Observable} from '../observable';
import {type Mount, shoot, type Shot} from '../player';
import type {StreamSource} from '../stream/streamSource';
import type {PlayerServices} from '../stream/streamState';
import {type CameraStatus, FIRST_VIEW, statusOf} from './cameraView';
import {type FetchStill, PlaybackStills} from './playbackStills';
import {RecordingIndex, type RecordingList} from './recordingList';
import {RecordingPlayer} from './recordingPlayer';
import {SHORTEST_GAP_MS} from './spans';
import {WindowPlanner} from './windowPlanner';

interface Parts {
  services: PlayerServices;
  serverNow(): number;
  loadList(time: number): void;
  source(window: Span): StreamSource;
  prefetch(window: Span, minWidth: number): void;
  cancelPrefetch(): void;
  stillAt: FetchStill;
}

const BUFFERING_AFTER_MS = 2 * SECOND;
const LATE_AFTER_MS = 5 * SECOND;
/** The next window is read this long, in real time, before the player's ends. */
const PREFETCH_AHEAD_MS = 5 * SECOND;

/** One camera in a playback. It goes where the playback's clock is, one window after another. */
export class CameraPlayback {
  readonly view = new Observable(FIRST_VIEW);
  readonly index: RecordingIndex;
  /** Called when the player has news that the clock may be waiting for. */
  onChange = (): void => {};
  private readonly planner: WindowPlanner;
  private readonly player: RecordingPlayer;
  private readonly stills: PlaybackStills;
  /** The picture that stays up during a step or a change of window, in place of "Loading". */
  private held?: {at: number; mount: Mount};

  constructor(
    readonly id: string,
    private readonly parts: Parts,
  ) {
    const {services, serverNow, loadList, stillAt, source} = parts;
    this.index = new RecordingIndex({now: serverNow}, loadList);
    this.planner = new WindowPlanner(this.index);
    this.stills = new PlaybackStills(services.clock, stillAt, () =>
      this.publish(),
    );
    this.player = new RecordingPlayer({
      services,
      source,
      files: () => this.index.list.files,
      onSwitch: () => this.stills.show(this.time),
      onFailure: () => this.planner.recordFailure(),
      onNoFootage: (window, bad) => this.onNoFootage(window, bad),
      onChange: () => this.publish(),
      onArrival: () => {
        this.stills.hide();
        this.publish();
        this.onChange();
      },
    });
  }

  get status(): CameraStatus['status'] {
    return statusOf(this.player, this.index, this.planner).status;
  }

  /** The time on the picture, or the time that it is being taken to. */
  get time(): number {
    return this.player.time;
  }

  get canPlayFast(): boolean {
    return this.player.canPlayFast;
  }

  get estimate(): number {
    return this.player.estimate;
  }

  /** The others should not wait for it: it has no list yet, is slow, or is in bad footage. */
  get isLate(): boolean {
    const {phase, waitedMs} = this.player;
    const inDoubt =
      phase.name === 'seeking' &&
      this.planner.brokenBefore(this.time) !== undefined;
    return inDoubt || phase.name === 'stopped' || waitedMs > LATE_AFTER_MS;
  }

  /** The time of what is on screen, which during a step is still the last picture. */
  get pictureAt(): number {
    return this.stills.shown?.at ?? this.held?.at ?? this.player.pictureAt;
  }

  async capture(): Promise<Shot | null> {
    return this.player.hasPicture
      ? shoot(this.view.get().mount, this.pictureAt)
      : null;
  }

  /** The first moment from `time` on that this camera may be able to show. */
  nextPossible(time: number): number {
    return this.index.nextPossible(this.planner.pastBroken(time));
  }

  adjacentFrame(direction: 1 | -1): number | undefined {
    return this.player.adjacentFrame(direction);
  }

  configure(list: RecordingList, minWidth: number): void {
    this.index.set(list);
    this.player.setMinWidth(minWidth);
  }

  /** Keeps up with a clock that is running by itself. */
  follow(clockTime: number): void {
    const {player, planner, index} = this;
    const time = index.onFile(clockTime);
    const {paused, rate} = player.motion;
    const ahead = time - player.time;
    if (player.window.holds(time)) {
      if (ahead > SECOND) {
        // The clock has gone on without this camera.
        this.stills.hide();
        player.retarget(time);
      } else if (
        !paused &&
        player.hasPicture &&
        player.window.end - time < PREFETCH_AHEAD_MS * rate
      ) {
        const next = index.onFile(this.nextPossible(player.window.end));
        this.prefetch(planner.from(next));
      }
    } else if (
      player.phase.name !== 'ended' ||
      Math.abs(ahead) >= SHORTEST_GAP_MS
    ) {
      this.jump(time);
    } else if (index.isRecorded(time)) {
      this.holdPicture();
      this.open(planner.from(time), time);
    }
  }

  /** Goes to `time` behind a still, which comes sooner than video. */
  jump(time: number): void {
    this.held = undefined;
    this.goTo(time);
  }

  /** Goes a short way, and leaves the last picture up meanwhile. */
  step(time: number): void {
    this.holdPicture();
    this.goTo(time);
  }

  prepare(clockTime: number): void {
    const time = this.index.onFile(clockTime);
    if (this.index.isRecorded(time)) {
      this.stills.prefetch(time);
    }
    if (!this.player.window.holds(time)) {
      this.prefetch(this.planner.around(time));
    }
  }

  scrub(clockTime: number): void {
    const time = this.index.onFile(clockTime);
    this.player.stop(time);
    if (this.index.isRecorded(time)) {
      this.stills.scrub(time);
    } else {
      this.stills.hide();
    }
    this.publish();
  }

  drive(paused: boolean, rate: number): void {
    this.player.drive(paused, rate);
    this.publish();
  }

  /** Has the next `jump` try everything again at once. */
  forgetFailures(): void {
    this.planner.reset();
    this.index.resetBackoff();
    if (this.status === 'waiting') {
      this.player.stop();
    }
  }

  /** Lets the player go. The next `follow` mounts a new one. */
  release(): void {
    this.stills.cancel();
    this.parts.cancelPrefetch();
    this.player.stop();
    this.publish();
  }

  private goTo(clockTime: number): void {
    const time = this.index.onFile(clockTime);
    if (!this.player.window.holds(time)) {
      return this.open(this.planner.around(time), time);
    }
    this.showStill(time);
    this.player.seek(time);
    this.publish();
  }

  private open(window: Span | undefined, time: number): void {
    if (window) {
      this.showStill(time);
      this.player.open(window, time);
    } else {
      this.stills.hide();
      this.player.stop(time);
    }
    this.publish();
  }

  private holdPicture(): void {
    const {hasPicture, pictureAt, streamState} = this.player;
    if (hasPicture && streamState.mount) {
      this.held = {at: pictureAt, mount: streamState.mount};
    }
  }

  /** Covers the wait for video with a still, unless the last picture does that. */
  private showStill(time: number): void {
    if (!this.held) {
      this.stills.show(time);
    }
  }

  private prefetch(window?: Span): void {
    if (window) {
      this.parts.prefetch(window, this.player.minWidth);
    }
  }

  private onNoFootage(window: Span, bad?: Span): void {
    const {planner, time} = this;
    if (bad) {
      planner.recordBroken(bad, time);
    } else {
      planner.recordRefusal(window, time);
    }
    this.open(planner.from(time), time);
  }

  private publish(): void {
    const {player, index, planner} = this;
    const {hasPicture, motion, streamState, waitedMs} = player;
    const status = statusOf(player, index, planner);
    const still = this.stills.shown;
    if (status.status !== 'loading' || this.isLate) {
      this.held = undefined;
    }
    const heldMount = this.held?.mount ?? null;
    this.view.update({
      problem: undefined,
      ...status,
      hasPicture: hasPicture || still !== null || this.held !== undefined,
      buffering: waitedMs > BUFFERING_AFTER_MS,
      mount: streamState.mount,
      lastMount: heldMount === streamState.mount ? null : heldMount,
      still,
      // A player that loads beside the check waits for it, so that no footage passes unseen.
      paused: motion.paused || !streamState.player?.opened,
      rate: motion.rate,
    });
  }
}
