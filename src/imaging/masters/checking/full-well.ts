import { meanOf, selectRank } from '@/imaging/basics/statistics';
import { FULL_WELL } from '@/imaging/masters/limits';

import type { MeasuredCell } from './tiles';
import { CELLS } from './tiles';

/**
 * In no fixed unit; NaN where it cannot be told. From second differences,
 * since vignetting can outgrow noise from pixel to pixel.
 */
function grainOf(
  plane: Float32Array,
  width: number,
  cells: MeasuredCell[],
): number {
  const bends = new Float32Array(
    cells.reduce((sum, { columns, rows }) => sum + columns * rows, 0),
  );
  let count = 0;
  let even = 0;
  for (const { start, columns, rows } of cells) {
    for (let row = 0; row < rows; row++) {
      const first = start + 2 * row * width;
      for (let i = first + 4, end = first + 2 * columns; i < end; i += 2) {
        const bend = plane[i - 4]! - 2 * plane[i - 2]! + plane[i]!;
        if (bend === 0) even++;
        if (bend === bend) bends[count++] = bend < 0 ? -bend : bend;
      }
    }
  }
  if (count < FULL_WELL.fewestPixels || even > FULL_WELL.mostEqual * count)
    return NaN;
  const kept = Math.floor(FULL_WELL.keptGrain * count);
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
  cells: MeasuredCell[],
  noise: number,
): number => {
  const brightest = cells.reduce(
    (best, { mean }, n) => (mean > (cells[best]!.mean || 0) ? n : best),
    0,
  );
  const top = cells[brightest]!.mean;
  if (!(top > FULL_WELL.sigmas * noise)) return 0;
  // One colour fills first. A black corner says nothing of the light's noise.
  const lit = cells
    .filter(({ mean }, n) => n % CELLS === brightest % CELLS && mean > top / 2)
    .sort((a, b) => b.mean - a.mean);
  const bright = lit.slice(0, FULL_WELL.comparedCells);
  const clear = lit.filter(({ mean }) => mean < FULL_WELL.underKnee * top);
  const dim =
    clear.length < FULL_WELL.comparedCells
      ? lit.slice(-FULL_WELL.comparedCells)
      : clear.slice(0, FULL_WELL.comparedCells);
  const high = meanOf(bright.map(({ mean }) => mean));
  const low = meanOf(dim.map(({ mean }) => mean));
  if (!(low < (1 - FULL_WELL.leastFalloff) * high)) return 0;

  const nearTop =
    high - FULL_WELL.plateauDepth * (high - lit[lit.length - 1]!.mean);
  const slack =
    lit.filter(({ mean }) => mean > nearTop).length >
    FULL_WELL.plateauShare * lit.length
      ? FULL_WELL.plateauSlack
      : FULL_WELL.slack;
  // Shot noise grows as the root of the light, and the pixels' response as the light itself.
  const grain = grainOf(plane, width, bright) / grainOf(plane, width, dim);
  return (
    Math.max((grain * low) / high, Math.sqrt(high / low) / grain) / slack || 0
  );
};
