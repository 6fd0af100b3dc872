import {type Cancel, type Clock, SECOND} from '../clock';

/** Sixteen slow tiles still fit in the minute that the old token has left. */
const LONGEST_TURN_MS = 3 * SECOND;

type Restart = (done: () => void) => void;

/** Lets one tile restart at a time, so that the grid never goes dark at once. */
export class RestartQueue {
  private waiting: Restart[] = [];
  private running?: {restart: Restart; done: () => void};

  constructor(private readonly clock: Clock) {}

  add(restart: Restart): Cancel {
    this.waiting.push(restart);
    this.next();
    return () => {
      this.waiting = this.waiting.filter(other => other !== restart);
      if (this.running?.restart === restart) {
        this.running.done();
      }
    };
  }

  private next(): void {
    const restart = !this.running && this.waiting.shift();
    if (!restart) {
      return;
    }
    const done = (): void => {
      if (this.running?.done === done) {
        cancelTimer();
        this.running = undefined;
        this.next();
      }
    };
    const cancelTimer = this.clock.after(LONGEST_TURN_MS, done);
    this.running = {restart, done};
    restart(done);
  }
}
