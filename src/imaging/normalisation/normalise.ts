import { bendTerms } from '@/imaging/basics/placement';
import type { Job } from '@/imaging/job';
import type { Normalisation } from '@/imaging/lights/request';
import { inLanes, lanesFor } from '@/imaging/pool/lanes';

import type { Comparison } from './compare-lights';
import { fitSky } from './compare-lights';
import type { WantedSky } from './map-sky';
import { valueAt } from './quadratic';
import type { Size } from './sky-grid';
import { middlesOf, skyGridOf } from './sky-grid';
import { standardOf, weightsOf } from './weights';

/** The standard's sky over the whole field. Where it has no pixels, the reference's stands in, less their difference. */
const wholeSky = (
  { maps, scale, fits }: Comparison,
  reference: WantedSky[],
  size: Size,
): WantedSky[] => {
  const { rows, columns } = skyGridOf(size);
  const xs = middlesOf(columns);
  const ys = middlesOf(rows);
  const termsAt = (at: number): number[] =>
    bendTerms(xs[at % xs.length]!, ys[Math.floor(at / xs.length)]!, size);
  return maps.map(({ levels, level }, channel) => ({
    level: scale * level,
    levels: levels.map((own, at) =>
      Number.isNaN(own)
        ? reference[channel]!.levels[at]! -
          valueAt(fits[channel]!.sky, termsAt(at))
        : scale * own,
    ),
  }));
};

/** What brings each light to the first one's scale and sky level, and to the shape of the standard's sky. */
export const normalise = async (
  lights: readonly Comparison[],
  size: Size,
  job: Job,
): Promise<Normalisation[]> => {
  const fits = lights.map((light) => light.fits);
  const standard = standardOf(lights);
  if (standard > 0) {
    const wanted = wholeSky(lights[standard]!, lights[0]!.maps, size);
    await inLanes(lights.length, lanesFor(job.pool.threads), async (n) => {
      fits[n] = await fitSky(lights[n]!, wanted, size, job);
    });
  }
  const weights = weightsOf(lights);
  return lights.map(({ scale, maps }, n) => ({
    scale,
    sky: fits[n]!.map(({ sky: [level, ...shape] }, channel) => [
      level! - fits[0]![channel]!.offset,
      ...shape,
    ]),
    noise: maps.map(({ coreNoise }) => scale * coreNoise),
    weight: weights[n]!,
  }));
};
