import { withFrame } from '@/fits/frame';
import { median } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';
import { forEachOutlier } from '@/imaging/measure/hot-pixels';
import { forEachStrip } from '@/imaging/measure/strips';

import type { DarkPlan, MeasuredFit } from './dark-fit';
import { isCosmeticOnly } from './dark-fit';
import { COSMETIC } from './limits';
import { scaleBetween } from './units';

interface HotPixels {
  indices: number[];
  excesses: number[];
}

const over = ({ indices, excesses }: HotPixels, least: number): HotPixels => ({
  indices: indices.filter((_, n) => excesses[n]! > least),
  excesses: excesses.filter((excess) => excess > least),
});

/** Those `threshold` over their neighbours, or the hottest of them where they are too many. */
const findHotPixels = (
  { dark }: DarkPlan,
  threshold: number,
  job: Job,
): Promise<HotPixels> =>
  withFrame(dark.frame, async (open) => {
    const { width, height, channels } = open.info;
    const most = COSMETIC.mostShare * width * height * channels;
    let least = threshold;
    let hot: HotPixels = { indices: [], excesses: [] };
    await forEachStrip(open, job, (values, { plane, first }) => {
      const start = (plane * height + first) * width;
      forEachOutlier(values, least, dark.level + least / 2, (i, excess) => {
        if (excess < 0) return;
        hot.indices.push(start + i);
        hot.excesses.push(excess);
      });
      while (hot.indices.length > most) {
        least = median(hot.excesses);
        hot = over(hot, least);
      }
    });
    return hot;
  });

/**
 * The dark's pixels that would leave a pit or a speck in one of these lights.
 * Once scaled, those are the ones that may have clipped, in the dark or in the light.
 */
export const listPixelsToCorrect = async (
  plan: DarkPlan,
  fits: readonly MeasuredFit[],
  job: Job,
): Promise<Uint32Array> => {
  const { dark, reference, sample } = plan;
  const units = scaleBetween(dark, reference);
  const left = Math.max(
    0,
    ...fits.filter(isCosmeticOnly).map(({ misfit }) => Math.abs(misfit! - 1)),
  );
  const clipping =
    COSMETIC.nearClipping / Math.max(1, ...fits.map((fit) => fit.scale));
  const sampled = sample.flatMap(({ pixels }) => pixels);
  const hottestSampled = Math.max(...sampled.map(({ excess }) => excess));
  const least =
    left > 0
      ? (COSMETIC.leftSigmas * reference.noise) / left
      : clipping * hottestSampled;
  const hot = await findHotPixels(
    plan,
    Math.max(COSMETIC.darkSigmas * dark.noise, least / units),
    job,
  );
  const hottest = hot.excesses.reduce((a, b) => Math.max(a, b), 0);
  return Uint32Array.from(
    (left > 0 ? hot : over(hot, clipping * hottest)).indices,
  );
};
