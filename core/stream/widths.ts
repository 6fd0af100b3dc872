import type {GridSize} from '../paging';

/**
 * Widths are rounded up to these, so that a banner that shifts the layout
 * restarts no stream, and the server can keep its stills.
 */
const STEPS = [320, 426, 640, 854, 960, 1280, 1920];

export const steppedWidth = (dp: number): number =>
  STEPS.find(step => step >= dp) ?? Math.max(...STEPS);

/** A still only bridges the wait for video, and a small one arrives soonest. */
export const BRIDGE_STILL_WIDTH = 426;

/** The least width of rendition for a tile. At 9 and 16, any will do. */
export const tileMinWidth = (size: GridSize, tileWidth: number): number =>
  size > 4 ? 0 : steppedWidth(tileWidth);

/** For a tile that has not been laid out yet. */
export const firstStillWidth = (size: GridSize): number =>
  steppedWidth(tileMinWidth(size, BRIDGE_STILL_WIDTH));
