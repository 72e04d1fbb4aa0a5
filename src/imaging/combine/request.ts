import type { HeaderCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import type { Calibration } from '@/imaging/calibration/calibration';

import type { Dialect } from './kernels/samples';
import type { CombineMethod } from './method';

export interface CombineInput {
  frame: Frame;
  /** Multiplies the calibrated frame. */
  scale?: number;
  /** And each of its colours, by `cellAt`. This costs a pass of its own. */
  cellScales?: number[];
}

/** One calibrated frame's median and noise, one for each plane. */
export interface Background {
  levels: number[];
  noise: number[];
}

/** Frames of one size to calibrate, scale and combine, in that order. */
export interface CombineRequest {
  inputs: CombineInput[];
  calibration?: Pick<Calibration, 'subtract'>;
  method: CombineMethod;
  kappa: number;
  /** Lets sigma-clip reject where too few frames cover a pixel for κσ to reach. */
  background?: Background;
  /** Divides the result by its own mean. */
  normalise?: boolean;
  /** Changes the written pixels before `normalise`. Its cards replace `cards`, and have to be as many. */
  retouch?: (
    written: Frame,
  ) => Promise<{ meanChange: number; cards: HeaderCard[] }>;
  cards: HeaderCard[];
  /** At most this many rows a strip. The result does not depend on it. */
  stripRows?: number;
  /** Whose kernels to generate; this engine's by default. With null, the job evaluates no source. */
  dialect?: Dialect | null;
}

export const areStoredAlike = (inputs: CombineInput[]): boolean =>
  new Set(
    inputs.map(({ frame: { encoding } }) =>
      [encoding.bitpix, encoding.bzero, encoding.bscale, encoding.blank].join(),
    ),
  ).size === 1;

/** Frames that are scaled by colour, or not all stored alike, become floats in a pass of their own. */
export const decodesApart = (inputs: CombineInput[]): boolean =>
  inputs.some(({ cellScales }) => cellScales) || !areStoredAlike(inputs);
