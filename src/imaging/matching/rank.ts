import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { timeOf } from '@/fits/frame-info';

import { SEASON_DAYS } from './limits';
import type { Match } from './match';
import { FITS, isEligible, matchMaster } from './match';
import type { Target } from './traits';
import { DAY_MS, HARM } from './traits';

export interface MasterHeader {
  type: MasterType;
  info: FrameInfo;
}

export type Ranked<T> = Match & { master: T };

const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

/** Compared in order; lower is better. `days` lie between the master and its frames. */
const faultsOf = (ranked: Ranked<MasterHeader>, days: number): number[] => {
  const { fit, traits, master } = ranked;
  return [
    Number(fit === 'other-size'),
    Number(!isEligible(ranked)),
    Number(Boolean(master.info.builtWithoutBias)),
    FITS.indexOf(fit),
    ...(['differs', 'unknown'] as const).map((wanted) =>
      sum(
        traits.map(({ trait, state }) => (state === wanted ? HARM[trait] : 0)),
      ),
    ),
    // Of two that fit a flat, the dark-flat also takes off its hot pixels.
    Number(master.type !== 'dark'),
    Math.round(2 * sum(traits.map(({ gap }) => gap))),
    Math.floor(days / SEASON_DAYS),
    -(master.info.combinedCount ?? 0),
  ];
};

const daysApart = (master: FrameInfo, time: number | null): number =>
  Math.abs((timeOf(master) ?? NaN) - (time ?? NaN)) / DAY_MS || 0;

const rank = <T extends MasterHeader>(
  masters: T[],
  target: Target,
): Ranked<T>[] => {
  const [first] = target.frames;
  const time = first && target.kind === 'lights' ? timeOf(first) : null;
  return masters
    .map((master) => {
      const ranked = {
        master,
        ...matchMaster(master.type, master.info, target),
      };
      return { ranked, faults: faultsOf(ranked, daysApart(master.info, time)) };
    })
    .sort(
      (a, b) =>
        a.faults.map((fault, i) => fault - b.faults[i]!).find(Boolean) ?? 0,
    )
    .map(({ ranked }) => ranked);
};

/** The masters of one type, best first for these lights. Equals keep their order. */
export const rankForLights = <T extends MasterHeader>(
  type: MasterType,
  masters: readonly T[],
  lights: readonly FrameInfo[],
): Ranked<T>[] =>
  rank(
    masters.filter((master) => master.type === type),
    { kind: 'lights', frames: lights },
  );

/** The biases and darks that could come off these flats, best first. */
export const rankForFlats = <T extends MasterHeader>(
  masters: readonly T[],
  flats: readonly FrameInfo[],
): Ranked<T>[] =>
  rank(
    masters.filter(
      ({ type, info }) =>
        type === 'bias' || (type === 'dark' && !info.biasRemoved),
    ),
    { kind: 'flats', frames: flats },
  );

// A dark is a dark-flat only if both state the exposure. So short a one minds no temperature.
const suitsFlats = ({ master, fit, traits }: Ranked<MasterHeader>): boolean =>
  fit !== 'other-size' &&
  traits.every(
    ({ trait, state }) => state !== 'differs' || trait === 'temperature',
  ) &&
  (master.type === 'bias' ||
    traits.some(
      ({ trait, state }) => trait === 'exposure' && state === 'agrees',
    ));

/** The bias or dark-flat to preselect for these flats, if any is known to do no harm. */
export const bestForFlats = <T extends MasterHeader>(
  masters: readonly T[],
  flats: readonly FrameInfo[],
): T | null =>
  (flats.length > 0 && rankForFlats(masters, flats).find(suitsFlats)?.master) ||
  null;
