import type {Problem} from '../problem';
import {Timer} from '../timer';
import {type Direction, shareMotor, STOP} from './commands';
import type {Intent, IntentHost} from './intent';
import {mayOverrule, type Outcome} from './link';
import {HOLD_SILENCE_MS, MOVE_REPEAT_MS} from './timing';
import type {PtzRequest} from './pendingRequests';

/** A finger is down: repeats the move for as long as the server answers. */
export class Hold implements Intent {
  private readonly firstId: number;
  private readonly repeat: Timer;
  private readonly silence: Timer;
  /** Unset when the next move differs from the last, and needs a new number. */
  private sequence?: number;
  /** While set, the other motor may be running: a stop from this id on ends it. */
  private stopFirstId?: number;
  /** Why no move has been acknowledged, should that go on for too long. */
  private cause: Problem = {kind: 'unreachable'};

  constructor(
    private readonly host: IntentHost,
    private direction: Direction,
    private speed: number,
  ) {
    this.firstId = host.requests.nextId;
    this.repeat = new Timer(host.clock);
    this.silence = new Timer(host.clock);
  }

  /** `previous` is the way the camera may still be going. */
  start(previous: Direction | null): void {
    this.expectAnswer();
    this.takeOverFrom(previous);
  }

  turn(direction: Direction): void {
    const previous = this.direction;
    if (direction !== previous) {
      this.direction = direction;
      this.sequence = undefined;
      this.takeOverFrom(previous);
    }
  }

  setSpeed(speed: number): void {
    if (speed !== this.speed) {
      this.speed = speed;
      this.sequence = undefined;
    }
  }

  answered(request: PtzRequest, outcome: Outcome): void {
    const {command, id} = request;
    const isOwnMove = command.kind === 'move' && id >= this.firstId;
    if (outcome.kind === 'done') {
      if (isOwnMove) {
        this.expectAnswer();
      }
      if (command.kind === 'stop' && id >= (this.stopFirstId ?? Infinity)) {
        this.stopFirstId = undefined;
      }
      const other = command.kind === 'move' ? command.direction : null;
      if (other !== this.direction && mayOverrule(outcome)) {
        // The camera may be following the older command.
        this.takeOverFrom(other);
      }
    } else if (isOwnMove) {
      if (outcome.kind === 'unauthorized') {
        this.cause = {kind: 'unauthorized'};
      } else {
        this.fail(outcome.problem);
      }
    }
  }

  resend(): void {
    const {host, direction, speed} = this;
    if (this.stopFirstId !== undefined) {
      host.requests.send(STOP, host.nextSequence());
      this.sequence = undefined;
    }
    this.sequence ??= host.nextSequence();
    host.requests.send({kind: 'move', direction, speed}, this.sequence);
    this.repeat.set(MOVE_REPEAT_MS, () => this.resend());
  }

  cancel(): void {
    this.repeat.clear();
    this.silence.clear();
  }

  /** Between pad and zoom a stop goes first, or both motors might run. */
  private takeOverFrom(previous: Direction | null): void {
    if (previous && !shareMotor(previous, this.direction)) {
      this.stopFirstId = this.host.requests.nextId;
    }
    this.resend();
  }

  private expectAnswer(): void {
    this.cause = {kind: 'unreachable'};
    this.silence.set(HOLD_SILENCE_MS, () => this.fail(this.cause));
  }

  private fail(problem: Problem): void {
    this.host.stop();
    this.host.report(problem);
  }
}
