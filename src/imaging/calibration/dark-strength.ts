import { readRows, withFrame } from '@/fits/frame';
import { inRowOrderOf } from '@/imaging/basics/row-order';
import { median } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';
import { excessAt } from '@/imaging/measure/hot-pixels';

import type { MeasuredFrame } from './units';
import { scaleBetween } from './units';

const BAND_SAMPLES = 1 << 15;
const MOST_BANDS = 32;
const ENOUGH_PIXELS = 100;
const FEWEST_PIXELS = 8;
// In the light's noise, so that each ratio is good to a few per cent.
const HOT_SIGMAS = 15;
// A clipped pixel has lost part of its excess.
const CLIPPED_SHARE = 0.98;

/**
 * How strongly the dark's hot pixels show in the light: 1 when the two match.
 * Null where there are too few to tell.
 */
export const measureDarkStrength = (
  light: MeasuredFrame,
  dark: MeasuredFrame,
  job: Job,
): Promise<number | null> =>
  withFrame(light.frame, (openLight) =>
    withFrame(inRowOrderOf(dark.frame, light.frame.info), async (openDark) => {
      const { width, height } = light.frame.info;
      const scale = scaleBetween(dark, light);
      const least = HOT_SIGMAS * Math.max(light.noise / scale, dark.noise);
      const bright = dark.level + least;
      const rows = Math.ceil(BAND_SAMPLES / width);
      const step = Math.max(rows, Math.ceil(height / MOST_BANDS));
      const pixels: { value: number; ratio: number }[] = [];
      for (let first = 0; first < height; first += step) {
        await job.checkpoint();
        const count = Math.min(rows, height - first);
        const darks = await readRows(openDark, { plane: 0, first, count });
        const hot: number[] = [];
        for (let i = 4, end = darks.length - 4; i < end; i++) {
          if (darks[i]! > bright && darks[i]! - darks[i + 2]! > least)
            hot.push(i);
        }
        if (hot.length === 0) continue;
        const lights = await readRows(openLight, { plane: 0, first, count });
        for (const i of hot.slice(0, ENOUGH_PIXELS)) {
          const excess = excessAt(darks, i);
          const ratio = excessAt(lights, i) / (scale * excess);
          if (excess > least) pixels.push({ value: lights[i]!, ratio });
        }
        if (pixels.length >= ENOUGH_PIXELS) break;
      }
      const ceiling = Math.max(...pixels.map(({ value }) => value || 0));
      // Only a value that the dark's own pixels could have reached is a ceiling.
      const clips = ceiling > light.level + scale * least;
      const ratios = pixels
        .filter(({ value }) => !clips || value < CLIPPED_SHARE * ceiling)
        .map(({ ratio }) => ratio)
        .filter(Number.isFinite);
      return ratios.length < FEWEST_PIXELS ? null : median(ratios);
    }),
  );
