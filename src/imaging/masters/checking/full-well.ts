import { meanOf, selectRank } from '@/imaging/basics/statistics';

import type { MeasuredPatch } from './tiles';
import { CELLS } from './tiles';

const COMPARED_PATCHES = 8;
const FEWEST_PIXELS = 300;
// No well is so small that a full one is noisier.
const WELL_SIGMAS = 20;
// The nearer the two levels, the less their grain can rightly differ.
const UNDER_THE_KNEE = 0.9;
const LEAST_FALLOFF = 0.02;
// Vignetting leaves about a tenth of the frame this near its top.
const PLATEAU = { depth: 0.05, share: 0.2 };
// How far the noise may stray from what the light explains.
const SLACK = { onPlateau: 1.15, otherwise: 1.4 };
// With more, as in 8 bits, the grain is that of the steps. A hard ceiling is found by its pile of pixels.
const MOST_EVEN = 0.15;
const KEPT_SHARE = 0.9;

/**
 * In no fixed unit; NaN where it cannot be told. From second differences,
 * since vignetting can outgrow noise from pixel to pixel.
 */
function grainOf(
  plane: Float32Array,
  width: number,
  patches: MeasuredPatch[],
): number {
  const bends = new Float32Array(
    patches.reduce((sum, { columns, rows }) => sum + columns * rows, 0),
  );
  let count = 0;
  let even = 0;
  for (const { start, columns, rows } of patches) {
    for (let row = 0; row < rows; row++) {
      const first = start + 2 * row * width;
      for (let i = first + 4, end = first + 2 * columns; i < end; i += 2) {
        const bend = plane[i - 4]! - 2 * plane[i - 2]! + plane[i]!;
        if (bend === 0) even++;
        if (bend === bend) bends[count++] = bend < 0 ? -bend : bend;
      }
    }
  }
  if (count < FEWEST_PIXELS || even > MOST_EVEN * count) return NaN;
  const kept = Math.floor(KEPT_SHARE * count);
  selectRank(bends, kept, count);
  let sum = 0;
  for (let i = 0; i < kept; i++) sum += bends[i]!;
  return sum / kept;
}

/**
 * Over 1 where a flat's brightest part has stopped at the sensor's full well, where
 * each pixel has a ceiling of its own. Its grain is then that of the wells,
 * and no longer follows from the light as the dimmer part's does.
 */
export const measureFullWell = (
  plane: Float32Array,
  width: number,
  patches: MeasuredPatch[],
  noise: number,
): number => {
  const brightest = patches.reduce(
    (best, { mean }, n) => (mean > (patches[best]!.mean || 0) ? n : best),
    0,
  );
  const top = patches[brightest]!.mean;
  if (!(top > WELL_SIGMAS * noise)) return 0;
  // One colour fills first. A black corner says nothing of the light's noise.
  const lit = patches
    .filter(({ mean }, n) => n % CELLS === brightest % CELLS && mean > top / 2)
    .sort((a, b) => b.mean - a.mean);
  const bright = lit.slice(0, COMPARED_PATCHES);
  const clear = lit.filter(({ mean }) => mean < UNDER_THE_KNEE * top);
  const dim =
    clear.length < COMPARED_PATCHES
      ? lit.slice(-COMPARED_PATCHES)
      : clear.slice(0, COMPARED_PATCHES);
  const high = meanOf(bright.map(({ mean }) => mean));
  const low = meanOf(dim.map(({ mean }) => mean));
  if (!(low < (1 - LEAST_FALLOFF) * high)) return 0;

  const nearTop = high - PLATEAU.depth * (high - lit[lit.length - 1]!.mean);
  const slack =
    lit.filter(({ mean }) => mean > nearTop).length > PLATEAU.share * lit.length
      ? SLACK.onPlateau
      : SLACK.otherwise;
  // Shot noise grows as the root of the light, and the pixels' response as the light itself.
  const grain = grainOf(plane, width, bright) / grainOf(plane, width, dim);
  return (
    Math.max((grain * low) / high, Math.sqrt(high / low) / grain) / slack || 0
  );
};
