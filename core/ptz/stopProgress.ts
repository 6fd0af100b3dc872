import type {Problem} from '../problem';
import {Timer} from '../timer';
import type {IntentHost} from './intent';
import {OVERDUE_STOP_MS, UNCONFIRMED_STOP_MS} from './timing';

/** Tells the user how one stop is getting on. */
export class StopProgress {
  /** Why the stop has not been acknowledged so far. */
  cause: Problem = {kind: 'unreachable'};
  private readonly next: Timer;
  private waiting = false;

  constructor(private readonly host: IntentHost) {
    this.next = new Timer(host.clock);
  }

  /** A stop that is sent again while unconfirmed keeps its first deadline. */
  begin(): void {
    const {motion, presetToResume} = this.host;
    if (this.waiting) {
      return;
    }
    this.waiting = true;
    this.next.set(OVERDUE_STOP_MS, () => {
      this.next.set(UNCONFIRMED_STOP_MS - OVERDUE_STOP_MS, () =>
        this.host.owesStop.get() ? this.unconfirmed() : this.failed(this.cause),
      );
      motion.set({kind: 'stopOverdue'});
    });
    if (presetToResume === null) {
      motion.set({kind: 'stopping'});
    }
  }

  stopped(): void {
    const {motion, clock} = this.host;
    if (motion.get().kind !== 'stopped') {
      motion.set({kind: 'stopped', at: clock.now()});
    }
  }

  /** The warning is raised once, so that it stays dismissed. */
  unconfirmed(): void {
    const {motion} = this.host;
    if (motion.get().kind !== 'stopUnconfirmed') {
      motion.set({kind: 'stopUnconfirmed'});
      this.host.setWarning(true);
    }
  }

  refused(problem: Problem): void {
    if (this.host.requests.mayBeMoving) {
      this.unconfirmed();
      this.host.report(problem);
    } else {
      this.failed(problem);
    }
  }

  cancel(): void {
    this.waiting = false;
    this.next.clear();
  }

  /** A camera that this app has not moved gets a brief error, and no warning. */
  private failed(problem: Problem): void {
    this.host.motion.set({kind: 'unknown'});
    this.host.report(problem);
  }
}
