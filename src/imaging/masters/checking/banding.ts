import { meanOf, median, SIGMA_PER_MAD } from '@/imaging/basics/statistics';
import { rounded, tenths } from '@/imaging/basics/wording';
import { BANDS, FLICKER, TIMES_USUAL } from '@/imaging/masters/limits';

import { GRID } from './frame-sample';
import { medianGrid, rmsOf, without, worstOf } from './grids';
import { lowest } from './groups';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

/** How often a line of values crosses from its lowest third to its highest, or back. */
const swingsOf = (values: number[]): number => {
  const known = values.filter((value) => value === value);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const sides = known
    .map((value) => Math.round((3 * (value - low)) / (high - low) - 0.5))
    .filter((third) => third !== 1)
    .map((third) => third > 1);
  return sides.filter((side, n) => n > 0 && side !== sides[n - 1]).length;
};

/** Whether a change runs right across the frame in stripes. Light from one edge only falls, and dew dims the middle columns. */
export const isStriped = (tiles: number[]): boolean => {
  const stripes = (count: number, step: number, fewest: number): boolean => {
    const means = Array.from({ length: count }, (_, line) =>
      meanOf(tiles.filter((_, n) => Math.floor(n / step) % count === line)),
    );
    const share = rmsOf(means) / rmsOf(tiles);
    return swingsOf(means) >= fewest && share > BANDS.striped;
  };
  return stripes(GRID.rows, GRID.columns, 2) || stripes(GRID.columns, 1, 3);
};

/**
 * Each frame's rows less a smooth curve, and what has `moved` in them. What
 * the smoothest frames show in the same place is the sensor's or the optics'.
 */
const ripplesOf = (
  rows: number[][],
): { ripples: number[][]; moved: number[][]; smoothest: number[] } => {
  const curve: number[][] = [];
  for (let power = 0; power <= BANDS.curveDegree; power++) {
    const term = rows[0]!.map(
      (_, i, { length }) => (i / length - 0.5) ** power,
    );
    curve.push(without(term, curve));
  }
  const ripples = rows.map((means) => without(means, curve));
  const standard = lowest(ripples, rmsOf);
  const fixed = [medianGrid(standard)];
  const moved = ripples.map((ripple) => without(ripple, fixed));
  return { ripples, moved, smoothest: standard[0]! };
};

/** Interference in a bias or dark. Some cameras band a little in every frame. */
export const bandsCheck: Check = (set) => {
  const { moved } = ripplesOf(set.map(({ rows }) => rows));
  const depths = moved.map(rmsOf);
  const usual = median(lowest(depths, Number, (set.length + 3) >> 1));
  return set.map(({ noise, rowNoise }, n) =>
    depths[n]! >
    Math.max(TIMES_USUAL * usual, BANDS.sigmas * noise + TIMES_USUAL * rowNoise)
      ? verdictOf('bands', { counts: rounded(worstOf(moved[n]!)) })
      : null,
  );
};

/** Most rows count, so that a mote or a shadow across a few does not. */
const isBanded = (ripple: number[]): boolean =>
  SIGMA_PER_MAD * median(ripple.map(Math.abs)) > FLICKER.depth;

/** A rolling shutter turns a flickering light into bands, in every frame and each time elsewhere. */
export const flickerCheck: Check = (set) => {
  const { ripples, moved, smoothest } = ripplesOf(
    set.map(({ rows, level }) => rows.map((row) => row / level)),
  );
  const moves = set.map(
    ({ rowNoise, level }, n) =>
      rmsOf(moved[n]!) >
      Math.max(FLICKER.depth, (TIMES_USUAL * rowNoise) / Math.abs(level)),
  );
  // A few frames of any flickering set are in step by chance, and make a banded standard.
  const allBanded = isBanded(smoothest);
  const allMove = allBanded && meanOf(moves.map(Number)) >= FLICKER.movingShare;
  const allFixed = allBanded && swingsOf(smoothest) >= FLICKER.periodicSwings;
  return ripples.map((ripple, n) => {
    const values = { percent: tenths(100 * Math.SQRT2 * rmsOf(ripple)) };
    if (allMove || moves[n]) return verdictOf('flicker', values);
    return allFixed ? verdictOf('fixedBands', values) : null;
  });
};
