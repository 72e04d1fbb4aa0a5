/**
 * Kernels are loops written for one job: its encoding, calibration, method and
 * number of frames. Each is the source of a function body that returns the
 * kernel, in ES5, which is all that every Hermes evaluates.
 */
import type { MethodSpec } from './methods';
import { each, LONGEST_SORT, METHOD_LOCALS, methodSource } from './methods';
import { pairedMean } from './paired-mean';
import { pairedMedian } from './paired-median';
import type { SampleSpec } from './samples';
import { isPresent, isWhole, sampleReader } from './samples';

/** Calibrates the `block.columns` samples of one frame into `block.out`. */
export const calibrateKernel = (spec: SampleSpec): string => {
  const reader = sampleReader(spec, 1);
  const isFloat = (spec.encoding?.bitpix ?? -32) < 0;
  return `return function (block) {
    ${reader.setUp}
    var out = block.out, value;
    for (var i = 0, end = block.columns; i < end; i++) {
      ${reader.atPixel}
      out[i] = ${isFloat ? `(value = ${reader.sample(0)}, ${isPresent('value')}) ? value : NaN` : reader.sample(0)};
    }
  };`;
};

/** One pixel by its definition, from the samples that are not missing. With none it is 0. */
const plainPixel = (spec: SampleSpec): string => {
  const reader = sampleReader(spec, 0);
  return `function plainPixelOf(block) {
    ${reader.setUp}
    var values = block.values, frames = block.starts.length, rule = block.rule, combinePixel = block.combinePixel;
    return function (i) {
      ${reader.atPixel}
      for (var k = 0, count = 0; k < frames; k++) {
        var value = ${reader.sample('k')};
        if (${isPresent('value')}) values[count++] = value;
      }
      value = combinePixel(values, count, rule);
      return ${isPresent('value')} ? value : 0;
    };
  }`;
};

const store = (pixel: string, n: number): string => `${pixel}
  if (result > maximum) maximum = result;
  rowSum += result;
  out.setFloat32(${n > 0 ? `at + ${4 * n}` : 'at'}, result);`;

/** Visits a block. Each turn makes the neighbouring `pixels`, each leaving its `result`, and `i` counts turns. */
const overBlock = (
  setUp: string,
  pixels: string[],
): string => `return function (block) {
  ${setUp}
  var out = block.out, maximum = -Infinity, result;
  for (var row = 0; row < block.rows; row++) {
    var i = row * block.stride / ${pixels.length} | 0, end = i + block.columns / ${pixels.length} | 0;
    var at = 4 * (block.outStart + row * block.outStride), rowSum = 0;
    for (; i < end; i++, at += ${4 * pixels.length}) {
      ${pixels.map(store).join('\n')}
    }
    block.rowSums[row] += rowSum;
  }
  return maximum;
};`;

export interface KernelSpec {
  samples: SampleSpec;
  rule: MethodSpec;
  /** The number of frames, or 0 for a slower kernel that takes any number. */
  unrolled: number;
  /** Every row of every frame starts and ends on a pair of pixels. */
  paired: boolean;
}

/** Combines a block's frames into big-endian floats, adds to its rows' sums and returns its maximum. */
export const combineKernel = ({
  samples,
  rule,
  unrolled,
  paired,
}: KernelSpec): string => {
  const { dialect, encoding } = samples;
  const whole = isWhole(samples);
  const plain = 'var plainPixel = plainPixelOf(block);';
  if (unrolled === 0)
    return plainPixel(samples) + overBlock(plain, ['result = plainPixel(i);']);
  const inPairs = whole && paired && encoding?.bitpix === 16;
  if (inPairs && rule.method === 'mean') {
    const { setUp, pixels } = pairedMean(unrolled, dialect, encoding.bzero);
    return overBlock(setUp, pixels);
  }
  if (
    inPairs &&
    rule.method === 'median' &&
    dialect === 'jit' &&
    unrolled <= LONGEST_SORT.jit
  ) {
    const { setUp, pixels } = pairedMedian(unrolled, encoding.bzero);
    return plainPixel(samples) + overBlock(setUp + plain, pixels);
  }

  const { setUp, atPixel, sample } = sampleReader(samples, unrolled);
  const pixel = `
    ${atPixel}
    ${methodSource({ count: unrolled, dialect, whole, sample }, rule)}
    if (!(${isPresent('result')})) result = +plainPixel(i);`;
  const locals = `${setUp} ${plain} ${METHOD_LOCALS} var ${each(unrolled, (v) => v, ', ')};`;
  return plainPixel(samples) + overBlock(locals, [pixel]);
};
