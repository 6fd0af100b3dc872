import {type Clock, every, SECOND} from '../../core/clock';
import {
  type Mount,
  type PlayerFault,
  PROGRESS_INTERVAL_MS,
} from '../../core/player';
import type {MediaList} from '../../core/stream/mediaList';
import {pause} from '../../core/stream/pause';
import {readPlaylist} from '../../core/stream/playlist';
import type {Motion} from '../../core/stream/stallDetector';
import type {FakeServer} from './fakeServer';

export interface FakeDevice {
  /** The fault, if any, with which a player meets a segment that it has loaded. */
  faultAt?(url: string): PlayerFault | undefined;
  /** Players load, but their pictures stand still. */
  stalled?: boolean;
}

/** A player that loads from the fake server and gives up at its first error, without saying why. */
export class FakePlayer {
  /** In seconds from the first segment that its playlist ever listed. */
  position = 0;
  rebuffers = 0;
  private state: 'loading' | 'playing' | 'dry' = 'loading';
  private loadedTo = 0;
  private list?: MediaList;
  private firstIndex = 0;
  private readonly life = new AbortController();

  constructor(
    readonly mount: Mount,
    private readonly motion: () => Motion,
    private readonly world: {
      clock: Clock;
      server: FakeServer;
      device: FakeDevice;
    },
  ) {
    const stop = every(world.clock, PROGRESS_INTERVAL_MS, () => this.play());
    this.life.signal.addEventListener('abort', stop);
    mount.handle.current = {
      seek: seconds => this.seek(seconds),
      release: () => this.release(),
      capture: async () => Uint8Array.of(mount.key),
    };
    this.load().catch(
      fault =>
        this.life.signal.aborted ||
        mount.events.onFault(
          typeof fault === 'string' ? (fault as PlayerFault) : 'other',
        ),
    );
  }

  /** When its picture was really taken, on the server's clock. */
  get takenAt(): number {
    const {segmentSeconds} = this.world.server;
    return (this.firstIndex * segmentSeconds + this.position) * SECOND;
  }

  release(): void {
    this.life.abort();
  }

  private seek(seconds: number): void {
    const {segmentSeconds} = this.world.server;
    if (seconds < this.position || seconds >= this.loadedTo) {
      this.loadedTo = Math.floor(seconds / segmentSeconds) * segmentSeconds;
    }
    this.position = seconds;
  }

  private async get(url: string): Promise<string> {
    const {status, text} = await this.world.server.transport({
      url,
      headers: this.mount.source.headers,
      signal: this.life.signal,
    });
    if (status !== 200 || text.startsWith('<')) {
      throw new Error('Source error');
    }
    return text;
  }

  private async readList(): Promise<MediaList> {
    const {uri} = this.mount.source;
    return (this.list = readPlaylist(await this.get(uri), uri) as MediaList);
  }

  private async load(): Promise<void> {
    const {clock, server, device} = this.world;
    const {source, events} = this.mount;
    let list = await this.readList();
    const offset = (source.liveOffsetMs ?? list.holdBackMs) / SECOND;
    this.firstIndex = parseInt(list.segments[0]?.uri ?? '', 10);
    this.seek(
      list.ended ? (source.startAt ?? 0) : Math.max(0, list.seconds - offset),
    );
    events.onLoad?.({canPlayFast: true});
    while (!this.life.signal.aborted) {
      const index = this.firstIndex + this.loadedTo / server.segmentSeconds;
      const listed = index <= parseInt(list.segments.at(-1)?.uri ?? '', 10);
      if (
        listed &&
        (this.loadedTo - this.position) * SECOND < source.bufferMs
      ) {
        const url = new URL(`${index}.ts`, source.uri).href;
        await this.get(url);
        const fault = device.faultAt?.(url);
        if (fault) {
          throw fault;
        }
        // A seek may have moved the buffer meanwhile.
        if (index === this.firstIndex + this.loadedTo / server.segmentSeconds) {
          this.loadedTo += server.segmentSeconds;
        }
      } else {
        await pause(clock, list.segmentMs / 4, this.life.signal);
        list = list.ended || listed ? list : await this.readList();
      }
    }
  }

  private play(): void {
    const {server, device} = this.world;
    const {events} = this.mount;
    const {paused, rate} = this.motion();
    if (device.stalled) {
      return;
    }
    if (this.loadedTo <= this.position) {
      if (this.state === 'playing') {
        this.state = 'dry';
        this.rebuffers++;
      }
      return;
    }
    if (this.state === 'loading') {
      events.onReady?.();
    } else if (!paused) {
      const step = (PROGRESS_INTERVAL_MS * rate) / SECOND;
      this.position = Math.min(this.position + step, this.loadedTo);
    }
    this.state = 'playing';
    events.onProgress({
      position: this.position,
      bufferedTo: this.loadedTo,
      pictureTime: server.dated ? this.takenAt - server.dateLagMs : undefined,
    });
    if (this.list?.ended && this.position >= this.list.seconds) {
      events.onEnd?.();
    }
  }
}
