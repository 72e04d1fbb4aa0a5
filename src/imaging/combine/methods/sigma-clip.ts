import { selectRank } from '@/imaging/basics/statistics';
import { MEDIAN_KAPPAS, SEEING_SHARE } from '@/imaging/combine/limits';

import type { PixelRule } from './definition';
import { mean } from './mean';

/** Widens κσ by a hair, so that rounding never rejects a sample that lies exactly on it. */
export const TIE_MARGIN = 1 + 1e-9;

/** No sample lies further than √(N−1) σ from the mean. */
export function clipCanReject(kappa: number, count: number): boolean {
  return kappa * kappa < count - 1;
}

export function meanWithin(
  values: Float64Array,
  count: number,
  low: number,
  high: number,
): number {
  let sum = 0;
  let kept = 0;
  for (let k = 0; k < count; k++) {
    const value = values[k]!;
    if (value >= low && value <= high) {
      sum += value;
      kept++;
    }
  }
  return sum / kept;
}

/**
 * As astropy's `sigma_clip`: the second pass's bounds decide for every sample.
 * It reads the samples once where none is rejected, and else three times.
 */
export function clippedMean(
  values: Float64Array,
  count: number,
  kappa: number,
): number {
  let low = -Infinity;
  let high = Infinity;
  for (let pass = 0; pass < 2; pass++) {
    // Taken about a kept sample, the squares lose nothing to a high level or a huge outlier.
    let k = 0;
    while (values[k]! < low || values[k]! > high) k++;
    const origin = values[k]!;
    let kept = count - k;
    let sum = 0;
    let squares = 0;
    let least = 0;
    let most = 0;
    for (; k < count; k++) {
      const value = values[k]!;
      if (value < low || value > high) {
        kept--;
        continue;
      }
      const step = value - origin;
      sum += step;
      squares += step * step;
      if (step < least) least = step;
      else if (step > most) most = step;
    }
    const centre = sum / kept;
    const reach =
      TIE_MARGIN * kappa * Math.sqrt(squares / kept - centre * centre);
    if (kept === count && centre - least <= reach && most - centre <= reach)
      return (origin * kept + sum) / kept;
    low = origin + (centre - reach);
    high = origin + (centre + reach);
  }
  return meanWithin(values, count, low, high);
}

/** For too few frames to clip: the mean without samples far from the median, by the sky's noise. */
function meanNearMedian(
  values: Float64Array,
  count: number,
  kappa: number,
  sky: NonNullable<PixelRule['sky']>,
): number {
  const lower = selectRank(values, (count - 1) >> 1, count);
  const upper = selectRank(values, count >> 1, count);
  const median = (lower + upper) / 2;
  const height = median > sky.level ? median - sky.level : 0;
  const reach = MEDIAN_KAPPAS * kappa * sky.noise + SEEING_SHARE * height;
  return meanWithin(
    values,
    count,
    Math.min(median - reach, lower),
    Math.max(median + reach, upper),
  );
}

export function sigmaClip(
  values: Float64Array,
  count: number,
  { kappa, sky }: PixelRule,
): number {
  if (clipCanReject(kappa, count)) return clippedMean(values, count, kappa);
  return sky && count > 0
    ? meanNearMedian(values, count, kappa, sky)
    : mean(values, count);
}
