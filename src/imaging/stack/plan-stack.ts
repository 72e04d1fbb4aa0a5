import type { BayerPattern } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { UNMOVED } from '@/imaging/basics/placement';
import {
  DARK_AS_IT_IS,
  NO_CALIBRATION,
} from '@/imaging/calibration/calibration';
import type { LightsPlan } from '@/imaging/calibration/plan-lights';
import { planLights, planLightsOn } from '@/imaging/calibration/plan-lights';
import type { Job } from '@/imaging/job';
import type { SkyMap } from '@/imaging/normalisation/map-sky';
import { createSkyMeter } from '@/imaging/normalisation/sky-meter';

import { LEAST_MOSAIC_SIDE } from './limits';

/** Whether a light taken for mono has the chequered sky of a colour camera. */
const hidesMosaic = async (frame: Frame, job: Job): Promise<boolean> => {
  const { info, file } = frame;
  if (info.colourFormat !== 'mono' || file.patternByHand) return false;
  if (Math.min(info.width, info.height) < LEAST_MOSAIC_SIDE) return false;
  const measure = await createSkyMeter(info, NO_CALIBRATION, job);
  const measureAs = (bayerPattern: BayerPattern): Promise<SkyMap[]> =>
    measure({
      frame: { ...frame, info: { ...info, bayerPattern } },
      darkFit: DARK_AS_IT_IS,
      placement: UNMOVED,
    });
  // Between them, the red and blue of these two patterns cover all four cells.
  const [topLeft, , bottomRight] = await measureAs('RGGB');
  const [topRight, , bottomLeft] = await measureAs('GRBG');
  const cells = [topLeft, topRight, bottomLeft, bottomRight];
  const noise = Math.max(...cells.map((cell) => cell!.coreNoise));
  const differ = (a?: SkyMap, b?: SkyMap): boolean =>
    Math.abs(a!.level - b!.level) > noise;
  // Banding alternates one way only.
  return (
    (differ(topLeft, topRight) || differ(bottomLeft, bottomRight)) &&
    (differ(topLeft, bottomLeft) || differ(topRight, bottomRight))
  );
};

const withMosaicWarning = async (
  plan: LightsPlan,
  job: Job,
): Promise<LightsPlan> => {
  if (await hidesMosaic(plan.reference, job))
    plan.warnings.push({ key: 'stacking.unstatedMosaic' });
  return plan;
};

/** The plan that a stack follows for one group of lights. */
export const planStackOn: typeof planLightsOn = async (
  light,
  masters,
  job,
  all,
) => withMosaicWarning(await planLightsOn(light, masters, job, all), job);

/** The same plan from files, which a project shows before Start. */
export const planStack: typeof planLights = async (file, masters, job, all) =>
  withMosaicWarning(await planLights(file, masters, job, all), job);
