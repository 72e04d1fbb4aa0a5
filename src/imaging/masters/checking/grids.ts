import {
  lowerMedian,
  meanOf,
  median,
  medianInPlace,
} from '@/imaging/basics/statistics';
import { TIMES_USUAL } from '@/imaging/masters/limits';

import { GRID } from './frame-sample';

export const medianGrid = (grids: number[][]): number[] => {
  const column = new Float64Array(grids.length);
  return grids[0]!.map((_, tile) => {
    let known = 0;
    for (let n = 0; n < grids.length; n++) {
      const value = grids[n]![tile]!;
      if (value === value) column[known++] = value;
    }
    return medianInPlace(column, known);
  });
};

export const minus = (grid: number[], other: number[]): number[] =>
  grid.map((value, index) => value - other[index]!);

/** The grid less its median. */
export const reliefOf = (grid: number[]): number[] => {
  const level = median(grid);
  return grid.map((value) => value - level);
};

/** The largest size in a grid, after `spared` larger ones. */
export const worstOf = (grid: number[], spared = 0): number =>
  spared === 0
    ? grid.reduce((worst, value) => Math.max(worst, Math.abs(value) || 0), 0)
    : Float64Array.from(grid, (value) => Math.abs(value) || 0).sort()[
        grid.length - 1 - spared
      ]!;

export const rmsOf = (values: number[]): number =>
  Math.sqrt(meanOf(values.map((value) => value * value)));

/**
 * How far a tile may change: further in a set that jitters, as seen in each
 * grid's distance from the line through its neighbours. A fault that creeps lies on that line.
 */
export const tileLimit = (
  grids: number[][],
  { least, most }: { least: number; most: number },
  spared = 0,
): number => {
  const jitters = grids.slice(2).map((third, n) => {
    const step = minus(grids[n + 1]!, grids[n]!);
    const bend = minus(minus(third, grids[n + 1]!), step);
    // Among three frames, the last may be the spoiled one.
    return Math.min(worstOf(bend, spared) / 6 ** 0.5, worstOf(step, spared));
  });
  return Math.min(
    Math.max(TIMES_USUAL * lowerMedian(jitters) || 0, least),
    most,
  );
};

/** The multiple of `pattern` that fits `values` best. Unknown values count as 0. */
export function shareOf(values: number[], pattern: number[]): number {
  let along = 0;
  let size = 0;
  for (let i = 0; i < values.length; i++) {
    along += values[i]! * pattern[i]! || 0;
    size += pattern[i]! * pattern[i]! || 0;
  }
  return along / size || 0;
}

/** Takes off the best fit of `patterns`, which lie at right angles to one another. */
export const without = (values: number[], patterns: number[][]): number[] =>
  patterns.reduce((rest, pattern) => {
    const share = shareOf(rest, pattern);
    return rest.map((value, i) => value - share * pattern[i]!);
  }, values);

const TILES = Array.from({ length: GRID.columns * GRID.rows }, (_, n) => n);
/** Each runs from −1 at one edge to 1 at the other. */
export const TILTS = [
  TILES.map((n) => (2 * (n % GRID.columns)) / (GRID.columns - 1) - 1),
  TILES.map((n) => (2 * Math.floor(n / GRID.columns)) / (GRID.rows - 1) - 1),
];
export const EVEN = TILES.map(() => 1);
export const PLANE = [EVEN, ...TILTS];
/** Higher by 1 in the middle than in the corners. */
export const DOME = without(
  TILES.map((n) => -(TILTS[0]![n]! ** 2 + TILTS[1]![n]! ** 2) / 2),
  PLANE,
);
