import type { SampleEncoding } from '@/fits/samples';
import { bytesPerSample, decodeByView } from '@/fits/samples';

/** The pixels that are not missing in one cell of the 2×2 mosaic. */
export interface CellSum {
  sum: number;
  count: number;
}

/** One row's even columns, then its odd ones. */
export type ColumnSums = CellSum[];

export interface StoredRows {
  bytes: Uint8Array;
  encoding: SampleEncoding;
  width: number;
}

/** Adds the 16-bit samples of `pairs` from `from` to `to`, which number at most 256, without decoding each. */
function addPairs(
  pairs: Int32Array,
  from: number,
  to: number,
  sums: number[],
): void {
  // The same sums of bytes as in the kernel for a mean.
  const signs = 0x80800080 | 0;
  let words = (to - from) * 2147483648;
  let highs = 0;
  for (let i = from; i < to; i++) {
    const word = pairs[i]! ^ signs;
    words += word;
    highs += word & 0x00ff00ff;
  }
  const lows = (words - highs) / 256;
  sums[0]! += 256 * (highs & 65535) + (lows & 65535) - 32768 * (to - from);
  sums[1]! += 256 * (highs >>> 16) + (lows >>> 16) - 32768 * (to - from);
}

function sumPairs(
  bytes: Uint8Array,
  { bzero, bscale }: SampleEncoding,
): ColumnSums {
  const count = bytes.length / 4;
  const pairs = new Int32Array(bytes.buffer, bytes.byteOffset, count);
  const sums = [0, 0];
  for (let from = 0; from < count; from += 256)
    addPairs(pairs, from, Math.min(count, from + 256), sums);
  return sums.map((sum) => ({ sum: bscale * sum + bzero * count, count }));
}

/** Null for a row with a missing pixel. */
function sumFloats(
  bytes: Uint8Array,
  { bzero, bscale }: SampleEncoding,
): ColumnSums | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let even = 0;
  let odd = 0;
  for (let at = 0, end = bytes.length; at < end; at += 8) {
    even += view.getFloat32(at);
    odd += view.getFloat32(at + 4);
  }
  const count = bytes.length / 8;
  return Number.isFinite(even + odd)
    ? [even, odd].map((sum) => ({ sum: bscale * sum + bzero * count, count }))
    : null;
}

function sumPresent(
  bytes: Uint8Array,
  encoding: SampleEncoding,
  values: Float64Array,
): ColumnSums {
  decodeByView(bytes, encoding, values);
  return [0, 1].map((column) => {
    let sum = 0;
    let count = 0;
    for (let x = column; x < values.length; x += 2) {
      const value = values[x]!;
      if (value === value) {
        sum += value;
        count++;
      }
    }
    return { sum, count };
  });
}

function* sumColumns({
  bytes,
  encoding,
  width,
}: StoredRows): Generator<void, ColumnSums[]> {
  const { bitpix, blank } = encoding;
  const rowBytes = width * bytesPerSample(bitpix);
  const values = new Float64Array(width);
  const rows: ColumnSums[] = [];
  for (let start = 0; start < bytes.length; start += rowBytes) {
    const row = bytes.subarray(start, start + rowBytes);
    let sums: ColumnSums | null = null;
    if (width % 2 === 0 && bitpix === 16 && blank === null)
      sums = sumPairs(row, encoding);
    if (width % 2 === 0 && bitpix === -32 && blank === null)
      sums = sumFloats(row, encoding);
    rows.push(sums ?? sumPresent(row, encoding, values));
    yield;
  }
  return rows;
}

export const SUM_COLUMNS = { name: 'sumColumns', steps: sumColumns };
