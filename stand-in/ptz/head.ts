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

/** One command's travel. */
interface Run {
  from: Aim;
  to: Aim;
  speed: number;
  since: number;
  until: number;
}

const PRESET_SPEED = 5;
/** At two moves a second, this is over an hour of steering. */
const MOST_RUNS = 10_000;

/** A motor that runs until it is told otherwise, and remembers where it has pointed. Times are in milliseconds. */
export function createHead() {
  const resting = {from: AT_REST, to: AT_REST, speed: 0, since: 0, until: 0};
  const runs: Run[] = [];
  const runAt = (time: number): Run =>
    runs.findLast(({since}) => since <= time) ?? resting;

  function begin(run: Run): void {
    if (runs.push(run) > MOST_RUNS) {
      runs.shift();
    }
  }

  function position(time: number): Aim {
    const {from, to, speed, since, until} = runAt(time);
    const seconds = Math.max(0, Math.min(time, until) - since) / 1000;
    const aim = {...to};
    for (const axis of AXES) {
      const left = to[axis] - from[axis];
      const travel = RATE[axis] * speed * seconds;
      if (travel < Math.abs(left)) {
        aim[axis] = from[axis] + Math.sign(left) * travel;
      }
    }
    return aim;
  }

  return {
    position,
    /** It is also true while the head pushes against the end of its travel. */
    isMoving: (time: number) => time < runAt(time).until,
    move(now: number, direction: Direction, speed: number, forMs = Infinity) {
      const from = position(now);
      const to = {...from, ...DIRECTIONS[direction]};
      begin({from, to, speed, since: now, until: now + forMs});
    },
    /** Travels at a speed of its own, as real heads do, whatever the last move's was. */
    goTo(now: number, to: Aim) {
      const from = position(now);
      const speed = PRESET_SPEED;
      const seconds = Math.max(
        ...AXES.map(
          axis => Math.abs(to[axis] - from[axis]) / (RATE[axis] * speed),
        ),
      );
      const until = now + Math.floor(seconds * 1000) + 1;
      begin({from, to, speed, since: now, until});
    },
    stop(now: number) {
      const run = runAt(now);
      run.until = Math.min(run.until, now);
    },
  };
}

export type Head = ReturnType<typeof createHead>;
