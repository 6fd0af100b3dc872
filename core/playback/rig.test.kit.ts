import {FakeRecorder} from '../../testing/playback/fakeRecorder';
import {
  FakeRecordingPlayer,
  type PlayerHabits,
} from '../../testing/playback/fakeRecordingPlayer';
import {HOUR, SECOND, wait} from '../clock';
import type {Span} from '../model';
import type {Still} from '../player';
import {StreamRig} from '../stream/rig.test.kit';
import {CameraPlayback} from './cameraPlayback';
import {type PlaybackCamera, PlaybackSync} from './playbackSync';
import {mergeSpans} from './spans';

/** Midnight before the fake clock's noon. */
const MIDNIGHT = Date.UTC(2027, 0, 6);
const REPLY_MS = 40;

export const at = (seconds: number): number =>
  MIDNIGHT + Math.round(seconds * SECOND);
export const span = (from: number, to: number): Span => ({
  start: at(from),
  end: at(to),
});

/** Files of 10 s that lie 20 to 200 ms apart. */
export const shortFiles = (count: number, seed = 1): Span[] =>
  Array.from({length: count}, (_, n) => ({
    start: at(n * 10),
    end: at(n * 10 + 10) - 20 - (((n + 1) * 67 * seed) % 181),
  }));

/** The real playback and stream layer, between a fake recorder and fake players. */
export class PlaybackRig extends StreamRig {
  readonly recorder = new FakeRecorder(this.clock);
  readonly playback: PlaybackSync;
  readonly players: Record<string, FakeRecordingPlayer | undefined> = {};
  readonly habits: Record<string, PlayerHabits> = {};
  readonly failingLists = new Set<string>();
  readonly counts = {mounts: 0, lists: 0, stills: 0};
  readonly skips = new Set<unknown>();
  minWidth = 0;
  private shown: PlaybackCamera[] = [];

  constructor(recorder: Partial<FakeRecorder>, startAt = at(0)) {
    super();
    Object.assign(this.recorder, recorder);
    const {clock, server} = this;
    const signIn = server.transport;
    server.transport = request =>
      (request.url.includes('/cameras/') ? this.recorder.transport : signIn)(
        request,
      );
    const createCamera = (id: string) => this.createCamera(id);
    const {state} = (this.playback = new PlaybackSync(
      {clock, serverNow: clock.now, createCamera},
      startAt,
    ));
    state.subscribe(
      () => state.get().skipped && this.skips.add(state.get().skipped),
    );
  }

  get time(): number {
    return this.playback.time.get();
  }

  camera = (id = 'a'): CameraPlayback =>
    this.playback.cameras.get().find(one => one.id === id) as CameraPlayback;

  view = (id = 'a') => this.camera(id).view.get();

  picture = (id = 'a'): number => this.players[id]?.takenAt ?? NaN;

  /** Whether the tile really draws a picture, whatever its view claims. */
  isDrawn(id = 'a'): boolean {
    const {lastMount, still} = this.view(id);
    return Boolean(lastMount || still || this.picture(id));
  }

  start(): this {
    this.show(Object.keys(this.recorder.files));
    this.playback.attach();
    return this;
  }

  show(ids: string[]): void {
    this.shown = ids.map(id => ({
      id,
      minWidth: this.minWidth,
      list: this.shown.find(one => one.id === id)?.list ?? {
        files: [],
        covered: [],
      },
    }));
    this.playback.setCameras(this.shown);
  }

  /** Lets time pass, and calls `look` ten times a second. */
  async run(seconds: number, look = (): unknown => {}): Promise<void> {
    for (let tenth = 0; tenth < seconds * 10; tenth++) {
      await this.clock.advance(100);
      look();
    }
  }

  /** Lists the two hours round `time`, as the screen would. */
  private async loadList(id: string, time: number): Promise<void> {
    this.counts.lists++;
    const past = {start: 0, end: this.clock.now()};
    await wait(this.clock, REPLY_MS);
    const camera = this.shown.find(one => one.id === id);
    if (camera) {
      const covered = mergeSpans(
        [...camera.list.covered, {start: time - HOUR, end: time + HOUR}],
        past,
      );
      const files = covered.flatMap(range =>
        mergeSpans(this.recorder.files[id] ?? [], range),
      );
      camera.list = this.failingLists.has(id)
        ? {...camera.list, problem: {kind: 'serverError', status: 500}}
        : {files, covered};
      this.playback.setCameras(this.shown);
    }
  }

  private async stillAt(time: number): Promise<Still> {
    this.counts.stills++;
    await wait(this.clock, REPLY_MS);
    return {uri: 'still', at: time};
  }

  private createCamera(id: string): CameraPlayback {
    const {clock, services, streams, players, recorder} = this;
    const camera = new CameraPlayback(id, {
      services,
      serverNow: clock.now,
      loadList: time => this.loadList(id, time),
      source: window => streams.recording(id, window),
      prefetch: (window, minWidth) => streams.prefetch(id, window, minWidth),
      cancelPrefetch: () => streams.cancelPrefetch(id),
      stillAt: time => this.stillAt(time),
    });
    camera.view.subscribe(() => {
      const {mount} = camera.view.get();
      if (mount !== (players[id]?.mount ?? null)) {
        const parts = {
          clock,
          transport: recorder.transport,
          motion: camera.view.get,
          ...this.habits[id],
        };
        players[id]?.release();
        players[id] = mount ? new FakeRecordingPlayer(mount, parts) : undefined;
        this.counts.mounts += mount ? 1 : 0;
      }
    });
    return camera;
  }
}
