export const GRID_SIZES = [1, 4, 9, 16] as const;
export type GridSize = (typeof GRID_SIZES)[number];

export const pageCount = (cameras: number, size: GridSize): number =>
  Math.max(1, Math.ceil(cameras / size));

export const pageOf = <T>(cameras: T[], size: GridSize, page: number): T[] =>
  cameras.slice((page - 1) * size, page * size);

export const asGridSize = (value: unknown): GridSize | undefined =>
  GRID_SIZES.find(size => size === value);
