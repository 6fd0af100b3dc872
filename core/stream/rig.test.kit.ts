import {FakeClock} from '../../testing/fakeClock';
import {type FakeDevice, FakePlayer} from '../../testing/stream/fakePlayer';
import {FakeServer, ORIGIN} from '../../testing/stream/fakeServer';
import {Session} from '../../vms/session';
import {Streams} from '../../vms/streams';
import {HOUR, MINUTE} from '../clock';
import {Log} from '../log';
import type {Camera} from '../model';
import type {Readable} from '../observable';
import type {Mount, Shot} from '../player';
import {Handover} from './handover';
import {LinkBudget} from './linkBudget';
import {type LiveParts, LiveStream} from './liveStream';
import {MountQueue} from './mountQueue';
import {RestartQueue} from './restartQueue';
import type {Motion} from './stallDetector';
import {StreamPlayer} from './streamPlayer';
import type {PlayerServices} from './streamState';

/** The real session, streams and stream layer, between a fake server and fake players. */
export class StreamRig {
  readonly clock = new FakeClock();
  readonly server = new FakeServer(this.clock);
  readonly device: FakeDevice = {};
  readonly traits = {keepsTokenOnOrigin: true};
  readonly log = new Log(this.clock);
  readonly session = new Session(
    request => this.server.transport(request),
    this.clock,
  );
  bytesCounted = 0;
  private readonly handover = new Handover(this.clock);
  readonly services: PlayerServices = {
    clock: this.clock,
    log: this.log,
    budget: new LinkBudget(this.clock, this.log),
    restarts: new RestartQueue(this.clock),
    handover: this.handover,
    mounts: new MountQueue(this.clock, this.handover),
    onNewToken: this.session.credentials.subscribe,
    countBytes: bytes => (this.bytesCounted += bytes),
  };
  readonly streams = new Streams({
    session: this.session,
    traits: this.traits,
    countBytes: this.services.countBytes,
  });

  constructor(server: Partial<FakeServer> = {}) {
    Object.assign(this.server, server);
    const accessExpiresAt = this.clock.now() + HOUR;
    this.session.begin({
      serverUrl: ORIGIN,
      authMethod: 'password',
      userId: 'u1',
      accessToken: 'a0',
      refreshToken: 'r',
      accessExpiresAt,
      renewAt: accessExpiresAt - MINUTE,
    });
  }

  /** Keeps a fake player on whatever mount a view holds, as a screen does. */
  draw(view: Readable<{mount: Mount | null}>, motion: () => Motion) {
    const screen: {player?: FakePlayer; mounts: number} = {mounts: 0};
    view.subscribe(() => {
      const {mount} = view.get();
      if (mount !== (screen.player?.mount ?? null)) {
        screen.player?.release();
        screen.player = mount ? new FakePlayer(mount, motion, this) : undefined;
        screen.mounts += mount ? 1 : 0;
      }
    });
    return screen;
  }

  /** Starts a live tile. */
  watch(id = 'c1', parts: Partial<LiveParts> = {}) {
    const camera = {id, liveUrl: `cameras/${id}/live.m3u8`} as Camera;
    const stills = {fetched: 0, shots: [] as Shot[]};
    const stream = new LiveStream(this.services, {
      source: () => this.streams.live(camera),
      minWidth: () => 0,
      serverNow: this.session.serverNow,
      nearEdge: false,
      stillsOnly: false,
      fetchStill: async () => ++stills.fetched > 0,
      keepAsStill: shot => stills.shots.push(shot),
      ...parts,
    });
    const view = stream.view.get;
    const statuses = new Set<string>();
    stream.view.subscribe(() => statuses.add(view().status));
    const screen = this.draw(stream.view, () => ({...view(), rate: 1}));
    stream.start();
    return {stream, view, statuses, stills, screen};
  }

  /** Starts ten minutes of a recording, with the least that a use of the layer must do. */
  review(id = 'c1', minWidth = 0) {
    const start = Math.floor(this.clock.now() / HOUR - 1) * HOUR;
    const window = {start, end: start + 10 * MINUTE};
    const place = {seconds: 0, paused: false};
    const stream = new StreamPlayer(this.services, {
      source: () => this.streams.recording(id, window),
      minWidth: () => minWidth,
      settings: () => ({bufferMs: 4000, startAt: place.seconds}),
      events: {onProgress: ({position}) => (place.seconds = position)},
    });
    const state = stream.state.get;
    const screen = this.draw(stream.state, () => ({
      paused: place.paused || !state().player,
      rate: 1,
    }));
    stream.start();
    return {stream, state, window, place, screen};
  }
}
