import { medianInPlace, selectRank } from '@/imaging/basics/statistics';

import type { MatchedLight } from './fields';
import { CLOUD, FEWEST_COMPARED, FEWEST_STARS, MISSING } from './limits';

// Enough for a median, however long the night.
const MOST_COMPARED = 64;

const secondsOf = ({ info }: MatchedLight): number => info.exposureSec || 1;

/** Of each star's usual flux: the share that a light shows, or the most that it can where the star is missing. */
const sharesOf = (
  light: MatchedLight,
  usual: number[],
): { seen: number[]; hidden: number[]; unsure: number } => {
  const { fluxes } = light.match;
  const seconds = secondsOf(light);
  const seen: number[] = [];
  const hidden: number[] = [];
  let unsure = 0;
  for (let star = 0; star < fluxes.length; star++) {
    const share = fluxes[star]! / seconds / usual[star]!;
    if (share > 0) seen.push(share);
    else if (share < 0 && share > -CLOUD.flux) hidden.push(-share);
    else if (share < 0) unsure++;
  }
  return { seen, hidden, unsure };
};

/**
 * For lights of one field and gain: the lower quartile of each one's stars' flux a second,
 * as a share of their median through the night. Null where too few stars can be compared.
 */
export const transparencies = (
  lights: readonly MatchedLight[],
): (number | null)[] => {
  const stride = Math.ceil(lights.length / MOST_COMPARED);
  const values: number[] = [];
  const usual = lights[0]!.match.fluxes.map((_, star) => {
    let count = 0;
    for (let n = 0; n < lights.length; n += stride) {
      const flux = lights[n]!.match.fluxes[star]!;
      if (flux > 0) values[count++] = flux / secondsOf(lights[n]!);
    }
    return count < FEWEST_COMPARED ? NaN : medianInPlace(values, count);
  });
  const shares = lights.map((light) => sharesOf(light, usual));
  // A search passes over some sharp stars by chance, and then a missing one proves nothing.
  const missesAreRare =
    medianInPlace(
      shares.map(({ seen, hidden }) => hidden.length / (seen.length + 1)),
    ) <= MISSING.chance;
  return shares.map(({ seen, hidden, unsure }) => {
    // If more are missing that may be as bright as ever, the fit has failed there, not the sky.
    const all =
      missesAreRare && hidden.length >= Math.max(MISSING.fewest, unsure)
        ? seen.concat(hidden)
        : seen;
    const rank = Math.max(CLOUD.fewest - 1, all.length >> 2);
    return all.length < FEWEST_STARS ? null : selectRank(all, rank);
  });
};
