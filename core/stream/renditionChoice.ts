import {ProblemError} from '../problem';
import {classify, type Failure, NO_ROOM, StreamError} from './failure';
import type {LinkUser, Probe} from './linkBudget';
import type {MountedPlayer} from './mountedPlayer';
import type {Rendition} from './playlist';
import {bitrateOf, type Opened} from './renditions';
import {trySegments} from './segmentTrial';
import type {StreamSource} from './streamSource';
import type {PlayerServices, StreamUse} from './streamState';

interface Stream {
  rate(): number;
  player(): MountedPlayer | undefined;
  reconsider(): void;
  waitsForRoom(): boolean;
  fail(failure: Failure): void;
}

/** A link with this much delay is often thin too, and a failed start costs seconds. */
const SLOW_ROUND_TRIP_MS = 200;

/** Picks one stream's rendition: the one that is wanted, or the best that the link has room for. */
export class RenditionChoice implements LinkUser {
  private source?: StreamSource;

  constructor(
    private readonly services: PlayerServices,
    private readonly use: StreamUse,
    private readonly stream: Stream,
  ) {}

  open(
    source: StreamSource,
    signal: AbortSignal,
    onChosen: (rendition: Rendition) => void,
  ): Promise<Opened> {
    this.source = source;
    const choose = (offered: Rendition[]): Rendition => {
      if (signal.aborted) {
        throw new ProblemError('cancelled');
      }
      const chosen = this.claim(offered);
      if (!chosen) {
        throw new StreamError(NO_ROOM);
      }
      return chosen;
    };
    const minWidth = this.use.minWidth();
    return source.renditions.open({minWidth, signal, choose, onChosen});
  }

  /** What should play now. There is none while the link has no room. */
  best(): Rendition | undefined {
    return this.claim(this.source?.renditions.upTo(this.use.minWidth()) ?? []);
  }

  starved(): void {
    this.services.budget.starved(this);
  }

  release(): void {
    this.services.budget.release(this);
  }

  reconsider(): void {
    this.stream.reconsider();
  }

  async probe(signal: AbortSignal): Promise<Probe> {
    try {
      return await this.tryNextRendition(signal);
    } catch (error) {
      // A dead stream that waited for room would keep the others from being raised.
      const failure = classify(error);
      if (
        !signal.aborted &&
        this.stream.waitsForRoom() &&
        failure.kind !== 'link'
      ) {
        this.stream.fail(failure);
      }
      throw error;
    }
  }

  private async tryNextRendition(signal: AbortSignal): Promise<Probe> {
    const {clock} = this.services;
    const source = this.source ?? this.use.source();
    const player = this.stream.player();
    const playing = player?.opened?.rendition.url;
    const {rendition, list} = await source.renditions.open({
      minWidth: this.use.minWidth(),
      signal,
      choose: offered =>
        offered[offered.findIndex(({url}) => url === playing) + 1],
    });
    const rate = this.stream.rate();
    const position = player?.loadedTo ?? 0;
    return {
      ...(await trySegments({clock, source, list, position, rate, signal})),
      bitsPerSecond: bitrateOf(rendition) * rate,
    };
  }

  private claim(offered: Rendition[]): Rendition | undefined {
    const bitrates = offered.map(one => bitrateOf(one) * this.stream.rate());
    const playing = this.stream.player()?.opened?.rendition ?? offered[0];
    const startsLow =
      playing?.url === offered[0]?.url &&
      (this.source?.roundTripMs() ?? 0) > SLOW_ROUND_TRIP_MS;
    const {mayWait} = this.use;
    return offered[
      this.services.budget.claim(this, bitrates, {mayWait, startsLow})
    ];
  }
}
