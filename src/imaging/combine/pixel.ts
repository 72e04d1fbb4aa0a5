import { medianInPlace, selectRank } from '@/imaging/basics/statistics';

import type { CombineMethod } from './method';

/** How the samples of one channel's pixels become one value. */
export interface PixelRule {
  method: CombineMethod;
  kappa: number;
  /** One frame's median and noise. */
  sky: { level: number; noise: number } | null;
}

/** Widens κσ by a hair, so that rounding never rejects a sample that lies exactly on it. */
export const TIE_MARGIN = 1 + 1e-9;

/** No sample lies further than √(N−1) σ from the mean. */
export function clipCanReject(kappa: number, count: number): boolean {
  'worklet';
  return kappa * kappa < count - 1;
}

function meanWithin(
  values: Float64Array,
  count: number,
  low: number,
  high: number,
): number {
  'worklet';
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

/** As astropy's `sigma_clip`: the second pass's bounds decide for every sample. */
function clippedMean(
  values: Float64Array,
  count: number,
  kappa: number,
): number {
  'worklet';
  let low = -Infinity;
  let high = Infinity;
  let mean = meanWithin(values, count, low, high);
  for (let pass = 0; pass < 2; pass++) {
    let squares = 0;
    let kept = 0;
    for (let k = 0; k < count; k++) {
      const value = values[k]!;
      if (value >= low && value <= high) {
        squares += (value - mean) * (value - mean);
        kept++;
      }
    }
    const reach = TIE_MARGIN * kappa * Math.sqrt(squares / kept);
    low = mean - reach;
    high = mean + reach;
    mean = meanWithin(values, count, low, high);
  }
  return mean;
}

/** For too few frames to clip: the mean without samples far from the median, by the sky's noise. */
function meanNearMedian(
  values: Float64Array,
  count: number,
  kappa: number,
  sky: NonNullable<PixelRule['sky']>,
): number {
  'worklet';
  const lower = selectRank(values, (count - 1) >> 1, count);
  const upper = selectRank(values, count >> 1, count);
  const median = (lower + upper) / 2;
  const reach =
    2 * kappa * sky.noise + (median > sky.level ? (median - sky.level) / 2 : 0);
  return meanWithin(
    values,
    count,
    Math.min(median - reach, lower),
    Math.max(median + reach, upper),
  );
}

/**
 * The definition of every method, over the first `count` of `values`, which it
 * reorders. Kernels are tested against it, and leave their rare cases to it.
 */
export function combinePixel(
  values: Float64Array,
  count: number,
  rule: PixelRule,
): number {
  'worklet';
  if (rule.method === 'median') return medianInPlace(values, count);
  if (rule.method === 'sigma') {
    if (clipCanReject(rule.kappa, count))
      return clippedMean(values, count, rule.kappa);
    if (rule.sky && count > 0)
      return meanNearMedian(values, count, rule.kappa, rule.sky);
  }
  return meanWithin(values, count, -Infinity, Infinity);
}
