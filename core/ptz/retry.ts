import {Timer} from '../timer';
import type {Command} from './commands';
import type {IntentHost} from './intent';
import type {Outcome} from './link';
import {QUICK_RETRIES_MS, SLOW_REPLY_MS, STEADY_RETRY_MS} from './timing';
import type {PtzRequest} from './pendingRequests';

/** Repeats a stop or a preset, under one number, until told to end. */
export class Retry {
  running = false;
  private readonly sequence: number;
  private readonly next: Timer;
  private firstId = 0;

  constructor(
    private readonly host: IntentHost,
    private readonly command: Command,
  ) {
    this.sequence = host.nextSequence();
    this.next = new Timer(host.clock);
  }

  /** Sends now and begins the schedule anew. Earlier tries no longer count. */
  start(): void {
    this.running = true;
    this.firstId = this.host.requests.nextId;
    this.send(0);
  }

  sendOnce(): void {
    this.host.requests.send(this.command, this.sequence);
  }

  end(): void {
    this.running = false;
    this.next.clear();
  }

  owns(request: PtzRequest): boolean {
    return request.sequence === this.sequence;
  }

  /** A try from before `start` may have been overtaken, unless the server keeps the order. */
  isConfirmedBy(request: PtzRequest, outcome: Outcome): boolean {
    return (
      this.owns(request) &&
      outcome.kind === 'done' &&
      (outcome.ordered || request.id >= this.firstId)
    );
  }

  private send(tries: number): void {
    if (tries > QUICK_RETRIES_MS.length + 1) {
      this.keepOldestOpen();
    }
    this.sendOnce();
    this.next.set(QUICK_RETRIES_MS[tries] ?? STEADY_RETRY_MS, () =>
      this.send(tries + 1),
    );
  }

  /** If the oldest try always made room, no reply slower than 2 s would be heard. */
  private keepOldestOpen(): void {
    const {requests, clock} = this.host;
    const [oldest, newer] = requests.unanswered(this.command.kind);
    if (oldest && newer && clock.now() - oldest.sentAt < SLOW_REPLY_MS) {
      requests.abort(newer);
    }
  }
}
