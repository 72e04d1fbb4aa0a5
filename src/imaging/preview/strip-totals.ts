import type { TailBounds, Tails } from './tails';
import { BIN_SHIFT, countLowest, noTails } from './tails';

export interface AveragedChannel {
  /** Of each block. */
  means: Float64Array;
  /** How many pixels have a value. */
  pixels: number;
  hasBorder: boolean;
  tails: Tails;
}

/** One channel's running totals. */
export interface Totals extends AveragedChannel {
  bounds: TailBounds;
  /** Of each block in the current row of blocks. */
  sums: Float64Array;
  missing: Uint32Array;
  /** Samples added so far to each whole block, and to the last, which may be narrower. */
  samples: number;
  lastSamples: number;
  /** Clipped pixels are many and alike, so they are counted in runs of one value. */
  held: number;
  run: number;
  inBins: Map<number, number>;
  float: Float32Array;
  bits: Int32Array;
}

function endRun(totals: Totals): void {
  const { bounds, tails, held: value, run: count } = totals;
  if (count === 0) return;
  totals.run = 0;
  if (value <= bounds.low) countLowest(tails.darkest, value, count);
  if (value < bounds.high) return;
  countLowest(tails.brightest, -value, count);
  if (value < bounds.median) return;
  totals.float[0] = value - bounds.median || 0;
  const bin = totals.bits[0]! >> BIN_SHIFT;
  totals.inBins.set(bin, (totals.inBins.get(bin) ?? 0) + count);
}

/** For the few samples that are missing or lie in a tail. Gives what to add to their block. */
export function countRare(
  totals: Totals,
  block: number,
  value: number,
): number {
  if (value !== value) {
    totals.missing[block]!++;
    return 0;
  }
  if (value !== totals.held) {
    endRun(totals);
    totals.held = value;
  }
  totals.run++;
  return value;
}

/** Writes the means of a row of blocks, and empties them. */
export function takeMeans(totals: Totals, blockRow: number): void {
  const { sums, missing, means, samples, lastSamples } = totals;
  const across = sums.length;
  let pixels = 0;
  for (let block = 0; block < across; block++) {
    const count =
      (block < across - 1 ? samples : lastSamples) - missing[block]!;
    means[blockRow * across + block] = sums[block]! / count;
    pixels += count;
  }
  totals.pixels += pixels;
  sums.fill(0);
  missing.fill(0);
  totals.samples = totals.lastSamples = 0;
}

export function startTotals(
  across: number,
  down: number,
  bounds: TailBounds,
): Totals {
  const float = new Float32Array(1);
  return {
    means: new Float64Array(across * down),
    pixels: 0,
    hasBorder: false,
    tails: noTails(),
    bounds,
    sums: new Float64Array(across),
    missing: new Uint32Array(across),
    samples: 0,
    lastSamples: 0,
    held: 0,
    run: 0,
    inBins: new Map(),
    float,
    bits: new Int32Array(float.buffer),
  };
}

export function endTotals(totals: Totals): AveragedChannel {
  endRun(totals);
  const { means, pixels, hasBorder, tails, inBins } = totals;
  tails.bins = { values: [...inBins.keys()], counts: [...inBins.values()] };
  return { means, pixels, hasBorder, tails };
}
