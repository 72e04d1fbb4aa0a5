import { meanOf, median, SIGMA_PER_MAD } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';
import {
  BANDED_SHARE,
  FLICKER,
  STANDARD_FRAMES,
} from '@/imaging/masters/limits';

import { GRID } from './frame-sample';
import { canCompare, curveRemover, medianGrid, minus, rmsOf } from './grids';
import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

/** How often a line of values crosses from its lowest third to its highest, or back. */
export const swingsOf = (values: number[]): number => {
  const known = values.filter((value) => value === value);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  let side = 0;
  let swings = -1;
  for (const value of known) {
    const place = (value - low) / (high - low);
    const now = place < 1 / 3 ? -1 : place > 2 / 3 ? 1 : side;
    if (now !== side) swings++;
    side = now;
  }
  return swings;
};

/**
 * Whether a difference between frames runs right across them in stripes.
 * Light from one edge runs across too, but only falls.
 */
export const isStriped = (tiles: number[], rows: number[]): boolean => {
  const mean = meanOf(tiles);
  const rest = tiles.map((tile) => tile - mean);
  const lines = (count: number, lineOf: (n: number) => number): number[] =>
    Array.from({ length: count }, (_, line) =>
      meanOf(rest.filter((_, n) => lineOf(n) === line)),
    );
  const explains = (means: number[]): boolean =>
    rmsOf(means) ** 2 > BANDED_SHARE * rmsOf(rest) ** 2;
  const down = lines(GRID.rows, (n) => Math.floor(n / GRID.columns));
  const across = lines(GRID.columns, (n) => n % GRID.columns);
  return (
    (explains(down) && swingsOf(rows) >= 2) ||
    (explains(across) && swingsOf(across) >= 3)
  );
};

/** Most rows count, so that a mote or a shadow across a few does not. */
const depthOf = (ripple: number[]): number =>
  SIGMA_PER_MAD * median(ripple.map(Math.abs));

/** A rolling shutter turns a flickering light into bands, in every frame and each time elsewhere. */
export const flickerCheck: Check = (set) => {
  const pairs = set[0]!.rows.length;
  if (!canCompare(set) || pairs < FLICKER.fewestRowPairs) return [];
  const withoutCurve = curveRemover(pairs, FLICKER.curveDegree);
  const ripples = set.map(({ rows, level }) =>
    withoutCurve(rows.map((row) => row / level)),
  );
  const depths = ripples.map(rmsOf);
  const limitOf = ({ rowNoise, level }: Profile): number =>
    Math.max(FLICKER.depth, (FLICKER.standardErrors * rowNoise) / level);

  // What the smoothest frames show in the same place is the sensor's or the optics'.
  const smoothest = set
    .map((_, n) => n)
    .sort((a, b) => depths[a]! - depths[b]!)
    .slice(0, STANDARD_FRAMES);
  const standard = medianGrid(smoothest.map((n) => ripples[n]!));
  const moved = ripples.map((ripple) => rmsOf(minus(ripple, standard)));
  const isPeriodic = (ripple: number[]): boolean =>
    depthOf(ripple) > FLICKER.depth &&
    swingsOf(ripple) >= FLICKER.periodicSwings;
  // A few frames of any flickering set are in step by chance, and make a banded standard.
  const movers = set.filter((profile, n) => moved[n]! > limitOf(profile));
  const best = ripples[smoothest[0]!]!;
  const allMove = isPeriodic(best)
    ? movers.length >= FLICKER.movingShare * set.length
    : depthOf(best) > FLICKER.depth && median(moved) > rmsOf(standard) / 2;

  return set.map((profile, n) => {
    const limit = limitOf(profile);
    if (depths[n]! <= limit) return null;
    const values = { percent: tenths(100 * Math.SQRT2 * depths[n]!) };
    if (allMove || moved[n]! > limit) return verdictOf('flicker', values);
    return isPeriodic(ripples[n]!) ? verdictOf('fixedBands', values) : null;
  });
};
