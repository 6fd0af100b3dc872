export const SPEEDS = [0.5, 1, 2, 4, 8] as const;
export type Speed = (typeof SPEEDS)[number];

/** Every player reaches this; iOS promises no more. */
export const SUREST_RATE = 2;

/** Fast forward steps through 2×, 4× and 8×, and then back to normal. */
export const fasterThan = (speed: Speed): Speed =>
  SPEEDS.find(other => other > Math.max(speed, 1)) ?? 1;
