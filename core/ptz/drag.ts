import type {Direction, Move} from './commands';

export interface Point {
  x: number;
  y: number;
}

/** A drag of up to this many dp moves nothing, so that a tap or a tremble is harmless. */
export const DEAD_ZONE = 12;
/** A drag reaches the slider's speed at this many dp, which fits in the smallest picture. */
export const FULL_DRAG = 84;

/** The direction of an offset's larger axis. */
export function directionOf({x, y}: Point): Direction {
  if (Math.abs(x) > Math.abs(y)) {
    return x < 0 ? 'left' : 'right';
  }
  return y < 0 ? 'up' : 'down';
}

/** The move for a finger that is `offset` from where it touched the picture. Each speed has an equal band. */
export function dragMove(offset: Point, topSpeed: number): Move | 'rest' {
  const distance = Math.hypot(offset.x, offset.y);
  if (distance <= DEAD_ZONE) {
    return 'rest';
  }
  const share = Math.min((distance - DEAD_ZONE) / (FULL_DRAG - DEAD_ZONE), 1);
  return {
    direction: directionOf(offset),
    speed: Math.ceil(share * topSpeed),
  };
}
