import {AT_REST, type Aim} from '../scenes/film';

export const DIRECTIONS = {
  left: {pan: -170},
  right: {pan: 170},
  up: {tilt: 25},
  down: {tilt: -60},
  zoomIn: {zoom: 8},
  zoomOut: {zoom: 1},
};

export type Direction = keyof typeof DIRECTIONS;

export interface PtzCommand {
  at: number;
  cameraId: string;
  kind: 'move' | 'stop' | 'preset';
  direction?: Direction;
  speed?: number;
  index?: number;
  controller?: string;
  sequence?: number;
  /** False where the sequence check found it overtaken. */
  applied: boolean;
  /** Where the head pointed when the command arrived. */
  position: Aim;
}

/** A second's travel at speed 1. */
const RATE: Aim = {pan: 1.8, tilt: 1.8, zoom: 0.12};
const AXES = ['pan', 'tilt', 'zoom'] as const;

/** A motor that runs until it is told otherwise. Times are in milliseconds. */
export function createHead() {
  let speed = 5;
  let run = {from: AT_REST, to: AT_REST, since: 0, until: 0};

  function position(now: number): Aim {
    const seconds = Math.max(0, Math.min(now, run.until) - run.since) / 1000;
    const aim = {...run.to};
    for (const axis of AXES) {
      const left = run.to[axis] - run.from[axis];
      const travel = RATE[axis] * speed * seconds;
      if (travel < Math.abs(left)) {
        aim[axis] = run.from[axis] + Math.sign(left) * travel;
      }
    }
    return aim;
  }

  return {
    position,
    /** Also true while it pushes against the end of its travel. */
    isMoving: (now: number) => now < run.until,
    move(
      now: number,
      direction: Direction,
      newSpeed: number,
      forMs = Infinity,
    ) {
      const from = position(now);
      speed = newSpeed;
      run = {
        from,
        to: {...from, ...DIRECTIONS[direction]},
        since: now,
        until: now + forMs,
      };
    },
    /** Travels at the speed of the last move. */
    goTo(now: number, to: Aim) {
      const from = position(now);
      const seconds = Math.max(
        ...AXES.map(
          axis => Math.abs(to[axis] - from[axis]) / (RATE[axis] * speed),
        ),
      );
      run = {from, to, since: now, until: now + Math.floor(seconds * 1000) + 1};
    },
    stop(now: number) {
      run.until = Math.min(run.until, now);
    },
  };
}

export type Head = ReturnType<typeof createHead>;
