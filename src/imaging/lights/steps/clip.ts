/**
 * Sigma-clip for lights: the guard, then `clippedMean`. It works from a pile's
 * sum and sum of squares, so that most piles are read twice and none is copied.
 */
import { TIE_MARGIN } from '@/imaging/combine/methods/sigma-clip';
import type {
  ChannelRule,
  CombinedPiles,
  Piles,
} from '@/imaging/lights/tile-work';

import { guardPile, leastReach } from './guard';

/** The second pass's bounds seldom come nearer than this share of the first's. */
const OUTER_SHARE = 0.75;
/** From so many samples, noise alone puts one beyond κσ too often for a test first to pay. */
const MOSTLY_REJECTS = 48;

/** Copies the pile's samples outside the bounds to `piles.spare`, and counts them. */
function setAside(
  { samples, ends, spare }: Piles,
  pile: number,
  low: number,
  high: number,
): number {
  let count = 0;
  for (
    let i = pile, end = ends[pile]!, stride = ends.length;
    i < end;
    i += stride
  ) {
    const value = samples[i]!;
    if (value < low || value > high) spare[count++] = value;
  }
  return count;
}

/** Clips a pile whose sum and count `out` holds. False if `mayGuard` and the guard has thinned it instead. */
function clipPile(
  piles: Piles,
  pile: number,
  allSquares: number,
  rule: ChannelRule,
  out: CombinedPiles,
  at: number,
  mayGuard: boolean,
): boolean {
  const { ends, spare } = piles;
  const allSum = out.sums[at]!;
  const all = out.counts[at]!;
  let sum = allSum;
  let squares = allSquares;
  let count = all;
  let low = -Infinity;
  let high = Infinity;
  let outers = 0;
  if (mayGuard) {
    const mean = sum / all;
    // Two outliers pull the mean towards them, and so seem nearer than they are to the median.
    const near =
      (leastReach(rule, mean, rule.starShare) * (all - 1)) /
      (all + 1 + 2 * rule.starShare);
    const inner =
      OUTER_SHARE * rule.kappa * Math.sqrt((squares - sum * mean) / all);
    const reach = inner < near ? inner : near;
    low = mean - reach;
    high = mean + reach;
    outers = setAside(piles, pile, low, high);
    let k = 0;
    while (k < outers && spare[k]! - mean <= near && mean - spare[k]! <= near)
      k++;
    if (k < outers) {
      const end = ends[pile];
      guardPile(piles, pile, rule);
      if (ends[pile] !== end) return false;
      // The guard has used the spare room.
      low = -Infinity;
    }
  }

  for (let pass = 0; pass < 2; pass++) {
    const mean = sum / count;
    const reach =
      TIE_MARGIN * rule.kappa * Math.sqrt((squares - sum * mean) / count);
    // What is left is all one value, to within the rounding of its squares.
    if (!(reach > 1e-7 * (mean < 0 ? -mean : mean))) break;
    if (mean - reach > low || mean + reach < high) {
      low = mean - OUTER_SHARE * reach;
      high = mean + OUTER_SHARE * reach;
      outers = setAside(piles, pile, low, high);
    }
    sum = allSum;
    squares = allSquares;
    count = all;
    for (let k = 0; k < outers; k++) {
      const value = spare[k]!;
      if (value >= mean - reach && value <= mean + reach) continue;
      sum -= value;
      squares -= value * value;
      count--;
    }
    out.sums[at] = sum;
    out.counts[at] = count;
    if (count === all) break;
  }
  return true;
}

function isWithin(
  samples: Float32Array,
  i: number,
  end: number,
  stride: number,
  mean: number,
  squared: number,
): boolean {
  for (; i < end; i += stride) {
    const distance = samples[i]! - mean;
    if (distance * distance > squared) return false;
  }
  return true;
}

/** Gives the piles that the guard has thinned, which are yet to be clipped. */
function clipOrGuard(
  piles: Piles,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPiles,
  rowStart: number,
  mayGuard: boolean,
): number[] {
  const { samples, ends } = piles;
  const { sums, counts } = out;
  const stride = ends.length;
  const guardSquared = leastReach(rule, rule.sky.level, 0) ** 2;
  const clipSquared = rule.kappa ** 2;
  // No sample lies further than √(N−1) σ from the mean.
  const tooFewToClip = clipSquared + 1;
  const many = MOSTLY_REJECTS;
  const thinned: number[] = [];
  for (let pile = first, at = rowStart + first; pile < last; pile++, at++) {
    const end = ends[pile]!;
    let sum = 0;
    let squares = 0;
    for (let i = pile; i < end; i += stride) {
      const value = samples[i]!;
      sum += value;
      squares += value * value;
    }
    const count = (end - pile) / stride;
    sums[at] = sum;
    counts[at] = count;
    if (count < 3) continue;

    const mean = sum / count;
    const scatter = squares - sum * mean;
    if (count <= tooFewToClip) {
      // Nor further than √(2 × scatter) from any other.
      if (2 * scatter <= guardSquared) continue;
    } else if (count < many) {
      const clip = (clipSquared * scatter) / count;
      const guard = (guardSquared * (count - 3)) / (count + 3);
      if (
        isWithin(samples, pile, end, stride, mean, clip < guard ? clip : guard)
      )
        continue;
    }
    if (!clipPile(piles, pile, squares, rule, out, at, mayGuard))
      thinned.push(pile);
  }
  return thinned;
}

export function clipPiles(
  piles: Piles,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPiles,
  rowStart: number,
): void {
  clipOrGuard(piles, first, last, rule, out, rowStart, true).forEach((pile) =>
    clipOrGuard(piles, pile, pile + 1, rule, out, rowStart, false),
  );
}
