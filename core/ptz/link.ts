import type {Cancel} from '../clock';
import type {Problem} from '../problem';
import type {Command} from './commands';

export interface Envelope {
  cameraId: string;
  command: Command;
  /** Rises with each new command. A repeat keeps its number. */
  sequence: number;
  /** With no reply by then, the outcome is `failed`. */
  timeoutMs: number;
}

export type Outcome =
  /** `ordered`: the server echoed the number, so it ignores older commands. */
  | {kind: 'done'; ordered: boolean}
  /** Not run, because the token has expired. The link is renewing it. */
  | {kind: 'unauthorized'}
  /** Not run: a 4xx. */
  | {kind: 'refused'; problem: Problem}
  /** A 5xx or no reply. It may have run, or may yet. */
  | {kind: 'failed'; problem: Problem};

export interface LinkListener {
  /** Called once, in a later tick, unless the request was aborted. */
  answered(outcome: Outcome): void;
  /** Follows `unauthorized`, if and when there is a new token. */
  renewed(): void;
}

/** The way to the server. */
export interface PtzLink {
  /** Sends in this tick and never replays. The result aborts the request. */
  send(envelope: Envelope, listener: LinkListener): Cancel;
  /** Keeps the app's other requests waiting until the result is called. */
  holdBack(): Cancel;
}

/** Whether this reply may mean that its command has just overruled a newer one. */
export const mayOverrule = (outcome: Outcome): boolean =>
  outcome.kind === 'done'
    ? !outcome.ordered
    : outcome.kind === 'failed' && outcome.problem.status !== undefined;
