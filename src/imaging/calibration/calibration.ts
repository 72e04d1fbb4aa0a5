import type { Frame } from '@/fits/frame';

import type { LevelGrid } from './level-grid';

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

/** The dark's glow, in the lights' units. */
export interface AppliedGlow {
  grid: LevelGrid;
  /**
   * Set where no bias tells the current apart. What stands `least` over the glow
   * and its layer's floor is then taken for current, and the rest for bias.
   */
  overFloor: { floors: number[]; least: number } | null;
}

/**
 * calibrated = (frame − Σ subtract − (fit.scale − 1) × (Σ darkCurrent − glow) − (fit.glow − 1) × glow) / flat,
 * with each light's `DarkFit`. Each master reads the same way up as the frames.
 */
export interface Calibration<Pixels = Frame> {
  subtract: SubtractedMaster<Pixels>[];
  flat: AppliedFlat<Pixels> | null;
  /** The dark less its bias, where a light needs it scaled. */
  darkCurrent?: SubtractedMaster<Pixels>[];
  /** Where a light needs it told from the rest of the dark. */
  glow?: AppliedGlow;
  /** The dark's hot pixels, where a light needs cosmetic correction: `(plane × height + y) × width + x`, ascending. */
  hotPixels?: Uint32Array;
}

export const NO_CALIBRATION: Calibration = { subtract: [], flat: null };

/** How the dark is made to fit one light. */
export interface DarkFit {
  /** Of the dark's current. Unless it is 1, the hottest pixels get cosmetic correction too. */
  scale: number;
  /** Of its glow. */
  glow: number;
}

export const DARK_AS_IT_IS: DarkFit = { scale: 1, glow: 1 };

export const isScaled = ({ scale }: DarkFit): boolean => scale !== 1;

export const isFitted = (fit: DarkFit): boolean =>
  isScaled(fit) || fit.glow !== 1;

/** The same formula on other pixels. `take` is called once for each frame, however often it takes part. */
export function mapMasters<From, To>(
  { subtract, flat, darkCurrent, glow }: Calibration<From>,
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
    glow,
    flat: flat && {
      frame: once(flat.frame),
      subtract: all(flat.subtract),
      cellMeans: [...flat.cellMeans],
    },
  };
}

const scaledGlow = (
  { grid, overFloor }: AppliedGlow,
  factor: number,
): AppliedGlow => {
  const scaled = (level: number): number => factor * level;
  return {
    grid: { ...grid, layers: grid.layers.map((levels) => levels.map(scaled)) },
    overFloor: overFloor && {
      floors: overFloor.floors.map(scaled),
      least: scaled(overFloor.least),
    },
  };
};

/** The same calibration, for lights whose values are multiplied by `factor`. */
export const scaledCalibration = (
  calibration: Calibration,
  factor: number,
): Calibration => {
  if (factor === 1) return calibration;
  const all = (masters: SubtractedMaster[] = []): SubtractedMaster[] =>
    masters.map(({ frame, scale }) => ({ frame, scale: factor * scale }));
  return {
    ...calibration,
    subtract: all(calibration.subtract),
    darkCurrent: all(calibration.darkCurrent),
    glow: calibration.glow && scaledGlow(calibration.glow, factor),
  };
};

export const masterFramesOf = (calibration: Calibration): Frame[] => {
  const frames: Frame[] = [];
  mapMasters(calibration, (frame) => frames.push(frame));
  return frames;
};
