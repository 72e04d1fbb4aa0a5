import { insertMiddle } from './insertion';
import type { Comparator } from './network';
import { medianNetwork, middleRanks } from './network';
import { isPresent } from './samples';
import type { MethodKernel, PairSource, Unrolled } from './unrolled';
import { each, readMoments } from './unrolled';

/** Beyond these, sorting costs more than selecting among the samples near the mean. */
const LONGEST_SORT = { jit: 64, interpreter: 32 };

type Exchange = Record<Comparator['keeps'], (a: string, b: string) => string>;

const exchanges = (network: Comparator[], exchange: Exchange): string =>
  network
    .map(({ low, high, keeps }) => exchange[keeps](`v${low}`, `v${high}`))
    .join('\n');

// `t` holds the bits that differ where they are out of order, else 0.
const bits = (a: string, b: string): string =>
  `t = (${a} ^ ${b}) & -(${a} > ${b} | 0);`;
const BY_BITS: Exchange = {
  both: (a, b) => `${bits(a, b)} ${a} ^= t; ${b} ^= t;`,
  low: (a, b) => `${bits(a, b)} ${a} ^= t;`,
  high: (a, b) => `${bits(a, b)} ${b} ^= t;`,
};

// Turns a float's bits into an integer that sorts as the float does, and back.
const sortable = (word: string): string => `${word} ^ ${word} >> 31 >>> 1`;

/** For a JIT, which is fastest without branches: a sorting network over the samples' bits as floats. */
const byNetwork = ({ count, sample }: Unrolled): string => {
  const [lower, upper] = middleRanks(count);
  return `
    var sum = ${each(count, (_, k) => `(singles[${k}] = ${sample(k)})`, ' + ')};
    ${each(count, (v, k) => `t = singleBits[${k}]; ${v} = ${sortable('t')};`)}
    ${exchanges(medianNetwork(count), BY_BITS)}
    singleBits[0] = ${sortable(`v${lower}`)};
    singleBits[1] = ${sortable(`v${upper}`)};
    result = ${isPresent('sum')} ? (singles[0] + singles[1]) / 2 : NaN;`;
};

const TOP_BITS = 0x80008000 | 0;

// Each half of `t` is by how much that half of `a` exceeds that of `b`, or 0.
const excess = (a: string, b: string): string =>
  `t = (${a} | ${TOP_BITS}) - ${b} | 0; exceeds = t & ${TOP_BITS}; t &= exceeds - (exceeds >>> 15);`;
const SIDE_BY_SIDE: Exchange = {
  both: (a, b) => `${excess(a, b)} ${a} = ${a} - t | 0; ${b} = ${b} + t | 0;`,
  low: (a, b) => `${excess(a, b)} ${a} = ${a} - t | 0;`,
  high: (a, b) => `${excess(a, b)} ${b} = ${b} + t | 0;`,
};

/**
 * Sorts two pixels at once, one in each half of a number, by their lower 15 bits. A pair
 * whose samples differ in the top bit, as at a hot pixel, is left to the definition.
 */
const pairByNetwork = ({ count }: Unrolled, bzero: number): PairSource => {
  const [lower, upper] = middleRanks(count);
  const word = (k: number): string => `view.getInt32(4 * i + start${k} | 0)`;
  const sort = `
    signs = ${word(0)} & ${TOP_BITS};
    mixed = (${each(count, (v, k) => `(${v} = ${word(k)} ^ signs)`, ' | ')}) & ${TOP_BITS};
    ${exchanges(medianNetwork(count), SIDE_BY_SIDE)}
    t = v${lower} + v${upper} | 0;`;
  const median = (half: string, pixel: number): string =>
    `result = mixed ? +plainPixel(2 * i + ${pixel}) : (t ${half}) / 2 - (signs ${half}) + ${bzero};`;
  return {
    setUp: `var view = new DataView(input.buffer), t, exceeds, signs, mixed;
      ${each(count, (v, k) => `var ${v}, start${k} = 2 * input.starts[${k}] | 0;`)}`,
    pixels: [sort + median('>>> 16', 0), median('& 65535', 1)],
  };
};

const byInsertion = ({ count, whole, sample }: Unrolled): string => {
  const [lower, upper] = middleRanks(count);
  const middle = `(v${lower} + v${upper}) / 2`;
  return whole
    ? `${insertMiddle(count, (k) => `t = ${sample(k)}`)} result = ${middle};`
    : `var sum = 0;
      ${insertMiddle(count, (k) => `sum += t = ${sample(k)}`)}
      result = ${isPresent('sum')} ? ${middle} : NaN;`;
};

/** Selects among the few samples near the mean, and widens that window when the median is not in it. */
const byWindow = (pixel: Unrolled): string => {
  const { count, dialect, whole } = pixel;
  const [lower, upper] = middleRanks(count);
  const sift = (v: string): string =>
    dialect === 'jit'
      ? `values[kept] = ${v}; t = ${v} < low | 0; below += t; kept += (${v} <= high | 0) - t;`
      : `if (${v} < low) below++; else if (${v} <= high) values[kept++] = ${v};`;
  return `
    ${readMoments(pixel)}
    var centre, reach, low, high, below, kept;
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

export const MEDIAN_KERNEL: MethodKernel = {
  pixel(job) {
    if (job.count > LONGEST_SORT[job.dialect]) return byWindow(job);
    return job.dialect === 'jit' ? byNetwork(job) : byInsertion(job);
  },
  pair: (job, bzero) =>
    job.dialect === 'jit' && job.count <= LONGEST_SORT.jit
      ? pairByNetwork(job, bzero)
      : null,
};
