import type { SampleEncoding } from '@/fits/samples';
import {
  bytesPerSample,
  decodeByView,
  isPlainFloat,
  wordTable,
} from '@/fits/samples';
import type { Task } from '@/imaging/pool/pool';

import type { AveragedChannel, Totals } from './strip-totals';
import { countRare, endTotals, startTotals, takeMeans } from './strip-totals';
import type { TailBounds } from './tails';
import type { ZeroRuns } from './zero-border';
import { blankZeroRuns } from './zero-border';

interface Site {
  dx: number;
  dy: number;
}

/** Whole rows of blocks, from one plane. */
export interface StripToAverage {
  bytes: Uint8Array;
  encoding: SampleEncoding;
  width: number;
  step: number;
  period: number;
  zeroRuns: ZeroRuns;
  /** The plane's channels, each with where it lies in the repeating cell. */
  channels: { sites: Site[]; bounds: TailBounds }[];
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
  const { sums } = totals;
  const { low, high } = totals.bounds;
  const to = words.length;
  for (let i = first, block = Math.floor(first / step); i < to; block++) {
    const end = i + step < to ? i + step : to;
    let sum = 0;
    do {
      const value = table ? table[words[i]!]! : words[i]!;
      // Nearly every pixel passes this test; only the tails and NaN go further.
      if (value > low && value < high) sum += value;
      else sum += countRare(totals, block, value);
      i += period;
    } while (i < end);
    sums[block]! += sum;
  }
}

/**
 * Adds one site of the first `2 × pairs` blocks, from a row of blocks of floats as they
 * are stored. Two at a time share the loops, which saves Hermes a fifth of the time.
 */
function addFloatBlocks(
  { width, step, period }: StripToAverage,
  rows: Uint8Array,
  { dx, dy }: Site,
  pairs: number,
  totals: Totals,
): void {
  const { buffer, byteOffset } = rows;
  const { sums, bounds } = totals;
  // The plus tells Hermes's compiler that these are numbers.
  const low = +bounds.low;
  const high = +bounds.high;
  const length = +rows.length;
  if (4 * dy * width >= length) return;
  const blockBytes = 4 * step;
  const across = 4 * period;
  const down = across * width;
  const left = new DataView(buffer, byteOffset);
  const right = new DataView(buffer, byteOffset + blockBytes);
  for (let block = 0; block < 2 * pairs; block += 2) {
    let leftSum = 0;
    let rightSum = 0;
    let top = block * blockBytes + 4 * (dy * width + dx);
    for (const end = top + blockBytes; top < end; top += across) {
      let at = top;
      do {
        let a = left.getFloat32(at);
        // Infinity less itself is NaN.
        if (!(a > low && a < high)) a = countRare(totals, block, a - a + a);
        leftSum += a;
        let b = right.getFloat32(at);
        if (!(b > low && b < high)) b = countRare(totals, block + 1, b - b + b);
        rightSum += b;
        at += down;
      } while (at < length);
    }
    sums[block]! += leftSum;
    sums[block + 1]! += rightSum;
  }
}

const eachSite = (
  { channels }: StripToAverage,
  totals: Totals[],
  add: (site: Site, totals: Totals) => void,
): void =>
  channels.forEach(({ sites }, channel) =>
    sites.forEach((site) => add(site, totals[channel]!)),
  );

/** Adds most of a row of blocks, and blanks its border. Gives the column where it has stopped. */
function addFloats(
  strip: StripToAverage,
  rows: Uint8Array,
  totals: Totals[],
): number {
  const { width, step, zeroRuns } = strip;
  const pairs = Math.floor(width / step / 2);
  if (pairs === 0) return 0;
  for (let at = 0; at < rows.length; at += 4 * width) {
    const row = new Int32Array(rows.buffer, rows.byteOffset + at, width);
    if (blankZeroRuns(row, zeroRuns)) totals[0]!.hasBorder = true;
  }
  eachSite(strip, totals, (site, channel) =>
    addFloatBlocks(strip, rows, site, pairs, channel),
  );
  return 2 * pairs * step;
}

/** Adds a row from the column `from` on. `decoded` is overwritten. */
function addStoredRow(
  strip: StripToAverage,
  y: number,
  from: number,
  decoded: Float64Array,
  totals: Totals[],
): void {
  const { bytes, encoding, width, step, period, zeroRuns } = strip;
  const size = bytesPerSample(encoding.bitpix);
  const rowBytes = width * size;
  // 16-bit samples are looked up as they are added, and not decoded first.
  let table = encoding.bitpix === 16 ? wordTable(encoding) : null;
  let words: Uint16Array | Float64Array = table
    ? new Uint16Array(bytes.buffer, bytes.byteOffset + y * rowBytes, width)
    : decoded;
  const decode = (): void =>
    decodeByView(
      bytes.subarray(y * rowBytes + from * size, (y + 1) * rowBytes),
      encoding,
      decoded.subarray(from),
    );
  if (!table) decode();
  const isZero = (x: number): boolean =>
    (table ? table[words[x]!] : words[x]) === 0;
  if (
    from === 0 &&
    (zeroRuns.inside < width ||
      (zeroRuns.atEdge <= width && (isZero(0) || isZero(width - 1))))
  ) {
    if (table) decode();
    if (blankZeroRuns(decoded, zeroRuns)) totals[0]!.hasBorder = true;
    words = decoded;
    table = null;
  }
  eachSite(strip, totals, ({ dx, dy }, channel) => {
    if (y % period !== dy) return;
    addRow(words, table, from + dx, period, step, channel);
    channel.samples += step / period;
    channel.lastSamples += Math.ceil(
      (width - (channel.sums.length - 1) * step - dx) / period,
    );
  });
}

function* averageStrip(
  strip: StripToAverage,
): Generator<void, AveragedChannel[]> {
  const { bytes, encoding, width, step } = strip;
  const rowBytes = width * bytesPerSample(encoding.bitpix);
  const height = bytes.length / rowBytes;
  const totals = strip.channels.map(({ bounds }) =>
    startTotals(Math.ceil(width / step), Math.ceil(height / step), bounds),
  );
  const decoded = new Float64Array(width);
  for (let top = 0; top < height; top += step) {
    const end = Math.min(height, top + step);
    const rows = bytes.subarray(top * rowBytes, end * rowBytes);
    const from = isPlainFloat(encoding) ? addFloats(strip, rows, totals) : 0;
    for (let y = top; y < end; y++)
      addStoredRow(strip, y, from, decoded, totals);
    for (let channel = 0; channel < totals.length; channel++)
      takeMeans(totals[channel]!, top / step);
    yield;
  }
  return totals.map(endTotals);
}

export const AVERAGE_STRIP: Task<StripToAverage, AveragedChannel[]> = {
  name: 'averageStrip',
  steps: averageStrip,
};
