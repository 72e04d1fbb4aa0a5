import type { SampleEncoding } from '@/fits/samples';
import { bytesPerSample, decodeSamples, wordTable } from '@/fits/samples';

import type { Range } from './picture';
import { widenRange } from './picture';

/** Writes the physical values at `columns` of a stored row, and widens `range` to take them in. */
type ColumnReader = (
  row: Uint8Array,
  columns: number[],
  out: Float64Array,
  range: Range,
) => void;

const wordColumns =
  (table: Float64Array): ColumnReader =>
  (row, columns, out, range) => {
    const words = new Uint16Array(row.buffer);
    const values = table;
    let { min, max } = range;
    for (let i = 0, count = columns.length; i < count; i++) {
      const value = (out[i] = values[words[columns[i]!]!]!);
      if (value < min) min = value;
      if (value > max) max = value;
    }
    range.min = min;
    range.max = max;
  };

const floatColumns: ColumnReader = (row, columns, out, range) => {
  const view = new DataView(row.buffer);
  let { min, max } = range;
  for (let i = 0, count = columns.length; i < count; i++) {
    const stored = view.getFloat32(4 * columns[i]!);
    // Infinity less itself is NaN.
    const value = (out[i] = stored - stored + stored);
    if (value < min) min = value;
    if (value > max) max = value;
  }
  range.min = min;
  range.max = max;
};

/** The stored samples at `columns` of a row, side by side, so that no others need decoding. */
const gather = (
  row: Uint8Array,
  columns: number[],
  size: number,
): Uint8Array => {
  const Words = size === 1 ? Uint8Array : Int32Array;
  const span = size / Words.BYTES_PER_ELEMENT;
  const from = new Words(row.buffer as ArrayBuffer);
  const to = new Words(columns.length * span);
  for (let part = 0; part < span; part++) {
    for (let i = 0, count = columns.length; i < count; i++)
      to[i * span + part] = from[columns[i]! * span + part]!;
  }
  return new Uint8Array(to.buffer);
};

/** What cameras and stackers write has a loop of its own, which takes half the time on Hermes. */
export const columnReader = (encoding: SampleEncoding): ColumnReader => {
  const { bitpix, bzero, bscale } = encoding;
  if (bitpix === 16) return wordColumns(wordTable(encoding));
  if (bitpix === -32 && bzero === 0 && bscale === 1) return floatColumns;
  return (row, columns, out, range) => {
    decodeSamples(gather(row, columns, bytesPerSample(bitpix)), encoding, out);
    widenRange(range, out, 0, columns.length);
  };
};
