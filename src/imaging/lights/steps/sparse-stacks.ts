/**
 * A mosaic gives each pixel one colour, so a pixel stack may hold too few samples
 * to reject a satellite. It is then clipped by the median of every light's
 * pixels of that colour nearby, as if the lights had been debayered.
 */
import { cellAt } from '@/fits/bayer';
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

import { leastReach, rejectFarFromMedian } from './mad-clip';
import { placeInBox } from './place';

export const SPARSE_STACK_MARGIN = 1;

/** One light's bilinear value of a colour at the output's (x, y); NaN if it has none. */
function colourAt(
  light: CalibratedLight,
  x: number,
  y: number,
  colour: number,
): number {
  const { values, cutout } = light;
  const colours = light.colours!;
  const { u, v } = placeInBox(light, x, y);
  const cell = cellAt(cutout.x + (u | 0), cutout.y + (v | 0));
  const down = cutout.width;
  const at = (v | 0) * down + (u | 0);
  if (colours[cell] === colour) return values[at]!;
  const inRow = colours[cell ^ 1] === colour;
  const inColumn = colours[cell ^ 2] === colour;
  if (inRow || inColumn) {
    const row = inRow ? values[at - 1]! + values[at + 1]! : 0;
    const column = inColumn ? values[at - down]! + values[at + down]! : 0;
    return (row + column) / (inRow && inColumn ? 4 : 2);
  }
  const above = values[at - down - 1]! + values[at - down + 1]!;
  return (above + values[at + down - 1]! + values[at + down + 1]!) / 4;
}

/** Clips one colour's sparse pixel stacks in the row that starts at (x, y). */
export function clipSparseStacks(
  lights: CalibratedLight[],
  x: number,
  y: number,
  stacks: PixelStacks,
  colour: number,
  rule: ChannelRule,
): void {
  if (lights.length < FEWEST_FOR_MEDIAN) return;
  const { samples, ends, spare } = stacks;
  const stride = ends.length;
  const width = stride / 3;
  const first = colour * width;
  const enough = ENOUGH_SAMPLES * stride;
  const step = Math.max(1, lights.length / MOST_FOR_MEDIAN);
  const sky = rule.sky.level;
  const reach = leastReach(rule, sky, 0);
  const below = -reach;
  let median = sky;
  let medianUntil = 0;
  for (let pixel = first, last = first + width; pixel < last; pixel++) {
    const end = ends[pixel]!;
    if (end >= enough) continue;
    let i = pixel;
    for (; i < end; i += stride) {
      const height = samples[i]! - sky;
      if (height <= reach && height >= below) continue;
      const distance = samples[i]! - median;
      if (pixel >= medianUntil || distance > reach || distance < below) break;
    }
    if (i === end) continue;

    let count = 0;
    for (let k = step / 2; k < lights.length; k += step) {
      const value = colourAt(lights[k | 0]!, x + pixel - first, y, colour);
      if (value === value) spare[count++] = value;
    }
    if (count < FEWEST_FOR_MEDIAN) continue;
    median = rejectFarFromMedian(
      stacks,
      pixel,
      count,
      rule,
      SHARP_STAR_TIMES * rule.starShare,
    );
    medianUntil = pixel + MEDIAN_LASTS;
    if (ends[pixel] !== pixel) continue;
    // All were rejected. The median stands in, so that no pixel is left without this colour.
    samples[pixel] = median;
    ends[pixel] = pixel + stride;
  }
}
