import type { Frame } from '@/fits/frame';

export interface SubtractedMaster<Pixels = Frame> {
  frame: Pixels;
  /** Brings the master to the units of what it comes off. */
  scale: number;
}

export interface AppliedFlat<Pixels = Frame> {
  frame: Pixels;
  /** A bias that the flat still holds. */
  subtract?: SubtractedMaster<Pixels>[];
  /** What the flat, less that bias, is divided by, by `cellAt`. The four cells differ only for a mosaic. */
  cellMeans: number[];
}

/**
 * calibrated = (frame − Σ subtract − (DarkFit.scale − 1) × Σ darkCurrent) / flat.
 * Each master reads the same way up as the frames.
 */
export interface Calibration<Pixels = Frame> {
  subtract: SubtractedMaster<Pixels>[];
  flat: AppliedFlat<Pixels> | null;
  /** The dark less its bias, where a light needs it scaled. */
  darkCurrent?: SubtractedMaster<Pixels>[];
  /** The dark's hot pixels, where a light needs cosmetic correction: `(plane × height + y) × width + x`, ascending. */
  hotPixels?: Uint32Array;
}

export const NO_CALIBRATION: Calibration = { subtract: [], flat: null };

/** How the dark is made to fit one light. */
export interface DarkFit {
  /** Of the dark's current. */
  scale: number;
  /** Cosmetic correction: the dark's hot pixels take their neighbours' value. */
  cosmetic: boolean;
}

export const DARK_AS_IT_IS: DarkFit = { scale: 1, cosmetic: false };

/** The same formula on other pixels. `take` is called once for each frame, however often it takes part. */
export function mapMasters<From, To>(
  { subtract, flat, darkCurrent }: Calibration<From>,
  take: (frame: From) => To,
): Calibration<To> {
  const taken = new Map<From, To>();
  const once = (frame: From): To => {
    if (!taken.has(frame)) taken.set(frame, take(frame));
    return taken.get(frame)!;
  };
  const all = (
    masters: SubtractedMaster<From>[] = [],
  ): SubtractedMaster<To>[] =>
    masters.map(({ frame, scale }) => ({ frame: once(frame), scale }));
  return {
    subtract: all(subtract),
    darkCurrent: all(darkCurrent),
    flat: flat && {
      frame: once(flat.frame),
      subtract: all(flat.subtract),
      cellMeans: [...flat.cellMeans],
    },
  };
}

/** The same calibration, for lights whose values are multiplied by `factor`. */
export const scaledCalibration = (
  calibration: Calibration,
  factor: number,
): Calibration => {
  const all = (masters: SubtractedMaster[] = []): SubtractedMaster[] =>
    masters.map(({ frame, scale }) => ({ frame, scale: factor * scale }));
  return {
    ...calibration,
    subtract: all(calibration.subtract),
    darkCurrent: all(calibration.darkCurrent),
  };
};

export const masterFramesOf = (calibration: Calibration): Frame[] => {
  const frames: Frame[] = [];
  mapMasters(calibration, (frame) => frames.push(frame));
  return frames;
};
