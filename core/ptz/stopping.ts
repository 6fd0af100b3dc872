import type {Problem} from '../problem';
import {Timer} from '../timer';
import {STOP} from './commands';
import type {Intent, IntentHost} from './intent';
import {mayOverrule, type Outcome} from './link';
import {Retry} from './retry';
import {
  DOUBTFUL_STOP_MS,
  SLOW_STOP_MS,
  STOP_WINDOW_MS,
  TRAILING_STOPS_MS,
} from './timing';
import type {PtzRequest} from './pendingRequests';

/** No retry mends a withdrawn right or a removed camera. */
const isFinal = ({kind}: Problem): boolean =>
  kind === 'forbidden' || kind === 'notFound';

/** The camera should be at rest: stops it, and again if a move may come later. */
export class Stopping implements Intent {
  private readonly retry: Retry;
  private readonly window: Timer;
  private readonly warning: Timer;
  private readonly trailing: Timer;
  /** The latest stop has been acknowledged. */
  private confirmed = false;
  private firstConfirmedAt?: number;
  private trailingLeft = TRAILING_STOPS_MS;

  constructor(private readonly host: IntentHost) {
    this.retry = new Retry(host, STOP);
    this.window = new Timer(host.clock);
    this.warning = new Timer(host.clock);
    this.trailing = new Timer(host.clock);
  }

  start(): void {
    this.sendUntilConfirmed();
    this.warnUnlessConfirmed();
  }

  answered(request: PtzRequest, outcome: Outcome): void {
    if (request.command.kind !== 'stop' && mayOverrule(outcome)) {
      this.overruled();
    } else if (this.retry.isConfirmedBy(request, outcome)) {
      this.confirm(outcome.kind === 'done' && outcome.ordered);
    } else if (this.retry.owns(request)) {
      if (
        outcome.kind === 'refused' &&
        isFinal(outcome.problem) &&
        !this.confirmed
      ) {
        this.abandon(outcome.problem);
      }
    } else if (this.confirmed && !this.staysOwed()) {
      this.finish();
    }
  }

  resend(): void {
    if (this.retry.running) {
      this.retry.start();
    }
  }

  /** Sends a stop now, and retries it for a minute. */
  sendUntilConfirmed(): void {
    this.confirmed = false;
    this.retry.start();
    this.window.set(STOP_WINDOW_MS, () => {
      this.cancel();
      const stopping = this.host.owesStop.get() ? 'doubtful' : 'no';
      this.host.view.update({stopping, stoppedAt: null});
    });
  }

  cancel(): void {
    this.retry.end();
    this.window.clear();
    this.warning.clear();
    this.trailing.clear();
  }

  /** What was just answered may have run after our stop. */
  private overruled(): void {
    const {view, owesStop} = this.host;
    this.sendUntilConfirmed();
    if (view.get().stoppedAt !== null) {
      this.warnUnlessConfirmed();
    }
    owesStop.set(true);
    view.update({stoppedAt: null, preset: null});
  }

  private confirm(ordered: boolean): void {
    const {clock, requests, view} = this.host;
    this.cancel();
    this.confirmed = true;
    this.firstConfirmedAt ??= clock.now();
    requests.moved = false;
    if (!ordered && this.staysOwed()) {
      this.planTrailingStop(this.firstConfirmedAt);
    } else {
      this.finish();
    }
    view.update({
      stopping: 'no',
      stoppedAt: view.get().stoppedAt ?? clock.now(),
    });
  }

  /** The stop stays owed while a move is unanswered or a trailing stop is due. */
  private staysOwed(): boolean {
    const {clock, requests} = this.host;
    return this.trailingLeft.length > 0
      ? requests.inDoubt(this.firstConfirmedAt ?? clock.now())
      : requests.awaitsMove;
  }

  /** A move that was given up can still arrive, so the stop is repeated later. */
  private planTrailingStop(from: number): void {
    const [delay, ...later] = this.trailingLeft;
    if (delay !== undefined) {
      const wait = Math.max(from + delay - this.host.clock.now(), 0);
      this.trailing.set(wait, () => {
        this.trailingLeft = later;
        this.sendUntilConfirmed();
      });
    }
  }

  private warnUnlessConfirmed(): void {
    const {view} = this.host;
    this.warning.set(SLOW_STOP_MS, () => {
      this.warning.set(DOUBTFUL_STOP_MS - SLOW_STOP_MS, () =>
        view.update({stopping: 'doubtful'}),
      );
      if (view.get().stopping === 'no') {
        view.update({stopping: 'slow'});
      }
    });
  }

  /**
   * The stop is written off. Kept owed, it would be refused at every launch,
   * and could cut into someone's work on the day that the right returns.
   */
  private abandon(problem: Problem): void {
    const {requests, view} = this.host;
    this.finish();
    view.update({stopping: requests.mayBeMoving ? 'doubtful' : 'no'});
    this.host.report(problem);
  }

  private finish(): void {
    this.cancel();
    this.trailingLeft = [];
    this.host.owesStop.set(false);
  }
}
