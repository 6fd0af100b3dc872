import type {Problem} from '../problem';
import {Timer} from '../timer';
import {STOP} from './commands';
import type {Intent, IntentHost} from './intent';
import {mayOverrule, type Outcome} from './link';
import type {PtzRequest} from './pendingRequests';
import {Retry} from './retry';
import {StopProgress} from './stopProgress';
import {
  HOLD_SILENCE_MS,
  LATE_RETRY_GAP_MS,
  STOP_WINDOW_MS,
  TRAILING_STOPS_MS,
} from './timing';

type State =
  | {kind: 'retrying'}
  /** The retries have run out. Each further try follows a sign that the server is up. */
  | {kind: 'awaitingServer'; nextTryAt: number}
  | {kind: 'confirmed'}
  | {kind: 'refused'};

/** No retry mends a withdrawn right or a removed camera. */
const isFinal = ({kind}: Problem): boolean =>
  kind === 'forbidden' || kind === 'notFound';

/** Stops the camera, and stops it again while a move may arrive later. */
export class Stopping implements Intent {
  private state: State = {kind: 'retrying'};
  private readonly firstId: number;
  private readonly retry: Retry;
  private readonly progress: StopProgress;
  /** Runs the present state's next step. */
  private readonly next: Timer;
  private firstConfirmedAt?: number;
  private trailingLeft = TRAILING_STOPS_MS;

  constructor(private readonly host: IntentHost) {
    this.firstId = host.requests.nextId;
    this.retry = new Retry(host, STOP);
    this.progress = new StopProgress(host);
    this.next = new Timer(host.clock);
  }

  get confirmed(): boolean {
    return this.state.kind === 'confirmed';
  }

  start(): void {
    this.sendUntilConfirmed();
    this.progress.begin();
  }

  answered(request: PtzRequest, outcome: Outcome): void {
    const {kind} = request.command;
    if (this.retry.owns(request)) {
      this.stopAnswered(request, outcome);
    } else if (kind === 'preset' && request.id >= this.firstId) {
      if (outcome.kind !== 'done' && this.confirmed) {
        this.progress.stopped();
      }
    } else if (kind !== 'stop' && mayOverrule(outcome)) {
      // The command that was just answered may have run after the stop.
      this.start();
      this.host.owesStop.set(true);
    } else if (this.confirmed && !this.staysOwed()) {
      this.finish();
    }
    const isRecent = this.host.clock.now() - request.sentAt < HOLD_SILENCE_MS;
    // A quick tap ends before its move is answered, and must not fail in silence.
    if (kind === 'move' && isRecent && 'problem' in outcome) {
      this.host.report(outcome.problem);
    }
  }

  resend(): void {
    if (this.retry.running) {
      this.retry.start();
    }
  }

  /** Sends a stop now, and retries it for a minute. */
  sendUntilConfirmed(): void {
    this.state = {kind: 'retrying'};
    this.retry.start();
    this.next.set(STOP_WINDOW_MS, () => {
      this.retry.end();
      this.state = {kind: 'awaitingServer', nextTryAt: 0};
      if (this.host.owesStop.get()) {
        this.progress.unconfirmed();
      }
    });
  }

  /** Tries once more after the retries have run out. */
  onServerAnswer(): void {
    const {state, host} = this;
    if (state.kind === 'awaitingServer') {
      this.next.set(Math.max(state.nextTryAt - host.clock.now(), 0), () => {
        state.nextTryAt = host.clock.now() + LATE_RETRY_GAP_MS;
        this.retry.sendOnce();
      });
    }
  }

  cancel(): void {
    this.retry.end();
    this.next.clear();
    this.progress.cancel();
  }

  private stopAnswered(request: PtzRequest, outcome: Outcome): void {
    if (this.retry.isConfirmedBy(request, outcome)) {
      this.confirm(outcome.kind === 'done' && outcome.ordered);
    } else if (this.confirmed) {
      if (mayOverrule(outcome)) {
        this.resumePresetOrRest();
      }
    } else if (outcome.kind === 'refused' && isFinal(outcome.problem)) {
      // If it stayed owed, the stop would be refused at every launch, and could
      // interrupt another operator on the day that the right returns.
      this.state = {kind: 'refused'};
      this.finish();
      this.progress.refused(outcome.problem);
    } else if ('problem' in outcome) {
      this.progress.cause = outcome.problem;
    }
  }

  private confirm(ordered: boolean): void {
    const {clock, requests} = this.host;
    this.cancel();
    this.state = {kind: 'confirmed'};
    this.firstConfirmedAt ??= clock.now();
    requests.moved = false;
    this.resumePresetOrRest();
    this.host.setWarning(false);
    if (!ordered && this.staysOwed()) {
      this.planTrailingStop(this.firstConfirmedAt);
    } else {
      this.finish();
    }
  }

  /** The stop may have ended the travel to a preset that the user still wants. */
  private resumePresetOrRest(): void {
    const {presetToResume: index, requests, motion} = this.host;
    if (index === null) {
      this.progress.stopped();
    } else {
      requests.send({kind: 'preset', index}, this.host.nextSequence());
      motion.set({kind: 'preset', index});
    }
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
      this.next.set(Math.max(from + delay - this.host.clock.now(), 0), () => {
        this.trailingLeft = later;
        this.sendUntilConfirmed();
      });
    }
  }

  private finish(): void {
    this.cancel();
    this.trailingLeft = [];
    this.host.owesStop.set(false);
  }
}
