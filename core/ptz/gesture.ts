import {type Direction, MIN_SPEED, type Move} from './commands';
import type {PtzController} from './controller';
import type {Point} from './drag';
import {heldDirection} from './motion';

/** A touch, in the page's coordinates. */
export interface Finger extends Point {
  id: string | number;
}

/** `rest` stops until the finger moves on, and `off` ends the gesture. */
export type Target = Move | 'rest' | 'off';

export interface GestureRules {
  targetAt(point: Point): Target;
  /** The touch makes one fine step, instead of a hold. */
  fine?: boolean;
}

type Steering = Pick<PtzController, 'press' | 'step' | 'release' | 'motion'>;

/** A finger must be this many dp past a diagonal, or sliding along it would flood the server. */
const TREMBLE = 3;

type State =
  | {kind: 'idle'}
  | {
      kind: 'resting' | 'holding' | 'stepping';
      fingerId: Finger['id'];
      targetAt: GestureRules['targetAt'];
    };

/** The target at a point, where the held direction wins if it is very near. */
function steadyTarget(
  targetAt: GestureRules['targetAt'],
  {x, y}: Point,
  held: Direction | null,
): Target {
  const target = targetAt({x, y});
  return typeof target === 'object' && target.direction !== held
    ? ([x - TREMBLE, x + TREMBLE]
        .map(near => targetAt({x: near, y}))
        .find(other => typeof other === 'object' && other.direction === held) ??
        target)
    : target;
}

/** Turns touches on the pad or the picture into a hold. Only the finger that began it steers or ends it. */
export class SteeringGesture {
  private state: State = {kind: 'idle'};

  constructor(
    private readonly steering: Steering,
    private readonly onNewDirection: () => void,
  ) {}

  begin(finger: Finger, {targetAt, fine}: GestureRules): void {
    const target = targetAt(finger);
    const touch = {fingerId: finger.id, targetAt};
    if (!fine) {
      this.state = {kind: 'resting', ...touch};
      this.move(finger);
    } else if (typeof target === 'object') {
      this.state = {kind: 'stepping', ...touch};
      this.steering.step(target.direction, MIN_SPEED);
      this.onNewDirection();
    }
  }

  move(finger: Finger): void {
    const {state, steering} = this;
    if (state.kind === 'idle' || state.fingerId !== finger.id) {
      return;
    }
    const held = heldDirection(steering.motion.get());
    const target = steadyTarget(state.targetAt, finger, held);
    // After a failure or any other ending, moving again takes a new press.
    if (target === 'off' || (state.kind === 'holding' && !held)) {
      this.cancel();
    } else if (state.kind === 'holding' && target === 'rest') {
      this.state = {...state, kind: 'resting'};
      steering.release();
    } else if (state.kind !== 'stepping' && target !== 'rest') {
      this.state = {...state, kind: 'holding'};
      steering.press(target.direction, target.speed);
      if (target.direction !== held) {
        this.onNewDirection();
      }
    }
  }

  /** A fine step outlasts the lift. */
  lift(finger: Finger): void {
    if (this.isSteeredBy(finger)) {
      if (this.state.kind === 'stepping') {
        this.state = {kind: 'idle'};
      }
      this.cancel();
    }
  }

  cancel(): void {
    const {kind} = this.state;
    this.state = {kind: 'idle'};
    if (kind === 'holding' || kind === 'stepping') {
      this.steering.release();
    }
  }

  isSteeredBy({id}: Finger): boolean {
    return this.state.kind !== 'idle' && this.state.fingerId === id;
  }
}
