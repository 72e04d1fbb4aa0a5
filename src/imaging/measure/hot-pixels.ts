import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { median } from '@/imaging/statistics';

import { forEachStrip } from './strips';
import { surveyFrame } from './survey';

const HOT_SIGMAS = 8;
// A star spills more than this share of its peak into the pixels beside it.
const MOST_SPILL = 0.1;
const SPILL_SIGMAS = 1.8;
const MARGIN = 5;

/** How far a pixel stands above those of its colour, 2 and 4 steps to either side. */
export const excessAt = (values: Float32Array, i: number, step = 1): number =>
  values[i]! -
  median([-4, -2, 2, 4].map((steps) => values[i + steps * step] ?? NaN));

/** Single pixels 8σ above their surroundings. Stars, being wider, do not count. */
export const countHotPixels = (frame: Frame, job: Job): Promise<number> =>
  withFrame(frame, async (open) => {
    const { width } = frame.info;
    const { noise } = await surveyFrame(open, job);
    const threshold = HOT_SIGMAS * noise;
    const isHot = (values: Float32Array, i: number): boolean => {
      const excess = excessAt(values, i);
      const onFlank =
        values[i - 2 * width]! > values[i]! ||
        values[i + 2 * width]! > values[i]!;
      if (onFlank || !(excess > threshold)) return false;
      const most = 2 * (MOST_SPILL * excess + SPILL_SIGMAS * noise);
      // At the frame's edge a spill is unknown, and does not count.
      return !(
        excessAt(values, i - width) + excessAt(values, i + width) > most ||
        excessAt(values, i - 1, width) + excessAt(values, i + 1, width) > most
      );
    };
    let hot = 0;
    await forEachStrip(
      open,
      job,
      (values, { first, count }, top) => {
        const rise = threshold / 2;
        const end = (first - top + count) * width;
        for (let i = (first - top) * width; i < end; i++) {
          const value = values[i]! - rise;
          if (value <= values[i - 2]! || value <= values[i + 2]!) continue;
          if (isHot(values, i)) hot++;
        }
      },
      MARGIN,
    );
    return hot;
  });
