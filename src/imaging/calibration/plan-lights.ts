import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';

import type { Calibration } from './calibration';
import { isScaled } from './calibration';
import { isBiasLeft, measureCornerError, warnOfCorners } from './corners';
import { listPixelsToCorrect } from './cosmetic';
import type { MeasuredFit } from './dark-fit';
import { fitDark, splitDark } from './dark-fit';
import { describeFormula, usesBias } from './formula';
import type { MasterFiles, MasterFrames } from './masters';
import { inspectMasters } from './masters';
import { inspectLight } from './pedestal';
import type { CalibrationPlan } from './plan';
import { planCalibration } from './plan';
import { noteOnFits, warnOfStrength } from './remarks';

export interface LightsPlan extends CalibrationPlan {
  /** The light that was planned on, as it is to be read. */
  reference: Frame;
  referenceFit: MeasuredFit;
  masters: MasterFrames;
}

/** What the user is told. */
export interface CalibrationSummary {
  /** What will be computed, in one line. */
  formula: Phrase;
  /** The masters that take part; a chosen bias may not. */
  used: MasterType[];
  /** What was done to a master to make it fit. */
  notes: Phrase[];
  warnings: Phrase[];
}

export interface FinishedPlan extends CalibrationSummary {
  calibration: Calibration;
  masters: MasterFrames;
  /** One for each light. */
  fits: readonly MeasuredFit[];
}

/** Plans for `reference`, and so for all of `lights`. */
export const planLightsOn = async (
  reference: Frame,
  masters: MasterFrames,
  job: Job,
  lights?: readonly FrameInfo[],
): Promise<LightsPlan> => {
  const plan = await planCalibration(reference, masters, job, lights);
  const referenceFit = await fitDark(plan, reference, job);
  const error = await measureCornerError(plan, reference, referenceFit, job);
  const { dark } = masters;
  if (error && dark && !dark.info.biasRemoved && isBiasLeft(plan, error)) {
    const biasFree = { ...dark, info: { ...dark.info, biasRemoved: true } };
    return planLightsOn(reference, { ...masters, dark: biasFree }, job, lights);
  }
  // A flat with nothing subtracted has its own warning.
  if (error && (plan.subtracted.length > 0 || reference.info.biasRemoved))
    plan.warnings.unshift(warnOfCorners(plan, referenceFit, error));
  return { ...plan, reference, referenceFit, masters };
};

/** Inspects a light and its masters, and plans for it and so for all of `lights`. */
export const planLights = async (
  file: FrameFile,
  masters: MasterFiles,
  job: Job,
  lights?: readonly FrameInfo[],
): Promise<LightsPlan> =>
  planLightsOn(
    await inspectLight(file, masters, job),
    await inspectMasters(masters),
    job,
    lights,
  );

/** `fits` has one for each light. */
export const summarisePlan = (
  plan: LightsPlan,
  fits: readonly MeasuredFit[],
): CalibrationSummary => ({
  formula: describeFormula(plan, fits),
  used: MASTER_TYPES.filter((type) =>
    type === 'bias' ? usesBias(plan, fits) : plan.masters[type],
  ),
  notes: [...plan.notes, ...noteOnFits(fits)],
  warnings: [...plan.warnings, ...warnOfStrength(fits)],
});

/** Adds what the lights' fits need. Cosmetic correction takes a pass over the dark. */
export const finishPlan = async (
  plan: LightsPlan,
  fits: readonly MeasuredFit[],
  job: Job,
): Promise<FinishedPlan> => {
  const { masters, darkPlan } = plan;
  const calibration = {
    ...plan.calibration,
    ...(darkPlan && (await splitDark(darkPlan, fits, job))),
  };
  const strengths = fits.filter(isScaled).map(({ misfit }) => misfit!);
  if (strengths.length > 0)
    calibration.hotPixels = await listPixelsToCorrect(
      darkPlan!,
      strengths,
      job,
    );
  return { ...summarisePlan(plan, fits), calibration, masters, fits };
};
