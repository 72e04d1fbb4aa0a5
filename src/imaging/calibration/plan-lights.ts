import type { HeaderCard } from '@/fits/cards';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';

import { calibrationCards } from './cards';
import type { MasterFiles } from './masters';
import { inspectMasters } from './masters';
import { inspectLight } from './pedestal';
import type { CalibrationPlan } from './plan';
import { planCalibration } from './plan';

export interface LightsPlan extends CalibrationPlan {
  /** The light that was planned on, as it is to be read. */
  reference: Frame;
  /** What the output's header says of the calibration. */
  cards: HeaderCard[];
}

/** Inspects a light and its masters, and plans for it and so for all of `lights`. */
export const planLights = async (
  file: FrameFile,
  masterFiles: MasterFiles,
  job: Job,
  lights?: readonly FrameInfo[],
): Promise<LightsPlan> => {
  const reference = await inspectLight(file, masterFiles, job);
  const masters = await inspectMasters(masterFiles);
  const plan = await planCalibration(reference, masters, job, lights);
  return {
    ...plan,
    reference,
    cards: calibrationCards(reference, masters, plan.used),
  };
};
