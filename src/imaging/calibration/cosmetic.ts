import type { Job } from '@/imaging/job';

import type { DarkPlan } from './dark-fit';
import type { DarkStrength } from './dark-strength';
import { hottestOf } from './dark-strength';
import { findHotPixels } from './hot-pixel-list';
import { COSMETIC } from './limits';

/**
 * The dark's pixels that would leave a pit or a speck even when scaled by one of
 * these strengths: so hot that their scatter shows, or that they may have clipped.
 */
export const listPixelsToCorrect = async (
  { dark, reference, sample }: DarkPlan,
  strengths: readonly DarkStrength[],
  job: Job,
): Promise<Uint32Array> => {
  const heights = strengths.flatMap(({ strength, scatter }) => [
    (COSMETIC.leftSigmas * reference.noise) / scatter || Infinity,
    (COSMETIC.nearClipping * hottestOf(sample)) / Math.max(1, strength),
  ]);
  return Uint32Array.from(await findHotPixels(dark, Math.min(...heights), job));
};
