import type { FrameShape } from '@/fits/shape';

export type Size = Pick<FrameShape, 'width' | 'height'>;

/** `count` runs of `length` pixels, `step` apart from `first` on. All start on even pixels. */
export interface Spread {
  first: number;
  step: number;
  count: number;
  length: number;
}

/** The patches in which a light's sky is read. They are the same for all lights, so that masters are read once. */
export interface SkyGrid {
  rows: Spread;
  columns: Spread;
}

/** The cells of the field in which lights are compared. */
export const CELLS = { across: 12, down: 8 };
export const CELL_COUNT = CELLS.across * CELLS.down;

const PATCH = { width: 24, narrowest: 16, height: 2 };
const MOST_PATCHES = { across: 48, down: 24 };
const ROWS_READ = 0.08;

const spreadOver = (pixels: number, wanted: number, most: number): Spread => {
  const count = Math.max(1, Math.min(Math.floor(wanted), pixels >> 1));
  const step = Math.max(2, Math.floor(pixels / count) & ~1);
  const length = Math.min(most, step, pixels);
  const first = ((pixels - step * (count - 1) - length) >> 1) & ~1;
  return { first, step, count, length };
};

export const skyGridOf = ({ width, height }: Size): SkyGrid => {
  const down = Math.max(CELLS.down, (ROWS_READ * height) / PATCH.height);
  const across = Math.min(MOST_PATCHES.across, width / PATCH.narrowest);
  return {
    rows: spreadOver(height, Math.min(MOST_PATCHES.down, down), PATCH.height),
    columns: spreadOver(width, across, PATCH.width),
  };
};

export const startsOf = ({ first, step, count }: Spread): number[] =>
  Array.from({ length: count }, (_, n) => first + n * step);

export const middlesOf = (spread: Spread): number[] =>
  startsOf(spread).map((start) => start + (spread.length - 1) / 2);

/** −1 outside the field. */
export function fieldCellAt(x: number, y: number, size: Size): number {
  const { width, height } = size;
  if (!(x >= 0 && y >= 0 && x < width && y < height)) return -1;
  return (
    CELLS.across * (((CELLS.down * y) / height) | 0) +
    (((CELLS.across * x) / width) | 0)
  );
}
