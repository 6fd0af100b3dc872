export type Direction = 'up' | 'down' | 'left' | 'right' | 'zoomIn' | 'zoomOut';

export const MIN_SPEED = 1;
export const MAX_SPEED = 10;
export const DEFAULT_SPEED = 5;

export type Command =
  | {kind: 'move'; direction: Direction; speed: number}
  | {kind: 'stop'}
  | {kind: 'preset'; index: number};

export const STOP: Command = {kind: 'stop'};

/** The nearest speed that the server accepts. */
export const toSpeed = (speed: number): number =>
  Number.isNaN(speed)
    ? DEFAULT_SPEED
    : Math.min(Math.max(Math.round(speed), MIN_SPEED), MAX_SPEED);

const isZoom = (direction: Direction): boolean =>
  direction === 'zoomIn' || direction === 'zoomOut';

/** Head and lens have their own motors: a move of one need not end the other's. */
export const shareMotor = (a: Direction, b: Direction): boolean =>
  isZoom(a) === isZoom(b);
