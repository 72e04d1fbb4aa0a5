import { bendTerms, transformOf } from '@/imaging/basics/placement';
import { selectRank } from '@/imaging/basics/statistics';
import { FEWEST_STARS } from '@/imaging/stars/limits';
import { unpackStars } from '@/imaging/stars/packed-stars';

import { BLOCKED } from './limits';
import { fitQuadratic } from './quadratic';
import type { StarredLight } from './scale';
import { asRead } from './scale';
import type { Size } from './sky-grid';
import { CELL_COUNT, CELLS, fieldCellAt } from './sky-grid';

/** What a light shows in each cell of the field. */
export interface View {
  /** As in its `SkyFit` to the reference. */
  excess: number[];
  stars: number[];
  noise: number;
}

// Enough for a quartile, however long the night.
const MOST_COMPARED = 64;

export const countStars = (light: StarredLight): number[] => {
  const { cos, sin, x0, y0 } = transformOf(light.placement, light.stored);
  const area = cos * cos + sin * sin;
  const counts = new Array<number>(CELL_COUNT).fill(0);
  for (const star of asRead(unpackStars(light.stars), light)) {
    const x = (cos * (star.x - x0) + sin * (star.y - y0)) / area;
    const y = (cos * (star.y - y0) - sin * (star.x - x0)) / area;
    const cell = fieldCellAt(x, y, light.stored);
    if (cell >= 0) counts[cell]!++;
  }
  return counts;
};

/** The upper quartile of each cell, which is clear sky even if a roof is in most lights. */
function whenClear(views: View[], part: 'excess' | 'stars'): number[] {
  const stride = Math.ceil(views.length / MOST_COMPARED);
  const clear: number[] = [];
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    const values: number[] = [];
    for (let n = 0; n < views.length; n += stride) {
      const view = views[n]!;
      if (!Number.isNaN(view.excess[cell])) values.push(view[part][cell]!);
    }
    clear.push(selectRank(values, (3 * values.length) >> 2) ?? NaN);
  }
  return clear;
}

const sumOver = (cells: number[], counts: number[]): number =>
  cells.reduce((sum, cell) => sum + counts[cell]!, 0);

/**
 * Gives what tells the share of a light that is blocked, or 0. Vignetting, glow and
 * thin cloud change the sky in places too, but they leave the stars.
 */
export const blockFinderFor = (
  views: View[],
  size: Size,
): ((view: View) => number) => {
  const clearSky = whenClear(views, 'excess');
  const clearStars = whenClear(views, 'stars');
  const all = clearSky.map((_, cell) => cell);
  const terms = all.map((cell) =>
    bendTerms(
      (((cell % CELLS.across) + 0.5) * size.width) / CELLS.across,
      ((Math.floor(cell / CELLS.across) + 0.5) * size.height) / CELLS.down,
      size,
    ),
  );

  return ({ excess, stars, noise }) => {
    const gapAt = (cell: number): number => excess[cell]! - clearSky[cell]!;
    const cells = all.filter((cell) => !Number.isNaN(gapAt(cell)));
    const gaps = cells.map(gapAt);
    const isOdd = (gap: number): boolean =>
      Math.abs(gap) > BLOCKED.sigmas * noise;
    if (sumOver(cells, stars) < FEWEST_STARS || !gaps.some(isOdd)) return 0;

    const own = cells.map((cell) => terms[cell]!);
    const { rest, scatter } = fitQuadratic(own, gaps, noise);
    const [shown, usual] = [sumOver(cells, stars), sumOver(cells, clearStars)];
    const deep = BLOCKED.deepSigmas * Math.max(noise, scatter);
    // A street lamp makes a tree brighter than the sky.
    for (const sign of [-1, 1]) {
      const odd = cells
        .map((cell, n) => ({ cell, depth: sign * rest[n]! }))
        .filter(({ depth }) => depth > 0 && isOdd(depth))
        .sort((a, b) => b.depth - a.depth);
      // From the deepest cell outwards, since stars still show through a blurred edge.
      let [seen, clear] = [0, 0];
      for (const [n, { cell, depth }] of odd.entries()) {
        seen += stars[cell]!;
        clear += clearStars[cell]!;
        // A shallow light shows fewer stars everywhere.
        const due = clear * Math.min(1, (shown - seen) / (usual - clear));
        const isPlateau =
          sign < 0 &&
          n + 1 >= BLOCKED.cells &&
          depth > Math.max(deep, BLOCKED.plateau * odd[0]!.depth);
        if (seen <= BLOCKED.seen * due && (isPlateau || due >= BLOCKED.stars))
          return odd.length / cells.length;
      }
    }
    return 0;
  };
};
