import type {Cancel} from '../clock';
import type {PlayerServices} from './streamState';

/** A player keeps the token that it was mounted with, so this queues a restart for each new token. */
export class TokenFollower {
  private unsubscribe?: Cancel;
  private cancelTurn?: Cancel;

  constructor(
    private readonly services: PlayerServices,
    private readonly stream: {playsOnOldToken(): boolean; restart(): void},
  ) {}

  start(): void {
    this.unsubscribe = this.services.onNewToken(() => this.review());
  }

  stop(): void {
    this.unsubscribe?.();
    this.leaveQueue();
  }

  leaveQueue(): void {
    this.cancelTurn?.();
  }

  /** Ends this stream's turn, and asks for another if its token is old. */
  review(): void {
    const {stream} = this;
    this.leaveQueue();
    if (stream.playsOnOldToken()) {
      this.cancelTurn = this.services.restarts.add(done =>
        stream.playsOnOldToken() ? stream.restart() : done(),
      );
    }
  }
}
