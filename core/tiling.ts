export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

export const CAMERA_ASPECT = 16 / 9;

/** Camera-shaped frames for `count` tiles, as large as `area` allows, centred. */
export function arrangeTiles(count: number, area: Size): Frame[] {
  let columns = 1;
  let width = 0;
  for (let candidate = 1; candidate <= count; candidate++) {
    const fitting = Math.min(
      area.width / candidate,
      (area.height / Math.ceil(count / candidate)) * CAMERA_ASPECT,
    );
    if (fitting > width) {
      [columns, width] = [candidate, fitting];
    }
  }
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

/** One tile takes most of `area`; the others share a row beneath it. */
export function arrangeAround(
  main: number,
  count: number,
  area: Size,
): Frame[] {
  const row = area.height / 4;
  const top = area.height - row;
  const width = area.width / (count - 1);
  return Array.from({length: count}, (_, index) =>
    index === main
      ? {left: 0, top: 0, width: area.width, height: top}
      : {
          left: (index > main ? index - 1 : index) * width,
          top,
          width,
          height: row,
        },
  );
}
