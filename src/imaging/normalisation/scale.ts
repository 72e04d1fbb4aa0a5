import type { FrameInfo } from '@/fits/frame-info';
import type { Placement } from '@/imaging/basics/placement';
import { placerFor } from '@/imaging/basics/placement';
import { storedOppositeWays } from '@/imaging/basics/row-order';
import { medianInPlace } from '@/imaging/basics/statistics';
import type { Light } from '@/imaging/lights/request';
import { FEWEST_STARS } from '@/imaging/stars/limits';
import type { PackedStars, StarFlux } from '@/imaging/stars/packed-stars';
import { unpackFluxes } from '@/imaging/stars/packed-stars';

import { ALIKE, SAME_STAR } from './limits';
import type { Size } from './sky-grid';

export interface StarredLight extends Omit<Light, 'normalisation'> {
  stars: PackedStars;
  /** The file as it is stored, in whose rows and units its stars were found. */
  stored: FrameInfo;
}

export interface Scale {
  scale: number;
  /** Otherwise it is only what the headers suggest. */
  byStars: boolean;
}

/** Some of a light's stars, in the rows and units that its frame is read in. */
export const asRead = (
  stars: StarFlux[],
  { stored, frame: { info } }: StarredLight,
): StarFlux[] => {
  const turned = storedOppositeWays(stored, info);
  const units = info.bscale / stored.bscale;
  if (!turned && units === 1) return stars;
  return stars.map(({ x, y, flux }) => ({
    x,
    y: turned ? info.height - 1 - y : y,
    flux: units * flux,
  }));
};

function fluxRatios(
  references: StarFlux[],
  stars: StarFlux[],
  placement: Placement,
  size: Size,
): number[] {
  const place = placerFor(placement, size);
  const ratios: number[] = [];
  for (const reference of references) {
    const { x, y } = place(reference.x, reference.y);
    for (let n = 0; n < stars.length; n++) {
      const star = stars[n]!;
      const across = star.x - x;
      if (across > SAME_STAR || across < -SAME_STAR) continue;
      if (Math.hypot(across, star.y - y) > SAME_STAR) continue;
      ratios.push(reference.flux / star.flux);
      break;
    }
  }
  return ratios;
}

/** A finished stack may state its total exposure, though it holds a mean. */
const secondsOf = ({ stored }: StarredLight): number =>
  ((stored.combinedCount ?? 1) <= 1 && stored.exposureSec) || NaN;

const unlessAlike = (scale: number): number =>
  scale > 0 && Math.abs(1 / scale - 1) > ALIKE.scale ? scale : 1;

/** Gives what brings a light's stars to the flux that they have in the reference. */
export const scalerFor = (
  reference: StarredLight,
): ((light: StarredLight) => Scale) => {
  // A long exposure may clip all the stars that a short one has measured in apertures.
  const kinds = (['aperture', 'outline'] as const).map((within) => ({
    within,
    references: asRead(unpackFluxes(reference.stars, within), reference),
  }));
  return (light) => {
    for (const { within, references } of kinds) {
      const stars = asRead(unpackFluxes(light.stars, within), light);
      const { placement, stored } = light;
      const ratios = fluxRatios(references, stars, placement, stored);
      if (ratios.length >= FEWEST_STARS)
        return { scale: unlessAlike(medianInPlace(ratios)), byStars: true };
    }
    const scale = unlessAlike(secondsOf(reference) / secondsOf(light));
    return { scale, byStars: false };
  };
};
