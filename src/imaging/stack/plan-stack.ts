import type { BayerPattern } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { NO_CALIBRATION } from '@/imaging/calibration/calibration';
import type { LightsPlan } from '@/imaging/calibration/plan-lights';
import { planLights, planLightsOn } from '@/imaging/calibration/plan-lights';
import type { Job } from '@/imaging/job';
import type { SkyLevels } from '@/imaging/lights/sky-levels';
import { createSkyMeter } from '@/imaging/lights/sky-levels';

import { LEAST_MOSAIC_SIDE } from './limits';

/** Whether a light taken for mono has the chequered sky of a colour camera. */
const hidesMosaic = async (frame: Frame, job: Job): Promise<boolean> => {
  const { info, file } = frame;
  if (info.colourFormat !== 'mono' || file.patternByHand) return false;
  if (Math.min(info.width, info.height) < LEAST_MOSAIC_SIDE) return false;
  const measure = await createSkyMeter(info, NO_CALIBRATION, job);
  const measureAs = (bayerPattern: BayerPattern): Promise<SkyLevels> =>
    measure({ ...frame, info: { ...info, bayerPattern } });
  // Between them, the red and blue of these two patterns cover all four cells.
  const {
    levels: [topLeft, , bottomRight],
    noise,
  } = await measureAs('RGGB');
  const {
    levels: [topRight, , bottomLeft],
  } = await measureAs('GRBG');
  const differ = (a = NaN, b = NaN): boolean =>
    Math.abs(a - b) > Math.max(...noise);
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
