import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { measureBackground } from '@/imaging/measure/background';
import { medianNoise } from '@/imaging/measure/noise';
import { forEachStrip } from '@/imaging/measure/strips';

import { UNITS } from './limits';

export const WORD_SCALE = 65535;
const LONG_SCALE = 2 ** 32 - 1;

/** The value that stands for white: 1, or the top of 8, 16 or 32 bits. */
export const formatScaleOf = (
  { bitpix }: FrameInfo,
  { level, highest }: { level: number; highest: number },
): number => {
  if (bitpix === 8) return 255;
  if (bitpix === 32 && level > UNITS.spreadLevel) return LONG_SCALE;
  return bitpix < 0 &&
    highest <= UNITS.unitCeiling &&
    level >= -UNITS.unitCeiling
    ? 1
    : WORD_SCALE;
};

/** A frame's figures from a few thousand of its pixels; NaN if all are missing. */
export interface MeasuredFrame {
  frame: Frame;
  level: number;
  noise: number;
  /** The share of pixels below zero. */
  negative: number;
  fullScale: number;
}

export const measureFrame = (frame: Frame, job: Job): Promise<MeasuredFrame> =>
  withFrame(frame, async (open) => {
    const {
      sky: level,
      noise,
      values,
    } = await measureBackground(open, job, medianNoise);
    const highest = Math.max(...values);
    return {
      frame,
      level,
      noise,
      negative: values.filter((value) => value < 0).length / values.length,
      fullScale: formatScaleOf(frame.info, { level, highest }),
    };
  });

/** What brings one frame's values to another's units. Counts stay as they are, unless spread over 32 bits. */
export const scaleBetween = (from: MeasuredFrame, to: MeasuredFrame): number =>
  from.fullScale === 1 ||
  to.fullScale === 1 ||
  (from.fullScale === LONG_SCALE && to.level < WORD_SCALE)
    ? to.fullScale / from.fullScale
    : 1;

/** Reads all of a master that seems to run 0–1: a quiet dark in counts passes 2 only at its hot pixels. */
export const measureMasterFrame = async (
  frame: Frame,
  job: Job,
): Promise<MeasuredFrame> => {
  const measured = await measureFrame(frame, job);
  if (measured.fullScale !== 1) return measured;
  await withFrame(frame, (open) =>
    forEachStrip(open, job, (values) => {
      const ceiling = UNITS.unitCeiling;
      for (let i = values.length - 1; i >= 0; i--)
        if (values[i]! > ceiling) measured.fullScale = WORD_SCALE;
    }),
  );
  return measured;
};

/** Takes a master for counts where 0–1 would outshine the light. An 8-bit camera's bias stays under 2 in counts. */
export const inUnitsBeside = (
  master: MeasuredFrame,
  light: MeasuredFrame,
): MeasuredFrame => {
  const top = master.level + (master.noise || 0);
  const outshines =
    master.fullScale === 1 &&
    top > UNITS.countsShare &&
    light.fullScale > 1 &&
    top * light.fullScale >
      UNITS.countsTimes * (light.level + (light.noise || 0));
  return outshines ? { ...master, fullScale: WORD_SCALE } : master;
};
