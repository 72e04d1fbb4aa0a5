import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { inRowOrderOf, storedOppositeWays } from '@/imaging/basics/row-order';
import { masterName } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';
import { warnOfDifferences } from '@/imaging/matching/match';

import type { Calibration } from './calibration';
import { wasApplied } from './cards';
import { measureDarkStrength } from './dark-strength';
import { prepareFlat } from './flat-means';
import type { MasterFrames } from './masters';
import { blankFault, findMasterFault } from './masters';
import { withoutPedestal } from './pedestal';
import type { MeasuredFrame } from './units';
import {
  inUnitsBeside,
  measureFrame,
  measureMasterFrame,
  scaleBetween,
} from './units';

export interface CalibrationPlan {
  calibration: Calibration;
  /** The masters that take part; a chosen bias may not. */
  used: MasterType[];
  /** What will be computed, in one line. */
  formula: Phrase;
  /** What was done to a master to make it fit. */
  notes: Phrase[];
  warnings: Phrase[];
}

type BiasOrDark = MeasuredFrame & { type: 'bias' | 'dark' };

const MATCHED_STRENGTH = { min: 0.85, max: 1.15 };
// A camera's offset keeps raw pixels above zero.
// Nearly all of them are negative only in signed data.
const BIAS_FREE_NEGATIVES = { min: 0.05, max: 0.99 };
const BRIGHTER_SIGMAS = 3;

const describe = (used: MasterType[], biasSpare: boolean): Phrase => {
  const [bias, dark] = [used.includes('bias'), used.includes('dark')];
  const taken = dark ? (bias ? 'both' : 'dark') : bias ? 'bias' : 'none';
  const formula: Phrase = {
    key: `calibration.${used.includes('flat') ? 'withFlat' : 'withoutFlat'}.${taken}`,
  };
  return biasSpare
    ? { key: 'calibration.biasNotNeeded', values: { formula } }
    : formula;
};

const looksBiasFree = ({ frame, negative }: MeasuredFrame): boolean =>
  frame.info.biasRemoved ||
  (negative > BIAS_FREE_NEGATIVES.min && negative < BIAS_FREE_NEGATIVES.max);

const lacksBias = (dark: MeasuredFrame, bias: MeasuredFrame): boolean =>
  dark.frame.info.biasRemoved ||
  (bias.level > 0 && dark.level * scaleBetween(dark, bias) < bias.level / 2);

const chooseSubtracted = async (
  light: MeasuredFrame,
  masters: MasterFrames,
  job: Job,
): Promise<BiasOrDark[]> => {
  const measure = async (type: BiasOrDark['type']): Promise<BiasOrDark[]> => {
    const frame = masters[type];
    if (!frame) return [];
    const master = await measureMasterFrame(
      await withoutPedestal(frame, job),
      job,
    );
    if (Number.isNaN(master.level)) throw blankFault(frame);
    return [{ ...inUnitsBeside(master, light), type }];
  };
  const biases = await measure('bias');
  const darks = await measure('dark');
  const [bias] = biases;
  const [dark] = darks;
  const biasFree = dark && (bias ? lacksBias(dark, bias) : looksBiasFree(dark));
  if (!light.frame.info.biasRemoved)
    return dark && !biasFree ? darks : [...biases, ...darks];
  if (dark && !biasFree)
    throw new Fault('bad-input', { key: 'calibration.biasTakenTwice' });
  return darks;
};

/** A frame holds all that its dark or bias does, and light besides. */
const warnOfLevel = (light: MeasuredFrame, master: BiasOrDark): Phrase[] =>
  master.level * scaleBetween(master, light) >
  light.level + BRIGHTER_SIGMAS * (light.noise || 0)
    ? [
        {
          key: 'calibration.tooBright',
          values: { master: masterName(master.type) },
        },
      ]
    : [];

const warnOfDark = async (
  light: MeasuredFrame,
  dark: MeasuredFrame,
  alone: boolean,
  job: Job,
): Promise<Phrase[]> => {
  const warnings: Phrase[] = [];
  if (alone && !light.frame.info.biasRemoved && looksBiasFree(dark))
    warnings.push({ key: 'calibration.darkLooksBiasFree' });
  const strength = await measureDarkStrength(light, dark, job);
  if (
    strength !== null &&
    (strength < MATCHED_STRENGTH.min || strength > MATCHED_STRENGTH.max)
  ) {
    warnings.push({
      key: 'calibration.darkStrength',
      values: { percent: Math.max(0, Math.round(100 * strength)) },
    });
  }
  return warnings;
};

/** How these masters apply to this frame, and so to all of `lights`. */
export const planCalibration = async (
  frame: Frame,
  masters: MasterFrames,
  job: Job,
  lights: readonly FrameInfo[] = [frame.info],
): Promise<CalibrationPlan> => {
  const fault = findMasterFault(frame.info, masters);
  if (fault) throw fault;
  const calibration: Calibration = { subtract: [], flat: null };
  const used: MasterType[] = [];
  const notes: Phrase[] = [];
  const warnings: Phrase[] = [];
  const record = (type: MasterType, scale = 1): void => {
    const values = { master: masterName(type) };
    used.push(type);
    warnings.push(...warnOfDifferences(type, masters[type]!.info, lights));
    const stated = masters[type]!.info.imageType;
    // Bias and dark stand in for each other, and "light" is often a mere default.
    if (
      stated &&
      stated !== 'light' &&
      (stated === 'flat') !== (type === 'flat')
    ) {
      warnings.push({
        key: 'calibration.otherType',
        values: { ...values, stated: masterName(stated) },
      });
    }
    if (wasApplied(frame, type))
      warnings.push({ key: 'calibration.appliedBefore', values });
    if (storedOppositeWays(masters[type]!.info, frame.info))
      notes.push({ key: 'calibration.turnedOver', values });
    if (scale === 1) return;
    notes.push({
      key: scale > 1 ? 'calibration.scaledUp' : 'calibration.scaledDown',
      values: { ...values, factor: Math.round(Math.max(scale, 1 / scale)) },
    });
  };

  if (masters.bias || masters.dark) {
    const light = await measureFrame(frame, job);
    const subtracted = await chooseSubtracted(light, masters, job);
    for (const master of subtracted) {
      // Nothing tells whether its counts are the top eight bits or the bottom eight.
      if (master.frame.info.bitpix === 8 && frame.info.bitpix === 16) {
        throw new Fault('bad-input', {
          key: 'calibration.eightBit',
          values: { master: masterName(master.type) },
        });
      }
      const scale = scaleBetween(master, light);
      calibration.subtract.push({
        frame: inRowOrderOf(master.frame, frame.info),
        scale,
      });
      record(master.type, scale);
      warnings.push(...warnOfLevel(light, master));
      if (master.type !== 'dark') continue;
      const alone = subtracted.length === 1;
      warnings.push(...(await warnOfDark(light, master, alone, job)));
      if (!alone) notes.push({ key: 'calibration.darkIsBiasFree' });
    }
  }
  if (masters.flat) {
    const flat = await withoutPedestal(masters.flat, job);
    calibration.flat = await prepareFlat(flat, frame, job);
    record('flat');
    if (calibration.subtract.length === 0 && !frame.info.biasRemoved)
      warnings.push({ key: 'calibration.flatAlone' });
  }
  const biasSpare = Boolean(masters.bias) && !used.includes('bias');
  return {
    calibration,
    used,
    formula: describe(used, biasSpare),
    notes,
    warnings,
  };
};
