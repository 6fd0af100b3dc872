import type {IconName} from '../../../components/icons/Icon';
import type {Direction} from '../../../core/ptz/commands';
import type {Frame} from '../../../core/tiling';

export type Key = Direction | 'stop';
export interface Point {
  x: number;
  y: number;
}

const CELL = 60;
const PAD = 3 * CELL;
const ZOOM_LEFT = PAD + 24;
/** A thumb may stray this far past an edge and still be on its key. */
const MARGIN = 8;

export const SURFACE = {width: ZOOM_LEFT + CELL, height: PAD};

const cell = (column: number, row: number): Frame => ({
  left: column * CELL,
  top: row * CELL,
  width: CELL,
  height: CELL,
});
const zoom = (top: number): Frame => ({
  left: ZOOM_LEFT,
  top,
  width: CELL,
  height: PAD / 2,
});

export const KEY_FRAMES: Record<Key, Frame> = {
  up: cell(1, 0),
  left: cell(0, 1),
  stop: cell(1, 1),
  right: cell(2, 1),
  down: cell(1, 2),
  zoomIn: zoom(0),
  zoomOut: zoom(PAD / 2),
};

export const KEY_ICONS: Record<Direction, IconName> = {
  up: 'arrow-up',
  left: 'arrow-left',
  right: 'arrow-right',
  down: 'arrow-down',
  zoomIn: 'zoom-in',
  zoomOut: 'zoom-out',
};

/** What a point on the surface means. Each arrow owns its whole quarter of the pad. */
export function keyAt({x, y}: Point): Key | 'between' | 'off' {
  if (
    x < -MARGIN ||
    y < -MARGIN ||
    x > SURFACE.width + MARGIN ||
    y > PAD + MARGIN
  ) {
    return 'off';
  }
  if (x >= ZOOM_LEFT - MARGIN) {
    return y < PAD / 2 ? 'zoomIn' : 'zoomOut';
  }
  if (x > PAD + MARGIN) {
    return 'between';
  }
  const [across, down] = [x - PAD / 2, y - PAD / 2];
  if (Math.max(Math.abs(across), Math.abs(down)) < CELL / 2) {
    return 'stop';
  }
  if (Math.abs(across) > Math.abs(down)) {
    return across < 0 ? 'left' : 'right';
  }
  return down < 0 ? 'up' : 'down';
}
