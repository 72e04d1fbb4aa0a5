import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import { calibrationsOf } from '@/imaging/lights/plan-tile';
import { inLanes, lanesFor } from '@/imaging/pool/lanes';

import type { View } from './blocked';
import { blockFinderFor, brightestStars } from './blocked';
import type { SkyFit } from './fit-sky';
import { FIT_SKY } from './fit-sky';
import type { SkyMap, WantedSky } from './map-sky';
import type { Scale, StarredLight } from './scale';
import { scalerFor } from './scale';
import type { Size } from './sky-grid';
import { createSkyMeter } from './sky-meter';

/** A light beside the reference. */
export interface Comparison extends Scale {
  /** One of each for each channel. */
  maps: SkyMap[];
  fits: SkyFit[];
  /** The share of it that a roof or a tree hides. */
  blocked: number;
}

const copied = <Sky extends WantedSky>(maps: Sky[]): Sky[] =>
  maps.map((map) => ({ ...map, levels: map.levels.slice() }));

export const fitSky = (
  { maps, scale }: Pick<Comparison, 'maps' | 'scale'>,
  wanted: WantedSky[],
  { width, height }: Size,
  job: Job,
): Promise<SkyFit[]> =>
  job.pool.run(
    FIT_SKY,
    async () => ({
      own: copied(maps),
      scale,
      wanted: copied(wanted),
      size: { width, height },
    }),
    job.checkpoint,
  );

/** Measures each light's stars and sky against those of the first. */
export const compareLights = async (
  lights: readonly StarredLight[],
  job: Job,
): Promise<Comparison[]> => {
  const { info } = lights[0]!.frame;
  const lanes = lanesFor(job.pool.threads);
  const skies = new Map<StarredLight, SkyMap[]>();
  for (const calibration of calibrationsOf(lights)) {
    const measureSky = await createSkyMeter(info, calibration, job);
    const group = lights.filter((light) => light.calibration === calibration);
    await inLanes(group.length, lanes, async (n) => {
      skies.set(group[n]!, await measureSky(group[n]!));
      reportFrames(job, 'calibrating', skies.size, lights.length);
    });
  }

  const scaleOf = scalerFor(lights[0]!);
  const wanted = skies.get(lights[0]!)!;
  const comparisons: Comparison[] = [];
  const views: View[] = [];
  await inLanes(lights.length, lanes, async (n) => {
    await job.checkpoint();
    const light = lights[n]!;
    const scaled = { ...scaleOf(light), maps: skies.get(light)! };
    const fits = await fitSky(scaled, wanted, info, job);
    comparisons[n] = { ...scaled, fits, blocked: 0 };
    const green = fits.length >> 1;
    views[n] = {
      excess: fits[green]!.excess,
      stars: brightestStars(light, scaled.scale),
      placement: light.placement,
      noise: scaled.scale * scaled.maps[green]!.noise,
    };
  });

  const blockedIn = blockFinderFor(views, info);
  for (const [n, view] of views.entries()) {
    await job.checkpoint();
    comparisons[n]!.blocked = blockedIn(view);
  }
  return comparisons;
};
