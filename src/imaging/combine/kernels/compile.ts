import type { selectRank } from '@/imaging/basics/statistics';
import type { combinePixel, PixelRule } from '@/imaging/combine/pixel';

/** What a kernel reads its samples from. Lists have one entry a frame. */
export interface BlockSamples {
  buffer: ArrayBufferLike;
  /** Each frame's first pixel, counted in samples. */
  starts: number[];
  /** `wordTable`, for a kernel that `usesTable`. */
  table?: Float64Array | null;
  offset?: Float32Array | null;
  gain?: Float32Array | null;
  correctionStarts?: number[];
  scales?: number[];
  levels?: number[];
}

export interface CalibrateBlock extends BlockSamples {
  columns: number;
  out: Float32Array;
}

/** A rectangle of the output that the same frames cover throughout. */
export interface CombineBlock extends BlockSamples {
  rows: number;
  columns: number;
  stride: number;
  rule: PixelRule;
  out: DataView;
  outStart: number;
  outStride: number;
  rowSums: Float64Array;
  /** Room for one pixel's samples. */
  values: Float64Array;
  combinePixel: typeof combinePixel;
  selectRank: typeof selectRank;
}

type Kernel<Block> = (block: Block) => number;

const KEPT_KERNELS = 128;

/** Only `generate.ts` writes sources, and nothing from a file enters them but numbers. */
export function compileKernel<Block extends BlockSamples>(
  source: string,
): Kernel<Block> {
  'worklet';
  // A worklet runtime keeps nothing between calls but its globals.
  const runtime = globalThis as {
    fieldStackKernels?: Map<string, Kernel<Block>>;
  };
  const kernels = runtime.fieldStackKernels ?? new Map<string, Kernel<Block>>();
  runtime.fieldStackKernels = kernels;
  if (!kernels.has(source)) {
    if (kernels.size === KEPT_KERNELS) kernels.clear();
    kernels.set(source, new Function(source)() as Kernel<Block>);
  }
  return kernels.get(source)!;
}
