import type {Direction} from '../../../core/ptz/commands';
import {keyAt, type Point} from './padLayout';

export interface Steering {
  press(direction: Direction): void;
  release(): void;
  stop(): void;
  /** False once a hold has failed, or something else has ended it. */
  isHolding(): boolean;
}

/** A touch, placed on the page. */
export interface Finger extends Point {
  id: string | number;
}

/** Turns touches into a hold. Only the finger that began it steers or ends it. */
export class Thumb {
  private owner?: Finger['id'];
  private origin: Point = {x: 0, y: 0};
  private direction?: Direction;

  constructor(private readonly steering: Steering) {}

  /** `origin` is where the pad's corner is on the page. */
  begin(finger: Finger, origin: Point, direction: Direction): void {
    this.owner = finger.id;
    this.origin = origin;
    this.steer(direction);
  }

  /** While one finger holds, another can only press Stop. */
  join(finger: Finger): void {
    if (finger.id !== this.owner && this.keyUnder(finger) === 'stop') {
      this.owner = this.direction = undefined;
      this.steering.stop();
    }
  }

  move(finger: Finger): void {
    if (finger.id !== this.owner) {
      return;
    }
    const key = this.keyUnder(finger);
    // Moving again after a failure takes a new press, not a tremble.
    if (key === 'off' || (this.direction && !this.steering.isHolding())) {
      this.cancel();
    } else {
      this.steer(key === 'stop' || key === 'between' ? undefined : key);
    }
  }

  lift(finger: Finger): void {
    if (finger.id === this.owner) {
      this.cancel();
    }
  }

  cancel(): void {
    this.owner = undefined;
    this.steer(undefined);
  }

  private keyUnder({x, y}: Point): ReturnType<typeof keyAt> {
    return keyAt({x: x - this.origin.x, y: y - this.origin.y});
  }

  private steer(direction: Direction | undefined): void {
    if (direction !== this.direction) {
      this.direction = direction;
      if (direction) {
        this.steering.press(direction);
      } else {
        this.steering.release();
      }
    }
  }
}
