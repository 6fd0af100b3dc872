import {MINUTE, SECOND} from '../clock';
import {type PlayerFault, PROGRESS_INTERVAL_MS} from '../player';

export interface Motion {
  paused: boolean;
  rate: number;
}

/** A `suspect` player is worth a check, and a `dead` one will be replaced. */
export type Health = 'well' | 'suspect' | 'dead';

const SUSPECT_AFTER_MS = {loading: 2 * SECOND, moving: SECOND};
/** An error counts only if no picture follows it, since iOS tells every player of one's error. */
const FAULT_GRACE_MS = {suspect: SECOND / 2, dead: 2.5 * SECOND};
/** Any start or seek may take this long, and only the rest counts as lost. */
const USUAL_LOADING_MS = SECOND;
const STEADY_AFTER_MS = 3 * SECOND;
/** Each check costs a segment, so the time between two of them doubles from this. */
const FIRST_CHECK_GAP_MS = 2 * SECOND;

/** Judges one player by whether its picture moves, not by what it claims. */
export class StallDetector {
  /** The time lost and not skipped since, by which a live picture is older than it need be. */
  stalledMs = 0;
  /** How much of that was lost in starting, which a new player would lose again. */
  slowStartMs = 0;
  fault?: {kind: PlayerFault; at: number};
  private phase: keyof typeof SUSPECT_AFTER_MS = 'loading';
  private position?: number;
  private playedMs = 0;
  private stalledAt = -Infinity;
  private lastCheck = {at: -Infinity, stalledMs: 0, gapMs: 0};

  constructor(
    /** When the player last showed something new, or was last asked to. */
    public quietSince: number,
    private motion: Motion,
    private readonly patienceMs: number,
  ) {}

  /** A player that fails sooner than this does not start the backoff anew. */
  get playedSteadily(): boolean {
    return this.playedMs >= STEADY_AFTER_MS;
  }

  onReady(now: number): void {
    if (this.position === undefined) {
      this.onPicture(now);
    }
  }

  onProgress(position: number, now: number): void {
    const step = (position - (this.position ?? position)) * SECOND;
    this.position = position;
    // Android's live position drops whenever its window slides, even in a stall.
    const wasMoving = now - this.quietSince < 2 * PROGRESS_INTERVAL_MS;
    const moved = step > 0 || (step < 0 && wasMoving);
    if (moved && this.phase === 'moving' && !this.motion.paused) {
      const played = step > 0 ? step / this.motion.rate : PROGRESS_INTERVAL_MS;
      this.playedMs += played;
      const lost = now - this.quietSince - played;
      this.stalledMs = Math.max(0, this.stalledMs + lost);
      this.stalledAt = lost > PROGRESS_INTERVAL_MS / 4 ? now : this.stalledAt;
    }
    if (moved || this.phase === 'loading') {
      this.onPicture(now);
    }
  }

  onSeek(position: number, now: number): void {
    const skippedMs = Math.abs(position - (this.position ?? position)) * SECOND;
    this.phase = 'loading';
    this.quietSince = now;
    this.stalledMs = Math.max(0, this.stalledMs - skippedMs);
    this.lastCheck.stalledMs = this.stalledMs;
  }

  onMotion(motion: Motion, now: number): void {
    if (this.motion.paused && this.phase === 'moving') {
      this.quietSince = now;
      this.fault &&= {...this.fault, at: now};
    }
    this.motion = motion;
  }

  /** A fault that names its cause outranks the vaguer ones that follow it. */
  onFault(kind: PlayerFault, now: number): void {
    if (!this.fault || this.fault.kind === 'other') {
      this.fault = {kind, at: this.fault?.at ?? now};
    }
  }

  onCheck(now: number): void {
    const {at, gapMs} = this.lastCheck;
    this.lastCheck = {
      at: now,
      stalledMs: this.stalledMs,
      gapMs: now - at > MINUTE ? FIRST_CHECK_GAP_MS : 2 * gapMs,
    };
  }

  health(now: number): Health {
    if (this.motion.paused && this.phase === 'moving') {
      return 'well';
    }
    const {lastCheck} = this;
    const quietMs = now - this.quietSince;
    const faultMs = now - (this.fault?.at ?? now);
    if (quietMs >= this.patienceMs || faultMs >= FAULT_GRACE_MS.dead) {
      return 'dead';
    }
    // Short stalls add up, but only while they go on.
    const stutters = now - this.stalledAt < SECOND;
    const lostMs =
      quietMs +
      (stutters ? Math.max(0, this.stalledMs - lastCheck.stalledMs) : 0);
    const troubled =
      lostMs >= SUSPECT_AFTER_MS[this.phase] ||
      faultMs >= FAULT_GRACE_MS.suspect;
    const checkDue =
      this.quietSince > lastCheck.at && now - lastCheck.at >= lastCheck.gapMs;
    return troubled && checkDue ? 'suspect' : 'well';
  }

  private onPicture(now: number): void {
    if (this.phase === 'loading') {
      this.slowStartMs = Math.max(0, now - this.quietSince - USUAL_LOADING_MS);
      this.lastCheck.stalledMs = this.stalledMs += this.slowStartMs;
    }
    this.phase = 'moving';
    this.quietSince = now;
    this.fault = undefined;
  }
}
