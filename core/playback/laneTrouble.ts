import {backoffDelay} from '../backoff';
import {MINUTE, SECOND} from '../clock';
import type {Span} from '../model';
import type {PlayerFault} from '../player';
import type {Problem} from '../problem';

/** Silence is first taken for a slow link, and given longer each time. */
const SILENCES = [10, 20, 30].map(n => n * SECOND);
const AFTER_FAULT_MS = SECOND;
/**
 * What will not play is crossed in strides, so little good footage goes with it.
 * The first is 0: a lost token or a blip deserves a second try in place.
 */
const STRIDES = [0, 5, 10, 15, 30].map(n => n * SECOND);

/** A fault of the footage itself, which waiting will not mend. */
const isBadFootage = ({kind, status}: Problem): boolean =>
  ['notFound', 'badStream', 'tooLarge'].includes(kind) || status === 500;

/** What has gone wrong in one lane, and whether to wait or to skip. */
export class LaneTrouble {
  /** What the present player has reported. */
  fault?: PlayerFault;
  /** Footage that will not play. */
  broken?: Span;
  failures = 0;
  retryAt = 0;
  private hasPlayed = false;

  /** How long a player may show nothing new before it is given up. */
  get patienceMs(): number {
    return this.fault
      ? AFTER_FAULT_MS
      : (SILENCES[this.failures] ?? Math.max(...SILENCES));
  }

  get whyStuck(): Problem {
    if (!this.fault) {
      // iOS can meet missing footage with silence too, so the waiting has an end.
      const patient = this.failures < SILENCES.length - 1;
      return {kind: patient ? 'unreachable' : 'badStream'};
    }
    const decodable = this.fault === 'other' || this.hasPlayed;
    return {kind: decodable ? 'badStream' : 'unsupportedVideo'};
  }

  played(): void {
    this.failures = 0;
    this.hasPlayed = true;
  }

  /** So that the user's own seek or retry tries everything again. */
  forgive(): void {
    this.broken = undefined;
    this.failures = 0;
  }

  /** Counts a failure at `time` in the footage, and gives the lane's next status. */
  judge(
    problem: Problem,
    time: number,
    now: number,
  ): 'waiting' | 'broken' | 'loading' {
    const failures = this.failures++;
    if (!isBadFootage(problem)) {
      this.retryAt = now + backoffDelay(failures);
      return 'waiting';
    }
    const stride = STRIDES[failures] ?? MINUTE;
    this.broken = stride
      ? {start: time - MINUTE, end: time + stride}
      : undefined;
    return stride ? 'broken' : 'loading';
  }
}
