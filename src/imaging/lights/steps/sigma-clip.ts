/**
 * Sigma-clip for lights: MAD clipping, then what `clippedMean` does, with each sample's
 * distance from the mean counted in its own light's noise: times √weight. It works from a
 * pixel stack's sum and sum of squares, so that most are read once and none is copied.
 */
import { SEEING_SHARE } from '@/imaging/combine/limits';
import { TIE_MARGIN } from '@/imaging/combine/methods/sigma-clip';
import type {
  ChannelRule,
  CombinedPixels,
  PixelStacks,
} from '@/imaging/lights/tile-work';

import { madClip, noiseReach } from './mad-clip';

/** Samples beyond this share of the first pass's reach are set aside, so that the second pass seldom reads the others. */
const OUTER_SHARE = 0.7;

/** One channel's pixel stacks, on their way to `out` from `start` on. */
interface Row {
  stacks: PixelStacks;
  rule: ChannelRule;
  out: CombinedPixels;
  start: number;
  byMadFirst: boolean;
}

/** Lists in `stacks.spare` where a pixel's samples beyond `reach` are, and counts them. */
function setAside(
  { samples, weights, ends, alikeEnds, spare }: PixelStacks,
  pixel: number,
  mean: number,
  reach: number,
): number {
  const stride = ends.length;
  const alikeEnd = alikeEnds[pixel]!;
  const least = mean - reach;
  const most = mean + reach;
  let count = 0;
  for (let i = pixel; i < alikeEnd; i += stride) {
    const value = samples[i]!;
    if (value < least || value > most) spare[count++] = i;
  }
  for (let i = alikeEnd, end = ends[pixel]!; i < end; i += stride) {
    const distance = samples[i]! - mean;
    if (distance * distance * weights![i]! > reach * reach) spare[count++] = i;
  }
  return count;
}

/** Clips a pixel stack whose sum and weight `out` holds. */
function clipPixel(row: Row, pixel: number, allSquares: number): void {
  const { stacks, rule, out, byMadFirst } = row;
  const at = row.start + pixel;
  const { samples, weights, ends, spare } = stacks;
  const { sqrt } = Math;
  const end = ends[pixel]!;
  const all = (end - pixel) / ends.length;
  const allSum = out.sums[at]!;
  const allTotal = out.totals[at]!;
  const kappa = TIE_MARGIN * rule.kappa;
  let sum = allSum;
  let total = allTotal;
  let mean = sum / total;
  let reach = kappa * sqrt((allSquares - sum * mean) / all);

  const height = mean - rule.sky.level;
  // Two outliers pull the mean towards them, and so seem nearer than they are to the median.
  const near = byMadFirst
    ? ((noiseReach(rule) + (height > 0 ? SEEING_SHARE * height : 0)) *
        (all - 1)) /
      (all + 1 + 2 * SEEING_SHARE)
    : Infinity;
  const inner = OUTER_SHARE * reach < near ? OUTER_SHARE * reach : near;
  let outers = setAside(stacks, pixel, mean, inner);
  for (let k = 0; k < outers; k++) {
    const i = spare[k]!;
    const distance = samples[i]! - mean;
    if (distance * distance * (weights ? weights[i]! : 1) <= near * near)
      continue;
    madClip(stacks, pixel, rule);
    // What is left is summed and clipped afresh.
    if (ends[pixel] !== end)
      return sumPixels(
        { stacks, rule, out, start: row.start, byMadFirst: false },
        pixel,
        pixel + 1,
      );
    // MAD clipping has used the spare room.
    setAside(stacks, pixel, mean, inner);
    break;
  }

  for (let pass = 0; pass < 2; pass++) {
    // What is left is all one value, to within the rounding of its squares.
    if (!(reach > 1e-7 * (mean < 0 ? -mean : mean))) break;
    let squares = allSquares;
    let count = all;
    sum = allSum;
    total = allTotal;
    for (let k = 0; k < outers; k++) {
      const i = spare[k]!;
      const value = samples[i]!;
      const weight = weights ? weights[i]! : 1;
      if (weight * (value - mean) * (value - mean) <= reach * reach) continue;
      sum -= weight * value;
      squares -= weight * value * value;
      total -= weight;
      count--;
    }
    if (count === all || pass === 1) break;
    const moved = sum / total - mean;
    mean = sum / total;
    reach = kappa * sqrt((squares - sum * mean) / count);
    const room = reach - inner;
    if (room < 0 || room * room < rule.heaviest * moved * moved)
      outers = setAside(stacks, pixel, mean, reach);
  }
  out.sums[at] = sum;
  out.totals[at] = total;
}

/** Sums each pixel stack: the samples of weight 1, which need only one pass, and then any others. */
function sumPixels(row: Row, first: number, last: number): void {
  const { samples, weights, ends, alikeEnds } = row.stacks;
  const { sums, totals } = row.out;
  const stride = ends.length;
  const fewest = row.rule.method === 'mean' ? Infinity : 3;
  const clipSquared = row.rule.kappa ** 2;
  const madSquared = noiseReach(row.rule) ** 2;
  for (let pixel = first, at = row.start + first; pixel < last; pixel++, at++) {
    const alikeEnd = alikeEnds[pixel]!;
    const end = weights ? ends[pixel]! : alikeEnd;
    let least = samples[pixel]!;
    let most = least;
    let total = (alikeEnd - pixel) / stride;
    // Two at a time: on Hermes, a turn of this loop costs as much as a sample does.
    const odd = total & 1;
    let sum = odd * least;
    let squares = sum * sum;
    for (let i = pixel + odd * stride; i < alikeEnd; i += stride) {
      const one = samples[i]!;
      const other = samples[(i += stride)]!;
      sum += one + other;
      squares += one * one + other * other;
      if (one < least) least = one;
      if (other < least) least = other;
      if (one > most) most = one;
      if (other > most) most = other;
    }
    for (let i = alikeEnd; i < end; i += stride) {
      const value = samples[i]!;
      const weight = weights![i]!;
      const part = weight * value;
      total += weight;
      sum += part;
      squares += part * value;
    }

    // Neither clip rejects a sample whose weight times its squared distance is within `safe`.
    const count = (end - pixel) / stride;
    const mean = sum / total;
    const forClip = (clipSquared * (squares - sum * mean)) / count;
    const forMad = (madSquared * (count - 1.5)) / (count + 3);
    const safe = forClip < forMad ? forClip : forMad;
    const below = mean - least;
    const above = most - mean;
    let unsafe = alikeEnd;
    for (; unsafe < end; unsafe += stride) {
      const distance = samples[unsafe]! - mean;
      if (weights![unsafe]! * distance * distance > safe) break;
    }
    if (count < 1) continue;
    sums[at] = sum;
    totals[at] = total;
    if (
      (unsafe < end || below * below > safe || above * above > safe) &&
      count >= fewest
    )
      clipPixel(row, pixel, squares);
  }
}

/** The weighted mean of each pixel stack, clipped if that is the rule's method. */
export function weightedMeans(
  stacks: PixelStacks,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPixels,
  rowStart: number,
): void {
  sumPixels(
    { stacks, rule, out, start: rowStart, byMadFirst: true },
    first,
    last,
  );
}
