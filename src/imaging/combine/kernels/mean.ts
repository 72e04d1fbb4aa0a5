import type { Dialect } from './samples';
import { viewFrom } from './samples';
import type { MethodKernel, PairSource, Unrolled } from './unrolled';
import { each } from './unrolled';

interface ByteSums {
  setUp(k: number): string;
  /** Leaves two 16-bit sums of high bytes in `highs`, and two of low bytes in `lows`. */
  sum(count: number): string;
}

const BYTE_SUMS: Record<Dialect, ByteSums> = {
  jit: {
    setUp: (k) => `var start${k} = input.starts[${k}] >> 1;`,
    sum: (count) => `
      var highs = 0, lows = 0, word;
      ${each(count, (_, k) => `word = pairs[i + start${k} | 0] ^ 0x00800080; highs = highs + (word & 0x00ff00ff) | 0; lows = lows + (word >> 8 & 0x00ff00ff) | 0;`)}`,
  },
  // The low bytes are what is left of the whole words. Turning the top bit too takes 2³¹ off each.
  interpreter: {
    setUp: (k) =>
      `var v${k}, pairs${k} = ${viewFrom('pairs', `input.starts[${k}] >> 1`)}, signs = 0x80800080 | 0;`,
    sum: (count) => `
      var words = ${each(count, (v, k) => `(${v} = pairs${k}[i] ^ signs)`, ' + ')} + ${count * 2 ** 31};
      var highs = ${each(count, (v) => `(${v} & 0x00ff00ff)`, ' + ')};
      var lows = (words - highs) / 256;`,
  },
};

/**
 * The mean of 16-bit frames, two pixels a read. Their high bytes, made unsigned,
 * are summed side by side in one number and their low bytes in another, so no
 * sample is ever decoded.
 */
const pair = ({ count, dialect }: Unrolled, bzero: number): PairSource => {
  const { setUp, sum } = BYTE_SUMS[dialect];
  const mean = (half: string): string =>
    `result = (256 * (highs ${half}) + (lows ${half}) + ${count * (bzero - 32768)}) / ${count};`;
  return {
    setUp: `var pairs = new Int32Array(input.buffer, 0, input.buffer.byteLength >> 2); ${each(count, (_, k) => setUp(k))}`,
    pixels: [sum(count) + mean('& 65535'), mean('>>> 16')],
  };
};

export const MEAN_KERNEL: MethodKernel = {
  pixel: ({ count, sample }) =>
    `result = (${each(count, (_, k) => `(${sample(k)})`, ' + ')}) / ${count};`,
  pair,
};
