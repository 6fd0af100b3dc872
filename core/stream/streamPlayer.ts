import {SECOND} from '../clock';
import {Observable} from '../observable';
import {Timer} from '../timer';
import {classify, type Failure, NO_ROOM, RETRY_DELAYS} from './failure';
import type {MediaList} from './mediaList';
import {MountedPlayer} from './mountedPlayer';
import {PlayerCheck} from './playerCheck';
import type {Rendition} from './playlist';
import {RenditionChoice} from './renditionChoice';
import type {Opened} from './renditions';
import type {Health, Motion} from './stallDetector';
import type {StreamSource} from './streamSource';
import {
  describeState,
  lastPictureOf,
  type PlayerServices,
  type StreamState,
  type StreamUse,
  waitsForRoom,
} from './streamState';
import {TokenFollower} from './tokenFollower';

/** Silence may be a very slow link, so each try is given longer. */
const PATIENCE = [10, 20, 30].map(seconds => seconds * SECOND);

/**
 * The life of one stream's players, live or recorded: it opens the stream,
 * mounts a player, and replaces that player whenever it fails, its token is
 * renewed or another rendition suits the link better.
 */
export class StreamPlayer {
  readonly state = new Observable<StreamState>({
    status: 'stopped',
    mount: null,
  });
  private readonly playerCheck = new PlayerCheck();
  private readonly choice: RenditionChoice;
  private readonly token: TokenFollower;
  private readonly retryTimer: Timer;
  private source?: StreamSource;
  private work = new AbortController();
  private motion: Motion = {paused: false, rate: 1};
  /** Tries that have failed since the stream last played steadily. */
  private failures = 0;

  constructor(
    private readonly services: PlayerServices,
    private readonly use: StreamUse,
  ) {
    this.retryTimer = new Timer(services.clock);
    this.choice = new RenditionChoice(services, use, {
      rate: () => this.motion.rate,
      player: () => this.state.get().player,
      reconsider: () => this.reconsider(),
      waitsForRoom: () => waitsForRoom(this.state.get()),
      fail: failure => this.fail(failure),
    });
    this.token = new TokenFollower(services, {
      // A player without a picture is left to its check, which may be what renewed the token.
      playsOnOldToken: () => {
        const {player} = this.state.get();
        return Boolean(
          player?.hasPicture && this.source?.hasOldToken(player.mount.source),
        );
      },
      restart: () => this.restart(),
    });
  }

  get list(): MediaList | undefined {
    return this.state.get().player?.opened?.list;
  }

  get rendition(): Rendition | undefined {
    return this.state.get().player?.opened?.rendition;
  }

  start(): void {
    if (this.state.get().status === 'stopped') {
      this.failures = 0;
      this.token.start();
      this.open();
    }
  }

  stop(): void {
    if (this.state.get().status !== 'stopped') {
      this.token.stop();
      this.choice.release();
      this.beginWork();
      this.enter({status: 'stopped', mount: null});
    }
  }

  /** Tries again now, after a failure. */
  retry(): void {
    if ('failure' in this.state.get()) {
      this.failures = 0;
      this.open();
    }
  }

  seek(seconds: number): void {
    const {status, player} = this.state.get();
    if (player?.opened) {
      player.seek(seconds);
      if (status === 'checking') {
        // The finding would be about a place that the player has left.
        this.beginWork();
        this.run(player);
      }
    }
  }

  /** Tells how the player is being driven, which decides when its silence is a stall. */
  drive(paused: boolean, rate: number): void {
    const last = this.motion;
    if (paused !== last.paused || rate !== last.rate) {
      this.motion = {paused, rate};
      const {player} = this.state.get();
      player?.stalls.onMotion(this.motion, this.services.clock.now());
      if (rate !== last.rate) {
        this.reconsider();
      }
    }
  }

  /** Changes rendition if the width that is wanted, or the link, calls for another. */
  reconsider(): void {
    const state = this.state.get();
    if (!waitsForRoom(state) && !state.player && state.status !== 'opening') {
      return;
    }
    const chosen = this.choice.best();
    if (waitsForRoom(state)) {
      if (chosen) {
        this.open();
      }
    } else if (this.rendition) {
      // One that has lost its room goes this way too, so that it leaves a fresh still.
      if (chosen?.url !== this.rendition.url) {
        this.restart();
      }
    } else if (!chosen) {
      this.fail(NO_ROOM);
    }
  }

  /** Replaces a player that still works. */
  async restart(): Promise<void> {
    const {status, player, mount} = this.state.get();
    if (player && status !== 'switching') {
      const signal = this.beginWork();
      this.enter({status: 'switching', player, mount});
      if (player.hasPicture) {
        await this.use.beforeSwitch?.(signal);
      }
      if (!signal.aborted) {
        this.open();
      }
    }
  }

  /** Every change of state goes through here. */
  private enter(next: StreamState): void {
    const last = this.state.get();
    if (last.player !== next.player) {
      last.player?.stop();
    }
    if (this.source && last.status !== next.status) {
      this.services.log.add(this.source.name, describeState(next));
    }
    this.state.set(next);
  }

  /** Calls off the requests and the wait that are under way. */
  private beginWork(): AbortSignal {
    this.retryTimer.clear();
    this.work.abort();
    this.work = new AbortController();
    return this.work.signal;
  }

  private async open(): Promise<void> {
    const signal = this.beginWork();
    const last = this.state.get();
    const source = (this.source = this.use.source());
    const inTurn = (run: () => void): void => {
      this.services.mounts.add(() => signal.aborted || run());
    };
    // After a failure the last picture stays up until the stream is known to work.
    const startEarly = (rendition: Rendition, list?: MediaList): void => {
      if (!('failure' in last)) {
        inTurn(() => this.mount(source, rendition, list));
      }
    };
    this.enter({status: 'opening', mount: lastPictureOf(last)});
    try {
      const opened = await this.choice.open(source, signal, startEarly);
      startEarly(opened.rendition, opened.list);
      const reread = () => source.renditions.reread(opened, signal);
      await this.use.verify?.(opened.list, reread, signal);
      inTurn(() => this.confirm(source, opened));
    } catch (error) {
      if (!signal.aborted) {
        this.fail(classify(error));
      }
    }
  }

  /** Mounts a player, unless the right one is loading already or it must wait for `list`. */
  private mount(
    source: StreamSource,
    rendition: Rendition,
    list?: MediaList,
  ): void {
    const address = source.address(rendition, list);
    const settings = this.use.settings(list);
    const loading = this.state.get().player?.mount.source;
    const isLoading =
      loading?.uri === address?.uri &&
      loading?.headers.Authorization === address?.headers.Authorization &&
      loading?.liveOffsetMs === settings?.liveOffsetMs;
    if (address && settings && !isLoading) {
      const player: MountedPlayer = new MountedPlayer(
        {...address, ...settings},
        {
          ...this.services,
          source,
          motion: this.motion,
          patienceMs: PATIENCE[this.failures] ?? Math.max(...PATIENCE),
          events: this.use.events,
          onFirstPicture: () => this.onFirstPicture(player),
          onTrouble: health => this.check(source, health),
        },
      );
      this.enter({status: 'opening', player, mount: player.mount});
    }
  }

  private confirm(source: StreamSource, opened: Opened): void {
    this.mount(source, opened.rendition, opened.list);
    const {player} = this.state.get();
    if (player) {
      const startAt = this.use.settings(opened.list)?.startAt;
      if (startAt !== undefined && startAt !== player.mount.source.startAt) {
        player.seek(startAt);
      }
      player.confirm(opened);
      this.run(player);
      player.replay();
    }
  }

  private run(player: MountedPlayer): void {
    const status = player.hasPicture ? 'playing' : 'starting';
    this.enter({status, player, mount: player.mount});
  }

  private onFirstPicture(player: MountedPlayer): void {
    if (this.state.get().status === 'starting') {
      this.run(player);
    }
    this.token.review();
  }

  private async check(source: StreamSource, health: Health): Promise<void> {
    const {status, player, mount} = this.state.get();
    if (!player?.opened || status === 'checking' || status === 'switching') {
      return;
    }
    const {clock} = this.services;
    const signal = this.beginWork();
    player.stalls.onCheck(clock.now());
    this.enter({status: 'checking', player, mount});
    const finding = await this.playerCheck.run({
      clock,
      source,
      player,
      signal,
      opened: player.opened,
      rate: this.motion.rate,
      dead: health === 'dead',
      verify: this.use.verify,
    });
    if (signal.aborted) {
      return;
    }
    if (typeof finding !== 'string') {
      return this.fail(finding);
    }
    this.run(player);
    if (finding === 'starved') {
      this.choice.starved();
    }
  }

  private fail(failure: Failure): void {
    const {source, rendition} = this;
    const {kind} = failure;
    this.beginWork();
    this.token.leaveQueue();
    if (failure === NO_ROOM) {
      // The claim on the link stays, and the budget calls back when there is room.
      return this.enter({status: 'waiting', failure, mount: null});
    }
    if (
      kind === 'format' &&
      rendition &&
      source?.renditions.reject(rendition)
    ) {
      this.open();
      return;
    }
    if (this.state.get().player?.stalls.playedSteadily) {
      this.failures = 0;
    }
    source?.renditions.forget();
    this.choice.release();
    const delay = RETRY_DELAYS[kind](this.failures++, Boolean(source?.live));
    if (delay !== null) {
      this.retryTimer.set(delay, () => this.open());
    }
    this.enter({
      status: delay === null ? 'failed' : 'waiting',
      failure,
      mount: kind === 'decoder' ? null : lastPictureOf(this.state.get()),
    });
  }
}
