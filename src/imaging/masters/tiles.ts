import { meanOf, selectRank } from '@/imaging/basics/statistics';

import type { FrameSample } from './frame-sample';
import { GRID } from './frame-sample';

const PROBES = 16;
const CELLS = 4;

/** One cell of the mosaic within one tile: every second pixel of every second row. */
interface Patch {
  start: number;
  columns: number;
  rows: number;
}

interface Tiles {
  /** Row by row; NaN where a tile has no pixels. */
  means: number[];
  peak: number;
  /** Of the pixels left out, by value and place. */
  checksum: number;
}

/**
 * Trimmed means, which leave out hot pixels and stars. The four cells of a
 * mosaic are trimmed apart, then averaged.
 */
export function measureTiles(
  { width, height }: FrameSample,
  plane: Float32Array,
  noise: number,
): Tiles {
  const probes = new Float32Array(PROBES);
  let peak = -Infinity;
  let checksum = 0;

  // A few probes set a fence about 4σ up, so that the rest take one pass and no sort.
  // One below would cut into a dust shadow, differently in each frame.
  const trimmedMean = ({ start, columns, rows }: Patch): number => {
    if (columns === 0 || rows === 0) return NaN;
    const values = plane;
    const rowStep = 2 * width;
    let known = 0;
    for (let n = 0; n < PROBES; n++) {
      const row = (((n * 7) % PROBES) * rows) / PROBES;
      const column = (n * columns) / PROBES;
      const value = values[start + (row | 0) * rowStep + 2 * (column | 0)]!;
      if (value === value) probes[known++] = value;
    }
    if (known === 0) return NaN;
    const lower = selectRank(probes, known >> 2, known);
    const upper = selectRank(probes, known - 1 - (known >> 2), known);
    const fence = upper + Math.max(2.5 * (upper - lower), 3.3 * noise);
    let brightest = peak;
    let sum = 0;
    let kept = 0;
    for (let row = 0; row < rows; row++) {
      const first = start + row * rowStep;
      for (let i = first, end = first + 2 * columns; i < end; i += 2) {
        const value = values[i]!;
        if (value > brightest) brightest = value;
        if (value <= fence) {
          sum += value;
          kept++;
        } else checksum += value * i || 0;
      }
    }
    peak = brightest;
    return sum / kept;
  };

  const edge = (index: number, parts: number, extent: number): number =>
    index === parts ? extent : ((index * extent) / parts) & ~1;
  const means: number[] = [];
  for (let row = 0; row < GRID.rows; row++) {
    const top = edge(row, GRID.rows, height);
    const bottom = edge(row + 1, GRID.rows, height);
    for (let column = 0; column < GRID.columns; column++) {
      const left = edge(column, GRID.columns, width);
      const right = edge(column + 1, GRID.columns, width);
      const cells: number[] = [];
      for (let cell = 0; cell < CELLS; cell++) {
        const x = left + (cell & 1);
        const y = top + (cell >> 1);
        cells.push(
          trimmedMean({
            start: y * width + x,
            columns: (right - x + 1) >> 1,
            rows: (bottom - y + 1) >> 1,
          }),
        );
      }
      means.push(meanOf(cells));
    }
  }
  return { means, peak, checksum };
}
