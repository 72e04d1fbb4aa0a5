import type { SampleEncoding } from '@/fits/samples';
import { LARGEST_SAMPLE } from '@/fits/samples';

import type { Definition, PixelRule } from './methods/definition';

/** Samples side by side in one buffer. */
interface StoredSamples {
  buffer: ArrayBufferLike;
  /** Null for native floats. */
  encoding: SampleEncoding | null;
  /** `wordTable`, for 16-bit samples on an interpreter. */
  table: Float64Array | null;
}

/** A strip's frames, as a kernel reads them: sample = (stored − offset) × scale. */
export interface KernelInput extends StoredSamples {
  /** Each frame's first pixel, counted in samples. */
  starts: Int32Array;
  offset: Float32Array | null;
  scales: Float64Array;
  rule: PixelRule;
  /** Big-endian floats. */
  out: DataView;
  /** Holds the highest pixel so far. */
  maximum: Float64Array;
}

/** Makes the pixels from `from` up to `to`, and returns their sum. */
export type Kernel = (
  input: KernelInput,
  from: number,
  to: number,
  plainPixel: (i: number) => number,
) => number;

/** Gives the physical value at an index, and NaN for a blank. */
export function decoderOf({
  buffer,
  encoding,
  table,
}: StoredSamples): (index: number) => number {
  if (!encoding) {
    const floats = new Float32Array(buffer);
    return (index) => floats[index]!;
  }
  if (table) {
    const words = new Uint16Array(buffer, 0, buffer.byteLength >> 1);
    return (index) => table[words[index]!]!;
  }
  const { bitpix, bzero, bscale, blank } = encoding;
  const view = new DataView(buffer);
  if (bitpix === -32)
    return (index) => view.getFloat32(4 * index) * bscale + bzero;
  if (bitpix === -64)
    return (index) => view.getFloat64(8 * index) * bscale + bzero;
  return (index) => {
    const raw =
      bitpix === 16
        ? view.getInt16(2 * index)
        : bitpix === 8
          ? view.getUint8(index)
          : view.getInt32(4 * index);
    return raw === blank ? NaN : raw * bscale + bzero;
  };
}

/** Gives a pixel by the definition, from the samples that are not missing. With none it is 0. */
export function plainPixelOf(
  input: KernelInput,
  definition: Definition,
): (i: number) => number {
  const { starts, offset, scales, rule } = input;
  const decode = decoderOf(input);
  const frames = starts.length;
  const values = new Float64Array(frames);
  const most = LARGEST_SAMPLE;
  return (i) => {
    const taken = offset ? offset[i]! : 0;
    let count = 0;
    for (let k = 0; k < frames; k++) {
      const value = (decode(starts[k]! + i) - taken) * scales[k]!;
      if (value < most && value > -most) values[count++] = value;
    }
    const pixel = definition(values, count, rule);
    return pixel < most && pixel > -most ? pixel : 0;
  };
}

/** The `Kernel` that takes any job, and that generated ones have to agree with. */
export function plainKernel(
  { out, maximum }: KernelInput,
  from: number,
  to: number,
  plainPixel: (i: number) => number,
): number {
  let sum = 0;
  for (let i = from; i < to; i++) {
    const pixel = plainPixel(i);
    if (pixel > maximum[0]!) maximum[0] = pixel;
    sum += pixel;
    out.setFloat32(4 * i, pixel);
  }
  return sum;
}
