import { cellAt } from '@/fits/bayer';
import type { SampleEncoding } from '@/fits/samples';

import type { KernelInput } from './kernel';
import { decoderOf, plainKernel, plainPixelOf } from './kernel';
import { compileKernel } from './kernels/compile';
import type { CombineMethod } from './method';
import { DEFINITIONS } from './methods';
import type { PixelRule } from './methods/definition';

interface StripFrame {
  encoding: SampleEncoding;
  /** Where its rows start in `stored`, in its own samples. */
  start: number;
  scale: number;
  cellScales: number[] | null;
}

/** All that it takes to make some rows of one plane, as plain data for a worker. */
export interface Strip {
  width: number;
  first: number;
  rows: number;
  stored: Uint8Array;
  frames: StripFrame[];
  table: Float64Array | null;
  offset: Float32Array | null;
  /** The frames become floats before they are combined. */
  decodesApart: boolean;
  method: CombineMethod;
  rule: PixelRule;
  /** Null where the method's definition does all the work. */
  kernel: string | null;
}

interface CombinedRows {
  /** Big-endian floats. */
  bytes: Uint8Array;
  rowSums: Float64Array;
  maximum: number;
}

/** Work between two pauses: under 100 ms on an interpreter. */
const SAMPLES_PER_STEP = 400_000;

/** One frame's rows less the offset, with each colour scaled. */
function decodeInto(out: Float32Array, strip: Strip, frame: StripFrame): void {
  const { width, first, rows, stored, table, offset } = strip;
  const { encoding, start, cellScales } = frame;
  const decode = decoderOf({ buffer: stored.buffer, encoding, table });
  for (let row = 0; row < rows; row++) {
    const end = (row + 1) * width;
    for (let column = 0; column < 2; column++) {
      const scale = cellScales ? cellScales[cellAt(column, first + row)]! : 1;
      for (let i = row * width + column; i < end; i += 2) {
        out[i] = offset ? decode(start + i) - offset[i]! : decode(start + i);
        out[i]! *= scale;
      }
    }
  }
}

function* combineStrip(strip: Strip): Generator<void, CombinedRows> {
  const { width, rows, frames } = strip;
  const bytes = new Uint8Array(4 * width * rows);
  const input: KernelInput = {
    buffer: strip.stored.buffer,
    encoding: frames[0]!.encoding,
    table: strip.table,
    starts: new Int32Array(frames.map(({ start }) => start)),
    offset: strip.offset,
    scales: new Float64Array(frames.map(({ scale }) => scale)),
    rule: strip.rule,
    out: new DataView(bytes.buffer),
    maximum: new Float64Array([-Infinity]),
  };
  if (strip.decodesApart) {
    const size = width * rows;
    const buffer = new ArrayBuffer(4 * size * frames.length);
    for (let k = 0; k < frames.length; k++) {
      decodeInto(
        new Float32Array(buffer, 4 * k * size, size),
        strip,
        frames[k]!,
      );
      input.starts[k] = k * size;
      yield;
    }
    Object.assign(input, { buffer, encoding: null, offset: null });
  }

  const kernel = strip.kernel ? compileKernel(strip.kernel) : plainKernel;
  const plainPixel = plainPixelOf(input, DEFINITIONS[strip.method]);
  // Even, for kernels that make two pixels a turn.
  const step = (SAMPLES_PER_STEP / (frames.length + 2)) & ~1;
  const rowSums = new Float64Array(rows);
  for (let row = 0; row < rows; row++) {
    const end = (row + 1) * width;
    for (let from = row * width; from < end; from += step) {
      rowSums[row]! += kernel(
        input,
        from,
        Math.min(end, from + step),
        plainPixel,
      );
      yield;
    }
  }
  return { bytes, rowSums, maximum: input.maximum[0]! };
}

export const COMBINE_STRIP = { name: 'combineStrip', steps: combineStrip };
