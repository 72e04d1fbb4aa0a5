/**
 * Sigma-clip for lights: MAD clipping, then what `clippedMean` does. It works from a
 * pixel stack's sum and sum of squares, so that most are read twice and none is copied.
 */
import { TIE_MARGIN } from '@/imaging/combine/methods/sigma-clip';
import type {
  ChannelRule,
  CombinedPixels,
  PixelStacks,
} from '@/imaging/lights/tile-work';

import { leastReach, madClip } from './mad-clip';

/** Samples beyond this share of the first pass's reach are set aside, so that the second pass seldom reads the others. */
const OUTER_SHARE = 0.75;
/** From so many samples, noise alone puts one beyond κσ so often that looking for one first saves no time. */
const MOSTLY_REJECTS = 48;

/** Copies a pixel's samples outside the bounds to `stacks.spare`, and counts them. */
function setAside(
  { samples, ends, spare }: PixelStacks,
  pixel: number,
  low: number,
  high: number,
): number {
  let count = 0;
  for (
    let i = pixel, end = ends[pixel]!, stride = ends.length;
    i < end;
    i += stride
  ) {
    const value = samples[i]!;
    if (value < low || value > high) spare[count++] = value;
  }
  return count;
}

/** Clips a pixel stack whose sum and count `out` holds. False if MAD clipping has rejected some of it, so that these are out of date. */
function clipPixel(
  stacks: PixelStacks,
  pixel: number,
  allSquares: number,
  rule: ChannelRule,
  out: CombinedPixels,
  at: number,
  byMadFirst: boolean,
): boolean {
  const { ends, spare } = stacks;
  const allSum = out.sums[at]!;
  const all = out.counts[at]!;
  let sum = allSum;
  let squares = allSquares;
  let count = all;
  let low = -Infinity;
  let high = Infinity;
  let outers = 0;
  if (byMadFirst) {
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
    outers = setAside(stacks, pixel, low, high);
    let k = 0;
    while (k < outers && spare[k]! - mean <= near && mean - spare[k]! <= near)
      k++;
    if (k < outers) {
      const end = ends[pixel];
      madClip(stacks, pixel, rule);
      if (ends[pixel] !== end) return false;
      // MAD clipping has used the spare room.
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
      outers = setAside(stacks, pixel, low, high);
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

/** Gives the pixels that MAD clipping has thinned, which are yet to be sigma-clipped. */
function clipPixels(
  stacks: PixelStacks,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPixels,
  rowStart: number,
  byMadFirst: boolean,
): number[] {
  const { samples, ends } = stacks;
  const { sums, counts } = out;
  const stride = ends.length;
  const madSquared = leastReach(rule, rule.sky.level, 0) ** 2;
  const clipSquared = rule.kappa ** 2;
  // No sample lies further than √(N−1) σ from the mean.
  const tooFewToClip = clipSquared + 1;
  const many = MOSTLY_REJECTS;
  const thinned: number[] = [];
  for (let pixel = first, at = rowStart + first; pixel < last; pixel++, at++) {
    const end = ends[pixel]!;
    let sum = 0;
    let squares = 0;
    for (let i = pixel; i < end; i += stride) {
      const value = samples[i]!;
      sum += value;
      squares += value * value;
    }
    const count = (end - pixel) / stride;
    sums[at] = sum;
    counts[at] = count;
    if (count < 3) continue;

    const mean = sum / count;
    const scatter = squares - sum * mean;
    if (count <= tooFewToClip) {
      // Nor further than √(2 × scatter) from any other.
      if (2 * scatter <= madSquared) continue;
    } else if (count < many) {
      const clip = (clipSquared * scatter) / count;
      const mad = (madSquared * (count - 3)) / (count + 3);
      if (isWithin(samples, pixel, end, stride, mean, clip < mad ? clip : mad))
        continue;
    }
    if (!clipPixel(stacks, pixel, squares, rule, out, at, byMadFirst))
      thinned.push(pixel);
  }
  return thinned;
}

export function sigmaClip(
  stacks: PixelStacks,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPixels,
  rowStart: number,
): void {
  clipPixels(stacks, first, last, rule, out, rowStart, true).forEach((pixel) =>
    clipPixels(stacks, pixel, pixel + 1, rule, out, rowStart, false),
  );
}
