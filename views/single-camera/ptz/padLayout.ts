import type {IconName} from '../../../components/icons/Icon';
import type {Direction} from '../../../core/ptz/commands';
import {directionOf, type Point} from '../../../core/ptz/drag';
import type {Frame} from '../../../core/tiling';

/** A thumb may stray this far past an edge and still be on its control. */
export const STRAY = 8;
export const ZOOM_HEIGHT = 44;
const PAD_GAP = 20;
const ZOOM_GAP = 2;

export const DIRECTION_ICONS: Record<Direction, IconName> = {
  up: 'up',
  left: 'left',
  right: 'right',
  down: 'down',
  zoomOut: 'zoom-out',
  zoomIn: 'zoom-in',
};

/** Every frame is placed from the top left corner of the controls. */
export interface PadLayout {
  /** The square round the pad. */
  pad: Frame;
  /** The room beneath the zoom keys. */
  settings: Frame;
  keys: Record<Direction | 'stop', Frame>;
}

/** Puts a round pad at the right, under the thumb, and the zoom keys at the top left. */
export function padLayout(width: number, diameter: number): PadLayout {
  const left = width - diameter;
  const third = diameter / 3;
  const column = left - PAD_GAP;
  const cell = (across: number, down: number): Frame => ({
    left: left + across * third,
    top: down * third,
    width: third,
    height: third,
  });
  const zoom = {top: 0, width: (column - ZOOM_GAP) / 2, height: ZOOM_HEIGHT};
  return {
    pad: {left, top: 0, width: diameter, height: diameter},
    settings: {
      left: 0,
      top: ZOOM_HEIGHT,
      width: column,
      height: diameter - ZOOM_HEIGHT,
    },
    keys: {
      up: cell(1, 0),
      left: cell(0, 1),
      stop: cell(1, 1),
      right: cell(2, 1),
      down: cell(1, 2),
      zoomOut: {...zoom, left: 0},
      zoomIn: {...zoom, left: column - zoom.width},
    },
  };
}

export const isWithin = ({x, y}: Point, frame: Frame, margin = 0): boolean =>
  x >= frame.left - margin &&
  x <= frame.left + frame.width + margin &&
  y >= frame.top - margin &&
  y <= frame.top + frame.height + margin;

/** What a point means. Each arrow owns its whole quarter of the pad. */
export function keyAt(
  {pad, keys}: PadLayout,
  point: Point,
): Direction | 'rest' | 'off' {
  if (isWithin(point, pad, STRAY)) {
    const radius = pad.width / 2;
    const offset = {x: point.x - pad.left - radius, y: point.y - radius};
    const distance = Math.hypot(offset.x, offset.y);
    return distance < keys.stop.width / 2 || distance > radius + STRAY
      ? 'rest'
      : directionOf(offset);
  }
  if (isWithin(point, {...keys.zoomOut, width: pad.left}, STRAY)) {
    if (point.x < keys.zoomIn.left) {
      return 'zoomOut';
    }
    return isWithin(point, keys.zoomIn, STRAY) ? 'zoomIn' : 'rest';
  }
  return 'off';
}
