import { medianInPlace, selectRank } from '@/imaging/basics/statistics';

import type { SightedLight } from './fields';
import { FEWEST_COMPARED } from './fields';
import { FEWEST_STARS } from './figures';

// Enough for a median, however long the night.
const MOST_COMPARED = 64;

const secondsOf = ({ info }: SightedLight): number => info.exposureSec || 1;

/**
 * For lights of one field and gain: the lower quartile of each one's stars' flux a second,
 * as a share of their median through the night. Null where too few stars can be compared.
 */
export const transparencies = (
  lights: readonly SightedLight[],
): (number | null)[] => {
  const stride = Math.ceil(lights.length / MOST_COMPARED);
  const values: number[] = [];
  const usual = lights[0]!.sighting.fluxes.map((_, star) => {
    let count = 0;
    for (let n = 0; n < lights.length; n += stride) {
      const flux = lights[n]!.sighting.fluxes[star]!;
      if (flux > 0) values[count++] = flux / secondsOf(lights[n]!);
    }
    return count < FEWEST_COMPARED ? 0 : medianInPlace(values, count);
  });
  return lights.map((light) => {
    const { fluxes } = light.sighting;
    let count = 0;
    for (let star = 0; star < fluxes.length; star++) {
      const share = fluxes[star]! / usual[star]!;
      if (share > 0 && share < Infinity) values[count++] = share;
      else if (share < 0 && share > -Infinity) values[count++] = -share;
    }
    return count < FEWEST_STARS
      ? null
      : selectRank(values, count >> 2, count) / secondsOf(light);
  });
};
