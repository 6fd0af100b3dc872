import {backoffDelay} from '../backoff';
import {type Cancel, SECOND, wait} from '../clock';
import {Observable} from '../observable';
import {type Mount, shoot, type Shot} from '../player';
import {type Problem, toProblem} from '../problem';
import type {Handover} from './handover';
import {LivePlayer, type PlayerParts} from './livePlayer';
import {isCurrent} from './liveRules';
import type {LiveWatch} from './liveWatch';
import type {OpenedStream} from './openedStream';
import type {MediaList} from './playlist';
import type {RestartQueue} from './restartQueue';

export interface LiveView {
  /** `stills`: the device has no decoder left, so snapshots stand in. */
  status: 'connecting' | 'live' | 'frozen' | 'unplayable' | 'stills';
  frozenSince?: number;
  problem?: Problem;
  mount: Mount | null;
  /** The player has a picture, so no still needs to cover it. */
  showsVideo: boolean;
}

export interface LiveParts extends PlayerParts {
  /** Fetches a new still, and tells whether the server gave one. */
  renewStill(signal: AbortSignal): Promise<boolean>;
  onNewToken(listener: () => void): Cancel;
  restarts: RestartQueue;
  handover: Handover;
}

const IDLE_VIEW: LiveView = {
  status: 'connecting',
  mount: null,
  showsVideo: false,
};

/** A restart waits this long for a fresh still to hide behind. */
const STILL_PATIENCE_MS = SECOND / 2;
const STILL_PERIOD_MS = 3 * SECOND;
const STILLS_BEFORE_RETRY = 10;

/**
 * One camera's live picture. It is `live` only while the picture moves and its
 * playlist is known to be current, and it recovers by itself.
 */
export class LiveStream {
  readonly view = new Observable(IDLE_VIEW);
  /** How far the picture is behind, where the playlist tells. */
  delayMs?: number;
  /** The time on the picture that was last shown. */
  pictureAt?: number;
  private attempt = new AbortController();
  private cancelNext?: Cancel;
  private player?: LivePlayer;
  private failures = 0;
  private decoderFaults = 0;
  /** The playlist's end at the last try that found it standing still. */
  private stoppedEdge?: number;
  private leaveQueue?: Cancel;
  private endTurn?: () => void;
  private unsubscribe?: Cancel;

  constructor(private readonly parts: LiveParts) {}

  start(): void {
    if (!this.unsubscribe) {
      this.abandon();
      this.view.set(IDLE_VIEW);
      this.unsubscribe = this.parts.onNewToken(() => this.queueRestart());
      // After the tile has been drawn with the still that it has.
      this.cancelNext = this.parts.clock.after(0, () => this.connect());
    }
  }

  /** Ends all requests now. The next `start` knows nothing of this run. */
  stop(): void {
    if (this.unsubscribe) {
      this.unsubscribe();
      this.abandon();
      this.leaveQueue?.();
      this.unsubscribe = this.stoppedEdge = undefined;
      this.pictureAt = this.delayMs = undefined;
      this.failures = this.decoderFaults = 0;
      this.cancelNext = this.parts.handover.afterwards(() =>
        this.view.set(IDLE_VIEW),
      );
    }
  }

  /** Cuts a wait for the next try short. */
  retry(): void {
    const failed = ['frozen', 'unplayable'].includes(this.view.get().status);
    if (failed && this.unsubscribe) {
      this.failures = 0;
      this.connect();
    }
  }

  /** Goes back to the live edge, if stalls have put the player behind it. */
  catchUp(): void {
    if ((this.player?.watch.stalledMs ?? 0) > SECOND / 2) {
      this.connect();
    }
  }

  async capture(): Promise<Shot | null> {
    const {mount, showsVideo} = this.view.get();
    return showsVideo ? shoot(mount, this.pictureAt) : null;
  }

  /** Opens the stream anew. A picture that is playing plays on meanwhile. */
  private async connect(): Promise<void> {
    const playing = this.view.get().status === 'live';
    if (playing) {
      this.attempt.abort();
      this.attempt = new AbortController();
    } else {
      this.abandon();
    }
    const {signal} = this.attempt;
    const still = this.parts.renewStill(signal);
    // Lets every tile ask for its still before any asks for a playlist.
    await wait(this.parts.clock, 0);
    try {
      const stream = await this.parts.open(signal);
      if (playing) {
        await Promise.race([still, wait(this.parts.clock, STILL_PATIENCE_MS)]);
      }
      this.parts.handover.afterwards(
        () => signal.aborted || this.consider(stream),
      );
    } catch (error) {
      if (!signal.aborted) {
        this.fail(toProblem(error));
      }
    }
  }

  /** A stopped playlist still has seconds of old video, which must not pass. */
  private consider(stream: OpenedStream): void {
    const {list} = stream;
    const current = isCurrent(list, this.parts.serverNow());
    // It has grown since the last try, but may have stopped again since.
    const grew = list.edge !== (this.stoppedEdge ?? list.edge);
    if (current || grew || this.view.get().status !== 'frozen') {
      this.play(stream);
    } else {
      this.freezeAt(list);
    }
  }

  private play(stream: OpenedStream): void {
    this.player?.stop();
    this.stoppedEdge = undefined;
    this.player = new LivePlayer(stream, this.parts, {
      ready: pictureAt => {
        this.pictureAt = pictureAt;
        this.view.update({showsVideo: true});
      },
      moved: (pictureAt, delayMs) => this.moved(pictureAt, delayMs),
      fellBehind: () => this.connect(),
      playlistStopped: () => this.freezeAt(stream.list),
      died: watch => this.explainDeath(watch),
    });
    const {mount} = this.player;
    this.view.set({status: 'connecting', mount, showsVideo: false});
  }

  private moved(pictureAt: number, delayMs: number | undefined): void {
    this.pictureAt = pictureAt;
    this.delayMs = delayMs;
    if (this.view.get().status !== 'live') {
      this.failures = 0;
      this.view.update({status: 'live', showsVideo: true});
      this.endTurn?.();
    }
  }

  private explainDeath({fault, hasMoved}: LiveWatch): void {
    if (fault === 'decoder') {
      // The first may be a passing fault. After a second, trying again would be a loop.
      this.showStills(this.decoderFaults++ ? Infinity : STILLS_BEFORE_RETRY);
    } else if (hasMoved) {
      this.pictureAt ??= this.parts.serverNow();
      this.fail();
    } else {
      this.fail({kind: fault === 'format' ? 'unsupportedVideo' : 'badStream'});
    }
  }

  private freezeAt(list: MediaList): void {
    const now = this.parts.serverNow();
    this.pictureAt ??= Math.min(list.endsAt ?? now, now);
    this.fail();
    this.stoppedEdge = list.edge;
  }

  private fail(problem?: Problem): void {
    this.abandon();
    const {mount, showsVideo} = this.view.get();
    this.view.set({
      status: this.pictureAt === undefined ? 'unplayable' : 'frozen',
      frozenSince: this.pictureAt,
      problem,
      // The last picture stays up, paused, until there is a newer one.
      mount: showsVideo ? mount : null,
      showsVideo,
    });
    const delay = backoffDelay(this.failures++);
    this.cancelNext = this.parts.clock.after(delay, () => this.connect());
  }

  private async showStills(count: number): Promise<void> {
    this.abandon();
    const {signal} = this.attempt;
    this.view.set({...IDLE_VIEW, status: 'stills'});
    const renewed = await this.parts.renewStill(signal);
    if (signal.aborted) {
      return;
    }
    if (renewed) {
      this.cancelNext = this.parts.clock.after(STILL_PERIOD_MS, () =>
        count > 1 ? this.showStills(count - 1) : this.connect(),
      );
    } else {
      this.fail({kind: 'unsupportedVideo'});
    }
  }

  private queueRestart(): void {
    const {player} = this;
    if (player?.mount.source.headers.Authorization) {
      this.leaveQueue?.();
      this.leaveQueue = this.parts.restarts.add(done => {
        if (player === this.player) {
          this.endTurn = done;
          this.connect();
        } else {
          done();
        }
      });
    }
  }

  private abandon(): void {
    this.cancelNext?.();
    this.player?.stop();
    this.player = undefined;
    this.attempt.abort();
    this.attempt = new AbortController();
  }
}
