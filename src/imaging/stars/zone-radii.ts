import { median } from '@/imaging/basics/statistics';

import { SOFT_SIDE_RATIO } from './limits';
import type { Point, Size } from './zones';

/** The half-flux radius in each third of a frame, row by row; null where there are too few stars. */
export type ZoneRadii = (number | null)[][];

export type Side = 'left' | 'right' | 'top' | 'bottom';

/** Which of the 3 × 3 zones holds a point, counted along the rows. */
export const thirdAt = ({ x, y }: Point, { width, height }: Size): number =>
  3 * Math.floor((3 * y) / height) + Math.floor((3 * x) / width);

/** From stored order to the screen's: `flipped` for a bottom-up frame, `turned` for a quarter turn clockwise. */
export const zonesAsShown = (
  stored: ZoneRadii,
  flipped: boolean,
  turned: boolean,
): ZoneRadii => {
  const upright = flipped ? [...stored].reverse() : stored;
  return turned
    ? upright.map((_, row) => [2, 1, 0].map((from) => upright[from]![row]!))
    : upright;
};

/** Of two zones or more, since one may hold a galaxy. NaN with fewer. */
const radiusOf = (zones: (number | null)[]): number => {
  const known = zones.filter((radius) => radius !== null);
  return known.length < 2 ? NaN : median(known);
};

/** The side whose stars are much wider than those opposite, as with a tilted sensor. */
export const softSideOf = (zones: ZoneRadii): Side | null => {
  const [top, bottom] = [0, 2].map((row) => radiusOf(zones[row]!));
  const [left, right] = [0, 2].map((column) =>
    radiusOf(zones.map((row) => row[column]!)),
  );
  const ratios: [Side, number][] = [
    ['left', left! / right!],
    ['right', right! / left!],
    ['top', top! / bottom!],
    ['bottom', bottom! / top!],
  ];
  const soft = ratios.filter(([, ratio]) => ratio > SOFT_SIDE_RATIO);
  return soft.sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
};

/** Against the sharper half of `zones`. */
export const isSoftZone = (
  radius: number | null,
  zones: ZoneRadii,
): boolean => {
  const known = zones.flat().filter((each) => each !== null);
  return (
    (radius ?? 0) >
    SOFT_SIDE_RATIO * radiusOf(known.sort((a, b) => a - b).slice(0, 5))
  );
};
