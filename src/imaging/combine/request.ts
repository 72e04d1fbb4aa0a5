import type { BayerPattern } from '@/fits/bayer';
import type { HeaderCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import type { Calibration } from '@/imaging/calibration/calibration';

import type { Dialect } from './kernels/samples';
import type { CombineMethod } from './method';

export interface CombineInput {
  frame: Frame;
  /** Output pixel (x, y) is this frame's stored pixel (x + dx, y + dy). Whole pixels. */
  dx?: number;
  dy?: number;
  /** Multiplies the calibrated frame. */
  scale?: number;
  /** And each of its colours, by `cellAt`. This costs a pass of its own. */
  cellScales?: number[];
  /** Then added, one for each output channel. */
  levelOffsets?: number[];
}

/** One calibrated frame's median and noise, one for each output channel. */
export interface Background {
  levels: number[];
  noise: number[];
}

/** Frames of one size to calibrate, debayer, shift and combine, in that order. */
export interface CombineRequest {
  inputs: CombineInput[];
  calibration?: Calibration;
  /** The mosaic to turn into three planes; otherwise planes stay as they are. */
  debayer?: BayerPattern | null;
  method: CombineMethod;
  kappa: number;
  /** Lets sigma-clip reject where too few frames cover a pixel for κσ to reach. */
  background?: Background;
  /** Divides the result by its own mean. */
  normalise?: boolean;
  cards: HeaderCard[];
  /** At most this many rows a strip. The result does not depend on it. */
  stripRows?: number;
  /** Whose kernels to generate; this engine's by default. With null, the job evaluates no source. */
  dialect?: Dialect | null;
}

export const mastersOf = (calibration?: Calibration): { frame: Frame }[] => [
  ...(calibration?.subtract ?? []),
  ...(calibration?.flat ? [calibration.flat] : []),
];
