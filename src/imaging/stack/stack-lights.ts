import type { ByteSink, FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { MASTER_TYPES } from '@/fits/frame-info';
import { combineCards } from '@/fits/output-cards';
import type { Phrase } from '@/i18n/phrase';
import { withOpenFiles } from '@/imaging/basics/open-files';
import type { Placement } from '@/imaging/basics/placement';
import type { MeasuredFit } from '@/imaging/calibration/dark-fit';
import { fitDark } from '@/imaging/calibration/dark-fit';
import type { MasterFiles } from '@/imaging/calibration/masters';
import { inspectMasters } from '@/imaging/calibration/masters';
import { inspectLight } from '@/imaging/calibration/pedestal';
import type { LightsPlan } from '@/imaging/calibration/plan-lights';
import { finishPlan } from '@/imaging/calibration/plan-lights';
import { measureFrame } from '@/imaging/calibration/units';
import type { CombineMethod } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';
import { partOfJob, reportFrames } from '@/imaging/job';
import { combineLights } from '@/imaging/lights/combine-lights';
import { warnOfMixedLights } from '@/imaging/matching/mixed-lights';

import type { AlignedLight } from './align';
import type { Alignment } from './alignment';
import { checkStack, findCountFault } from './check';
import { chooseLights } from './choose-lights';
import { conformLight } from './conform';
import { withMosaics } from './mosaics';
import { planStack } from './plan-stack';
import { NEEDED_KEYS, stackCards, totalExposure } from './stack-header';

interface StackRequest {
  /** The included lights, in the project's order. */
  lights: FrameFile[];
  /** For each light, whether it is stacked whatever its verdict. */
  kept?: readonly boolean[];
  masters: MasterFiles;
  alignment: Alignment;
  method: CombineMethod;
  kappa: number;
}

/** `file` is a light's name and `index` its place in the request. */
interface StackResult {
  /** The reference comes first. */
  frames: (Placement & { file: string; index: number })[];
  skipped: { file: string; index: number; reason: Phrase }[];
  /** The total; null unless every light states its own. */
  exposureSec: number | null;
  /** What was done to a master to make it fit. */
  notes: Phrase[];
  warnings: Phrase[];
}

// Shares of the whole job's time.
const READ_UNTIL = 0.02;
const CHOSEN_UNTIL = 0.17;
const FITTED_UNTIL = 0.2;

const inspectLights = async (
  { lights: files, masters }: StackRequest,
  job: Job,
): Promise<Frame[]> => {
  const frames: Frame[] = [];
  for (const file of files) {
    await job.checkpoint();
    const frame = await inspectLight(file, masters, job);
    // A thousand headers' cards would weigh as much as the tiles.
    const cards = frame.cards.filter(({ key }) => NEEDED_KEYS.includes(key));
    frames.push({ ...frame, cards });
    reportFrames(job, 'reading', frames.length, files.length);
  }
  return frames;
};

/** Each light as the reference reads, with the fit of its dark. */
const fitLights = async (
  lights: AlignedLight[],
  plan: LightsPlan,
  job: Job,
): Promise<(AlignedLight & { darkFit: MeasuredFit })[]> => {
  const reference = await measureFrame(plan.reference, job);
  const fitted = [];
  for (const light of lights) {
    await job.checkpoint();
    const frame = await conformLight(light.frame, reference, job);
    fitted.push({ ...light, frame, darkFit: await fitDark(plan, frame, job) });
    if (Object.keys(plan.masters).length > 0)
      reportFrames(job, 'calibrating', fitted.length, lights.length);
  }
  return fitted;
};

const stack = async (
  request: StackRequest,
  keepOpen: (frame: Frame) => Frame,
  sink: ByteSink,
  job: Job,
): Promise<StackResult> => {
  const { lights: files, alignment, method, kappa } = request;
  const frames = await inspectLights(request, partOfJob(job, 0, READ_UNTIL));
  const masterFrames = await inspectMasters(request.masters);
  const headers = withMosaics(
    frames.map(({ info, file }) => ({
      info,
      patternByHand: file.patternByHand,
    })),
  );
  const check = checkStack(headers, masterFrames);
  if (check.blocker) throw check.blocker;

  const masters = { ...request.masters };
  for (const type of MASTER_TYPES) {
    const frame = masterFrames[type];
    if (frame) masters[type] = keepOpen(frame).file;
  }
  const fitting = [...check.usable]
    .sort((a, b) => a - b)
    .map((index) => {
      const { info, patternByHand } = headers[index]!;
      const frame = keepOpen(frames[index]!);
      return {
        index,
        frame: { ...frame, info, file: { ...frame.file, patternByHand } },
        kept: request.kept?.[index] ?? false,
      };
    });
  const { aligned, skipped } = await chooseLights(
    fitting,
    alignment,
    partOfJob(job, READ_UNTIL, CHOSEN_UNTIL),
  );

  const infos = aligned.map(({ frame }) => frame.info);
  const plan = await planStack(aligned[0]!.frame.file, masters, job, infos);
  const lights = await fitLights(
    aligned,
    plan,
    partOfJob(job, CHOSEN_UNTIL, FITTED_UNTIL),
  );
  const fits = lights.map(({ darkFit }) => darkFit);
  const { calibration, notes, warnings, ...finished } = await finishPlan(
    plan,
    fits,
    job,
  );
  const exposureSec = totalExposure(aligned.map(({ frame }) => frame));
  const cards = stackCards(plan.reference, exposureSec, [
    ...combineCards(lights.length, method, kappa),
    ...finished.cards,
  ]);
  await combineLights(
    { lights, calibration, method, kappa, cards },
    sink,
    partOfJob(job, FITTED_UNTIL, 1),
  );
  return {
    frames: lights.map(({ index, placement }) => ({
      file: files[index]!.name,
      index,
      ...placement,
    })),
    skipped: [...check.skipped, ...skipped]
      .sort((a, b) => a.index - b.index)
      .map((light) => ({ file: files[light.index]!.name, ...light })),
    exposureSec,
    notes,
    warnings: [...warnings, ...warnOfMixedLights(infos)],
  };
};

/** Judges, aligns, calibrates and combines lights into one float FITS file. */
export const stackLights = async (
  request: StackRequest,
  sink: ByteSink,
  job: Job,
): Promise<StackResult> => {
  const countFault = findCountFault(request.lights.length);
  if (countFault) throw countFault;
  return withOpenFiles((keepOpen) => stack(request, keepOpen, sink, job));
};
