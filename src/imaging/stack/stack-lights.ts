import { makeCard } from '@/fits/cards';
import { Fault } from '@/fits/fault';
import type { ByteSink, FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import { inheritCards, withoutBayerCards } from '@/fits/output-cards';
import type { Phrase } from '@/i18n/phrase';
import type { Calibration } from '@/imaging/calibration/calibration';
import { calibrationCards } from '@/imaging/calibration/cards';
import type { MasterFiles } from '@/imaging/calibration/masters';
import { inspectMasters } from '@/imaging/calibration/masters';
import { planCalibration } from '@/imaging/calibration/plan';
import { surveyLight } from '@/imaging/calibration/units';
import { combineFrames } from '@/imaging/combine/combine-frames';
import type { Background, CombineRequest } from '@/imaging/combine/request';
import type { CombineMethod } from '@/imaging/combine-method';
import type { Job, Stage } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { median } from '@/imaging/statistics';

import { createAligner } from './align';
import type { Alignment } from './alignment';
import { createBackgroundMeter } from './background';
import { checkStack, FEWEST_LIGHTS, findCountFault } from './check';
import { conformLight } from './conform';
import type { Offset } from './stars/match-stars';

export interface StackRequest {
  /** The included lights, in the project's order. */
  lights: FrameFile[];
  masters: MasterFiles;
  alignment: Alignment;
  method: CombineMethod;
  kappa: number;
}

/** `file` is a light's name and `index` its place in the request. */
export interface StackResult {
  /** The reference comes first. */
  frames: (Offset & { file: string; index: number })[];
  skipped: { file: string; index: number; reason: Phrase }[];
  /** What was done to a master to make it fit. */
  notes: Phrase[];
  warnings: Phrase[];
}

interface PlacedLight extends Offset {
  index: number;
  frame: Frame;
  background: Background;
}

type Skipped = { index: number; reason: Phrase }[];

// Shares of the whole job's time.
const READ_UNTIL = 0.02;
const PLANNED_UNTIL = 0.1;
const PLACED_UNTIL = 0.3;

const reportFrames = (
  job: Job,
  stage: Stage,
  done: number,
  total: number,
): void => job.report({ stage, done, total, fraction: done / total });

const inspectLights = async (
  files: FrameFile[],
  job: Job,
): Promise<Frame[]> => {
  const frames: Frame[] = [];
  for (const file of files) {
    await job.checkpoint();
    const frame = await inspectFrame(file);
    frames.push(frame);
    reportFrames(job, 'reading', frames.length, files.length);
  }
  return frames;
};

const placeLights = async (
  lights: { index: number; frame: Frame }[],
  calibration: Calibration,
  alignment: Alignment,
  job: Job,
): Promise<{ placed: PlacedLight[]; skipped: Skipped }> => {
  const stage = alignment === 'none' ? 'measuring' : 'aligning';
  reportFrames(job, stage, 0, lights.length);
  const reference = await surveyLight(lights[0]!.frame, job);
  const align =
    alignment === 'none' ? null : await createAligner(reference.frame, job);
  const measure = await createBackgroundMeter(
    reference.frame.info,
    calibration,
    job,
  );
  const placed: PlacedLight[] = [];
  const skipped: Skipped = [];
  for (const [n, { index, frame: stored }] of lights.entries()) {
    const frame =
      n === 0
        ? stored
        : conformLight(await surveyLight(stored, job), reference);
    const place = n > 0 && align ? await align(frame) : { dx: 0, dy: 0 };
    if ('reason' in place) skipped.push({ index, ...place });
    else
      placed.push({ index, frame, ...place, background: await measure(frame) });
    reportFrames(job, stage, n + 1, lights.length);
  }
  return { placed, skipped };
};

/** A sky that brightens or fades would swamp a median's ranks and a clip's σ. */
const levelSkies = (
  placed: PlacedLight[],
): Pick<CombineRequest, 'inputs' | 'background'> => {
  const { levels } = placed[0]!.background;
  return {
    inputs: placed.map(({ frame, dx, dy, background }) => ({
      frame,
      dx,
      dy,
      levelOffsets: levels.map(
        (level, channel) => level - background.levels[channel]! || 0,
      ),
    })),
    background: {
      levels,
      noise: levels.map(
        (_, channel) =>
          median(placed.map(({ background }) => background.noise[channel]!)) ||
          0,
      ),
    },
  };
};

/** Calibrates, debayers, aligns and combines lights into one float FITS file. */
export const stackLights = async (
  request: StackRequest,
  sink: ByteSink,
  job: Job,
): Promise<StackResult> => {
  const { lights: files, alignment, method, kappa } = request;
  const countFault = findCountFault(files.length);
  if (countFault) throw countFault;
  const frames = await inspectLights(files, partOfJob(job, 0, READ_UNTIL));
  const masters = await inspectMasters(request.masters);
  const check = checkStack(
    frames.map(({ info, file }) => ({
      info,
      patternByHand: file.patternByHand,
    })),
    masters,
  );
  if (check.blocker) throw check.blocker;
  const reference = frames[check.reference]!;

  reportFrames(
    partOfJob(job, READ_UNTIL, PLANNED_UNTIL),
    'calibrating',
    0,
    check.usable.length,
  );
  const { calibration, used, notes, warnings } = await planCalibration(
    reference,
    masters,
    job,
  );
  const { placed, skipped } = await placeLights(
    check.usable.map((index) => ({ index, frame: frames[index]! })),
    calibration,
    alignment,
    partOfJob(job, PLANNED_UNTIL, PLACED_UNTIL),
  );
  if (placed.length < FEWEST_LIGHTS) {
    const { index, reason } = skipped[0]!;
    throw new Fault('too-few-frames', {
      key: 'stacking.noneAligned',
      values: {
        reference: reference.file.name,
        name: files[index]!.name,
        reason,
      },
    });
  }

  const cards = inheritCards(withoutBayerCards(reference.cards), [
    makeCard('NCOMBINE', placed.length, 'frames combined'),
    makeCard('STACKMTH', method, method === 'sigma' ? `kappa ${kappa}` : ''),
    ...calibrationCards(reference, masters, used),
  ]);
  await combineFrames(
    {
      ...(method === 'mean' ? { inputs: placed } : levelSkies(placed)),
      calibration,
      debayer: reference.info.bayerPattern,
      method,
      kappa,
      cards,
    },
    sink,
    partOfJob(job, PLACED_UNTIL, 1),
  );
  return {
    frames: placed.map(({ index, dx, dy }) => ({
      file: files[index]!.name,
      index,
      dx,
      dy,
    })),
    skipped: [...check.skipped, ...skipped]
      .sort((a, b) => a.index - b.index)
      .map((light) => ({ file: files[light.index]!.name, ...light })),
    notes,
    warnings,
  };
};
