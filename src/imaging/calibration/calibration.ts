import type { Frame } from '@/fits/frame';

/** Flat pixels below this share of the mean count as 1. */
export const FLAT_FLOOR = 0.01;

interface AppliedMaster {
  frame: Frame;
  /** Stored the other way up from the frames that it calibrates. */
  flipped: boolean;
}

export interface SubtractedMaster extends AppliedMaster {
  /** Brings the master to the units of the frames. */
  scale: number;
}

export interface AppliedFlat extends AppliedMaster {
  /**
   * What the flat is divided by, at `4 * plane + 2 * (y & 1) + (x & 1)` in the
   * calibrated frame's stored pixels. The four cells differ only for a mosaic.
   */
  cellMeans: number[];
}

/** calibrated = (frame − Σ subtract) / flat */
export interface Calibration {
  subtract: SubtractedMaster[];
  flat: AppliedFlat | null;
}

export const NO_CALIBRATION: Calibration = { subtract: [], flat: null };
