import type { Bitpix } from './shape';

/** How stored samples become physical values. */
export interface SampleEncoding {
  bitpix: Bitpix;
  bzero: number;
  bscale: number;
  /** The stored integer that marks a missing pixel. */
  blank: number | null;
}

export const bytesPerSample = (bitpix: Bitpix): number => Math.abs(bitpix) / 8;

/**
 * Big-endian samples to physical values. Missing and infinite pixels become
 * NaN. `bytes` starts on a sample boundary of its buffer.
 */
export function decodeSamples<T extends Float32Array | Float64Array>(
  bytes: Uint8Array,
  { bitpix, bzero, bscale, blank }: SampleEncoding,
  out: T,
): T {
  const count = bytes.length / bytesPerSample(bitpix);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bitpix === 16) {
    const words = new Uint16Array(bytes.buffer, bytes.byteOffset, count);
    for (let i = 0; i < count; i++) {
      const word = words[i]!;
      const raw = ((word << 24) >> 16) | (word >> 8);
      out[i] = raw === blank ? NaN : bzero + bscale * raw;
    }
  } else if (bitpix > 0) {
    for (let i = 0; i < count; i++) {
      const raw = bitpix === 8 ? bytes[i]! : view.getInt32(4 * i);
      out[i] = raw === blank ? NaN : bzero + bscale * raw;
    }
  } else {
    for (let i = 0; i < count; i++) {
      const raw =
        bitpix === -32 ? view.getFloat32(4 * i) : view.getFloat64(8 * i);
      out[i] = raw - raw === 0 ? bzero + bscale * raw : NaN;
    }
  }
  return out;
}
