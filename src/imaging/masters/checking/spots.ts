import { median } from '@/imaging/basics/statistics';
import { HOT_SPOT, WARMTH } from '@/imaging/masters/limits';

import { lowest } from './groups';
import type { Profile } from './profile';
import type { Plane } from './tiles';

const SKY_REACH = 8;

/** The bright spots of a sample: each cell's brightest pixel, where it stands well out. */
export interface Spots {
  /** Hot pixels: their height above the cell, by their place in the sample. */
  hot: Map<number, number>;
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
  values: Float32Array,
  width: number,
  { cells, peaks }: Plane,
  noise: number,
): Spots => {
  const hot = new Map<number, number>();
  let wide = 0;
  peaks.forEach((place, cell) => {
    const height = values[place]! - cells[cell]!;
    if (!(height > HOT_SPOT.sigmas * noise)) return;
    if (isWide(values, width, place, noise)) wide++;
    else hot.set(place, height);
  });
  // The brightest may be clipped, and then tell nothing of the current.
  const clipped = HOT_SPOT.clipped * Math.max(...hot.values());
  hot.forEach((height, place) => height >= clipped && hot.delete(place));
  return { hot, wide };
};

export const hotCount = ({ spots }: Profile): number => spots.hot.size;

/**
 * Each frame's dark current as a multiple of the standard frames': by the hot
 * pixels that they share, or else by their headers. NaN where nothing tells.
 */
export const currentsOf = (set: Profile[], standard: Profile[]): number[] => {
  const middle = lowest(standard, hotCount, Infinity)[standard.length >> 1]!;
  const tempOf = ({ frame }: Profile): number => frame.info.ccdTempC ?? NaN;
  const currents = set.map((dark) => {
    const ratios: number[] = [];
    dark.spots.hot.forEach((height, place) => {
      const usual = middle.spots.hot.get(place);
      if (usual) ratios.push(height / usual);
    });
    return ratios.length < HOT_SPOT.fewestShared
      ? 2 ** ((tempOf(dark) - tempOf(middle)) / WARMTH.doublingC)
      : median(ratios);
  });
  const usual = median(standard.map((dark) => currents[set.indexOf(dark)]!));
  return currents.map((current) => current / usual);
};
