import type { SampleEncoding } from '@/fits/samples';
import { bytesPerSample, decodeByView } from '@/fits/samples';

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
  'worklet';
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

/** For each row: the sums of its even and of its odd columns, then how many of each are not missing. */
export function* sumColumns({
  bytes,
  encoding,
  width,
}: StoredRows): Generator<void, number[][]> {
  'worklet';
  const { bitpix, bzero, bscale, blank } = encoding;
  const rowBytes = width * bytesPerSample(bitpix);
  const values = new Float64Array(width);
  const rows: number[][] = [];
  for (let start = 0; start < bytes.length; start += rowBytes) {
    const row = [0, 0, 0, 0];
    if (bitpix === 16 && blank === null && width % 2 === 0) {
      const count = width / 2;
      const pairs = new Int32Array(bytes.buffer, start, count);
      for (let from = 0; from < count; from += 256)
        addPairs(pairs, from, Math.min(count, from + 256), row);
      rows.push([
        bscale * row[0]! + bzero * count,
        bscale * row[1]! + bzero * count,
        count,
        count,
      ]);
    } else {
      decodeByView(bytes.subarray(start, start + rowBytes), encoding, values);
      for (let column = 0; column < 2; column++) {
        let sum = 0;
        let count = 0;
        for (let x = column; x < width; x += 2) {
          const value = values[x]!;
          if (value === value) {
            sum += value;
            count++;
          }
        }
        row[column] = sum;
        row[column + 2] = count;
      }
      rows.push(row);
    }
    yield;
  }
  return rows;
}
