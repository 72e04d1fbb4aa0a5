import type { Exchange } from './methods';
import { each, exchanges } from './methods';
import { medianNetwork, middleRanks } from './network';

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
 * The median of 16-bit frames on a JIT, two pixels a number. It sorts their
 * lower 15 bits, so a pair whose samples differ in the top bit, as at a hot
 * pixel, is left to the definition.
 */
export const pairedMedian = (
  count: number,
  bzero: number,
): { setUp: string; pixels: string[] } => {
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
    setUp: `var view = new DataView(block.buffer), t, exceeds, signs, mixed;
      ${each(count, (v, k) => `var ${v}, start${k} = 2 * block.starts[${k}] | 0;`)}`,
    pixels: [sort + median('>>> 16', 0), median('& 65535', 1)],
  };
};
