/**
 * A mosaic gives each pixel one colour, so a pixel stack may hold too few samples
 * to reject a satellite. It is then clipped by the median of every light's
 * pixels of that colour nearby, as if the lights had been debayered.
 */
import { cellAt } from '@/fits/bayer';
import { SEEING_SHARE } from '@/imaging/combine/limits';
import {
  ENOUGH_SAMPLES,
  FEWEST_FOR_MEDIAN,
  MEDIAN_LASTS,
  MOST_FOR_MEDIAN,
  SHARP_STAR_TIMES,
} from '@/imaging/lights/limits';
import type {
  CalibratedLight,
  ChannelRule,
  PixelStacks,
} from '@/imaging/lights/tile-work';
import type { Track } from '@/imaging/lights/track';

import { noiseReach, rejectFarFromMedian } from './mad-clip';

export const SPARSE_STACK_MARGIN = 1;

const BOX_COLOURS = [0, 1, 1, 2];

/** One light's bilinear value of a colour at a row's nth pixel; NaN if it has none. */
function colourAt(
  light: CalibratedLight,
  { u, v }: Track,
  n: number,
  colour: number,
): number {
  const { values, cutout } = light;
  const column = (u.a + n * (u.b + n * (u.c + n * u.d))) | 0;
  const row = (v.a + n * (v.b + n * (v.c + n * v.d))) | 0;
  const cell = cellAt(column, row);
  const down = cutout.width;
  const at = row * down + column;
  if (BOX_COLOURS[cell] === colour) return values[at]!;
  const inRow = BOX_COLOURS[cell ^ 1] === colour;
  const inColumn = BOX_COLOURS[cell ^ 2] === colour;
  if (inRow || inColumn) {
    const across = inRow ? values[at - 1]! + values[at + 1]! : 0;
    const upright = inColumn ? values[at - down]! + values[at + down]! : 0;
    return (across + upright) / (inRow && inColumn ? 4 : 2);
  }
  const above = values[at - down - 1]! + values[at - down + 1]!;
  return (above + values[at + down - 1]! + values[at + down + 1]!) / 4;
}

/** The first sparse pixel stack from `pixel` on with a sample far from the sky, or else `last`. `reach` is squared. */
function nextStandingOut(
  { samples, weights, ends }: PixelStacks,
  pixel: number,
  last: number,
  sky: number,
  reach: number,
): number {
  const stride = ends.length;
  const enough = ENOUGH_SAMPLES * stride;
  for (; pixel < last; pixel++) {
    const end = ends[pixel]!;
    for (let i = end < enough ? pixel : end; i < end; i += stride) {
      const height = samples[i]! - sky;
      if (height * height * (weights ? weights[i]! : 1) > reach) return pixel;
    }
  }
  return last;
}

/** Clips one colour's sparse pixel stacks in the row that was placed along `tracks`. */
export function clipSparseStacks(
  lights: CalibratedLight[],
  tracks: Track[],
  stacks: PixelStacks,
  colour: number,
  rule: ChannelRule,
): void {
  if (lights.length < FEWEST_FOR_MEDIAN) return;
  const { samples, weights, ends, spare } = stacks;
  const stride = ends.length;
  const width = stride / 3;
  const first = colour * width;
  const step = Math.max(1, lights.length / MOST_FOR_MEDIAN);
  const sky = rule.sky.level;
  const squared = noiseReach(rule) ** 2;
  let median = sky;
  let medianUntil = 0;
  for (let pixel = first, last = first + width; pixel < last; pixel++) {
    pixel = nextStandingOut(stacks, pixel, last, sky, squared);
    if (pixel === last) return;
    const end = ends[pixel]!;
    let i = pixel;
    for (; i < end; i += stride) {
      const height = samples[i]! - sky;
      const most = weights ? squared / weights[i]! : squared;
      if (height * height <= most) continue;
      const distance = samples[i]! - median;
      if (pixel >= medianUntil || distance * distance > most) break;
    }
    if (i === end) continue;

    const n = pixel - first;
    let count = 0;
    for (let k = step / 2; k < lights.length; k += step) {
      const track = tracks[k | 0]!;
      const slope = track.skies?.[colour];
      let value = colourAt(lights[k | 0]!, track, n, colour);
      if (slope) value += slope.a + n * (slope.b + n * slope.c);
      if (value === value) spare[count++] = value;
    }
    if (count < FEWEST_FOR_MEDIAN) continue;
    median = rejectFarFromMedian(
      stacks,
      pixel,
      count,
      rule,
      SHARP_STAR_TIMES * SEEING_SHARE,
    );
    medianUntil = pixel + MEDIAN_LASTS;
    if (ends[pixel] !== pixel) continue;
    // All were rejected. The median stands in, so that no pixel is left without this colour.
    samples[pixel] = median;
    ends[pixel] = pixel + stride;
  }
}
