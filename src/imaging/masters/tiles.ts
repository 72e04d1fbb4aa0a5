import type { FrameSample } from './frame-sample';
import { GRID } from './frame-sample';

const PROBES = 24;
const CELLS = 4;

/** The mean of the values that are not NaN; NaN of none. */
export const meanOf = (values: readonly number[]): number => {
  const known = values.filter((value) => value === value);
  return known.reduce((sum, value) => sum + value, 0) / known.length;
};

/**
 * The mean without hot pixels and stars. A few probes set the fences, about 4σ
 * out and never within `reach`, so that the rest take one pass and no sort.
 */
function trimmedMean(values: Float32Array, count: number, reach: number) {
  const probes = new Float32Array(Math.min(count, PROBES));
  for (let i = 0; i < probes.length; i++) {
    probes[i] = values[Math.floor(((i + 0.5) * count) / probes.length)]!;
  }
  probes.sort();
  const tail = probes.length >> 2;
  const lower = probes[tail]!;
  const upper = probes[probes.length - 1 - tail]!;
  const margin = Math.max(2.5 * (upper - lower), reach);
  const low = lower - margin;
  const high = upper + margin;
  let sum = 0;
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const value = values[i]!;
    if (value < low || value > high) continue;
    sum += value;
    kept++;
  }
  return sum / kept;
}

/**
 * The trimmed mean of each tile of the grid, row by row; NaN where a tile has
 * no pixels. The four cells of a mosaic are trimmed apart, then averaged.
 */
export function tileMeans(
  { width, height }: FrameSample,
  plane: Float32Array,
  noise: number,
): number[] {
  const edge = (index: number, parts: number, extent: number): number =>
    index === parts ? extent : ((index * extent) / parts) & ~1;
  const cell = new Float32Array(
    Math.ceil(width / GRID.columns + 2) * Math.ceil(height / GRID.rows + 2),
  );
  const tiles: number[] = [];
  for (let row = 0; row < GRID.rows; row++) {
    const top = edge(row, GRID.rows, height);
    const bottom = edge(row + 1, GRID.rows, height);
    for (let column = 0; column < GRID.columns; column++) {
      const left = edge(column, GRID.columns, width);
      const right = edge(column + 1, GRID.columns, width);
      const means: number[] = [];
      for (let c = 0; c < CELLS; c++) {
        let count = 0;
        for (let y = top + (c >> 1); y < bottom; y += 2) {
          const end = y * width + right;
          for (let i = y * width + left + (c & 1); i < end; i += 2) {
            const value = plane[i]!;
            if (value === value) cell[count++] = value;
          }
        }
        means.push(trimmedMean(cell, count, 3.3 * noise));
      }
      tiles.push(meanOf(means));
    }
  }
  return tiles;
}
