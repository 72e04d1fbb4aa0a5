import type { SampleEncoding } from '@/fits/samples';
import type { Bend, Transform } from '@/imaging/basics/placement';
import type { Tile } from '@/imaging/basics/tile';
import type { Calibration, DarkFit } from '@/imaging/calibration/calibration';
import type { CombineMethod } from '@/imaging/combine/method';

import type { Cutout } from './cutout';

/** A cutout of one file. */
export interface StoredCutout {
  cutout: Cutout;
  /** Its spans end to end, once they are read. */
  bytes: Uint8Array | null;
  encoding: SampleEncoding;
}

export interface TileLight extends StoredCutout {
  /** `TileWork.table` decodes it. */
  usesTable: boolean;
  transform: Transform;
  bend: Bend | null;
  darkFit: DarkFit;
  /** From one pixel to the next of its colour. */
  period: 1 | 2;
  scale: number;
  /** What is added to each cell after scaling. */
  levels: number[];
  /** In their place, where the sky slopes: a quadratic for each of `TileWork.rules`. */
  sky: number[][] | null;
  /** 1 for a light with a rule's noise. */
  weight: number;
}

/** Lights that have the same masters, and lie close enough to share one cutout of them. */
export interface LightGroup {
  area: Tile;
  masters: Calibration<StoredCutout>;
  /** The x and y of each hot pixel in the area, where a light needs cosmetic correction. */
  hotPixels: Int32Array | null;
  lights: TileLight[];
}

export interface ChannelRule {
  method: CombineMethod;
  kappa: number;
  /** The greatest of the lights' weights, and the one that would make their median as noisy if all had it. */
  heaviest: number;
  meanWeight: number;
  /** The normalised sky, and its noise in a light of weight 1. */
  sky: { level: number; noise: number };
}

/** All that it takes to make one tile of the stack, as plain data for a worker. */
export interface TileWork {
  area: Tile;
  /** The area that is combined: wider, where it is then debayered. */
  combined: Tile;
  /** Its first pixel, and a pixel's width, in the units of `bendTerms`. */
  field: { x: number; y: number; step: number };
  plane: number;
  /** `wordTable` of the reference, if it has 16 bits. */
  table: Float64Array | null;
  groups: LightGroup[];
  /** One for each plane that the tile makes: three from a mosaic. */
  rules: ChannelRule[];
}

/**
 * A light's cutout as floats that fill its box. Missing pixels, and those off the sensor, are NaN.
 * A debayered light's box starts on red, so a pixel's channel is (row & 1) + (column & 1).
 */
export interface CalibratedLight extends Pick<
  TileLight,
  'cutout' | 'transform' | 'bend' | 'period' | 'sky' | 'weight'
> {
  values: Float32Array;
  /** Some of its pixels on the sensor may be missing. */
  hasGaps: boolean;
}

/**
 * The samples that land on one output row: a pixel stack for each pixel of each
 * channel. That of pixel n holds every `ends.length`th sample from n up to `ends[n]`.
 */
export interface PixelStacks {
  samples: Float32Array;
  /** Each sample's, unless all are 1. */
  weights: Float32Array | null;
  /** Floats, which an interpreter stores without converting. */
  ends: Float64Array;
  /** The samples up to here are known to weigh 1. With no weights, this is `ends`. */
  alikeEnds: Float64Array;
  /** Room for one pixel's samples. */
  spare: Float64Array;
}

/** Each pixel's value times its weight, and that weight: row by row, and channel by channel within a row. */
export interface CombinedPixels {
  sums: Float64Array;
  totals: Float64Array;
}
