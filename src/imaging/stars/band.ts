import type { SampleEncoding } from '@/fits/samples';

/** Stored rows that are decoded only where they are looked at. */
export interface Band {
  width: number;
  height: number;
  /** A pixel's value, less BZERO: stars are differences. */
  at(index: number): number;
  /** The first of every `step`th pixel from `start` that passes `level`, or one from `end` on. */
  nextAbove(start: number, end: number, step: number, level: number): number;
}

export function openBand(
  bytes: Uint8Array,
  { bitpix, bscale }: SampleEncoding,
  width: number,
): Band {
  'worklet';
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const height = (8 * bytes.length) / Math.abs(bitpix) / width;
  if (bitpix === 16 && bscale > 0) {
    const words = new Uint16Array(
      bytes.buffer,
      bytes.byteOffset,
      width * height,
    );
    return {
      width,
      height,
      at(index) {
        const word = words[index]!;
        return bscale * (((word << 24) >> 16) | (word >> 8));
      },
      nextAbove(start, end, step, level) {
        const held = words;
        const stored = level / bscale;
        let i = start;
        for (; i < end; i += step) {
          const word = held[i]!;
          if ((((word << 24) >> 16) | (word >> 8)) > stored) break;
        }
        return i;
      },
    };
  }
  const at = {
    8: (index: number) => bscale * bytes[index]!,
    16: (index: number) => bscale * view.getInt16(2 * index),
    32: (index: number) => bscale * view.getInt32(4 * index),
    '-32': (index: number) => bscale * view.getFloat32(4 * index),
    '-64': (index: number) => bscale * view.getFloat64(8 * index),
  }[bitpix];
  return {
    width,
    height,
    at,
    nextAbove(start, end, step, level) {
      let i = start;
      while (i < end && !(at(i) > level)) i += step;
      return i;
    },
  };
}
