import type {Cancel, Clock} from '../clock';
import {Observable} from '../observable';
import type {Problem} from '../problem';
import {Timer} from '../timer';
import {type Direction, toSpeed} from './commands';
import {Hold} from './hold';
import type {Intent, IntentHost, PtzView} from './intent';
import type {PtzLink} from './link';
import {PresetCall} from './presetCall';
import {Stopping} from './stopping';
import {HOLD_BACK_MS, NUDGE_MS, PROBLEM_SHOWN_MS} from './timing';
import {PendingRequests} from './pendingRequests';

export type {PtzView};

export interface ControllerOptions {
  cameraId: string;
  clock: Clock;
  link: PtzLink;
  nextSequence(): number;
  /** A stop is owed from an earlier run of the app. */
  owesStop?: boolean;
}

const AT_REST: PtzView = {
  direction: null,
  stopping: 'no',
  preset: null,
  problem: null,
  stoppedAt: null,
};

/**
 * Makes one camera agree with what the user wants. The newest intent replaces
 * the one before. Each sends before listeners hear, so that no render delays it.
 */
export class PtzController {
  readonly view = new Observable(AT_REST);
  /** True from the first move until no move can be running or on its way. */
  readonly owesStop: Observable<boolean>;
  private readonly host: IntentHost;
  private readonly link: PtzLink;
  private readonly nudgeEnd: Timer;
  private readonly problemEnd: Timer;
  private readonly holdBackEnd: Timer;
  private intent?: Intent;
  private resentAfterRenewal = false;
  private lastDirection: Direction | null = null;
  private endHoldBack?: Cancel;
  private disposed = false;

  constructor(options: ControllerOptions) {
    const {cameraId, clock, link, nextSequence, owesStop = false} = options;
    const requests = new PendingRequests(cameraId, link, clock, {
      answered: (request, outcome) => {
        this.intent?.answered(request, outcome);
        if (this.view.get().stoppedAt !== null) {
          this.resumeOtherRequests();
        }
      },
      renewed: () => this.resendAfterRenewal(),
    });
    requests.moved = owesStop;
    this.link = link;
    this.owesStop = new Observable(owesStop);
    this.nudgeEnd = new Timer(clock);
    this.problemEnd = new Timer(clock);
    this.holdBackEnd = new Timer(clock);
    this.host = {
      clock,
      requests,
      nextSequence,
      view: this.view,
      owesStop: this.owesStop,
      report: problem => this.report(problem),
      stop: () => this.stop(),
    };
  }

  /** Begins a hold, or changes its direction. */
  press(direction: Direction, speed: number): void {
    if (this.disposed) {
      return;
    }
    this.nudgeEnd.clear();
    if (this.intent instanceof Hold) {
      this.intent.setSpeed(toSpeed(speed));
      this.intent.turn(direction);
    } else {
      const unstopped =
        this.owesStop.get() && this.view.get().stoppedAt === null;
      this.setIntent(new Hold(this.host, direction, toSpeed(speed))).start(
        unstopped ? this.lastDirection : null,
      );
      this.holdBackEnd.clear();
      this.endHoldBack ??= this.link.holdBack();
    }
    this.lastDirection = direction;
    this.view.update({...AT_REST, direction});
    this.owesStop.set(true);
  }

  /** Applies to the next move of the hold. */
  setSpeed(speed: number): void {
    if (this.intent instanceof Hold) {
      this.intent.setSpeed(toSpeed(speed));
    }
  }

  /** Ends the hold, if there is one. Screens call it however the hold ended. */
  release(): void {
    if (this.intent instanceof Hold) {
      this.stop();
    }
  }

  /** A short hold, for those who cannot keep a finger down. */
  nudge(direction: Direction, speed: number): void {
    this.press(direction, speed);
    if (this.intent instanceof Hold) {
      this.nudgeEnd.set(NUDGE_MS, () => this.release());
    }
  }

  /** Always sends, whatever is known of the camera. */
  stop(): void {
    if (!this.disposed) {
      // A camera that was never moved is owed nothing, and must raise no lasting alarm.
      const owed =
        this.host.requests.mayBeMoving || this.intent instanceof PresetCall;
      this.setIntent(new Stopping(this.host)).start();
      if (owed) {
        this.owesStop.set(true);
      }
      this.view.update({direction: null, stoppedAt: null});
    }
  }

  goTo(index: number): void {
    if (!this.disposed) {
      this.setIntent(new PresetCall(this.host, index)).start();
      this.view.update({...AT_REST, preset: index});
    }
  }

  /** Sends an owed stop, unless a hold or a preset is under way. */
  sendOwed(): void {
    const {intent} = this;
    const busy =
      intent instanceof Hold || (intent instanceof PresetCall && intent.open);
    if (!this.owesStop.get() || busy) {
      return;
    }
    if (intent instanceof Stopping) {
      intent.sendUntilConfirmed();
    } else {
      this.stop();
    }
  }

  /** Ends all sending. An owed stop stays stored for the next session. */
  dispose(): void {
    this.disposed = true;
    this.intent?.cancel();
    this.intent = undefined;
    this.host.requests.dispose();
    this.nudgeEnd.clear();
    this.problemEnd.clear();
    this.resumeOtherRequests();
    this.view.update(AT_REST);
  }

  private setIntent<Next extends Intent>(next: Next): Next {
    if (this.intent instanceof Hold) {
      this.nudgeEnd.clear();
      this.holdBackEnd.set(HOLD_BACK_MS, () => this.resumeOtherRequests());
    }
    this.intent?.cancel();
    this.intent = next;
    this.resentAfterRenewal = false;
    return next;
  }

  /**
   * A new token sends the wanted state, since the refused move may have ended.
   * It does so once, so that a server that rejects every token starts no loop.
   */
  private resendAfterRenewal(): void {
    if (!this.resentAfterRenewal) {
      this.resentAfterRenewal = true;
      this.intent?.resend();
    }
  }

  private resumeOtherRequests(): void {
    this.holdBackEnd.clear();
    this.endHoldBack?.();
    this.endHoldBack = undefined;
  }

  private report(problem: Problem): void {
    this.problemEnd.set(PROBLEM_SHOWN_MS, () =>
      this.view.update({problem: null}),
    );
    this.view.update({problem});
  }
}
