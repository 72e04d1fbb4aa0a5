/**
 * A mosaic gives each pixel one colour, so a pile may hold too few samples to
 * outvote a satellite. Such a pile is held against every light's pixels of its
 * colour nearby, as if the lights had been debayered.
 */
import { cellAt } from '@/fits/bayer';
import type {
  CalibratedLight,
  ChannelRule,
  Piles,
} from '@/imaging/lights/tile-work';

import { dropOutvoted, leastReach, MOST_VOTES } from './guard';
import { placeInBox } from './place';

export const THIN_PILE_MARGIN = 1;

/** From so many, a pile outvotes two outliers by itself. */
const THICK = 5;
const FEWEST_VOTES = 3;
/** A sharp star's own pixel stands twice their height above its neighbours, so it is allowed four times the share. */
const SHARP_STAR_TIMES = 4;
/** For so many pixels of a nebula, one vote vouches for the samples that agree with it. */
const VOTE_LASTS = 16;

/** One light's bilinear value of a colour at the stack's (x, y); NaN if it has none. */
function colourAt(
  light: CalibratedLight,
  x: number,
  y: number,
  colour: number,
): number {
  const { values, patch } = light;
  const colours = light.colours!;
  const { u, v } = placeInBox(light, x, y);
  const cell = cellAt(patch.x + (u | 0), patch.y + (v | 0));
  const down = patch.width;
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

/** Guards one colour's thin piles in the row that starts at (x, y). */
export function guardThinPiles(
  lights: CalibratedLight[],
  x: number,
  y: number,
  piles: Piles,
  colour: number,
  rule: ChannelRule,
): void {
  if (lights.length < FEWEST_VOTES) return;
  const { samples, ends, spare } = piles;
  const stride = ends.length;
  const width = stride / 3;
  const first = colour * width;
  const thick = THICK * stride;
  const step = Math.max(1, lights.length / MOST_VOTES);
  const sky = rule.sky.level;
  const reach = leastReach(rule, sky, 0);
  const below = -reach;
  let voted = sky;
  let votedUntil = 0;
  for (let pile = first, last = first + width; pile < last; pile++) {
    const end = ends[pile]!;
    if (end >= thick) continue;
    let i = pile;
    for (; i < end; i += stride) {
      const height = samples[i]! - sky;
      if (height <= reach && height >= below) continue;
      const distance = samples[i]! - voted;
      if (pile >= votedUntil || distance > reach || distance < below) break;
    }
    if (i === end) continue;

    let count = 0;
    for (let k = step / 2; k < lights.length; k += step) {
      const value = colourAt(lights[k | 0]!, x + pile - first, y, colour);
      if (value === value) spare[count++] = value;
    }
    if (count < FEWEST_VOTES) continue;
    voted = dropOutvoted(
      piles,
      pile,
      count,
      rule,
      SHARP_STAR_TIMES * rule.starShare,
    );
    votedUntil = pile + VOTE_LASTS;
    if (ends[pile] !== pile) continue;
    // The vote stands in, so that no pixel is left without this colour.
    samples[pile] = voted;
    ends[pile] = pile + stride;
  }
}
