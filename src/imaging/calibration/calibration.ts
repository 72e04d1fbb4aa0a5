import type { Frame } from '@/fits/frame';

/** Flat pixels below this share of the mean count as 1. */
export const FLAT_FLOOR = 0.01;

export interface SubtractedMaster {
  frame: Frame;
  /** Brings the master to the units of the frames. */
  scale: number;
}

export interface AppliedFlat {
  frame: Frame;
  /** What the flat is divided by, by `cellAt`. The four cells differ only for a mosaic. */
  cellMeans: number[];
}

/** calibrated = (frame − Σ subtract) / flat. Each master reads the same way up as the frames. */
export interface Calibration {
  subtract: SubtractedMaster[];
  flat: AppliedFlat | null;
}

export const NO_CALIBRATION: Calibration = { subtract: [], flat: null };
