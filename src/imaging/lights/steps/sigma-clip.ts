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

/** Lists in `stacks.spare` where a pixel's samples beyond `reach` are, and counts them. */
function setAside(
  { samples, weights, ends, spare }: PixelStacks,
  pixel: number,
  mean: number,
  reach: number,
): number {
  const stride = ends.length;
  const most = reach * reach;
  let count = 0;
  for (let i = pixel, end = ends[pixel]!; i < end; i += stride) {
    const distance = samples[i]! - mean;
    let squared = distance * distance;
    if (weights) squared *= weights[i]!;
    if (squared > most) spare[count++] = i;
  }
  return count;
}

/** Clips a pixel stack whose sum and weight `out` holds. False if MAD clipping has rejected some of it, so that these are out of date. */
function clipPixel(
  stacks: PixelStacks,
  pixel: number,
  allSquares: number,
  rule: ChannelRule,
  out: CombinedPixels,
  at: number,
  byMadFirst: boolean,
): boolean {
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
    if (ends[pixel] !== end) return false;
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
  return true;
}

/** Gives the pixels that MAD clipping has thinned, which are yet to be sigma-clipped. */
function sumPixels(
  stacks: PixelStacks,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPixels,
  rowStart: number,
  byMadFirst: boolean,
): number[] {
  const { samples, weights, ends } = stacks;
  const { sums, totals } = out;
  const stride = ends.length;
  const fewest = rule.method === 'sigma' ? 3 : Infinity;
  const madSquared = noiseReach(rule) ** 2;
  const clipSquared = rule.kappa ** 2;
  const thinned: number[] = [];
  for (let pixel = first, at = rowStart + first; pixel < last; pixel++, at++) {
    const end = ends[pixel]!;
    let sum = 0;
    let squares = 0;
    let total = 0;
    let furthest = 0;
    const count = (end - pixel) / stride;
    if (weights) {
      for (let i = pixel; i < end; i += stride) {
        const value = samples[i]!;
        const weight = weights[i]!;
        const part = weight * value;
        total += weight;
        sum += part;
        squares += part * value;
      }
      const mean = sum / total;
      for (let i = count < fewest ? end : pixel; i < end; i += stride) {
        const distance = samples[i]! - mean;
        const squared = weights[i]! * distance * distance;
        if (squared > furthest) furthest = squared;
      }
    } else if (count > 0) {
      let least = samples[pixel]!;
      let most = least;
      sum = least;
      squares = least * least;
      for (let i = pixel + stride; i < end; i += stride) {
        const value = samples[i]!;
        sum += value;
        squares += value * value;
        if (value < least) least = value;
        else if (value > most) most = value;
      }
      total = count;
      const below = sum / count - least;
      const above = most - least - below;
      furthest = below > above ? below * below : above * above;
    }
    sums[at] = sum;
    totals[at] = total;
    if (count < fewest) continue;
    const scatter = squares - (sum * sum) / total;
    if (
      furthest * count <= clipSquared * scatter &&
      furthest * (count + 3) <= madSquared * (count - 1.5)
    )
      continue;
    if (!clipPixel(stacks, pixel, squares, rule, out, at, byMadFirst))
      thinned.push(pixel);
  }
  return thinned;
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
  sumPixels(stacks, first, last, rule, out, rowStart, true).forEach((pixel) =>
    sumPixels(stacks, pixel, pixel + 1, rule, out, rowStart, false),
  );
}
