import type {Clock} from '../clock';
import type {Still} from '../player';
import {Timer} from '../timer';

/** The pause between two of a camera's stills while a finger drags. */
const SCRUB_PAUSE_MS = 200;

export type FetchStill = (
  time: number,
  signal: AbortSignal,
) => Promise<Still | null>;

interface Request {
  time: number;
  still: Promise<Still | null>;
  abort(): void;
}

/** Fetches the stills that stand in for one camera's video, one at a time. */
export class PlaybackStills {
  shown: Still | null = null;
  private request?: Request;
  /** The request whose still is to be shown. Any other was only made early. */
  private awaited?: Request;
  /** Where the finger is, for as long as a request or the pause after it lasts. */
  private scrubbedTo?: number;
  private readonly pause: Timer;

  constructor(
    clock: Clock,
    private readonly fetch: FetchStill,
    private readonly onChange: () => void,
  ) {
    this.pause = new Timer(clock);
  }

  /** Starts the request that a `show` of the same time will join. */
  prefetch(time: number): Request {
    if (this.request?.time !== time) {
      this.request?.abort();
      const controller = new AbortController();
      const still = this.fetch(time, controller.signal);
      this.request = {time, still, abort: () => controller.abort()};
    }
    return this.request;
  }

  show(time: number): void {
    this.endScrub();
    if (this.shown?.at !== time) {
      this.shown = null;
    }
    this.deliver(time);
  }

  /** Follows a finger. A request is left to finish, so that a moving finger sees pictures too. */
  async scrub(time: number): Promise<void> {
    const busy = this.scrubbedTo !== undefined;
    if (!busy && this.awaited?.time === time) {
      return;
    }
    this.scrubbedTo = time;
    if (!busy && (await this.deliver(time))) {
      this.pause.set(SCRUB_PAUSE_MS, () => {
        const latest = this.scrubbedTo ?? time;
        this.endScrub();
        this.scrub(latest);
      });
    }
  }

  /** Takes the still away, and leaves a request that was made early. */
  hide(): void {
    this.endScrub();
    if (this.request === this.awaited) {
      this.request?.abort();
      this.request = undefined;
    }
    this.awaited = undefined;
    this.shown = null;
  }

  cancel(): void {
    this.awaited = this.request;
    this.hide();
  }

  private endScrub(): void {
    this.pause.clear();
    this.scrubbedTo = undefined;
  }

  /** Tells whether the still was still wanted when it came. */
  private async deliver(time: number): Promise<boolean> {
    const request = (this.awaited = this.prefetch(time));
    const still = await request.still;
    if (request === this.awaited) {
      this.shown = still;
      this.onChange();
    }
    return request === this.awaited;
  }
}
