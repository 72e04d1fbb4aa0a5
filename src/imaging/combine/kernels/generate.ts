/**
 * Kernels are loops written for one job: its encoding, calibration, method and
 * number of frames. Each is the source of a function body that returns the
 * kernel, in ES5, which is all that every Hermes evaluates.
 */
import type { CombineMethod } from '@/imaging/combine/method';

import { MEAN_KERNEL } from './mean';
import { MEDIAN_KERNEL } from './median';
import type { SampleSpec } from './samples';
import { isPresent, isWhole, sampleSource } from './samples';
import { SIGMA_CLIP_KERNEL } from './sigma-clip';
import type { MethodKernel, Unrolled } from './unrolled';
import { each } from './unrolled';

/** A method with none runs by its definition alone. */
const KERNELS: Partial<Record<CombineMethod, MethodKernel>> = {
  median: MEDIAN_KERNEL,
  mean: MEAN_KERNEL,
  sigma: SIGMA_CLIP_KERNEL,
};

/** Past this, V8 no longer compiles a kernel, and sums of bytes outgrow 16 bits. */
const MOST_UNROLLED = 256;

const store = (pixel: string, n: number): string => `${pixel}
  if (result > maximum) maximum = result;
  total += result;
  out.setFloat32(${n > 0 ? `at + ${4 * n}` : 'at'}, result);`;

/** Each turn makes the neighbouring `pixels`, each leaving its `result`, and `i` counts turns. */
const overPixels = (
  setUp: string,
  pixels: string[],
): string => `return function (input, from, to, plainPixel) {
  ${setUp}
  var out = input.out, maximum = input.maximum[0], total = 0, result;
  for (var i = from / ${pixels.length} | 0, end = to / ${pixels.length} | 0, at = 4 * from | 0; i < end; i++, at += ${4 * pixels.length}) {
    ${pixels.map(store).join('\n')}
  }
  input.maximum[0] = maximum;
  return total;
};`;

interface KernelSpec extends Pick<Unrolled, 'count' | 'kappa' | 'hasSky'> {
  method: CombineMethod;
  samples: SampleSpec;
  /** Every row of every frame starts and ends on a pair of pixels. */
  paired: boolean;
}

/** The source of a `Kernel`, if the method has one for that many frames. */
export const kernelSource = (spec: KernelSpec): string | null => {
  const { method, samples, count, paired } = spec;
  const kernel = KERNELS[method];
  if (!kernel || count > MOST_UNROLLED) return null;
  const { dialect, encoding } = samples;
  const { setUp, atPixel, sample } = sampleSource(samples, count);
  const job = { ...spec, dialect, whole: isWhole(samples), sample };
  const pair =
    job.whole &&
    paired &&
    encoding?.bitpix === 16 &&
    kernel.pair?.(job, encoding.bzero);
  if (pair) return overPixels(pair.setUp, pair.pixels);
  const locals = `${setUp}
    var t, ${each(count, (v) => v, ', ')}, sqrt = Math.sqrt, sky = input.rule.sky;
    var values = new Float64Array(${count + 1});
    var singles = new Float32Array(${count + 1}), singleBits = new Int32Array(singles.buffer);`;
  const pixel = `${atPixel}
    ${kernel.pixel(job)}
    if (!(${isPresent('result')})) result = +plainPixel(i);`;
  return overPixels(locals, [pixel]);
};
