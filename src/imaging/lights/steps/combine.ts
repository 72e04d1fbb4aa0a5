import { DEFINITIONS } from '@/imaging/combine/methods';
import { TIE_MARGIN } from '@/imaging/combine/methods/sigma-clip';
import type {
  ChannelRule,
  CombinedPiles,
  Piles,
} from '@/imaging/lights/tile-work';

import { guardPile, leastReach, STAR_SHARE } from './guard';

/** The second pass's bounds seldom come nearer than this share of the first's. */
const OUTER_SHARE = 0.75;

/**
 * `clippedMean`, from a pile's known sums: one read sets its outer samples
 * aside, and each pass takes its rejects from among those.
 */
function clipPile(
  { samples, ends, spare: outer }: Piles,
  pile: number,
  allSum: number,
  allSquares: number,
  kappa: number,
  out: CombinedPiles,
  at: number,
): void {
  'worklet';
  const stride = ends.length;
  const end = ends[pile]!;
  const all = (end - pile) / stride;
  let sum = allSum;
  let squares = allSquares;
  let count = all;
  let innerLow = -Infinity;
  let innerHigh = Infinity;
  let outers = 0;
  for (let pass = 0; pass < 2; pass++) {
    const mean = sum / count;
    const reach =
      TIE_MARGIN * kappa * Math.sqrt((squares - sum * mean) / count);
    // What is left is all one value, to within the rounding of its squares.
    if (!(reach > 0)) break;
    if (mean - reach > innerLow || mean + reach < innerHigh) {
      innerLow = mean - OUTER_SHARE * reach;
      innerHigh = mean + OUTER_SHARE * reach;
      outers = 0;
      for (let i = pile; i < end; i += stride) {
        const value = samples[i]!;
        if (value < innerLow || value > innerHigh) outer[outers++] = value;
      }
    }
    sum = allSum;
    squares = allSquares;
    count = all;
    for (let k = 0; k < outers; k++) {
      const value = outer[k]!;
      if (value >= mean - reach && value <= mean + reach) continue;
      sum -= value;
      squares -= value * value;
      count--;
    }
    if (count === 0) return;
    out.sums[at] = sum;
    out.counts[at] = count;
  }
}

/** Sigma-clip behind the guard. Most piles have no outlier, and are read once. */
function clipPiles(
  piles: Piles,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPiles,
  rowStart: number,
): void {
  'worklet';
  const { samples, ends } = piles;
  const { sums, counts } = out;
  const { kappa } = rule;
  const stride = ends.length;
  const skyReach = leastReach(rule, rule.sky.level, 0);
  const clipSquared = (TIE_MARGIN * kappa) ** 2;
  let guarded = -1;
  for (let pile = first; pile < last; pile++) {
    const end = ends[pile]!;
    if (end === pile) continue;
    let sum = samples[pile]!;
    let squares = sum * sum;
    let least = sum;
    let most = sum;
    for (let i = pile + stride; i < end; i += stride) {
      const value = samples[i]!;
      sum += value;
      squares += value * value;
      if (value < least) least = value;
      else if (value > most) most = value;
    }
    const count = (end - pile) / stride;
    sums[rowStart + pile] = sum;
    counts[rowStart + pile] = count;
    if (count < 3 || least === most) continue;

    const mean = sum / count;
    const far = most - mean > mean - least ? most - mean : mean - least;
    // Two outliers pull the mean this far from the median.
    const pull = (2 * far) / (count - 1);
    if (
      far + pull > skyReach &&
      guarded !== pile &&
      far + pull > leastReach(rule, mean - pull, STAR_SHARE)
    ) {
      guardPile(piles, pile, rule);
      if (ends[pile] !== end) {
        guarded = pile--;
        continue;
      }
    }
    if (far * far * count > clipSquared * (squares - sum * mean))
      clipPile(piles, pile, sum, squares, kappa, out, rowStart + pile);
  }
}

/** Step 5, with no margin: makes one value of each pile from `first` up to `last`, at `rowStart` in `out`. */
export function combine(
  piles: Piles,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPiles,
  rowStart: number,
): void {
  'worklet';
  if (rule.method === 'sigma')
    return clipPiles(piles, first, last, rule, out, rowStart);
  const { samples, ends, spare } = piles;
  const { sums, counts } = out;
  const stride = ends.length;
  const definition = DEFINITIONS[rule.method];
  for (let pile = first; pile < last; pile++) {
    let count = 0;
    for (let i = pile, end = ends[pile]!; i < end; i += stride)
      spare[count++] = samples[i]!;
    if (count === 0) continue;
    sums[rowStart + pile] = count * definition(spare, count, rule);
    counts[rowStart + pile] = count;
  }
}
