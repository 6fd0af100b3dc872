import type {Clock} from '../clock';
import type {Observable} from '../observable';
import type {Problem} from '../problem';
import type {Direction} from './commands';
import type {Outcome} from './link';
import type {PtzRequest, PendingRequests} from './pendingRequests';

export interface PtzView {
  /** The direction being held. */
  direction: Direction | null;
  /** `slow` reads "Stopping…", and `doubtful` "Camera may still be moving". */
  stopping: 'no' | 'slow' | 'doubtful';
  /** The preset last called, until the camera is moved or the call fails. */
  preset: number | null;
  /** A brief error. */
  problem: Problem | null;
  /** When the last stop was confirmed. Null once the camera moves again. */
  stoppedAt: number | null;
}

/** The wanted state of a camera: a hold, a stop or a preset. One is current. */
export interface Intent {
  /** Hears every outcome, those of earlier intents' commands too. */
  answered(request: PtzRequest, outcome: Outcome): void;
  /** Sends the wanted state now, if the camera may not agree with it yet. */
  resend(): void;
  /** A newer intent takes over: send nothing more. */
  cancel(): void;
}

/** What the controller lends to its intents. */
export interface IntentHost {
  readonly clock: Clock;
  readonly requests: PendingRequests;
  readonly view: Observable<PtzView>;
  readonly owesStop: Observable<boolean>;
  nextSequence(): number;
  report(problem: Problem): void;
  /** Replaces the current intent with a stop. */
  stop(): void;
}
