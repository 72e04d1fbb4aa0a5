import { meanOf, median, medianInPlace } from '@/imaging/basics/statistics';
import { TIMES_USUAL } from '@/imaging/masters/limits';

import { GRID } from './frame-sample';
import type { Profile } from './profile';

/** The figure that a frame has to pass to stand out from its set. */
export const outlierLimit = (figures: number[], floor: number): number =>
  Math.max(floor, TIMES_USUAL * median(figures));

/** Tiles of a few pixels say nothing that could be held against a frame. */
export const canCompare = ([first]: Profile[]): boolean =>
  first !== undefined &&
  first.frame.info.width >= 2 * GRID.columns &&
  first.frame.info.height >= 2 * GRID.rows;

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
 * How far chance alone moves a grid, from each one's distance to the line
 * through its neighbours. A fault that creeps lies on that line.
 */
export const scatterOf = (grids: number[][], spared = 0): number =>
  median(
    grids.slice(2).map((third, n) => {
      const step = minus(grids[n + 1]!, grids[n]!);
      const bend = minus(minus(third, grids[n + 1]!), step);
      // Among three frames, the last may be the spoiled one.
      return Math.min(
        worstOf(bend, spared) / Math.sqrt(6),
        worstOf(step, spared),
      );
    }),
  ) || 0;

/** Takes off the best fit of `terms`, which lie at right angles to one another. Unknown values count as 0. */
const withoutTerms = (values: number[], terms: number[][]): number[] => {
  const rest = values.map((value) => value || 0);
  for (const term of terms) {
    let along = 0;
    let size = 0;
    for (let i = 0; i < rest.length; i++) {
      along += rest[i]! * term[i]!;
      size += term[i]! * term[i]!;
    }
    for (let i = 0; i < rest.length; i++) rest[i]! -= (along / size) * term[i]!;
  }
  return rest;
};

const TILES = Array.from({ length: GRID.columns * GRID.rows }, (_, n) => n);
const PLANE = [
  TILES.map(() => 1),
  TILES.map((n) => (n % GRID.columns) - (GRID.columns - 1) / 2),
  TILES.map((n) => Math.floor(n / GRID.columns) - (GRID.rows - 1) / 2),
];

export const withoutPlane = (grid: number[]): number[] =>
  withoutTerms(grid, PLANE);

/** What takes the best polynomial of this degree off `count` evenly spaced values. */
export const curveRemover = (
  count: number,
  degree: number,
): ((values: number[]) => number[]) => {
  const terms: number[][] = [];
  for (let power = 0; power <= degree; power++) {
    const term = Array.from(
      { length: count },
      (_, i) => (i / count - 0.5) ** power,
    );
    terms.push(withoutTerms(term, terms));
  }
  return (values) => withoutTerms(values, terms);
};
