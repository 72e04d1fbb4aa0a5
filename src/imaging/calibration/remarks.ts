import type { Frame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { storedOppositeWays } from '@/imaging/basics/row-order';
import { masterName } from '@/imaging/basics/wording';
import { warnOfDifferences } from '@/imaging/matching/match';

import type { BiasOrDark } from './bias-and-dark';
import { isAbove, levelOf, looksBiasFree } from './bias-and-dark';
import { isScaled } from './calibration';
import { wasApplied } from './cards';
import type { MeasuredFit } from './dark-fit';
import { rangeText } from './dark-fit';
import { DARK_FIT } from './limits';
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

/** A dark that is nearly right is fitted without a word, other than the formula's. */
const isWorthTelling = (fit: MeasuredFit): boolean =>
  fit.misfit !== null &&
  (!isScaled(fit) || Math.abs(fit.scale - 1) > DARK_FIT.warnedOf);

/** One warning for all the lights that the dark does not fit. */
export const warnOfStrength = (fits: readonly MeasuredFit[]): Phrase[] => {
  const percents = fits
    .filter(isWorthTelling)
    .map(({ misfit }) => 100 * misfit!.strength);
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
export const noteOnFits = (fits: readonly MeasuredFit[]): Phrase[] =>
  fits.filter(isWorthTelling).some(isScaled)
    ? [{ key: 'calibration.darkScaled' }]
    : [];
