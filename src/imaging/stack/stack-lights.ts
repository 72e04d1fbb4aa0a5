import { Fault } from '@/fits/fault';
import type { ByteSink, FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { combineCards } from '@/fits/output-cards';
import type { Phrase } from '@/i18n/phrase';
import { withOpenFiles } from '@/imaging/basics/open-files';
import type { Placement } from '@/imaging/basics/placement';
import type { MasterFiles } from '@/imaging/calibration/masters';
import { inspectLight } from '@/imaging/calibration/pedestal';
import type { CombineMethod } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';
import { partOfJob, reportFrames } from '@/imaging/job';
import { combineLights } from '@/imaging/lights/combine-lights';
import type { Normalisation } from '@/imaging/lights/request';
import { warnOfMixedLights } from '@/imaging/matching/mixed-lights';
import { normalisationCards } from '@/imaging/normalisation/cards';
import { measureEach, measureLight } from '@/imaging/stars/measure-light';
import type { PackedStars } from '@/imaging/stars/packed-stars';

import type { Alignment } from './alignment';
import type { MastersUsed } from './calibrate-groups';
import { openMasters } from './calibrate-groups';
import type { SkippedLight } from './choose-lights';
import { findMisfits } from './misfit';
import { prepareLights } from './prepare-lights';
import { NEEDED_KEYS, stackCards, totalExposure } from './stack-header';

interface ChosenLight {
  /** With the Bayer pattern that `withMosaics` gives it. */
  file: FrameFile;
  /** As `measureLight` gave them. A light without them is searched. */
  stars?: PackedStars;
}

/** Lights that share their masters, as those of one night and setting do. */
export interface StackGroup {
  lights: ChosenLight[];
  /** A master that serves several groups is read once, if they hold the same `FrameFile`. */
  masters: MasterFiles;
}

export interface StackRequest {
  /** The first light of the first group is the best reference. */
  groups: StackGroup[];
  alignment: Alignment;
  method: CombineMethod;
  kappa: number;
}

/** `index` is a light's place in the request, counted through the groups in order. */
export interface StackResult {
  /** The reference comes first. */
  frames: (Placement & {
    index: number;
    masters: MastersUsed;
    normalisation: Normalisation;
  })[];
  skipped: SkippedLight[];
  /** The total; null unless every light states its own. */
  exposureSec: number | null;
  /** What was done to a master to make it fit. */
  notes: Phrase[];
  warnings: Phrase[];
}

/** Of a stack's time, what a search of every light for stars takes. */
export const MEASURING_SHARE = 0.15;
const SHARES = { read: 0.02, prepare: 0.07 };
const NO_STARS: PackedStars = new Float32Array();

const inspectLights = async (
  lights: readonly { file: FrameFile; masters: MasterFiles }[],
  job: Job,
): Promise<Frame[]> => {
  const frames: Frame[] = [];
  for (const { file, masters } of lights) {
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

const stack = async (
  request: StackRequest,
  keepOpen: (frame: Frame) => Frame,
  sink: ByteSink,
  job: Job,
): Promise<StackResult> => {
  const { groups, alignment, method, kappa } = request;
  const listed = groups.flatMap(({ lights, masters }, group) =>
    lights.map((light) => ({ ...light, masters, group })),
  );
  const frames = await inspectLights(listed, partOfJob(job, 0, SHARES.read));
  const masters = await openMasters(groups, frames[0]!.info, keepOpen);
  const chosen = listed.map(({ stars = NO_STARS, group }, index) => ({
    index,
    frame: keepOpen(frames[index]!),
    stars,
    masters: masters[group]!,
  }));
  const unsearched = chosen.filter(({ stars }) => stars === NO_STARS);
  const searchedAt =
    SHARES.read + (MEASURING_SHARE * unsearched.length) / chosen.length;
  await measureEach(
    unsearched,
    partOfJob(job, SHARES.read, searchedAt),
    async (light) => {
      light.stars = (await measureLight(light.frame, job)).stars;
    },
  );
  const preparedAt = searchedAt + SHARES.prepare;
  const { lights, skyLevels, skipped, notes, warnings, ...prepared } =
    await prepareLights(
      chosen,
      alignment,
      partOfJob(job, searchedAt, preparedAt),
    );

  const exposureSec = totalExposure(lights.map(({ frame }) => frame));
  const cards = stackCards(prepared.reference, exposureSec, [
    ...combineCards(lights.length, method, kappa),
    ...prepared.cards,
    ...normalisationCards(lights),
  ]);
  await combineLights(
    { lights, skyLevels, method, kappa, cards },
    sink,
    partOfJob(job, preparedAt, 1),
  );
  return {
    frames: lights.map(({ index, placement, masters, normalisation }) => ({
      index,
      ...placement,
      masters,
      normalisation,
    })),
    skipped,
    exposureSec,
    notes,
    warnings: [
      ...warnings,
      ...warnOfMixedLights(lights.map(({ frame }) => frame.info)),
    ],
  };
};

/** Aligns, calibrates and combines the lights that `chooseLights` finds usable, in its order, into one float FITS file. */
export const stackLights = (
  request: StackRequest,
  sink: ByteSink,
  job: Job,
): Promise<StackResult> =>
  // Until `combineLights`, which reads ahead by itself, the files are only sampled.
  withOpenFiles((keepOpen) => stack(request, keepOpen, sink, job), {
    readAhead: false,
  });
