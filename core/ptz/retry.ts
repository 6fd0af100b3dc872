import {Timer} from '../timer';
import type {Command} from './commands';
import type {IntentHost} from './intent';
import type {Outcome} from './link';
import {QUICK_RETRIES_MS, SLOW_REPLY_MS, STEADY_RETRY_MS} from './timing';
import type {Flight} from './traffic';

/** Repeats a stop or a preset, under one number, until told to end (guarantee 4). */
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
    this.firstId = this.host.traffic.nextId;
    this.send(0);
  }

  end(): void {
    this.running = false;
    this.next.clear();
  }

  owns(flight: Flight): boolean {
    return flight.sequence === this.sequence;
  }

  /** Guarantee 5, which a server that keeps the order makes needless (12). */
  isConfirmedBy(flight: Flight, outcome: Outcome): boolean {
    return (
      this.owns(flight) &&
      outcome.kind === 'done' &&
      (outcome.ordered || flight.id >= this.firstId)
    );
  }

  private send(tries: number): void {
    if (tries > QUICK_RETRIES_MS.length + 1) {
      this.spareOldest();
    }
    this.host.traffic.send(this.command, this.sequence);
    this.next.set(QUICK_RETRIES_MS[tries] ?? STEADY_RETRY_MS, () =>
      this.send(tries + 1),
    );
  }

  /** If the oldest try always made room, no reply slower than 2 s would be heard. */
  private spareOldest(): void {
    const {traffic, clock} = this.host;
    const [oldest, newer] = traffic.unanswered(this.command.kind);
    if (oldest && newer && clock.now() - oldest.sentAt < SLOW_REPLY_MS) {
      traffic.abort(newer);
    }
  }
}
