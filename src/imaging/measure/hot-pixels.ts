import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import { medianInPlace, SIGMA_PER_MAD } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import { sampleStatistics } from './frame-statistics';
import { forEachStrip } from './strips';

const HOT_SIGMAS = 8;
// Bright nebula is noisier than the sky.
const LOCAL_SIGMAS = 7;
// A star spills more than this share of its peak into the pixels beside it.
const MOST_SPILL = 0.1;
const SPILL_SIGMAS = 1.8;
const MARGIN = 5;

/** How many steps to either side `excessAt` looks. */
export const EXCESS_REACH = 4;

/** How far a pixel stands above those of its colour, 2 and 4 steps to either side. */
export const excessAt = (values: Float32Array, i: number, step = 1): number => {
  const beside: number[] = [];
  const reach = EXCESS_REACH * step;
  for (let at = i - reach; at <= i + reach; at += 2 * step) {
    const value = values[at] ?? NaN;
    if (at !== i && value === value) beside.push(value);
  }
  return values[i]! - medianInPlace(beside);
};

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

/** `sign` is 1 for a hot pixel and −1 for a pit. */
const standsOut = (
  values: Float32Array,
  i: number,
  width: number,
  noise: number,
  sign: number,
): boolean => {
  const excess = excessAt(values, i);
  const height = sign * excess;
  if (!(height > HOT_SIGMAS * noise)) return false;
  if (
    height <
    LOCAL_SIGMAS * noiseAround(values, i, width, values[i]! - excess)
  )
    return false;
  const most = 2 * (MOST_SPILL * height + SPILL_SIGMAS * noise);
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

/** Single pixels 8σ above or below their surroundings. Stars, being wider, do not count. */
export const countBadPixels = (frame: Frame, job: Job): Promise<BadPixels> =>
  withFrame(frame, async (open) => {
    const { noise } = await sampleStatistics(open, job);
    const counts = { hotPixels: 0, pits: 0 };
    await forEachStrip(
      open,
      job,
      (values, { first, count }, top) => {
        const { width } = frame.info;
        const rise = (HOT_SIGMAS * noise) / 2;
        const fall = -rise;
        const end = (first - top + count) * width;
        for (let i = (first - top) * width; i < end; i++) {
          const value = values[i]!;
          // The first two pixels have nothing before them.
          const step = value - (values[i - 2] ?? values[i + 2]!);
          if (step <= rise && step >= fall) continue;
          const sign = step < 0 ? -1 : 1;
          if (
            sign * (value - values[i + 2]!) <= rise ||
            sign * (value - values[i - 2 * width]!) <= rise ||
            sign * (value - values[i + 2 * width]!) <= rise ||
            !standsOut(values, i, width, noise, sign)
          )
            continue;
          counts[sign > 0 ? 'hotPixels' : 'pits']++;
        }
      },
      MARGIN,
    );
    return counts;
  });
