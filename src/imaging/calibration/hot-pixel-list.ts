import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import { median } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';
import { forEachOutlier } from '@/imaging/measure/hot-pixels';
import { forEachStrip } from '@/imaging/measure/strips';

import type { BiasOrDark } from './bias-and-dark';
import { COSMETIC } from './limits';

interface HotPixels {
  indices: number[];
  excesses: number[];
}

const over = ({ indices, excesses }: HotPixels, least: number): HotPixels => ({
  indices: indices.filter((_, n) => excesses[n]! > least),
  excesses: excesses.filter((excess) => excess > least),
});

const search = (
  dark: BiasOrDark,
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

/** A search reads all of the dark, so it goes this much deeper, to serve the next light and the next group too. */
const DEEPER = 4;
const searches = new WeakMap<Frame, { threshold: number; hot: HotPixels }>();

/** The dark's pixels that stand `least` over their neighbours, in the lights' units, or the hottest of them where they are too many. */
export const findHotPixels = async (
  dark: BiasOrDark,
  least: number,
  job: Job,
): Promise<number[]> => {
  const lowest = COSMETIC.darkSigmas * dark.noise;
  const wanted = Math.max(lowest, least / dark.scale);
  let found = searches.get(dark.frame);
  if (!found || found.threshold > wanted) {
    const threshold = Math.max(lowest, wanted / DEEPER);
    found = { threshold, hot: await search(dark, threshold, job) };
    searches.set(dark.frame, found);
  }
  return over(found.hot, wanted).indices;
};
