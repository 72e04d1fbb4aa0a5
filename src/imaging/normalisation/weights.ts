import { lowerMedian, meanOf } from '@/imaging/basics/statistics';

import { ALIKE, AS_QUIET, FEWEST_GAPS } from './limits';
import type { SkyMap } from './map-sky';
import type { Scale } from './scale';

interface ScaledLight extends Scale {
  maps: Pick<SkyMap, 'noise' | 'gapCount'>[];
}

/** 0 where it cannot be told. */
const noiseOf = ({ scale, maps }: ScaledLight): number =>
  maps.every(({ gapCount }) => gapCount >= FEWEST_GAPS)
    ? scale * Math.sqrt(meanOf(maps.map(({ noise }) => noise * noise)))
    : 0;

/** Each light's noise after scaling, as a multiple of the usual light's. */
const relativeNoise = (lights: readonly ScaledLight[]): number[] => {
  const noises = lights.map(noiseOf);
  const usual = lowerMedian(noises.filter(Boolean));
  const usualScale = lowerMedian(lights.map(({ scale }) => scale));
  return lights.map(({ scale, byStars }, n) => {
    const noise = usual > 0 && noises[n]! > 0 ? noises[n]! / usual : 1;
    // A capped lens is quiet too. With no stars to show its depth, a light gains only by its exposure.
    const least = byStars ? 0 : Math.min(1, Math.sqrt(scale / usualScale));
    return Math.max(noise, least);
  });
};

/** 1 ÷ noise², with 1 for the usual light and all that are like it. */
export const weightsOf = (lights: readonly ScaledLight[]): number[] =>
  relativeNoise(lights).map((noise) =>
    Math.abs(noise - 1) > ALIKE.noise ? 1 / (noise * noise) : 1,
  );

/** The light whose sky gives the stack's its shape: the first of the least noisy. */
export const standardOf = (lights: readonly ScaledLight[]): number => {
  const noises = relativeNoise(lights);
  const most = (1 + AS_QUIET) * Math.min(...noises);
  return noises.findIndex((noise) => noise <= most);
};
