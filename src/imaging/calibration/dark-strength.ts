import type { Frame, RowRange } from '@/fits/frame';
import { readRows, readStoredRows, withFrame } from '@/fits/frame';
import { bytesPerSample, decodeByView } from '@/fits/samples';
import { median, SIGMA_PER_MAD } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';
import {
  EXCESS_REACH,
  excessAt,
  forEachOutlier,
} from '@/imaging/measure/hot-pixels';

import { STRENGTH } from './limits';
import type { MeasuredFrame } from './units';
import { scaleBetween } from './units';

const STRIP_SAMPLES = 1 << 18;
// How much of a dark is searched. One with few hot pixels is searched further, for fewer of them.
const ENOUGH = { pixels: 100, strips: 8 };
const AT_LEAST = { pixels: 24, strips: 32 };
// Only pixels so high in the light's noise count towards ENOUGH: each one's ratio is good to a few per cent.
const STRONG_SIGMAS = 15;
// So many of the hottest give the scatter.
const HOTTEST = 24;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

interface HotPixel {
  x: number;
  y: number;
  /** Over its neighbours, in the lights' units. */
  excess: number;
}

/** Some of a dark's hot pixels, grouped so that one read of a light holds each group. */
export type HotPixelSample = { rows: RowRange; pixels: HotPixel[] }[];

export interface DarkStrength {
  /** How strongly the dark's hot pixels show in the light: 1 when the two match. */
  strength: number;
  /** Its standard error. */
  error: number;
  /** How far one of the hottest pixels strays from it, by its noise or by warming at a rate of its own. */
  scatter: number;
}

/** The strips of a frame from the middle on, each far from those before it. */
const spreadOrder = (strips: number): number[] => {
  const order = new Set<number>();
  for (let n = 0; order.size < Math.min(strips, AT_LEAST.strips); n++)
    order.add(Math.floor(strips * ((0.5 + n * GOLDEN) % 1)));
  return [...order];
};

/** `dark` reads the same way up as `light`. */
export const sampleHotPixels = (
  dark: MeasuredFrame,
  light: MeasuredFrame,
  job: Job,
): Promise<HotPixelSample> =>
  withFrame(dark.frame, async (open) => {
    const { width, height } = open.info;
    const scale = scaleBetween(dark, light);
    const least = Math.max(
      STRENGTH.darkSigmas * dark.noise,
      (STRENGTH.lightSigmas * light.noise) / scale,
    );
    const rows = Math.ceil(STRIP_SAMPLES / width);
    const found: HotPixel[] = [];
    let strong = 0;
    let searched = 0;
    for (const strip of spreadOrder(Math.ceil(height / rows))) {
      await job.checkpoint();
      const first = strip * rows;
      const count = Math.min(rows, height - first);
      const values = await readRows(open, { plane: 0, first, count });
      await job.checkpoint();
      forEachOutlier(values, least, dark.level + least, (i, excess) => {
        const x = i % width;
        if (x < EXCESS_REACH || x >= width - EXCESS_REACH) return;
        // A bad column stands out in its row alone.
        if (excess < 0 || !(excessAt(values, i, width) > least)) return;
        if (strong === ENOUGH.pixels) return;
        found.push({ x, y: first + (i - x) / width, excess: scale * excess });
        if (scale * excess > STRONG_SIGMAS * light.noise) strong++;
      });
      searched++;
      if (strong === ENOUGH.pixels) break;
      if (searched >= ENOUGH.strips && found.length >= AT_LEAST.pixels) break;
    }

    found.sort((a, b) => b.excess - a.excess);
    const chosen = found
      .filter(({ excess }) => excess < STRENGTH.clipped * found[0]!.excess)
      .slice(0, Math.max(strong, AT_LEAST.pixels));
    const strips = new Map<number, HotPixel[]>();
    for (const pixel of chosen.sort((a, b) => a.y - b.y)) {
      const strip = Math.floor(pixel.y / rows);
      strips.set(strip, [...(strips.get(strip) ?? []), pixel]);
    }
    return [...strips.values()].map((pixels) => {
      const first = pixels[0]!.y;
      const count = pixels[pixels.length - 1]!.y - first + 1;
      return { rows: { plane: 0, first, count }, pixels };
    });
  });

/** The height of the hottest sampled pixel, in the lights' units. */
export const hottestOf = (sample: HotPixelSample): number =>
  Math.max(
    ...sample.flatMap(({ pixels }) => pixels.map(({ excess }) => excess)),
  );

interface Reading {
  value: number;
  inLight: number;
  inDark: number;
}

/** Decodes only the few samples around each pixel. */
const readHotPixels = (
  sample: HotPixelSample,
  light: Frame,
  job: Job,
): Promise<Reading[]> =>
  withFrame(light, async (open) => {
    const size = bytesPerSample(light.encoding.bitpix);
    const around = new Float32Array(2 * EXCESS_REACH + 1);
    const readings: Reading[] = [];
    for (const { rows, pixels } of sample) {
      await job.checkpoint();
      const bytes = await readStoredRows(open, rows);
      for (const { x, y, excess } of pixels) {
        const start = (y - rows.first) * light.info.width + x - EXCESS_REACH;
        decodeByView(
          bytes.subarray(size * start, size * (start + around.length)),
          light.encoding,
          around,
        );
        const inLight = excessAt(around, EXCESS_REACH);
        if (inLight === inLight)
          readings.push({
            value: around[EXCESS_REACH]!,
            inLight,
            inDark: excess,
          });
      }
    }
    return readings;
  });

const total = (values: number[]): number => values.reduce((a, b) => a + b, 0);

/** Null where there are too few hot pixels to tell. `light` reads as the one that was sampled for. */
export const measureDarkStrength = async (
  sample: HotPixelSample,
  light: Frame,
  job: Job,
): Promise<DarkStrength | null> => {
  if (total(sample.map(({ pixels }) => pixels.length)) < STRENGTH.fewestPixels)
    return null;
  const all = await readHotPixels(sample, light, job);
  const top = Math.max(...all.map(({ value }) => value));
  const sky = median(all.map(({ value, inLight }) => value - inLight));
  const unclipped = sky + STRENGTH.clipped * (top - sky);
  const readings = all.filter(({ value }) => top === sky || value < unclipped);
  if (readings.length < STRENGTH.fewestPixels) return null;

  const ratios = readings.map(({ inLight, inDark }) => inLight / inDark);
  const middle = median(ratios);
  const distances = ratios.map((ratio) => Math.abs(ratio - middle));
  const spread = SIGMA_PER_MAD * median(distances);
  // Stars and cosmic rays go; of the rest, the hottest say most.
  const kept = readings.filter(
    (_, i) => distances[i]! <= STRENGTH.outlierSigmas * spread,
  );
  const strength =
    total(kept.map(({ inLight }) => inLight)) /
    total(kept.map(({ inDark }) => inDark));
  const strays = readings
    .sort((a, b) => b.inDark - a.inDark)
    .slice(0, HOTTEST)
    .map(({ inLight, inDark }) => Math.abs(inLight / inDark - strength));
  return {
    strength,
    error: spread / Math.sqrt(kept.length),
    scatter: SIGMA_PER_MAD * median(strays),
  };
};
