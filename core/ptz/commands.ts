export type Direction = 'up' | 'down' | 'left' | 'right' | 'zoomIn' | 'zoomOut';

export const MIN_SPEED = 1;
export const MAX_SPEED = 10;
export const DEFAULT_SPEED = 5;

export interface Move {
  direction: Direction;
  speed: number;
}

export type Command =
  ({kind: 'move'} & Move) | {kind: 'stop'} | {kind: 'preset'; index: number};

export const STOP: Command = {kind: 'stop'};

/** The nearest speed that the server accepts. */
export const toSpeed = (speed: number): number =>
  Number.isNaN(speed)
    ? DEFAULT_SPEED
    : Math.min(Math.max(Math.round(speed), MIN_SPEED), MAX_SPEED);

export const isZoom = (
  direction: Direction,
): direction is 'zoomIn' | 'zoomOut' =>
  direction === 'zoomIn' || direction === 'zoomOut';

/** Head and lens have their own motors: a move of one need not end the other's. */
export const shareMotor = (a: Direction, b: Direction): boolean =>
  isZoom(a) === isZoom(b);
