import type { OpenFrame } from '@/fits/frame';
import type { SampleEncoding } from '@/fits/samples';

import { hasFlatTop } from './flat-top';
import { FLAT_TOP, OUTLIERS, SATURATION_SPREAD, SPIKE_RATIO } from './limits';
import type { Picture } from './picture';
import type { Counted } from './tails';
import { binOf } from './tails';

/** Shares of the pixels that have a value, 0–1. */
export interface Clipping {
  low: number;
  high: number;
}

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

/** The pixels above `top`, in the band of values just under it, and in the next band down. */
const bandUnder = (
  { median, bins }: ChannelTails,
  top: number,
  spread: number,
): Record<'above' | 'within' | 'under', number> => {
  if (!(top > median)) return { above: 0, within: 0, under: Infinity };
  const [highest, lowest, nextLowest] = [0, 1, 2].map((bands) =>
    binOf((top - median) * (1 - bands * spread)),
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
  return { above, within, under };
};

/** The pixels in and above a spike that lies at the maximum, or just under the outliers. */
const clippedInBand = (tails: ChannelTails): number => {
  const { values, counts } = tails.brightest;
  let brighter = 0;
  const edge = counts.findIndex((count) => (brighter += count) >= OUTLIERS);
  return Math.max(
    ...[0, edge].map((at) => {
      const band = bandUnder(tails, -values[at]!, SATURATION_SPREAD);
      return band.within >= SPIKE_RATIO * Math.max(band.above, band.under)
        ? band.above + band.within
        : 0;
    }),
  );
};

/** A spike of so few pixels that hot ones could make it by chance counts only if they touch. */
const clippedInFlatTop = async (
  tails: ChannelTails,
  areTouching: (least: number) => Promise<boolean>,
): Promise<number> => {
  for (const top of tails.brightest.values.map((value) => -value)) {
    const { above, within, under } = bandUnder(tails, top, FLAT_TOP.spread);
    if (within < FLAT_TOP.ratio * Math.max(above, under)) continue;
    const least = top - FLAT_TOP.spread * (top - tails.median);
    return (await areTouching(least)) ? above + within : 0;
  }
  return 0;
};

/** Cameras of 12 and 14 bits stop a little under the top of their 16. */
const isAtCeiling = (
  value: number,
  { bitpix, bzero, bscale }: SampleEncoding,
): boolean => {
  const ceiling = bzero + bscale * (bitpix === 8 ? 255 : 2 ** (bitpix - 1) - 1);
  return bitpix > 0 && value >= (1 - SATURATION_SPREAD) * ceiling;
};

/**
 * The full well differs from pixel to pixel, so saturation can be a band of values.
 * Black clipping is one value: a band there is the bias, in an overscan or beside the Moon.
 * `picture` is the frame binned, and `pixels` counts those that have a value.
 */
export const measureClipping = async (
  frame: OpenFrame,
  picture: Picture,
  channels: ChannelTails[],
  pixels: number,
): Promise<Clipping> => {
  const { min, max } = picture.range;
  if (!(min < max))
    return { low: 0, high: Number(isAtCeiling(max, frame.encoding)) };
  let [low, high] = [0, 0];
  for (const [channel, tails] of channels.entries()) {
    low += clippedAtValue(tails.darkest, min);
    high +=
      Math.max(clippedAtValue(tails.brightest, -max), clippedInBand(tails)) ||
      (await clippedInFlatTop(tails, (least) =>
        hasFlatTop(frame, picture, channel, least),
      ));
  }
  return { low: low / pixels, high: high / pixels };
};
