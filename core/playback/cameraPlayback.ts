import {SECOND} from '../clock';
import type {Span} from '../model';
import {Observable} from '../observable';
import {type Mount, shoot, type Shot, type Still} from '../player';
import type {Problem} from '../problem';
import type {StreamSource} from '../stream/streamSource';
import type {PlayerServices} from '../stream/streamState';
import {type FetchStill, PlaybackStills} from './playbackStills';
import {RecordingIndex, type RecordingList} from './recordingList';
import {RecordingPlayer} from './recordingPlayer';
import {SHORTEST_GAP_MS} from './spans';
import {WindowPlanner} from './windowPlanner';

interface CameraView {
  /**
   * `ended` shows a recording's last picture, `broken` is footage that will not
   * play, and `waiting` is for a server or link that fails.
   */
  status: 'gap' | 'loading' | 'ready' | 'ended' | 'broken' | 'waiting';
  problem?: Problem;
  hasPicture: boolean;
  mount: Mount | null;
  /** The picture of the moment sought, until the player has it. */
  still: Still | null;
  paused: boolean;
  rate: number;
}

export interface CameraParts {
  services: PlayerServices;
  serverNow(): number;
  loadList(time: number): void;
  source(window: Span): StreamSource;
  prefetch(window: Span, minWidth: number): void;
  stillAt: FetchStill;
}

const LATE_AFTER_MS = 5 * SECOND;
/** The next window is read this long, in real time, before the player's ends. */
const PREFETCH_AHEAD_MS = 5 * SECOND;

/** One camera in a playback. It goes where the playback's clock is, one window after another. */
export class CameraPlayback {
  readonly view = new Observable<CameraView>({
    status: 'loading',
    hasPicture: false,
    mount: null,
    still: null,
    paused: true,
    rate: 1,
  });
  readonly index: RecordingIndex;
  /** Called when the player has news that the clock may be waiting for. */
  onChange = (): void => {};
  private readonly planner: WindowPlanner;
  private readonly player: RecordingPlayer;
  private readonly stills: PlaybackStills;
  /** The time of a picture that stays up during a small step, in place of "Loading". */
  private heldPictureAt?: number;

  constructor(
    readonly id: string,
    private readonly parts: CameraParts,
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
      onNoFootage: (window, bad) => this.onNoFootage(window, bad),
      onChange: () => this.publish(),
      onArrival: () => {
        this.stills.hide();
        this.publish();
        this.onChange();
      },
    });
  }

  get status(): CameraView['status'] {
    const {phase} = this.player;
    const {index, time} = this;
    switch (phase.name) {
      case 'seeking':
        return phase.problem ? 'waiting' : 'loading';
      case 'showing':
        return 'ready';
      case 'ended':
        return index.isRecorded(time) ? 'ready' : 'ended';
    }
    if (index.isRecorded(time)) {
      return this.planner.pastBroken(time) > time ? 'broken' : 'loading';
    }
    if (index.isListed(time)) {
      return 'gap';
    }
    return index.list.problem ? 'waiting' : 'loading';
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

  /** It has no list yet, or has been loading for so long that the others should not wait. */
  get isLate(): boolean {
    const {phase} = this.player;
    const now = this.parts.services.clock.now();
    return phase.name === 'seeking'
      ? now - phase.since > LATE_AFTER_MS
      : phase.name === 'stopped';
  }

  /** The time of what is on screen, which during a step is still the last picture. */
  get pictureAt(): number {
    return this.stills.shown?.at ?? this.heldPictureAt ?? this.player.pictureAt;
  }

  async capture(): Promise<Shot | null> {
    const isOnPlayer = this.player.phase.name !== 'seeking';
    return isOnPlayer ? shoot(this.view.get().mount, this.pictureAt) : null;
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
    const ahead = time - player.time;
    if (player.holds(time)) {
      if (ahead > SECOND) {
        // The clock has gone on without this camera.
        this.stills.hide();
        player.retarget(time);
      } else if (player.isEndingWithin(PREFETCH_AHEAD_MS)) {
        const next = index.onFile(this.nextPossible(player.end));
        this.prefetch(planner.from(next), next);
      }
    } else if (
      player.phase.name !== 'ended' ||
      Math.abs(ahead) >= SHORTEST_GAP_MS
    ) {
      this.jump(time);
    } else if (index.isRecorded(time)) {
      this.heldPictureAt = this.pictureAt;
      this.open(planner.from(time), time);
    }
  }

  /** Goes to `time` behind a still, which comes sooner than video. */
  jump(time: number): void {
    this.heldPictureAt = undefined;
    this.goTo(time);
  }

  /** Goes a short way, and leaves the last picture up meanwhile. */
  step(time: number): void {
    this.heldPictureAt = this.view.get().hasPicture
      ? this.pictureAt
      : undefined;
    this.goTo(time);
  }

  prepare(clockTime: number): void {
    const time = this.index.onFile(clockTime);
    if (this.player.holds(time)) {
      this.stills.prefetch(time);
    } else {
      this.prefetch(this.planner.around(time), time);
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
    this.player.stop();
    this.publish();
  }

  private goTo(clockTime: number): void {
    const time = this.index.onFile(clockTime);
    if (!this.player.holds(time)) {
      return this.open(this.planner.around(time), time);
    }
    if (this.heldPictureAt === undefined) {
      this.stills.show(time);
    }
    this.player.seek(time);
    this.publish();
  }

  private open(window: Span | undefined, time: number): void {
    if (window) {
      this.stills.show(time);
      this.player.open(window, time);
    } else {
      this.stills.hide();
      this.player.stop(time);
    }
    this.publish();
  }

  private prefetch(window: Span | undefined, time: number): void {
    if (window) {
      this.stills.prefetch(time);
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
    const {status, stills} = this;
    const {phase, motion, streamState} = this.player;
    if (phase.name !== 'seeking' || phase.problem || this.isLate) {
      this.heldPictureAt = undefined;
    }
    const onPlayer = status === 'ready' || status === 'ended';
    const problem =
      phase.name === 'seeking' ? phase.problem : this.index.list.problem;
    this.view.update({
      status,
      problem: status === 'waiting' ? problem : undefined,
      hasPicture:
        onPlayer || stills.shown !== null || this.heldPictureAt !== undefined,
      mount: streamState.mount,
      still: stills.shown,
      paused: motion.paused || !streamState.player,
      rate: motion.rate,
    });
  }
}
