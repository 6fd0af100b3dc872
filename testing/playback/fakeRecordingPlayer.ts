import {type Cancel, type Clock, every, SECOND} from '../../core/clock';
import type {Mount} from '../../core/player';
import {
  type MediaList,
  type Segment,
  segmentAt,
} from '../../core/stream/mediaList';
import {readPlaylist} from '../../core/stream/playlist';
import type {Motion} from '../../core/stream/stallDetector';
import type {Transport} from '../../vms/transport';

export interface PlayerHabits {
  /** It runs at this many times the rate that it is given. */
  pace?: number;
  canPlayFast?: boolean;
  decodes?: boolean;
}

interface Parts extends PlayerHabits {
  clock: Clock;
  transport: Transport;
  motion(): Motion;
}

const TICK_MS = 100;

/** Plays segments of any length. Like the phones' players, it plays what it holds before it gives up. */
export class FakeRecordingPlayer {
  position: number;
  readonly rates = new Set<number>();
  readonly release: Cancel;
  private list?: MediaList;
  private loading: 'busy' | 'idle' | 'failed' = 'idle';
  private landed = false;
  private readonly loaded = new Set<Segment>();
  private readonly life = new AbortController();

  constructor(
    readonly mount: Mount,
    private readonly parts: Parts,
  ) {
    const stop = every(parts.clock, TICK_MS, () => this.play());
    this.release = () => {
      stop();
      this.life.abort();
    };
    this.position = mount.source.startAt ?? 0;
    mount.handle.current = {
      // A seek is lost until the playlist has loaded.
      seek: seconds => {
        this.position = this.list ? seconds : this.position;
        this.landed = false;
      },
      release: this.release,
      capture: async () => Uint8Array.of(1),
    };
    this.get(mount.source.uri, text => {
      this.list = readPlaylist(text, mount.source.uri) as MediaList;
      mount.events.onLoad?.({canPlayFast: parts.canPlayFast ?? true});
    });
  }

  /** When the picture on screen was really taken, by the address of its segment. */
  get takenAt(): number {
    const segment =
      this.list && this.landed && segmentAt(this.list, this.position);
    return segment
      ? Math.round(
          Number(/start=(\d+)/.exec(segment.uri)?.[1]) +
            (this.position - segment.start) * SECOND,
        )
      : NaN;
  }

  private async get(
    uri: string,
    onText: (text: string) => void,
  ): Promise<void> {
    this.loading = 'busy';
    const url = new URL(uri, this.mount.source.uri).href;
    const reply = await this.parts
      .transport({url, signal: this.life.signal})
      .catch(() => null);
    this.loading =
      reply?.status === 200 && !reply.text.startsWith('<') ? 'idle' : 'failed';
    if (reply && this.loading === 'idle') {
      onText(reply.text);
      this.fill();
    }
  }

  /** Loads the next segment if it is due, and tells where the buffer ends. */
  private fill(): number {
    const {list, position, loaded} = this;
    const next = list?.segments.find(
      one => one.start + one.seconds > position && !loaded.has(one),
    );
    if (
      next &&
      this.loading === 'idle' &&
      (next.start - position) * SECOND < this.mount.source.bufferMs
    ) {
      this.get(next.uri, () => loaded.add(next));
    }
    return next?.start ?? list?.seconds ?? 0;
  }

  private play(): void {
    const {events} = this.mount;
    const {pace = 1, decodes = true, motion} = this.parts;
    const {paused, rate} = motion();
    const bufferedTo = this.fill();
    if (bufferedTo <= this.position) {
      return this.loading === 'failed' ? events.onFault('other') : undefined;
    }
    if (!decodes) {
      return events.onFault('format');
    }
    if (this.landed && !paused) {
      this.rates.add(rate);
      this.position = Math.min(
        this.position + (TICK_MS * pace * rate) / SECOND,
        bufferedTo,
      );
    }
    this.landed = true;
    events.onProgress({position: this.position, bufferedTo});
    if (this.position === this.list?.seconds) {
      events.onEnd?.();
    }
  }
}
