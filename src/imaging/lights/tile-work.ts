import type { SampleEncoding } from '@/fits/samples';
import type { Transform } from '@/imaging/basics/placement';
import type { Tile } from '@/imaging/basics/tile';
import type { Calibration, DarkFit } from '@/imaging/calibration/calibration';
import type { CombineMethod } from '@/imaging/combine/method';

import type { Patch } from './patch';

/** A patch of one file. Its spans lie end to end in `TileWork.stored`, from byte `start`. */
export interface StoredPatch {
  patch: Patch;
  start: number;
  encoding: SampleEncoding;
}

export interface TileLight extends StoredPatch {
  /** `TileWork.table` decodes it. */
  usesTable: boolean;
  transform: Transform;
  darkFit: DarkFit;
  /** From one pixel to the next of its colour. */
  period: 1 | 2;
  /** The channel that each cell records, by `cellAt`; null unless it is debayered. */
  colours: number[] | null;
  /** What brings each cell's sky to the reference's. */
  levels: number[];
}

/** Lights whose patches lie close enough to share one patch of the masters. */
export interface LightGroup {
  area: Tile;
  masters: Calibration<StoredPatch>;
  /** The x and y of each hot pixel in the area, where a light is to be mended. */
  hotPixels: Int32Array | null;
  lights: TileLight[];
}

export interface ChannelRule {
  method: CombineMethod;
  kappa: number;
  /** Of its height above the sky, how far a star's core differs from light to light. */
  starShare: number;
  /** The reference's sky, and the lights' usual noise. */
  sky: { level: number; noise: number };
}

/** All that it takes to make one tile of the stack, as plain data for a worker. */
export interface TileWork {
  area: Tile;
  /** The area that is combined: wider, where it is then debayered. */
  combined: Tile;
  plane: number;
  stored: Uint8Array;
  /** `wordTable` of the reference, if it has 16 bits. */
  table: Float64Array | null;
  groups: LightGroup[];
  /** One for each plane that the tile makes: three from a mosaic. */
  rules: ChannelRule[];
}

/** A light's patch as floats that fill its box. Missing pixels, and those off the sensor, are NaN. */
export interface CalibratedLight extends Pick<
  TileLight,
  'patch' | 'transform' | 'period' | 'colours'
> {
  values: Float32Array;
  /** Some of its pixels on the sensor may be missing. */
  hasGaps: boolean;
}

/**
 * The samples that land on one row of the stack: a pile for each pixel of each
 * channel. Pile n holds every `ends.length`th sample from n up to `ends[n]`.
 */
export interface Piles {
  samples: Float32Array;
  ends: Int32Array;
  /** Room for one pile's samples. */
  spare: Float64Array;
}

/** Each pile's value times its weight, and that weight: row by row, and channel by channel within a row. */
export interface CombinedPiles {
  sums: Float64Array;
  counts: Uint16Array;
}
