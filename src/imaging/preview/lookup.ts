import type { SampleEncoding } from '@/fits/samples';
import { bytesPerSample, decodeSamples, wordTable } from '@/fits/samples';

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

/** Makes a function that writes the physical values at `columns` of a stored row. */
export const columnReader = (
  encoding: SampleEncoding,
): ((row: Uint8Array, columns: number[], out: Float64Array) => void) => {
  if (encoding.bitpix !== 16) {
    const size = bytesPerSample(encoding.bitpix);
    return (row, columns, out) =>
      decodeSamples(gather(row, columns, size), encoding, out);
  }
  const table = wordTable(encoding);
  return (row, columns, out) => {
    const words = new Uint16Array(row.buffer);
    const values = table;
    for (let i = 0, count = columns.length; i < count; i++)
      out[i] = values[words[columns[i]!]!]!;
  };
};
