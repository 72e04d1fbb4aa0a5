import { Fault } from '@/fits/fault';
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
import { findMasterFault, inspectMasters } from '@/imaging/calibration/masters';
import { inspectLight } from '@/imaging/calibration/pedestal';
import type { LightsPlan } from '@/imaging/calibration/plan-lights';
import { finishPlan } from '@/imaging/calibration/plan-lights';
import { measureFrame } from '@/imaging/calibration/units';
import type { CombineMethod } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';
import { partOfJob, reportFrames } from '@/imaging/job';
import { combineLights } from '@/imaging/lights/combine-lights';
import { warnOfMixedLights } from '@/imaging/matching/mixed-lights';
import { measureEach, measureLight } from '@/imaging/stars/measure-light';
import type { PackedStars } from '@/imaging/stars/packed-stars';

import type { AlignedLight } from './align';
import { alignLights } from './align';
import type { Alignment } from './alignment';
import type { SkippedLight } from './choose-lights';
import { conformLight } from './conform';
import { findMisfits } from './misfit';
import { planStack } from './plan-stack';
import { NEEDED_KEYS, stackCards, totalExposure } from './stack-header';

interface ChosenLight {
  /** With the Bayer pattern that `withMosaics` gives it. */
  file: FrameFile;
  /** As `measureLight` gave them. A light without them is searched, if it is to be aligned. */
  stars?: PackedStars;
}

export interface StackRequest<Light = ChosenLight> {
  lights: Light[];
  masters: MasterFiles;
  alignment: Alignment;
  method: CombineMethod;
  kappa: number;
}

/** `index` is a light's place in the request. */
export interface StackResult {
  /** The reference comes first. */
  frames: (Placement & { index: number })[];
  skipped: SkippedLight[];
  /** The total; null unless every light states its own. */
  exposureSec: number | null;
  /** What was done to a master to make it fit. */
  notes: Phrase[];
  warnings: Phrase[];
}

/** Of a stack's time, what a search of every light for stars takes. */
export const MEASURING_SHARE = 0.15;
const SHARES = { read: 0.02, align: 0.02, fit: 0.03 };
const NO_STARS: PackedStars = new Float32Array();

const inspectLights = async (
  { lights, masters }: StackRequest,
  job: Job,
): Promise<Frame[]> => {
  const frames: Frame[] = [];
  for (const { file } of lights) {
    await job.checkpoint();
    const frame = await inspectLight(file, masters, job);
    // A thousand headers' cards would weigh as much as the tiles.
    const cards = frame.cards.filter(({ key }) => NEEDED_KEYS.includes(key));
    frames.push({ ...frame, cards });
    reportFrames(job, 'reading', frames.length, lights.length);
  }
  // Another program may have edited a header since the lights were chosen.
  findMisfits(frames.map(({ info }) => info)).forEach((misfit, n) => {
    const fileName = frames[n]!.file.name;
    if (misfit)
      throw Object.assign(new Fault('bad-input', misfit), { fileName });
  });
  return frames;
};

/** Brings each light to the reference's units and row order, and fits the dark to it. */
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
  const { alignment, method, kappa } = request;
  const frames = await inspectLights(request, partOfJob(job, 0, SHARES.read));
  const masterFrames = await inspectMasters(request.masters);
  const masterFault = findMasterFault(frames[0]!.info, masterFrames);
  if (masterFault) throw masterFault;

  const masters = { ...request.masters };
  for (const type of MASTER_TYPES) {
    const frame = masterFrames[type];
    if (frame) masters[type] = keepOpen(frame).file;
  }
  const chosen = request.lights.map(({ stars = NO_STARS }, index) => ({
    index,
    frame: keepOpen(frames[index]!),
    stars,
  }));
  const unsearched = chosen.filter(
    ({ stars }) => stars === NO_STARS && alignment !== 'none',
  );
  const searchedAt =
    SHARES.read + (MEASURING_SHARE * unsearched.length) / chosen.length;
  await measureEach(
    unsearched,
    partOfJob(job, SHARES.read, searchedAt),
    async (light) => {
      light.stars = (await measureLight(light.frame, job)).stars;
    },
  );
  const alignedAt = searchedAt + SHARES.align;
  const fittedAt = alignedAt + SHARES.fit;
  const { aligned, skipped } = await alignLights(
    chosen,
    alignment,
    partOfJob(job, searchedAt, alignedAt),
  );

  const infos = aligned.map(({ frame }) => frame.info);
  const plan = await planStack(aligned[0]!.frame.file, masters, job, infos);
  const lights = await fitLights(
    aligned,
    plan,
    partOfJob(job, alignedAt, fittedAt),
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
    partOfJob(job, fittedAt, 1),
  );
  return {
    frames: lights.map(({ index, placement }) => ({ index, ...placement })),
    skipped,
    exposureSec,
    notes,
    warnings: [...warnings, ...warnOfMixedLights(infos)],
  };
};

/** Aligns, calibrates and combines the lights that `chooseLights` finds usable, in its order, into one float FITS file. */
export const stackLights = (
  request: StackRequest,
  sink: ByteSink,
  job: Job,
): Promise<StackResult> =>
  withOpenFiles((keepOpen) => stack(request, keepOpen, sink, job));
