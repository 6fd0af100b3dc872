import {type Clock, MINUTE, SECOND} from '../clock';
import type {Log} from '../log';
import {Timer} from '../timer';
import type {Timing} from './segmentTrial';

export interface Probe extends Timing {
  /** What the rendition that was tried would ask of the link. */
  bitsPerSecond: number;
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
/** After a change, buffers need this long to fill before the link is judged again. */
const SETTLE_MS = {cut: 6 * SECOND, raise: 3 * SECOND};
/** A first cut is deep, because players that only just fit never fill their buffers. */
const KEPT_SHARE = {first: 0.4, further: 0.7};
/** Stills that were all fetched at once would starve the players. */
const STILLS_APART_MS = 0.75 * SECOND;
/** A limit that has held nobody back for this long may be that of another network. */
const MEMORY_MS = 2 * MINUTE;
/** By the number of trials in a row that have failed. */
const PROBE_DELAYS = [
  SETTLE_MS.raise,
  SECOND,
  2 * SECOND,
  5 * SECOND,
  15 * SECOND,
];
/** By the number of raises in a row that had to be taken back. */
const RELAPSE_DELAYS = [20 * SECOND, MINUTE, 2 * MINUTE];

const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);
const demandOf = (claims: Claim[]): number => sum(claims.map(c => c.granted));
const nth = (delays: number[], index: number): number =>
  delays[index] ?? Math.max(...delays);

/**
 * Shares the link among all players. Its capacity is cut when they starve, and
 * raised a step at a time for as long as trial segments arrive quickly.
 */
export class LinkBudget {
  /** The user that was last given more comes last, and is the first to give way. */
  private readonly claims = new Map<LinkUser, Claim>();
  private readonly timer: Timer;
  private capacity = Infinity;
  private measured = false;
  private cutAt = -Infinity;
  private raisedAt = -Infinity;
  private fullUntil = -Infinity;
  private relapses = 0;
  private trials = 0;
  private nextStillAt = 0;
  private probing?: AbortController;

  constructor(
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.timer = new Timer(clock);
  }

  /** Some user has less than it wants. */
  get full(): boolean {
    return this.probing !== undefined;
  }

  /** Gives the index of the highest bitrate that fits, or -1 if the user must wait. */
  claim(user: LinkUser, bitrates: number[], terms: Terms): number {
    if (!this.full && this.clock.now() - this.fullUntil > MEMORY_MS) {
      this.capacity = Infinity;
    }
    const mine = this.claims.get(user);
    const others = this.playing().filter(claim => claim !== mine);
    const room =
      terms.startsLow && !this.measured ? 0 : this.capacity - demandOf(others);
    const least = sum([...others, {bitrates}].map(c => c.bitrates[0] ?? 0));
    const index =
      terms.mayWait && others.length && least > this.capacity
        ? -1
        : Math.max(0, bitrates.filter(bits => bits <= room).length - 1);
    const granted = bitrates[index] ?? 0;
    if (granted > (mine?.granted ?? 0)) {
      this.claims.delete(user);
    }
    this.claims.set(user, {...mine, bitrates, granted});
    if (index < bitrates.length - 1 && !this.probing) {
      this.probeAfter(SECOND);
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
    const playing = this.playing();
    const demand = demandOf(playing);
    const canShrink = claim && demand > (claim.bitrates[0] ?? 0);
    if (!canShrink || now - this.cutAt < SETTLE_MS.cut) {
      return;
    }
    claim.starvedAt = now;
    const starving = playing.filter(
      ({starvedAt = -Infinity}) =>
        starvedAt > Math.max(this.cutAt, now - STARVED_FOR_MS),
    );
    if (this.raisedAt > Math.max(this.cutAt, now - MINUTE)) {
      // Any capacity below the demand takes the last raise back.
      this.cut(demand - 1, nth(RELAPSE_DELAYS, this.relapses++));
    } else if (starving.length > playing.length * STARVED_SHARE) {
      const isFirst = now - this.cutAt > MINUTE;
      this.relapses = isFirst ? 0 : this.relapses;
      this.cut(
        demand * KEPT_SHARE[isFirst ? 'first' : 'further'],
        SETTLE_MS.cut,
      );
    }
  }

  /** Books a turn for the still of a tile that has no room, and tells how long it must wait. */
  bookStill(): number {
    const now = this.clock.now();
    const at = Math.max(now, this.nextStillAt);
    this.nextStillAt = at + STILLS_APART_MS;
    return at - now;
  }

  private playing(): Claim[] {
    return [...this.claims.values()].filter(({granted}) => granted);
  }

  /** Those that play nothing come before those that could play better. */
  private wanting(): LinkUser[] {
    const all = [...this.claims].filter(
      ([, {bitrates, granted}]) => granted < Math.max(...bitrates),
    );
    const waiting = all.filter(([, {granted}]) => !granted);
    return (waiting.length ? waiting : all).map(([user]) => user);
  }

  private cut(capacity: number, restMs: number): void {
    this.cutAt = this.clock.now();
    this.probeAfter(restMs);
    this.resize(capacity, [...this.claims.keys()].reverse());
  }

  private resize(capacity: number, inOrder: LinkUser[]): void {
    this.capacity = capacity;
    this.measured = true;
    this.log.add('link', `${Math.round(capacity / 1000)} kbit/s for video`);
    inOrder.forEach(user => user.reconsider());
  }

  private stopProbing(): void {
    this.fullUntil = this.full ? this.clock.now() : this.fullUntil;
    this.probing?.abort();
    this.probing = undefined;
    this.timer.clear();
  }

  private probeAfter(delayMs: number, failures = 0): void {
    this.stopProbing();
    const {signal} = (this.probing = new AbortController());
    this.timer.set(delayMs, () => this.probe(failures, signal));
  }

  private async probe(failures: number, signal: AbortSignal): Promise<void> {
    const wanting = this.wanting();
    // Users take turns, since one's own stream may be what is slow.
    const user = wanting[this.trials++ % wanting.length];
    if (!user) {
      return this.stopProbing();
    }
    const probe = await user.probe(signal).catch(() => undefined);
    if (signal.aborted) {
      return;
    }
    const failed = probe?.keepsUp ? 0 : failures + 1;
    this.probeAfter(nth(PROBE_DELAYS, failed), failed);
    if (probe?.keepsUp) {
      // The trial shared the link with the players, so only half of its speed counts as spare.
      const spare = probe.bitsPerSecond * Math.max(1, probe.speed / 2);
      this.raisedAt = this.clock.now();
      this.resize(demandOf(this.playing()) + spare, [
        user,
        ...this.claims.keys(),
      ]);
    }
  }
}
