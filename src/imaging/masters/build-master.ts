import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import { combineFrames } from '@/imaging/combine/combine-frames';
import { meanOfCells, sumCells } from '@/imaging/combine/frame-sums';
import type { Background } from '@/imaging/combine/request';
import type { CombineMethod } from '@/imaging/combine-method';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { median } from '@/imaging/statistics';

import { masterCards } from './master-header';
import type { Profile } from './profile';
import type { Subtraction } from './subtraction';
import { FEWEST_FRAMES } from './verdict';

export interface MasterRecipe {
  type: MasterType;
  frames: Profile[];
  method: CombineMethod;
  kappa: number;
  /** Flats only. */
  subtraction: Subtraction | null;
}

interface BuiltMaster {
  /** One frame's noise, in the master's units. */
  frameNoise: number;
}

export const MASTER_METHOD: CombineMethod = 'median';

const MEANS_SHARE_OF_TIME = 0.2;

const frameMean = async (frame: Frame, job: Job): Promise<number> =>
  meanOfCells(await sumCells(frame, job));

/** One over each flat's own mean, so that fading flats can outvote a star. */
const levellingScales = async (
  { frames, subtraction }: MasterRecipe,
  job: Job,
): Promise<number[]> => {
  const bias = subtraction?.calibration.subtract[0];
  const pedestal = bias ? bias.scale * (await frameMean(bias.frame, job)) : 0;
  const total = frames.length;
  const scales: number[] = [];
  for (const { frame } of frames) {
    const level = (await frameMean(frame, job)) - pedestal;
    if (!(level > 0)) {
      const fault = new Fault('bad-input', { key: 'checks.noLight' });
      fault.fileName = frame.file.name;
      throw fault;
    }
    const done = scales.push(1 / level);
    job.report({ stage: 'reading', done, total, fraction: done / total });
  }
  return scales;
};

const backgroundOf = (
  { frames, subtraction }: MasterRecipe,
  scales: number[] | null,
): Background => {
  const perPlane = (
    read: (plane: Profile['planes'][number], index: number) => number,
  ): number[] =>
    frames[0]!.planes.map((_, index) =>
      median(
        frames.map(
          ({ planes }, n) => read(planes[index]!, index) * (scales?.[n] ?? 1),
        ),
      ),
    );
  return {
    levels: perPlane(
      ({ level }, index) => level - (subtraction?.planeLevels[index] ?? 0),
    ),
    noise: perPlane(({ noise }) => noise),
  };
};

/** Writes a float master: bias and darks in the frames' own counts, flats with a mean of 1. */
export const buildMaster = async (
  recipe: MasterRecipe,
  sink: ByteSink,
  job: Job,
): Promise<BuiltMaster> => {
  const { type, frames, method, kappa, subtraction } = recipe;
  if (frames.length < FEWEST_FRAMES) {
    throw new Fault('too-few-frames', {
      key: 'checks.tooFew',
      values: { usable: frames.length, fewest: FEWEST_FRAMES },
    });
  }
  const isFlat = type === 'flat';
  const head = isFlat ? MEANS_SHARE_OF_TIME : 0;
  const scales = isFlat
    ? await levellingScales(recipe, partOfJob(job, 0, head))
    : null;
  const background = backgroundOf(recipe, scales);

  await combineFrames(
    {
      inputs: frames.map(({ frame }, n) => ({ frame, scale: scales?.[n] })),
      calibration: subtraction?.calibration,
      method,
      kappa,
      background,
      normalise: isFlat,
      cards: masterCards({
        type,
        frames,
        method,
        kappa,
        subtracted: subtraction?.calibration.subtract[0]?.frame ?? null,
      }),
    },
    sink,
    partOfJob(job, head, 1),
  );
  return { frameNoise: median(background.noise) };
};
