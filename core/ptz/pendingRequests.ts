import type {Cancel, Clock} from '../clock';
import type {Command} from './commands';
import type {Outcome, PtzLink} from './link';
import {DOUBT_MS, LISTEN_MS, MOST_IN_FLIGHT} from './timing';

/** One request. */
export interface PtzRequest {
  /** Its place in the order of leaving. */
  readonly id: number;
  readonly command: Command;
  readonly sequence: number;
  readonly sentAt: number;
}

export interface ReplyListener {
  answered(request: PtzRequest, outcome: Outcome): void;
  renewed(): void;
}

/** One camera's unanswered requests, and what they leave unknown. */
export class PendingRequests {
  /** The id that the next request will have. */
  nextId = 0;
  /** A move may have run since the camera was last known to be at rest. */
  moved = false;
  private readonly open = new Map<PtzRequest, Cancel>();
  private moveGivenUpAt = -Infinity;

  constructor(
    private readonly cameraId: string,
    private readonly link: PtzLink,
    private readonly clock: Clock,
    private readonly listener: ReplyListener,
  ) {}

  /** Sends in this tick. Nothing is ever queued. */
  send(command: Command, sequence: number): void {
    const [oldest, ...newer] = this.unanswered(command.kind);
    if (oldest && newer.length + 1 >= MOST_IN_FLIGHT[command.kind]) {
      this.abort(oldest);
    }
    const {cameraId, clock, listener} = this;
    const request = {id: this.nextId++, command, sequence, sentAt: clock.now()};
    const abort = this.link.send(
      {cameraId, command, sequence, timeoutMs: LISTEN_MS[command.kind]},
      {
        answered: outcome => {
          if (this.close(request, outcome.kind)) {
            listener.answered(request, outcome);
          }
        },
        renewed: listener.renewed,
      },
    );
    this.open.set(request, abort);
  }

  /** Oldest first. */
  unanswered(kind: Command['kind']): PtzRequest[] {
    return [...this.open.keys()].filter(({command}) => command.kind === kind);
  }

  get awaitsMove(): boolean {
    return this.unanswered('move').length > 0;
  }

  get mayBeMoving(): boolean {
    return this.moved || this.awaitsMove;
  }

  /** Whether a move could still reach the camera after `time`. */
  inDoubt(time: number): boolean {
    return this.awaitsMove || time - this.moveGivenUpAt < DOUBT_MS;
  }

  /** Frees the connection. The request itself may arrive all the same. */
  abort(request: PtzRequest): void {
    const abort = this.open.get(request);
    this.close(request, 'failed');
    abort?.();
  }

  /** Stops listening. Stops are left to arrive, as they can only help. */
  dispose(): void {
    this.unanswered('move').forEach(request => this.abort(request));
    this.open.clear();
  }

  private close(request: PtzRequest, ending: Outcome['kind']): boolean {
    const wasOpen = this.open.delete(request);
    if (wasOpen && request.command.kind === 'move') {
      this.moved ||= ending === 'done' || ending === 'failed';
      if (ending === 'failed') {
        this.moveGivenUpAt = this.clock.now();
      }
    }
    return wasOpen;
  }
}
