import type {Problem} from '../problem';
import {Timer} from '../timer';
import type {Intent, IntentHost} from './intent';
import {mayOverrule, type Outcome} from './link';
import type {PtzRequest} from './pendingRequests';
import {Retry} from './retry';
import {PRESET_WINDOW_MS} from './timing';

/** Sends the camera to a preset, and repeats the call for a short time. */
export class PresetCall implements Intent {
  /** Within the window, the preset stands in for any stop that is owed. */
  open = true;
  confirmed = false;
  private readonly retry: Retry;
  private readonly window: Timer;
  /** Why it was not acknowledged, should the window close first. */
  private cause: Problem = {kind: 'unreachable'};

  constructor(
    private readonly host: IntentHost,
    index: number,
  ) {
    this.retry = new Retry(host, {kind: 'preset', index});
    this.window = new Timer(host.clock);
  }

  start(): void {
    this.window.set(PRESET_WINDOW_MS, () =>
      this.confirmed ? this.close() : this.fail(this.cause),
    );
    this.retry.start();
  }

  answered(request: PtzRequest, outcome: Outcome): void {
    if (!this.retry.owns(request)) {
      if (mayOverrule(outcome)) {
        this.overruled(request);
      }
    } else if (this.retry.running) {
      if (this.retry.isConfirmedBy(request, outcome)) {
        this.confirm(outcome.kind === 'done' && outcome.ordered);
      } else if ('problem' in outcome && outcome.problem.status) {
        this.fail(outcome.problem);
      } else if (outcome.kind === 'unauthorized') {
        this.cause = {kind: 'unauthorized'};
      }
    }
  }

  resend(): void {
    if (this.retry.running) {
      this.retry.start();
    }
  }

  cancel(): void {
    this.open = false;
    this.retry.end();
    this.window.clear();
  }

  /** The camera may be following an older command that was answered late. */
  private overruled({command}: PtzRequest): void {
    if (this.open) {
      this.confirmed = false;
      this.retry.start();
    } else if (command.kind === 'move') {
      this.host.stop();
    } else {
      this.forget();
    }
  }

  private confirm(ordered: boolean): void {
    const {clock, requests, owesStop} = this.host;
    this.retry.end();
    this.confirmed = true;
    requests.moved = false;
    if (ordered || !requests.inDoubt(clock.now())) {
      this.host.setWarning(false);
      owesStop.set(false);
    }
  }

  private close(): void {
    this.cancel();
    if (this.host.owesStop.get()) {
      this.host.stop();
    }
  }

  private fail(problem: Problem): void {
    this.forget();
    this.close();
    this.host.report(problem);
  }

  private forget(): void {
    this.host.presetToResume = null;
    this.host.motion.set({kind: 'unknown'});
  }
}
