import type { SampleEncoding } from '@/fits/samples';

/** Stored rows that are decoded only where they are looked at. */
export interface StoredStrip {
  width: number;
  height: number;
  /** A pixel's value, less BZERO: stars are differences. */
  at(index: number): number;
  /** The first of every `step`th pixel from `start` that passes `level`, or one from `end` on. */
  nextAbove(start: number, end: number, step: number, level: number): number;
}

/** Most pixels are told from the level by their high byte alone. */
function searchWords(
  bytes: Uint8Array,
  bscale: number,
): StoredStrip['nextAbove'] {
  const signed = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  return (start, end, step, level) => {
    const highs = signed;
    const lows = bytes;
    const stored = level / bscale;
    const high = stored < 32768 ? (stored - (stored < 0 ? 1 : 0)) >> 8 : 128;
    const low = stored - 256 * high;
    const last = 2 * end;
    const stride = 2 * step;
    let i = 2 * start;
    for (; i < last; i += stride) {
      const byte = highs[i]!;
      if (byte >= high && 256 * (byte - high) + lows[i + 1]! > low) break;
    }
    return i / 2;
  };
}

/** Floats above zero are in the order of their bytes, so two of them rule out most pixels. */
function searchFloats(
  bytes: Uint8Array,
  bscale: number,
): StoredStrip['nextAbove'] {
  const signed = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const float = new Float32Array(1);
  const bits = new Int32Array(float.buffer);
  return (start, end, step, level) => {
    const highs = signed;
    const lows = bytes;
    const stored = level / bscale;
    float[0] = stored;
    const least = stored > 0 ? (bits[0]! - 1) >> 16 : -Infinity;
    const last = 4 * end;
    const stride = 4 * step;
    let i = 4 * start;
    for (; i < last; i += stride)
      if (
        256 * highs[i]! + lows[i + 1]! >= least &&
        view.getFloat32(i) > stored
      )
        break;
    return i / 4;
  };
}

export function openStrip(
  bytes: Uint8Array,
  { bitpix, bscale }: SampleEncoding,
  width: number,
): StoredStrip {
  const { buffer, byteOffset, length } = bytes;
  const view = new DataView(buffer, byteOffset, length);
  const words = new Uint16Array(buffer, byteOffset, length >> 1);
  const height = (8 * length) / Math.abs(bitpix) / width;
  const at = {
    8: (index: number) => bscale * bytes[index]!,
    16: (index: number) => {
      const word = words[index]!;
      return bscale * (((word << 24) >> 16) | (word >> 8));
    },
    32: (index: number) => bscale * view.getInt32(4 * index),
    '-32': (index: number) => bscale * view.getFloat32(4 * index),
    '-64': (index: number) => bscale * view.getFloat64(8 * index),
  }[bitpix];
  let nextAbove: StoredStrip['nextAbove'] = (start, end, step, level) => {
    let i = start;
    while (i < end && !(at(i) > level)) i += step;
    return i;
  };
  if (bitpix === 16 && bscale > 0) nextAbove = searchWords(bytes, bscale);
  if (bitpix === -32 && bscale > 0) nextAbove = searchFloats(bytes, bscale);
  return { width, height, at, nextAbove };
}
