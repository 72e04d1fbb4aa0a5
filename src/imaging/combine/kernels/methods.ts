/**
 * Source for one pixel of each method, unrolled over its frames. It holds frame
 * k's sample in the local `vk` and leaves the pixel in `result`, or NaN there
 * for a case that it leaves to `combinePixel`.
 */
import type { PixelRule } from '@/imaging/combine/pixel';
import { clipCanReject, TIE_MARGIN } from '@/imaging/combine/pixel';

import { insertMiddle } from './insertion';
import type { Comparator } from './network';
import { medianNetwork, middleRanks, sortingNetwork } from './network';
import type { Dialect } from './samples';
import { isPresent } from './samples';

export interface MethodSpec extends Omit<PixelRule, 'sky'> {
  hasSky: boolean;
}

interface Unrolled {
  count: number;
  dialect: Dialect;
  /** The samples are small integers, never missing. */
  whole: boolean;
  sample(k: number): string;
}

/** Beyond these, sorting costs more than selecting among the samples near the mean. */
export const LONGEST_SORT = { jit: 64, interpreter: 32 };

/** From this many frames, noise alone puts a sample beyond κσ in too many pixels for a test first to pay. */
const MOSTLY_REJECTS = 32;

export const each = (
  count: number,
  write: (v: string, k: number) => string,
  between = '\n',
): string =>
  Array.from({ length: count }, (_, k) => write(`v${k}`, k)).join(between);

const readAndSum = ({ count, sample }: Unrolled): string =>
  `sum = ${each(count, (v, k) => `(${v} = ${sample(k)})`, ' + ')};`;

const readMoments = (pixel: Unrolled): string => `
  ${readAndSum(pixel)}
  squares = ${each(pixel.count, (v) => `${v} * ${v}`, ' + ')};`;

export type Exchange = Record<
  Comparator['keeps'],
  (a: string, b: string) => string
>;

const swap = ({ low, high }: Comparator): string =>
  `if (v${low} > v${high}) { t = v${low}; v${low} = v${high}; v${high} = t; }`;

// `t` is the step from the lesser to the greater where they are out of order, else 0.
const step = (a: string, b: string): string =>
  `t = ${b} - ${a} | 0; t &= t >> 31;`;
const SMALL_INTEGERS: Exchange = {
  both: (a, b) => `${step(a, b)} ${a} = ${a} + t | 0; ${b} = ${b} - t | 0;`,
  low: (a, b) => `${step(a, b)} ${a} = ${a} + t | 0;`,
  high: (a, b) => `${step(a, b)} ${b} = ${b} - t | 0;`,
};

// `t` holds the bits that differ where they are out of order, else 0.
const bits = (a: string, b: string): string =>
  `t = (${a} ^ ${b}) & -(${a} > ${b} | 0);`;
const ANY_INTEGERS: Exchange = {
  both: (a, b) => `${bits(a, b)} ${a} ^= t; ${b} ^= t;`,
  low: (a, b) => `${bits(a, b)} ${a} ^= t;`,
  high: (a, b) => `${bits(a, b)} ${b} ^= t;`,
};

export const exchanges = (network: Comparator[], exchange: Exchange): string =>
  network
    .map(({ low, high, keeps }) => exchange[keeps](`v${low}`, `v${high}`))
    .join('\n');

const mean = ({ count, sample }: Unrolled): string =>
  `result = (${each(count, (_, k) => `(${sample(k)})`, ' + ')}) / ${count};`;

// Turns a float's bits into an integer that sorts as the float does, and back.
const sortable = (word: string): string => `${word} ^ ${word} >> 31 >>> 1`;

const medianBySort = (pixel: Unrolled): string => {
  const { count, dialect, whole, sample } = pixel;
  const network = medianNetwork(count);
  const [lower, upper] = middleRanks(count).map((rank) => `v${rank}`);
  const middle = `(${lower} + ${upper}) / 2`;
  if (dialect === 'interpreter') {
    return whole
      ? `${insertMiddle(count, (k) => `t = ${sample(k)}`)} result = ${middle};`
      : `sum = 0;
        ${insertMiddle(count, (k) => `sum += t = ${sample(k)}`)}
        result = ${isPresent('sum')} ? ${middle} : NaN;`;
  }
  if (whole) {
    return `
      ${each(count, (v, k) => `${v} = ${sample(k)};`)}
      ${exchanges(network, SMALL_INTEGERS)}
      result = ${middle};`;
  }
  return `
    sum = ${each(count, (_, k) => `(singles[${k}] = ${sample(k)})`, ' + ')};
    ${each(count, (v, k) => `t = singleBits[${k}]; ${v} = ${sortable('t')};`)}
    ${exchanges(network, ANY_INTEGERS)}
    singleBits[0] = ${sortable(lower!)};
    singleBits[1] = ${sortable(upper!)};
    result = ${isPresent('sum')} ? (singles[0] + singles[1]) / 2 : NaN;`;
};

/** Selects among the few samples near the mean, and widens that window when the median is not in it. */
const medianByWindow = (pixel: Unrolled): string => {
  const { count, dialect, whole } = pixel;
  const [lower, upper] = middleRanks(count);
  const sift = (v: string): string =>
    dialect === 'jit'
      ? `values[kept] = ${v}; t = ${v} < low | 0; below += t; kept += (${v} <= high | 0) - t;`
      : `if (${v} < low) below++; else if (${v} <= high) values[kept++] = ${v};`;
  return `
    ${readMoments(pixel)}
    centre = sum / ${count};
    reach = ${2 / count} * sqrt(squares - sum * centre) + ${whole ? 0.5 : 0};
    low = centre - reach;
    high = centre + reach;
    result = NaN;
    while (low <= high) {
      below = kept = 0;
      ${each(count, sift)}
      if (below > ${lower}) low = -Infinity;
      else if (below + kept <= ${upper}) high = Infinity;
      else {
        result = selectRank(values, ${upper} - below, kept);
        ${lower === upper ? '' : `result = (result + selectRank(values, ${lower} - below, ${upper} - below)) / 2;`}
        break;
      }
    }`;
};

/** Whether a sample may lie beyond κσ, without a root: (v − mean)² > κ²σ², expanded and a little generous. */
const mayReject = (count: number, kappa: number): string => `(
  t = 2 * result,
  reach = ${kappa ** 2 / count} * (${1 - 1e-12} * squares - sum * result) - result * result,
  ${each(count, (v) => `${v} * (${v} - t) > reach`, ' || ')}
)`;

/** Each pass takes its rejects back out of the sums. */
const clip = (pixel: Unrolled, kappa: number): string => {
  const { count, whole } = pixel;
  // Below this share of the squares, a sum of floats is lost in their rounding.
  const requirePrecise = (part: string): string =>
    whole ? '' : `if (!(${part} > 1e-10 * squares)) { result = NaN; break; }`;
  const keepAll = `keptSum = sum; keptSquares = squares; kept = ${count};`;
  return `
    ${readMoments(pixel)}
    result = sum / ${count};
    if (${count < MOSTLY_REJECTS ? mayReject(count, kappa) : true}) {
      ${keepAll}
      for (pass = 0; pass < 2; pass++) {
        spread = (keptSquares * kept - keptSum * keptSum) / kept;
        ${requirePrecise('spread')}
        reach = ${TIE_MARGIN * kappa} * sqrt(spread / kept);
        low = result - reach;
        high = result + reach;
        ${keepAll}
        ${each(count, (v) => `if (${v} < low || ${v} > high) { keptSum -= ${v}; keptSquares -= ${v} * ${v}; kept--; }`)}
        ${requirePrecise('keptSquares')}
        result = keptSum / kept;
        if (kept === ${count}) break;
      }
    }`;
};

/** Most pixels' samples lie too close together for any to be dropped, which their spread shows without a sort. */
const meanNearMedian = (pixel: Unrolled, kappa: number): string => {
  const { count } = pixel;
  const [lower, upper] = middleRanks(count).map((rank) => `v${rank}`);
  return `
    ${readMoments(pixel)}
    result = sum / ${count};
    reach = ${2 * kappa} * sky.noise;
    if (2 * (${1 + 1e-12} * squares - sum * result) > reach * reach) {
      ${sortingNetwork(count).map(swap).join('\n')}
      centre = (${lower} + ${upper}) / 2;
      if (centre > sky.level) reach += (centre - sky.level) / 2;
      low = centre - reach < ${lower} ? centre - reach : ${lower};
      high = centre + reach > ${upper} ? centre + reach : ${upper};
      keptSum = kept = 0;
      ${each(count, (v) => `if (${v} >= low && ${v} <= high) { keptSum += ${v}; kept++; }`)}
      result = keptSum / kept;
    }`;
};

export const METHOD_LOCALS = `
  var t, sum, squares, centre, spread, reach, low, high, below, kept, keptSum, keptSquares, pass;
  var sqrt = Math.sqrt, selectRank = block.selectRank, values = block.values, sky = block.rule.sky;
  var singles = new Float32Array(values.length + 1), singleBits = new Int32Array(singles.buffer);`;

export const methodSource = (
  pixel: Unrolled,
  { method, kappa, hasSky }: MethodSpec,
): string => {
  const { count, dialect } = pixel;
  if (method === 'median')
    return count > LONGEST_SORT[dialect]
      ? medianByWindow(pixel)
      : medianBySort(pixel);
  if (method === 'sigma' && clipCanReject(kappa, count))
    return clip(pixel, kappa);
  if (method === 'sigma' && hasSky && count > 2)
    return meanNearMedian(pixel, kappa);
  return mean(pixel);
};
