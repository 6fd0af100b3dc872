import {type Clock, MINUTE, SECOND} from '../clock';
import type {Log} from '../log';
import {Timer} from '../timer';
import type {Timing} from './segmentTrial';

export interface Probe extends Timing {
  /** What the rendition that was tried would ask of the link. */
  bitsPerSecond: number;
  /** How long its playlist took, which is mostly the link's delay. */
  roundTripMs: number;
}

export interface LinkUser {
  /** Claims anew, because the capacity has changed. */
  reconsider(): void;
  /** Tries one segment of the next rendition up. */
  probe(signal: AbortSignal): Promise<Probe>;
}

interface Terms {
  /** The user can do without video while there is no room. */
  mayWait?: boolean;
  /** It takes its lowest bitrate until the link has been measured. */
  startsLow: boolean;
}

interface Claim {
  /** The bitrates that the user could play, lowest first. */
  bitrates: number[];
  /** The one that it was given, or 0. */
  granted: number;
  starvedAt?: number;
}

/** One slow camera says nothing of the link, so this share of the players must starve. */
const STARVED_SHARE = 1 / 3;
const STARVED_FOR_MS = 10 * SECOND;
/** After a cut, what was already on its way must arrive before the link is judged again. */
const SETTLE_MS = 3 * SECOND;
/** A cut is deep, so that the starving ends at once. The trial that follows gives back what it can. */
const KEPT_SHARE = 0.42;
const USABLE_SHARE = 0.6;
const NEVER_RAISED = {at: -Infinity, from: 0};
const PROBE_DELAYS = [1, 5, 10, 15].map(seconds => seconds * SECOND);
const MOST_RELAPSES = 4;

const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

const demandOf = (claims: Claim[]): number => sum(claims.map(c => c.granted));

/**
 * Shares the link among all players. Its capacity is cut when they starve,
 * and raised to what a trial segment shows while any player wants more.
 */
export class LinkBudget {
  private readonly claims = new Map<LinkUser, Claim>();
  private readonly timer: Timer;
  private capacity = Infinity;
  private measured = false;
  private cutAt = -Infinity;
  /** When players were last given more, and what they had until then. */
  private raised = NEVER_RAISED;
  /** Cuts that closely followed a raise. Each doubles the wait for the next trial. */
  private relapses = 0;
  private probing?: AbortController;

  constructor(
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.timer = new Timer(clock);
  }

  /** Gives the index of the highest bitrate that fits, or -1 if the user must wait. */
  claim(
    user: LinkUser,
    bitrates: number[],
    {mayWait, startsLow}: Terms,
  ): number {
    const mine = this.claims.get(user);
    const others = this.playing().filter(claim => claim !== mine);
    const room =
      startsLow && !this.measured ? 0 : this.capacity - demandOf(others);
    const least = sum([...others, {bitrates}].map(c => c.bitrates[0] ?? 0));
    const index =
      mayWait && others.length && least > this.capacity
        ? -1
        : Math.max(0, bitrates.filter(bits => bits <= room).length - 1);
    this.claims.set(user, {...mine, bitrates, granted: bitrates[index] ?? 0});
    if (index < bitrates.length - 1 && !this.probing) {
      this.startProbing(0);
    }
    return index;
  }

  release(user: LinkUser): void {
    this.claims.delete(user);
    if (!this.wanting().length) {
      this.stopProbing();
    }
  }

  /** Notes that a user's video arrives more slowly than it plays. */
  starved(user: LinkUser): void {
    const now = this.clock.now();
    const claim = this.claims.get(user);
    if (!claim || now - this.cutAt < SETTLE_MS) {
      return;
    }
    claim.starvedAt = now;
    const playing = this.playing();
    const starving = playing.filter(
      ({starvedAt = -Infinity}) =>
        starvedAt > Math.max(this.cutAt, now - STARVED_FOR_MS),
    );
    const demand = demandOf(playing);
    const canShrink = demand > (claim.bitrates[0] ?? 0);
    if (canShrink && starving.length >= playing.length * STARVED_SHARE) {
      const relapsed = now - this.raised.at < MINUTE;
      this.relapses = relapsed ? Math.min(this.relapses + 1, MOST_RELAPSES) : 0;
      this.cutAt = now;
      this.startProbing(1);
      const {from} = this.raised;
      this.raised = NEVER_RAISED;
      this.resize(relapsed && from < demand ? from : demand * KEPT_SHARE);
    }
  }

  private playing(): Claim[] {
    return [...this.claims.values()].filter(({granted}) => granted);
  }

  private wanting(): LinkUser[] {
    return [...this.claims]
      .filter(([, {bitrates, granted}]) => granted < Math.max(...bitrates))
      .map(([user]) => user);
  }

  /** Those that starved last give way first, so that the ones that play well go on. */
  private resize(capacity: number): void {
    if (capacity !== this.capacity) {this.log.add('link', `${Math.round(capacity / 1000)} kbit/s for video`);}
    this.capacity = capacity;
    this.measured = true;
    [...this.claims]
      .sort(([, a], [, b]) => (b.starvedAt ?? 0) - (a.starvedAt ?? 0))
      .forEach(([user]) => user.reconsider());
  }

  private stopProbing(): void {
    this.probing?.abort();
    this.probing = undefined;
    this.timer.clear();
  }

  private startProbing(firstRound: number): void {
    this.stopProbing();
    const {signal} = (this.probing = new AbortController());
    const schedule = (round: number): void => {
      const delay = PROBE_DELAYS[round] ?? Math.max(...PROBE_DELAYS);
      this.timer.set(delay * 2 ** this.relapses, () => run(round));
    };
    const run = async (round: number): Promise<void> => {
      const wanting = this.wanting();
      // Users take turns, since one's own stream may be what is slow.
      const user = wanting[round % wanting.length];
      if (!user) {
        return this.stopProbing();
      }
      const probe = await user.probe(signal).catch(() => undefined);
      if (!signal.aborted) {
        schedule(round + 1);
        if (probe?.keepsUp) {
          this.raise(probe);
        }
      }
    };
    schedule(firstRound);
  }

  private raise({bitsPerSecond, playsMs, tookMs, roundTripMs}: Probe): void {
    // The delay varies, so the time that is left without it is trusted only so far.
    const transferMs = Math.max(tookMs - roundTripMs, tookMs / 10, 1);
    const measured = (USABLE_SHARE * bitsPerSecond * playsMs) / transferMs;
    const from = demandOf(this.playing());
    this.resize(Math.max(measured, this.capacity));
    if (demandOf(this.playing()) > from) {
      this.raised = {at: this.clock.now(), from};
    }
  }
}
