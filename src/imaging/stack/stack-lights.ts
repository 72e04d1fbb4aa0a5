import { Fault } from '@/fits/fault';
import type { ByteSink, FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import {
  combineCards,
  inheritCards,
  withoutBayerCards,
} from '@/fits/output-cards';
import type { Phrase } from '@/i18n/phrase';
import { UNMOVED } from '@/imaging/basics/placement';
import type { MasterFiles } from '@/imaging/calibration/masters';
import { inspectMasters } from '@/imaging/calibration/masters';
import { inspectLight } from '@/imaging/calibration/pedestal';
import { finishPlan } from '@/imaging/calibration/plan-lights';
import type { CombineMethod } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { combineLights } from '@/imaging/lights/combine-lights';
import { warnOfMixedLights } from '@/imaging/matching/mixed-lights';
import type { Offset } from '@/imaging/stars/match-stars';

import type { Alignment } from './alignment';
import { checkStack, FEWEST_LIGHTS, findCountFault } from './check';
import { placeLights, reportFrames } from './place-lights';
import { planStack } from './plan-stack';

interface StackRequest {
  /** The included lights, in the project's order. */
  lights: FrameFile[];
  masters: MasterFiles;
  alignment: Alignment;
  method: CombineMethod;
  kappa: number;
}

/** `file` is a light's name and `index` its place in the request. */
interface StackResult {
  /** The reference comes first. */
  frames: (Offset & { file: string; index: number })[];
  skipped: { file: string; index: number; reason: Phrase }[];
  /** What was done to a master to make it fit. */
  notes: Phrase[];
  warnings: Phrase[];
}

// Shares of the whole job's time.
const READ_UNTIL = 0.02;
const PLANNED_UNTIL = 0.1;
const PLACED_UNTIL = 0.3;

const inspectLights = async (
  files: FrameFile[],
  masters: MasterFiles,
  job: Job,
): Promise<Frame[]> => {
  const frames: Frame[] = [];
  for (const file of files) {
    await job.checkpoint();
    // A thousand headers' cards would weigh as much as the strips.
    frames.push({ ...(await inspectLight(file, masters, job)), cards: [] });
    reportFrames(job, 'reading', frames.length, files.length);
  }
  return frames;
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
  const frames = await inspectLights(
    files,
    request.masters,
    partOfJob(job, 0, READ_UNTIL),
  );
  const masters = await inspectMasters(request.masters);
  const check = checkStack(
    frames.map(({ info, file }) => ({
      info,
      patternByHand: file.patternByHand,
    })),
    masters,
  );
  if (check.blocker) throw check.blocker;

  const lights = check.usable.map((index) => ({
    index,
    frame: frames[index]!,
  }));
  const planning = partOfJob(job, READ_UNTIL, PLANNED_UNTIL);
  const reportPlanning = (done: number): void => {
    if (Object.keys(masters).length > 0)
      reportFrames(planning, 'calibrating', done, lights.length);
  };
  reportPlanning(0);
  const plan = await planStack(
    files[check.reference]!,
    request.masters,
    job,
    lights.map(({ frame }) => frame.info),
  );
  reportPlanning(lights.length);
  const { reference } = plan;
  const { placed, skipped } = await placeLights(
    lights,
    plan,
    alignment,
    partOfJob(job, PLANNED_UNTIL, PLACED_UNTIL),
  );
  if (placed.length < FEWEST_LIGHTS) {
    const { index, reason } = skipped[0]!;
    throw new Fault('too-few-frames', {
      key: alignment === 'none' ? 'stacking.oneLeft' : 'stacking.noneAligned',
      values: {
        reference: reference.file.name,
        name: files[index]!.name,
        reason,
      },
    });
  }

  const finished = await finishPlan(
    plan,
    placed.map(({ darkFit }) => darkFit),
    job,
  );
  const { notes, warnings } = finished;
  const cards = inheritCards(withoutBayerCards(reference.cards), [
    ...combineCards(placed.length, method, kappa),
    ...finished.cards,
  ]);
  await combineLights(
    {
      lights: placed.map(({ frame, dx, dy, darkFit }) => ({
        frame,
        placement: { ...UNMOVED, dx, dy },
        darkFit,
      })),
      calibration: finished.calibration,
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
    warnings: [
      ...warnings,
      ...warnOfMixedLights(placed.map(({ frame }) => frame.info)),
    ],
  };
};
