import { median } from '@/imaging/basics/statistics';
import { FULL_WELL } from '@/imaging/masters/limits';

import { EVEN, rmsOf, without } from './grids';
import { lowest } from './groups';
import { noiseAsSeen } from './profile';
import type { Plane } from './tiles';
import { CELLS, probeRow, PROBES } from './tiles';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

/** The noise that `other` leaves in a cell, in which dust and the sensor's own grain cancel. */
function noiseBetween(one: Plane, other: Plane, cell: number): number {
  const [own, others] = [one, other].map(({ probes }) => [
    ...probes.subarray(cell * PROBES, (cell + 1) * PROBES),
  ]) as [number[], number[]];
  const [level, scale] = [median(own), median(own) / median(others)];
  // A hot column or an overscan does not follow the light.
  const gaps = own
    .map((value, n) => value - scale * others[n]!)
    .filter((_, n) => Math.abs(own[n]! / level - 1) < FULL_WELL.nearLevel);
  return rmsOf(without(gaps, [EVEN]));
}

const ACROSS = without([...Array(PROBES).keys()], [EVEN]);
const DOWN = without(
  ACROSS.map((_, n) => probeRow(n)),
  [EVEN, ACROSS],
);

/** The scatter of a cell's pixels about its slope, as a share of its level. */
const grainOf = ({ probes, cells }: Plane, cell: number): number =>
  rmsOf(
    without(
      [...probes.subarray(cell * PROBES, (cell + 1) * PROBES)],
      [EVEN, ACROSS, DOWN],
    ),
  ) / cells[cell]!;

/** The cells of the brightest colour that have at least half of its light, brightest first. */
const litCells = ({ cells }: Plane): number[] => {
  const top = Math.max(...cells.filter(Number.isFinite));
  const lit: number[] = [];
  for (let n = cells.indexOf(top) % CELLS; n < cells.length; n += CELLS)
    if (cells[n]! > top / 2) lit.push(n);
  lit.sort((a, b) => cells[b]! - cells[a]!);
  return lit;
};

/**
 * More light means more noise, until the sensor's wells are full: each pixel then
 * stops at a ceiling of its own, the same in the next brighter flat. Uneven wells also show as a grainy plateau.
 */
export const fullWellCheck: Check = (set) => {
  const { info } = set[0]!.frame;
  if (info.width * info.height < FULL_WELL.fewestPixels) return [];
  const byLevel = lowest(set, ({ level }) => level, Infinity);
  return set.map((flat) => {
    const place = byLevel.indexOf(flat);
    const other = byLevel[place + 1] ?? byLevel[place - 1];
    const isFull = other?.planes.some((plane, n) => {
      const own = flat.planes[n]!;
      const lit = litCells(own);
      const ends = [lit.slice(0, FULL_WELL.cells), lit.slice(-FULL_WELL.cells)];
      const [rough, smooth] = ends.map((cells) =>
        median(cells.map((cell) => grainOf(own, cell))),
      );
      const fall = 1 - own.cells[lit[FULL_WELL.cells]!]! / own.cells[lit[0]!]!;
      if (fall < FULL_WELL.plateau && rough! > FULL_WELL.grainTimes * smooth!)
        return true;
      const [bright, dim] = ends.map((cells) =>
        noiseAsSeen(
          info,
          median(cells.map((cell) => noiseBetween(own, plane, cell))),
        ),
      );
      return bright! < FULL_WELL.noiseShare * dim!;
    });
    return isFull
      ? verdictOf('saturated', undefined, 'checks.reasons.fullWell')
      : null;
  });
};
