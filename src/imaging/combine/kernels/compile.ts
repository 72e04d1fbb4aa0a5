import { selectRank } from '@/imaging/basics/statistics';
import type { Kernel } from '@/imaging/combine/block';

const KEPT_KERNELS = 16;

/** Only `generate.ts` writes sources, and nothing from a file enters them but numbers. */
export function compileKernel(source: string): Kernel {
  'worklet';
  // A worklet runtime keeps nothing between calls but its globals.
  const runtime = globalThis as { fieldStackKernels?: Map<string, Kernel> };
  const kernels = runtime.fieldStackKernels ?? new Map<string, Kernel>();
  runtime.fieldStackKernels = kernels;
  if (!kernels.has(source)) {
    if (kernels.size === KEPT_KERNELS) kernels.clear();
    kernels.set(source, new Function('selectRank', source)(selectRank));
  }
  return kernels.get(source)!;
}
