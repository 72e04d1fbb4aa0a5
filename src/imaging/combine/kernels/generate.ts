/**
 * Kernels are loops written for one job: its encoding, calibration, method and
 * number of frames. Each is the source of a function body that returns the
 * kernel, in ES5, which is all that every Hermes evaluates.
 */
import type { MethodSpec } from './methods';
import { each, METHOD_LOCALS, methodSource } from './methods';
import type { SampleSpec } from './samples';
import { isPresent, isWhole, sampleReader, usesTable } from './samples';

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

const store = (offset: number): string => `
  if (result > maximum) maximum = result;
  rowSum += result;
  out.setFloat32(${offset ? `at + ${offset}` : 'at'}, result);`;

/** Visits a block's pixels, `step` at a time, with `i` counting in those steps. */
const overBlock = (
  setUp: string,
  step: number,
  pixels: string,
): string => `return function (block) {
  ${setUp}
  var out = block.out, maximum = -Infinity, result;
  for (var row = 0; row < block.rows; row++) {
    var i = row * block.stride / ${step} | 0, end = i + block.columns / ${step} | 0;
    var at = 4 * (block.outStart + row * block.outStride), rowSum = 0;
    for (; i < end; i++, at += ${4 * step}) {
      ${pixels}
    }
    block.rowSums[row] += rowSum;
  }
  return maximum;
};`;

/**
 * The mean of 16-bit frames, two pixels a read. Their high bytes are summed
 * side by side in one number and their low bytes in another, so no sample is
 * ever decoded. `signs` makes the high bytes unsigned, and takes 2³¹ off the word.
 */
const pairedMean = (count: number, bzero: number): string => {
  const pixel = (half: string): string =>
    `result = (256 * (highs ${half}) + (lows ${half}) + ${count * (bzero - 32768)}) / ${count};`;
  return overBlock(
    `var signs = 0x80800080 | 0;
    ${each(count, (v, k) => `var ${v}, pairs${k} = new Int32Array(block.buffer, 2 * block.starts[${k}]);`)}`,
    2,
    `var words = ${each(count, (v, k) => `(${v} = pairs${k}[i] ^ signs)`, ' + ')} + ${count * 2 ** 31};
    var highs = ${each(count, (v) => `(${v} & 0x00ff00ff)`, ' + ')};
    var lows = (words - highs) / 256;
    ${pixel('& 65535')}
    ${store(0)}
    ${pixel('>>> 16')}
    ${store(4)}`,
  );
};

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
  const whole = isWhole(samples);
  const plain = 'var plainPixel = plainPixelOf(block);';
  if (unrolled === 0)
    return (
      plainPixel(samples) +
      overBlock(plain, 1, `result = plainPixel(i); ${store(0)}`)
    );
  if (rule.method === 'mean' && whole && paired && usesTable(samples))
    return pairedMean(unrolled, samples.encoding!.bzero);

  const { setUp, atPixel, sample } = sampleReader(samples, unrolled);
  return (
    plainPixel(samples) +
    overBlock(
      `${setUp} ${plain} ${METHOD_LOCALS} var ${each(unrolled, (v) => v, ', ')};`,
      1,
      `${atPixel}
      ${methodSource({ count: unrolled, dialect: samples.dialect, whole, sample }, rule)}
      if (!(${isPresent('result')})) result = +plainPixel(i);
      ${store(0)}`,
    )
  );
};
