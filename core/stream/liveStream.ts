import {type Cancel, every, SECOND} from '../clock';
import {Observable} from '../observable';
import {type PlayerProgress, shoot, type Shot} from '../player';
import {type Failure, NO_ROOM} from './failure';
import {CATCH_UP, liveSettings, skipFor} from './liveRules';
import {LiveStills, type StillParts} from './liveStills';
import {
  callsForStills,
  IDLE_VIEW,
  liveViewOf,
  VIEW_PERIOD_MS,
} from './liveView';
import {pause} from './pause';
import {PictureAge} from './pictureAge';
import {StreamPlayer} from './streamPlayer';
import type {PlayerServices, StreamUse} from './streamState';

export interface LiveParts
  extends StillParts, Pick<StreamUse, 'source' | 'minWidth'> {
  serverNow(): number;
  /** Plays as close to the live edge as the stream allows, for steering. */
  nearEdge: boolean;
  stillsOnly: boolean;
}

/** What is known from one `start` to the next `stop`. */
interface Run {
  life: AbortController;
  age: PictureAge;
  failure?: Failure;
  stills: LiveStills;
}

/** One camera's live picture: a `StreamPlayer`, the age of what it shows, and the stills that stand in for it. */
export class LiveStream {
  readonly view = new Observable(IDLE_VIEW);
  private readonly stream: StreamPlayer;
  private run?: Run;
  private cancelTimer?: Cancel;

  constructor(
    private readonly services: PlayerServices,
    private readonly parts: LiveParts,
  ) {
    this.stream = new StreamPlayer(services, {
      source: parts.source,
      minWidth: parts.minWidth,
      mayWait: true,
      settings: list =>
        liveSettings(list, parts.nearEdge, services.clock.now()),
      verify: async (...args) => {
        const verified = this.run?.age.verify(...args);
        this.refresh();
        return verified;
      },
      beforeSwitch: async signal =>
        this.run?.stills.cover(() => this.capture(), signal),
      events: {
        onReady: () => this.onPicture(),
        onProgress: progress => this.onPicture(progress),
      },
    });
    this.stream.state.subscribe(() => this.onState());
  }

  /** The time on the picture that was last shown. */
  get pictureAt(): number | undefined {
    return this.run?.age.picture?.at;
  }

  /** How far the picture is behind, where the stream's dates tell. */
  get delayMs(): number | undefined {
    return this.run?.age.picture?.delayMs;
  }

  /** Whether `pictureAt` comes from the stream's own dates, and those are believable. */
  get dateTrusted(): boolean {
    return Boolean(this.run?.age.dateTrusted);
  }

  async start(): Promise<void> {
    if (this.run) {
      return;
    }
    const {clock} = this.services;
    const life = new AbortController();
    const {signal} = life;
    const stills = new LiveStills(this.services, this.parts, signal);
    this.run = {life, stills, age: new PictureAge(clock, this.parts.serverNow)};
    this.cancelTimer?.();
    this.cancelTimer = every(clock, VIEW_PERIOD_MS, () => this.refresh());
    this.refresh();
    // The tile is first drawn with the still that it has.
    await pause(clock, 0, signal);
    stills.fetch();
    // Every tile asks for its still before any asks for a playlist.
    await pause(clock, 0, signal);
    if (!signal.aborted && !this.parts.stillsOnly) {
      this.stream.start();
    }
  }

  /** Ends all requests now. The next `start` knows nothing of this run. */
  stop(): void {
    if (this.run) {
      this.run.life.abort();
      this.run = undefined;
      this.stream.stop();
      this.cancelTimer?.();
      this.cancelTimer = this.services.handover.afterwards(() =>
        this.view.set(IDLE_VIEW),
      );
    }
  }

  /** Cuts a wait for the next try short. */
  retry(): void {
    if (this.stream.state.get().status === 'waiting') {
      this.stream.retry();
    }
  }

  /** Follows a change of `minWidth`. */
  reconsider(): void {
    this.stream.reconsider();
  }

  /** Restarts a player that stalls have put further behind than that. */
  catchUp(toleratedMs = SECOND): void {
    const stalls = this.stream.state.get().player?.stalls;
    if (stalls && stalls.stalledMs - stalls.slowStartMs > toleratedMs) {
      this.stream.restart();
    }
  }

  async capture(): Promise<Shot | null> {
    const {mount, showsVideo} = this.view.get();
    return showsVideo ? shoot(mount, this.pictureAt) : null;
  }

  private onState(): void {
    const {run} = this;
    const state = this.stream.state.get();
    if (!run) {
      return;
    }
    if ('failure' in state) {
      // An old token is replaced at once, so the user need not hear of it.
      run.failure = state.failure.kind === 'token' ? undefined : state.failure;
    } else if (run.failure && !state.mount && !callsForStills(run.failure)) {
      run.stills.fetch();
    }
    this.refresh();
  }

  private onPicture(progress?: PlayerProgress): void {
    const {player} = this.stream.state.get();
    if (!player || !this.run) {
      return;
    }
    this.run.failure = undefined;
    const moved = this.run.age.onPicture(player, progress);
    this.refresh();
    if (moved && progress) {
      const watching = this.services.budget.full ? 'onFullLink' : 'watching';
      const {skipAfterMs, restartAfterMs} =
        CATCH_UP[this.parts.nearEdge ? 'steering' : watching];
      const skipMs = skipFor(player, progress);
      if (skipMs > skipAfterMs) {
        this.stream.seek(progress.position + skipMs / SECOND);
      } else {
        this.catchUp(restartAfterMs);
      }
    }
  }

  private refresh(): void {
    const {run} = this;
    if (!run) {
      return;
    }
    const {stillsOnly, serverNow} = this.parts;
    const view = liveViewOf({
      ...run,
      stillsOnly,
      hasSnapshots: run.stills.available,
      state: this.stream.state.get(),
      serverNow: serverNow(),
      last: this.view.get(),
    });
    if (stillsOnly || callsForStills(run.failure)) {
      run.stills.fetchIfDue(run.failure === NO_ROOM);
    }
    this.view.update(view);
  }
}
