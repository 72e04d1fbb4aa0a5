import { selectRank } from '@/imaging/basics/statistics';
import type { Kernel } from '@/imaging/combine/kernel';

const KEPT_KERNELS = 16;
const kernels = new Map<string, Kernel>();

/** Only `generate.ts` writes sources, and nothing from a file enters them but numbers. */
export function compileKernel(source: string): Kernel {
  if (!kernels.has(source)) {
    if (kernels.size === KEPT_KERNELS) kernels.clear();
    kernels.set(source, new Function('selectRank', source)(selectRank));
  }
  return kernels.get(source)!;
}
