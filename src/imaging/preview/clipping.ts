import { OUTLIERS, SATURATION_SPREAD, SPIKE_RATIO } from './limits';
import type { Range } from './picture';
import type { Counted } from './tails';
import { binOf } from './tails';

/** A channel's tails over the whole frame. */
export interface ChannelTails {
  median: number;
  darkest: Counted;
  brightest: Counted;
  bins: Map<number, number>;
}

/**
 * The pixels of a spike at one value near the histogram's end, with the outliers
 * beyond it. A tail that is not clipped thins out before it ends.
 */
const clippedAtValue = (
  { values, counts }: Counted,
  extreme: number,
): number => {
  if (values.length === 1) return values[0] === extreme ? counts[0]! : 0;
  let clipped = 0;
  for (
    let at = 0, beyond = 0;
    beyond < OUTLIERS && at + 1 < counts.length;
    at++
  ) {
    const count = counts[at]!;
    if (
      count > 1 &&
      count >= SPIKE_RATIO * beyond &&
      2 * count > counts[at + 1]!
    )
      clipped = beyond + count;
    beyond += count;
  }
  return clipped;
};

/** The pixels in and above the band of values just under `top`, if that band is a spike against the next one down. */
const clippedInBand = ({ median, bins }: ChannelTails, top: number): number => {
  if (!(top > median)) return 0;
  const [highest, lowest, nextLowest] = [0, 1, 2].map((bands) =>
    binOf((top - median) * (1 - bands * SATURATION_SPREAD)),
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
  // Coarse integer data may have no value in the next band.
  const under = Math.max(next, bins.get(firstUnder) ?? Infinity);
  return within >= SPIKE_RATIO * under ? above + within : 0;
};

/** Where saturation may lie: at the maximum, or under the outliers. */
const topsOf = ({ values, counts }: Counted): number[] => {
  let brighter = 0;
  const edge = counts.findIndex((count) => (brighter += count) >= OUTLIERS);
  return [-values[0]!, -values[edge]!];
};

/**
 * The full well differs from pixel to pixel, so saturation can be a band of values.
 * Black clipping is one value: a band there is the bias, in an overscan or beside the Moon.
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
    low: share(({ darkest }) => clippedAtValue(darkest, min)),
    high: share((tails) =>
      Math.max(
        clippedAtValue(tails.brightest, -max),
        ...topsOf(tails.brightest).map((top) => clippedInBand(tails, top)),
      ),
    ),
  };
};
