import type {Direction} from './commands';

/** What the app knows of a camera's movement. */
export type Motion =
  | {kind: 'unknown'}
  | {kind: 'moving'; direction: Direction}
  | {kind: 'stopping'}
  /** The stop is taking long enough to mention. */
  | {kind: 'stopOverdue'}
  /** The stop is very late or was refused, so the camera may still be moving. */
  | {kind: 'stopUnconfirmed'}
  | {kind: 'stopped'; at: number}
  /** The camera is at this preset, or on its way there. */
  | {kind: 'preset'; index: number};

export const heldDirection = (motion: Motion): Direction | null =>
  motion.kind === 'moving' ? motion.direction : null;
