import type {Clock} from '../clock';
import type {Observable} from '../observable';
import type {Problem} from '../problem';
import type {Outcome} from './link';
import type {Motion} from './motion';
import type {PendingRequests, PtzRequest} from './pendingRequests';

/** The wanted state of a camera: a hold, a stop or a preset. One is current. */
export interface Intent {
  /** Whether the server has acknowledged a command that ends every move. */
  readonly confirmed: boolean;
  /** Receives every outcome, those of earlier intents' commands too. */
  answered(request: PtzRequest, outcome: Outcome): void;
  /** Sends the wanted state now, if the camera may not agree with it yet. */
  resend(): void;
  /** Sends nothing more, because a newer intent takes over. */
  cancel(): void;
}

/** The parts of the controller that its intents use. */
export interface IntentHost {
  readonly clock: Clock;
  readonly requests: PendingRequests;
  readonly motion: Observable<Motion>;
  readonly owesStop: Observable<boolean>;
  /** The preset to call again after a stop that the user did not ask for. */
  presetToResume: number | null;
  nextSequence(): number;
  /** Shows a brief error. */
  report(problem: Problem): void;
  /** Shows or removes the warning that the camera may still be moving. */
  setWarning(shown: boolean): void;
  /** Replaces the current intent with a stop. */
  stop(): void;
}
