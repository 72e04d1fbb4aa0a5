import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';

import type { BiasOrDark } from './bias-and-dark';
import {
  findDepthFault,
  isBiasOf,
  lacksBias,
  looksBiasFree,
  measureBeside,
} from './bias-and-dark';
import type { Calibration, SubtractedMaster } from './calibration';
import type { DarkPlan } from './dark-fit';
import { measureDarkStrength, sampleHotPixels } from './dark-strength';
import { prepareFlat } from './flat-means';
import type { MasterFrames } from './masters';
import { findMasterFault } from './masters';
import { masterWithoutPedestal } from './pedestal';
import { noteOnMaster, warnOfMaster, warnOfSubtracted } from './remarks';
import type { MeasuredFrame } from './units';
import { measureFrame } from './units';

export interface CalibrationPlan {
  /** With the dark as it is. */
  calibration: Calibration;
  /** What comes off the frames; a chosen bias may not. */
  subtracted: BiasOrDark[];
  /** The chosen bias, whether it comes off or not. */
  bias: BiasOrDark | null;
  darkPlan: DarkPlan | null;
  /** What was done to a master to make it fit. */
  notes: Phrase[];
  warnings: Phrase[];
}

type Subtraction = Pick<CalibrationPlan, 'subtracted' | 'bias' | 'darkPlan'>;

const NO_SUBTRACTION: Subtraction = {
  subtracted: [],
  bias: null,
  darkPlan: null,
};

const pixelsOf = ({ frame, scale }: BiasOrDark): SubtractedMaster => ({
  frame,
  scale,
});

const planSubtraction = async (
  light: MeasuredFrame,
  masters: MasterFrames,
  job: Job,
): Promise<Subtraction> => {
  const bias = masters.bias
    ? await measureBeside(light, 'bias', masters.bias, job)
    : null;
  const biases = bias && !light.frame.info.biasRemoved ? [bias] : [];
  if (!masters.dark) return { subtracted: biases, bias, darkPlan: null };

  const dark = await measureBeside(light, 'dark', masters.dark, job);
  const sample = await sampleHotPixels(dark, light, job);
  const measured = await measureDarkStrength(sample, light.frame, job);
  const biasFree = bias
    ? lacksBias(dark, bias, light, measured?.strength ?? 1)
    : looksBiasFree(dark);
  if (light.frame.info.biasRemoved && !biasFree)
    throw new Fault('bad-input', { key: 'calibration.biasTakenTwice' });
  const tellsCurrent =
    bias && isBiasOf(bias, dark) && !findDepthFault(bias, light.frame.info);
  const current = biasFree
    ? [pixelsOf(dark)]
    : tellsCurrent
      ? [pixelsOf(dark), { frame: bias.frame, scale: -bias.scale }]
      : [];
  const fitting = masters.fitDark ?? true;
  return {
    subtracted: biasFree ? [...biases, dark] : [dark],
    bias,
    darkPlan: {
      dark,
      reference: light,
      sample,
      current,
      fitting,
      laws: new Map(),
    },
  };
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
  const light =
    (masters.bias || masters.dark) && (await measureFrame(frame, job));
  const subtraction = light
    ? await planSubtraction(light, masters, job)
    : NO_SUBTRACTION;
  const { subtracted } = subtraction;
  const notes: Phrase[] = [];
  const warnings: Phrase[] = [];
  const remarkOn = (type: MasterType, scale = 1): void => {
    const { info } = masters[type]!;
    warnings.push(...warnOfMaster(type, info, frame, lights));
    notes.push(...noteOnMaster(type, info, frame.info, scale));
  };

  for (const master of subtracted) {
    const depthFault = findDepthFault(master, frame.info);
    if (depthFault) throw depthFault;
    remarkOn(master.type, master.scale);
    warnings.push(...warnOfSubtracted(master, light!, subtracted.length === 1));
  }
  if (subtracted.length > 1) notes.push({ key: 'calibration.darkIsBiasFree' });

  const calibration: Calibration = {
    subtract: subtracted.map(pixelsOf),
    flat: null,
  };
  if (masters.flat) {
    const flat = await masterWithoutPedestal(masters.flat, job);
    const held = masters.flatHoldsBias ? masters.bias : null;
    calibration.flat = await prepareFlat(
      flat,
      frame,
      job,
      held,
      masters.roughMeans,
    );
    remarkOn('flat');
    if (subtracted.length === 0 && !frame.info.biasRemoved)
      warnings.push({ key: 'calibration.flatAlone' });
  }
  return { ...subtraction, calibration, notes, warnings };
};
