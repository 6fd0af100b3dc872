export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

export const CAMERA_ASPECT = 16 / 9;

const tileWidth = (count: number, columns: number, area: Size): number =>
  Math.min(
    area.width / columns,
    (area.height / Math.ceil(count / columns)) * CAMERA_ASPECT,
  );

/** The number of columns that gives `count` tiles their greatest width, and that width. */
export function bestFit(count: number, area: Size) {
  let best = {columns: 1, width: 0};
  for (let columns = 1; columns <= count; columns++) {
    const width = tileWidth(count, columns, area);
    best = width > best.width ? {columns, width} : best;
  }
  return best;
}

/** Camera-shaped frames for `count` tiles, as large as `area` allows, centred. */
export function arrangeTiles(
  count: number,
  area: Size,
  columns = bestFit(count, area).columns,
): Frame[] {
  const width = tileWidth(count, columns, area);
  const height = width / CAMERA_ASPECT;
  const left = (area.width - columns * width) / 2;
  const top = (area.height - Math.ceil(count / columns) * height) / 2;
  return Array.from({length: count}, (_, index) => ({
    left: left + (index % columns) * width,
    top: top + Math.floor(index / columns) * height,
    width,
    height,
  }));
}
