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

const isHot = (
  values: Float32Array,
  i: number,
  width: number,
  noise: number,
): boolean => {
  const value = values[i]!;
  const excess = excessAt(values, i);
  if (!(excess > HOT_SIGMAS * noise)) return false;
  if (excess < LOCAL_SIGMAS * noiseAround(values, i, width, value - excess))
    return false;
  const most = 2 * (MOST_SPILL * excess + SPILL_SIGMAS * noise);
  // At the frame's edge a spill is unknown, and does not count.
  return !(
    excessAt(values, i - width) + excessAt(values, i + width) > most ||
    excessAt(values, i - 1, width) + excessAt(values, i + 1, width) > most
  );
};

/** Single pixels 8σ above their surroundings. Stars, being wider, do not count. */
export const countHotPixels = (frame: Frame, job: Job): Promise<number> =>
  withFrame(frame, async (open) => {
    const { noise } = await sampleStatistics(open, job);
    let hot = 0;
    await forEachStrip(
      open,
      job,
      (values, { first, count }, top) => {
        const { width } = frame.info;
        const rise = (HOT_SIGMAS * noise) / 2;
        const end = (first - top + count) * width;
        for (let i = (first - top) * width; i < end; i++) {
          const value = values[i]! - rise;
          if (
            value <= values[i - 2]! ||
            value <= values[i + 2]! ||
            value <= values[i - 2 * width]! ||
            value <= values[i + 2 * width]!
          )
            continue;
          if (isHot(values, i, width, noise)) hot++;
        }
      },
      MARGIN,
    );
    return hot;
  });
