import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { masterName } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';
import { matchMaster } from '@/imaging/matching/match';

import type { SubtractedMaster } from './calibration';
import { BIAS_FREE, TOO_BRIGHT_SIGMAS } from './limits';
import { blankFault, masterInRowOrderOf } from './masters';
import { masterWithoutPedestal } from './pedestal';
import { remembered } from './remembered';
import type { MeasuredFrame } from './units';
import {
  inUnitsBeside,
  measureMasterFrame,
  scaleBetween,
  WORD_SCALE,
} from './units';

export interface BiasOrDark extends MeasuredFrame, SubtractedMaster {
  type: 'bias' | 'dark';
}

const measureOnce = remembered(measureMasterFrame);

/** Measures a master, and turns and scales it to come off `light`. */
export const measureBeside = async (
  light: MeasuredFrame,
  type: BiasOrDark['type'],
  frame: Frame,
  job: Job,
): Promise<BiasOrDark> => {
  const measured = await measureOnce(
    await masterWithoutPedestal(frame, job),
    job,
  );
  if (Number.isNaN(measured.level)) throw blankFault(frame);
  const master = inUnitsBeside(measured, light);
  return {
    ...master,
    type,
    frame: masterInRowOrderOf(master.frame, light.frame.info),
    scale: scaleBetween(master, light),
  };
};

/** Nothing tells whether an 8-bit master's counts are the top eight bits of 16 or the bottom eight. */
export const findDepthFault = (
  { frame, type }: BiasOrDark,
  light: FrameInfo,
): Fault | null =>
  frame.info.bitpix === 8 && light.bitpix === 16
    ? new Fault('bad-input', {
        key: 'calibration.eightBit',
        values: { master: masterName(type) },
      })
    : null;

/** In the light's units. */
export const levelOf = ({ level, scale }: BiasOrDark): number => scale * level;

/** Whether `level` is too high to come off the light, which holds all that does and the sky besides. */
export const isAbove = (level: number, light: MeasuredFrame): boolean =>
  level > light.level + TOO_BRIGHT_SIGMAS * (light.noise || 0);

export const looksBiasFree = ({ frame, negative }: MeasuredFrame): boolean =>
  frame.info.biasRemoved ||
  (negative > BIAS_FREE.leastNegative && negative < BIAS_FREE.mostNegative);

/** False where the headers show another camera, or a setting that moves the black level. */
export const isBiasOf = (bias: BiasOrDark, frame: MeasuredFrame): boolean =>
  matchMaster('bias', bias.frame.info, {
    kind: 'lights',
    frames: [frame.frame.info],
  }).fit !== 'differs';

/** Whether the dark has had its bias removed. `strength` is the dark's in `light`. */
export const lacksBias = (
  dark: BiasOrDark,
  bias: BiasOrDark,
  light: MeasuredFrame,
  strength: number,
): boolean => {
  if (dark.frame.info.biasRemoved) return true;
  const [darkLevel, biasLevel] = [levelOf(dark), levelOf(bias)];
  const count = light.fullScale === 1 ? 1 / WORD_SCALE : 1;
  const under = biasLevel - darkLevel;
  const [own, other] = [dark.frame.info.offset, bias.frame.info.offset];
  if (!(biasLevel > 0) || (own !== null && other !== null && own !== other))
    return false;
  return (
    under > BIAS_FREE.surelyUnder * biasLevel ||
    (under > BIAS_FREE.under * biasLevel &&
      under > BIAS_FREE.underCounts * count &&
      isBiasOf(bias, dark) &&
      // If the light cannot hold both, it is the bias that is of another offset.
      !isAbove(biasLevel + strength * darkLevel, light))
  );
};
