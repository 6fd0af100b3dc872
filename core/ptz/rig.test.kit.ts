import {FakeClock} from '../../testing/fakeClock';
import type {Command} from './commands';
import {PtzControllers} from './controllers';
import type {Envelope, LinkListener, Outcome, PtzLink} from './link';

export const CAMERA = 'dock';
export const DONE: Outcome = {kind: 'done', ordered: false};
export const ECHOED: Outcome = {kind: 'done', ordered: true};
export const UNAUTHORIZED: Outcome = {kind: 'unauthorized'};
export const LOST: Outcome = {kind: 'failed', problem: {kind: 'unreachable'}};
export const BROKEN: Outcome = {
  kind: 'failed',
  problem: {kind: 'serverError', status: 503},
};
export const FORBIDDEN: Outcome = {
  kind: 'refused',
  problem: {kind: 'forbidden', status: 403},
};
export const NOT_FOUND: Outcome = {
  kind: 'refused',
  problem: {kind: 'notFound', status: 404},
};

export interface Sent extends Envelope {
  /** Since the rig was made. */
  at: number;
  open: boolean;
  aborted: boolean;
  answer(outcome?: Outcome): void;
  renewed(): void;
}

export const wordFor = (command: Command): string =>
  command.kind === 'move'
    ? command.direction
    : command.kind === 'preset'
      ? `preset ${command.index}`
      : 'stop';

/** Controllers on a link that answers only when a test says so. */
export class Rig implements PtzLink {
  readonly clock = new FakeClock(0);
  readonly sent: Sent[] = [];
  readonly owed: string[];
  readonly controllers: PtzControllers;
  readonly warnings = new Set<string>();
  heldBack = 0;
  awake = 0;
  onSend?: (sent: Sent) => void;

  constructor(owed: string[] = []) {
    this.owed = owed;
    this.controllers = new PtzControllers({
      clock: this.clock,
      link: this,
      owed: {
        list: () => owed,
        add: id => owed.push(id),
        remove: id => owed.splice(owed.indexOf(id), 1),
      },
      setWarning: (id, shown) => this.warnings[shown ? 'add' : 'delete'](id),
      stayAwake: () => {
        this.awake++;
        return () => this.awake--;
      },
    });
  }

  get ptz() {
    return this.controllers.controller(CAMERA);
  }

  get motion() {
    return this.ptz.motion.get();
  }

  get problem() {
    return this.ptz.problem.get();
  }

  get warned(): boolean {
    return this.warnings.has(CAMERA);
  }

  get words(): string[] {
    return this.sent.map(({command}) => wordFor(command));
  }

  /** Presses, has the move acknowledged, and releases. */
  tap(): void {
    this.ptz.press('left', 5);
    this.request(-1).answer();
    this.ptz.release();
  }

  /** Presses and releases, with the move still unanswered. */
  tapUnanswered(): void {
    this.ptz.press('left', 5);
    this.ptz.release();
  }

  /** The request at `index`, where -1 is the latest. */
  request(index: number): Sent {
    const sent = this.sent.at(index);
    if (!sent) {
      throw new Error(`No request ${index} among: ${this.words.join(', ')}`);
    }
    return sent;
  }

  timesOf(kind: Command['kind']): number[] {
    return this.sent.filter(s => s.command.kind === kind).map(s => s.at);
  }

  inFlight(kind: Command['kind']): Sent[] {
    return this.sent.filter(s => s.open && s.command.kind === kind);
  }

  /** From now on, acknowledges these kinds of command at once. */
  acknowledge(...kinds: Command['kind'][]): void {
    this.onSend = sent => {
      if (kinds.includes(sent.command.kind)) {
        this.clock.after(0, () => sent.answer());
      }
    };
  }

  send(envelope: Envelope, listener: LinkListener) {
    const sent: Sent = {
      ...envelope,
      at: this.clock.now(),
      open: true,
      aborted: false,
      answer(outcome = DONE) {
        if (sent.open) {
          sent.open = false;
          cancelTimeout();
          listener.answered(outcome);
        }
      },
      renewed: listener.renewed,
    };
    const cancelTimeout = this.clock.after(envelope.timeoutMs, () =>
      sent.answer(LOST),
    );
    this.sent.push(sent);
    this.onSend?.(sent);
    return () => {
      sent.open = false;
      sent.aborted = true;
      cancelTimeout();
    };
  }

  holdBack() {
    this.heldBack++;
    return () => this.heldBack--;
  }
}
