import {type Clock, SECOND} from '../core/clock';
import type {HttpReply} from './transport';

/** A Date header has whole seconds, so a smaller difference means nothing. */
const TOLERANCE_MS = 3 * SECOND;

/** The server's clock when it answered, to the second, if it says. */
export function serverTimeOf(reply: HttpReply): number | undefined {
  return Date.parse(reply.header('Date') ?? '') || undefined;
}

/** Follows the server's clock through the dates of its replies. */
export class ServerClock {
  private offset = 0;

  constructor(private readonly clock: Clock) {}

  now(): number {
    return this.clock.now() + this.offset;
  }

  onReply(reply: HttpReply): void {
    const serverTime = serverTimeOf(reply);
    if (serverTime) {
      const offset = serverTime + SECOND / 2 - this.clock.now();
      if (Math.abs(offset - this.offset) > TOLERANCE_MS) {
        this.offset = Math.abs(offset) > TOLERANCE_MS ? offset : 0;
      }
    }
  }
}
