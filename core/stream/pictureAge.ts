import {type Clock, SECOND} from '../clock';
import type {PlayerProgress} from '../player';
import {
  ageOf,
  awaitGrowth,
  bufferedMsOf,
  liveOffsetOf,
  OLDEST_LIVE_MS,
  patienceFor,
} from './liveRules';
import type {MediaList} from './mediaList';
import type {MountedPlayer} from './mountedPlayer';

const FROZEN_AFTER_MS = 5 * SECOND;
const JITTER_MS = 2 * SECOND;

/** The newest picture that a player has shown. */
interface Picture {
  player: MountedPlayer;
  position?: number;
  /** The time that it shows, on the server's clock. */
  at: number;
  /** Its age when it was shown, if the stream's own dates tell that. */
  delayMs?: number;
  /** When it was shown, on the device's clock. */
  shownAt: number;
  /** It followed another picture of the same player. */
  moved: boolean;
  /** How much video the player held beyond it. */
  bufferedMs: number;
}

/** Knows how old one camera's live picture is, and whether its stream has stopped. */
export class PictureAge {
  picture?: Picture;
  /** When the playlist seems to have stopped, until it is seen to grow. */
  stoppedAt?: number;
  /** How old the playlist's end was when it was read, if its dates can be used. */
  private edgeAgeMs?: number;

  constructor(
    private readonly clock: Clock,
    private readonly serverNow: () => number,
  ) {}

  get frozen(): boolean {
    const {shownAt = Infinity} = this.picture ?? {};
    return this.clock.now() - shownAt >= FROZEN_AFTER_MS;
  }

  get dateTrusted(): boolean {
    return (this.picture?.delayMs ?? Infinity) <= OLDEST_LIVE_MS;
  }

  /** A playlist that has stopped still holds seconds of old video, which must not pass for live. */
  async verify(
    first: MediaList,
    reread: () => Promise<MediaList>,
    signal: AbortSignal,
  ): Promise<void> {
    let list = first;
    if (!this.isCurrent(list)) {
      const now = this.serverNow();
      const stoppedAt = now - (ageOf(list.endsAt, now) ?? 0);
      this.stoppedAt = Math.min(this.stoppedAt ?? Infinity, stoppedAt);
      list = await awaitGrowth(this.clock, list, reread, signal);
    }
    this.stoppedAt = undefined;
    this.edgeAgeMs = ageOf(list.endsAt, this.serverNow());
  }

  /** Takes a player's first picture or its progress, and tells whether the picture has moved. */
  onPicture(player: MountedPlayer, progress?: PlayerProgress): boolean {
    const last = this.picture?.player === player ? this.picture : undefined;
    // Only a step forward counts, since Android's position also drops during a stall.
    if (
      last &&
      (!progress || progress.position <= (last.position ?? -Infinity))
    ) {
      last.position = progress?.position ?? last.position;
      return false;
    }
    const now = this.serverNow();
    const delayMs =
      this.edgeAgeMs === undefined
        ? undefined
        : ageOf(progress?.pictureTime, now);
    const bufferedMs = progress ? bufferedMsOf(progress) : 0;
    const moved = last?.position !== undefined;
    this.picture = {
      player,
      position: progress?.position,
      at: now - (delayMs ?? this.leastAge(player, bufferedMs)),
      delayMs,
      shownAt: this.clock.now(),
      moved,
      bufferedMs,
    };
    return moved;
  }

  /** Without a date, a picture is at least as old as its distance from the playlist's end. */
  private leastAge(player: MountedPlayer, bufferedMs: number): number {
    const distance = Math.max(
      liveOffsetOf(player) + player.stalls.stalledMs,
      bufferedMs,
    );
    return distance + (this.edgeAgeMs ?? 0);
  }

  /** A picture still moves after its stream has stopped, but its buffer then runs down. */
  private isBeingFed(picture: Picture, {segmentMs}: MediaList): boolean {
    const {moved, shownAt, bufferedMs, player} = picture;
    return (
      moved &&
      this.clock.now() - shownAt < JITTER_MS &&
      bufferedMs >= liveOffsetOf(player) - segmentMs - JITTER_MS
    );
  }

  private isCurrent(list: MediaList): boolean {
    const {picture, frozen} = this;
    const age = ageOf(list.endsAt, this.serverNow()) ?? Infinity;
    if (list.ended || this.stoppedAt !== undefined) {
      return !list.ended && age < 2 * list.segmentMs;
    }
    if (picture && this.isBeingFed(picture, list)) {
      return true;
    }
    // A playlist that ends where the picture froze has nothing new, however recent that is.
    const nothingNew =
      frozen && (list.endsAt ?? 0) < (picture?.at ?? 0) + list.segmentMs;
    return age < patienceFor(list) && !nothingNew;
  }
}
