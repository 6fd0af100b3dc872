import {SECOND} from '../clock';
import type {Span} from '../model';
import {PROGRESS_INTERVAL_MS} from '../player';
import type {Problem} from '../problem';
import type {Motion} from '../stream/stallDetector';
import {StreamPlayer} from '../stream/streamPlayer';
import type {StreamSource} from '../stream/streamSource';
import type {PlayerServices, StreamState} from '../stream/streamState';
import {PlaybackWindow} from './playbackWindow';
import {crossesFiles} from './spans';

type Phase =
  | {name: 'stopped' | 'ended'}
  | {
      name: 'seeking';
      since: number;
      /** Where the player was, since it may report from there once more. */
      from?: number;
      /** Why the last try failed, until one succeeds. */
      problem?: Problem;
    }
  /** `since` is when the picture last changed, or was last asked to. */
  | {name: 'showing'; since: number};

interface Parts {
  services: PlayerServices;
  source(window: Span): StreamSource;
  files(): Span[];
  onChange(): void;
  /** The player has reached the time that was sought, or its window's end. */
  onArrival(): void;
  /** A working player is being replaced. */
  onSwitch(): void;
  /** The stream has failed for a reason other than its footage. */
  onFailure(): void;
  /** The server has no video for `bad`, or without it, no playlist that reaches the time. */
  onNoFootage(window: Span, bad?: Span): void;
}

const BUFFER_MS = 12 * SECOND;
const LANDING_TOLERANCE_MS = 0.75 * SECOND;
const USUAL_FRAME_RATE = 15;
const NO_WINDOW = new PlaybackWindow({start: 0, end: 0}, () => []);

/** Plays one window at a time on the stream layer, and tells its position as the clock's time. */
export class RecordingPlayer {
  phase: Phase = {name: 'stopped'};
  window = NO_WINDOW;
  /** The time on the picture, or the time that is being sought. */
  time = 0;
  motion: Motion = {paused: true, rate: 1};
  canPlayFast = false;
  minWidth = 0;
  private readonly stream: StreamPlayer;

  constructor(private readonly parts: Parts) {
    this.stream = new StreamPlayer(parts.services, {
      source: () => parts.source(this.window.asked),
      minWidth: () => this.minWidth,
      settings: list => {
        if (list) {
          this.window.setPlaylist(list);
        }
        return {bufferMs: BUFFER_MS, startAt: this.position};
      },
      events: {
        onLoad: ({canPlayFast}) => (this.canPlayFast = canPlayFast),
        // Paused at its very start, an iOS player reports no position.
        onReady: () => this.position === 0 && this.onProgress(0),
        onProgress: ({position}) => this.onProgress(position),
        onEnd: () => this.onEnd(),
      },
    });
    this.stream.state.subscribe(() => this.onStreamState(this.streamState));
  }

  get streamState(): StreamState {
    return this.stream.state.get();
  }

  /** How long a new picture has been due. */
  get waitedMs(): number {
    const {phase, motion} = this;
    const due =
      phase.name === 'seeking' || (phase.name === 'showing' && !motion.paused);
    return due ? this.now - phase.since : 0;
  }

  /** Where the picture is by now, between two reports of the player. */
  get estimate(): number {
    const since = this.phase.name === 'showing' ? this.waitedMs : 0;
    return (
      this.time + Math.min(since, 1.5 * PROGRESS_INTERVAL_MS) * this.motion.rate
    );
  }

  get hasPicture(): boolean {
    return this.phase.name === 'showing' || this.phase.name === 'ended';
  }

  get pictureAt(): number {
    return this.hasPicture
      ? Math.min(Math.round(this.estimate), this.window.end - 1)
      : this.time;
  }

  adjacentFrame(direction: 1 | -1): number | undefined {
    const frameRate = this.stream.rendition?.frameRate || USUAL_FRAME_RATE;
    return this.hasPicture
      ? this.window.adjacentFrame(this.time, direction, frameRate)
      : undefined;
  }

  setMinWidth(minWidth: number): void {
    if (minWidth !== this.minWidth) {
      this.minWidth = minWidth;
      this.stream.reconsider();
    }
  }

  open(window: Span, time: number): void {
    this.stop(time);
    this.window = new PlaybackWindow(window, this.parts.files);
    this.phase = {name: 'seeking', since: this.now};
    this.stream.start();
  }

  seek(time: number): void {
    this.phase = {
      from: this.time,
      ...this.phase,
      name: 'seeking',
      since: this.now,
    };
    this.time = time;
    this.stream.seek(this.position);
  }

  /** Moves the place at which the next try will start, while no player is loading. */
  retarget(time: number): void {
    if (!this.streamState.player) {
      this.time = time;
    }
  }

  drive(held: boolean, rate: number): void {
    const paused = held || this.phase.name === 'ended';
    if (paused !== this.motion.paused && this.phase.name === 'showing') {
      this.phase = {name: 'showing', since: this.now};
    }
    // A new rate would start a paused iOS player for a moment.
    this.motion = {paused, rate: paused ? this.motion.rate : rate};
    this.stream.drive(paused, this.motion.rate);
  }

  stop(time = this.time): void {
    this.time = time;
    this.phase = {name: 'stopped'};
    this.window = NO_WINDOW;
    this.stream.stop();
  }

  private get now(): number {
    return this.parts.services.clock.now();
  }

  private get position(): number {
    return this.window.secondsAt(this.time);
  }

  private onStreamState(state: StreamState): void {
    const {phase, window, parts} = this;
    const failure = 'failure' in state ? state.failure : undefined;
    const fallsShort = phase.name === 'seeking' && this.time >= window.end;
    const bad = failure?.badSeconds;
    // A server may refuse a range across files with any error, so one file is tried too.
    const mayRefuseGaps =
      failure?.kind === 'server' &&
      !bad &&
      crossesFiles(parts.files(), window.asked);
    if (failure?.kind === 'footage' || fallsShort || mayRefuseGaps) {
      return parts.onNoFootage(
        window.asked,
        bad && {start: window.timeAt(bad.start), end: window.timeAt(bad.end)},
      );
    }
    const switching = state.status === 'opening' && this.hasPicture;
    if (failure || switching) {
      this.time = Math.min(this.time, window.end - 1);
      this.phase = {
        name: 'seeking',
        since: this.now,
        problem: failure?.problem,
      };
    }
    if (switching) {
      parts.onSwitch();
    } else if (failure) {
      parts.onFailure();
    }
    if (state.status !== 'stopped') {
      parts.onChange();
    }
  }

  private onProgress(position: number): void {
    const {phase, window} = this;
    const time = window.timeAt(position);
    const landed = phase.name === 'seeking' && this.isLanding(time, phase.from);
    if (landed || (phase.name === 'showing' && time > this.time)) {
      this.time = Math.max(time, this.time);
      this.phase = {name: 'showing', since: this.now};
      if (this.time >= window.end - 1) {
        this.onEnd();
      } else if (landed) {
        this.parts.onArrival();
      }
    }
  }

  /** Whether a report is from the place that was sought. */
  private isLanding(time: number, from = Infinity): boolean {
    const {paused, rate} = this.motion;
    const miss = time - this.window.timeAt(this.position);
    // A busy app may get its first report late, when the player has run on.
    const overrun = paused
      ? 0
      : Math.max(PROGRESS_INTERVAL_MS, this.waitedMs) * rate;
    const stale = Math.abs(time - from) < Math.abs(miss) / 2;
    return (
      !stale &&
      miss >= -LANDING_TOLERANCE_MS &&
      miss <= LANDING_TOLERANCE_MS + overrun
    );
  }

  private onEnd(): void {
    const {phase, window, time, motion} = this;
    if (window.end - time <= SECOND * (1 + motion.rate / 2)) {
      this.time = window.end;
      this.phase = {name: 'ended'};
      this.parts.onArrival();
    } else if (phase.name === 'showing') {
      // The video has run out well before the end of its playlist.
      this.parts.onNoFootage(window.asked, {start: time, end: time + SECOND});
    }
  }
}
