import type {Problem} from '../problem';
import {Timer} from '../timer';
import type {Intent, IntentHost} from './intent';
import {mayOverrule, type Outcome} from './link';
import {Retry} from './retry';
import {PRESET_WINDOW_MS} from './timing';
import type {PtzRequest} from './pendingRequests';

/** The camera should be at a preset: calls it, for a short time. */
export class PresetCall implements Intent {
  /** Within the window, the preset stands in for any stop that is owed. */
  open = true;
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
      this.close(this.retry.running ? this.cause : undefined),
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
        this.close(outcome.problem);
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

  private overruled({command}: PtzRequest): void {
    if (this.open) {
      // The camera may be following the older command.
      this.retry.start();
    } else if (command.kind === 'move') {
      this.host.stop();
      this.host.view.update({preset: null});
    }
  }

  private confirm(ordered: boolean): void {
    const {clock, requests, owesStop} = this.host;
    this.retry.end();
    requests.moved = false;
    if (ordered || !requests.inDoubt(clock.now())) {
      owesStop.set(false);
    }
  }

  private close(problem?: Problem): void {
    const {host} = this;
    this.cancel();
    if (host.owesStop.get()) {
      host.stop();
    }
    if (problem) {
      host.view.update({preset: null});
      host.report(problem);
    }
  }
}
