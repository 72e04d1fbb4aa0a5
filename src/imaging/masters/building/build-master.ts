import type { HeaderCard } from '@/fits/cards';
import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import type { MasterType } from '@/fits/frame-info';
import { meanOf, median } from '@/imaging/basics/statistics';
import { combineFrames } from '@/imaging/combine/combine-frames';
import type { CombineMethod } from '@/imaging/combine/method';
import type { Background, CombineInput } from '@/imaging/combine/request';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { estimatePedestal } from '@/imaging/masters/checking/flat-light';
import type { Profile } from '@/imaging/masters/checking/profile';
import type { Subtraction } from '@/imaging/masters/checking/subtraction';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';

import { fillFlatStars, twilightOf } from './flat-stars';
import { masterCards } from './master-header';
import { normaliseFlats } from './normalise-flats';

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
  filledStars: number;
}

export const MASTER_METHOD: CombineMethod = 'median';

const MEANS_SHARE_OF_TIME = 0.2;

const backgroundOf = (
  { frames, subtraction }: MasterRecipe,
  inputs: CombineInput[],
): Background => {
  const perPlane = (
    read: (plane: Profile['planes'][number], index: number) => number,
  ): number[] =>
    frames[0]!.planes.map((_, index) =>
      median(
        frames.map(
          ({ planes }, n) =>
            read(planes[index]!, index) * (inputs[n]!.scale ?? 1),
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
  const [bias] = subtraction?.calibration.subtract ?? [];
  const normalisation = isFlat
    ? await normaliseFlats(frames, bias, partOfJob(job, 0, head))
    : [];
  const inputs = frames.map(({ frame }, n) => ({ frame, ...normalisation[n] }));
  const background = backgroundOf(recipe, inputs);
  const twilight = isFlat
    ? twilightOf(
        frames,
        subtraction ? meanOf(subtraction.tiles) : estimatePedestal(frames),
      )
    : null;
  let filledStars = 0;
  const cards = (): HeaderCard[] =>
    masterCards({
      type,
      frames,
      method,
      kappa,
      subtracted: bias?.frame ?? null,
      scales: normalisation.map(({ scale = 1 }) => scale),
      filledStars: twilight && filledStars,
    });

  await combineFrames(
    {
      inputs,
      calibration: subtraction?.calibration,
      method,
      kappa,
      background,
      normalise: isFlat,
      cards: cards(),
      ...(twilight && {
        async retouch(master) {
          const { stars, meanChange } = await fillFlatStars(
            master,
            twilight,
            sink,
            job,
          );
          filledStars = stars;
          return { meanChange, cards: cards() };
        },
      }),
    },
    sink,
    partOfJob(job, head, 1),
  );
  return { frameNoise: median(background.noise), filledStars };
};
