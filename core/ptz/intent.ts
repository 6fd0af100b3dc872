import type {Clock} from '../clock';
import type {Observable} from '../observable';
import type {Problem} from '../problem';
import type {Direction} from './commands';
import type {Outcome} from './link';
import type {PendingRequests, PtzRequest} from './pendingRequests';

/** What the app knows of a camera's movement. */
export type Motion =
  | {kind: 'unknown'}
  | {kind: 'moving'; direction: Direction}
  | {kind: 'stopping'}
  /** The stop is taking long enough to mention. */
  | {kind: 'stopOverdue'}
  /** The stop is very late or was refused, so the camera may still be moving. */
  | {kind: 'stopUnconfirmed'}
  | {kind: 'stopped'; at: number}
  /** The camera is at this preset, or on its way there. */
  | {kind: 'preset'; index: number};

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
