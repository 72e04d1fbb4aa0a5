import { median } from '@/imaging/basics/statistics';
import { HOT_SPOT } from '@/imaging/masters/limits';

import type { MeasuredCell } from './tiles';

const SKY_REACH = 8;

/** The bright spots of a sample: each cell's brightest pixel, where it stands well out. */
export interface Spots {
  /** Hot pixels: their height above the cell, by their place in the sample. */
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
    HOT_SPOT.skirtSigmas * noise;
  const [floor, floorBeside] = [floorAt(at), floorAt(beside)];
  const { starWidth } = HOT_SPOT;
  let run = 0;
  for (let dx = 1 - starWidth; dx < starWidth && run < starWidth; dx++) {
    run =
      plane[at + dx]! > floor && plane[beside + dx]! > floorBeside
        ? run + 1
        : 0;
  }
  return run === starWidth;
};

export const findSpots = (
  plane: Float32Array,
  width: number,
  cells: MeasuredCell[],
  noise: number,
): Spots => {
  const spots: MeasuredCell[] = [];
  let wide = 0;
  for (const cell of cells) {
    if (!(cell.peak - cell.mean > HOT_SPOT.sigmas * noise)) continue;
    if (isWide(plane, width, cell.peakAt, noise)) wide++;
    else spots.push(cell);
  }
  // The brightest may be clipped, and then tell nothing of the current.
  const top = Math.max(...spots.map(({ peak }) => peak));
  const hot = spots.filter(
    ({ peak, mean }) => peak - mean < HOT_SPOT.clipped * (top - mean),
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
    return ratios.length < HOT_SPOT.fewestShared ? NaN : median(ratios);
  };
};
