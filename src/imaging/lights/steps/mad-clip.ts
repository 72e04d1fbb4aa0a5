/**
 * MAD clipping: rejection by distance from the median. Sigma-clip needs it first, since
 * two or three equal outliers widen σ enough to hide one another, and among
 * seven samples or fewer even one cannot lie 2.5σ from the mean.
 */
import { medianInPlace, SIGMA_PER_MAD } from '@/imaging/basics/statistics';
import { MEDIAN_KAPPAS, SEEING_SHARE } from '@/imaging/combine/limits';
import { MOST_FOR_MEDIAN } from '@/imaging/lights/limits';
import type { ChannelRule, PixelStacks } from '@/imaging/lights/tile-work';

/** No sample of weight 1 is rejected this near to the median. */
export const noiseReach = ({ kappa, sky }: ChannelRule): number =>
  MEDIAN_KAPPAS * kappa * sky.noise;

/** On a star's flank all the samples differ, by where in the pixel each light's star fell. */
function spreadAbout(
  median: number,
  values: Float64Array,
  count: number,
): number {
  for (let k = 0; k < count; k++) {
    const distance = values[k]! - median;
    values[k] = distance < 0 ? -distance : distance;
  }
  return SIGMA_PER_MAD * medianInPlace(values, count);
}

/** Rejects a pixel's samples that lie too far from the median of the first `count` of `stacks.spare`, and gives that median. */
export function rejectFarFromMedian(
  { samples, weights, ends, alikeEnds, spare }: PixelStacks,
  pixel: number,
  count: number,
  rule: ChannelRule,
  starShare: number,
): number {
  const stride = ends.length;
  const median = medianInPlace(spare, count);
  const height = median - rule.sky.level;
  const forStar = height > 0 ? starShare * height : 0;
  const forNoise = noiseReach(rule);
  // A quiet light among noisy ones is surer than their median, whose noise then counts instead.
  const surest = (rule.meanWeight * count) / 2;
  let spread = -1;
  let kept = pixel;
  for (let i = pixel, end = ends[pixel]!; i < end; i += stride) {
    const value = samples[i]!;
    const distance = value < median ? median - value : value - median;
    const weight = weights ? weights[i]! : 1;
    const sure = weight < surest ? weight : surest;
    const reach = sure === 1 ? forNoise : forNoise / Math.sqrt(sure);
    if (distance > reach + forStar) {
      if (spread < 0) spread = spreadAbout(median, spare, count);
      if (distance > MEDIAN_KAPPAS * rule.kappa * spread) continue;
    }
    if (kept < i) {
      samples[kept] = value;
      if (weights) weights[kept] = weight;
    }
    kept += stride;
  }
  if (weights && kept < ends[pixel]!) alikeEnds[pixel] = pixel;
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
  rejectFarFromMedian(stacks, pixel, count, rule, SEEING_SHARE);
}
