import { meanOf, selectRank } from '@/imaging/basics/statistics';
import { TILE_CLIP } from '@/imaging/masters/limits';
import { clippedNoise, neighbourGaps } from '@/imaging/measure/noise';

import { GRID } from './frame-sample';

/** A tile has a cell for each place in a mosaic: every second pixel of every second row. */
export const CELLS = 4;
export const PROBES = 16;
/** Probe n lies n sixteenths across its cell, and so many down. */
export const probeRow = (n: number): number => (n * 7) % PROBES;

/** One plane of a frame's sample. A mean of no pixels is NaN. */
export interface Plane {
  level: number;
  noise: number;
  /** Tile by tile, the mean of each cell, without hot pixels and stars. */
  cells: number[];
  /** A few pixels of each cell, from the same places in every frame. */
  probes: Float32Array;
  /** Where each cell's brightest pixel lies in the sample. */
  peaks: number[];
  /** The mean of each pair of rows. */
  rows: number[];
}

const edge = (index: number, parts: number, extent: number): number =>
  index === parts ? extent : ((index * extent) / parts) & ~1;

export function measurePlane(values: Float32Array, width: number): Plane {
  const height = values.length / width;
  const noise = clippedNoise(neighbourGaps(values, width));
  const probes = new Float32Array(GRID.columns * GRID.rows * CELLS * PROBES);
  const sorted = new Float32Array(PROBES);
  const pairSums = new Float64Array((height + 1) >> 1);
  const cells: number[] = [];
  const peaks: number[] = [];

  for (let cell = 0; cell * PROBES < probes.length; cell++) {
    const across = (cell >> 2) % GRID.columns;
    const down = ((cell >> 2) / GRID.columns) | 0;
    const x = edge(across, GRID.columns, width) + (cell & 1);
    const y = edge(down, GRID.rows, height) + ((cell >> 1) & 1);
    const columns = (edge(across + 1, GRID.columns, width) - x + 1) >> 1;
    const rows = (edge(down + 1, GRID.rows, height) - y + 1) >> 1;
    let peakAt = y * width + x;
    // The probes set the level to clip at, so that the rest take one pass and no sort.
    let known = 0;
    for (let n = 0; n < PROBES; n++) {
      const row = ((probeRow(n) * rows) / PROBES) | 0;
      const place = peakAt + 2 * (row * width + (((n * columns) / PROBES) | 0));
      const value = columns * rows > 0 ? values[place]! : NaN;
      probes[cell * PROBES + n] = value;
      if (value === value) sorted[known++] = value;
    }
    const lower = selectRank(sorted, known >> 2, known);
    const upper = selectRank(sorted, known - 1 - (known >> 2), known);
    // A lower clip would cut into a dust shadow, differently in each frame.
    const { quartileRanges, sigmas } = TILE_CLIP;
    const clip =
      upper + Math.max(quartileRanges * (upper - lower), sigmas * noise);
    let peak = -Infinity;
    let total = 0;
    let kept = 0;
    for (let row = 0; row < rows && known > 0; row++) {
      const first = (y + 2 * row) * width + x;
      let sum = 0;
      let out = 0;
      for (let i = first, end = first + 2 * columns; i < end; i += 2) {
        const value = values[i]!;
        if (value > peak) {
          peak = value;
          peakAt = i;
        }
        if (value <= clip) sum += value;
        else out++;
      }
      total += sum;
      kept += columns - out;
      pairSums[(y >> 1) + row]! += sum + (out * (lower + upper)) / 2;
    }
    cells.push(total / kept);
    peaks.push(peakAt);
  }
  // An odd last row is no pair.
  const rows = [...pairSums.subarray(0, height >> 1)].map(
    (sum) => sum / (2 * width),
  );
  return { level: meanOf(cells), noise, cells, probes, peaks, rows };
}
