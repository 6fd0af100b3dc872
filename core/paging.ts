export const GRID_SIZES = [1, 4, 9, 16] as const;
export type GridSize = (typeof GRID_SIZES)[number];

export const pageCount = (cameras: number, size: GridSize): number =>
  Math.max(1, Math.ceil(cameras / size));

export const pageOf = <T>(cameras: T[], size: GridSize, page: number): T[] =>
  cameras.slice((page - 1) * size, page * size);

export const asGridSize = (value: unknown): GridSize | undefined =>
  GRID_SIZES.find(size => size === value);

/** The page that holds the camera at `index`. */
export const pageAt = (index: number, size: GridSize): number =>
  Math.floor(index / size) + 1;

/** The smallest layout that holds so many tiles. */
export const layoutFor = (tiles: number): GridSize =>
  GRID_SIZES.find(size => size >= tiles) ?? 16;
