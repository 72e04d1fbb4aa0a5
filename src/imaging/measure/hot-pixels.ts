import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import {
  median,
  medianInPlace,
  SIGMA_PER_MAD,
} from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import { measureBackground } from './background';
import { HOT_PIXEL } from './limits';
import { medianNoise } from './noise';
import { forEachStrip } from './strips';

// The rows that judging a pixel reads, to either side.
const MARGIN = 5;

/** How many steps to either side `excessAt` looks. */
export const EXCESS_REACH = 4;

/** How far a pixel stands above the median of those of its colour, 2 and 4 steps to either side. */
export const excessAt = (values: Float32Array, i: number, step = 1): number => {
  const a = values[i - 4 * step]!;
  const b = values[i - 2 * step]!;
  const c = values[i + 2 * step]!;
  const d = values[i + 4 * step]!;
  const sum = a + b + c + d;
  const level =
    sum === sum
      ? (sum - Math.min(a, b, c, d) - Math.max(a, b, c, d)) / 2
      : median([a, b, c, d]);
  return values[i]! - level;
};

/**
 * Visits, in order, each pixel over `floor` whose excess is beyond `least` either
 * way. The visitor tells hot pixels from stars and bad columns, if it needs to.
 */
export function forEachOutlier(
  values: Float32Array,
  least: number,
  floor: number,
  visit: (i: number, excess: number) => void,
): void {
  const rise = least / 2;
  const fall = -rise;
  // The last two pixels. Most are passed over for being like the one two back.
  let twoBack = NaN;
  let oneBack = NaN;
  for (let i = 0, end = values.length; i < end; i++) {
    let value = values[i]!;
    if (value <= floor) {
      while (value <= floor) value = values[++i]!;
      twoBack = oneBack = NaN;
    }
    const step = value - twoBack;
    twoBack = oneBack;
    oneBack = value;
    if ((step <= rise && step >= fall) || value !== value) continue;
    const excess = excessAt(values, i);
    if (!(excess > least || excess < -least)) continue;
    visit(i, excess);
    // Or it would hide a second one beside it.
    oneBack -= excess;
  }
}

/** The noise among the 24 nearest pixels of the same colour. */
const noiseAround = (
  values: Float32Array,
  i: number,
  width: number,
  level: number,
): number => {
  const distances: number[] = [];
  for (let row = i - 4 * width; row <= i + 4 * width; row += 2 * width) {
    for (let at = row - 4; at <= row + 4; at += 2) {
      const distance = values[at]! - level;
      if (at !== i && distance === distance)
        distances.push(distance < 0 ? -distance : distance);
    }
  }
  return SIGMA_PER_MAD * medianInPlace(distances);
};

/** Whether an outlier is one pixel alone, and no part of a star, a bad column or a noisy nebula. */
const standsAlone = (
  values: Float32Array,
  i: number,
  excess: number,
  width: number,
  noise: number,
): boolean => {
  const sign = Math.sign(excess);
  const height = sign * excess;
  const value = values[i]!;
  const isLike = (step: number): boolean =>
    sign * (value - values[i + step]!) <= (HOT_PIXEL.sigmas * noise) / 2;
  if (isLike(-2) || isLike(2) || isLike(-2 * width) || isLike(2 * width))
    return false;
  if (
    height <
    HOT_PIXEL.localSigmas * noiseAround(values, i, width, value - excess)
  )
    return false;
  const most =
    2 * (HOT_PIXEL.mostSpill * height + HOT_PIXEL.spillSigmas * noise);
  const spills = (step: number, along: number): boolean =>
    sign *
      (excessAt(values, i - step, along) + excessAt(values, i + step, along)) >
    most;
  // At the frame's edge a spill is unknown, and does not count.
  return !(spills(width, 1) || spills(1, width));
};

export interface BadPixels {
  hotPixels: number;
  /** Left where too strong a dark has come off. */
  pits: number;
}

/** Single pixels far above or below their surroundings. Stars, being wider, do not count. */
export const countBadPixels = (frame: Frame, job: Job): Promise<BadPixels> =>
  withFrame(frame, async (open) => {
    const { noise } = await measureBackground(open, job, medianNoise);
    const { width } = frame.info;
    const counts = { hotPixels: 0, pits: 0 };
    await forEachStrip(
      open,
      job,
      (values, { first, count }, top) =>
        forEachOutlier(
          values,
          HOT_PIXEL.sigmas * noise,
          -Infinity,
          (i, excess) => {
            const y = top + Math.floor(i / width);
            if (y < first || y >= first + count) return;
            if (standsAlone(values, i, excess, width, noise))
              counts[excess > 0 ? 'hotPixels' : 'pits']++;
          },
        ),
      MARGIN,
    );
    return counts;
  });
