import { router } from 'expo-router';

import { frameFileOf } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { writeOutput } from '@/actions/files/outputs';
import { isFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import type { MeasuredFit } from '@/imaging/calibration/dark-fit';
import { fitDark } from '@/imaging/calibration/dark-fit';
import type {
  CalibrationSummary,
  LightsPlan,
} from '@/imaging/calibration/plan-lights';
import { summarisePlan } from '@/imaging/calibration/plan-lights';
import type { Job } from '@/imaging/job';
import { calibrateLight } from '@/imaging/lights/calibrate-light';
import { measureSkyFlatness } from '@/imaging/measure/flatness';
import type { BadPixels } from '@/imaging/measure/hot-pixels';
import { countBadPixels } from '@/imaging/measure/hot-pixels';
import { conformLight } from '@/imaging/stack/conform';
import { planStack } from '@/imaging/stack/plan-stack';
import type { FileRecord } from '@/stores/files.store';
import type { ListedMaster } from '@/stores/masters.store';
import { masterRecords } from '@/stores/masters.store';

import { masterFilesOf } from './setup';

export interface CalibrationInput {
  light: FileRecord;
  /** All that are to be stacked, of which `light` is the first. */
  lights: FrameInfo[];
  masters: ListedMaster[];
  fitDark: boolean;
}

/** A plan, and the dark's fit to each light that has been measured under it, by `fitKeyOf`. */
export interface ProjectPlan {
  plan: LightsPlan;
  fits: Map<string, MeasuredFit>;
}

interface PreviewFigures extends BadPixels {
  flatness: number | null;
}

/** In pairs: raw, then calibrated. */
export interface CalibrationPreview {
  plan: CalibrationSummary;
  files: [FrameFile, FrameFile];
  figures: [PreviewFigures, PreviewFigures];
}

export const showCalibrationPreview = (projectId: string): void =>
  router.navigate(`/calibration/${projectId}`);

const fitKeyOf = ({ id, fingerprint }: FileRecord): string =>
  `${id} ${fingerprint}`;

export const planFor = async (
  input: CalibrationInput,
  job: Job,
): Promise<ProjectPlan> => {
  const { light, lights, masters } = input;
  const plan = await planStack(
    frameFileOf(light),
    masterFilesOf(input),
    job,
    lights,
  );
  // Only a bias can show that a dark is bias-subtracted, so store that in case the bias goes missing.
  const dark = masters.find(({ type }) => type === 'dark');
  const foundBiasFree = plan.subtracted.length > 1;
  if (dark && plan.bias && dark.foundBiasFree !== foundBiasFree)
    masterRecords.patch(dark.id, { foundBiasFree });
  return { plan, fits: new Map([[fitKeyOf(light), plan.referenceFit]]) };
};

/** Measures the dark's strength in the lights that the plan has no fit for. */
export const fitLights = async (
  { plan, fits }: ProjectPlan,
  lights: FileRecord[],
  job: Job,
): Promise<void> => {
  if (!plan.darkPlan) return;
  for (const light of lights.filter((light) => !fits.has(fitKeyOf(light)))) {
    try {
      const frame = await inspectFrame(frameFileOf(light));
      const conformed = await conformLight(frame, plan.darkPlan.reference, job);
      fits.set(fitKeyOf(light), await fitDark(plan, conformed, job));
    } catch (error) {
      // A light that cannot be read says so in its row, or when it is stacked.
      if (isFault(error, 'cancelled')) throw error;
    }
  }
};

/** Covers only those of `lights` that have been measured. */
export const summariseFor = (
  { plan, fits }: ProjectPlan,
  lights: FileRecord[],
): CalibrationSummary =>
  summarisePlan(
    plan,
    lights.flatMap((light) => fits.get(fitKeyOf(light)) ?? []),
  );

const measure = async (file: FrameFile, job: Job): Promise<PreviewFigures> => {
  const frame = await inspectFrame(file);
  return {
    ...(await countBadPixels(frame, job)),
    flatness: await measureSkyFlatness(frame, job),
  };
};

const WRITTEN_AT = 0.6;

/** The calibrated light is a temporary file, which lasts until `signal` aborts. */
export const previewCalibration = async (
  input: CalibrationInput,
  job: Job,
  signal: AbortSignal,
): Promise<CalibrationPreview> => {
  const { light } = input;
  const raw = frameFileOf(light);
  const { record, result } = await writeOutput(
    light.displayName,
    'temporary',
    job,
    (sink) =>
      calibrateLight(raw, masterFilesOf(input), sink, {
        ...job,
        report: ({ fraction }) =>
          job.report({
            stage: 'calibrating',
            done: 0,
            total: 1,
            fraction: WRITTEN_AT * fraction,
          }),
      }),
  );
  const remove = (): void => void forgetFiles([record.id]);
  if (signal.aborted) remove();
  else signal.addEventListener('abort', remove);

  const calibrated = frameFileOf(record);
  job.report({ stage: 'measuring', done: 0, total: 2, fraction: WRITTEN_AT });
  const before = await measure(raw, job);
  job.report({
    stage: 'measuring',
    done: 1,
    total: 2,
    fraction: (1 + WRITTEN_AT) / 2,
  });
  return {
    plan: result,
    files: [raw, calibrated],
    figures: [before, await measure(calibrated, job)],
  };
};
