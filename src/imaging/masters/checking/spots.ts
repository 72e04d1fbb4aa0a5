import { median } from '@/imaging/basics/statistics';

import type { MeasuredPatch } from './tiles';

const SPOT_SIGMAS = 8;
const SKIRT_SIGMAS = 3;
// A clump of hot pixels is narrower.
const STAR_WIDTH = 4;
const SKY_REACH = 8;
const UNCLIPPED = 0.95;
const FEWEST_SHARED = 3;

/** The bright spots of a sample: each patch's brightest pixel, where it stands well out. */
export interface Spots {
  /** Hot pixels: their height above the patch, by their place in the sample. */
  hot: { places: Int32Array; heights: Float32Array };
  /** How many are as wide as a star, in both rows of their pair. */
  wide: number;
}

const isWide = (
  plane: Float32Array,
  width: number,
  at: number,
  noise: number,
): boolean => {
  const x = at % width;
  if (x < SKY_REACH || x + SKY_REACH >= width) return false;
  const beside = at + (Math.floor(at / width) & 1 ? -width : width);
  const floorAt = (i: number): number =>
    Math.max(plane[i - SKY_REACH]!, plane[i + SKY_REACH]!) +
    SKIRT_SIGMAS * noise;
  const [floor, floorBeside] = [floorAt(at), floorAt(beside)];
  let run = 0;
  for (let dx = 1 - STAR_WIDTH; dx < STAR_WIDTH && run < STAR_WIDTH; dx++) {
    run =
      plane[at + dx]! > floor && plane[beside + dx]! > floorBeside
        ? run + 1
        : 0;
  }
  return run === STAR_WIDTH;
};

export const findSpots = (
  plane: Float32Array,
  width: number,
  patches: MeasuredPatch[],
  noise: number,
): Spots => {
  const spots: MeasuredPatch[] = [];
  let wide = 0;
  for (const patch of patches) {
    if (!(patch.peak - patch.mean > SPOT_SIGMAS * noise)) continue;
    if (isWide(plane, width, patch.peakAt, noise)) wide++;
    else spots.push(patch);
  }
  // The brightest may be clipped, and then tell nothing of the current.
  const top = Math.max(...spots.map(({ peak }) => peak));
  const hot = spots.filter(
    ({ peak, mean }) => peak - mean < UNCLIPPED * (top - mean),
  );
  return {
    wide,
    hot: {
      places: Int32Array.from(hot, ({ peakAt }) => peakAt),
      heights: Float32Array.from(hot, ({ peak, mean }) => peak - mean),
    },
  };
};

/** A frame's dark current as a multiple of the standard's, by the hot pixels that they share. NaN with too few. */
export const currentAgainst = (standard: Spots): ((spots: Spots) => number) => {
  const heights = new Map<number, number>();
  standard.hot.places.forEach((place, n) =>
    heights.set(place, standard.hot.heights[n]!),
  );
  return ({ hot }) => {
    const ratios: number[] = [];
    hot.places.forEach((place, n) => {
      const height = heights.get(place);
      if (height) ratios.push(hot.heights[n]! / height);
    });
    return ratios.length < FEWEST_SHARED ? NaN : median(ratios);
  };
};
