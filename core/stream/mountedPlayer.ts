import {type Cancel, type Clock, every, SECOND} from '../clock';
import {
  createMount,
  type Mount,
  type PlayerEvents,
  type PlayerProgress,
  type PlayerSource,
} from '../player';
import {ByteMeter} from './byteMeter';
import type {Opened} from './renditions';
import {type Health, type Motion, StallDetector} from './stallDetector';
import type {StreamSource} from './streamSource';
import {StreamUsage} from './streamUsage';

export type StreamEvents = Partial<Omit<PlayerEvents, 'onFault'>>;

interface Parts {
  clock: Clock;
  countBytes(bytes: number): void;
  source: StreamSource;
  motion: Motion;
  /** How long the player may show nothing new. */
  patienceMs: number;
  events: StreamEvents;
  onFirstPicture(): void;
  onTrouble(health: Health): void;
}

const WATCH_PERIOD_MS = SECOND / 4;

/**
 * One native player. It may start before the app has checked its playlist, so
 * its events are held back until `confirm`.
 */
export class MountedPlayer {
  readonly mount: Mount;
  readonly stalls: StallDetector;
  /** What it plays, once that has been checked. */
  opened?: Opened;
  hasPicture = false;
  /** The position from which it has nothing loaded. */
  loadedTo: number;
  private readonly life = new AbortController();
  private readonly heldBack = new Map<keyof StreamEvents, () => void>();
  private meter?: ByteMeter;
  private stopWatching?: Cancel;
  private lastSeek?: number;

  constructor(
    source: PlayerSource,
    private readonly parts: Parts,
  ) {
    const {clock, events, motion, patienceMs} = parts;
    this.loadedTo = source.startAt ?? 0;
    this.stalls = new StallDetector(clock.now(), motion, patienceMs);
    this.mount = createMount(source, {
      onLoad: media => {
        // Both phone players lose a seek that is made before they have loaded.
        if (this.lastSeek !== undefined) {
          this.seek(this.lastSeek);
        }
        this.pass('onLoad', () => events.onLoad?.(media));
      },
      onReady: () => {
        this.stalls.onReady(clock.now());
        this.pass('onReady', () => {
          this.notePicture();
          events.onReady?.();
        });
      },
      onProgress: progress => {
        this.loadedTo = Math.max(progress.position, progress.bufferedTo);
        this.stalls.onProgress(progress.position, clock.now());
        this.pass('onProgress', () => this.onProgress(progress));
      },
      onEnd: () => this.pass('onEnd', () => events.onEnd?.()),
      onFault: fault => this.stalls.onFault(fault, clock.now()),
    });
  }

  confirm(opened: Opened): void {
    const {clock, source, countBytes, onTrouble} = this.parts;
    const usage = new StreamUsage(source, opened, countBytes, this.life.signal);
    this.opened = opened;
    this.meter = new ByteMeter(source.live, seconds =>
      usage.add(seconds, this.loadedTo),
    );
    this.stopWatching = every(clock, WATCH_PERIOD_MS, () => {
      const health = this.stalls.health(clock.now());
      if (health !== 'well') {
        onTrouble(health);
      }
    });
  }

  /** Passes on the newest of each event that came before `confirm`. */
  replay(): void {
    this.heldBack.forEach((run, name) => this.pass(name, run));
    this.heldBack.clear();
  }

  seek(seconds: number): void {
    this.loadedTo = this.lastSeek = seconds;
    this.heldBack.delete('onProgress');
    this.stalls.onSeek(seconds, this.parts.clock.now());
    this.mount.handle.current?.seek(seconds);
  }

  /** Ends all events. The mount may stay up, to show its last picture. */
  stop(): void {
    this.life.abort();
    this.stopWatching?.();
  }

  private pass(name: keyof StreamEvents, run: () => void): void {
    if (!this.opened) {
      this.heldBack.set(name, run);
    } else if (!this.life.signal.aborted) {
      run();
    }
  }

  private onProgress(progress: PlayerProgress): void {
    this.meter?.sample(progress, this.parts.clock.now());
    this.notePicture();
    this.parts.events.onProgress?.(progress);
  }

  private notePicture(): void {
    if (!this.hasPicture) {
      this.hasPicture = true;
      this.parts.onFirstPicture();
    }
  }
}
