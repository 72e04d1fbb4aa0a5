/**
 * Two or three equal outliers hide one another from a clip about the mean, and
 * among seven samples or fewer even one cannot lie 2.5σ from it. The guard goes
 * by the median instead.
 */
import {
  median as medianOf,
  medianInPlace,
  SIGMA_PER_MAD,
} from '@/imaging/basics/statistics';
import type { ChannelRule, Piles } from '@/imaging/lights/tile-work';

/** More samples would move a median and its spread by too little to pay for sorting them. */
export const MOST_VOTES = 25;

const SEEING_SHARE = 0.5;

/** A rule's `starShare`: a star's core changes with the seeing, and with each light's exposure. */
export const starShareOf = (exposures: (number | null)[]): number => {
  const known = exposures.map((seconds) => seconds || NaN);
  const usual = medianOf(known);
  const furthest = known.reduce(
    (most, seconds) => Math.max(most, Math.abs(seconds / usual - 1) || 0),
    0,
  );
  return SEEING_SHARE + (1 + SEEING_SHARE) * furthest;
};

/** The samples around `level` that are never outliers lie within this. */
export function leastReach(
  { kappa, sky, starShare: usualShare }: ChannelRule,
  level: number,
  starShare: number,
): number {
  const height = level - sky.level;
  // Below the sky, only another exposure makes lights differ.
  const share = height > 0 ? starShare : SEEING_SHARE - usualShare;
  return 2 * kappa * sky.noise + share * height;
}

/** Drops the pile's samples that lie too far from the median of the first `count` of `piles.spare`, and gives that median. */
export function dropOutvoted(
  { samples, ends, spare }: Piles,
  pile: number,
  count: number,
  rule: ChannelRule,
  starShare: number,
): number {
  const stride = ends.length;
  const end = ends[pile]!;
  const median = medianInPlace(spare, count);
  let reach = leastReach(rule, median, starShare);
  let kept = pile;
  for (; kept < end; kept += stride) {
    const distance = samples[kept]! - median;
    if (distance > reach || distance < -reach) break;
  }
  if (kept === end) return median;

  // Where the lights differ in earnest, as at moonrise, the guard widens.
  for (let k = 0; k < count; k++) {
    const distance = spare[k]! - median;
    spare[k] = distance < 0 ? -distance : distance;
  }
  const spread = 2 * rule.kappa * SIGMA_PER_MAD * medianInPlace(spare, count);
  if (spread > reach) reach = spread;
  for (let i = kept; i < end; i += stride) {
    const value = samples[i]!;
    if (value - median > reach || median - value > reach) continue;
    samples[kept] = value;
    kept += stride;
  }
  ends[pile] = kept;
  return median;
}

/** Holds a pile against itself. */
export function guardPile(piles: Piles, pile: number, rule: ChannelRule): void {
  const { samples, ends, spare } = piles;
  const stride = ends.length;
  const all = (ends[pile]! - pile) / stride;
  const count = all < MOST_VOTES ? all : MOST_VOTES;
  const step = all / count;
  for (let k = 0; k < count; k++)
    spare[k] = samples[pile + (((k + 0.5) * step) | 0) * stride]!;
  dropOutvoted(piles, pile, count, rule, rule.starShare);
}
