import type { Placement } from '@/imaging/basics/placement';
import { placerFor, transformOf } from '@/imaging/basics/placement';
import {
  medianInPlace,
  selectRank,
  SIGMA_PER_MAD,
} from '@/imaging/basics/statistics';
import { FEWEST_STARS } from '@/imaging/stars/limits';
import type { StarFlux } from '@/imaging/stars/packed-stars';
import { unpackStars } from '@/imaging/stars/packed-stars';

import type { SkyFit } from './fit-sky';
import { BLOCKED } from './limits';
import type { StarredLight } from './scale';
import { asRead } from './scale';
import type { Size } from './sky-grid';
import { CELL_COUNT, fieldCellAt } from './sky-grid';

/** What a light shows in each cell of the field. */
export interface View {
  /** Over the reference's sky. */
  excess: SkyFit['excess'];
  stars: StarFlux[];
  noise: number;
  placement: Placement;
}

/** Whether a cell's star is dim; null if the light should show none there. */
type Dimming = (boolean | null)[];

// Enough for a quartile, however long the night.
const MOST_COMPARED = 32;
// The search drops a star that the frame's edge cuts.
const EDGE = 12;
const NO_STAR: StarFlux = { x: NaN, y: NaN, flux: 0 };

/** Each cell's brightest star, in the reference's place and scale. */
export const brightestStars = (
  light: StarredLight,
  scale: number,
): StarFlux[] => {
  const { cos, sin, x0, y0 } = transformOf(light.placement, light.stored);
  const area = cos * cos + sin * sin;
  const brightest = new Array<StarFlux>(CELL_COUNT).fill(NO_STAR);
  for (const star of asRead(unpackStars(light.stars), light)) {
    const x = (cos * (star.x - x0) + sin * (star.y - y0)) / area;
    const y = (cos * (star.y - y0) - sin * (star.x - x0)) / area;
    const flux = scale * star.flux;
    const cell = fieldCellAt(x, y, light.stored);
    if (cell >= 0 && flux > brightest[cell]!.flux)
      brightest[cell] = { x, y, flux };
  }
  return brightest;
};

const upperQuartile = (values: number[]): number =>
  selectRank(values, (3 * values.length) >> 2) ?? NaN;

/** Three pictures of a light's sky, in one of which a blocked part lies low. */
const picturesOf = ({ excess }: View): number[][] => [
  excess.quadratic,
  // A street lamp makes a tree brighter than the sky.
  excess.quadratic.map((height) => -height),
  // A quadratic follows the soft shadow of a roof that is close to the telescope.
  excess.offset,
];

/** Each cell's upper quartile, which is clear sky even if a roof is in most lights. */
function whenClear(views: View[]): { pictures: number[][]; stars: StarFlux[] } {
  const stride = Math.ceil(views.length / MOST_COMPARED);
  const compared = views
    .filter((_, n) => n % stride === 0)
    .map((view) => ({ pictures: picturesOf(view), stars: view.stars }));
  const pictures = compared[0]!.pictures.map((): number[] => []);
  const stars = compared[0]!.stars.map((_, cell) => {
    const covering = compared.filter(
      (view) => !Number.isNaN(view.pictures[0]![cell]),
    );
    pictures.forEach((picture, n) =>
      picture.push(
        upperQuartile(covering.map((view) => view.pictures[n]![cell]!)),
      ),
    );
    const seen = covering.map((view) => view.stars[cell]!);
    const flux = upperQuartile(seen.map((star) => star.flux));
    return seen.find((star) => star.flux === flux) ?? NO_STAR;
  });
  return { pictures, stars };
}

const dimmingOf = (view: View, clear: StarFlux[], size: Size): Dimming => {
  const place = placerFor(view.placement, size);
  return clear.map((star, cell) => {
    const { x, y } = place(star.x, star.y);
    return Math.min(x, y, size.width - x, size.height - y) > EDGE
      ? view.stars[cell]!.flux < BLOCKED.flux * star.flux
      : null;
  });
};

/** Chernoff's bound on the chance of `share` of `count` stars being dim, where the `usual` share is lower. */
const chanceOf = (share: number, count: number, usual: number): number =>
  ((usual / share) ** share * ((1 - usual) / (1 - share)) ** (1 - share)) **
  count;

/** Goes from the deepest cell outwards, since stars still show through a blurred edge. */
const dimsStars = (cells: number[], dimming: Dimming): boolean => {
  const allDue = dimming.filter((isDim) => isDim !== null).length;
  const allDim = dimming.filter(Boolean).length;
  let [due, dim] = [0, 0];
  return cells.some((cell) => {
    if (dimming[cell] === null) return false;
    if (dimming[cell]) dim++;
    const share = dim / ++due;
    const usual = (allDim - dim + 1) / (allDue - due + 2);
    return (
      share >= Math.max(BLOCKED.dimShare, usual) &&
      chanceOf(share, due, usual) < BLOCKED.chance
    );
  });
};

const less = (values: number[], others: number[]): number[] =>
  values.map((value, cell) => value - others[cell]!);

/** The cells that are over `least`, the furthest first. */
function cellsOver(least: number, depths: number[]): number[] {
  const cells: number[] = [];
  for (let cell = 0; cell < CELL_COUNT; cell++)
    if (depths[cell]! > least) cells.push(cell);
  return cells.sort((a, b) => depths[b]! - depths[a]!);
}

/** A sparse field may have too few stars under a roof to prove it. */
const isBlackedOut = (
  depths: number[],
  dimming: Dimming,
  noise: number,
): boolean => {
  const known = depths.filter((depth) => depth === depth);
  const scatter = SIGMA_PER_MAD * medianInPlace(known.map(Math.abs));
  const deep = BLOCKED.deepSigmas * Math.max(noise, scatter);
  const plateau = cellsOver(
    Math.max(deep, BLOCKED.plateau * Math.max(...known)),
    depths,
  );
  return (
    plateau.length >= BLOCKED.cells &&
    plateau.every((cell) => dimming[cell] !== false)
  );
};

/**
 * Gives what tells the share of a light that is blocked, or 0. Vignetting, glow and
 * moonlight change the sky in places too, but they leave the stars.
 */
export const blockFinderFor = (
  views: View[],
  size: Size,
): ((view: View) => number) => {
  const clear = whenClear(views);
  return (view) => {
    const { noise } = view;
    const pictures = picturesOf(view).map((own, n) =>
      less(clear.pictures[n]!, own),
    );
    const suspects = pictures.map((depths) =>
      cellsOver(BLOCKED.sigmas * noise, depths),
    );
    if (suspects.every((cells) => cells.length === 0)) return 0;

    const dimming = dimmingOf(view, clear.stars, size);
    // The Moon or a planet that moves leaves dark cells too.
    if (dimming.filter((isDim) => isDim === false).length < FEWEST_STARS)
      return 0;
    const depths = pictures[0]!;
    const blocked = isBlackedOut(depths, dimming, noise)
      ? suspects[0]
      : suspects.find((cells) => dimsStars(cells, dimming));
    return (blocked?.length ?? 0) / depths.filter((gap) => gap === gap).length;
  };
};
