import { planLights } from '@/imaging/calibration/plan-lights';

import { warnOfUnstatedMosaic } from './unstated-mosaic';

/** The plan that a stack follows, and that a project shows before Start. */
export const planStack: typeof planLights = async (
  file,
  masters,
  job,
  lights,
) => {
  const plan = await planLights(file, masters, job, lights);
  plan.warnings.push(...(await warnOfUnstatedMosaic(plan.reference, job)));
  return plan;
};
