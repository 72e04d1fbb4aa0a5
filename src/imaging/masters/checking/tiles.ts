import { meanOf, selectRank } from '@/imaging/basics/statistics';

import type { FrameSample } from './frame-sample';
import { GRID } from './frame-sample';

const PROBES = 16;
export const CELLS = 4;

/** One cell of the mosaic within one tile: every second pixel of every second row. */
export interface Patch {
  /** Its first pixel in the sample. */
  start: number;
  columns: number;
  rows: number;
}

export interface MeasuredPatch extends Patch {
  /** NaN where it has no pixels. */
  mean: number;
  peak: number;
  peakAt: number;
}

interface Tiles {
  /** Tile by tile, the four cells of each. */
  patches: MeasuredPatch[];
  /** Row by row; NaN where a tile has no pixels. */
  means: number[];
  /** The mean of each pair of the sample's rows. */
  rows: number[];
  /** Of the pixels left out, by value and place. */
  checksum: number;
}

const edge = (index: number, parts: number, extent: number): number =>
  index === parts ? extent : ((index * extent) / parts) & ~1;

const patchesOf = ({ width, height }: FrameSample): Patch[] => {
  const patches: Patch[] = [];
  for (let row = 0; row < GRID.rows; row++) {
    const top = edge(row, GRID.rows, height);
    const bottom = edge(row + 1, GRID.rows, height);
    for (let column = 0; column < GRID.columns; column++) {
      const left = edge(column, GRID.columns, width);
      const right = edge(column + 1, GRID.columns, width);
      for (let cell = 0; cell < CELLS; cell++) {
        const x = left + (cell & 1);
        const y = top + (cell >> 1);
        patches.push({
          start: y * width + x,
          columns: (right - x + 1) >> 1,
          rows: (bottom - y + 1) >> 1,
        });
      }
    }
  }
  return patches;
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

  // A few probes set a fence about 4σ up, so that the rest take one pass and no sort.
  // One below would cut into a dust shadow, differently in each frame.
  const measure = ({ start, columns, rows }: Patch): MeasuredPatch => {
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
    const fence = upper + Math.max(2.5 * (upper - lower), 3.3 * noise);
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
        if (value <= fence) sum += value;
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

  const patches = patchesOf(sample).map(measure);
  const means: number[] = [];
  for (let first = 0; first < patches.length; first += CELLS) {
    const cells = patches.slice(first, first + CELLS);
    means.push(meanOf(cells.map(({ mean }) => mean)));
  }
  // An odd last row is no pair.
  const rows = Array.from(
    pairSums.subarray(0, height >> 1),
    (sum) => sum / (2 * width),
  );
  return { patches, means, rows, checksum };
}
