import {
  meanOf,
  medianInPlace,
  selectRank,
  SIGMA_PER_MAD,
} from '@/imaging/basics/statistics';

import { NOISE } from './limits';

const MOST_PAIRS = 8192;
const PAIRS_FOR_CLIP = 1024;

/** How far a few thousand pixels lie from the next of their colour. Sky and gradients cancel, and noise is left. */
export function neighbourGaps(
  values: Float32Array,
  width: number,
): Float32Array {
  // Odd, so that the walk meets every cell of a mosaic.
  const stride = Math.ceil(values.length / MOST_PAIRS) | 1;
  const gaps = new Float32Array(Math.ceil(values.length / stride));
  let count = 0;
  for (let i = 0; i < values.length; i += stride) {
    if ((i % width) + 2 >= width) continue;
    const step = values[i]! - values[i + 2]!;
    if (step === step) gaps[count++] = step < 0 ? -step : step;
  }
  return gaps.subarray(0, count);
}

/** One pixel's noise, to compare frames by. Unlike a median, it does not stick to whole counts. */
export function clippedNoise(gaps: Float32Array | number[]): number {
  const count = gaps.length;
  const few = new Float32Array(Math.min(count, PAIRS_FOR_CLIP));
  for (let i = 0; i < few.length; i++)
    few[i] = gaps[Math.floor((i * count) / few.length)]!;
  let clip = NOISE.clipPer90th * selectRank(few, Math.floor(0.9 * few.length));
  if (!clip) {
    const unequal = gaps.filter(Boolean);
    if (unequal.length <= NOISE.leastUnequal * count) return 0;
    clip = Math.min(...unequal);
  }
  let squares = 0;
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const gap = gaps[i]!;
    if (gap > clip) continue;
    squares += gap * gap;
    kept++;
  }
  return Math.sqrt(squares / kept / 2);
}

/** One pixel's noise, to find outliers by: a sensor's many warm pixels do not raise it. Reorders `gaps`. */
export const medianNoise = (gaps: Float32Array | number[]): number =>
  // Coarsely quantised pixels mostly equal their neighbours.
  (SIGMA_PER_MAD * medianInPlace(gaps) ||
    Math.sqrt(Math.PI / 2) * meanOf(gaps)) / Math.SQRT2;
