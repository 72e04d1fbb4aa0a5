import type { SampleEncoding } from '@/fits/samples';
import { LARGEST_SAMPLE } from '@/fits/samples';

import type { Definition, PixelRule } from './methods/definition';

/** Samples side by side in one buffer. */
export interface StoredSamples {
  buffer: ArrayBufferLike;
  /** Null for native floats. */
  encoding: SampleEncoding | null;
  /** `wordTable`, for 16-bit samples on an interpreter. */
  table?: Float64Array | null;
}

/** sample = (stored − offset) × gain × scale + level. Lists have one entry a frame. */
export interface BlockSamples extends StoredSamples {
  /** Each frame's first pixel, counted in samples. */
  starts: number[];
  offset?: Float32Array | null;
  gain?: Float32Array | null;
  correctionStarts?: number[];
}

/** A rectangle of the output that the same frames cover throughout. */
export interface Block extends BlockSamples {
  scales: number[];
  levels: number[];
  rows: number;
  columns: number;
  stride: number;
  rule: PixelRule;
  /** Big-endian floats. */
  out: DataView;
  outStart: number;
  outStride: number;
  rowSums: Float64Array;
}

/** Fills a block's part of the output, adds to its rows' sums and returns its maximum. */
export type Kernel = (
  block: Block,
  plainPixel: (i: number) => number,
) => number;

/** Gives the physical value at an index, and NaN for a blank. */
export function decoderOf({
  buffer,
  encoding,
  table,
}: StoredSamples): (index: number) => number {
  'worklet';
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

/** Gives a block's pixel by the definition, from the samples that are not missing. With none it is 0. */
export function plainPixelOf(
  block: Block,
  definition: Definition,
): (i: number) => number {
  'worklet';
  const { starts, offset, gain, correctionStarts, scales, levels, rule } =
    block;
  const decode = decoderOf(block);
  const frames = starts.length;
  const values = new Float64Array(frames);
  const most = LARGEST_SAMPLE;
  return (i) => {
    let count = 0;
    for (let k = 0; k < frames; k++) {
      let value = decode(starts[k]! + i);
      if (offset) value -= offset[correctionStarts![k]! + i]!;
      if (gain) value *= gain[correctionStarts![k]! + i]!;
      value = value * scales[k]! + levels[k]!;
      if (value < most && value > -most) values[count++] = value;
    }
    const pixel = definition(values, count, rule);
    return pixel < most && pixel > -most ? pixel : 0;
  };
}

/** The `Kernel` that takes any job, and that generated ones have to agree with. */
export function plainKernel(
  { rows, columns, stride, out, outStart, outStride, rowSums }: Block,
  plainPixel: (i: number) => number,
): number {
  'worklet';
  let maximum = -Infinity;
  for (let row = 0; row < rows; row++) {
    let rowSum = 0;
    for (let x = 0; x < columns; x++) {
      const pixel = plainPixel(row * stride + x);
      if (pixel > maximum) maximum = pixel;
      rowSum += pixel;
      out.setFloat32(4 * (outStart + row * outStride + x), pixel);
    }
    rowSums[row]! += rowSum;
  }
  return maximum;
}
