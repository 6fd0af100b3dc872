import {SECOND} from '../clock';
import type {Span} from '../model';
import {PROGRESS_INTERVAL_MS} from '../player';
import type {Problem} from '../problem';
import type {MediaList} from '../stream/mediaList';
import type {Motion} from '../stream/stallDetector';
import {StreamPlayer} from '../stream/streamPlayer';
import type {StreamSource} from '../stream/streamSource';
import type {PlayerServices, StreamState} from '../stream/streamState';
import {footageStep} from './footageStep';
import {SHORTEST_GAP_MS, spanFrom} from './spans';
import {TimeMap} from './timeMap';

export type PlayerPhase =
  | {name: 'stopped'; window?: undefined}
  | {
      name: 'seeking';
      window: Span;
      since: number;
      /** Where the player was, since it may report from there once more. */
      from?: number;
      /** Why the last try failed, until one succeeds. */
      problem?: Problem;
    }
  | {name: 'showing'; window: Span; reportedAt: number}
  | {name: 'ended'; window: Span};

export interface RecordingPlayerParts {
  services: PlayerServices;
  source(window: Span): StreamSource;
  files(): Span[];
  onChange(): void;
  /** The player has reached the time that was sought, or its window's end. */
  onArrival(): void;
  /** A working player is about to be replaced. */
  onSwitch(): void;
  /** The server has no playlist that reaches the time, or else no video for `bad`. */
  onNoFootage(window: Span, bad?: Span): void;
}

const BUFFER_MS = 12 * SECOND;
const LANDING_TOLERANCE_MS = 0.75 * SECOND;
/** A playlist's lengths may add up to this much more than its last file. */
const OVERSHOOT_MS = SECOND / 4;
const USUAL_FRAME_RATE = 15;

/** Plays one window at a time on the stream layer, and speaks in the clock's time. */
export class RecordingPlayer {
  phase: PlayerPhase = {name: 'stopped'};
  /** The time on the picture, or the time that is being sought. */
  time = 0;
  motion: Motion = {paused: true, rate: 1};
  canPlayFast = false;
  minWidth = 0;
  private readonly stream: StreamPlayer;
  private mapped?: {window: Span; list?: MediaList; map: TimeMap};

  constructor(private readonly parts: RecordingPlayerParts) {
    this.stream = new StreamPlayer(parts.services, {
      source: () => parts.source(this.window),
      minWidth: () => this.minWidth,
      settings: list => ({bufferMs: BUFFER_MS, startAt: this.position(list)}),
      events: {
        onLoad: ({canPlayFast}) => (this.canPlayFast = canPlayFast),
        // Paused at its very start, an iOS player reports no position.
        onReady: () => this.position() === 0 && this.onProgress(0),
        onProgress: ({position}) => this.onProgress(position),
        onEnd: () => this.onEnd(),
      },
    });
    this.stream.state.subscribe(() => this.onStreamState(this.streamState));
  }

  get streamState(): StreamState {
    return this.stream.state.get();
  }

  /** Where the picture is by now, between two reports of the player. */
  get estimate(): number {
    const {phase, motion, time} = this;
    if (phase.name !== 'showing' || motion.paused) {
      return time;
    }
    const since = this.now - phase.reportedAt;
    return time + Math.min(since, 1.5 * PROGRESS_INTERVAL_MS) * motion.rate;
  }

  /** Where the next window must take over. A server may end a playlist before the window's end. */
  get end(): number {
    const reached = this.stream.list ? this.map().end : Infinity;
    const fileEnd =
      spanFrom(this.parts.files(), reached - OVERSHOOT_MS)?.end ?? Infinity;
    const endsWithFile = Math.abs(fileEnd - reached) < SHORTEST_GAP_MS;
    return Math.min(endsWithFile ? fileEnd : reached, this.window.end);
  }

  holds(time: number): boolean {
    return (
      this.phase.name !== 'stopped' &&
      time >= this.window.start &&
      time < this.end
    );
  }

  get pictureAt(): number {
    const time = Math.round(this.estimate);
    return this.phase.window ? Math.min(time, this.end - 1) : time;
  }

  isEndingWithin(realMs: number): boolean {
    const {paused, rate} = this.motion;
    return (
      this.phase.name === 'showing' &&
      !paused &&
      this.end - this.time < realMs * rate
    );
  }

  /** The middle of the next or previous frame, so that no rounding can miss it. */
  adjacentFrame(direction: 1 | -1): number | undefined {
    const {list} = this.stream;
    if (!list || this.phase.name === 'seeking') {
      return undefined;
    }
    const rate = this.frameRate;
    const frame = Math.floor(this.position() * rate + 0.01);
    const seconds = (frame + direction + 0.5) / rate;
    const time = this.map().timeAt(seconds);
    if (seconds < list.seconds && this.holds(time)) {
      return time;
    }
    const edge = direction > 0 ? this.end : this.window.start;
    const beyond = footageStep(
      [this.parts.files()],
      edge,
      Math.round((direction * SECOND) / rate / 2),
    );
    return beyond === edge ? undefined : beyond;
  }

  setMinWidth(minWidth: number): void {
    if (minWidth !== this.minWidth) {
      this.minWidth = minWidth;
      this.stream.reconsider();
    }
  }

  open(window: Span, time: number): void {
    this.stop(time);
    this.phase = {name: 'seeking', window, since: this.now};
    this.stream.start();
  }

  seek(time: number): void {
    const {phase, window} = this;
    const from = phase.name === 'seeking' ? phase.from : this.time;
    const problem = phase.name === 'seeking' ? phase.problem : undefined;
    this.time = time;
    this.phase = {name: 'seeking', window, since: this.now, from, problem};
    this.stream.seek(this.position());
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
      this.phase = {...this.phase, reportedAt: this.now};
    }
    // A new rate would start a paused iOS player for a moment.
    this.motion = {paused, rate: paused ? this.motion.rate : rate};
    this.stream.drive(paused, this.motion.rate);
  }

  stop(time = this.time): void {
    this.time = time;
    this.phase = {name: 'stopped'};
    this.stream.stop();
  }

  private get now(): number {
    return this.parts.services.clock.now();
  }

  private get window(): Span {
    return this.phase.window ?? {start: this.time, end: this.time};
  }

  private get frameRate(): number {
    return this.stream.rendition?.frameRate || USUAL_FRAME_RATE;
  }

  private map(list = this.stream.list): TimeMap {
    const {window} = this;
    if (this.mapped?.window !== window || (list && list !== this.mapped.list)) {
      this.mapped = {
        window,
        list,
        map: new TimeMap(window, this.parts.files(), list),
      };
    }
    return this.mapped.map;
  }

  /** The position of `time`, short of the very end, where a player shows nothing. */
  private position(list = this.stream.list): number {
    const last = (list?.seconds ?? Infinity) - 0.5 / this.frameRate;
    return Math.min(this.map(list).secondsAt(this.time), Math.max(0, last));
  }

  private onStreamState(state: StreamState): void {
    const {phase, window, parts} = this;
    const failure = 'failure' in state ? state.failure : undefined;
    if (phase.name === 'stopped') {
      return;
    }
    if (failure?.kind === 'footage') {
      const {badSeconds: bad} = failure;
      const map = this.map();
      return parts.onNoFootage(
        window,
        bad && {start: map.timeAt(bad.start), end: map.timeAt(bad.end)},
      );
    }
    if (phase.name === 'seeking' && this.time >= this.end) {
      return parts.onNoFootage(window);
    }
    if (failure || (state.status === 'opening' && phase.name !== 'seeking')) {
      this.time = Math.min(this.time, window.end - 1);
      this.phase = {
        name: 'seeking',
        window,
        since: this.now,
        problem: failure?.problem,
      };
      if (!failure) {
        parts.onSwitch();
      }
    }
    parts.onChange();
  }

  private onProgress(position: number): void {
    const {phase, window} = this;
    const time = this.map().timeAt(position);
    if (
      phase.name === 'ended' ||
      (phase.name === 'seeking'
        ? !this.isLanding(time, phase.from)
        : time <= this.time)
    ) {
      return;
    }
    this.time = Math.max(time, this.time);
    this.phase = {name: 'showing', window, reportedAt: this.now};
    if (this.time >= this.end - 1) {
      this.onEnd();
    } else if (phase.name === 'seeking') {
      this.parts.onArrival();
    }
  }

  /** Whether a report is from the place that was sought. */
  private isLanding(time: number, from?: number): boolean {
    const {paused, rate} = this.motion;
    const sought = this.map().timeAt(this.position());
    const miss = time - sought;
    const overrun = paused ? 0 : PROGRESS_INTERVAL_MS * rate;
    const stale =
      from !== undefined && Math.abs(time - from) < Math.abs(miss) / 2;
    return (
      !stale &&
      miss >= -LANDING_TOLERANCE_MS &&
      miss <= LANDING_TOLERANCE_MS + overrun
    );
  }

  private onEnd(): void {
    const {phase, window, end, time, motion} = this;
    if (end - time <= SECOND * (1 + motion.rate / 2)) {
      this.time = end;
      this.phase = {name: 'ended', window};
      this.parts.onArrival();
    } else if (phase.name === 'showing') {
      // The video has run out well before the end of its playlist.
      this.parts.onNoFootage(window, {start: time, end: time + SECOND});
    }
  }
}
