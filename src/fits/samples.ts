import type { Bitpix } from './shape';

/** How stored samples become physical values. */
export interface SampleEncoding {
  bitpix: Bitpix;
  bzero: number;
  bscale: number;
  /** The stored value that marks a missing pixel. */
  blank: number | null;
}

/** About the largest 32-bit float. A sample beyond it counts as missing. */
export const LARGEST_SAMPLE = 3.4e38;

export function bytesPerSample(bitpix: Bitpix): number {
  return Math.abs(bitpix) / 8;
}

/** Its samples are their own values. */
export const isPlainFloat = ({
  bitpix,
  bzero,
  bscale,
  blank,
}: SampleEncoding): boolean =>
  bitpix === -32 && bzero === 0 && bscale === 1 && blank === null;

/** The commonest case after 16 bits, in a loop that tests nothing else. */
function decodeFloats(view: DataView, out: Float32Array | Float64Array): void {
  for (let i = 0, count = view.byteLength / 4; i < count; i++) {
    const value = view.getFloat32(4 * i);
    // Infinity less itself is NaN.
    out[i] = value - value + value;
  }
}

/** `decodeSamples` without its table, which does not pay for a few samples. */
export function decodeByView(
  bytes: Uint8Array,
  encoding: SampleEncoding,
  out: Float32Array | Float64Array,
): void {
  const { bitpix, bzero, bscale, blank } = encoding;
  const count = bytes.length / bytesPerSample(bitpix);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (isPlainFloat(encoding)) return decodeFloats(view, out);
  if (bitpix > 0) {
    for (let i = 0; i < count; i++) {
      const raw =
        bitpix === 8
          ? bytes[i]!
          : bitpix === 16
            ? view.getInt16(2 * i)
            : view.getInt32(4 * i);
      out[i] = raw === blank ? NaN : bzero + bscale * raw;
    }
  } else {
    const most = LARGEST_SAMPLE;
    for (let i = 0; i < count; i++) {
      const raw =
        bitpix === -32 ? view.getFloat32(4 * i) : view.getFloat64(8 * i);
      const value = bzero + bscale * raw;
      out[i] = value < most && value > -most && raw !== blank ? value : NaN;
    }
  }
}

const wordTables = new Map<string, Float64Array>();
const KEPT_TABLES = 4;

/** The physical value of each 16-bit sample, by its bytes as a Uint16Array reads them. Shared: never change it. */
export const wordTable = (encoding: SampleEncoding): Float64Array => {
  const key = [encoding.bzero, encoding.bscale, encoding.blank].join();
  let table = wordTables.get(key);
  if (!table) {
    const words = new Uint16Array(65536);
    for (let word = 0; word < 65536; word++) words[word] = word;
    table = new Float64Array(65536);
    decodeByView(new Uint8Array(words.buffer), encoding, table);
    if (wordTables.size === KEPT_TABLES) wordTables.clear();
    wordTables.set(key, table);
  }
  return table;
};

/**
 * Big-endian samples to physical values. Missing and infinite pixels become
 * NaN. `bytes` starts on a sample boundary of its buffer.
 */
export function decodeSamples<T extends Float32Array | Float64Array>(
  bytes: Uint8Array,
  encoding: SampleEncoding,
  out: T,
): T {
  if (encoding.bitpix !== 16) {
    decodeByView(bytes, encoding, out);
    return out;
  }
  const table = wordTable(encoding);
  const count = bytes.length / 2;
  const words = new Uint16Array(bytes.buffer, bytes.byteOffset, count);
  for (let i = 0; i < count; i++) out[i] = table[words[i]!]!;
  return out;
}
