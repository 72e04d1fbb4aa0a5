import type { SampleEncoding } from '@/fits/samples';
import { bytesPerSample, decodeByView, wordTable } from '@/fits/samples';
import type { Task } from '@/imaging/pool/pool';

import type { TailBounds, Tails } from './tails';
import { BIN_SHIFT, countLowest, noTails } from './tails';
import type { ZeroRuns } from './zero-border';
import { blankZeroRuns } from './zero-border';

/** Whole rows of blocks, from one plane. */
export interface StripToAverage {
  bytes: Uint8Array;
  encoding: SampleEncoding;
  width: number;
  step: number;
  period: number;
  zeroRuns: ZeroRuns;
  /** The plane's channels, each with where it lies in the repeating cell. */
  channels: { sites: { dx: number; dy: number }[]; bounds: TailBounds }[];
}

export interface AveragedChannel {
  /** Of each block. */
  means: Float64Array;
  /** How many pixels have a value. */
  pixels: number;
  hasBorder: boolean;
  tails: Tails;
}

/** One channel's running totals. */
interface Totals extends AveragedChannel {
  bounds: TailBounds;
  /** Of each block in the current row of blocks. */
  sums: Float64Array;
  missing: Uint32Array;
  /** Samples added so far to each whole block, and to the last, which may be narrower. */
  samples: number;
  lastSamples: number;
  inBins: Map<number, number>;
  float: Float32Array;
  bits: Int32Array;
}

function countInTails(totals: Totals, value: number, count: number): void {
  const { bounds, tails } = totals;
  if (value <= bounds.low) countLowest(tails.darkest, value, count);
  if (value < bounds.high) return;
  countLowest(tails.brightest, -value, count);
  if (value < bounds.median) return;
  totals.float[0] = value - bounds.median || 0;
  const bin = totals.bits[0]! >> BIN_SHIFT;
  totals.inBins.set(bin, (totals.inBins.get(bin) ?? 0) + count);
}

/** Adds every `period`th sample of a row, from `first`, to the block that it lies in. */
function addRow(
  words: Uint16Array | Float64Array,
  table: Float64Array | null,
  first: number,
  period: number,
  step: number,
  totals: Totals,
): void {
  const { sums, missing } = totals;
  const { low, high } = totals.bounds;
  const to = words.length;
  // Clipped pixels are many and alike, so they are counted in runs.
  let held = 0;
  let run = 0;
  for (let i = first, block = 0; i < to; block++) {
    const end = i + step < to ? i + step : to;
    let sum = 0;
    do {
      const value = table ? table[words[i]!]! : words[i]!;
      // Nearly every pixel passes this test; only the tails and NaN go further.
      if (value > low && value < high) sum += value;
      else if (value !== value) missing[block]!++;
      else {
        sum += value;
        if (value !== held) {
          if (run > 0) countInTails(totals, held, run);
          held = value;
          run = 0;
        }
        run++;
      }
      i += period;
    } while (i < end);
    sums[block]! += sum;
  }
  if (run > 0) countInTails(totals, held, run);
  totals.samples += step / period;
  totals.lastSamples += Math.ceil(
    (to - (sums.length - 1) * step - first) / period,
  );
}

/** Writes the means of a row of blocks, and empties them. */
function takeMeans(totals: Totals, blockRow: number): void {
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

function startTotals(across: number, down: number, bounds: TailBounds): Totals {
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
    inBins: new Map(),
    float,
    bits: new Int32Array(float.buffer),
  };
}

/** `decoded` is overwritten. */
function addStoredRow(
  strip: StripToAverage,
  y: number,
  decoded: Float64Array,
  totals: Totals[],
): void {
  const { bytes, encoding, width, step, period, zeroRuns } = strip;
  const rowBytes = width * bytesPerSample(encoding.bitpix);
  // 16-bit samples are looked up as they are added, and not decoded first.
  let table = encoding.bitpix === 16 ? wordTable(encoding) : null;
  let words: Uint16Array | Float64Array = table
    ? new Uint16Array(bytes.buffer, bytes.byteOffset + y * rowBytes, width)
    : decoded;
  const decode = (): void =>
    decodeByView(
      bytes.subarray(y * rowBytes, (y + 1) * rowBytes),
      encoding,
      decoded,
    );
  if (!table) decode();
  const isZero = (x: number): boolean =>
    (table ? table[words[x]!] : words[x]) === 0;
  if (
    zeroRuns.inside < width ||
    (zeroRuns.atEdge <= width && (isZero(0) || isZero(width - 1)))
  ) {
    if (table) decode();
    if (blankZeroRuns(decoded, zeroRuns)) totals[0]!.hasBorder = true;
    words = decoded;
    table = null;
  }
  strip.channels.forEach(({ sites }, channel) =>
    sites.forEach(({ dx, dy }) => {
      if (y % period === dy)
        addRow(words, table, dx, period, step, totals[channel]!);
    }),
  );
}

function* averageStrip(
  strip: StripToAverage,
): Generator<void, AveragedChannel[]> {
  const { width, step } = strip;
  const height =
    strip.bytes.length / (width * bytesPerSample(strip.encoding.bitpix));
  const totals = strip.channels.map(({ bounds }) =>
    startTotals(Math.ceil(width / step), Math.ceil(height / step), bounds),
  );
  const decoded = new Float64Array(width);
  for (let y = 0; y < height; y++) {
    addStoredRow(strip, y, decoded, totals);
    if ((y + 1) % step !== 0 && y + 1 < height) continue;
    for (let channel = 0; channel < totals.length; channel++)
      takeMeans(totals[channel]!, Math.floor(y / step));
    yield;
  }
  return totals.map(({ means, pixels, hasBorder, tails, inBins }) => {
    tails.bins = { values: [...inBins.keys()], counts: [...inBins.values()] };
    return { means, pixels, hasBorder, tails };
  });
}

export const AVERAGE_STRIP: Task<StripToAverage, AveragedChannel[]> = {
  name: 'averageStrip',
  steps: averageStrip,
};
