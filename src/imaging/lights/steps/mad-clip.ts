/**
 * MAD clipping: rejection by distance from the median. Sigma-clip needs it first, since
 * two or three equal outliers widen σ enough to hide one another, and among
 * seven samples or fewer even one cannot lie 2.5σ from the mean.
 */
import {
  median as medianOf,
  medianInPlace,
  SIGMA_PER_MAD,
} from '@/imaging/basics/statistics';
import { MEDIAN_KAPPAS, SEEING_SHARE } from '@/imaging/combine/limits';
import { MOST_FOR_MEDIAN } from '@/imaging/lights/limits';
import type { ChannelRule, PixelStacks } from '@/imaging/lights/tile-work';

/** A rule's `starShare`, which grows with the spread of the lights' exposures. */
export const starShareOf = (exposures: (number | null)[]): number => {
  const known = exposures.map((seconds) => seconds || NaN);
  const usual = medianOf(known);
  const furthest = known.reduce(
    (most, seconds) => Math.max(most, Math.abs(seconds / usual - 1) || 0),
    0,
  );
  return SEEING_SHARE + (1 + SEEING_SHARE) * furthest;
};

/** No sample this near to a median of `level` is rejected. */
export function leastReach(
  { kappa, sky, starShare: usualShare }: ChannelRule,
  level: number,
  starShare: number,
): number {
  const height = level - sky.level;
  // Below the sky, only another exposure makes lights differ.
  const share = height > 0 ? starShare : SEEING_SHARE - usualShare;
  return MEDIAN_KAPPAS * kappa * sky.noise + share * height;
}

/** Rejects a pixel's samples that lie too far from the median of the first `count` of `stacks.spare`, and gives that median. */
export function rejectFarFromMedian(
  { samples, ends, spare }: PixelStacks,
  pixel: number,
  count: number,
  rule: ChannelRule,
  starShare: number,
): number {
  const stride = ends.length;
  const end = ends[pixel]!;
  const median = medianInPlace(spare, count);
  let reach = leastReach(rule, median, starShare);
  let kept = pixel;
  for (; kept < end; kept += stride) {
    const distance = samples[kept]! - median;
    if (distance > reach || distance < -reach) break;
  }
  if (kept === end) return median;

  // Where all the lights differ, as at moonrise, their MAD widens the reach.
  for (let k = 0; k < count; k++) {
    const distance = spare[k]! - median;
    spare[k] = distance < 0 ? -distance : distance;
  }
  const spread =
    MEDIAN_KAPPAS * rule.kappa * SIGMA_PER_MAD * medianInPlace(spare, count);
  if (spread > reach) reach = spread;
  for (let i = kept; i < end; i += stride) {
    const value = samples[i]!;
    if (value - median > reach || median - value > reach) continue;
    samples[kept] = value;
    kept += stride;
  }
  ends[pixel] = kept;
  return median;
}

/** Clips a pixel stack by its own median. */
export function madClip(
  stacks: PixelStacks,
  pixel: number,
  rule: ChannelRule,
): void {
  const { samples, ends, spare } = stacks;
  const stride = ends.length;
  const all = (ends[pixel]! - pixel) / stride;
  const count = all < MOST_FOR_MEDIAN ? all : MOST_FOR_MEDIAN;
  const step = all / count;
  for (let k = 0; k < count; k++)
    spare[k] = samples[pixel + (((k + 0.5) * step) | 0) * stride]!;
  rejectFarFromMedian(stacks, pixel, count, rule, rule.starShare);
}
