import type { Range } from './picture';
import type { Counted } from './tails';
import { binOf, CEILING_BAND, EDGE_RANK } from './tails';

/** A channel's tails over the whole frame. */
export interface ChannelTails {
  median: number;
  darkest: Counted;
  brightest: Counted;
  bins: Map<number, number>;
}

/** How many times its neighbour a pile holds. */
const PILE = 5;

/**
 * The pixels at one value where the data ends abruptly, and the strays past it.
 * A tail that nothing has cut thins out first.
 */
const inLevelPile = ({ values, counts }: Counted, extreme: number): number => {
  if (values.length === 1) return values[0] === extreme ? counts[0]! : 0;
  let piled = 0;
  for (let at = 0, past = 0; past < EDGE_RANK && at + 1 < counts.length; at++) {
    const count = counts[at]!;
    if (count > 1 && count >= PILE * past && 2 * count > counts[at + 1]!)
      piled = past + count;
    past += count;
  }
  return piled;
};

/** The pixels in and above the band under `top`, if it holds far more than the next one down. */
const inBandPile = ({ median, bins }: ChannelTails, top: number): number => {
  if (!(top > median)) return 0;
  const [highest, lowest, nextLowest] = [0, 1, 2].map((bands) =>
    binOf((top - median) * (1 - bands * CEILING_BAND)),
  ) as [number, number, number];
  let [above, within, next, firstUnder] = [0, 0, 0, -1];
  for (const [bin, count] of bins) {
    if (bin > highest) above += count;
    else if (bin >= lowest) within += count;
    else {
      if (bin >= nextLowest) next += count;
      firstUnder = Math.max(firstUnder, bin);
    }
  }
  // Whole counts can step over the next band.
  const under = Math.max(next, bins.get(firstUnder) ?? Infinity);
  return within >= PILE * under ? above + within : 0;
};

const topsOf = ({ values, counts }: Counted): number[] => {
  let brighter = 0;
  const edge = counts.findIndex((count) => (brighter += count) >= EDGE_RANK);
  return [-values[0]!, -values[edge]!];
};

/**
 * A full well differs from pixel to pixel, so a ceiling is a band. A floor is one
 * value: a band down there is the bias, in an overscan or beside the Moon.
 */
export const clippingOf = (
  channels: ChannelTails[],
  { min, max }: Range,
  pixels: number,
): Record<'low' | 'high', number> => {
  const share = (clipped: (tails: ChannelTails) => number): number =>
    min < max
      ? channels.reduce((sum, tails) => sum + clipped(tails), 0) / pixels
      : 0;
  return {
    low: share(({ darkest }) => inLevelPile(darkest, min)),
    high: share((tails) =>
      Math.max(
        inLevelPile(tails.brightest, -max),
        ...topsOf(tails.brightest).map((top) => inBandPile(tails, top)),
      ),
    ),
  };
};
