import type {Clock} from '../clock';
import {Observable} from '../observable';
import type {Problem} from '../problem';
import {Timer} from '../timer';
import {type Direction, toSpeed} from './commands';
import {Hold} from './hold';
import type {Intent, IntentHost} from './intent';
import type {PtzLink} from './link';
import {heldDirection, type Motion} from './motion';
import {OtherRequests} from './otherRequests';
import {PendingRequests} from './pendingRequests';
import {PresetCall} from './presetCall';
import {Stopping} from './stopping';
import {PROBLEM_SHOWN_MS} from './timing';

export interface ControllerOptions {
  cameraId: string;
  clock: Clock;
  link: PtzLink;
  nextSequence(): number;
  /** Shows or removes the warning that the camera may still be moving. */
  setWarning?(shown: boolean): void;
  /** A stop is owed from an earlier run of the app. */
  owesStop?: boolean;
}

/**
 * Makes one camera agree with what the user wants. The newest intent replaces
 * the one before. Each sends before listeners hear, so that no render delays it.
 */
export class PtzController {
  readonly motion = new Observable<Motion>({kind: 'unknown'});
  /** The latest error, for a few seconds. */
  readonly problem = new Observable<Problem | null>(null);
  /** True from the first move until no move can be running or on its way. */
  readonly owesStop: Observable<boolean>;
  private readonly host: IntentHost;
  private readonly otherRequests: OtherRequests;
  private readonly problemEnd: Timer;
  private intent?: Intent;
  private resentAfterRenewal = false;
  private lastDirection: Direction | null = null;
  private disposed = false;

  constructor(options: ControllerOptions) {
    const {cameraId, clock, link, nextSequence, owesStop = false} = options;
    const requests = new PendingRequests(cameraId, link, clock, {
      answered: (request, outcome) => {
        this.intent?.answered(request, outcome);
        if (this.motion.get().kind === 'stopped') {
          this.otherRequests.resume();
        }
      },
      renewed: () => this.resendAfterRenewal(),
    });
    requests.moved = owesStop;
    this.owesStop = new Observable(owesStop);
    this.otherRequests = new OtherRequests(link, clock);
    this.problemEnd = new Timer(clock);
    this.host = {
      clock,
      requests,
      nextSequence,
      motion: this.motion,
      owesStop: this.owesStop,
      presetToResume: null,
      report: problem => this.report(problem),
      setWarning: shown => options.setWarning?.(shown),
      stop: () => this.sendStop(),
    };
  }

  /** Begins a hold, or changes its direction and speed. */
  press(direction: Direction, speed: number): void {
    this.hold(direction, speed)?.continueUntilRelease();
  }

  /** Moves for a fixed short time. `release` ends it early. */
  step(direction: Direction, speed: number): void {
    this.hold(direction, speed)?.addStep();
  }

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

  /** Always sends, whatever is known of the camera. */
  stop(): void {
    this.cancelPresetResume();
    this.sendStop();
  }

  goTo(index: number): void {
    if (!this.disposed) {
      this.host.presetToResume = index;
      this.setIntent(new PresetCall(this.host, index)).start();
      this.show({kind: 'preset', index});
    }
  }

  /** A camera function such as a patrol leaves the preset, and makes the next Stop an owed one. */
  async runFunction(send: () => Promise<void>): Promise<void> {
    const {requests} = this.host;
    const {nextId} = requests;
    this.cancelPresetResume();
    requests.moved = true;
    if (this.motion.get().kind === 'preset') {
      this.motion.set({kind: 'unknown'});
    }
    try {
      await send();
    } finally {
      // A stop that left meanwhile may have arrived first.
      if (this.intent instanceof Stopping && requests.nextId !== nextId) {
        requests.moved = true;
        this.sendStop();
      }
    }
  }

  /** The last preset is not called again, as it would now come as a surprise. */
  cancelPresetResume(): void {
    this.host.presetToResume = null;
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

  /** Gives an owed stop whose retries have run out one more try. */
  onServerAnswer(): void {
    if (this.owesStop.get() && this.intent instanceof Stopping) {
      this.intent.onServerAnswer();
    }
  }

  /** Ends all sending. An owed stop stays stored for the next session. */
  dispose(): void {
    const settled = this.intent?.confirmed && !this.host.requests.awaitsMove;
    if (this.owesStop.get() && !settled) {
      this.host.setWarning(true);
    }
    this.disposed = true;
    this.intent?.cancel();
    this.intent = undefined;
    this.host.requests.dispose();
    this.otherRequests.resume();
    this.show({kind: 'unknown'});
  }

  private hold(direction: Direction, speed: number): Hold | undefined {
    if (this.disposed) {
      return undefined;
    }
    const motion = this.motion.get();
    let hold: Hold;
    if (this.intent instanceof Hold) {
      hold = this.intent;
      hold.change(direction, toSpeed(speed));
    } else {
      const mayBeMoving = this.owesStop.get() && motion.kind !== 'stopped';
      this.cancelPresetResume();
      hold = this.setIntent(new Hold(this.host, direction, toSpeed(speed)));
      hold.start(mayBeMoving ? this.lastDirection : null);
      this.otherRequests.pause();
    }
    this.lastDirection = direction;
    if (heldDirection(motion) !== direction) {
      this.show({kind: 'moving', direction});
    }
    this.owesStop.set(true);
    return hold;
  }

  private sendStop(): void {
    if (!this.disposed) {
      const {intent} = this;
      const {kind} = this.motion.get();
      // A camera that this app has not moved is owed nothing, so it gets no warning.
      const owed = this.host.requests.mayBeMoving || kind === 'preset';
      // Tapping Stop again must not put the warning off.
      const pending = kind === 'stopping' || kind === 'stopOverdue';
      this.resentAfterRenewal = false;
      (pending && intent instanceof Stopping
        ? intent
        : this.setIntent(new Stopping(this.host))
      ).start();
      if (owed) {
        this.owesStop.set(true);
      }
    }
  }

  private setIntent<Next extends Intent>(next: Next): Next {
    if (this.intent instanceof Hold) {
      this.otherRequests.resumeSoon();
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

  private show(motion: Motion): void {
    this.problemEnd.clear();
    this.problem.set(null);
    this.motion.set(motion);
  }

  private report(problem: Problem): void {
    this.problemEnd.set(PROBLEM_SHOWN_MS, () => this.problem.set(null));
    this.problem.set(problem);
  }
}
