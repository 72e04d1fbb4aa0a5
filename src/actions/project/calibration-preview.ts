import { router } from 'expo-router';

import { frameFileOf } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { writeOutput } from '@/actions/files/outputs';
import type { FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { CalibrationSummary } from '@/imaging/calibration/plan-lights';
import type { Job } from '@/imaging/job';
import { calibrateLight } from '@/imaging/lights/calibrate-light';
import { measureSkyFlatness } from '@/imaging/measure/flatness';
import type { BadPixels } from '@/imaging/measure/hot-pixels';
import { countBadPixels } from '@/imaging/measure/hot-pixels';

import type { ProjectGroup } from './choice';
import type { ProjectSetup } from './setup';
import { masterFilesIn } from './setup';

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

const measure = async (file: FrameFile, job: Job): Promise<PreviewFigures> => {
  const frame = await inspectFrame(file);
  return {
    ...(await countBadPixels(frame, job)),
    flatness: await measureSkyFlatness(frame, job),
  };
};

const WRITTEN_AT = 0.6;

/** Calibrates a group's first light with that group's masters. The result is a temporary file, which lasts until `signal` aborts. */
export const previewCalibration = async (
  setup: ProjectSetup,
  group: ProjectGroup,
  job: Job,
  signal: AbortSignal,
): Promise<CalibrationPreview> => {
  const light = group.lights[0]!.file;
  const raw = frameFileOf(light);
  const { record, result } = await writeOutput(
    light.displayName,
    'temporary',
    job,
    (sink) =>
      calibrateLight(raw, masterFilesIn(setup)(group), sink, {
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
