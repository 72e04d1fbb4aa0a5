import type { Frame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { storedOppositeWays } from '@/imaging/basics/row-order';
import { masterName } from '@/imaging/basics/wording';
import { warnOfDifferences } from '@/imaging/matching/match';

import type { BiasOrDark } from './bias-and-dark';
import { isAbove, levelOf, looksBiasFree } from './bias-and-dark';
import { wasApplied } from './cards';
import type { DarkPlan, MeasuredFit } from './dark-fit';
import { isCosmeticOnly, isScaled, rangeText } from './dark-fit';
import type { MeasuredFrame } from './units';

/** What is done to a master so that it lies on the frames, in their units. */
export const noteOnMaster = (
  type: MasterType,
  master: FrameInfo,
  frame: FrameInfo,
  scale: number,
): Phrase[] => {
  const values = { master: masterName(type) };
  const notes: Phrase[] = [];
  if (storedOppositeWays(master, frame))
    notes.push({ key: 'calibration.turnedOver', values });
  if (scale !== 1) {
    notes.push({
      key: scale > 1 ? 'calibration.scaledUp' : 'calibration.scaledDown',
      values: { ...values, factor: Math.round(Math.max(scale, 1 / scale)) },
    });
  }
  return notes;
};

/** What the headers say against a master. */
export const warnOfMaster = (
  type: MasterType,
  master: FrameInfo,
  reference: Frame,
  lights: readonly FrameInfo[],
): Phrase[] => {
  const values = { master: masterName(type) };
  const warnings = warnOfDifferences(type, master, lights);
  const stated = master.imageType;
  // Bias and dark stand in for each other, and "light" is often a mere default.
  if (stated && stated !== 'light' && (stated === 'flat') !== (type === 'flat'))
    warnings.push({
      key: 'calibration.otherType',
      values: { ...values, stated: masterName(stated) },
    });
  if (wasApplied(reference, type))
    warnings.push({ key: 'calibration.appliedBefore', values });
  return warnings;
};

/** What the level of a bias or dark says against it. */
export const warnOfSubtracted = (
  master: BiasOrDark,
  light: MeasuredFrame,
  alone: boolean,
): Phrase[] => {
  const { type } = master;
  const warnings: Phrase[] = [];
  if (isAbove(levelOf(master), light))
    warnings.push({
      key: 'calibration.tooBright',
      values: { master: masterName(type) },
    });
  const raw = !light.frame.info.biasRemoved;
  if (type === 'dark' && alone && raw && looksBiasFree(master))
    warnings.push({ key: 'calibration.darkLooksBiasFree' });
  return warnings;
};

/** One warning for all the lights that the dark does not fit. */
export const warnOfStrength = (fits: readonly MeasuredFit[]): Phrase[] => {
  const percents = fits.flatMap(({ misfit }) =>
    misfit === null ? [] : 100 * misfit,
  );
  if (percents.length === 0) return [];
  const percent = rangeText(percents, 0);
  return [
    percents.length === fits.length
      ? { key: 'calibration.darkStrength', values: { percent } }
      : {
          key: 'calibration.darkStrengthInSome',
          values: { percent, some: percents.length, all: fits.length },
        },
  ];
};

/** What is done about those lights. */
export const noteOnFits = (
  { bias, darkPlan }: { bias: BiasOrDark | null; darkPlan: DarkPlan | null },
  fits: readonly MeasuredFit[],
): Phrase[] => {
  const notes: Phrase[] = [];
  if (fits.some(isScaled)) notes.push({ key: 'calibration.darkScaled' });
  if (fits.some(isCosmeticOnly)) {
    const why =
      darkPlan!.current.length > 0 ? 'alien' : bias ? 'otherBias' : 'noBias';
    notes.push({ key: `calibration.darkMended.${why}` });
  }
  return notes;
};
