import type { HeaderCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import type { Placement } from '@/imaging/basics/placement';
import type { Calibration, DarkFit } from '@/imaging/calibration/calibration';
import type { CombineMethod } from '@/imaging/combine/method';

/**
 * What brings a calibrated light to the stack's scale and sky. Its sample of channel c that
 * lands on the reference's (x, y) becomes scale × sample + Σ sky[c][n] × bendTerms(x, y)[n].
 */
export interface Normalisation {
  scale: number;
  /** For each channel of the stack, one offset, or a quadratic's six coefficients. */
  sky: number[][];
  /** One pixel's noise after scaling, for each channel. */
  noise: number[];
  /** Only the lights' ratios matter. A median takes none. */
  weight: number;
}

export const AS_IT_IS: Normalisation = {
  scale: 1,
  sky: [[0], [0], [0]],
  noise: [0, 0, 0],
  weight: 1,
};

export interface Light {
  /** In the reference's units and row order. A mosaic's colours go by its own pattern. */
  frame: Frame;
  placement: Placement;
  /** The same object for all the lights of one group. */
  calibration: Calibration;
  darkFit: DarkFit;
  normalisation: Normalisation;
}

export interface LightsRequest {
  /** All of one size, and all mosaics or none. The first is the reference. */
  lights: Light[];
  /** The normalised lights' sky, for each channel. Rejection tells stars by their height above it. */
  skyLevels: number[];
  method: CombineMethod;
  kappa: number;
  cards: HeaderCard[];
  /** Leaves a mosaic as it is, which suits only lights that have not moved. */
  keepMosaic?: boolean;
  /** Lets a test cut a small frame into many tiles. */
  tileSide?: number;
}
