import { meanOf, selectRank } from '@/imaging/basics/statistics';
import { TILE_CLIP } from '@/imaging/masters/limits';

import type { FrameSample } from './frame-sample';
import { GRID } from './frame-sample';

const PROBES = 16;
export const CELLS = 4;

/** One cell of the mosaic within one tile: every second pixel of every second row. */
export interface TileCell {
  /** Its first pixel in the sample. */
  start: number;
  columns: number;
  rows: number;
}

export interface MeasuredCell extends TileCell {
  /** NaN where it has no pixels. */
  mean: number;
  peak: number;
  peakAt: number;
}

interface Tiles {
  /** Tile by tile, the four cells of each. */
  cells: MeasuredCell[];
  /** Row by row; NaN where a tile has no pixels. */
  means: number[];
  /** The mean of each pair of the sample's rows. */
  rows: number[];
  /** Of the pixels left out, by value and place. */
  checksum: number;
}

const edge = (index: number, parts: number, extent: number): number =>
  index === parts ? extent : ((index * extent) / parts) & ~1;

const cellsOf = ({ width, height }: FrameSample): TileCell[] => {
  const cells: TileCell[] = [];
  for (let row = 0; row < GRID.rows; row++) {
    const top = edge(row, GRID.rows, height);
    const bottom = edge(row + 1, GRID.rows, height);
    for (let column = 0; column < GRID.columns; column++) {
      const left = edge(column, GRID.columns, width);
      const right = edge(column + 1, GRID.columns, width);
      for (let cell = 0; cell < CELLS; cell++) {
        const x = left + (cell & 1);
        const y = top + (cell >> 1);
        cells.push({
          start: y * width + x,
          columns: (right - x + 1) >> 1,
          rows: (bottom - y + 1) >> 1,
        });
      }
    }
  }
  return cells;
};

/**
 * Trimmed means, which leave out hot pixels and stars. The four cells of a
 * mosaic are trimmed apart, then averaged.
 */
export function measureTiles(
  sample: FrameSample,
  plane: Float32Array,
  noise: number,
): Tiles {
  const { width, height } = sample;
  const probes = new Float32Array(PROBES);
  const pairSums = new Float64Array((height + 1) >> 1);
  let checksum = 0;

  // A few probes set the level to clip at, so that the rest take one pass and no sort.
  // A lower clip would cut into a dust shadow, differently in each frame.
  const measure = ({ start, columns, rows }: TileCell): MeasuredCell => {
    const values = plane;
    const rowStep = 2 * width;
    let known = 0;
    for (let n = 0; n < PROBES && columns * rows > 0; n++) {
      const row = (((n * 7) % PROBES) * rows) / PROBES;
      const column = (n * columns) / PROBES;
      const value = values[start + (row | 0) * rowStep + 2 * (column | 0)]!;
      if (value === value) probes[known++] = value;
    }
    let peak = -Infinity;
    let peakAt = start;
    if (known === 0) return { start, columns, rows, mean: NaN, peak, peakAt };
    const lower = selectRank(probes, known >> 2, known);
    const upper = selectRank(probes, known - 1 - (known >> 2), known);
    const clip =
      upper +
      Math.max(
        TILE_CLIP.quartileRanges * (upper - lower),
        TILE_CLIP.sigmas * noise,
      );
    const firstPair = (start / rowStep) | 0;
    let total = 0;
    let kept = columns * rows;
    for (let row = 0; row < rows; row++) {
      const first = start + row * rowStep;
      let sum = 0;
      let out = 0;
      for (let i = first, end = first + 2 * columns; i < end; i += 2) {
        const value = values[i]!;
        if (value > peak) {
          peak = value;
          peakAt = i;
        }
        if (value <= clip) sum += value;
        else {
          out++;
          checksum += value * i || 0;
        }
      }
      total += sum;
      kept -= out;
      pairSums[firstPair + row]! += sum + (out * (lower + upper)) / 2;
    }
    return { start, columns, rows, mean: total / kept, peak, peakAt };
  };

  const cells = cellsOf(sample).map(measure);
  const means: number[] = [];
  for (let first = 0; first < cells.length; first += CELLS) {
    const four = cells.slice(first, first + CELLS);
    means.push(meanOf(four.map(({ mean }) => mean)));
  }
  // An odd last row is no pair.
  const rows = Array.from(
    pairSums.subarray(0, height >> 1),
    (sum) => sum / (2 * width),
  );
  return { cells, means, rows, checksum };
}
