import type {Problem} from '../problem';
import {Timer} from '../timer';
import {type Command, type Direction, shareMotor, STOP} from './commands';
import type {Intent, IntentHost} from './intent';
import {mayOverrule, type Outcome} from './link';
import type {PtzRequest} from './pendingRequests';
import {
  HOLD_SILENCE_MS,
  MOST_IN_FLIGHT,
  MOST_STEPS_AHEAD,
  MOVE_REPEAT_MS,
  SPEED_CHANGE_GAP_MS,
  STEP_MS,
} from './timing';

/** Repeats a move while a finger is down, for as long as the server answers. */
export class Hold implements Intent {
  readonly confirmed = false;
  private readonly firstId: number;
  private readonly repeat: Timer;
  private readonly silence: Timer;
  private readonly stepEnd: Timer;
  private stepEndsAt = -Infinity;
  private lastSentAt = -Infinity;
  /** It is unset when the next move differs from the last, and needs a new number. */
  private sequence?: number;
  /** While it is set, the other motor may be running. A stop from this id on ends that. */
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
    this.stepEnd = new Timer(host.clock);
  }

  /** `previous` is the way the camera may still be going. */
  start(previous: Direction | null): void {
    this.expectAnswer();
    this.takeOverFrom(previous);
  }

  change(direction: Direction, speed: number): void {
    const previous = this.direction;
    if (direction === previous) {
      this.setSpeed(speed);
    } else {
      this.direction = direction;
      this.speed = speed;
      this.sequence = undefined;
      this.stepEndsAt = -Infinity;
      this.takeOverFrom(previous);
    }
  }

  setSpeed(speed: number): void {
    if (speed !== this.speed) {
      this.speed = speed;
      this.sequence = undefined;
      this.sendSpeed();
    }
  }

  /** A step that is tapped during another follows it, so that each tap moves as far. */
  addStep(): void {
    const now = this.host.clock.now();
    const left = Math.max(this.stepEndsAt - now, 0);
    const length = Math.min(left + STEP_MS, MOST_STEPS_AHEAD * STEP_MS);
    this.stepEndsAt = now + length;
    this.stepEnd.set(length, () => this.host.stop());
  }

  continueUntilRelease(): void {
    this.stepEndsAt = -Infinity;
    this.stepEnd.clear();
  }

  answered({command, id}: PtzRequest, outcome: Outcome): void {
    const isOwnMove = command.kind === 'move' && id >= this.firstId;
    if (outcome.kind === 'done') {
      if (isOwnMove) {
        this.expectAnswer();
      }
      if (command.kind === 'stop' && id >= (this.stopFirstId ?? Infinity)) {
        this.stopFirstId = undefined;
      }
      this.correct(command, mayOverrule(outcome));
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
    this.lastSentAt = host.clock.now();
    this.repeat.set(MOVE_REPEAT_MS, () => this.resend());
  }

  cancel(): void {
    this.repeat.clear();
    this.silence.clear();
    this.stepEnd.clear();
  }

  /** Sends the wanted move again if the camera may be following the answered command. */
  private correct(answered: Command, mayHaveOverruled: boolean): void {
    const move = answered.kind === 'move' ? answered : undefined;
    if (mayHaveOverruled && move?.direction !== this.direction) {
      this.takeOverFrom(move?.direction ?? null);
    } else if (
      this.sequence === undefined ||
      (mayHaveOverruled && move?.speed !== this.speed)
    ) {
      this.sendSpeed();
    }
  }

  /**
   * A drag changes the speed at every frame, so changes are spaced out. On a slow
   * link a change waits for a reply, or it would abort moves before their answers.
   */
  private sendSpeed(): void {
    const {clock, requests} = this.host;
    if (requests.unanswered('move').length < MOST_IN_FLIGHT.move - 1) {
      const wait = this.lastSentAt + SPEED_CHANGE_GAP_MS - clock.now();
      if (wait > 0) {
        this.repeat.set(wait, () => this.resend());
      } else {
        this.resend();
      }
    }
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
