import { router } from 'expo-router';

import type { FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import type { CalibrationSummary } from '@/imaging/calibration/plan-lights';
import { summarisePlan } from '@/imaging/calibration/plan-lights';
import type { Job } from '@/imaging/job';
import { calibrateLight } from '@/imaging/lights/calibrate-light';
import { measureSkyFlatness } from '@/imaging/measure/flatness';
import { countHotPixels } from '@/imaging/measure/hot-pixels';
import { planStack } from '@/imaging/stack/plan-stack';
import type { FileRecord } from '@/stores/files.store';

import { frameFileOf } from './files';
import { forgetFiles } from './housekeeping';
import { writeOutput } from './outputs';
import type { ListedMaster } from './project-setup';
import { masterFilesOf } from './project-setup';

export interface CalibrationInput {
  light: FileRecord;
  /** All that are to be stacked, of which `light` is the first. */
  lights: FrameInfo[];
  masters: ListedMaster[];
}

interface LightFigures {
  hotPixels: number;
  flatness: number | null;
}

/** In pairs: raw, then calibrated. */
export interface CalibrationPreview {
  plan: CalibrationSummary;
  files: [FrameFile, FrameFile];
  figures: [LightFigures, LightFigures];
}

export const showCalibrationPreview = (projectId: string): void =>
  router.navigate(`/calibration/${projectId}`);

export const planFor = async (
  { light, lights, masters }: CalibrationInput,
  job: Job,
): Promise<CalibrationSummary> => {
  const plan = await planStack(
    frameFileOf(light),
    masterFilesOf(masters),
    job,
    lights,
  );
  return summarisePlan(plan, [plan.referenceFit]);
};

const measure = async (file: FrameFile, job: Job): Promise<LightFigures> => {
  const frame = await inspectFrame(file);
  return {
    hotPixels: await countHotPixels(frame, job),
    flatness: await measureSkyFlatness(frame, job),
  };
};

const WRITTEN_AT = 0.6;

/** The calibrated light is a temporary file, which lasts until `signal` aborts. */
export const previewCalibration = async (
  { light, masters }: CalibrationInput,
  job: Job,
  signal: AbortSignal,
): Promise<CalibrationPreview> => {
  const raw = frameFileOf(light);
  const { record, result } = await writeOutput(
    light.displayName,
    'temporary',
    job,
    (sink) =>
      calibrateLight(raw, masterFilesOf(masters), sink, {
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
