import {
  medianInPlace,
  selectRank,
  SIGMA_PER_MAD,
} from '@/imaging/basics/statistics';

const MOST_PAIRS = 8192;
// Where no more pairs than this differ, as in 8-bit darks, they are hot pixels and not noise.
const HOT_SHARE = 0.01;
const PAIRS_FOR_FENCE = 1024;
// Nine tenths of Gaussian differences lie within 1.64σ, so this is 4.1σ.
const FENCE_PER_90TH = 2.5;

/**
 * One pixel's noise, from differences of same-colour neighbours. A clipped
 * root mean square, because a median sticks to the steps of a quantised frame.
 */
export function neighbourNoise(values: Float32Array, width: number): number {
  // Odd, so that the walk meets every cell of a mosaic.
  const stride = Math.ceil(values.length / MOST_PAIRS) | 1;
  const gaps = new Float32Array(Math.ceil(values.length / stride));
  let count = 0;
  let uneven = 0;
  let smallest = Infinity;
  for (let i = 0; i < values.length; i += stride) {
    if ((i % width) + 2 >= width) continue;
    const step = values[i]! - values[i + 2]!;
    if (step !== step) continue;
    const gap = step < 0 ? -step : step;
    gaps[count++] = gap;
    if (gap === 0) continue;
    uneven++;
    if (gap < smallest) smallest = gap;
  }
  if (uneven <= HOT_SHARE * count) return 0;

  const few = new Float32Array(Math.min(count, PAIRS_FOR_FENCE));
  for (let i = 0; i < few.length; i++) {
    few[i] = gaps[Math.floor((i * count) / few.length)]!;
  }
  const fence =
    FENCE_PER_90TH * selectRank(few, Math.floor(0.9 * few.length)) || smallest;
  let squares = 0;
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const gap = gaps[i]!;
    if (gap > fence) continue;
    squares += gap * gap;
    kept++;
  }
  return Math.sqrt(squares / kept / 2);
}

/** Noise from the sizes of differences between like pixels. Reorders them. */
export const noiseOfDifferences = (sizes: number[]): number => {
  // Coarsely quantised pixels mostly equal their neighbours.
  const spread =
    SIGMA_PER_MAD * medianInPlace(sizes) ||
    (Math.sqrt(Math.PI / 2) * sizes.reduce((a, b) => a + b, 0)) / sizes.length;
  return spread / Math.SQRT2;
};
